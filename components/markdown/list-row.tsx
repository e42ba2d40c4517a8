import type { ReactNode } from "react";
import { blockFormats } from "@/src/actions/copy-and-share/reader-formats";
import { isSpeakerLabel } from "@/src/markdown/blocks";
import type { Row, RowProps } from "@/src/markdown/rows";
import { MarkdownRow } from "./markdown-row";
import { Bubble, Speaker } from "./turn";

interface ListRowProps extends RowProps {
	rows: Row[];
	index: number;
	/** The text of which `document` is only the opening. */
	whole?: string;
	hasControls?: boolean;
	onLongPress?: (row: Row) => void;
}

/** Exporters end a turn with a rule, which its bubble makes needless. */
function partsTurns(rows: Row[], index: number): boolean {
	const row = rows[index];
	return row?.element.kind === "rule" && rows[index + 1]?.block.turn !== row.block.turn;
}

/** A row among its neighbours: in a chat, under its speaker and within its bubble. */
export function ListRow({
	rows,
	index,
	whole,
	hasControls,
	onLongPress,
	...props
}: ListRowProps): ReactNode {
	const { row, document } = props;
	const { block } = row;
	const { turn } = block;
	const formats = hasControls && row.startsBlock ? blockFormats(block, document, whole) : undefined;
	const own = { ...props, formats, onLongPress: onLongPress && (() => onLongPress(row)) };
	if (!turn) return <MarkdownRow {...own} isFirst={index === 0} />;
	if (isSpeakerLabel(block)) return <Speaker turn={turn} formats={formats} {...props} />;
	if (partsTurns(rows, index)) return null;

	const above = rows[index - 1];
	const isFirst = above?.block.turn !== turn || isSpeakerLabel(above.block);
	const isLast = rows[index + 1]?.block.turn !== turn || partsTurns(rows, index + 1);
	// The pair beside the speaker serves a question's words.
	const hasLabel = turn.start < turn.contentStart;
	const isQuestionText = hasLabel && turn.role === "question" && block.kind === "prose";
	return (
		<Bubble
			role={turn.role}
			isFirst={isFirst}
			isLast={isLast}
			hugs={isQuestionText && isFirst && isLast}
		>
			<MarkdownRow {...own} formats={isQuestionText ? undefined : formats} isFirst={isFirst} />
		</Bubble>
	);
}
