import { AppState } from "react-native";

/** Takes over the phone's app state, and returns the function that changes it. */
export function controlAppState() {
	const listeners = new Set<(state: string) => void>();
	jest.spyOn(AppState, "addEventListener").mockImplementation((event, listener) => {
		if (event === "change") listeners.add(listener);
		return { remove: () => listeners.delete(listener) };
	});
	return (state: "active" | "inactive" | "background") => {
		AppState.currentState = state;
		for (const listener of [...listeners]) listener(state);
	};
}

const startTimer = setTimeout;
afterEach(() => {
	globalThis.setTimeout = startTimer;
});

/** For the rest of a test, holds back timers of `fromMs` or more. Returns the function that runs them. */
export function holdTimers(fromMs = 0) {
	const held: (() => unknown)[] = [];
	globalThis.setTimeout = (work, ms = 0, ...rest) =>
		ms >= fromMs ? held.push(work) : startTimer(work, ms, ...rest);
	return () => Promise.all(held.splice(0).map((work) => work()));
}
