import { type ReactNode, useState } from "react";
import { Text as NativeText } from "react-native";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { MarkdownDocument } from "@/src/markdown/blocks";
import { footnoteText } from "@/src/markdown/excerpts";
import { useTheme } from "@/theme/use-theme";

const RAISED_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

interface FootnoteMarkProps {
	label: string;
	document: MarkdownDocument;
}

/** A footnote's number. A tap shows the note without leaving the place. */
export function FootnoteMark({ label, document }: FootnoteMarkProps): ReactNode {
	const { colors } = useTheme();
	const [isOpen, setOpen] = useState(false);
	const number = String(document.definitions.footnoteNumbers.get(label));
	return (
		<>
			<NativeText
				role="link"
				aria-label={`Footnote ${number}`}
				style={{ color: colors.link }}
				onPress={() => setOpen(true)}
			>
				{`⁽${number.replace(/\d/g, (digit) => RAISED_DIGITS.charAt(Number(digit)))}⁾`}
			</NativeText>
			{isOpen && (
				<Sheet title={`Footnote ${number}`} onClose={() => setOpen(false)}>
					<Text selectable>{footnoteText(label, document)}</Text>
				</Sheet>
			)}
		</>
	);
}
