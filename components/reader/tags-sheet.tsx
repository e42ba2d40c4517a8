import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import type { EntrySummary } from "@/src/types/entry";
import { TagChips } from "./tag-chips";
import { useTagEditing } from "./use-tag-editing";

interface TagsSheetProps {
	entry: Pick<EntrySummary, "id" | "tags">;
	onClose: () => void;
}

export function TagsSheet({ entry, onClose }: TagsSheetProps): ReactNode {
	const { tags, suggestions, typed, type, error, add, accept, remove } = useTagEditing(entry);
	const hasTyped = typed.trim() !== "";

	/** A tag that is still in the field is kept, unless the owner was told that it cannot be. */
	async function close(): Promise<void> {
		if (!hasTyped || (await add(typed)) || error) onClose();
	}

	return (
		<Sheet title="Tags" onClose={close}>
			<TagChips tags={tags} action={{ verb: "Remove tag", icon: "x", run: remove }} />
			<TextField
				label="New tag"
				placeholder="recipes, to read"
				value={typed}
				error={error}
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="done"
				blurOnSubmit={false}
				onChangeText={type}
				onSubmitEditing={() => add(typed)}
			/>
			{suggestions.length > 0 && (
				<View>
					<Text variant="section" tone="quiet">
						Your other tags
					</Text>
					<TagChips tags={suggestions} action={{ verb: "Add tag", icon: "plus", run: accept }} />
				</View>
			)}
			{hasTyped ? (
				<Button label="Add" onPress={() => add(typed)} />
			) : (
				<Button label="Done" variant="secondary" onPress={onClose} />
			)}
		</Sheet>
	);
}
