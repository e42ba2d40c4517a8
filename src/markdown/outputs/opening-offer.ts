import { onceEach } from "@/src/utils/once-each";
import type { Steps } from "@/src/utils/steps";
import { type MarkdownDocument, type ReaderBlock, readDocument } from "../blocks";
import type { Choice, Offer, Output } from "./output";
import { readerOffer } from "./reader-offers";

const REFERENCE = /\](?!\()/;
const BLANK_LINE = /\n[ \t\r]*\n/;
const FORMULA_OPENER = /\$\$|\\\[/;

const isLiteral = ({ kind }: ReaderBlock): boolean =>
	kind === "code" || kind === "diagram" || kind === "formula";

/**
 * Whether the rest of the text could change any block. A formula left open may close beyond the cut,
 * and an image's definition may be text that the cut made look like one.
 */
const isInDoubt = onceEach(({ blocks, markdown }: MarkdownDocument): boolean =>
	blocks.some((block) => {
		const { kind, source, start } = block;
		if (kind === "formula")
			return source.includes("\n") && /[^\n]/.test(markdown.charAt(start - 1));
		if (kind === "image" && REFERENCE.test(source)) return true;
		return !isLiteral(block) && FORMULA_OPENER.test(source);
	}),
);

/**
 * A block near the cut may run on, and a paragraph there may be several blocks that turn out to be
 * one. A reference may be defined anywhere further down.
 */
function isSettled(block: ReaderBlock, opening: MarkdownDocument): boolean {
	const below = opening.markdown.slice(block.end, opening.blocks.at(-1)?.start);
	if (!BLANK_LINE.test(below) || isInDoubt(opening)) return false;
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
