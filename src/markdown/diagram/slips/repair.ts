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
	const asEntity = (sign: string): string => `#${sign.charCodeAt(0)};`;
	return (line: string): string =>
		line.replace(pattern, (_, head, text) => head + text.replace(signs, asEntity));
}
