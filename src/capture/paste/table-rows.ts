/** Indentation and quote marks, and a list marker when the row starts on its line. */
const LEAD = /^[ \t>]*(?:(?:[-*+]|\d{1,9}[.)]) +(?=\|.*[^-|: ]))?/;

export const PIPE = /(?<!\\)\|/g;

export const escapePipes = (text: string): string => text.replace(PIPE, "\\|");

export const leadOf = (line: string): string => LEAD.exec(line)?.[0] ?? "";
const bodyOf = (line: string): string => line.slice(leadOf(line).length).trimEnd();

export const isBordered = (line: string): boolean => /^\|.*\|$/.test(bodyOf(line));

/** Also as keyboards and terminals write it: with long dashes, or crosses at the joints. */
export function isSeparator(line = ""): boolean {
	const body = bodyOf(line);
	return /^[-–—=:|+ \t]+$/.test(body) && /[-–—=]/.test(body) && /\||-\+-/.test(body);
}

export function cellsOf(line: string): string[] {
	const cells = bodyOf(line).split(PIPE);
	return cells.slice(cells[0] === "" ? 1 : 0, cells.at(-1) === "" ? -1 : undefined);
}

export const tableRow = (cells: string[]): string => `| ${cells.join(" | ")} |`;
