import { runTogether } from "@/src/markdown/preview";
import { FOR_STRUCK, type Substitute } from "@/src/markdown/rows";
import type { TextRange } from "@/src/types/text-range";
import { cutBetweenCharacters } from "@/src/utils/text";
import { bridgeSpaces, withPlainSpaces } from "../text/fold";
import {
	locate,
	PASSAGE_BREAK,
	type Passage,
	type ReadSection,
	substitutesIn,
} from "../text/passages";
import { byStart, type Match, type Matcher, merged, sideBySide } from "./matches";
import type { Query } from "./parse";

/** Text with the matched characters marked. */
export interface Snippet {
	text: string;
	marks: TextRange[];
	/** The whole formula, when the match lies in one. */
	tex?: string;
}

/** Kept on each side of a match. Little, so that the match is on a row's first line. */
const CONTEXT = 24;
const SNIPPET_LENGTH = 150;
const FIGURE_LINES = 3;
const ELLIPSIS = "…";
/** A row has room for this many places in the text. */
const SHOWN_PLACES = 3;
/** How many matches of each word are compared in looking for the best place. */
const CANDIDATES = 8;

export interface MatchedSection extends ReadSection {
	from: number;
	/** For each word of the query, from that offset on. */
	matches: Match[][];
}

/** Matches that lie close together, and which words of the query they are of. */
interface Place {
	section: MatchedSection;
	start: number;
	matches: Match[];
	words: number[];
	isPhrase: boolean;
}

export function marked(text: string, matches: Match[][]): Snippet {
	const marks: TextRange[] = [];
	for (const ofWord of matches) for (const match of ofWord) marks.push(...match.marks);
	return { text, marks: merged(marks) };
}

/** A row shows the title already, so a heading that repeats it is left out. */
export function matchSection(
	{ text, anchors }: ReadSection,
	title: string,
	matcher: Matcher,
): MatchedSection {
	const heading = title + PASSAGE_BREAK;
	const from = text.startsWith(heading) ? heading.length : 0;
	const matches = matcher.match(text, from, matcher.terms.length === 1 ? CANDIDATES : Infinity);
	return { text, anchors, from, matches };
}

/** Where the whole query stands side by side, or failing that, the places that start at one of its words. */
function placesIn(section: MatchedSection, { query, isTelling }: Matcher): Place[] {
	const all = section.matches;
	const everyWord = [...query.keys()];
	const phrases = sideBySide(section.text, all).slice(0, CANDIDATES);
	if (phrases.length > 0) {
		return phrases.map((match) => ({
			section,
			start: match.start,
			matches: [match],
			words: everyWord,
			isPhrase: true,
		}));
	}
	const present = everyWord.filter((word) => isTelling[word] && all[word]?.length);
	return present
		.flatMap((word) => all[word]?.slice(0, CANDIDATES) ?? [])
		.sort(byStart)
		.map(({ start, end }) => {
			const place: Place = { section, start, matches: [], words: [], isPhrase: false };
			for (const word of present) {
				const next = all[word]?.find((match) => match.start >= start);
				if (!next || next.end > end + SNIPPET_LENGTH) continue;
				place.matches.push(next);
				place.words.push(word);
			}
			return place;
		});
}

/** Between equals whole words win, and then a command or table row over the sentence that mentions it. */
function tieBreak({ section, start, matches, words }: Place): number {
	const { kind } = locate(section, start).passage;
	const startsCommand =
		kind === "code" &&
		/(?:^|\n)(?:\$ |sudo )?$/.test(section.text.slice(Math.max(0, start - CONTEXT), start));
	const isFigure = startsCommand || (kind !== "prose" && words.length > 1);
	return (matches.every(({ end, wordEnd }) => end === wordEnd) ? 0.5 : 0) + (isFigure ? 0.25 : 0);
}

/** Each in turn shows most of what neither the title nor an earlier one does. Longer words count for more. */
function bestPlaces(places: Place[], inTitle: Match[][], query: Query): Place[] {
	const worth = query.map(({ typed }, word) => (inTitle[word]?.length ? 1 : typed.length));
	const tieBreaks = places.map(tieBreak);
	const chosen: Place[] = [];
	while (chosen.length < SHOWN_PLACES) {
		const scores = places.map(({ words }, at) =>
			words.reduce((sum, word) => sum + (worth[word] ?? 0), tieBreaks[at] ?? 0),
		);
		const best = places[scores.indexOf(Math.max(1, ...scores))];
		if (!best) break;
		chosen.push(best);
		for (const word of best.words) worth[word] = 0;
	}
	return chosen;
}

/** The gap between words nearest before `offset`, or without one, a gap outside any number. */
function cutNear(text: string, offset: number): number {
	const start = offset - CONTEXT / 2;
	if (start <= 0) return 0;
	if (offset >= text.length) return text.length;
	const gap = text.slice(start, offset + 1).search(/\s\S*$|-?\d[\d.,]*$/);
	return gap >= 0 ? start + gap : cutBetweenCharacters(text, offset).length;
}

/** What a row that starts at `from` shows for a substitute. Null if that would hide a match. */
function standIn(
	section: MatchedSection,
	[start, end, text]: Substitute,
	from: number,
	matcher: Matcher,
): string | null {
	const isInside = (match: Match): boolean => match.start < end && match.end > start;
	const words = section.matches.flatMap((matches, word) =>
		matcher.isTelling[word] && matches.some(isInside) ? word : [],
	);
	// One that began earlier would push the match out of the row.
	if (words.length === 0) return start >= from ? text : "";
	// With its neighbours, since they can make another word of it, as in `α-helix`.
	const found = matcher.match(
		section.text.charAt(start - 1) + text + section.text.slice(end, end + 2),
	);
	const starts = words.flatMap((word) => found[word]?.[0]?.start ?? []);
	if (starts.length < words.length) return null;
	return start >= from ? text : text.slice(cutNear(text, Math.min(...starts) - CONTEXT));
}

/** Part of a section without TeX or struck words, but for those in which alone a match shows. */
function shownText(section: MatchedSection, from: number, to: number, matcher: Matcher): string {
	let shown = "";
	let at = from;
	for (const substitute of substitutesIn(section, from, to)) {
		const [start, end, text] = substitute;
		const part = section.text.slice(Math.max(start, from), Math.min(end, to));
		const written = text === FOR_STRUCK ? `~~${part}~~` : part;
		shown +=
			section.text.slice(at, start) + (standIn(section, substitute, from, matcher) ?? written);
		at = end;
	}
	return shown + section.text.slice(at, to);
}

/** One line with the text around each match. */
function proseAround(sections: MatchedSection[], places: Place[], matcher: Matcher): string {
	const fragments = sections.flatMap((section) => {
		const matches = places.flatMap((place) => (place.section === section ? place.matches : []));
		const around = matches.map(({ start, end }) => ({
			start: start - CONTEXT,
			end: end + CONTEXT,
		}));
		return merged(around).map(({ start, end }) => ({ section, start, end }));
	});
	let line = "";
	for (const [index, { section, start, end }] of fragments.entries()) {
		const { text, from } = section;
		const cut = Math.max(from, cutNear(text, start));
		const room = index === fragments.length - 1 ? SNIPPET_LENGTH - line.length : 0;
		const to = cutNear(text, Math.max(end, cut + room));
		if (index > 0) line += ` ${ELLIPSIS} `;
		else if (cut > from) line += ELLIPSIS;
		line += runTogether(bridgeSpaces(shownText(section, cut, to, matcher)));
		if (index === fragments.length - 1 && to < text.length) line += ELLIPSIS;
	}
	return line.replace(/…(?: ?…)+/g, ELLIPSIS);
}

/** The line of a figure that holds a match, and the next ones, without their common indent. */
function linesAround(row: string, at: number): string {
	const lineStart = row.slice(0, at).lastIndexOf("\n") + 1;
	const isFarRight = row.slice(lineStart, at).trimStart().length > SNIPPET_LENGTH / 2;
	const lines = row
		.slice(isFarRight ? cutNear(row, at - CONTEXT) : lineStart)
		// Below a line that lost its start, cells would stand under the wrong ones.
		.split("\n", isFarRight ? 1 : FIGURE_LINES)
		.filter((line) => line.trim());
	const indent = Math.min(...lines.map((line) => line.search(/\S/)));
	const shown = lines.map((line) => {
		const cut = cutBetweenCharacters(line, indent + SNIPPET_LENGTH);
		return cut.slice(indent) + (cut === line ? "" : ELLIPSIS);
	});
	return (isFarRight ? ELLIPSIS : "") + shown.join("\n");
}

/** The best of the matches in some sections of one entry, and where it lies. Null if they have none. */
export function snippetOf(
	sections: MatchedSection[],
	inTitle: Match[][],
	matcher: Matcher,
): { snippet: Snippet; passage: Passage } | null {
	const places = sections.flatMap((section) => placesIn(section, matcher));
	const phrases = places.filter(({ isPhrase }) => isPhrase);
	const chosen = bestPlaces(phrases.length > 0 ? phrases : places, inTitle, matcher.query);
	const [best] = chosen;
	if (!best) return null;
	const { passage, start, end } = locate(best.section, best.start);
	if (passage.kind !== "prose") {
		const row = shownText(best.section, start, end, matcher);
		const fromMatch = shownText(best.section, best.start, end, matcher);
		const around = linesAround(row, row.length - fromMatch.length);
		const lines = passage.kind === "table" ? around.replace(/\t +/g, "\t") : around;
		const snippet = marked(lines, matcher.match(lines));
		if (passage.kind === "formula") snippet.tex = best.section.text.slice(start, end);
		return { snippet, passage };
	}
	const [first = best] = chosen.sort(
		(a, b) => sections.indexOf(a.section) - sections.indexOf(b.section) || a.start - b.start,
	);
	const line = proseAround(sections, chosen, matcher);
	return {
		snippet: marked(withPlainSpaces(line), matcher.match(line)),
		passage: { ...locate(first.section, first.start).passage, kind: "prose" },
	};
}
