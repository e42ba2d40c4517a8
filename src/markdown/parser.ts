import createMarkdownIt, { type MarkdownIt } from "markdown-it";
import cjkFriendly from "markdown-it-cjk-friendly";
import footnotes from "markdown-it-footnote";
import { literalMarks } from "./rules/emphasis";
import { loneNumbers, longLines } from "./rules/lines";
import { maths } from "./rules/maths";
import { ruledLines } from "./rules/ruled-lines";
import { lazyTables } from "./rules/tables";
import { harmlessTags } from "./rules/tags";

function createParser(): MarkdownIt {
	const md = createMarkdownIt({ linkify: true });
	md.use(cjkFriendly).use(footnotes).use(maths).use(lazyTables);
	md.use(literalMarks).use(harmlessTags).use(ruledLines).use(loneNumbers).use(longLines);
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

/** CommonMark with GFM, footnotes and formulas. HTML other than a few harmless tags stays text. */
export const parser = createParser();
