import type { Version } from "@/src/capture/paste/read-paste";
import type { Library } from "@/src/stores/library";
import { createEntry, getEntry, reviseEntry } from "../entries/entries";
import { ownWriting } from "./article";

export const PASTE_SOURCES = ["AI chat", "Other"] as const;
export type PasteSource = (typeof PASTE_SOURCES)[number];

interface ChosenText extends Version {
	source: PasteSource;
}

/** Saves a new answer, or makes it the text of the link card `cardId`, below the owner's notes. */
export async function savePaste(
	library: Library,
	{ markdown, title, source }: ChosenText,
	cardId?: string,
): Promise<string> {
	const text = { title, bodyMd: markdown };
	const card = cardId && (await getEntry(library, cardId));
	if (card) {
		const kind = source === "AI chat" ? "answer" : "article";
		const filled = { ...text, kind, state: "ready", tries: 0, failureReason: null } as const;
		const { notes } = await ownWriting(library, card);
		await reviseEntry(library, card.id, ({ bodyMd }) => {
			const kept = bodyMd === card.bodyMd ? notes : bodyMd;
			return kept ? { ...filled, bodyMd: `${kept}\n\n${markdown}` } : filled;
		});
		return card.id;
	}
	return createEntry(library, { ...text, kind: "answer", sourceLabel: source });
}
