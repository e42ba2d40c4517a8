import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TagChips } from "@/components/reader/tag-chips";
import { type NotebookEditor, UNTITLED } from "@/src/actions/notebook/editor";
import { type Entry, MAX_TITLE_LENGTH } from "@/src/types/entry";
import { SPACE } from "@/theme/sizes";
import { GrowingField } from "./growing-field";
import { useTyping } from "./use-notebook-editor";

interface NotebookTitleProps {
	entry: Entry | null;
	editor: NotebookEditor;
}

export function NotebookTitle({ entry, editor }: NotebookTitleProps): ReactNode {
	const typed = useTyping(editor, ({ title }) => title);
	const stored = !entry || entry.title === UNTITLED ? "" : entry.title;
	return (
		<View style={styles.title}>
			<GrowingField
				label="Title"
				variant="heading"
				placeholder={UNTITLED}
				value={typed ?? stored}
				maxLength={MAX_TITLE_LENGTH}
				returnKeyType="done"
				blurOnSubmit
				onChangeText={(title) => editor.typeTitle(title.replace(/[\r\n]+/g, " "))}
			/>
			{entry && <TagChips tags={entry.tags} />}
		</View>
	);
}

const styles = StyleSheet.create({
	title: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});
