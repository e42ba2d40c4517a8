import type { MarkdownIt, StateInline } from "markdown-it";

const LETTER = "A-Za-z\u00c0-\u052f";
const OPERAND_END = new RegExp(`(?:[${LETTER}\\d)\\]%²³]|\\d[\u3040-\ud7af]{1,2})$`);
const OPERAND_START = new RegExp(`^(?:[${LETTER}\\d(√]|[-−.$€£]\\d)`);
const STARRED_WORD_START = new RegExp(`\\*[${LETTER}]+$`);
const STARRED_WORD_END = new RegExp(`^[${LETTER}]+\\*\\*`);
const LONGEST_WORD = 40;
const LONGEST_EMPHASIS = 500;

const SPECIAL_NAMES =
	`init new del main name file doc all dict class slots str repr len eq hash call
	iter next enter exit getitem setitem getattr future version pycache proto tests mocks
	FILE LINE DATE TIME func`.replace(/\s+/g, "|");
/** A name such as `__init__`, or the blanks of a form such as `__/__/____`. */
const LITERAL_UNDERSCORES = new RegExp(
	String.raw`__(?:${SPECIAL_NAMES}|[A-Za-z]+(?:_[A-Za-z]+){1,5})__|__[a-z]+__(?=\(|\.[a-z])|_+(?:[-/.:]_+)+`,
	"y",
);

/** Whether stars between these two texts could be arithmetic, as in `2*3` or `x**2`. */
export function areOperands(before: string, after: string): boolean {
	return OPERAND_END.test(before.slice(-3)) && OPERAND_START.test(after);
}

function underscores(state: StateInline, silent: boolean): boolean {
	if (state.src[state.pos] !== "_" || state.src[state.pos - 1] === "_") return false;
	LITERAL_UNDERSCORES.lastIndex = state.pos;
	const text = LITERAL_UNDERSCORES.exec(state.src)?.[0];
	if (!text || state.pos + text.length > state.posMax) return false;
	if (!silent) state.pending += text;
	state.pos += text.length;
	return true;
}

/** Keeps the stars and underscores that CommonMark would take out of a sum or a name. */
export function literalMarks(md: MarkdownIt): void {
	md.inline.ruler.before("emphasis", "literal_underscores", underscores);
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
			if (src[start] !== "*" || length > 2 || !isOperator(start)) return run;
			if (length === 1) {
				// As in "the *n*th".
				const endsEmphasis = STARRED_WORD_START.test(src.substring(start - LONGEST_WORD, start));
				return { length, can_open: false, can_close: run.can_close && endsEmphasis };
			}
			// Bold may touch a word at one end, or lie within one, as in "e**X**tensible".
			const rest = src.slice(start + 2, start + LONGEST_EMPHASIS);
			const isPower = isOperator(start + 2 + rest.indexOf("**")) && !STARRED_WORD_END.test(rest);
			return { ...run, can_open: run.can_open && !isPower };
		}
	};
}
