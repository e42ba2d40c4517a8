import type { Steps } from "@/src/markdown/steps";
import { stripTracking } from "../../links";
import { ADDRESS_RUN, addressIn } from "../addresses";
import { replaceInProse } from "../prose";

/** A run may hold several links with no space between them, as in `[a](…),[b](…)` or a table row. */
const LINK_BOUNDARY = /(\||\]\(|\)[,;]?\[)/;

function untracked(part: string): string {
	const address = addressIn(part);
	return /^https?:/i.test(address) ? stripTracking(address) + part.slice(address.length) : part;
}

export function dropTracking(text: string): Steps<string> {
	return replaceInProse(text, ADDRESS_RUN, ([run]) =>
		run.includes("?") ? run.split(LINK_BOUNDARY).map(untracked).join("") : run,
	);
}
