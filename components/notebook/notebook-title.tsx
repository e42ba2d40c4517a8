import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { UNTITLED } from "@/src/actions/notebook-editor";
import { type Entry, MAX_TITLE_LENGTH } from "@/src/types/entry";
import { SPACE } from "@/theme/sizes";
import { GrowingField } from "./growing-field";

interface NotebookTitleProps {
	entry: Entry | null;
	typed: string | undefined;
	onType: (title: string) => void;
}

export function NotebookTitle({ entry, typed, onType }: NotebookTitleProps): ReactNode {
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
				onChangeText={(title) => onType(title.replace(/[\r\n]+/g, " "))}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	title: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});
