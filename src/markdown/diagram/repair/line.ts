/** Rewrites one line of a diagram. */
export type Repair = (line: string) => string;

/** In quotes, brackets and other signs are plain text. */
export function quoted(label: string): string {
	const text = label.trim().replace(/^["“](.*)["”]$/, "$1");
	return `"${text.replace(/\\?"/g, "#quot;") || " "}"`;
}

export function replacing(pattern: RegExp, replacement: string): Repair {
	return (line: string): string => line.replace(pattern, replacement);
}

/** Keeps the pattern's first group and quotes its second. */
export function quoting(pattern: RegExp): Repair {
	return (line: string): string => line.replace(pattern, (_, head, text) => head + quoted(text));
}

/** Keeps the pattern's first group, and in its second writes each of `signs` as an entity. */
export function escaping(signs: RegExp, pattern: RegExp): Repair {
	const asEntity = (sign: string): string => `#${sign.codePointAt(0)};`;
	return (line: string): string =>
		line.replace(pattern, (_, head, text) => head + text.replace(signs, asEntity));
}

/** For a type that takes no other letters. `fromAscii` puts them back into what was drawn. */
export const asAscii: Repair = (line) =>
	line.replace(/[^\t -~]/g, (letter) => `~u${letter.charCodeAt(0)}~`);

export function fromAscii(markup: string): string {
	return markup.replace(/~u(\d{3,5})~/g, (_, code) => String.fromCharCode(Number(code)));
}
