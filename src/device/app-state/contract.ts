export interface SteadyClock {
	/** Milliseconds that ignore changes to the date. In a browser they may stand still during sleep. */
	steadyNow(): number;
}

export type Presence = "here" | "away" | "prompting";

export interface AppPresence extends SteadyClock {
	/** Reports each departure and return, until the returned function is called. */
	watch(listener: (presence: Presence) => void): () => void;
}
