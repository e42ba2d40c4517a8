import { ADDRESS_RUN, addressIn } from "./addresses";

export interface SharedLink {
	url: string;
	/** The line that came with the link, such as the page's title. */
	remark: string | null;
}

const LONGEST_REMARK = 120;
const LONGEST_LINK = 16_000;
const MARKDOWN_LINK = /(?<!!)\[([^[\]\n]{0,400})\]\((https?:\S+)\)/;
const WRAPPERS = ["()", "[]", "<>", '""', "''", "“”", "«»", "「」", "（）", "【】"];

/** What stands before an address that belongs to code or to an answer, and was not shared. */
const WRITTEN_INTO_TEXT = [
	/^(?:\$ )?(?:sudo )?(?:curl|wget|git|pip3?|npm|npx|yarn|docker|helm|GET|POST|PUT|PATCH|DELETE) /,
	/\w(?:=|=["']| = ["']|\(["'])$/,
	/!\[[^[\]]*\]\($|\n\[\^?\d+\]:? $/,
];
const CITATION = /\S \(\[[^[\]\n]{1,120}\]\(https?:/;

/** How someone who passes a page on points to it. */
const INVITATION =
	/(?:^|[\s,])(?:look(?= at|$)|read|watch|seen?|listen to|found this|schau|regarde|mira|guarda|veja|смотри)(?![a-z])|看|見て/i;
/** Words after which a sentence still needs its object. */
const LEADS_INTO =
	/(?:(?:^|\s)(?:to|at|on|by|under|is|are|was|be|as|from|into|with|against|(?<!of )use|uses|using|open|(?<!\w )(?:Use|Open)|auf|unter|ist|lautet|est|sur|vers|à|es|en|é|è|para|par|por|durch|equals?|su|op|naar|till|na|на|по|это)|[为為是到至はを]|\w_\w+):?$/;
/** How a title comes to end in such a word: its object stands before it, or it needs none. */
const STRANDS = [
	String.raw`(?:what|where|who|which)\b(?! is \w+ed |.* (?:do|need|want) is )[^,.:?]*`,
	String.raw`(?:(?:\d+|an?|the) (?:\S+ ){1,3}|\w+(?:s|thing|one|where) )(?<!(?:need|want|seem|fail|trie|ha| i)s? |(?:have|are|ed|able) )to \w+(?: out| up| forward)?`,
	String.raw`(?:(?:\d+|an?|the) (?:\S+ ){1,3}|\w+s )(?:we|you|I|they) (?:(?:can|should|all|never) )?\w+`,
	String.raw`.*\b(?:must go|life goes|going|carry|mov(?:e|ing)|hold(?:ing)?)(?= on)`,
];
const STRANDED = new RegExp(
	`(?:^|[:|–—-] )(?:${STRANDS.join("|")})(?<! is| are) (?:to|at|on|by|under|from|into|with|against):?$`,
	"i",
);
/** "The server to connect to" is built like such a title. */
const NAMES_ADDRESS = /\b(?:url|link|address|endpoint|server|host|site|page|api|repo\w*)\b/i;
/** How a sentence goes on when the address is its subject. */
const PREDICATE =
	/^(?:is|was|has|does|doesn.t|will|should|seems|needs|works|no longer|returns|gives|redirects|ist|est) |^[をはがにで是]|^[^A-Z].*[.。]$/;
/** What an app or its user adds after a shared link. */
const SIGN_OFF = /^(?:via |from |shared |sent |[#@(（]|[-–—|·] |复制|来自)/i;
const LETTER = /[\p{L}\p{N}]/u;

/** Whether the address is a part of a sentence, which would not be whole without it. */
function isUsedInSentence(before: string, after: string): boolean {
	const left = before.replace(/(?:["']|[“«「<] ?)*$/, "").trimEnd();
	const [, mark = "", right = ""] = /^["'”»」>)]?([.!?。！？]?)[ ,，]*(.*)/.exec(after) ?? [];
	const goesOn = !mark && LETTER.test(right) && !SIGN_OFF.test(right);
	const startsLine = /(?:^|\n)\W*$/.test(before) && !LETTER.test(before.split("\n").at(-1) ?? "");
	if (/\bcheck (?:this |it )?out\b/i.test(left)) return false;
	if (goesOn) return !startsLine || PREDICATE.test(right);
	if (INVITATION.test(left) || (startsLine && !left.endsWith(":"))) return false;
	if (STRANDED.test(left) && !NAMES_ADDRESS.test(left)) return /[?？]/.test(mark);
	return LEADS_INTO.test(left) || (/[.?。？]/.test(mark) && LETTER.test(left.slice(-1)));
}

/** The words around a link, closed up, without the brackets that held it. */
function remarkAround(before: string, after: string): string {
	const isWrapped = WRAPPERS.includes(before.slice(-1) + after.charAt(0));
	const [left, right] = isWrapped ? [before.slice(0, -1), after.slice(1)] : [before, after];
	const words = /^[.,;:!?。，！？*\s]*$/.test(right) ? left : left.replace(/ $/, "") + right;
	return words.trim();
}

/** A link alone, or one link with a single short line, is a page to capture rather than an answer. */
export function sharedLinkIn(pasted: string): SharedLink | null {
	if (pasted.length > LONGEST_LINK) return null;
	const text = pasted
		.replace(/[\0\u200b\u200e\u200f\u2060\ufeff\ufffc\u202a-\u202e\u2066-\u2069]/g, "")
		.trim()
		.replace(MARKDOWN_LINK, (_, label, url) => (/^https?:/.test(label) ? url : `${label} (${url})`))
		.replace(/^www\.\S+$/, "https://$&");
	const [found, another] = text.matchAll(ADDRESS_RUN);
	if (!found || another || /[,;|]https?:/.test(found[0])) return null;
	const { 0: run, index } = found;
	const before = text.slice(0, index);
	// A wiki's titles may end in punctuation, which is the address's own when no sentence holds it.
	const isWhole = run.includes("/wiki/") && /(?:^|\n)$/.test(before);
	const url = isWhole ? run : addressIn(run);
	const after = text.slice(index + url.length);
	const remark = remarkAround(before, after);
	if ([...remark].length > LONGEST_REMARK || /[\n\r]/.test(remark)) return null;
	const isCode = before.split("`").length % 2 === 0;
	const isContent =
		isCode ||
		isUsedInSentence(before, after) ||
		CITATION.test(pasted) ||
		WRITTEN_INTO_TEXT.some((sign) => sign.test(before));
	return !isContent && /^https?:\/\/[^/?#]/i.test(url) ? { url, remark: remark || null } : null;
}
