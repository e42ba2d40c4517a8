import { stemmer as englishStemmer } from "@orama/stemmers/english";
import { stopwords as englishStopWords } from "@orama/stopwords/english";
import { fold } from "../text/fold";

export interface Language {
	stem(word: string): string;
	/** Folded words such as "the" and "of", which tell no entry from another. */
	stopWords: Set<string>;
	/** The letters of its endings that folding changes, each after what it becomes. */
	accented: [plain: string, letter: string][];
}

type Modules = [Promise<{ stemmer(word: string): string }>, Promise<{ stopwords: string[] }>];

/** By ISO 639 code. Each is loaded at its first use. */
const MODULES: Record<string, () => Modules> = {
	ar: () => [import("@orama/stemmers/arabic"), import("@orama/stopwords/arabic")],
	bg: () => [import("@orama/stemmers/bulgarian"), import("@orama/stopwords/bulgarian")],
	da: () => [import("@orama/stemmers/danish"), import("@orama/stopwords/danish")],
	de: () => [import("@orama/stemmers/german"), import("@orama/stopwords/german")],
	el: () => [import("@orama/stemmers/greek"), import("@orama/stopwords/greek")],
	es: () => [import("@orama/stemmers/spanish"), import("@orama/stopwords/spanish")],
	fi: () => [import("@orama/stemmers/finnish"), import("@orama/stopwords/finnish")],
	fr: () => [import("@orama/stemmers/french"), import("@orama/stopwords/french")],
	ga: () => [import("@orama/stemmers/irish"), import("@orama/stopwords/irish")],
	hi: () => [import("@orama/stemmers/indian"), import("@orama/stopwords/indian")],
	hu: () => [import("@orama/stemmers/hungarian"), import("@orama/stopwords/hungarian")],
	hy: () => [import("@orama/stemmers/armenian"), import("@orama/stopwords/armenian")],
	id: () => [import("@orama/stemmers/indonesian"), import("@orama/stopwords/indonesian")],
	it: () => [import("@orama/stemmers/italian"), import("@orama/stopwords/italian")],
	lt: () => [import("@orama/stemmers/lithuanian"), import("@orama/stopwords/lithuanian")],
	nb: () => [import("@orama/stemmers/norwegian"), import("@orama/stopwords/norwegian")],
	ne: () => [import("@orama/stemmers/nepali"), import("@orama/stopwords/nepali")],
	nl: () => [import("@orama/stemmers/dutch"), import("@orama/stopwords/dutch")],
	pt: () => [import("@orama/stemmers/portuguese"), import("@orama/stopwords/portuguese")],
	ro: () => [import("@orama/stemmers/romanian"), import("@orama/stopwords/romanian")],
	ru: () => [import("@orama/stemmers/russian"), import("@orama/stopwords/russian")],
	sr: () => [import("@orama/stemmers/serbian"), import("@orama/stopwords/serbian")],
	sv: () => [import("@orama/stemmers/swedish"), import("@orama/stopwords/swedish")],
	ta: () => [import("@orama/stemmers/tamil"), import("@orama/stopwords/tamil")],
	tr: () => [import("@orama/stemmers/turkish"), import("@orama/stopwords/turkish")],
	uk: () => [import("@orama/stemmers/ukrainian"), import("@orama/stopwords/ukrainian")],
};

const ACCENTS: Record<string, string> = {
	bg: "й",
	da: "ø",
	es: "áéíó",
	fi: "äö",
	fr: "éè",
	ga: "áíú",
	hu: "áéöőü",
	it: "àò",
	lt: "ąėįų",
	pt: "áãçêõ",
	ro: "ăâţ",
	ru: "й",
	sr: "ćš",
	sv: "ö",
	tr: "ığşü",
	uk: "їй",
};
/** How far from a word's end its accents are tried. */
const ENDING_LENGTH = 5;

function createLanguage(stem: Language["stem"], stopWords: string[], accents = ""): Language {
	return {
		stem,
		stopWords: new Set(stopWords.map((word) => fold(word).text)),
		accented: [...accents].map((letter) => [fold(letter).text, letter]),
	};
}

// The stemmer leaves `fly` as it is, but makes `fli` of `flies`.
export const ENGLISH = createLanguage(
	(word) => englishStemmer(word).replace(/y$/, "i"),
	["a", ...englishStopWords],
);

const loaded = new Map<string, Language>();

/** English, and the language of a BCP 47 tag such as `de-CH` if there is a stemmer for it. */
export async function loadLanguages(tag: string): Promise<Language[]> {
	const code = tag
		.toLowerCase()
		.replace(/[-_].*/, "")
		.replace(/^n[no]$/, "nb");
	const modules = loaded.has(code) ? undefined : MODULES[code]?.();
	if (modules) {
		const [{ stemmer }, { stopwords }] = await Promise.all(modules);
		loaded.set(code, createLanguage(stemmer, stopwords, ACCENTS[code]));
	}
	const language = loaded.get(code);
	return language ? [ENGLISH, language] : [ENGLISH];
}

export function isStopWord(typed: string, { stopWords }: Language): boolean {
	return stopWords.has(fold(typed).text);
}

/**
 * The folded stems that a folded word may have. A stemmer knows `-ación` and `-ый`, but not `-acion`
 * or `-ыи`, so the ending is tried with each accent that it may have lost.
 */
export function stemsOf(word: string, { stem, accented }: Language): string[] {
	if (accented.length === 0) return [stem(word)];
	let spellings = [word.slice(0, -ENDING_LENGTH)];
	for (const letter of word.slice(-ENDING_LENGTH)) {
		const forms = [letter, ...accented.flatMap(([plain, form]) => (plain === letter ? form : []))];
		spellings = spellings.flatMap((start) => forms.map((form) => start + form));
	}
	return [...new Set(spellings.map((spelling) => fold(stem(spelling)).text))];
}
