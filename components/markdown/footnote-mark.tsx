import { createContext, type ReactNode, useContext, useState } from "react";
import { View } from "react-native";
import { Sheet } from "@/components/ui/sheet";
import type { MarkdownDocument } from "@/src/markdown/blocks";
import { footnoteRows, type Row } from "@/src/markdown/rows";
import { inScript } from "@/src/markdown/scripts";
import { InlineLink } from "./spans";

/** How a note's rows are drawn. Rows hold marks, so importing that here would be a cycle. */
export const DrawNoteRow = createContext<(row: Row, index: number) => ReactNode>(() => null);

interface FootnoteMarkProps {
	label: string;
	document: MarkdownDocument;
}

/** A footnote's number. A tap shows the note without leaving the place. */
export function FootnoteMark({ label, document }: FootnoteMarkProps): ReactNode {
	const draw = useContext(DrawNoteRow);
	const [isOpen, setOpen] = useState(false);
	const number = String(document.definitions.footnoteNumbers.get(label));
	return (
		<>
			<InlineLink aria-label={`Footnote ${number}`} onPress={() => setOpen(true)}>
				{inScript(`(${number})`, "sup")}
			</InlineLink>
			{isOpen && (
				<Sheet title={`Footnote ${number}`} onClose={() => setOpen(false)}>
					<View>{footnoteRows(label, document).map(draw)}</View>
				</Sheet>
			)}
		</>
	);
}
