export interface Voice {
	id: string;
	name: string;
	/** A tag such as `en-GB`. */
	language: string;
}

export interface Utterance {
	text: string;
	voiceId: string;
	/** A multiple of normal speed. */
	rate: number;
	onStart(): void;
	onEnd(outcome: "done" | "stopped" | "failed"): void;
}

export interface Speech {
	/** The voices that speak on the device, as far as the platform tells, the best first. */
	voices(): Promise<Voice[]>;
	/** An engine may drop an utterance without calling back at all. */
	speak(utterance: Utterance): void;
	stop(): void;
}
