import { type Fence, fenceOn, isBlank, matchesFence, pageOf } from "@/src/markdown/code-lines";
import type { Steps } from "@/src/utils/steps";
import { isPause, mapInSteps } from "@/src/utils/steps";
import { isMarkdown } from "../code-or-prose";
import { bannerOn, isGluedBanner } from "../widget-words";

/** A label stuck to a fence's own line stops it closing, or spoils its language. */
export function unglueFenceLines(text: string): string {
	return text.replace(/^( {0,12}`{3,9}) ?([^`\n]{4,30})$/gm, (line, fence, words) => {
		const banner = bannerOn(words);
		return banner?.rest === "" && isGluedBanner(banner) ? fence + (banner.language ?? "") : line;
	});
}

/** In a Markdown sample, a bare fence with a gap above it and code below it starts a block. */
function opensSample(outer: Fence, above = "", below = ""): boolean {
	const isIntroduced = isBlank(above) || above.endsWith(":");
	return isMarkdown(outer.info) && isIntroduced && !isBlank(below);
}

/** Lengthens a fence that holds fences of its own length, provided that all of them pair up. */
export function* lengthenOuterFences(text: string): Steps<string> {
	if (!/```|~~~/.test(text)) return text;
	const lines = text.split("\n");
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
			lines[outer.at] = outer.fence.lead + marker + outer.fence.info;
			lines[at] = fence.lead + marker;
		}
		outer = null;
	}
	return outer ? text : lines.join("\n");
}

/** Takes the language and button labels off a fence's first line: `bashCopyEditdf -h`. */
export function* unglueLabels(text: string): Steps<string> {
	if (!/```|~~~/.test(text)) return text;
	const { lines, kinds } = yield* pageOf(text);
	const emptied = new Set<number>();
	yield* mapInSteps(kinds, (kind, at) => {
		const fence = kind === "open" && kinds[at + 1] === "code" && fenceOn(lines[at] ?? "");
		if (!fence) return;
		const line = lines[at + 1] ?? "";
		const lead = /^[ \t>]*/.exec(line)?.[0] ?? "";
		const banner = bannerOn(line.slice(lead.length));
		if (!banner || !isGluedBanner(banner)) return;
		// A label with nothing glued to it may be what the code is about.
		if (!banner.rest && banner.language === null) return;
		if (!fence.info) lines[at] = fence.lead + fence.marker + (banner.language ?? "");
		lines[at + 1] = lead + banner.rest;
		if (!banner.rest) emptied.add(at + 1);
	});
	return lines.filter((_, at) => !emptied.has(at)).join("\n");
}
