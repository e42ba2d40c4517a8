import { isBlank, nearestFilled } from "./code-lines";

/** Each test reads no further into a line than this. */
const SAMPLE = 400;

const CODE_SIGNS = [
	/[;{}[(\\]$/,
	/^[\w$.[\]"'-]+(?:, ?\w+)*(?:: [\w[\], ]+)? ?(?:[-+*/:?]?=|<-) ?\S/,
	/^(?:await |new )?[\w$.:!>-]+\(.*\)$/,
	/^(?:def|class|import|from|const|let|var|val|func|function|fn|fun|package|using|public|private|export|interface|struct|enum|async|local|library|require|resource|graph|flowchart)\b.*[^.!?]$/,
	/^(?:for|if|while|with) .*(?::|; ?(?:do|then))$/,
	/^(?:SELECT|INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|WITH|FROM|RUN|COPY)\b/,
	/^(?:\$|sudo|apt|apt-get|brew|npm|npx|yarn|pnpm|pip3?|python3?|node|cargo|git|docker|kubectl|curl|wget|ssh|cd|ls|cp|mv|rm|mkdir|chmod|tar|cat|grep|find|echo) .*[^.!?]$/,
	/^[a-z][\w.-]* (?:\S+ )*--?[a-z].*[^.!?]$/,
	/^(?:#!|#include|<[!?a-z]|@\w+|\\[a-z]+[{[]|[A-Z][a-z]+-[A-Z][a-z]+[A-Za-z]*(?: [-|$]|$)|\$\w+ ?=|[{[]\s*")/,
];

/** Whether a line shows positive signs of being code. */
export function looksLikeCode(line: string): boolean {
	const sample = line.trim().slice(0, SAMPLE);
	return CODE_SIGNS.some((sign) => sign.test(sample));
}

const COMMENT = /^(?:#|\/\/|\/\*|\* |--\s|<!--|[;%']|REM )/;
const PRINTS_WORDS = /^(?:echo|printf|print|puts|say|Write-\w+|RUN|MsgBox) /;
const SENTENCE_END = /(?:[^\s.][.!?:…]|[。！？：।؟])["'”’)*_]{0,3}(?: ?[^ -~]{1,4})?$/;
/** A capital, a list marker, emphasis, an emoji or a letter of another script. */
const OPENS_LIKE_PROSE = /^(?:[A-Z](?:[a-z'’]| [a-z])|\d{1,2}[.)]\s|\*\*\S|[^ -~─-╿])/;
const ONLY_WORDS = /^[^=<>{}[\]|\\$;_@]*$/;
const SETTING = /^[\w.-]+: \S/;
/** Languages whose lines may be mere words, so that only a whole sentence ends them. */
const WORDY =
	/^(?:|text|txt|plaintext|markdown|md|csv|mermaid|gherkin|vb|vba|vbnet|applescript|apache|conf|gitignore|console|http|diff|latex|tex)$/;
const HAS_SETTINGS = /^(?:yaml|yml|http|makefile|properties|asm|assembly)$/;

function readsAsProse(line: string, language: string, afterBlank: boolean): boolean {
	if (/^\s*[•◦⸻]/.test(line)) return true;
	if (/^\s/.test(line) || COMMENT.test(line) || PRINTS_WORDS.test(line)) return false;
	const words = line.slice(0, SAMPLE).replace(/`[^`]*`/g, "Name");
	const count = words.split(" ").length;
	const endsSentence = SENTENCE_END.test(line.trimEnd().slice(-12));
	const opensLikeProse = OPENS_LIKE_PROSE.test(words);
	if (HAS_SETTINGS.test(language) && SETTING.test(words) && !/^Note|^Tip/.test(words)) return false;
	if (endsSentence && !looksLikeCode(words)) {
		if (opensLikeProse) return count > 1 || afterBlank || !WORDY.test(language);
		return count > 3 && (afterBlank || ONLY_WORDS.test(words) || /^[A-Z]/.test(words));
	}
	// What is left may be a heading, which has no full stop.
	if (WORDY.test(language) && (!afterBlank || /^(?:markdown|md)$/.test(language))) return false;
	if (/^- /.test(words)) return afterBlank && !/^(?:yaml|yml|diff)$/.test(language);
	const isStatement = /^(?:End|Next|Dim|Sub|Set|Select|From|Where|Host)\b|^[\w-]+[.(-]\w|,$/;
	return (
		opensLikeProse && ONLY_WORDS.test(words) && !isStatement.test(words) && !looksLikeCode(words)
	);
}

/** What closes the string, comment or here-document that this line leaves open. */
function closerAwaited(line: string): string | null {
	const hereDocument = /<<[-~]? ?["']?([A-Z_]{2,20})\b/.exec(line)?.[1];
	if (hereDocument) return hereDocument;
	if (/^\s*\/\*/.test(line) && !line.includes("*/")) return "*/";
	if (line.includes("<!--") && !line.includes("-->")) return "-->";
	return ['"""', "'''", "`"].find((quote) => line.split(quote).length % 2 === 0) ?? null;
}

const CONTINUES_CODE = /^(?:[ \t]+[^\s•◦\d]|<\/|[}\])]|(?:end|fi|done)$)/;

/** Guesses where unfenced code that begins at `lines[0]` ends, and gives its number of lines. */
export function codeLength(lines: string[], language: string): number {
	let end = 0;
	let awaited: string | null = null;
	let endIfUnclosed: number | null = null;
	for (const [at, line] of lines.entries()) {
		if (isBlank(line)) continue;
		const afterBlank = at > end;
		const isHeading =
			afterBlank && /^#{1,6} /.test(line) && !/^(?:markdown|md)$/.test(language)
				? readsAsProse(lines[nearestFilled(lines, at + 1, 1)] ?? " ", language, true)
				: false;
		const isProse =
			at > 0 &&
			(isHeading || readsAsProse(line, language, afterBlank)) &&
			!CONTINUES_CODE.test(lines[at + 1] ?? "");
		if (isProse && !awaited) return end;
		if (isProse) endIfUnclosed ??= end;
		if (!awaited) awaited = closerAwaited(line);
		else if (line.includes(awaited)) [awaited, endIfUnclosed] = [null, null];
		end = at + 1;
	}
	return endIfUnclosed ?? end;
}
