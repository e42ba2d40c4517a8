import type { Block } from "@/src/types/block";
import type { Chip, Entry } from "@/src/types/entry";
import { yieldToScreen } from "@/src/utils/pause";
import { cutBetweenCharacters } from "@/src/utils/text";
import { WRAP } from "./fold";
import { passagesOf, runTogether, sourcePassages, withoutTitle } from "./passages";
import { filterToken, GAP, SIGNS, singularsOf, Vocabulary } from "./tokens";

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

/** The start of an entry's own words, ended at a word. File names would only be noise there. */
function previewOf(opening: string, blocks: Block[]): string {
	const names = `${blocks.flatMap(({ fileName }) => fileName ?? []).join("\n")}\n`;
	const words = opening.endsWith(`\n${names}`) ? opening.slice(0, -names.length) : opening;
	const line = runTogether(words.slice(0, 4 * PREVIEW_LENGTH).replaceAll(WRAP, "\n"));
	if (line.length <= PREVIEW_LENGTH) return line;
	return `${cutBetweenCharacters(line, PREVIEW_LENGTH).replace(/(?: ·)? \S{0,20}$/, "")}…`;
}

function signed(sign: string, tokens: string[]): string {
	return tokens.map((token) => sign + token).join(" ");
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
	for (const { text, recipe, plain } of passagesOf(entry.bodyMd, blocks)) {
		pieces.push({ text, recipe, words: vocabulary.add(plain) });
		opening ||= withoutTitle(plain, entry.title).trimStart();
		sinceTurn += Math.max(text.length, plain.length);
		if (sinceTurn < SLICE_LENGTH) continue;
		sinceTurn = 0;
		await yieldToScreen();
	}

	const labels = new Vocabulary();
	const labelText = [entry.title, ...entry.tags].join("\n");
	labels.add(labelText);
	vocabulary.words.push(GAP);
	vocabulary.add([labelText, ...sourcePassages(entry)].join("\n"));
	const subjects = vocabulary.subjects();
	const tokens = [
		[...chips.map(chipToken), ...entry.tags.map(tagToken)].join(" "),
		signed(SIGNS.label, [...labels.words, ...singularsOf(labels.words), ...labels.prefixes()]),
		signed(SIGNS.subject, [...subjects, ...singularsOf(subjects)]),
		vocabulary.prefixes().join(" "),
		vocabulary.words.join(" "),
	];
	return {
		pieces,
		tokens: tokens.filter(Boolean).join(" "),
		preview: previewOf(opening || (entry.remark ?? ""), blocks),
	};
}
