import { type MarkdownDocument, type ReaderBlock, readDocument } from "../blocks";
import type { Steps } from "../steps";
import type { Choice, Offer, Output } from "./output";
import { readerOffer } from "./reader-offers";

const REFERENCE = /\](?!\()/;

/** A block near the cut may run on, and a reference may be defined anywhere further down. */
function isSettled(block: ReaderBlock, { blocks }: MarkdownDocument): boolean {
	const isLiteral = block.kind === "code" || block.kind === "diagram" || block.kind === "formula";
	return !blocks.slice(-2).includes(block) && (isLiteral || !REFERENCE.test(block.source));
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
