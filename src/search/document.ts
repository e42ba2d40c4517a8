import type { Block } from "@/src/types/block";
import type { Chip, Entry } from "@/src/types/entry";
import { yieldToScreen } from "@/src/utils/pause";
import { passagesOf, type Source, sourcePassages } from "./passages";
import { filterToken, GAP, SIGNS, singularsOf, Vocabulary } from "./tokens";

/** How much text is tokenised before the screen gets a turn. */
const SLICE_LENGTH = 24_000;

/** Everything that is derived from an entry's text when it is saved. */
export interface SearchDocument {
	/** `words` are those that no earlier piece has. */
	pieces: { text: string; recipe: string; words: string[] }[];
	vocabulary: Vocabulary;
}

export function chipToken(chip: Chip): string {
	return filterToken(chip.slice(0, 2));
}

export function tagToken(tag: string): string {
	return filterToken(`#${tag}`);
}

function signed(sign: string, tokens: string[]): string {
	return tokens.map((token) => sign + token).join(" ");
}

export async function prepareDocument(bodyMd: string, blocks: Block[]): Promise<SearchDocument> {
	const vocabulary = new Vocabulary();
	const pieces: SearchDocument["pieces"] = [];
	let sinceTurn = 0;
	for (const { text, recipe, plain } of passagesOf(bodyMd, blocks)) {
		pieces.push({ text, recipe, words: vocabulary.add(plain) });
		sinceTurn += Math.max(text.length, plain.length);
		if (sinceTurn < SLICE_LENGTH) continue;
		sinceTurn = 0;
		await yieldToScreen();
	}
	return { pieces, vocabulary };
}

export type Labels = Source &
	Pick<Entry, "kind" | "title"> & { tags: string; hasPdf: number; hasMedia: number };

export function tokensOf({ vocabulary }: SearchDocument, entry: Labels): string {
	const tags: string[] = JSON.parse(entry.tags);
	const chips: Chip[] = [entry.kind === "link" ? "articles" : `${entry.kind}s`];
	if (entry.hasPdf) chips.push("pdfs");
	if (entry.hasMedia) chips.push("media");
	const labels = new Vocabulary();
	const labelText = [entry.title, ...tags].join("\n");
	labels.add(labelText);
	vocabulary.words.push(GAP);
	vocabulary.add([labelText, ...sourcePassages(entry)].join("\n"));
	const subjects = vocabulary.subjects();
	const tokens = [
		[...chips.map(chipToken), ...tags.map(tagToken)].join(" "),
		signed(SIGNS.label, [...labels.words, ...singularsOf(labels.words), ...labels.prefixes()]),
		signed(SIGNS.subject, [...subjects, ...singularsOf(subjects)]),
		vocabulary.prefixes().join(" "),
		vocabulary.words.join(" "),
	];
	return tokens.filter(Boolean).join(" ");
}
