import type { ReactNode } from "react";
import { View } from "react-native";
import { Formula } from "@/components/drawings/formula";
import { figureName } from "@/components/markdown/figure-part";
import { MarkedText } from "@/components/ui/marked-text";
import { Text } from "@/components/ui/text";
import type { Figure } from "@/src/markdown/elements";
import { marksByPart } from "@/src/markdown/marks";
import type { Snippet } from "@/src/search";
import { RADIUS, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

const FURTHER_COLUMNS = 2;

function split({ text, marks }: Snippet, separator: string): Snippet[] {
	const parts = text.split(separator);
	return marksByPart(marks, parts, 1).map((own, at) => ({ text: parts[at] ?? "", marks: own }));
}

/** A browser drops the ordinary spaces that start a text of one line. */
function withFixedIndent(line: string): string {
	return line.trimStart().padStart(line.length, "\u00a0");
}

/** The column that names each line, and those from the first match on. */
function TableLines({ lines }: { lines: Snippet[] }): ReactNode {
	const styles = useStyles();
	const rows = lines.map((line) => split(line, "\t"));
	const [first = []] = rows;
	const matched = first.findIndex(({ marks }) => marks.length > 0);
	const from = Math.max(1, Math.min(matched, first.length - FURTHER_COLUMNS));
	const isShown = (column: number): boolean =>
		column === 0 || (column >= from && column < from + FURTHER_COLUMNS);
	// A line that was cut short would stand under the wrong columns.
	const aligned = rows.filter(({ length }) => length === first.length);
	const cell = (snippet: Snippet, column: number): ReactNode => (
		<Text
			key={column}
			variant="small"
			numberOfLines={snippet.marks.length > 0 ? undefined : 2}
			style={{ flex: column === matched ? 3 : 2 }}
		>
			<MarkedText {...snippet} />
		</Text>
	);
	const row = (cells: Snippet[], line: number): ReactNode => (
		<View key={line} style={styles.tableRow}>
			{cells.map((snippet, column) => isShown(column) && cell(snippet, column))}
		</View>
	);
	return aligned.map(row);
}

/** The lines of a listing, table, formula or diagram in which a search matched. */
export function FigureSnippet({
	kind,
	snippet,
}: {
	kind: Figure["kind"];
	snippet: Snippet;
}): ReactNode {
	const styles = useStyles();
	const lines = split(snippet, "\n");
	const source = (line: Snippet, at: number): ReactNode => (
		<Text
			key={at}
			variant="code"
			numberOfLines={line.marks.length > 0 ? undefined : 1}
			style={styles.source}
		>
			<MarkedText {...line} text={withFixedIndent(line.text)} />
		</Text>
	);
	return (
		<View style={styles.figure}>
			<Text variant="chip" tone="quiet" numberOfLines={1} style={styles.name}>
				{figureName({ kind })}
			</Text>
			{snippet.tex !== undefined && <Formula tex={snippet.tex} />}
			{kind === "table" ? <TableLines lines={lines} /> : lines.map(source)}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	figure: {
		marginTop: SPACE.xs,
		paddingHorizontal: SPACE.md,
		paddingVertical: SPACE.sm,
		borderRadius: RADIUS.media,
		backgroundColor: colors.page,
	},
	name: { marginBottom: SPACE.xs },
	source: { writingDirection: "ltr", textAlign: "left" },
	tableRow: {
		flexDirection: "row",
		gap: SPACE.sm,
		paddingVertical: SPACE.xs,
		borderTopWidth: 1,
		borderTopColor: colors.rule,
	},
}));
