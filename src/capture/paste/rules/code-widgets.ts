import { fenceOn, isBlank, nearestFilled, type Page, pageOf } from "@/src/markdown/code-lines";
import type { Steps } from "@/src/utils/steps";
import { isPause, mapInSteps } from "@/src/utils/steps";
import { codeLength, looksLikeCode, readsAsProse } from "../code-or-prose";
import { findHeaders, type Header, stretchBelow } from "../widget-headers";
import { isCaution, saysCopy, saysCopyCode } from "../widget-words";

/** Lines `start` up to `end` give way to `lines`. */
interface Edit {
	start: number;
	end: number;
	lines: string[];
}

/** A header that stands above code that already has its fence. */
function aboveFence({ lines, kinds }: Page, header: Header): Edit | null {
	const { start, end, language, labels, glued } = header;
	const below = nearestFilled(lines, end, 1);
	const fence = kinds[below] === "open" && !glued ? fenceOn(lines[below] ?? "") : null;
	if (!fence) return null;
	// Without a button, "Python" above a fence may be the author's own caption.
	const isLowerCase = lines[start]?.trim() === language;
	const isBanner = fence.info
		? isLowerCase && fence.info === language
		: isLowerCase || below === end;
	if (!saysCopy(labels) && !(language && isBanner)) return null;
	const opening = fence.lead + fence.marker + (fence.info || (language ?? ""));
	return { start, end: below + 1, lines: [opening] };
}

/** Buttons that were left under code, fenced or bare. */
function belowCode({ lines, kinds }: Page, header: Header): Edit | null {
	const { start, end, language, labels, glued } = header;
	if (language !== null || glued) return null;
	const above = nearestFilled(lines, start - 1, -1);
	const opensNothing = above === start - 1 || isBlank(lines[end]);
	const trails =
		kinds[above] === "close"
			? saysCopy(labels)
			: saysCopyCode(labels) && opensNothing && looksLikeCode(lines[above] ?? "");
	return trails ? { start: above + 1, end, lines: [] } : null;
}

/** A copy button beside a language settles it. Anything less needs code to follow. */
function opensBareCode(page: Page, header: Header, limit: number): boolean {
	const { start, language, labels, glued } = header;
	const { code, hasFooter } = stretchBelow(page, header, limit);
	if (glued || (language !== null && saysCopy(labels))) return true;
	const { lines } = page;
	const isIntroduced =
		saysCopyCode(labels) &&
		/[:：]\s*$/.test(lines[nearestFilled(lines, start - 1, -1)] ?? "") &&
		isBlank(lines[start - 1]) &&
		!isBlank(lines[header.end]) &&
		!readsAsProse(code[0] ?? "", "", false);
	const hasCode =
		hasFooter ||
		isIntroduced ||
		looksLikeCode(code.find((line) => !/^(?:#|\/\/|--) /.test(line)) ?? "", language);
	if (!hasCode) return false;
	if (language === null) return saysCopyCode(labels) || (saysCopy(labels) && labels.length > 1);
	// Below other code, `python` or `env` alone is a command.
	return /^\s*$|^\s*[^\sa-z]|[.:]$/.test(lines[start - 1] ?? "");
}

function* fenceBareCode(page: Page, header: Header, limit: number): Steps<Edit | null> {
	const { lines } = page;
	const { start, indent, language } = header;
	const { code, first, hasFooter } = stretchBelow(page, header, limit);
	const length = hasFooter
		? nearestFilled(code, code.length - 1, -1) + 1
		: yield* codeLength(code, language ?? "");
	if (length === 0) return null;
	const kept = code.slice(0, length);
	const longest = kept.reduce((most, line) => Math.max(most, fenceOn(line)?.marker.length ?? 0), 2);
	const marker = "`".repeat(longest + 1);
	const block = [marker + (language ?? ""), ...kept, marker].map((line) => line && indent + line);
	const end = first + length;
	if (!isBlank(lines[start - 1])) block.unshift("");
	if (!isBlank(lines[end])) block.push("");
	return { start, end, lines: block };
}

/** Fences the code of each widget, and drops its language line and buttons. */
export function* fenceCodeWidgets(text: string): Steps<string> {
	const page = yield* pageOf(text);
	const { lines } = page;
	const headers = yield* findHeaders(page);
	const judged = yield* mapInSteps(headers, (header, at) => {
		const edit = aboveFence(page, header) ?? belowCode(page, header);
		const isWidget = edit || opensBareCode(page, header, headers[at + 1]?.start ?? lines.length);
		return isWidget ? { header, edit } : null;
	});
	const widgets = judged.filter((widget) => widget !== null);
	const result: string[][] = [];
	let copied = 0;
	for (const [at, widget] of widgets.entries()) {
		if (isPause(at)) yield;
		const limit = widgets[at + 1]?.header.start ?? lines.length;
		const edit = widget.edit ?? (yield* fenceBareCode(page, widget.header, limit));
		if (!edit) continue;
		result.push(lines.slice(copied, edit.start), edit.lines);
		copied = edit.end;
	}
	return copied === 0 ? text : [...result, lines.slice(copied)].flat().join("\n");
}

/** Drops "Use code with caution." from under code, with the blank line above it. */
export function* dropCautions(text: string): Steps<string> {
	if (!isCaution(text)) return text;
	const { lines, kinds } = yield* pageOf(text);
	const dropped = new Set<number>();
	yield* mapInSteps(lines, (line, at) => {
		if (kinds[at] !== "prose" || !isCaution(line)) return;
		const above = nearestFilled(lines, at - 1, -1);
		if (kinds[above] !== "close" && !looksLikeCode(lines[above] ?? "")) return;
		const last = lines[at + 1] === "content_copy" ? at + 1 : at;
		const first = isBlank(lines[last + 1]) ? above + 1 : at;
		for (let line = first; line <= last; line++) dropped.add(line);
	});
	return lines.filter((_, at) => !dropped.has(at)).join("\n");
}
