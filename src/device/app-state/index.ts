import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState, Platform } from "react-native";
import { deviceExtras } from "@/src/device/device-extras";
import { logAs } from "@/src/logger";
import { createSignal } from "@/src/utils/signal";
import type { AppPresence } from "./contract";

const AWAKE_TAG = "long job";

const inputs = createSignal(null);
let openPrompts = 0;
let promptClosedAt = Number.NEGATIVE_INFINITY;

const IS_PHONE = Platform.OS !== "web";

/** `performance` stops while a phone sleeps. A browser has no other clock. */
const steadyNow = (): number => (IS_PHONE ? deviceExtras().sinceBoot() : performance.now());

/** Also serves the browser, where react-native-web reports a hidden tab as "background". */
export const appPresence: AppPresence = {
	steadyNow,
	countsFromBoot: IS_PHONE,
	sincePromptMs: () => (openPrompts > 0 ? 0 : steadyNow() - promptClosedAt),

	watch(listener) {
		// "inactive" is no departure: iOS reports it during Face ID and for the control centre.
		const subscription = AppState.addEventListener("change", (state) => {
			if (state === "active") listener("here");
			if (state === "background") listener(openPrompts > 0 ? "prompting" : "away");
		});
		return () => subscription.remove();
	},
};

/** Runs a picker or permission prompt, so that it does not count as leaving the app. */
export async function whilePrompting<Result>(work: () => Promise<Result>): Promise<Result> {
	openPrompts += 1;
	try {
		return await work();
	} finally {
		openPrompts -= 1;
		promptClosedAt = steadyNow();
	}
}

/** A sleeping screen sends the app to the background, where the system may suspend a long job. */
export async function whileAwake<Result>(work: () => Promise<Result>): Promise<Result> {
	// A browser may refuse, and the job goes on without it.
	const waking = activateKeepAwakeAsync(AWAKE_TAG).catch(logAs("Keep the screen on"));
	try {
		return await work();
	} finally {
		waking.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(logAs("Let the screen sleep"));
	}
}

export const watchOwnerInput = inputs.subscribe;

/** For each touch and key. Idle work stops, so the next request finds the database free. */
export function noteOwnerInput(): void {
	inputs.set(null);
}
