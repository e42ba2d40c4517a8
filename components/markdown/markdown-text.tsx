import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { marksByPart, NO_MARKS } from "@/src/markdown/marks";
import { readWhole } from "@/src/markdown/reading";
import { type Row, rowText } from "@/src/markdown/rows";
import type { TextRange } from "@/src/types/text-range";
import { finish } from "@/src/utils/steps";
import { MarkdownRow } from "./markdown-row";

interface MarkdownTextProps {
	markdown: string;
	/** Offsets into `plainText(markdown)`. */
	marks?: TextRange[];
	/** The place in `marks` of the one to stress. */
	currentMark?: number;
}

/** Draws a short text all at once, without controls. */
export function MarkdownText({
	markdown,
	marks = NO_MARKS,
	currentMark,
}: MarkdownTextProps): ReactNode {
	const { document, rows } = useMemo(() => finish(readWhole(markdown)), [markdown]);
	const rowMarks = marksByPart(
		marks.map((mark, index) => ({ ...mark, isCurrent: index === currentMark })),
		marks.length > 0 ? rows.map((row) => rowText(row, document.definitions)) : [],
		1,
	);
	const draw = (row: Row, index: number): ReactNode => (
		<MarkdownRow
			key={index}
			row={row}
			document={document}
			marks={rowMarks[index] ?? NO_MARKS}
			isFirst={index === 0}
		/>
	);
	return <View>{rows.map(draw)}</View>;
}
