import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import { MarkdownText } from "@/components/markdown/markdown-text";
import { Text } from "@/components/ui/text";
import { useSingleTap } from "@/components/ui/use-single-tap";
import { cutBetweenCharacters } from "@/src/utils/text";
import { SIZE } from "@/theme/sizes";
import { GrowingField } from "./growing-field";
import type { Found } from "./use-notebook-find";
import { useStillPress } from "./use-still-press";

const PLACEHOLDER = "Write something";
/** A card draws all of its text at once, so a very long one shows only its start until tapped. */
const DRAWN_LENGTH = 20_000;

interface TextBodyProps {
	text: string;
	found: Found | undefined;
	isEditing: boolean;
	onEdit: () => void;
	onType: (text: string) => void;
}

/** Rendered Markdown, which a tap turns into its source. Screen readers have Edit in the menu. */
export function TextBody({ text, found, isEditing, onEdit, onType }: TextBodyProps): ReactNode {
	const press = useStillPress(useSingleTap(onEdit));
	if (isEditing) return <SourceField text={text} onType={onType} />;
	const drawn = cutBetweenCharacters(text, DRAWN_LENGTH);
	return (
		<Pressable accessible={false} tabIndex={-1} {...press} style={styles.text}>
			{text.trim() ? (
				<MarkdownText markdown={drawn} marks={found?.marks} currentMark={found?.current} />
			) : (
				<Text tone="quiet">{PLACEHOLDER}</Text>
			)}
			{drawn.length < text.length && (
				<Text variant="small" tone="quiet">
					The text goes on. Tap to see all of it.
				</Text>
			)}
		</Pressable>
	);
}

function SourceField({ text, onType }: Pick<TextBodyProps, "text" | "onType">): ReactNode {
	// The caret starts at the end, and is then left alone.
	const [caret, setCaret] = useState<{ start: number } | undefined>({ start: text.length });
	return (
		<GrowingField
			label="Text"
			placeholder={PLACEHOLDER}
			value={text}
			autoFocus
			selection={caret && { ...caret, end: caret.start }}
			onSelectionChange={() => setCaret(undefined)}
			onChangeText={(next) => {
				setCaret(undefined);
				onType(next);
			}}
		/>
	);
}

const styles = StyleSheet.create({ text: { minHeight: SIZE.target } });
