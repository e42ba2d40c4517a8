import createMarkdownIt, { type MarkdownIt, type StateInline } from "markdown-it";
import cjkFriendly from "markdown-it-cjk-friendly";
import footnotes from "markdown-it-footnote";
import { maths } from "./rules/maths";
import { lazyTables } from "./rules/tables";

const BREAK_TAG = /<br\s?\/?>/iy;

function breakTag(state: StateInline, silent: boolean): boolean {
	if (state.src[state.pos] !== "<") return false;
	BREAK_TAG.lastIndex = state.pos;
	if (!BREAK_TAG.test(state.src) || BREAK_TAG.lastIndex > state.posMax) return false;
	if (!silent) state.push("hardbreak", "br", 0);
	state.pos = BREAK_TAG.lastIndex;
	return true;
}

function createParser(): MarkdownIt {
	const md = createMarkdownIt({ linkify: true });
	md.use(cjkFriendly).use(footnotes).use(maths).use(lazyTables);
	md.inline.ruler.before("autolink", "break_tag", breakTag);
	md.linkify.add("//", null).add("www.", {
		validate: (text, at, linkify) =>
			Math.max(0, linkify.testSchemaAt(`//${text.slice(at)}`, "http:", 0) - 2),
		normalize: (match) => {
			match.url = `https://${match.url}`;
		},
	});
	// Footnotes are drawn where they are written, and ^[text] is not GFM.
	md.disable(["footnote_tail", "footnote_inline"]);
	// Addresses stay as written. Which of them may open is decided when they are drawn.
	md.normalizeLink = (address) => address;
	md.normalizeLinkText = (address) => address;
	md.validateLink = () => true;
	return md;
}

/** CommonMark with GFM, footnotes and formulas. HTML other than `<br>` stays text. */
export const parser = createParser();
