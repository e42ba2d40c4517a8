import { isPause, type Steps } from "@/src/utils/steps";

/** Scripts in which no space marks the end of a word, so each character counts as one. */
const UNSPACED = String.raw`[\u0e00-\u109f\u1780-\u17ff\u3041-\u30fa\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{3ffff}]`;
const RAISED_DIGIT = "[⁰¹²³⁴-⁹₀-₉]";
const INVISIBLE = String.raw`[\0\u00ad\u200b\u2060\ufeff]`;
// Unicode properties are slow on the phone, so ASCII never reaches them.
const LETTER = String.raw`[A-Za-z\d]|${INVISIBLE}|(?![\0-\x7f]|${UNSPACED}|${RAISED_DIGIT})[\p{L}\p{N}\p{M}]`;
const WORD = String.raw`(?:${LETTER}|[.,](?<=\d.)(?=\d)){1,200}|${UNSPACED}|${RAISED_DIGIT}{1,200}`;
const NEXT_WORD = new RegExp(String.raw`[\s!-/:-@[-\x60{-~]{0,200}(?:(${WORD})|[^])`, "uy");
const INVISIBLES = new RegExp(INVISIBLE, "g");
const TWO_LETTERS = new RegExp(`^(?:${LETTER}){2}$`, "u");

/** More ways than this to piece one word together arise only in text such as "aaaa". */
const MOST_WAYS = 8;

/** Gives a text's words one by one, without case or letter style: "" for other signs, then null. */
export function wordReader(text: string): () => string | null {
	let at = 0;
	return () => {
		NEXT_WORD.lastIndex = at;
		const found = NEXT_WORD.exec(text);
		if (!found) return null;
		at = NEXT_WORD.lastIndex;
		const word = found[1] ?? "";
		const plain = /[^ -~]/.test(word) ? word.replace(INVISIBLES, "").normalize("NFKD") : word;
		return plain.toUpperCase();
	};
}

/** Whether two texts need a space between them to stay two words. */
export const wouldFuse = (left: string, right: string): boolean =>
	TWO_LETTERS.test(left.slice(-1) + right.charAt(0));

/**
 * The check that every clean-up answers to: each word and number of `before` is in `after`, in
 * order, and has run into no other. A word may come apart, as "106" does into 10⁶.
 */
export function* keepsWords(before: string, after: string): Steps<boolean> {
	const nextWanted = wordReader(before);
	const nextFound = wordReader(after);
	let count = 0;
	for (let word = nextWanted(); word !== null; word = nextWanted()) {
		if (isPause(count++)) yield;
		/** What is left of the word, for each way in which its start has been found. */
		let rests: string[] = [];
		while (word !== "" && !rests.includes("")) {
			if (isPause(count++)) yield;
			const found = nextFound();
			if (found === null) return false;
			if (found === word) break;
			const shorter = [...rests, word]
				.filter((rest) => found !== "" && rest.startsWith(found))
				.map((rest) => rest.slice(found.length).replace(/^[.,]/, ""));
			rests = [...shorter, ...rests].slice(0, MOST_WAYS);
		}
	}
	return true;
}
