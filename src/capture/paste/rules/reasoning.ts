import { replaceInProse } from "../prose";

const TAG = /<(\/?)(?:think|thinking|thought|reasoning)>/gi;
const OPENING = "\0(";
const CLOSING = "\0)";

/**
 * Drops a model's reasoning from ahead of its answer. Reasoning with no answer after it, or with
 * only one of its tags, loses the tags alone. A tag that a sentence mentions stays.
 */
export function dropReasoning(text: string): string {
	let isOpen = false;
	// Invisible characters are gone from the prose by now, so a NUL can mark each real tag.
	const marked = replaceInProse(text, TAG, ({ 0: tag, 1: slash, index }) => {
		const startsLine = index === 0 || text[index - 1] === "\n";
		const endsLine = !text.charAt(index + tag.length).trim() && text[index + tag.length] !== " ";
		const isMention = text[index + tag.length] === " " && !slash;
		const isReal = slash ? isOpen || (startsLine && endsLine) : startsLine && !isMention;
		if (!isReal) return tag;
		isOpen = !slash;
		return slash ? CLOSING : OPENING;
	});
	if (marked === text) return text;
	const [before = "", ...sections] = marked.split(OPENING);
	const kept = sections.map((section) => {
		const answer = section.slice(section.indexOf(CLOSING) + 1 && section.indexOf(CLOSING));
		return answer.replace(CLOSING, "").trim() ? answer : section;
	});
	return [before, ...kept]
		.map((part) => part.replaceAll(CLOSING, "").replace(/^ ?\n*/, ""))
		.join("");
}
