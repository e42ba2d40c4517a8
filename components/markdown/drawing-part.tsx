import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Diagram } from "@/components/drawings/diagram";
import { Formula } from "@/components/drawings/formula";
import { Text } from "@/components/ui/text";
import { marksWithin } from "@/src/markdown/marks";
import type { RowProps } from "@/src/markdown/rows";
import { cutBetweenCharacters } from "@/src/utils/text";
import { SPACE } from "@/theme/sizes";
import { Marked } from "./spans";

const CONTEXT = 40;

/** The source around the current match, or else the first, within its line. */
function MatchedSource({ row: { content }, marks }: Omit<RowProps, "document">): ReactNode {
	const mark = marks.find(({ isCurrent }) => isCurrent) ?? marks[0];
	if (!mark) return null;
	const cutAt = (offset: number): number =>
		cutBetweenCharacters(content, Math.max(0, offset)).length;
	const lineStart = content.lastIndexOf("\n", mark.start) + 1;
	const lineEnd = `${content}\n`.indexOf("\n", mark.end);
	const start = Math.max(lineStart, cutAt(mark.start - CONTEXT));
	const end = Math.min(lineEnd, cutAt(mark.end + CONTEXT));
	return (
		<Text selectable variant="code" tone="quiet" style={styles.source}>
			{start > lineStart && "…"}
			<Marked text={content.slice(start, end)} marks={marksWithin(marks, start, end - start)} />
			{end < lineEnd && "…"}
		</Text>
	);
}

/** A diagram or formula. A drawing cannot be marked, so a match shows in its source beneath it. */
export function DrawingPart({ row, marks }: RowProps): ReactNode {
	return (
		<View style={row.element.kind === "diagram" && styles.inset}>
			{row.element.kind === "formula" ? (
				<Formula tex={row.content} punctuation={row.element.punctuation} />
			) : (
				<Diagram source={row.content} />
			)}
			<MatchedSource row={row} marks={marks} />
		</View>
	);
}

const styles = StyleSheet.create({
	inset: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
	source: { padding: SPACE.md },
});
