import type { AppPresence } from "@/src/device/app-state/contract";

/** How long an open picker or permission prompt may keep the owner outside the app. */
const PROMPT_GRACE_SEC = 300;
/** Android gives the answer of a prompt a moment before it brings the app back. */
const RETURN_DELAY_MS = 2000;
/** Phones nudge their clocks by a moment when they check the time. */
const CLOCK_DRIFT_MS = 2000;
const DATE_WATCH_MS = 1000;

/** One stay outside the app, by both clocks: the date can be set, and a browser's steady one sleeps. */
export interface Absence {
	byDateMs: number;
	steadyMs: number;
	/** How far the date went back from the latest that was seen. */
	setBackMs: number;
	prompted: boolean;
}

interface AbsenceListener {
	onLeave(): void;
	onReturn(absence: Absence): void;
}

/** Returns the function that stops watching. */
export function watchAbsences(
	presence: AppPresence,
	now: () => Date,
	{ onLeave, onReturn }: AbsenceListener,
): () => void {
	let left: { date: number; steady: number; prompted: boolean } | null = null;
	let latestDate = 0;
	let dateWatch: ReturnType<typeof setInterval> | undefined;

	function readDate(): number {
		const date = now().getTime();
		latestDate = left ? Math.max(latestDate, date) : date;
		return date;
	}

	const stop = presence.watch((state) => {
		const date = readDate();
		const steady = presence.steadyNow();
		clearInterval(dateWatch);
		if (state !== "here") {
			left ??= { date, steady, prompted: state === "prompting" };
			// A hidden tab runs again as the computer wakes, and so sees the date before it can be set.
			dateWatch = setInterval(readDate, DATE_WATCH_MS);
			onLeave();
		} else if (left) {
			const absence = {
				byDateMs: date - left.date,
				steadyMs: steady - left.steady,
				setBackMs: latestDate - date,
				prompted: left.prompted && presence.sincePromptMs() < RETURN_DELAY_MS,
			};
			left = null;
			onReturn(absence);
		}
	});
	return () => {
		clearInterval(dateWatch);
		stop();
	};
}

export function mustLockAfter(absence: Absence, timeoutSec: number): boolean {
	const clockSetBack =
		Math.max(absence.setBackMs, absence.steadyMs - absence.byDateMs) > CLOCK_DRIFT_MS;
	const allowedSec = absence.prompted ? PROMPT_GRACE_SEC : timeoutSec;
	return clockSetBack || Math.max(absence.byDateMs, absence.steadyMs) >= allowedSec * 1000;
}
