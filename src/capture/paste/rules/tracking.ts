import type { Steps } from "@/src/utils/steps";
import { stripTracking } from "../../links";
import { ADDRESS_RUN, addressIn } from "../addresses";
import { replaceInProse } from "../prose";

/** A run may hold several links with no space between them, as in `[a](…),[b](…)` or a table row. */
const LINK_BOUNDARY = /(\||\]\(|\)[,;]?\[)/;

const TAGGED_BY_ASSISTANT =
	/[?&]utm_source=(?:chatgpt|openai|perplexity|copilot|gemini|claude|deepseek|grok)/i;

/** The word outside any address, as in an answer about campaign links. */
const NAMES_TRACKING = /(?<![?&;#])\butm(?![a-z])/i;

/** Where tracking is the subject, an address in plain sight is an example and stays. */
function untracked(part: string, before: string, isSubject: boolean): string {
	const address = addressIn(part);
	const isClutter = !isSubject || /\](?:\(|: )$/.test(before) || TAGGED_BY_ASSISTANT.test(address);
	if (!isClutter || !/^https?:/i.test(address)) return part;
	return stripTracking(address) + part.slice(address.length);
}

export function dropTracking(text: string): Steps<string> {
	const isSubject = NAMES_TRACKING.test(text);
	return replaceInProse(text, ADDRESS_RUN, ({ 0: run, index }) => {
		if (!run.includes("?")) return run;
		const lead = text.slice(Math.max(0, index - 3), index);
		const parts = run.split(LINK_BOUNDARY);
		return parts.map((part, at) => untracked(part, parts[at - 1] ?? lead, isSubject)).join("");
	});
}
