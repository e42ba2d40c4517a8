/** Each call rejects when the system has nothing to open. */
export interface Links {
	/** Hands a web or mail address to another app. */
	open(address: string): Promise<void>;
	/** Opens the system's settings for this app. */
	openSettings(): Promise<void>;
}
