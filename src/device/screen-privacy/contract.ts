export interface ScreenPrivacy {
	/** Keeps the screen's content out of the app switcher, or lets it show again. */
	setShielded(shielded: boolean): Promise<void>;
}
