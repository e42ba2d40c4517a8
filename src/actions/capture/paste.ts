import { assistantAt } from "@/src/markdown/speakers";
import type { Library } from "@/src/stores/library";
import type { Entry } from "@/src/types/entry";
import { createEntry, getEntry, reviseEntry } from "../entries/entries";
import { filledWith, isUntitled, ownWriting } from "./card";

export const PASTE_SOURCES = ["AI chat", "Other"] as const;
export type PasteSource = (typeof PASTE_SOURCES)[number];

interface ChosenText {
	markdown: string;
	/** The clipboard's text. */
	original?: string | null;
	title: string;
	isTitleTyped?: boolean;
	source: PasteSource;
	assistant?: string | null;
}

/** What the preview of a card's text starts with. The title is null while the card has none. */
export function cardDefaults(card: Entry): { title: string | null; source: PasteSource } {
	const source = assistantAt(card.sourceUrl ?? "") ? "AI chat" : "Other";
	return { title: isUntitled(card) ? null : card.title, source };
}

/** Saves a new answer, or makes it the text of the link card `cardId`, below the owner's notes. */
export async function savePaste(
	library: Library,
	{ markdown, original = null, title, isTitleTyped, source, assistant }: ChosenText,
	cardId?: string,
): Promise<string> {
	const isChat = source === "AI chat";
	if (!cardId || !(await getEntry(library, cardId))) {
		return createEntry(library, {
			kind: "answer",
			title,
			hasAutoTitle: !isTitleTyped,
			bodyMd: markdown,
			original,
			sourceLabel: (isChat && assistant) || source,
		});
	}
	await reviseEntry(library, cardId, async (card) => ({
		...filledWith((await ownWriting(library, card)).notes, markdown, original),
		kind: isChat ? "answer" : "article",
		title,
		hasAutoTitle: !isTitleTyped && title !== card.title,
		sourceLabel: (isChat && (assistant ?? assistantAt(card.sourceUrl ?? ""))) || card.sourceLabel,
	}));
	return cardId;
}
