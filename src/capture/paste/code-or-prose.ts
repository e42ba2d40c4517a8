import { isBlank, nearestFilled } from "@/src/markdown/code-lines";
import type { Steps } from "@/src/utils/steps";
import { isPause } from "@/src/utils/steps";

/** Each test reads no further into a line than this. */
const SAMPLE = 400;

const CODE_SIGNS = [
	/[;{}[(\\]$|^=[A-Z]|^\.\/\S/,
	/^[\w$.[\]"'-]+(?:, ?\w+)*(?:: [\w[\], ]+)? ?(?:[-+*/:?]?=|<-) ?\S/,
	/^(?:await |new )?[\w$.:!>-]+\(.*\)$|\) :- |^\S+-[->]>/,
	/^(?:def|class|import|from|const|let|var|val|func|function|fn|fun|package|using|public|private|export|interface|struct|enum|async|local|library|require|resource|graph|flowchart)\b.*[^.!?]$/,
	/^(?:for|if|while|with) .*(?::|; ?(?:do|then))$/,
	/^(?:SELECT|INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|WITH|FROM|RUN|COPY)\b(?!.*[a-z]\.$)/,
	/^(?:\$|sudo|apt|apt-get|brew|npm|npx|yarn|pnpm|pip3?|python3?|node|cargo|git|docker|kubectl|curl|wget|ssh|cd|ls|cp|mv|rm|mkdir|chmod|tar|cat|grep|find|echo|Rscript|Xvfb|VBoxManage|MSBuild) .*[^.!?]$/,
	/^[a-z][\w.-]* (?:\S+ )*--?[a-z].*[^.!?]$/,
	/^(?:#!|#include|<[!?a-z]|@\w+|\\[a-z]+[{[]|[A-Z][a-z]+-[A-Z][a-z]+[A-Za-z]*(?: [-|$]|$)|\$\w+ ?=|[{[]\s*")/,
];

export const TEX_COMMAND =
	/(?<!\b[A-Z]:)\\(?:[dt]?frac|binom|angle|triangle|circ|perp|overline|subset(?:eq)?|forall|equiv|sqrt|sum|prod|int|lim|cdot|times|div|pm|approx|[lgn]eq?|infty|text|math[a-z]{2,4}|begin|left|boxed|hat|vec|bar|partial|nabla|sin|cos|tan|log|ln|alpha|beta|gamma|[dD]elta|epsilon|theta|lambda|mu|pi|rho|[sS]igma|tau|phi|[oO]mega|(?:right|Right)arrow|to|in)(?![a-zA-Z\\])/;

const SHELL = /^(?:bash|sh|shell|zsh|console|cmd|powershell)$/;

/** Whether a line shows positive signs of being code. */
export function looksLikeCode(line: string, language: string | null = null): boolean {
	const sample = line.trim().slice(0, SAMPLE);
	// No list holds every command.
	if (SHELL.test(language ?? "") && /^[a-z.~/]\S* .*[^.!?:]$/.test(sample)) return true;
	if (KEYED.test(language ?? "") && /^(?:- )?[a-z][\w.-]*:(?: .*[^.!?])?$/.test(sample))
		return true;
	return CODE_SIGNS.some((sign) => sign.test(sample));
}

const NOT_PROSE =
	/^(?:\s|#|\/\/|\/\*|\* |--\s|<!--|[;%']|(?:REM|echo|printf|print|puts|say|Write-\w+|RUN|MsgBox) )/;
/** A list item, which may have lost its dot and start with the option that it explains. */
const BULLET = /^\s*(?:[•◦]\s+[^=\s]|⸻)|^\t\d+\.\t|^\d\ufe0f?\u20e3|^--?[a-zA-Z][\w-]*: \p{L}/u;
/** A heading or an item that opens in bold. */
const BOLD_START = /^(?:#{1,6}|[-*+]|\d{1,2}\.) \*\*[^\s*]/;
const CALLOUT = /^(?:Notes?|Tips?|Example|Explanation|Important|Warning):$/;
/** A table, a rule or a list. */
const OPENS_BLOCK = /^(?:\|.*\|$|-{3}$|- |> [A-Z*][a-z* ]|\* [^{*]|\p{L}[\p{L} ]*\t\S)/u;
const LINKING_WORDS = /^(?:(?:or|and|then)(?::| [a-z' ,]+[.:])|or)$/;
const SENTENCE_END = /(?:[^\s.][.!?:…]|[。！？：।؟])["'”’)*_]{0,3}(?: ?[^ -~]{1,4})?$/;
/** A capital, a list marker, emphasis, an emoji or a letter of another script. */
const OPENS_LIKE_PROSE = /^(?:[A-Z](?:[a-z'’]| [a-z])|\d{1,2}[.)]\s|\*\*\S|[^ -~─-╿])/;
const ONLY_WORDS = /^[^=<>{}[\]|\\$;_@]*$/;
/** Wording that shows a sentence even when it quotes symbols. */
const PLAINLY_WORDED = /^(?:This|These|That|The|Here|It|You),? |^[^"'#/]*(?: [a-z]{2,}){3}/;
const STATEMENT =
	/^(?:End|Next|Dim|Sub|Set|Select|From|Where|Host)\b(?! [sS]teps| up)|^\w+[.(-](?!js )\w|,$/;

/** Languages whose lines may be mere words. */
const WORDY =
	/^(?:|text|txt|plaintext|csv|mermaid|gherkin|vb|vba|vbnet|applescript|apache|conf|gitignore|console|http|diff|latex|tex)$/;
/** Languages with `Key: value` lines. */
const KEYED = /^(?:yaml|yml|http|makefile|properties|asm|assembly)$/;
/** Languages whose own lines start with dashes or stars, or are set out in columns. */
const HAS_BLOCK_MARKS = /^(?:yaml|yml|diff|gherkin|lua|tsv|asm|assembly|crontab|sas|stata)$/;

const isSql = (language: string): boolean => language.includes("sql");

function isSentence(words: string, language: string, afterBlank: boolean): boolean {
	const count = words.split(" ").length;
	if (!OPENS_LIKE_PROSE.test(words)) {
		const isLongEnough = count > (/ [a-z]+ [a-z]+\.$/.test(words) ? 2 : 3);
		return isLongEnough && (afterBlank || ONLY_WORDS.test(words) || /^[A-Z]/.test(words));
	}
	const isLoneWord = /^[!-~]+$/.test(words);
	return !isLoneWord || afterBlank || !(WORDY.test(language) || KEYED.test(language));
}

/** A heading or list item, which has no full stop to show what it is. */
function isCaption(words: string, language: string, afterBlank: boolean): boolean {
	if (WORDY.test(language) && !afterBlank) return /^[^ -~─-╿]{1,3} .* .* |^\d\. /.test(words);
	const isWorded = ONLY_WORDS.test(words) || PLAINLY_WORDED.test(words);
	return OPENS_LIKE_PROSE.test(words) && isWorded && !STATEMENT.test(words);
}

export function readsAsProse(line: string, language: string, afterBlank: boolean): boolean {
	if (BOLD_START.test(line) || BULLET.test(line) || (LINKING_WORDS.test(line) && !isSql(language)))
		return true;
	const mayOpenBlock = afterBlank && !HAS_BLOCK_MARKS.test(language) && !/[;{]$/.test(line);
	if (CALLOUT.test(line) || (mayOpenBlock && OPENS_BLOCK.test(line.slice(0, SAMPLE)))) return true;
	if (NOT_PROSE.test(line)) return false;
	const words = line.slice(0, SAMPLE).replace(/`[^`]*`/g, "Name");
	if (
		KEYED.test(language) &&
		/^(?!Note|Tip|Example|Explanation|Important|Warning)[\w.-]+: \S/.test(words)
	)
		return false;
	const endsSentence = SENTENCE_END.test(line.trimEnd().slice(-12));
	// Where a long line was cut for reading, it may end like code by chance.
	if (looksLikeCode(line.length > SAMPLE && endsSentence ? `${words.slice(0, 80)}.` : words))
		return false;
	return (endsSentence ? isSentence : isCaption)(words, language, afterBlank);
}

/** Whether a text that is set as code is code, rather than prose or Markdown in an editor. */
export function readsAsCode(text: string): boolean {
	const lines = text
		.slice(0, 10 * SAMPLE)
		.split("\n")
		.filter((line) => !isBlank(line));
	const isMarkup = (line: string): boolean =>
		/^(?:##+|[-*>]) |^\||\]\(|(?:^| )\*\*\w.*\*\*/.test(line);
	const isCode = (line: string): boolean =>
		looksLikeCode(line, "yaml") || /^\s+[^\s*\d-]/.test(line);
	const prose = lines.filter((line) => isMarkup(line) || readsAsProse(line, "", true));
	return !text.includes("```") && lines.filter(isCode).length >= prose.length;
}

/** What closes the string, comment or here-document that this line leaves open. */
function closerAwaited(line: string): string | null {
	const hereDocument = /<<[-~]? ?["']?([A-Z_]{2,20})\b/.exec(line)?.[1];
	if (hereDocument) return hereDocument;
	const environment = /^\\begin(\{\w+\*?\})\S*$/.exec(line)?.[1];
	if (environment) return `\\end${environment}`;
	if (/^\s*\/\*/.test(line) && !line.includes("*/")) return "*/";
	if (line.includes("<!--") && !line.includes("-->")) return "-->";
	return ['"""', "'''", "`"].find((quote) => line.split(quote).length % 2 === 0) ?? null;
}

const CONTINUES_CODE = /^(?:[ \t]+[^\s•◦\d*-]|<\/|[}\])]|(?:end|fi|done)$)/;

const continuesCode = (line: string, language: string): boolean =>
	CONTINUES_CODE.test(line) || (KEYED.test(language) && /^ +- /.test(line));

export const isMarkdown = (language: string | null): boolean =>
	/^(?:markdown|mdx?)$/i.test(language ?? "");

/** A selection shows Markdown's marks only in a sample of it, so that ends with the last mark. */
function markdownLength(lines: string[]): number {
	const last = lines.findLastIndex((line) => /^\s*(?:#{1,6} |[-*>] |\||```)|\*\*|\]\(/.test(line));
	if (last >= 0 && !lines[last]?.startsWith("#")) return last + 1;
	// A heading keeps the paragraph under it.
	return Math.min(lines.length, nearestFilled(lines, last + 1, 1) + 1);
}

/** Languages in which `#` starts no comment. */
const NO_HASH_COMMENTS =
	/^(?:json|[jt]sx?|java.*|typescript|s?css|html|xml|go|rust|swift|kotlin|c|cpp|c\+\+|csharp|c#)$/;

function endsCode(lines: string[], at: number, language: string, afterBlank: boolean): boolean {
	const [line = "", next = ""] = [lines[at], lines[at + 1]];
	if (afterBlank && /^#{1,6} /.test(line)) {
		if (NO_HASH_COMMENTS.test(language) || BOLD_START.test(line)) return true;
		// `## Words` is a comment only above more code. One `#` always starts one.
		const below = lines[nearestFilled(lines, at + 1, 1)] ?? "";
		const standsAlone = isBlank(next) && !looksLikeCode(below);
		return line.startsWith("##") && (standsAlone || readsAsProse(below, language, true));
	}
	const isClosed =
		language === "json" && /^[}\]]$/.test(lines[nearestFilled(lines, at - 1, -1)] ?? "");
	if (isClosed && !/^[\s{}[\]/,"]/.test(line)) return true;
	if (!readsAsProse(line, language, afterBlank) || continuesCode(next, language)) return false;
	// Words with no full stop, directly between two lines of code, are code too.
	const isEnclosed = !afterBlank && /^[A-Z].{0,80}\w$/.test(line) && looksLikeCode(next, language);
	return !isEnclosed || readsAsProse(next, language, false);
}

/** Guesses where unfenced code that begins at `lines[0]` ends, and gives its number of lines. */
export function* codeLength(lines: string[], language: string): Steps<number> {
	if (isMarkdown(language)) return markdownLength(lines);
	let end = 0;
	let awaited: string | null = null;
	let endIfUnclosed: number | null = null;
	for (const [at, line] of lines.entries()) {
		if (isPause(at)) yield;
		if (isBlank(line)) continue;
		const afterBlank = at > end;
		const isProse = at > 0 && endsCode(lines, at, language, afterBlank);
		if (isProse && !awaited) return end;
		if (isProse) endIfUnclosed ??= end;
		if (!awaited) awaited = line.length > 10 * SAMPLE ? null : closerAwaited(line);
		else if (line.includes(awaited)) [awaited, endIfUnclosed] = [null, null];
		end = at + 1;
	}
	return endIfUnclosed ?? end;
}
