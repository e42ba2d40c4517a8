import type { Block } from "@/src/types/block";
import type { Chip, Entry } from "@/src/types/entry";
import { cutBetweenCharacters } from "@/src/utils/characters";
import { yieldToScreen } from "@/src/utils/pause";
import { passagesOf, runTogether, sourcePassages, withoutTitle } from "./passages";
import { recipeFor } from "./recipe";
import { filterToken, SIGNS, Vocabulary } from "./tokens";

const PREVIEW_LENGTH = 160;
/** How much text is tokenised before the screen gets a turn. */
const SLICE_LENGTH = 24_000;

/** Everything that is derived from an entry's text when it is saved. */
export interface SearchDocument {
	/** `words` are those that no earlier piece has. */
	pieces: { text: string; recipe: string; words: string[] }[];
	tokens: string;
	preview: string;
}

export function chipToken(chip: Chip): string {
	return filterToken(chip.slice(0, 2));
}

export function tagToken(tag: string): string {
	return filterToken(`#${tag}`);
}

export async function buildDocument(
	entry: Omit<Entry, "preview">,
	blocks: Block[],
	chips: Chip[],
): Promise<SearchDocument> {
	const vocabulary = new Vocabulary();
	const pieces: SearchDocument["pieces"] = [];
	let opening = "";
	let sinceTurn = 0;
	for (const { markdown, plain } of passagesOf(entry.bodyMd, blocks)) {
		const words = vocabulary.add(plain);
		pieces.push({ text: markdown, recipe: recipeFor(markdown, plain), words });
		opening ||= withoutTitle(plain, entry.title).trim();
		sinceTurn += Math.max(markdown.length, plain.length);
		if (sinceTurn < SLICE_LENGTH) continue;
		sinceTurn = 0;
		await yieldToScreen();
	}
	const preview = runTogether((opening || (entry.remark ?? "")).slice(0, 4 * PREVIEW_LENGTH));

	const labels = new Vocabulary();
	const labelText = [entry.title, ...entry.tags].join("\n");
	labels.add(labelText);
	vocabulary.add([labelText, ...sourcePassages(entry)].join("\n"));
	const filters = [...chips.map(chipToken), ...entry.tags.map(tagToken)];
	const labelTokens = labels.tokens().map((token) => SIGNS.label + token);
	const subjects = vocabulary.subjects().map((word) => SIGNS.subject + word);
	return {
		pieces,
		tokens: [filters, labelTokens, subjects, vocabulary.tokens()].flat().join(" "),
		preview: cutBetweenCharacters(preview, PREVIEW_LENGTH),
	};
}
