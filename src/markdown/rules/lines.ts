import type { MarkdownIt, StateBlock } from "markdown-it";

/** A line without its list indent, quote marks and outer spaces. */
export function lineText(state: StateBlock, line: number): string {
	const start = (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
	return state.src.slice(start, state.eMarks[line]).trim();
}

function loneNumber(state: StateBlock, line: number): boolean {
	const text = state.isEmpty(line + 1) ? lineText(state, line) : "";
	if (!/^\d{1,9}\.$/.test(text)) return false;
	state.line = line + 1;
	state.push("paragraph_open", "p", 1).map = [line, state.line];
	Object.assign(state.push("inline", "", 0), { content: text, children: [] });
	state.push("paragraph_close", "p", -1);
	return true;
}

/** The answer "42." is a sentence, where CommonMark would start a list with an empty item. */
export function loneNumbers(md: MarkdownIt): void {
	md.block.ruler.before("list", "lone_number", loneNumber);
}

const LONG_TEXT = 50_000;
const LINE_HEAD = 1000;

/** Spares a giant line the two places where the parser walks it one character at a time. */
export function longLines(md: MarkdownIt): void {
	const { State } = md.block;
	md.block.State = class extends State {
		constructor(...[source, ...rest]: ConstructorParameters<typeof State>) {
			// The start of each line tells its indent, and its length tells the rest.
			const lines = source.length > LONG_TEXT ? source.split("\n") : null;
			super(lines?.map((line) => line.slice(0, LINE_HEAD)).join("\n") ?? source, ...rest);
			this.src = source;
			let start = 0;
			for (let line = 0; lines && line <= this.lineMax; line++) {
				const end = start + (lines[line]?.length ?? 0);
				this.bMarks[line] = line < this.lineMax ? start : source.length;
				this.eMarks[line] = Math.min(end, source.length);
				start = end + 1;
			}
		}
	};

	const { parseLinkDestination } = md.helpers;
	const skippingImages: typeof parseLinkDestination = (source, start, limit) => {
		const end = source.startsWith("data:", start) ? source.indexOf(")", start) : -1;
		const address = end > start + LINE_HEAD && end < limit ? source.slice(start, end) : " ";
		return [..." \n(\\&"].some((sign) => address.includes(sign))
			? parseLinkDestination(source, start, limit)
			: { ok: true, pos: end, str: address };
	};
	md.helpers = { ...md.helpers, parseLinkDestination: skippingImages };
}
