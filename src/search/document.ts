import type { Block } from "@/src/types/block";
import type { Chip, Entry } from "@/src/types/entry";
import { cutBetweenCharacters } from "@/src/utils/characters";
import { oneLine } from "@/src/utils/one-line";
import { yieldToScreen } from "@/src/utils/pause";
import { blockPassages, sourcePassages, textOfPiece } from "./passages";
import { cutPieces, type Piece } from "./pieces";
import { filterToken, SIGNS, Vocabulary } from "./tokens";

const PREVIEW_LENGTH = 160;
/** How much text is tokenised before the screen gets a turn. */
const SLICE_LENGTH = 24_000;

/** Everything that is derived from an entry's text when it is saved. */
export interface SearchDocument {
	/** `words` are those that no earlier piece has, each after a space. */
	pieces: (Piece & { words: string })[];
	tokens: string;
	preview: string;
}

export function chipToken(chip: Chip): string {
	return filterToken(chip.slice(0, 2));
}

export function tagToken(tag: string): string {
	return filterToken(`#${tag}`);
}

/** A row shows the title already, so a heading that repeats it is left out. */
function previewOf(opening: string, title: string): string {
	const text = opening.trim();
	const rest = text.startsWith(`${title}\n`) ? text.slice(title.length) : text;
	return cutBetweenCharacters(oneLine(rest), PREVIEW_LENGTH);
}

export async function buildDocument(
	entry: Omit<Entry, "preview">,
	blocks: Block[],
	chips: Chip[],
): Promise<SearchDocument> {
	const vocabulary = new Vocabulary();
	let opening = "";
	let sinceTurn = 0;
	async function read(text: string): Promise<string[]> {
		if (sinceTurn > SLICE_LENGTH) {
			sinceTurn = 0;
			await yieldToScreen();
		}
		sinceTurn += text.length;
		if (opening.length < 4 * PREVIEW_LENGTH) opening += `${text.slice(0, 8 * PREVIEW_LENGTH)}\n`;
		return vocabulary.add(text);
	}

	const pieces: SearchDocument["pieces"] = [];
	for (const piece of cutPieces(entry.bodyMd)) {
		const words = await read(textOfPiece(piece));
		pieces.push({ ...piece, words: ` ${words.join(" ")}` });
	}
	for (const passage of blockPassages(blocks)) await read(passage);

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
		preview: previewOf(opening.trim() ? opening : (entry.remark ?? ""), entry.title),
	};
}
