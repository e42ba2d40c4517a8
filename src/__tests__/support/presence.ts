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
