import { runTogether } from "@/src/markdown/preview";
import type { TextRange } from "@/src/types/text-range";
import { cutBetweenCharacters } from "@/src/utils/text";
import { bridgeSpaces, withPlainSpaces } from "../text/fold";
import { locate, PASSAGE_BREAK, type Passage, type Section } from "../text/passages";
import { type Match, type Matcher, merged, sideBySide, tellingWords } from "./matches";

/** Text with the matched characters marked. */
export interface Snippet {
	text: string;
	marks: TextRange[];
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

/** Matches that lie close together, and which words of the query they are of. */
interface Place {
	section: Section;
	matches: Match[];
	words: number[];
}

const isWhole = ({ end, wordEnd }: Match): boolean => end === wordEnd;
const startOf = ({ matches }: Place): number => Math.min(...matches.map(({ start }) => start));

export function marked(text: string, matcher: Matcher): Snippet {
	const matches = matcher.match(text).flat();
	return { text, marks: merged(matches.flatMap(({ marks }) => marks)) };
}

/** The places where the whole query stands side by side, and those that start at one of its words. */
function placesIn(
	section: Section,
	from: number,
	matcher: Matcher,
): { phrases: Place[]; others: Place[] } {
	const { query } = matcher;
	const all = matcher
		.match(section.text, query.length > 1 ? Infinity : CANDIDATES)
		.map((matches) => matches.filter(({ start }) => start >= from));
	const everyWord = query.map((_, word) => word);
	const phrases = sideBySide(section.text, all).slice(0, CANDIDATES);
	if (phrases.length > 0) {
		return {
			phrases: phrases.map((match) => ({ section, matches: [match], words: everyWord })),
			others: [],
		};
	}
	const isTelling = tellingWords(query);
	const telling = all.map((matches, word) => (isTelling[word] ? matches : []));
	const others = telling
		.flatMap((matches) => matches.slice(0, CANDIDATES))
		.map((first) => {
			const near = telling.map((matches) =>
				matches.find(({ start, end }) => start >= first.start && end <= first.end + SNIPPET_LENGTH),
			);
			const words = everyWord.filter((word) => near[word]);
			return { section, matches: near.filter((match) => match !== undefined), words };
		});
	return { phrases: [], others: others.sort((a, b) => startOf(a) - startOf(b)) };
}

/** Each in turn shows most of what is not shown yet. Longer words count for more, and whole ones. */
function bestPlaces(places: Place[], matcher: Matcher): Place[] {
	const worth = matcher.query.map(({ typed }) => typed.length);
	const chosen: Place[] = [];
	while (chosen.length < SHOWN_PLACES) {
		const scores = places.map(({ words, matches }) => {
			const letters = words.reduce((sum, word) => sum + (worth[word] ?? 0), 0);
			return letters && letters + (matches.every(isWhole) ? 0.5 : 0);
		});
		const best = places[scores.indexOf(Math.max(0.5, ...scores))];
		if (!best) break;
		chosen.push(best);
		for (const word of best.words) worth[word] = 0;
	}
	return chosen;
}

/** The gap between words nearest before `offset`, or without one, a gap between characters. */
function cutNear(text: string, offset: number): number {
	const start = offset - CONTEXT / 2;
	if (start <= 0) return 0;
	if (offset >= text.length) return text.length;
	const gap = text.slice(start, offset + 1).search(/\s\S*$/);
	return gap >= 0 ? start + gap : cutBetweenCharacters(text, offset).length;
}

/** One line with the text around each match. */
function proseAround(sections: Section[], places: Place[], from: number): string {
	const fragments = sections.flatMap((section, index) => {
		const matches = places.flatMap((place) => (place.section === section ? place.matches : []));
		const around = matches.map(({ start, end }) => ({
			start: start - CONTEXT,
			end: end + CONTEXT,
		}));
		return merged(around).map((range) => ({
			...range,
			text: section.text,
			first: index ? 0 : from,
		}));
	});
	let line = "";
	for (const [index, { text, first, start, end }] of fragments.entries()) {
		const cut = Math.max(first, cutNear(text, start));
		const room = index === fragments.length - 1 ? SNIPPET_LENGTH - line.length : 0;
		const to = cutNear(text, Math.max(end, cut + room));
		if (index > 0) line += ` ${ELLIPSIS} `;
		else if (cut > first) line += ELLIPSIS;
		line += runTogether(bridgeSpaces(text.slice(cut, to)));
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
		.split("\n", FIGURE_LINES)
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
	sections: Section[],
	title: string,
	matcher: Matcher,
): { snippet: Snippet; passage: Passage } | null {
	// A row shows the title already, so a heading that repeats it is left out.
	const heading = title + PASSAGE_BREAK;
	const from = sections[0]?.text.startsWith(heading) ? heading.length : 0;
	const found = sections.map((section, index) => placesIn(section, index ? 0 : from, matcher));
	const phrases = found.flatMap((places) => places.phrases);
	const candidates = phrases.length > 0 ? phrases : found.flatMap((places) => places.others);
	const chosen = bestPlaces(candidates, matcher);
	const [best] = chosen;
	if (!best) return null;
	const { passage, start, end } = locate(best.section, startOf(best));
	if (passage.kind !== "prose") {
		const lines = linesAround(best.section.text.slice(start, end), startOf(best) - start);
		return { snippet: marked(lines, matcher), passage };
	}
	const [first = best] = chosen.sort(
		(a, b) => sections.indexOf(a.section) - sections.indexOf(b.section) || startOf(a) - startOf(b),
	);
	const { text, marks } = marked(proseAround(sections, chosen, from), matcher);
	return {
		snippet: { text: withPlainSpaces(text), marks },
		passage: { ...locate(first.section, startOf(first)).passage, kind: "prose" },
	};
}
