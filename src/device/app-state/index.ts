import { requireOptionalNativeModule } from "expo";
import { AppState } from "react-native";
import type { AppPresence } from "./contract";
import { isPrompting } from "./prompts";

/** From modules/steady-clock, since `performance` stops while a phone sleeps. A browser has no other. */
const clock = requireOptionalNativeModule<{ now(): number }>("SteadyClock");

/** Also serves the browser, where react-native-web reports a hidden tab as "background". */
export const appPresence: AppPresence = {
	steadyNow: () => (clock ?? performance).now(),

	watch(listener) {
		// "inactive" is no departure: iOS reports it during Face ID and for the control centre.
		const subscription = AppState.addEventListener("change", (state) => {
			if (state === "active") listener("here");
			if (state === "background") listener(isPrompting() ? "prompting" : "away");
		});
		return () => subscription.remove();
	},
};
