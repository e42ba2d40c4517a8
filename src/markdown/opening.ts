import { cutBetweenCharacters } from "@/src/utils/text";
import { isSpeakerLabel, type MarkdownDocument, splitBlocks } from "./blocks";
import { FRONT_MATTER } from "./conversation";
import type { Definitions } from "./definitions";
import type { BlockElement } from "./elements";
import { texToText } from "./formula/text";
import { labelText } from "./inline";
import { speakerLabelOn } from "./speakers";
import { cellsOf } from "./tables";

const EMBEDDED_DATA = /\(data:[^)\s]*/g;
const HTML_LINE = /^<([a-z]+\d?)(?: [^<>\n]*)?>.*<\/\1>$/gim;
/** No title or row shows more of one element than this. */
const MOST_LINES = 20;
const MOST_CHARACTERS = 3000;

const EXCLAMATION =
	"certainly|sure(?: thing)?|of course|absolutely|definitely|ok(?:ay)?|al(?:l )?right|great|perfect|(?:awesome|excellent|fantastic|wonderful|nice|thanks|thank you|sounds (?:good|great))(?=!)|no problem(?: at all)?|no worries|got it|understood|gladly|ah|oh|here you go|(?:hello|hi|hey)(?: there(?:, [a-z]+(?=[!.]))?|(?=!))|don't worry|you're (?:absolutely )?(?:right|correct|welcome)|let's (?:(?:break (?:this|it) down|(?:solve|approach) this)(?: step.by.step)?|dive in|get started)|claro(?: que s[ií]m?)?|por supuesto|con (?:mucho )?gusto|bien sûr|absolument|natürlich|(?:sehr )?gerne?|klar|cert(?:o|amente)|com certeza|natuurlijk|oczywiście|tabii(?: ki)?|tentu(?: saja)?|конечно|بالتأكيد|بالطبع|ज़रूर|[当當]然(?:可以)?|好的|没问题|もちろん(?:です)?|承知しました|물론(?:입니다|이죠)";
const PRAISE = String.raw`(?:(?:that's|that is|this is|what|you're asking) an? )?(?:really |very )?(?:great|good|excellent|interesting|fascinating|fantastic) (?:question|idea|point|choice|catch)(?:, [a-z]+(?=[!.]))?|(?:that sounds|that's|what an?) [^.!?]{1,50}(?=!)|(?:an?|the|great|good|excellent)(?: [a-z]+){1,2}(?=! \S)`;
const THANKS =
	"thank(?:s| you) for (?:asking|sharing|clarifying|reaching out|pointing that out|(?:the|your) (?:question|clarification|details|context|information))";
const APOLOGY = String.raw`(?:i apologi[sz]e|i'm sorry|(?:my )?apologies)(?: for (?:the|any) \w+| to hear that)?`;
const WILLING = `(?:(?:i(?:'d| would|'ll| will) be |i(?:'m| am) )?(?:more than )?(?:happy|glad|delighted) to|i'm here to|i(?:'d| would) love to(?= help))`;
const HELP = `(?:${WILLING}|i can(?: certainly| definitely)?) (?:help|assist|guide|explain(?=[.!]))(?: you)?(?: out)?`;
const SYMPATHY =
	"(?:i'm sorry to hear (?:about|that)|(?:it's |i'm )?(?:great|excellent|glad) (?:that|to (?:see|hear)(?: that)?)(?= you(?:'| want| are| have)))";
const BARE = `${EXCLAMATION}|${PRAISE}|${THANKS}|${APOLOGY}|${HELP}(?: (?:with|through) (?:that|this|it|the process|your \\w+))?`;
/** A courtesy that says nothing, or the words with which an offer leads up to its subject. */
const PLEASANTRIES = new RegExp(
	String.raw`^(?:¡?(?:yes, )?(?:${BARE})(?:\s?[!,.:]+(?:\s|$)|\s?[！，。、،—–]|\s-\s)[\s\ud800-\udfff\ufe0f]*(?:but )?){0,5}(?:(?:${HELP}(?: with| through| to| in)?|(?=i)${WILLING}|${SYMPATHY}) )?`.replaceAll(
		"'",
		"['’]",
	),
	"i",
);

export function withoutPleasantry(line: string): string {
	const rest = /^(?:certainly|sure|of course)$/i.test(line) ? "" : line.replace(PLEASANTRIES, "");
	// A name such as iOS or fs.open keeps its case.
	return rest === line
		? line
		: rest.replace(/^[a-zà-ÿа-я](?=[a-zà-ÿа-я'’]*[\s,])/, (letter) => letter.toUpperCase());
}

/** The first `length` characters of a text, parsed without its front matter and pictures' data. */
export function parseOpening(markdown: string, length: number): MarkdownDocument {
	const body = markdown.replace(FRONT_MATTER, "");
	const text = body.includes("(data:") ? body.replace(EMBEDDED_DATA, "(") : body;
	return splitBlocks(cutBetweenCharacters(text.replace(/^(?:\s*\n|\ufeff)/, ""), length));
}

/** What is said in a text: of a chat, its turns without their labels. */
export function spokenElements({ blocks, turns }: MarkdownDocument): BlockElement[] {
	return blocks
		.filter((block) => turns.length === 0 || (block.turn && !isSpeakerLabel(block)))
		.flatMap(({ elements }) => elements);
}

export const isSource = ({ kind }: BlockElement): boolean => kind === "code" || kind === "diagram";

function wordsOf(element: BlockElement, definitions: Definitions): string {
	const inline = (source: string): string =>
		labelText(source.slice(0, MOST_CHARACTERS), definitions);
	switch (element.kind) {
		case "paragraph":
		case "heading":
			return inline(element.text).replace(HTML_LINE, (line) => line.replace(/<[^<>]*>/g, ""));
		case "table":
			return element.table.lines
				.slice(0, MOST_LINES)
				.map((line) => cellsOf(element.table, line).map(inline).filter(Boolean).join(" · "))
				.join("\n");
		case "formula":
			return texToText(element.tex) + (element.punctuation ?? "");
		case "image":
			return element.label;
		case "code":
		case "diagram":
			return element.code;
		case "rule":
			return "";
	}
}

function hasWords(line: string): boolean {
	const label = speakerLabelOn(line);
	const isLabel = label?.length === line.length && (label.style === "said" || /[:：]$/.test(line));
	return !isLabel && !/^[-=_*─━═—\s]*$/.test(line);
}

/** An element's lines as a title or a row shows them: no markup, TeX or speaker's label. */
export function linesOf(element: BlockElement, definitions: Definitions): string[] {
	return wordsOf(element, definitions)
		.split("\n", MOST_LINES)
		.map((line) => line.trim())
		.filter(hasWords);
}

/** The lines of the first elements, until they hold `length` characters. */
export function firstLines(
	elements: BlockElement[],
	definitions: Definitions,
	length: number,
): string[] {
	const lines: string[] = [];
	for (const element of elements) {
		lines.push(...linesOf(element, definitions));
		if (lines.join("").length >= length) break;
	}
	return lines;
}

/** At most `length` characters of a line, ended at a word, or at a clause where words have no spaces. */
export function cutAtWord(line: string, length: number): string {
	const cut = cutBetweenCharacters(
		line,
		[...line.slice(0, 2 * length)].slice(0, length).join("").length,
	);
	if (cut === line) return line;
	const next = line.slice(cut.length, cut.length + 2);
	const breaks = /^[.,;:!?]?(?:\s|$)|^[—，。、；：]/.test(next)
		? [cut.length]
		: [cut.search(/[\s—，。、；：][^\s—，。、；：]*$/), cut.search(/[!-~]*$/)];
	const end = breaks.find((at) => at >= length / 3) ?? cut.length;
	return cut.slice(0, end).replace(/[\s,;:·•—–，、：-]+$/, "") || cut;
}
