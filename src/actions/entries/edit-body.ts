import type { Library } from "@/src/stores/library";
import { requireFit } from "@/src/utils/text-limit";
import { reviseEntry } from "./entries";

export interface Edit {
	text: string;
	/** For a link card, its text when the edit began. A fetch may add the page below that. */
	cardText: string | null;
}

/** Saves the edit, and keeps below it what a fetch has brought in the meantime. */
export function editBody(library: Library, id: string, { text, cardText }: Edit): Promise<void> {
	return reviseEntry(library, id, ({ bodyMd: current }) => {
		requireFit("An entry", text, current);
		const kept = cardText !== null && current.startsWith(cardText) ? cardText.length : 0;
		const arrived = cardText === null ? "" : current.slice(kept).replace(/^\n+/, "");
		return { bodyMd: [text, arrived].filter(Boolean).join("\n\n") };
	});
}
