import { type MarkdownDocument, type ReaderBlock, readDocument } from "../blocks";
import type { Steps } from "../steps";
import type { Choice, Offer, Output } from "./output";
import { readerOffer } from "./reader-offers";

const REFERENCE = /\](?!\()/;
const BLANK_LINE = /\n[ \t\r]*\n/;
const FORMULA_OPENER = /\$\$|\\\[/;

const isLiteral = ({ kind }: ReaderBlock): boolean =>
	kind === "code" || kind === "diagram" || kind === "formula";

/**
 * A block near the cut may run on, and a paragraph there may be several blocks that turn out to be
 * one. A formula left open may close beyond it, and a reference may be defined anywhere further down.
 */
function isSettled(block: ReaderBlock, { blocks, markdown }: MarkdownDocument): boolean {
	if (!BLANK_LINE.test(markdown.slice(block.end, blocks.at(-1)?.start))) return false;
	const mayOpenFormula = (other: ReaderBlock): boolean =>
		other.kind === "formula"
			? other.source.includes("\n") && /[^\n]/.test(markdown.charAt(other.start - 1))
			: !isLiteral(other) && FORMULA_OPENER.test(other.source);
	if (blocks.some(mayOpenFormula)) return false;
	// Its definition may be text that the cut made look like one.
	if (blocks.some(({ kind, source }) => kind === "image" && REFERENCE.test(source))) return false;
	return isLiteral(block) || !REFERENCE.test(block.source);
}

/** What a block gives while only the opening of its text is parsed: never a part for the whole. */
export function openingOffer(block: ReaderBlock, opening: MarkdownDocument, whole: string): Offer {
	const offer = readerOffer(block, opening);

	function* fromWhole({ verb, label }: Choice): Steps<Output> {
		const document = yield* readDocument(whole);
		const own = document.blocks.findLast(({ start }) => start <= block.start) ?? block;
		const { more, ...taps } = readerOffer(own, document);
		return (more.find((choice) => choice.label === label) ?? taps[verb]).output();
	}

	const later = (choice: Choice): Choice => ({
		...choice,
		output: () => ({ kind: "workedOut", steps: fromWhole(choice) }),
	});
	const more = offer.more.map(later);
	if (isSettled(block, opening)) return { ...offer, more };
	return { ...offer, copy: later(offer.copy), share: later(offer.share), more };
}
