import { decodeHTMLStrict } from "entities";
import type { MarkdownIt, StateInline, Token } from "markdown-it";
import { inScript, type Script, scriptSigns } from "../scripts";

/** The tags that stand for a pair of tokens around their content, and the name of each pair. */
const STYLES: Record<string, string> = {
	b: "strong",
	strong: "strong",
	summary: "strong",
	i: "em",
	em: "em",
	s: "s",
	del: "s",
	strike: "s",
	u: "u",
	ins: "u",
	mark: "mark",
};
const NAMES = `${Object.keys(STYLES).join("|")}|sub|sup|kbd|code|a|ul|ol|li|details|span|font|small`;

const OPENING = new RegExp(`<(${NAMES})( open|\\s+[a-z-]+=[^<>]{1,2000})?>`, "iy");
const BREAK = /<\/?br\s?\/?>/iy;
/** The rest of the details may lie in blocks of its own. */
const DETAILS_EDGE = /<details(?: open)?>\s*(?=<summary)|(?<=\S)<\/details>$/iy;
const ITEM = /\s*<li>\s*/iy;
/** A sentence about the tags themselves: "between <b> and </b>". */
const MENTION = /^(?: [^<A-Z\d]* |\.{3}|…|, ?|\/| )?$/;
const MAX_LENGTH = 8000;
const MAX_DEPTH = 5;

function matchAt(pattern: RegExp, { src, posMax }: StateInline, at: number): string[] {
	pattern.lastIndex = at;
	const found = pattern.exec(src);
	return found && pattern.lastIndex <= posMax ? found : [];
}

/** Where the tag that is open at `from` is closed. */
function closerOf(name: string, { src, posMax }: StateInline, from: number): number | null {
	const rest = src.slice(from, Math.min(posMax, from + MAX_LENGTH));
	let depth = 1;
	for (const { 1: slash, 2: tag, index } of rest.matchAll(
		/`[^`]*`|\\(?!<\/kbd).|<(\/(?=\w+>))?(\w+)/g,
	)) {
		if (tag?.toLowerCase() !== name) continue;
		depth += slash ? -1 : 1;
		if (depth === 0) return from + index;
		if (depth > MAX_DEPTH) break;
	}
	return null;
}

function readBetween(state: StateInline, from: number, to: number): void {
	const { posMax } = state;
	Object.assign(state, { pos: from, posMax: to });
	state.md.inline.tokenize(state);
	state.posMax = posMax;
}

function enclose(state: StateInline, tag: string, from: number, to: number): [Token, Token] {
	const type = tag === "a" ? "link" : tag;
	const open = state.push(`${type}_open`, tag, 1);
	readBetween(state, from, to);
	return [open, state.push(`${type}_close`, tag, -1)];
}

function startLine(state: StateInline): void {
	state.pending = state.pending.trimEnd();
	const last = state.tokens.at(-1);
	if (state.pending || (last && !last.type.endsWith("break"))) state.push("hardbreak", "br", 0);
}

/** A cell holds no blocks, so each item becomes a line. */
function readItem(state: StateInline, marker: string, from: number, to: number): void {
	startLine(state);
	state.pending += `${marker} `;
	readBetween(state, from, to);
}

const firstNumberIn = (attributes: string): number =>
	Number(/\bstart=["']?(\d{1,9})/i.exec(attributes)?.[1] ?? 1);

/** `first` is null for bullets. */
function readList(state: StateInline, first: number | null, from: number, to: number): void {
	let at = from;
	for (let number = first ?? 1; at < to; number++) {
		const [item] = matchAt(ITEM, state, at);
		if (!item) break;
		const start = at + item.length;
		const closer = closerOf("li", state, start) ?? to;
		const end = closer < to ? closer : start + state.src.slice(start, to).search(/<li>|$/i);
		readItem(state, first === null ? "•" : `${number}.`, start, end);
		at = closer < to ? end + "</li>".length : end;
	}
	if (state.src.slice(at, to).trim()) readBetween(state, at, to);
}

function readScript(state: StateInline, script: Script, from: number, to: number): void {
	const text = state.md.utils.unescapeAll(state.src.slice(from, to));
	const small = /[a-z]{3}/.test(text) ? null : inScript(text, script);
	if (small) state.pending += small;
	else {
		const [open, close] = enclose(state, script, from, to);
		[open.content, close.content] = scriptSigns(text, script);
	}
}

function readLink(state: StateInline, attributes: string, from: number, to: number): void {
	const address = /\bhref=["']?([^"'\s]*)/i.exec(attributes)?.[1] ?? "";
	state.linkLevel++;
	enclose(state, "a", from, to)[0].attrSet("href", state.md.utils.unescapeAll(address));
	state.linkLevel--;
}

function pairedTag(state: StateInline, silent: boolean): boolean {
	const [opening, written = "", attributes = ""] = matchAt(OPENING, state, state.pos);
	if (!opening) return false;
	const name = written.toLowerCase();
	const from = state.pos + opening.length;
	const to = closerOf(name, state, from);
	if (to === null || (!attributes && MENTION.test(state.src.slice(from, to)))) return false;
	let end = to + `</${name}>`.length;
	if (!silent) {
		const style = STYLES[name];
		if (style) enclose(state, style, from, to);
		else if (name === "sub" || name === "sup") readScript(state, name, from, to);
		else if (name === "ul") readList(state, null, from, to);
		else if (name === "ol") readList(state, firstNumberIn(attributes), from, to);
		else if (name === "li") readItem(state, "•", from, to);
		else if (name === "a") readLink(state, attributes, from, to);
		else if (name === "kbd" || name === "code") {
			const code = state.src.slice(from, to).replace(/<\/?kbd>/gi, "");
			state.push("code_inline", name, 0).content = decodeHTMLStrict(code);
		} else readBetween(state, from, to);
		const [gap] = /^(?:ul|ol|li|summary)$/.test(name) ? matchAt(/ *(?=\S)/y, state, end) : [];
		if (gap !== undefined && end < state.posMax) {
			startLine(state);
			end += gap.length;
		}
	}
	state.pos = end;
	return true;
}

function tag(state: StateInline, silent: boolean): boolean {
	if (state.src[state.pos] !== "<") return false;
	if (pairedTag(state, silent)) return true;
	const [lineBreak] = matchAt(BREAK, state, state.pos);
	if (lineBreak && !silent) state.push("hardbreak", "br", 0);
	const single = lineBreak ?? matchAt(DETAILS_EDGE, state, state.pos)[0];
	if (!single) return false;
	state.pos += single.length;
	return true;
}

/**
 * Reads the few tags that answers use where Markdown has no mark, into Markdown's own tokens where
 * there is one. A tag that is never closed stays text, and no attribute but a link's is read.
 */
export function harmlessTags(md: MarkdownIt): void {
	md.inline.ruler.before("autolink", "harmless_tag", tag);
}
