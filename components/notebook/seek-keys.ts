import type { KeyboardEvent } from "react";
import { Platform } from "react-native";

const STEP_MS = 5000;
const LEAP_MS = 30_000;
const MOVES: Record<string, number> = {
	ArrowRight: STEP_MS,
	ArrowUp: STEP_MS,
	ArrowLeft: -STEP_MS,
	ArrowDown: -STEP_MS,
	PageUp: LEAP_MS,
	PageDown: -LEAP_MS,
	Home: Number.NEGATIVE_INFINITY,
	End: Number.POSITIVE_INFINITY,
};

interface KeyProps {
	tabIndex?: 0;
	onKeyDown?: (event: KeyboardEvent) => void;
}

/** The keys of a seek bar. A phone's slider has its own, and the browser's has none. */
export function seekKeys(
	positionMs: number,
	durationMs: number,
	seek: (ms: number) => void,
): KeyProps {
	if (Platform.OS !== "web") return {};
	return {
		tabIndex: 0,
		onKeyDown(event) {
			const move = MOVES[event.key];
			if (move === undefined || event.altKey || event.metaKey) return;
			event.preventDefault();
			seek(Math.min(durationMs, Math.max(0, positionMs + move)));
		},
	};
}
