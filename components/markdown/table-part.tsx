import { type ReactNode, useLayoutEffect, useSyncExternalStore } from "react";
import { View } from "react-native";
import type { Definitions } from "@/src/markdown/definitions";
import { hasRightToLeft, isRightToLeft } from "@/src/markdown/direction";
import { inlineText } from "@/src/markdown/inline";
import { marksByPart, NO_MARKS } from "@/src/markdown/marks";
import { columnWidths } from "@/src/markdown/measures";
import type { RowProps } from "@/src/markdown/rows";
import { cellsOf, type Table } from "@/src/markdown/tables";
import { onceEach } from "@/src/utils/once-each";
import { createSignal } from "@/src/utils/signal";
import { SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { InlineMarkdown } from "./inline-markdown";
import { Sideways } from "./sideways";
import { useCharacterWidth } from "./use-widths";

/** In characters. A wider formula wraps. */
const WIDEST_FORMULA = 44;

const charactersOf = onceEach((table: Table, definitions: Definitions) =>
	createSignal(columnWidths(table, definitions)),
);

/** The rows of a table share their widths, so one that needs more room widens them all. */
function widen(characters: ReturnType<typeof charactersOf>, column: number, needed: number): void {
	const known = characters.get();
	if (needed > (known[column] ?? 0))
		characters.set(known.map((own, at) => (at === column ? needed : own)));
}

const sum = (numbers: number[]): number => numbers.reduce((total, next) => total + next, 0);

export function TablePart({ row, document, marks, table }: RowProps & { table: Table }): ReactNode {
	const styles = useStyles();
	const characterWidth = useCharacterWidth("hint");
	const { definitions } = document;
	const characters = charactersOf(table, definitions);
	const widths = useSyncExternalStore(characters.subscribe, characters.get, characters.get).map(
		(count) => Math.ceil(count * characterWidth + 2 * SPACE.md),
	);
	useLayoutEffect(() => {
		const needed = columnWidths({ ...table, lines: row.content.split("\n") }, definitions);
		for (const [column, count] of needed.entries()) widen(characters, column, count);
	}, [characters, table, row.content, definitions]);
	const isFromRight = isRightToLeft(table.lines[0] ?? "");
	const lines = row.content.split("\n").map((line) => cellsOf(table, line));
	const texts =
		marks.length > 0 ? lines.flat().map((cell) => inlineText(cell, document.definitions)) : [];
	const cellMarks = marksByPart(marks, texts, 1);
	const found = cellMarks.findIndex((own) => own.some((mark) => mark.isCurrent)) % widths.length;
	const reveal = found < 0 ? undefined : sum(widths.slice(0, found)) + (widths[found] ?? 0) / 2;

	const cell = (source: string, column: number, line: number): ReactNode => {
		const isHeader = row.startsElement && line === 0;
		const width = widths[column];
		const alignment = table.alignments[column] ?? "left";
		return (
			<View
				key={column}
				role={isHeader ? "columnheader" : "cell"}
				style={[styles.cell, { width, flexGrow: width }]}
			>
				<InlineMarkdown
					selectable
					source={source}
					variant="hint"
					document={document}
					marks={cellMarks[line * widths.length + column] ?? NO_MARKS}
					isFromRight={isFromRight ? hasRightToLeft(source) : isRightToLeft(source)}
					style={[
						isHeader && styles.header,
						{ textAlign: isFromRight && alignment !== "center" ? "right" : alignment },
					]}
					onFormulaWidth={(needed) =>
						widen(characters, column, Math.min((needed + 2) / characterWidth, WIDEST_FORMULA))
					}
				/>
			</View>
		);
	};
	const tableRow = (cells: string[], line: number): ReactNode => (
		<View key={line} role="row" style={[styles.row, isFromRight && styles.fromRight]}>
			{cells.map((source, column) => cell(source, column, line))}
		</View>
	);
	return (
		<Sideways row={row} isFromRight={isFromRight} reveal={reveal}>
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
	fromRight: { flexDirection: "row-reverse" },
	cell: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + 2 },
	header: { fontWeight: "600" },
}));
