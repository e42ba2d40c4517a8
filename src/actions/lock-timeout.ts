import type { AppPresence } from "@/src/device/app-state/contract";

/** How long a picker, share sheet or permission prompt may keep the owner outside the app. */
const PROMPT_GRACE_SEC = 300;
/** Phones nudge their clocks by a moment when they check the time. */
const CLOCK_DRIFT_MS = 2000;

/** One stay outside the app, by both clocks: the date can be set, and the steady one sleeps. */
export interface Absence {
	byDateMs: number;
	steadyMs: number;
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
	return presence.watch((state) => {
		const date = now().getTime();
		const steady = presence.steadyNow();
		if (state !== "here") {
			left ??= { date, steady, prompted: state === "prompting" };
			onLeave();
		} else if (left) {
			const { prompted } = left;
			const absence = { byDateMs: date - left.date, steadyMs: steady - left.steady, prompted };
			left = null;
			onReturn(absence);
		}
	});
}

export function mustLockAfter(absence: Absence, timeoutSec: number): boolean {
	const clockSetBack = absence.byDateMs < absence.steadyMs - CLOCK_DRIFT_MS;
	const allowedSec = absence.prompted ? PROMPT_GRACE_SEC : timeoutSec;
	return clockSetBack || Math.max(absence.byDateMs, absence.steadyMs) >= allowedSec * 1000;
}
