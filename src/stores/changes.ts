/** Told which entry changed, or null when it could be any of them, or the settings. */
type ChangeListener = (entryId: string | null, kind?: "added") => void;

export interface ChangeFeed {
	/** Returns the function that unsubscribes. */
	subscribe(listener: ChangeListener): () => void;
	/** Called by an action after its transaction has committed, with "added" for new entries. */
	announce: ChangeListener;
}

export function createChangeFeed(): ChangeFeed {
	const listeners = new Set<ChangeListener>();
	return {
		subscribe(listener) {
			listeners.add(listener);
			return () => {
				listeners.delete(listener);
			};
		},
		announce(...change) {
			for (const listener of [...listeners]) listener(...change);
		},
	};
}
