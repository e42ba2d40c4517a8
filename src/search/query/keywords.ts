import { stopwords as chineseStopWords } from "@orama/stopwords/mandarin";
import type { Sql } from "@/src/device/db/contract";
import { countMatches } from "../index/read";
import { tokensOf } from "../text/tokens";
import { isInSequence, type Word, wordsOf } from "../text/words";
import { asToken } from "./expression";
import { isStopWord, type Language } from "./language";
import type { Query, QueryWord, Term } from "./parse";
import { readHalves, readSpellings, type Spellings } from "./spellings";

const MOST_KEYWORDS = 24;
/** A longer one, such as "through", still tells some entries apart. */
const SHORT_STOP_WORD = 4;
/** A word that is in this many sections is common. */
const COMMON_FROM = 1000;
/** With fewer, questions find their answers less often. */
const ENOUGH_KEYWORDS = 6;

/** A word of the query, or a pair of characters of a run, that a close match may have or lack. */
export interface Keyword {
	typed: string;
	token: string;
	match: "whole" | "run";
	spellings: Spellings;
	/** Ways to write it as several tokens side by side: `5 kg` for `5kg`. */
	phrases: Term[][];
}

function keywordOf(typed: string, tokens: string[], match: Keyword["match"]): Keyword {
	const spellings = new Map(tokens.map((token) => [token, 1]));
	return { typed, token: tokens[0] ?? "", match, spellings, phrases: [] };
}

function keywordsIn(text: string, word: Word): Keyword[] {
	const typed = text.slice(word.starts[0], word.ends.at(-1));
	const tokens = tokensOf(word);
	if (word.kind === "run") {
		return (tokens.length > 0 ? tokens : [word.text]).map((pair) => {
			const at = word.text.indexOf(pair);
			return keywordOf(text.slice(word.starts[at], word.ends[at + pair.length - 1]), [pair], "run");
		});
	}
	const parts = [0, ...word.joints]
		.map((start, at) => word.text.slice(start, word.joints[at]))
		.filter(({ length }) => length > 1);
	if (parts.length < 2) return [keywordOf(typed, tokens, "whole")];
	return parts.map((part) => keywordOf(part, [part, word.text], "whole"));
}

/** What holds a number, such as `555-1234` or `5kg`, counts whole or not at all. */
function keywordsOf({ typed, spellings }: QueryWord): Keyword[] {
	const words = wordsOf(typed).filter(isInSequence);
	if (!words.some(({ text }) => /\d/.test(text))) {
		return words.flatMap((word) => keywordsIn(typed, word));
	}
	const tokens = spellings.flatMap(([first, second]) => (first && !second ? first.text : []));
	const phrases = spellings
		.filter(({ length }) => length > 1)
		.map((terms) => terms.map((term): Term => ({ ...term, match: "whole" })));
	return [{ ...keywordOf(typed, tokens, "whole"), token: tokens[0] ?? typed, phrases }];
}

/** A word in hiragana that opens a question, unless it is "this", "that" or "which". */
const TOPIC = /^(?![こそあど][のれこう]|.んな|いつ|なに|なぜ)[ぁ-ゖ]{2,6}?(?=[はのをが])/;

/** But for the topic, hiragana among other words are the endings and particles of Japanese. */
function withoutGrammar(query: Query, languages: Language[]): Keyword[] {
	const keywords = query.flatMap(keywordsOf);
	const topic = TOPIC.exec(query[0]?.typed ?? "")?.[0];
	const others = keywords.filter(
		({ typed }) => !/^[ぁ-ゖ]+$/.test(typed) || topic?.includes(typed),
	);
	return (others.length > 0 ? others : keywords).filter(
		({ typed }) =>
			!chineseStopWords.includes(typed) &&
			!languages.some((language) => isStopWord(typed, language)),
	);
}

/** Beside enough rarer words, a common one tells as little as a stop word, and costs most to read. */
async function withoutCommon(sql: Sql, keywords: Keyword[]): Promise<Keyword[]> {
	if (keywords.length <= ENOUGH_KEYWORDS) return keywords;
	const tokens = keywords.map(({ token }) => asToken(token));
	const counts = await countMatches(sql, tokens, COMMON_FROM);
	const rareCount = counts.filter((count) => count > 0 && count < COMMON_FROM).length;
	const spare = keywords
		.filter((_, at) => counts[at] === COMMON_FROM)
		.sort((a, b) => b.token.length - a.token.length)
		.slice(Math.max(0, ENOUGH_KEYWORDS - rareCount));
	return keywords.filter((keyword) => !spare.includes(keyword));
}

/** The query's words that tell entries apart, each with the spellings that the library has for it. */
export async function readKeywords(
	sql: Sql,
	query: Query,
	languages: Language[],
): Promise<Keyword[]> {
	// Some groups of `020 7946 0958` are no close match of it.
	if (query.every(({ typed }) => /^[\d$%.,:/'-]+$/.test(typed))) return [];
	const telling = withoutGrammar(query, languages);
	const distinct = new Map(telling.map((keyword) => [keyword.token, keyword]));
	const keywords: Keyword[] = [];
	for (const keyword of await withoutCommon(sql, [...distinct.values()].slice(0, MOST_KEYWORDS))) {
		const others = await readSpellings(sql, keyword.token, languages);
		// "Wiht" tells no more than "with", which has more uses to read than all else together.
		const useful = [...others].filter(
			([term]) =>
				term.length > SHORT_STOP_WORD || !languages.some(({ stopWords }) => stopWords.has(term)),
		);
		if (useful.length === 0 && others.size > 0) continue;
		const halves = useful.length > 0 ? [] : await readHalves(sql, keyword.token);
		if (halves.length > 0) keywords.push(...halves.map((half) => keywordOf(half, [half], "whole")));
		else keywords.push({ ...keyword, spellings: new Map([...useful, ...keyword.spellings]) });
	}
	return keywords;
}
