import { stripTracking } from "../../links";
import { ADDRESS_RUN, addressIn } from "../addresses";
import { eachMatch, type Rule, replaceInProse } from "../rule";

/** A run may hold several links with no space between them, as in `[a](…),[b](…)` or a table row. */
const LINK_BOUNDARY = /(\||\]\(|\)[,;]?\[)/;
const ASSISTANT_TAG =
	/[?&]utm_source=(?:chatgpt|openai|perplexity|copilot|gemini|claude|deepseek|grok)(?:\.[a-z.]+)?(?=[&#]|$)/i;
const APPENDED_TAG = /&utm_source=(?:chatgpt|copilot)\.com(?=#|$)/;
/** The word outside any address, as in an answer about campaign links. */
const NAMES_TRACKING = /\butm(?<![?&;#]...)(?![a-z])/gi;

function untagged(part: string): string {
	const address = addressIn(part);
	if (!/^https?:/i.test(address) || !ASSISTANT_TAG.test(address)) return part;
	const hasOwnCampaign = /utm_(?:campaign|content|term)=|utm_source=.*utm_source=/.test(address);
	const own = hasOwnCampaign ? address.replace(APPENDED_TAG, "") : stripTracking(address);
	return own + part.slice(address.length);
}

/** An assistant tags each link that it shows. Any other campaign link may be what was asked for. */
export const tracking: Rule = {
	summary: ["removed", "tracking tag"],
	clutter: /&?(?<=[?&])(?:utm_\w+|\w*clid|srsltid)=[^&#\s)\]|]*&?/,
	*find(page) {
		const { text } = page;
		if (!text.includes("utm_source=")) return [];
		let isSubject = false;
		yield* eachMatch(text, NAMES_TRACKING, () => {
			isSubject = true;
		});
		return yield* replaceInProse(page, ADDRESS_RUN, ({ 0: run, index }) => {
			const isExample =
				isSubject && !/\](?:\(|: )$/.test(text.slice(Math.max(0, index - 3), index));
			return isExample ? run : run.split(LINK_BOUNDARY).map(untagged).join("");
		});
	},
};
