export interface SteadyClock {
	/** Milliseconds that ignore changes to the date. In a browser they may stand still during sleep. */
	steadyNow(): number;
	/** Whether it counts from the device's start, and so runs on while the app is closed. */
	countsFromBoot: boolean;
}

export type Presence = "here" | "away" | "prompting";

export interface AppPresence extends SteadyClock {
	/** Reports each departure and return, until the returned function is called. */
	watch(listener: (presence: Presence) => void): () => void;
	/** The time since the last picker or permission prompt closed, and 0 while one is open. */
	sincePromptMs(): number;
}
