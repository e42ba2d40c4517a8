export interface Settings {
	lockEnabled: boolean;
	biometricEnabled: boolean;
	/** A salted hash. */
	pinHash: string | null;
	lockTimeoutSec: 0 | 60 | 300;
	/** From 0.5 to 2. */
	ttsRate: number;
	ttsVoiceId: string | null;
	failedPinCount: number;
	failedBiometricCount: number;
	/** The wait left before another PIN may be tried. A date could be beaten by setting the clock. */
	lockoutRemainingMs: number;
	/** How long the phone had been on when that wait was stored. Null in a browser. */
	lockoutUptimeMs: number | null;
	/** The notebook of a recording in progress, so that it can be recovered after a crash. */
	recordingEntryId: string | null;
}
