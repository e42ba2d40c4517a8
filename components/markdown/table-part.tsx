import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { inlineText } from "@/src/markdown/inline";
import { marksByPart, NO_MARKS } from "@/src/markdown/marks";
import { columnWidths } from "@/src/markdown/measures";
import { cellsOf, type Table } from "@/src/markdown/tables";
import { onceEach } from "@/src/utils/once-each";
import { SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { InlineMarkdown } from "./inline-markdown";
import type { RowProps } from "./row-props";
import { Sideways } from "./sideways";
import { useCharacterWidth } from "./use-character-width";

const charactersOf = onceEach(columnWidths);

const sum = (numbers: number[]): number => numbers.reduce((total, next) => total + next, 0);

export function TablePart({ row, document, marks, table }: RowProps & { table: Table }): ReactNode {
	const styles = useStyles();
	const characterWidth = useCharacterWidth("hint");
	// Short cells get the spare character, since one wide letter would wrap them.
	const widths = charactersOf(table, document.definitions).map((characters) =>
		Math.ceil((characters * 0.9 + 1.5) * characterWidth + 2 * SPACE.md),
	);
	const lines = row.content.split("\n").map((line) => cellsOf(table, line));
	const texts =
		marks.length > 0 ? lines.flat().map((cell) => inlineText(cell, document.definitions)) : [];
	const cellMarks = marksByPart(marks, texts, 1);
	const found = cellMarks.findIndex((own) => own.some((mark) => mark.isCurrent)) % widths.length;
	const reveal = found < 0 ? undefined : sum(widths.slice(0, found)) + (widths[found] ?? 0) / 2;

	const cell = (source: string, column: number, line: number): ReactNode => {
		const isHeader = row.startsElement && line === 0;
		const width = widths[column];
		return (
			<View
				key={column}
				role={isHeader ? "columnheader" : "cell"}
				style={[styles.cell, { width, flexGrow: width }]}
			>
				<Text
					selectable
					variant="hint"
					style={[isHeader && styles.header, { textAlign: table.alignments[column] ?? undefined }]}
				>
					<InlineMarkdown
						source={source}
						variant="hint"
						document={document}
						marks={cellMarks[line * widths.length + column] ?? NO_MARKS}
					/>
				</Text>
			</View>
		);
	};
	const tableRow = (cells: string[], line: number): ReactNode => (
		<View key={line} role="row" style={styles.row}>
			{cells.map((source, column) => cell(source, column, line))}
		</View>
	);
	return (
		<Sideways row={row} reveal={reveal}>
			<View role="table" style={styles.table}>
				{lines.map(tableRow)}
			</View>
		</Sideways>
	);
}

const useStyles = themedStyles((colors) => ({
	table: { flexGrow: 1 },
	row: {
		flexDirection: "row",
		paddingHorizontal: SPACE.xs,
		borderTopWidth: 1,
		borderTopColor: colors.rule,
	},
	cell: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + 2 },
	header: { fontWeight: "600" },
}));
