import type { ReactNode } from "react";
import { View } from "react-native";
import { Diagram } from "@/components/drawings/diagram";
import { Formula } from "@/components/drawings/formula";
import { Text } from "@/components/ui/text";
import { coversAll, marksWithin } from "@/src/markdown/marks";
import type { RowProps } from "@/src/markdown/rows";
import { cutBetweenCharacters } from "@/src/utils/text";
import { SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { Marked } from "./spans";

const CONTEXT = 40;

/** The source around the current match, or else the first, within its line. */
function MatchedSource({ row: { content }, marks }: Omit<RowProps, "document">): ReactNode {
	const styles = useStyles();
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

/** A diagram or formula. It can only be marked whole, so a match within shows in its source. */
export function DrawingPart({ row, marks }: RowProps): ReactNode {
	const styles = useStyles();
	const whole = marks.find((mark) => coversAll(mark, row.content));
	return (
		<View
			testID={whole && "match"}
			style={[
				row.element.kind === "diagram" && styles.inset,
				whole && (whole.isCurrent ? styles.markedCurrent : styles.marked),
			]}
		>
			{row.element.kind === "formula" ? (
				<Formula tex={row.content} punctuation={row.element.punctuation} />
			) : (
				<Diagram source={row.content} />
			)}
			{!whole && <MatchedSource row={row} marks={marks} />}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	inset: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
	source: { padding: SPACE.md },
	marked: { backgroundColor: colors.mark },
	markedCurrent: { backgroundColor: colors.markCurrent },
}));
