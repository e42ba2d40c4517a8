import { stripTracking } from "../../links";
import { ADDRESS_RUN, addressIn } from "../addresses";
import { type Rule, replaceInProse } from "../rule";

/** A run may hold several links with no space between them, as in `[a](…),[b](…)` or a table row. */
const LINK_BOUNDARY = /(\||\]\(|\)[,;]?\[)/;
const ASSISTANT_TAG =
	/[?&]utm_source=(?:chatgpt|openai|perplexity|copilot|gemini|claude|deepseek|grok)(?:\.[a-z.]+)?(?=[&#]|$)/i;

function untagged(part: string): string {
	const address = addressIn(part);
	if (!/^https?:/i.test(address) || !ASSISTANT_TAG.test(address)) return part;
	const wasTagged = /[?&]utm_source=.*&utm_source=/.test(address);
	const own = wasTagged
		? address.replace(ASSISTANT_TAG, (tag) => (tag[0] === "&" ? "" : tag))
		: stripTracking(address);
	return own + part.slice(address.length);
}

/** An assistant tags each link that it shows. Any other campaign link may be what was asked for. */
export const tracking: Rule = {
	summary: ["removed", "tracking tag"],
	clutter: /[?&](?:utm_\w+|\w*clid|srsltid)=[^&#\s)\]|]*/,
	find: (page) =>
		replaceInProse(page, ADDRESS_RUN, ([run]) =>
			run.includes("utm_") ? run.split(LINK_BOUNDARY).map(untagged).join("") : run,
		),
};
