import type { Steps } from "@/src/markdown/steps";
import { stripTracking } from "../../links";
import { ADDRESS_RUN, addressIn } from "../addresses";
import { replaceInProse } from "../prose";

/** A run may hold several links with no space between them, as in `[a](…),[b](…)` or a table row. */
const LINK_BOUNDARY = /(\||\]\(|\)[,;]?\[)/;

const TAGGED_BY_ASSISTANT =
	/[?&]utm_source=(?:chatgpt|openai|perplexity|copilot|gemini|claude|deepseek|grok)/i;

/** An address in plain sight may be what the text is about, such as a campaign link. */
function untracked(part: string, before: string): string {
	const address = addressIn(part);
	const isClutter = /\](?:\(|: )$/.test(before) || TAGGED_BY_ASSISTANT.test(address);
	if (!isClutter || !/^https?:/i.test(address)) return part;
	return stripTracking(address) + part.slice(address.length);
}

export function dropTracking(text: string): Steps<string> {
	return replaceInProse(text, ADDRESS_RUN, ({ 0: run, index }) => {
		if (!run.includes("?")) return run;
		const lead = text.slice(Math.max(0, index - 3), index);
		const parts = run.split(LINK_BOUNDARY);
		return parts.map((part, at) => untracked(part, parts[at - 1] ?? lead)).join("");
	});
}
