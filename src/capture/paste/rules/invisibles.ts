import { wouldFuse } from "../../guard";
import { type Rule, replaceAnywhere, replaceInProse } from "../rule";

// Joiners and direction marks carry meaning, and so does the zero-width space that parts the
// words of Thai, Lao, Burmese and Khmer.
const MEANINGLESS =
	/[\0\ufeff\u2060\u00ad\ufffc]+|\u200b(?<![\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff].)\u200b*|[\u2028\u2029]/g;
const ODD_SPACE = /[\u00a0\u2002-\u200a\u202f]/g;
const MARKER = String.raw`(?:#{1,6}|[-*+>•]|\d{1,9}[.)])`;
const SPACE = String.raw`[ \u00a0\u2002-\u200a\u202f]`;
const BLOCK_START = new RegExp(
	String.raw`^(?=.{0,50}?[\u00a0\u2002-\u200f\u202f])[\u200e\u200f]?${SPACE}{0,40}(?:${MARKER}${SPACE}|$)`,
	"gm",
);

/** Many lines at a time, since every line of a text may end this way. */
export const lineEndings: Rule = {
	summary: ["fixed", "the line endings"],
	find: (page) =>
		replaceAnywhere(page, /^\ufeff+|\r[\s\S]{0,2000}\n?/g, ([found]) =>
			found.replace(/^\ufeff+/, "").replace(/\r\n?/g, "\n"),
		),
};

/** A fence behind an invisible character is no fence, so its code would be cleaned as prose. */
export const hiddenFences: Rule = {
	summary: ["removed", "invisible character"],
	find(page) {
		// Beside plain fences, the character may be there on purpose, to show a fence inside another.
		const replace = page.kinds.includes("open") ? replaceInProse : replaceAnywhere;
		return replace(page, /^[\ufeff\u200b\u200e\u200f\u2060]{1,4}(?=```)/gm, () => "");
	},
};

export const invisibles: Rule = {
	summary: ["removed", "invisible character"],
	find: (page) =>
		replaceInProse(page, MEANINGLESS, ({ 0: found, index }) => {
			if (/[\u2028\u2029]/.test(found)) return "\n";
			// U+FFFC stands for a picture or a chip, which kept its neighbours apart.
			const [left, right] = [page.text.charAt(index - 1), page.text.charAt(index + found.length)];
			return found.includes("\ufffc") && wouldFuse(left, right) ? " " : "";
		}),
};

/** Some editors copy every space of a line as a no-break one. */
export const noBreakLines: Rule = {
	summary: ["fixed", "the spacing"],
	*find(page) {
		if (!page.text.includes("\u00a0")) return [];
		return yield* replaceInProse(page, /^[^ \n]+$/gm, ([line]) => {
			const words = line.split("\u00a0");
			return words.length > 3 ? words.join(" ") : line;
		});
	},
};

/** A no-break space stays in "10 km", but after `##` or `-` it stops the marker being one. */
export const markerSpaces: Rule = {
	summary: ["fixed", "the spacing"],
	find: (page) =>
		replaceInProse(page, BLOCK_START, ([start]) =>
			start.replace(/^[\u200e\u200f](?=.)/, "").replace(ODD_SPACE, " "),
		),
};
