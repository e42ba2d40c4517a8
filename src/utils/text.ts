const JOINER = "\u200d";
/** What belongs to the character before it: half a pair, an accent, a skin tone or a flag's tag. */
const CONTINUES =
	/^(?:\p{M}|\u200d|[\udc00-\udfff\u1160-\u11ff]|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}])/u;
const FLAG_LETTERS = /[\u{1f1e6}-\u{1f1ff}]+$/u;
/** No real character is longer, and a text of nothing but accents still has to be cut. */
const LONGEST_CHARACTER = 32;

function splitsCharacter(text: string, at: number): boolean {
	if (text[at - 1] === JOINER || CONTINUES.test(text.slice(at, at + 2))) return true;
	const letters = FLAG_LETTERS.exec(text.slice(Math.max(0, at - 256), at))?.[0] ?? "";
	return letters.length % 4 === 2;
}

/** At most `length` UTF-16 units from the start of `text`, cut between whole characters. */
export function cutBetweenCharacters(text: string, length: number): string {
	if (text.length <= length) return text;
	let end = length;
	while (end > 0 && length - end < LONGEST_CHARACTER && splitsCharacter(text, end)) end--;
	return text.slice(0, end).replace(/[\ud800-\udbff]$/, "");
}

export function oneLine(text: string): string {
	return text.replace(/\s+/g, " ").trim();
}

export function escapeRegExp(text: string): string {
	return text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
}
