import type { Query, Term } from "./query";
import { pairsOf, SHORT_PREFIX, SIGNS } from "./tokens";

// FTS5 expressions. Folded text holds no quote, so nothing that is typed can become syntax.

function isShort({ text, unspaced }: Term): boolean {
	return [...text].length <= (unspaced ? 1 : SHORT_PREFIX);
}

function anywhere(term: Term, sign = ""): string {
	if (isShort(term)) return `"${sign}${SIGNS.prefix}${term.text}"`;
	return term.unspaced
		? `"${sign}${pairsOf(term.text).join(` ${sign}`)}"`
		: `"${sign}${term.text}"*`;
}

function inLabels(term: Term): string {
	return anywhere(term, SIGNS.label);
}

function asSubject(term: Term): string {
	if (isShort(term)) return anywhere(term);
	if (!term.unspaced) return anywhere(term, SIGNS.subject);
	return `(${anywhere(term)} AND "${SIGNS.subject}${pairsOf(term.text)[0]}")`;
}

function combine(query: Query, operator: "AND" | "OR", express: (term: Term) => string): string {
	const words = query.map((word) => {
		const parts = word.parts.map((part) => express(part)).join(" AND ");
		return parts ? `(${express(word)} OR (${parts}))` : express(word);
	});
	return `(${words.join(` ${operator} `)})`;
}

/**
 * The matches of a query in tiers, best first, with each entry in one: every word in its title or
 * tags; some there; every word a subject of its text; and the rest.
 */
export function tiersOf(query: Query): string[] {
	const matching = combine(query, "AND", anywhere);
	const allInLabels = combine(query, "AND", inLabels);
	const someInLabels = combine(query, "OR", inLabels);
	const subjects = combine(query, "AND", asSubject);
	return [
		allInLabels,
		...(query.length > 1 ? [`(${matching} AND ${someInLabels}) NOT ${allInLabels}`] : []),
		`${subjects} NOT ${someInLabels}`,
		...(subjects === matching ? [] : [`${matching} NOT (${someInLabels} OR ${subjects})`]),
	];
}
