import type { Version } from "@/src/capture/paste/read-paste";
import type { Library } from "@/src/stores/library";
import { createEntry, getEntry, reviseEntry } from "./entries";

export const PASTE_SOURCES = ["AI chat", "Other"] as const;
export type PasteSource = (typeof PASTE_SOURCES)[number];

interface ChosenText extends Version {
	source: PasteSource;
}

/** Saves a new answer, or makes it the text of the link card `cardId`, which keeps its source. */
export async function savePaste(
	library: Library,
	{ markdown, title, source }: ChosenText,
	cardId?: string,
): Promise<string> {
	const text = { title, bodyMd: markdown };
	if (cardId && (await getEntry(library, cardId))) {
		const kind = source === "AI chat" ? "answer" : "article";
		const filled = { ...text, kind, state: "ready", tries: 0, failureReason: null } as const;
		// Until its page has been fetched, a card's text can only be the owner's own.
		await reviseEntry(library, cardId, ({ state, bodyMd: notes }) =>
			state !== "ready" && notes ? { ...filled, bodyMd: `${notes}\n\n${markdown}` } : filled,
		);
		return cardId;
	}
	return createEntry(library, { ...text, kind: "answer", sourceLabel: source });
}
