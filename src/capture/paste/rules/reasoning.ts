import type { Page } from "@/src/markdown/code-lines";
import { speakerLabelOn } from "@/src/markdown/speakers";
import type { Steps } from "@/src/utils/steps";
import { type Change, type Edit, eachMatch, outsideCode, type Rule } from "../rule";

const THINK = String.raw`(?:\w{1,20}:)?(?:think|thinking|thought)`;

/** How models and apps open their own workings, and what closes each. */
const FORMS: [opening: string, closing: (opening: string) => string][] = [
	[
		String.raw`<${THINK}>(?<!thought>(?=.))|◁think▷|\[think\](?![([:])`,
		(tag) => `${tag[0]}/${tag.slice(1)}`,
	],
	[String.raw`<\|begin_of_thought\|>`, () => "<|end_of_thought|>"],
	[String.raw`<\|channel\|>analysis<\|message\|>`, () => "<|channel|>final<|message|>"],
	[
		String.raw`<details(?: type="(?:reasoning|tool_calls|code_interpreter)"|>\s{0,9}<summary>(?:Thinking|(?:Thoughts?|Reasoning)(?!s?<))(?: process| for \d[^<]{0,20})?[.…]{0,3}<)`,
		() => "</details>",
	],
	[
		String.raw`(?:Thought|Reasoned) for (?:a (?:few|couple of) seconds|(?:\d+ ?(?:m|s|minutes?|seconds?) ?){1,2})$`,
		() => "\n",
	],
];
const OPENING = new RegExp(
	`^ {0,3}(?:${FORMS.map(([opening]) => `(${opening})`).join("|")}|</think>$)`,
	"gim",
);
const ANY_OPENING = FORMS.map(([opening]) => opening).join("|");
/** Tags that prompts ask for as often as models write them unasked. */
const ASKED_FOR = /^<(?:thinking|thought)>$/i;

/** An answer starts the text, or follows its speaker's label or its question. */
function startsAnswer(text: string, at: number): boolean {
	const above = text.slice(Math.max(0, at - 200), at).trimEnd();
	const line = above.slice(above.lastIndexOf("\n") + 1);
	const isAsked = /[?？]$/.test(line) && text.startsWith("<think>", at);
	return line === "" || isAsked || speakerLabelOn(line)?.length === line.length;
}

/** Removes a range and the blank lines after it. */
function removal(text: string, start: number, end: number): Edit {
	const gap = /^ ?\n*/.exec(text.slice(end, end + 100))?.[0] ?? "";
	return { start, end: end + gap.length, text: "" };
}

/** What stands for the reasoning in a template. */
const PLACEHOLDER = /^\s*(?:\.{3}|…|\[[^[\]\n]*\]|\{.*\})\s*$/;
/** An answer that speaks of such a block has shown it as an example. */
const MENTION = new RegExp(
	String.raw`[^\s>:] ?<${THINK}>|\b(?<!\bI )${THINK}\W{0,2} (?:tag|block)s?\b`,
	"i",
);
const LONGEST_PLACEHOLDER = 200;
const MENTION_REACH = 2000;

/** Whether a block ahead of an answer is a part of it: a template, an example or one of several. */
function isContent(tag: string, said: string, answer: string): boolean {
	// After a model's own tag, any other may open the HTML that it was asked for.
	const otherPart = /think.$/i.test(tag) ? /^<answer>/ : /^<(?!th|details)\w+>/;
	if (otherPart.test(answer)) return true;
	const isTemplate = said.length < LONGEST_PLACEHOLDER && PLACEHOLDER.test(said);
	return /^.[\w:]+.$/.test(tag) && (isTemplate || MENTION.test(answer));
}

/** Finds the blocks that are surely a model's or an app's, or else those that a prompt may ask for. */
function* findBlocks(page: Page, areSure: boolean): Steps<Change[]> {
	const { text } = page;
	const changes: Change[] = [];
	const missing = new Set<string>();
	let reached = 0;
	yield* eachMatch(text, OPENING, (match) => {
		const { 0: found, index: start } = match;
		const [tag, inside, isFirst] = [found.trim(), start + found.length, reached === 0];
		if (start < reached) return;
		reached = inside;
		if (ASKED_FOR.test(tag) === areSure) return;
		const closing = FORMS.find((_, at) => match[at + 1])?.[1](tag);
		if (!closing) {
			const isShown = /[:：]\s*$/.test(text.slice(Math.max(0, start - 5), start));
			if (isFirst && !isShown)
				changes.push([{ start, end: Math.min(inside + 1, text.length), text: "" }]);
			return;
		}
		const followsOther = changes.at(-1)?.at(-1)?.end === start;
		if (!followsOther && !tag.includes("type=") && !startsAnswer(text, start)) return;
		const closedAt = missing.has(closing) ? -1 : text.indexOf(closing, inside);
		const isTag = /^[<◁][\w:]+[>▷]$/.test(tag);
		if (/^(?: [a-z]+ |[,.:])/.test(text.slice(inside, inside + 20)) && isTag) return;
		if (closedAt < 0) {
			missing.add(closing);
			if (isTag) changes.push([removal(text, start, inside)]);
			return;
		}
		const whole = removal(text, start, closedAt + closing.length);
		const said = text.slice(inside, closedAt);
		const answer = text.slice(whole.end, whole.end + MENTION_REACH).trim();
		reached = whole.end;
		if (answer === "" && isTag && areSure) {
			changes.push([removal(text, start, inside), removal(text, closedAt, whole.end)]);
		} else if (answer !== "" && !isContent(tag, said, answer)) {
			changes.push([areSure || !said.trim() ? whole : { ...whole, text: quoted(said) }]);
		}
	});
	return yield* outsideCode(page, changes);
}

function quoted(text: string): string {
	return `> ${text.trim().replaceAll("\n", "\n> ").replaceAll("\n> \n", "\n>\n")}\n\n`;
}

/**
 * Drops a model's reasoning from ahead of its answer, and an app's folded tool calls. Reasoning with
 * no answer after it, or with only one of its tags, loses the tags alone. Anywhere else in an
 * answer such a tag is content.
 */
export const reasoning: Rule = {
	summary: ["removed", "the reasoning"],
	clutter: new RegExp(String.raw`(?:${ANY_OPENING})[\s\S]*|[<◁[]/${THINK}.`, "im"),
	find: (page) => findBlocks(page, true),
};

/** Nothing tells whether these were asked for, so their words stay, as a quote. */
export const thinkingTags: Rule = {
	summary: ["removed", "the thinking tags"],
	clutter: /<\/?(?:thinking|thought)>/i,
	*find(page) {
		const mayHave = ["<th", "<Th", "<TH"].some((start) => page.text.includes(start));
		return mayHave ? yield* findBlocks(page, false) : [];
	},
};
