import type { TextRange } from "@/src/types/text-range";
import { eachInSteps, finish, isPause, mapInSteps, type Steps } from "@/src/utils/steps";
import { lineClassifier } from "./code-lines";
import { parser } from "./parser";
import { assistantAt, type Role, type SpeakerLabel, speakerLabelOn } from "./speakers";

/** One question or answer of a chat, from its speaker's label to the next. */
export interface Turn extends TextRange {
	role: Role;
	/** "You", the assistant's name, or "Assistant". */
	speaker: string;
	/** Where the label ends. A selection can start after the first one, and then it is `start`. */
	contentStart: number;
}

interface Label extends SpeakerLabel {
	start: number;
	contentStart: number;
	/** The turn's words follow on the same line. */
	isInline: boolean;
	/** The last line of text since the label before. */
	above: string;
}

const UNNAMED = "Assistant";
/** A chat's first label is within this many characters of its start. */
const OPENING_LENGTH = 8192;
/** An exporter's header can hold a false label or two, such as "User: Anonymous". */
const FALSE_STARTS = 2;
/** This many labels decide whether a text is a chat. */
const SAMPLED_LABELS = 200;
/** The fields above an exported note or chat. */
export const FRONT_MATTER =
	/^\ufeff?---\r?\n[\w-]+:.*\r?\n(?:(?:[\w-]+:|[ -] ).*\r?\n){0,50}---\r?\n(?=\s*\S)/;
const HEADING = /^#{1,6}\s/;
const EXPORT_NOTE =
	/^[\W_]*(?:exported|this is a copy of|this conversation)|^[-*_\s]*$|^\W*[\w ]{2,20}[*_]*:[*_]*\s.*[^.!?:]$|^\S*https?:\S+$/i;
const SYSTEM_PROMPT = /^[#*[ ]*system[\]*:\s]+you are\b[\s\S]*/im;
const NAMED_LINE = /^[*_]*[A-Za-z][\w .]{0,20}[*_]*:/;
const SENTENCE = /[.:!。：][*_)]*$|^.{120}/;
const DIRECTION =
	/^[*_]*[([][^)\]\n]{3,200}\.[)\]][*_]*\s*$|^[*_]*(?:(?:you|me|human|ai|assistant):[*_ ]*\(|(?:narrator|interviewer|host)[*_]*:)/im;

function* labelsIn(markdown: string): Steps<Label[]> {
	const kindOf = lineClassifier();
	const labels: Label[] = [];
	for (let start = 0, count = 0; start < markdown.length; count++) {
		const end = markdown.indexOf("\n", start);
		const next = end + 1 || markdown.length;
		const line = markdown.slice(start, end < 0 ? next : end);
		const label = line ? speakerLabelOn(line) : null;
		// A fence may open on its label's line.
		const opensFence = label && line.startsWith("```", label.length);
		if (kindOf(opensFence ? line.slice(label.length) : line) !== "code" && label) {
			const isInline = label.length < line.length;
			const before = markdown.slice(labels.at(-1)?.contentStart, start).trimEnd();
			const above = before.slice(before.lastIndexOf("\n") + 1);
			labels.push({
				...label,
				start,
				contentStart: isInline ? start + label.length : next,
				isInline,
				above,
			});
		}
		start = next;
		if (isPause(count)) yield;
	}
	return labels;
}

/** Only a title, an exporter's fields or a page's buttons stand above a chat. Prose quotes one. */
function canIntroduce(text: string, { style, isInline }: Label): boolean {
	const lines = text
		.replace(FRONT_MATTER, "")
		.replace(SYSTEM_PROMPT, "")
		.split("\n")
		.map((line) => line.trim())
		.filter((line) => HEADING.test(line) || !EXPORT_NOTE.test(line));
	if (lines.some((line) => !HEADING.test(line) && SENTENCE.test(line))) return false;
	return lines.length <= 1 || (style === "said" && !isInline);
}

/** The labels of the two who speak first, less those of an exchange that an answer quotes. */
function* ownLabels(labels: Label[]): Steps<Label[]> {
	const keys = new Map<Role, string>();
	const own: Label[] = [];
	let isQuoting = false;
	yield* eachInSteps(labels, (label) => {
		const last = own.at(-1);
		if (last && label.style !== last.style) return;
		const isOtherModel = label.assistant && last?.role === "question";
		if ((keys.get(label.role) ?? label.key) !== label.key && !isOtherModel) return;
		keys.set(label.role, label.key);
		if (label.role === "question")
			isQuoting = label.style !== "said" && last?.role === "answer" && /[:：]$/.test(label.above);
		if (!isQuoting && !(label.isInline && label.role === last?.role)) own.push(label);
	});
	return own;
}

function isChat(labels: Label[], markdown: string): boolean {
	const [first, second] = labels;
	if (!first || first.start > OPENING_LENGTH) return false;
	const before = markdown.slice(0, first.start);
	const hasBoth = labels.some(({ role }) => role !== first.role);
	const isNamed = labels.some(({ assistant }) => assistant);
	const isAppLabel = first.style === "said" && !first.isInline;
	if (first.role === "answer")
		return isNamed && isAppLabel && (hasBoth || /^.*[?？]$/.test(before.trim()));
	if (!hasBoth || !canIntroduce(before, first)) return false;
	if (isAppLabel) return true;
	// A story reports what was said in quotation marks.
	if (
		first.style === "said" &&
		labels.every((label) => /["“„«「]/.test(markdown.charAt(label.contentStart)))
	)
		return false;
	if (second && labels.length === 2 && isRecord(first, second, markdown)) return false;
	// "Response" answers only "Prompt". Beside "User" it names a part of some program.
	if (!first.key.endsWith(" prompt") && labels.some(({ key }) => key.endsWith(" response")))
		return false;
	// Examples of prompts stand under headings of their own.
	if (labels.slice(1).some(({ above }) => HEADING.test(above))) return false;
	return (
		isNamed ||
		first.style === "heading" ||
		first.key.endsWith(" user") ||
		!isScript(markdown.slice(0, OPENING_LENGTH), first)
	);
}

/** "You" and "Assistant" can be parts in a scene, which has a title, directions or a narrator. */
function isScript(opening: string, { start, isInline }: Label): boolean {
	return (
		DIRECTION.test(opening) ||
		hasOtherNames(opening.slice(start)) ||
		(isInline && opening.slice(0, start).trim() !== "")
	);
}

/** "User" and "Model" are also fields of a form, and "Human" and "AI" the sides of a comparison. */
function isRecord(first: Label, second: Label, markdown: string): boolean {
	const question = markdown.slice(first.contentStart, second.start);
	if (!question.trim()) return true;
	if (!/ (?:model|bot)$|# human #+ ai$/.test(`${first.key} ${second.key}`)) return false;
	if (first.style === "heading") return !/[?？]/.test(question);
	const text = markdown.slice(first.start, OPENING_LENGTH);
	return hasOtherNames(text) || !/[.!?](?!\S)|[。！？]/.test(text);
}

/** A form or a play: every line has a name before it, and not all of those are a chat's. */
function hasOtherNames(text: string): boolean {
	const lines = text.split("\n").filter((line) => line.trim());
	return lines.every((line) => NAMED_LINE.test(line)) && !lines.every(speakerLabelOn);
}

function* chatLabels(markdown: string): Steps<Label[]> {
	let found = yield* labelsIn(markdown);
	for (let tries = 0; tries <= FALSE_STARTS; tries++) {
		const own = yield* ownLabels(found);
		if (isChat(own.slice(0, SAMPLED_LABELS), markdown)) return own;
		const next = found.findIndex(({ role }, at) => at > 0 && role === "question");
		if (next < 0) break;
		found = found.slice(next);
	}
	return [];
}

/** The turns of a saved chat, or none when the text is not surely one. */
export function* findTurns(markdown: string): Steps<Turn[]> {
	if (!markdown.slice(0, OPENING_LENGTH).split("\n").some(speakerLabelOn)) return [];
	const labels = yield* chatLabels(markdown);
	const turns = yield* mapInSteps(
		labels,
		({ role, assistant, start, contentStart }, at): Turn => ({
			role,
			speaker: role === "question" ? "You" : (assistant ?? UNNAMED),
			start,
			contentStart,
			end: labels[at + 1]?.start ?? markdown.length,
		}),
	);
	const [first] = turns;
	if (first?.role === "answer" && markdown.slice(0, first.start).trim())
		turns.unshift({
			role: "question",
			speaker: "You",
			start: 0,
			contentStart: 0,
			end: first.start,
		});
	return turns;
}

/** The assistant that an address or a text's labels name. */
export function assistantOf(markdown: string, address?: string | null): string | null {
	const opening = markdown.slice(0, 8 * OPENING_LENGTH).trimStart();
	const turns = finish(findTurns(opening));
	const answer = turns.find(({ role }) => role === "answer");
	if (answer && answer.speaker !== UNNAMED) return answer.speaker;
	// An exporter writes the chat's address above it, and one answer may be copied with its label.
	const header = opening.slice(0, turns[0]?.start ?? 0);
	const [line = ""] = opening.split("\n", 1);
	const label = speakerLabelOn(line);
	return (
		assistantAt(address ?? /https:[^\s)\]>]+/.exec(header)?.[0] ?? "") ??
		(label?.style === "said" ? label.assistant : null)
	);
}

/** A fence left open in one part of a document would swallow all the parts after it. */
export function withFenceClosed(markdown: string): string {
	if (!/```|~~~/.test(markdown)) return markdown;
	const last = parser.parse(`${markdown}\n\nend`, {}).at(-1);
	return last?.type === "fence" ? `${markdown}\n${last.markup}` : markdown;
}

/** A chat as Markdown in which `findTurns` finds the same turns. */
export function* writeTurns(
	turns: { role: Role; markdown: string }[],
	assistant = UNNAMED,
): Steps<string> {
	const blocks: string[] = [];
	for (const [at, { role, markdown }] of turns.entries()) {
		if (role !== turns[at - 1]?.role)
			blocks.push(`## ${role === "question" ? "You" : assistant} said:`);
		blocks.push(withFenceClosed(markdown.trimEnd()));
		yield;
	}
	return blocks.filter(Boolean).join("\n\n");
}
