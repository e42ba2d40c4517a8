import { type Fence, fenceOn, isBlank, matchesFence, type Page } from "@/src/markdown/code-lines";
import { isPause, mapInSteps } from "@/src/utils/steps";
import { isMarkdown } from "../code-or-prose";
import { type Change, type Rule, replaceAnywhere, replaceLines } from "../rule";
import { bannerOn, isGluedBanner, saysCopyCode, WIDGET_WORDS } from "../widget-words";

/** A label stuck to a fence's own line stops it closing, or spoils its language. */
export const fenceLabels: Rule = {
	summary: ["removed", "code label"],
	clutter: WIDGET_WORDS,
	find: (page) =>
		replaceAnywhere(page, /^( {0,12}`{3,9}) ?([^`\n]{4,30})$/gm, ([line, fence, words = ""]) => {
			const banner = bannerOn(words);
			return banner?.rest === "" && isGluedBanner(banner) ? fence + (banner.language ?? "") : line;
		}),
};

/** In a Markdown sample, a bare fence with a gap above it and code below it starts a block. */
function opensSample(outer: Fence, above = "", below = ""): boolean {
	const isIntroduced = isBlank(above) || above.endsWith(":");
	return isMarkdown(outer.info) && isIntroduced && !isBlank(below);
}

/** Lengthens a fence that holds fences of its own length, provided that all of them pair up. */
export const nestedFences: Rule = {
	summary: ["repaired", "code block"],
	*find(page) {
		const { lines, kinds } = page;
		if (!kinds.includes("open")) return [];
		const changes: Change[] = [];
		let outer: { fence: Fence; at: number; longest: number } | null = null;
		let depth = 0;
		for (const [at, line] of lines.entries()) {
			if (isPause(at)) yield;
			const fence = fenceOn(line);
			if (!fence) continue;
			if (!outer) {
				outer = { fence, at, longest: 0 };
				depth = 1;
				continue;
			}
			if (!matchesFence(fence, outer.fence)) continue;
			const opens =
				fence.info || (depth === 1 && opensSample(outer.fence, lines[at - 1], lines[at + 1]));
			depth += opens ? 1 : -1;
			if (depth > 0) {
				outer.longest = Math.max(outer.longest, fence.marker.length);
				continue;
			}
			if (outer.longest > 0) {
				const marker = fence.marker.charAt(0).repeat(outer.longest + 1);
				changes.push([
					replaceLines(page, outer.at, outer.at + 1, [
						outer.fence.lead + marker + outer.fence.info,
					]),
					replaceLines(page, at, at + 1, [fence.lead + marker]),
				]);
			}
			outer = null;
		}
		return outer ? [] : changes;
	},
};

function unglued(page: Page, at: number): Change | null {
	const { lines, kinds } = page;
	const fence = kinds[at + 1] === "code" && fenceOn(lines[at] ?? "");
	if (!fence) return null;
	const line = lines[at + 1] ?? "";
	const lead = /^[ \t>]*/.exec(line)?.[0] ?? "";
	const banner = bannerOn(line.slice(lead.length));
	// A label with nothing glued to it may be what the code is about.
	if (!banner || !isGluedBanner(banner) || (!banner.rest && banner.language === null)) return null;
	// In Go, `jsonCopy` is a name.
	const isOtherLanguage = fence.info !== "" && fence.info !== banner.language;
	if (isOtherLanguage && banner.labels.length === 1 && !saysCopyCode(banner.labels)) return null;
	const opening = fence.lead + fence.marker + (fence.info || (banner.language ?? ""));
	const edit = replaceLines(page, at, at + 2, banner.rest ? [opening, lead] : [opening]);
	return [{ ...edit, end: edit.end - banner.rest.length }];
}

/** Takes the language and button labels off a fence's first line: `bashCopyEditdf -h`. */
export const gluedLabels: Rule = {
	summary: ["removed", "code label"],
	clutter: WIDGET_WORDS,
	*find(page) {
		const changes: Change[] = [];
		yield* mapInSteps(page.kinds, (kind, at) => {
			const change = kind === "open" && unglued(page, at);
			if (change) changes.push(change);
		});
		return changes;
	},
};
