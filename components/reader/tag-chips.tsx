import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/chip";
import type { IconName } from "@/components/ui/icon";
import { listTagged } from "@/hooks/navigation";
import { SPACE } from "@/theme/sizes";

interface TagAction {
	/** Begins each chip's name. */
	verb: string;
	icon?: IconName;
	run: (tag: string) => void;
}

const LIST_ENTRIES: TagAction = { verb: "Show entries tagged", run: listTagged };

interface TagChipsProps {
	tags: string[];
	/** What a tap does, when it is not to list the tag's entries. */
	action?: TagAction;
}

export function TagChips({ tags, action = LIST_ENTRIES }: TagChipsProps): ReactNode {
	if (tags.length === 0) return null;
	return (
		<View style={styles.chips}>
			{tags.map((tag) => (
				<Chip
					key={tag}
					label={`#${tag}`}
					icon={action.icon}
					aria-label={`${action.verb} ${tag}`}
					onPress={() => action.run(tag)}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm, rowGap: 2 },
});
