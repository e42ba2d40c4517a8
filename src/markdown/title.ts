import { MAX_TITLE_LENGTH } from "@/src/types/entry";
import { finish } from "@/src/utils/steps";
import { cutBetweenCharacters, oneLine } from "@/src/utils/text";
import type { MarkdownDocument } from "./blocks";
import { pageOf } from "./code-lines";
import { FRONT_MATTER, type Turn } from "./conversation";
import type { Definitions } from "./definitions";
import type { BlockElement } from "./elements";
import { questionText, startsItem, turnContent } from "./excerpts";
import {
	cutAtWord,
	firstLines,
	isSource,
	linesOf,
	parseOpening,
	spokenElements,
	withoutPleasantry,
} from "./opening";

const OPENING_LENGTH = 60;
/** How much is parsed in full. Beyond it, only a `#` heading is looked for. */
const PARSED_LENGTH = 16_384;
/** More prose than this above a heading is no introduction to it. */
const INTRODUCTION_LENGTH = 500;
/** An opening this long names its subject, and a title this long that repeats it was cut from it. */
const TELLING_LENGTH = 40;
/** A sentence this long says enough without the line after it. */
const SENTENCE_LENGTH = 30;
const HEADING_LINE = /^#{1,6} \S/m;
const BOLD_LINE = /^\*\*[^*\n]{1,100}[^*\n.!,:：]\*\*\s*(?:\n|$)/;
const NAMED_TITLE =
	/^(?:title|subject|título|titre|titel|titolo|тема|标题|题目|タイトル|제목) ?[:：] ?(.{2,})/i;
const COLON = /\s?[:：]$/;
/** "[Intro music]", or "Strofa 1:" in any language. */
const CUE = /^\[[^\]:,]{1,200}\]$|^\S+ 1(?: \([^)]*\))?:$|^1st \w+:?$/;

/** "2." or "Step 2:", before a section's own words. */
const SECTION_NUMBER =
	/^[[(]?(?:act [i1], )?(?:(?:step|part|option|method|approach|solution|example|phase|stage|section|chapter|scene|act|verse|slide|question|problem|task|goal|(?:test )?case|class|lesson|day|week|paso|passo|étape|schritt|teil|шаг|步骤|ステップ) ?#?(?:\d{1,2}| [a-c]| [ivx]{1,4}| one)(?: ?[:.)\]】：–—-](?!\d)|$)|\d{1,2}[.)](?= )|[iv]{1,3}\.(?= )|\d\ufe0f?\u20e3|[一1]、|第[一1][步章][:：]?)\s*/i;
const SECTION_NAME =
	/^[[(\s\u2600-\u27bf\ud800-\udfff]*(?:\ufe0f )?(?:(?:the|key|main|quick|short|brief|final|positive|general|basic|detailed|step-by-step) )?(?:(?:ingredient|instruction|direction|step|material|requirement|prerequisite|example|note|tip|point|feature|benefit|takeaway|result|option|objective|goal|assumption|definition|character|content|pro|con|advantage|consideration|difference)s?|intro(?:duction)?|overview|summary|abstract|background|context|conclusion|explanation|analysis|solution|answer|question|user|system|preparation|prompt|problem(?: statement)?|approach|method|code|output|(?:example )?usage|setup|installation|equipment|scenario|meaning|given|chorus|verse|tl;dr|table of contents|what you(?:['’]ll| will)? need|ingr[eé]dient(?:es|s|i)|zutaten|introducción|introdução|einleitung|resumen|résumé|zusammenfassung|ингредиенты|введение|решение|дано|材料|概要|概述|简介|思路|はじめに|재료)(?: \([^)]*\d[^)]*\)| for \d+(?: people| servings)?)?[\s:：)\]]*$/i;
/** What an app or exporter calls any chat. */
const ANY_CHAT =
	/^(?:\S+ )?(?:chat|conversation)(?: (?:history|export|transcript|log|with \S+))?$|^chatgpt$/i;

const isSectionLabel = (text: string): boolean =>
	SECTION_NUMBER.test(text) || SECTION_NAME.test(text);

/** A title can have the rank of the headings under it, but those are then labels such as "Step 1". */
function isFirstSection(heading: string, others: string[]): boolean {
	const [next] = others;
	if (next === undefined) return false;
	const hasFewLabels = 3 * others.filter(isSectionLabel).length < others.length;
	return COLON.test(heading) || !isSectionLabel(next) || hasFewLabels;
}

/** The first heading, unless it only labels a section. */
function headingTitle(elements: BlockElement[], definitions: Definitions): string | undefined {
	const textOf = (element: BlockElement): string => linesOf(element, definitions).join(" ");
	// Several lines over a rule parse as a heading, and are seldom meant as one.
	const headings = elements
		.filter((element) => element.kind === "heading")
		.filter(({ text }) => !text.includes("\n"));
	const first = headings.find(textOf);
	if (!first || isSectionLabel(textOf(first))) return undefined;
	const above = elements.slice(0, elements.indexOf(first)).filter((element) => !isSource(element));
	const lines = firstLines(above, definitions, 2 * INTRODUCTION_LENGTH);
	const introduction = lines.map(withoutPleasantry).join("");
	const others = headings
		.filter(({ start, level }) => start > first.start && level <= first.level)
		.map(textOf);
	const isOneOfSeveral =
		lines.some((line) => SECTION_NUMBER.test(line)) || isFirstSection(textOf(first), others);
	if (introduction.length > (isOneOfSeveral ? TELLING_LENGTH : INTRODUCTION_LENGTH))
		return undefined;
	return textOf(first).replace(COLON, "");
}

const isBoldLine = (element?: BlockElement): boolean =>
	element?.kind === "paragraph" && element.containers.length === 0 && BOLD_LINE.test(element.text);

/** Whether a title stops with this line, and does not run on into the next. */
function standsAlone(line: string, next: string, endsParagraph: boolean): boolean {
	if (/[,;{(>，、]$/.test(line)) return false;
	if (/[.!?:。！？：]$/.test(line)) return line.length >= SENTENCE_LENGTH;
	// A sentence can go on in a formula or quotation that is set apart.
	return !endsParagraph || next.charAt(0) !== next.charAt(0).toLowerCase();
}

/** What a line says beyond a pleasantry or a section's label. */
function ownWords(line: string): string {
	const words = withoutPleasantry(line.replace(SECTION_NUMBER, ""));
	return SECTION_NAME.test(words) || CUE.test(words) ? "" : words;
}

/** A first line that is written as a title, or else the first 60 characters that say something. */
function openingTitle(elements: BlockElement[], definitions: Definitions): string {
	const from = elements.findIndex(
		(element) => !isSource(element) && linesOf(element, definitions).some(ownWords),
	);
	if (from < 0)
		return cutAtWord(
			oneLine(firstLines(elements, definitions, OPENING_LENGTH).join(" ")),
			OPENING_LENGTH,
		);
	const to = elements.findIndex((element, at) => at > from && isSource(element));
	const prose = elements.slice(from, to < 0 ? undefined : to);
	const lines = firstLines(prose, definitions, INTRODUCTION_LENGTH);
	const [line = "", ...below] = lines.slice(lines.findIndex(ownWords));
	const first = ownWords(line);
	const named = NAMED_TITLE.exec(first.replace(/^\[(.*)\]$/, "$1"))?.[1];
	if (named) return cutAtWord(named.replace(/^["“]([^"“]*)["”]$/, "$1"), 2 * OPENING_LENGTH);
	const [lead, second, ...others] = prose;
	const isBold = line === lines[0] && isBoldLine(lead);
	// A line in bold is a title, unless later ones show that it heads a section.
	if (isBold && (isBoldLine(second) || !others.some(isBoldLine))) return first;
	const endsParagraph = firstLines(prose, definitions, 1).at(-1) === line;
	// Run together, the items "Mix 2" and "5 eggs" would give another number.
	const endsItem =
		endsParagraph && second && startsItem(second) && !/[.,;:!?。，：！？]$/.test(first);
	const isWhole = !isBold && (endsItem || standsAlone(first, below[0] ?? "", endsParagraph));
	return cutAtWord(
		oneLine(isWhole ? first.replace(COLON, "") : [first, ...below].join(" ")),
		OPENING_LENGTH,
	);
}

/** The title that an exporter wrote, or that the chat's only answer opens with, or its first question. */
function chatTitle(document: MarkdownDocument, markdown: string): string {
	const { blocks, turns, definitions } = document;
	const isGreeting = (turn: Turn): boolean =>
		!withoutPleasantry(`${questionText(turn, document)}!`);
	const at = Math.max(
		0,
		turns.findIndex((turn) => turn.role === "question" && !isGreeting(turn)),
	);
	const [question = [], answer = []] = turns
		.slice(at, at + 2)
		.map((turn) => turnContent(turn, document).elements);
	const header = blocks.flatMap(({ turn, elements }) => (turn ? [] : elements));
	const field = /^title: *["']?(.*?)["']?\s*$/m.exec(FRONT_MATTER.exec(markdown)?.[0] ?? "")?.[1];
	const own = [field, headingTitle(header, definitions)].find(
		(text) => text && !ANY_CHAT.test(text),
	);
	const isOneExchange = turns.length === 2 && markdown.length <= PARSED_LENGTH;
	return (
		own ||
		(isOneExchange && headingTitle(answer.slice(0, 1), definitions)) ||
		openingTitle(question, definitions) ||
		openingTitle(answer, definitions)
	);
}

function textTitle(document: MarkdownDocument, markdown: string): string {
	const elements = spokenElements(document);
	if (markdown.length > PARSED_LENGTH && elements.every(isSource) && HEADING_LINE.test(markdown)) {
		const { lines, kinds } = finish(pageOf(markdown));
		const late = lines.find((line, at) => kinds[at] === "prose" && HEADING_LINE.test(line));
		if (late) return titleOf(late);
	}
	return (
		headingTitle(elements, document.definitions) ?? openingTitle(elements, document.definitions)
	);
}

/** A text's title, without markup. */
export function titleOf(markdown: string): string {
	const document = parseOpening(markdown, PARSED_LENGTH);
	const title = (document.turns.length > 0 ? chatTitle : textTitle)(document, markdown);
	return (
		cutBetweenCharacters(cutAtWord(oneLine(title), MAX_TITLE_LENGTH), MAX_TITLE_LENGTH) ||
		"Untitled"
	);
}

/** How a text's start already says its title, in which case the reader does not say it twice. */
export function titleInBody(title: string, markdown: string): "heading" | "opening" | null {
	const { blocks, definitions } = parseOpening(
		markdown.slice(0, 2 * INTRODUCTION_LENGTH),
		2 * INTRODUCTION_LENGTH,
	);
	const elements = blocks.flatMap((block) => block.elements);
	const lines = firstLines(elements, definitions, title.length + OPENING_LENGTH).map(oneLine);
	if (lines[0] === title) return elements[0]?.kind === "heading" ? "heading" : "opening";
	const opening = lines.join(" ");
	const repeats = (text: string): boolean =>
		text === title || (title.length >= TELLING_LENGTH && text.startsWith(title));
	return repeats(opening) || repeats(withoutPleasantry(opening)) ? "opening" : null;
}
