import type { Steps } from "@/src/markdown/steps";
import { replaceInProse } from "../prose";

const TAG = /(?:^ {1,3})?<(\/?)(?:think|thinking|thought|reasoning)>/gim;
// Invisible characters are gone from the prose by now, so a NUL can mark each real tag.
const OPENING = "\0(";
const CLOSING = "\0)";

function markRealTags(text: string): Steps<string> {
	let isOpen = false;
	return replaceInProse(text, TAG, ({ 0: tag, 1: slash, index }) => {
		const startsLine = index === 0 || text[index - 1] === "\n";
		const following = text.slice(index + tag.length, index + tag.length + 2);
		const isInSentence = slash ? !/^\n|^$/.test(following) : /^ [a-z]|^[,.:]/.test(following);
		if (!(slash && isOpen) && (!startsLine || isInSentence)) return tag;
		isOpen = !slash;
		return slash ? CLOSING : OPENING;
	});
}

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
