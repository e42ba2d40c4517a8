import type { ReactNode } from "react";
import { Text as Span, StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { marksByPart, NO_MARKS } from "@/src/markdown/marks";
import { codeWidth, widthOf } from "@/src/markdown/measures";
import type { RowProps } from "@/src/markdown/rows";
import { onceEach } from "@/src/utils/once-each";
import { SPACE } from "@/theme/sizes";
import { Sideways } from "./sideways";
import { Marked } from "./spans";
import { type CodeToken, useCodeTokens } from "./use-code-tokens";
import { useCharacterWidth } from "./use-widths";

interface Listing {
	code: string;
	language: string;
}

const widthOfListing = onceEach(({ code }: Listing) => codeWidth(code));

export function CodePart({ row, marks, listing }: RowProps & { listing: Listing }): ReactNode {
	const characterWidth = useCharacterWidth("code");
	const width = codeWidth(row.content) === null ? null : widthOfListing(listing);
	const tokens = useCodeTokens(row.content, listing.language);
	const tokenMarks = marksByPart(
		marks,
		tokens.map(({ text }) => text),
		0,
	);
	const span = ({ text, color }: CodeToken, index: number): ReactNode => {
		const marked = <Marked key={index} text={text} marks={tokenMarks[index] ?? NO_MARKS} />;
		return color ? (
			<Span key={index} style={{ color }}>
				{marked}
			</Span>
		) : (
			marked
		);
	};
	const code = (
		<View style={[styles.code, row.endsElement && styles.end]}>
			<Text
				selectable
				variant="code"
				style={[styles.text, { minWidth: (width ?? 0) * characterWidth }]}
			>
				{tokens.map(span)}
			</Text>
		</View>
	);
	if (width === null) return code;
	const current = marks.find((mark) => mark.isCurrent);
	const line = current && row.content.slice(0, current.start).split("\n").at(-1);
	return (
		<Sideways row={row} reveal={line === undefined ? undefined : widthOf(line) * characterWidth}>
			{code}
		</Sideways>
	);
}

const styles = StyleSheet.create({
	code: { paddingHorizontal: SPACE.lg },
	end: { paddingBottom: SPACE.lg },
	text: { writingDirection: "ltr", textAlign: "left" },
});
