/** A web address and whatever punctuation clings to it. */
export const ADDRESS_RUN = /https?:\/\/[^\s<>"`“”«»，。、；！？「」『』【】《》（）]+/gi;

const OPENERS = "([{";
const CLOSERS = ")]}";
const SENTENCE_PUNCTUATION = ".,;:!?'’*…،؟।";

/** The address in a run: brackets that pair up are its own, and others belong to the sentence. */
export function addressIn(run: string): string {
	let depth = 0;
	let end = run.length;
	for (const { 0: bracket, index } of run.matchAll(/[()[\]{}]/g)) {
		if (OPENERS.includes(bracket)) depth++;
		else if (CLOSERS.includes(bracket) && --depth < 0) {
			end = index;
			break;
		}
	}
	while (SENTENCE_PUNCTUATION.includes(run[end - 1] ?? " ")) end--;
	return run.slice(0, end);
}
