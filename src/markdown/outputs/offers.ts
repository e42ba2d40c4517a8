import type { Block } from "@/src/types/block";
import type { MarkdownDocument, ReaderBlock } from "../blocks";
import { notebookOffer } from "./notebook-offers";
import { linkOffer, type Offer } from "./output";
import { readerOffer } from "./reader-offers";

export type Subject =
	| { kind: "reader"; block: ReaderBlock; document: MarkdownDocument }
	| { kind: "notebook"; block: Block }
	| { kind: "link"; url: string; title: string };

/** What a block gives. Every Copy and Share on a block starts here. */
export function offerOf(subject: Subject): Offer {
	switch (subject.kind) {
		case "reader":
			return readerOffer(subject.block, subject.document);
		case "notebook":
			return notebookOffer(subject.block);
		case "link":
			return linkOffer("link", subject.url, subject.title);
	}
}
