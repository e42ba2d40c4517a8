/** Told which entry changed, or null when it could be any of them, or the settings. */
type ChangeListener = (entryId: string | null) => void;

export interface ChangeFeed {
	/** Returns the function that unsubscribes. */
	subscribe(listener: ChangeListener): () => void;
	/** Called by an action after its transaction has committed. */
	announce(entryId: string | null): void;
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
		announce(entryId) {
			for (const listener of [...listeners]) listener(entryId);
		},
	};
}
