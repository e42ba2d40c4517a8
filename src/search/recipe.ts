import { cutBetweenCharacters } from "@/src/utils/text";

// A recipe turns Markdown into its plain text without parsing it, in a few bytes for each piece of
// markup. Each step is three numbers and some text: keep this much, skip this much, add this text.

/** A number is stored as one character, so it must stay clear of NUL and of the surrogates. */
const LARGEST = 50_000;
/** A lone sign is looked for only this far ahead. A word may follow an embedded image. */
const NEAR = 8;
/** Each miss searches the rest of the Markdown, so after this many the rest is simply added. */
const MAX_MISSES = 200;
const NEXT_WORD = /[^\s!-/:-@[-`{-~]{1,12}/y;

function step(keep: number, skip: number, added: string): string {
	if (keep > LARGEST) return step(LARGEST, 0, "") + step(keep - LARGEST, skip, added);
	if (skip > LARGEST) return step(keep, LARGEST, "") + step(0, skip - LARGEST, added);
	if (added.length > LARGEST) {
		const first = cutBetweenCharacters(added, LARGEST);
		return step(keep, skip, first) + step(0, 0, added.slice(first.length));
	}
	return String.fromCharCode(keep + 1, skip + 1, added.length + 1) + added;
}

/** What a stored text must not start with: half a character, or a mark that some bindings drop. */
const BAD_START = /[\udc00-\udfff\ufeff]*/y;

/**
 * A recipe that makes `plain` of the start of `markdown`, and how much of that it uses. It is always
 * exact. Where the two texts cannot be lined up, it is only longer.
 */
export function recipeFor(markdown: string, plain: string): { recipe: string; used: number } {
	let recipe = "";
	let from = 0;
	let at = 0;
	let misses = 0;
	while (at < plain.length) {
		const start = at;
		while (at < plain.length && plain.charCodeAt(at) === markdown.charCodeAt(from)) {
			at++;
			from++;
		}
		// Added text must not begin with half a character.
		if (at > start && isHighSurrogate(plain.charCodeAt(at - 1))) {
			at--;
			from--;
		}
		if (from >= markdown.length || at === plain.length || misses > MAX_MISSES) {
			recipe += step(at - start, 0, plain.slice(at));
			break;
		}
		NEXT_WORD.lastIndex = at;
		const word = NEXT_WORD.exec(plain)?.[0];
		const skip = word
			? markdown.indexOf(word, from) - from
			: markdown.slice(from, from + NEAR).indexOf(plain.charAt(at));
		const added =
			skip > 0 ? "" : plain.slice(at, at + (isHighSurrogate(plain.charCodeAt(at)) ? 2 : 1));
		if (word && skip < 0) misses++;
		recipe += step(at - start, Math.max(0, skip), added);
		from += Math.max(0, skip);
		at += added.length;
	}
	BAD_START.lastIndex = from;
	return { recipe, used: from + (BAD_START.exec(markdown)?.[0].length ?? 0) };
}

function isHighSurrogate(code: number): boolean {
	return code >= 0xd800 && code < 0xdc00;
}

export function followRecipe(markdown: string, recipe: string): string {
	let plain = "";
	let from = 0;
	for (let at = 0; at < recipe.length; ) {
		const keep = recipe.charCodeAt(at) - 1;
		const end = at + 2 + recipe.charCodeAt(at + 2);
		plain += markdown.slice(from, from + keep) + recipe.slice(at + 3, end);
		from += keep + recipe.charCodeAt(at + 1) - 1;
		at = end;
	}
	return plain;
}
