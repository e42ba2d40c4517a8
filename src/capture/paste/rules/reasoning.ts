import { speakerLabelOn } from "@/src/markdown/speakers";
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
		String.raw`<details(?: type="(?:reasoning|tool_calls|code_interpreter)"|>\s{0,9}<summary>(?:Thinking|Thoughts?|Reasoning)(?: process| for \d[^<]{0,20})?[.…]{0,3}<)`,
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

/**
 * Drops a model's reasoning from ahead of its answer, and an app's folded tool calls. Reasoning with
 * no answer after it, or with only one of its tags, loses the tags alone. Anywhere else in an
 * answer, or as one of several tagged parts, such a tag is content.
 */
export const reasoning: Rule = {
	summary: ["removed", "the reasoning"],
	clutter: new RegExp(String.raw`(?:${ANY_OPENING})[\s\S]*|[<◁[]/${THINK}.`, "im"),
	*find(page) {
		const { text } = page;
		const changes: Change[] = [];
		const missing = new Set<string>();
		let reached = 0;
		yield* eachMatch(text, OPENING, (match) => {
			const { 0: found, index: start } = match;
			const [tag, inside, isFirst] = [found.trim(), start + found.length, reached === 0];
			if (start < reached) return;
			reached = inside;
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
			const answer = text.slice(whole.end, whole.end + 40).trim();
			reached = whole.end;
			if (answer === "" && isTag) {
				changes.push([removal(text, start, inside), removal(text, closedAt, whole.end)]);
			} else if (answer !== "" && (/think.$/i.test(tag) || !/^<(?!th|details)\w+>/.test(answer))) {
				changes.push([whole]);
			}
		});
		return yield* outsideCode(page, changes);
	},
};
