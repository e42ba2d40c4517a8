import { hostOf } from "@/src/markdown/addresses";
import { parser } from "@/src/markdown/parser";
import { cleanTitle } from "@/src/stores/entries/labels";
import type { Library } from "@/src/stores/library";
import type { Entry } from "@/src/types/entry";
import { type EntryChange, hashOf } from "../entries/entries";

/** Stands in until a link's page gives a title. */
export function addressAsTitle(url: string): string {
	const address = url.replace(/^https?:\/\/([^/?#]*@)?(www\.)?|\/?(#(?![/!]).*)?$/gi, "");
	return cleanTitle(parser.utils.lib.mdurl.decode(address));
}

/** Whether its title is only its address, or the start of that. */
export function isUntitled({ title, sourceUrl }: Entry): boolean {
	if (!sourceUrl) return false;
	const isAddress = title.startsWith(hostOf(sourceUrl) ?? "") && sourceUrl.includes(title);
	return isAddress || title === addressAsTitle(sourceUrl);
}

/** A card's `textHash`, by which `ownWriting` later knows the title and the text that a page gave. */
export async function hashOfGiven(library: Library, title: string, text: string): Promise<string> {
	return `${await hashOf(library, cleanTitle(title))} ${await hashOf(library, text)} ${text.length}`;
}

/** What the owner wrote on a card, which neither a fetch nor a paste replaces. */
export async function ownWriting(
	library: Library,
	card: Entry,
): Promise<{ title: string | null; notes: string }> {
	const { title, bodyMd, textHash } = card;
	const [titleHash, bodyHash, length = bodyMd.length] = textHash?.split(" ") ?? [];
	const givenAt = bodyMd.length - Number(length);
	const endsAsGiven = bodyHash === (await hashOf(library, bodyMd.slice(givenAt)));
	return {
		title: isUntitled(card) || titleHash === (await hashOf(library, title)) ? null : title,
		notes: endsAsGiven ? bodyMd.slice(0, givenAt).trimEnd() : bodyMd,
	};
}

/** Completes a card. The notes stand above the original too, so that using it keeps them. */
export function filledWith(notes: string, markdown: string, original: string | null): EntryChange {
	const belowNotes = (text: string): string => [notes, text].filter(Boolean).join("\n\n");
	return {
		state: "ready",
		tries: 0,
		failureReason: null,
		textHash: null,
		bodyMd: belowNotes(markdown),
		original: original && belowNotes(original),
	};
}
