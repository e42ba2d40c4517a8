import type { Block } from "@/src/types/block";
import type { MarkdownDocument, ReaderBlock } from "../blocks";
import { notebookOffer } from "./notebook-offers";
import { openingOffer } from "./opening-offer";
import { linkOffer, type Offer } from "./output";
import { readerOffer } from "./reader-offers";

export type Subject =
	/** `whole` is the text of which `document` is only the opening, until it has all been parsed. */
	| { kind: "reader"; block: ReaderBlock; document: MarkdownDocument; whole?: string }
	| { kind: "notebook"; block: Block }
	| { kind: "link"; url: string; title: string };

/** What a block gives. Every Copy and Share on a block starts here. */
export function offerOf(subject: Subject): Offer {
	switch (subject.kind) {
		case "reader":
			return subject.whole === undefined
				? readerOffer(subject.block, subject.document)
				: openingOffer(subject.block, subject.document, subject.whole);
		case "notebook":
			return notebookOffer(subject.block);
		case "link":
			return linkOffer("link", subject.url, subject.title);
	}
}
