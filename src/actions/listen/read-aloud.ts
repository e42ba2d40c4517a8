import type { Speech, Voice } from "@/src/device/speech/contract";
import { NO_VOICE, voiceFor } from "./voices";

/** Android refuses over 4,000 characters. A longer sentence is cut at a space if it has one. */
const SPEAKABLE_PIECES = /[\s\S]{1,3000}(?=\s|$)|[\s\S]{1,3000}(?![\udc00-\udfff])/g;
const START_LIMIT_MS = 10_000;
const VOICE_FAILED = "The voice did not answer. Try again, or choose another in Settings.";

export interface Narration<Sentence> {
	playing: boolean;
	rate: number;
	/** The sentence to highlight. */
	spoken: Sentence | null;
	problem: string | null;
}

export interface Narrator {
	play(): void;
	pause(): void;
	skip(step: 1 | -1): void;
	setRate(rate: number): void;
}

interface Reading<Sentence> {
	/** Drawn on only as far as the reading has come, so a long text starts at once. */
	sentences: Iterable<Sentence>;
	/** What stands before the first of them, the nearest first. */
	earlier?: Iterable<Sentence>;
	voices: Voice[];
	voiceId: string | null;
	rate: number;
	onChange(narration: Narration<Sentence>): void;
}

/** Speaks one sentence at a time. Android cannot pause, so pausing stops and remembers the place. */
export function createNarrator<Sentence extends { text: string }>(
	speech: Speech,
	{ sentences, earlier = [], voices, voiceId, rate, onChange }: Reading<Sentence>,
): Narrator {
	const upcoming = sentences[Symbol.iterator]();
	const passed = earlier[Symbol.iterator]();
	const reached = new Map<number, Sentence | undefined>();
	let position = 0;
	let narration: Narration<Sentence> = { playing: false, rate, spoken: null, problem: null };
	/** Engines report on an utterance after it was stopped; only the current one is heard. */
	let currentUtterance: symbol | null = null;
	let watchdog: ReturnType<typeof setTimeout> | undefined;

	function update(change: Partial<Narration<Sentence>>): void {
		narration = { ...narration, ...change };
		onChange(narration);
	}

	function sentenceAt(index: number): Sentence | undefined {
		if (!reached.has(index)) reached.set(index, (index < 0 ? passed : upcoming).next().value);
		return reached.get(index);
	}

	function silence(): void {
		clearTimeout(watchdog);
		if (!currentUtterance) return;
		currentUtterance = null;
		speech.stop();
	}

	function halt(change: Partial<Narration<Sentence>> = {}): void {
		silence();
		update({ playing: false, ...change });
	}

	function speakSentence(): void {
		const sentence = sentenceAt(position);
		if (sentence) {
			speakPieces(sentence, sentence.text.match(SPEAKABLE_PIECES) ?? []);
			return;
		}
		const problem = position === 0 ? "There is no text here to read aloud." : null;
		position = 0;
		halt({ spoken: null, problem });
	}

	function speakPieces(sentence: Sentence, [text, ...rest]: string[]): void {
		if (text === undefined) {
			position += 1;
			speakSentence();
			return;
		}
		const voice = voiceFor(text, voices, voiceId);
		if (!voice) {
			halt({ problem: NO_VOICE });
			return;
		}
		const utterance = Symbol();
		currentUtterance = utterance;
		watchdog = setTimeout(() => halt({ problem: VOICE_FAILED }), START_LIMIT_MS);
		speech.speak({
			text,
			voiceId: voice.id,
			rate: narration.rate,
			onStart() {
				if (utterance !== currentUtterance) return;
				clearTimeout(watchdog);
				update({ spoken: sentence });
			},
			onEnd(outcome) {
				if (utterance !== currentUtterance) return;
				clearTimeout(watchdog);
				currentUtterance = null;
				if (outcome === "done") speakPieces(sentence, rest);
				else halt({ problem: outcome === "failed" ? VOICE_FAILED : null });
			},
		});
	}

	function play(): void {
		silence();
		update({ playing: true, problem: null });
		speakSentence();
	}

	return {
		play,
		pause: () => halt(),
		skip(step) {
			const target = step < 0 && !sentenceAt(position - 1) ? position : position + step;
			const sentence = sentenceAt(target);
			if (!sentence) return;
			position = target;
			if (narration.playing) play();
			else update({ spoken: sentence });
		},
		setRate(rate) {
			update({ rate });
			if (narration.playing) play();
		},
	};
}
