import { FROM_MARKDOWN } from "@/src/markdown/export/html";
import { fence } from "@/src/markdown/write/escape";
import { OwnerError } from "@/src/utils/errors";
import type { Steps } from "@/src/utils/steps";
import { isAllPreformatted } from "../html/code-parts";
import { scriptOf } from "../html/inline";
import { parseInSteps } from "../html/parse";
import { simplify } from "../html/simplify";
import type { Tag } from "../html/tree";
import { labelTurns } from "../html/turns";
import { walk } from "../html/walk";
import { joinBlocks, writeBlocks } from "../html/writer";
import { readsAsCode } from "./code-or-prose";
import { guardedBlocks } from "./passages";
import { eachMatch } from "./rule";

/** Each kind of structure, as Markdown writes it. */
const STRUCTURES = {
	fence: /^[ >]{0,40}(?:```|~~~)/,
	table: /\| ?:?-[-:|]|-{2}:? ?\||\| - \|/,
	formula: /\$\$|\\(?<!\\\\)[([]|\$[^\s$][^$\n]{0,2000}(?<!\s)\$(?!\d)/,
	heading: /^#{1,6} |^={3}/,
	list: /^[ >]{0,40}(?:[-*+]|\d{1,9}[.)]) /,
	quote: /^> /,
	bold: /\*\*|__/,
	struck: /~~/,
	code: /`/,
	link: /\[(?!http|www\.)(?=[^[\]\n]{1,200}\]\]?(?:\(|: ?http))/,
};
type Structure = keyof typeof STRUCTURES;

const KINDS = Object.keys(STRUCTURES) as Structure[];
const ANY_STRUCTURE = new RegExp(
	KINDS.map((kind) => `(${STRUCTURES[kind].source})`).join("|"),
	"gm",
);

/** As much as a fetched page. */
const LONGEST_HTML = 10_000_000;

function* structuresIn(markdown: string): Steps<Set<Structure>> {
	const found = new Set<Structure>();
	yield* eachMatch(markdown, ANY_STRUCTURE, (match) => {
		found.add(KINDS[match.indexOf(match[0], 1) - 1] as Structure);
	});
	return found;
}

/** What a simplified tree has that plain text runs into its neighbours. */
function* hasMarks(root: Tag): Steps<boolean> {
	let found = false;
	yield* walk(root.children, (node) => {
		if (typeof node === "string" || found) return false;
		found = node.name === "rt" || node.name === "#citation" || scriptOf(node) !== undefined;
		return true;
	});
	return found;
}

/** Null past the nesting limit. */
function* treeOf(html: string): Steps<Tag | null> {
	try {
		return yield* parseInSteps(html);
	} catch (error) {
		if (error instanceof OwnerError) return null;
		throw error;
	}
}

/** The clipboard's HTML as Markdown, or null unless it holds structure that the text lacks. */
export function* richerMarkdown(pasted: string, html: string | null): Steps<string | null> {
	if (!html || html.length > LONGEST_HTML || html.includes(FROM_MARKDOWN)) return null;
	const text = pasted.replaceAll("\r\n", "\n").replaceAll("\r", "\n");
	// Asked for HTML when there is none, a phone hands back the text.
	if (text.includes("<") && html.replaceAll("\r\n", "\n").includes(text.trim())) return null;
	const root = yield* treeOf(html);
	if (!root) return null;
	const isPreformatted = yield* isAllPreformatted(root);
	yield* labelTurns(root);
	const footnotes = yield* simplify(root);
	const converted = yield* writeBlocks(root.children, footnotes);
	if (!text.trim()) return (yield* joinBlocks(converted)) || null;

	// Terminals, file viewers and editors show whatever they hold in this way, prose too.
	const opening = converted.length === 1 ? /^`{3,}(.?)/.exec(converted[0]?.markdown ?? "") : null;
	if (isPreformatted && !opening?.[1]) {
		const code = opening ? converted[0]?.markdown : fence(text.replaceAll("\u00a0", " ").trimEnd());
		return readsAsCode(text) ? (code ?? null) : null;
	}

	const blocks = yield* guardedBlocks(text, converted);
	if (!blocks) return null;
	const markdown = yield* joinBlocks(blocks);
	const [had, has] = [yield* structuresIn(text), yield* structuresIn(markdown)];
	// Signs that the HTML does not format, as in __init__, are only text.
	const isFormatted = (["heading", "bold", "link"] as const).some(
		(kind) => had.has(kind) && has.has(kind),
	);
	const isMarkdown = isFormatted || had.has("fence") || text.includes("<su");
	if (!isMarkdown && (footnotes.size > 0 || (yield* hasMarks(root)))) return markdown;
	const isSource = (kinds: Set<Structure>): boolean => kinds.has("heading") || kinds.has("fence");
	// Text with these is Markdown already, unless they are inside code, where they survive.
	if (isSource(had) && !isSource(has)) return null;
	const hasOuterFence = markdown.includes("````") && !text.includes("````");
	return hasOuterFence || KINDS.some((kind) => has.has(kind) && !had.has(kind)) ? markdown : null;
}
