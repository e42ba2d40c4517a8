import type { MarkdownIt, StateInline } from "markdown-it";

const LETTER = "A-Za-z\u00c0-\u052f";
/** Fractions, superscripts and subscripts. */
const NUMBER_FORM = "¹²³¼-¾\u2070-\u209c\u2150-\u215e";
const OPERAND_END = new RegExp(`(?:[${LETTER}\\d)\\]}%${NUMBER_FORM}]|\\d[\u3040-\ud7af]{1,2})$`);
const OPERAND_START = new RegExp(`^(?:[${LETTER}\\d({√${NUMBER_FORM}]|[-−.$€£]\\d)`);
const STARRED_WORD_START = new RegExp(`\\*[${LETTER}]+$|(?:^|\\s)\\*[\u4e00-\u9fff]+$`);
const STARRED_WORD_END = new RegExp(`^[${LETTER}]+\\*\\*`);
/** An ending in italics, as in `habl*o*`. No product ends with its sign. */
const STARRED_ENDING = new RegExp(`^\\*[${LETTER}]+\\*(?:$|[.,;:!?)\n]| (?![\\d(]))`);
const STEM = new RegExp(`(?:^|[\\s("“])[${LETTER}]{3,}$`);
/** Only its affixes tell `un*believ*able` from `width*height*depth`. */
const STARRED_STEM = /^\*[a-z]{3,}\*[a-z]{2,}(?![\w*(])/;
const PREFIX = /(?:^|[\s("“])(?:un|re|ir|de|dis|mis|non|pre|anti|over|under|inter)$/i;
const SUFFIX = /^\*[a-z]+\*(?:[ai]bl[ey]|ing|ed|ly|[st]?ion|ness|ment|ful|less|t?ic|ous|ity)s?\b/;
/** Chinese has no spaces around emphasis either, so only an equals sign tells a product. */
const HAN_PRODUCT = String.raw`[\u4e00-\u9fff\d*]{1,16}`;
const AFTER_EQUALS = new RegExp(`[=＝] ?[\u4e00-\u9fff](?:${HAN_PRODUCT})?$`);
const BEFORE_EQUALS = new RegExp(`^${HAN_PRODUCT}[\u4e00-\u9fff] ?[=＝]`);
/** A line's opening in bold, with a space or colon where CommonMark lets no bold end. */
const BOLD_OPENING = /(?:^|\n)\*\*[^\sa-z*][^*\n]*[ :]$/;
/** The next stars on the line, when they could end that bold instead. */
const LATER_CLOSER = /^(?:(?!\*\*).)*(?:(?<=\S)\*\*|\*\*(?!\S))/;
const LONGEST_WORD = 40;
const LONGEST_EMPHASIS = 500;

const SPECIAL_NAMES =
	`init new del main name file doc all dict class slots str repr len eq hash call
	iter next enter exit getitem setitem getattr future version pycache proto tests mocks
	FILE LINE DATE TIME func`.replace(/\s+/g, "|");
/** A name such as `__init__`, the blanks of a form such as `__/__/____`, or the wildcards `*.*`. */
const LITERAL_MARKS = new RegExp(
	String.raw`__(?:${SPECIAL_NAMES}|[A-Za-z]+(?:_[A-Za-z]+){1,5})__|__[a-z]+__(?=\(|\.[a-z])|_+(?:[-/.:]_+)+|(?<=^|[\s.\\/])\*(?:\.\*)+(?!\*)`,
	"y",
);

/** Whether stars between these two texts could be arithmetic, as in `2*3` or `x**2`. */
export function areOperands(before: string, after: string): boolean {
	return OPERAND_END.test(before.slice(-3)) && OPERAND_START.test(after);
}

function literal(state: StateInline, silent: boolean): boolean {
	const mark = state.src[state.pos];
	if ((mark !== "_" && mark !== "*") || state.src[state.pos - 1] === mark) return false;
	LITERAL_MARKS.lastIndex = state.pos;
	const text = LITERAL_MARKS.exec(state.src)?.[0];
	if (!text || state.pos + text.length > state.posMax) return false;
	if (!silent) state.pending += text;
	state.pos += text.length;
	return true;
}

function opensWithinWord(before: string, rest: string): boolean {
	if (STARRED_STEM.test(rest)) return PREFIX.test(before) || SUFFIX.test(rest);
	return STARRED_ENDING.test(rest) && STEM.test(before);
}

/** Keeps the stars and underscores that CommonMark would take out of a sum or a name. */
export function literalMarks(md: MarkdownIt): void {
	md.inline.ruler.before("emphasis", "literal_marks", literal);
	md.inline.State = class extends md.inline.State {
		override scanDelims(
			start: number,
			canSplitWord: boolean,
		): ReturnType<StateInline["scanDelims"]> {
			const run = super.scanDelims(start, canSplitWord);
			const { src } = this;
			const { length } = run;
			const isOperator = (at: number): boolean =>
				areOperands(src.substring(at - 3, at), src.slice(at + length, at + length + 2));
			if (src[start] !== "*" || length > 2) return run;
			if (length === 1) {
				const before = src.substring(start - LONGEST_WORD, start);
				const rest = src.slice(start, start + LONGEST_WORD);
				const isInEquation =
					AFTER_EQUALS.test(before) ||
					(/[\u4e00-\u9fff]$/.test(before) && BEFORE_EQUALS.test(rest));
				if (!isOperator(start) && !isInEquation) return run;
				return {
					length,
					can_open: opensWithinWord(before, rest),
					// As in "the *n*th".
					can_close: run.can_close && STARRED_WORD_START.test(before),
				};
			}
			const rest = src.slice(start + 2, start + LONGEST_EMPHASIS);
			if (
				!run.can_close &&
				BOLD_OPENING.test(src.substring(start - 2 * LONGEST_WORD, start)) &&
				!LATER_CLOSER.test(rest)
			)
				return { length, can_open: false, can_close: true };
			if (!isOperator(start)) return run;
			// Bold may touch a word at one end, or lie within one, as in "e**X**tensible".
			const isPower = isOperator(start + 2 + rest.indexOf("**")) && !STARRED_WORD_END.test(rest);
			return { ...run, can_open: run.can_open && !isPower };
		}
	};
}
