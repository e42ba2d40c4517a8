import type { MarkdownDocument } from "@/src/markdown/blocks";
import type { Mark } from "@/src/markdown/marks";
import type { Row } from "@/src/markdown/rows";

export interface RowProps {
	row: Row;
	document: MarkdownDocument;
	/** Offsets into the row's text. */
	marks: Mark[];
}
