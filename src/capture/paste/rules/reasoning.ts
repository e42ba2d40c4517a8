import type { Steps } from "@/src/utils/steps";
import { replaceInProse } from "../prose";

const TAG =
	/(?:^ {1,3})?(?:<|◁|\[(?=\/?think\](?![([:])))(\/?)(?:think|thinking|thought|reasoning)[>▷\]]/gim;
// Invisible characters are gone from the prose by now, so a NUL can mark each real tag.
const OPENING = "\0(";
const CLOSING = "\0)";

function markRealTags(text: string): Steps<string> {
	let isOpen = false;
	// Without its closing tag, a word in square brackets is somebody's label.
	const hasSquareTags = /\[\/think\]/i.test(text);
	return replaceInProse(text, TAG, ({ 0: tag, 1: slash, index }) => {
		if (tag.endsWith("]") && !hasSquareTags) return tag;
		const startsLine = index === 0 || text[index - 1] === "\n";
		const following = text.slice(index + tag.length, index + tag.length + 2);
		const isInSentence = slash ? !/^\n|^$/.test(following) : /^ [a-z]|^[,.:]/.test(following);
		if (!(slash && isOpen) && (!startsLine || isInSentence)) return tag;
		isOpen = !slash;
		return slash ? CLOSING : OPENING;
	});
}

/** Reasoning that an app has folded away, and the line that stands for it. */
const FOLDED =
	/^(?:<details(?: type="reasoning"[^<>]{0,200}>|>\s{0,9}<summary>(?:Thinking|Thoughts?|Reasoning)(?: [pP]rocess| for \d[^<]{0,20})?[.…]{0,3}<)[\s\S]{0,100000}?<\/details>|(?:Thought|Reasoned) for (?:a (?:few|couple of) seconds|(?:\d+ ?(?:m|s|minutes?|seconds?) ?){1,2}))\n+(?=\S)/;

export const dropFoldedReasoning = (text: string): string => text.replace(FOLDED, "");

const withoutGap = (text: string): string => text.replace(/^ ?\n*/, "");

/**
 * Drops a model's reasoning from ahead of its answer. Reasoning with no answer after it, or with
 * only one of its tags, loses the tags alone. A tag that a sentence mentions stays.
 */
export function* dropReasoning(text: string): Steps<string> {
	const marked = yield* markRealTags(text);
	if (marked === text) return text;
	const [before = "", ...turns] = marked.split(OPENING);
	const answers = turns.map((turn) => {
		const [reasoning = "", ...rest] = turn.split(CLOSING);
		return withoutGap(rest.join("").trim() ? rest.join("") : reasoning);
	});
	return [before.replaceAll(`${CLOSING}\n`, "").replaceAll(CLOSING, ""), ...answers].join("");
}
