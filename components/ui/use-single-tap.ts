import { NavigationContext } from "expo-router/react-navigation";
import { useContext, useId } from "react";
import type { GestureResponderEvent } from "react-native";
import { DOUBLE_TAP } from "@/theme/sizes";

type PressHandler = (event: GestureResponderEvent) => void;

interface Tap {
	control: string;
	x: number;
	y: number;
	time: number;
}

let lastTap: Tap | null = null;

/** Null for a key or a screen reader, whose presses have no place. */
function tapOf(event: GestureResponderEvent | undefined, control: string): Tap | null {
	if (!event?.nativeEvent?.pageX) return null;
	const { pageX, pageY, timestamp } = event.nativeEvent;
	// The finger's own time, since the first tap's work may have delayed this one.
	return { control, x: pageX, y: pageY, time: timestamp ?? event.timeStamp };
}

function isSecondTap(first: Tap, second: Tap): boolean {
	return (
		Math.abs(second.time - first.time) < DOUBLE_TAP.ms &&
		Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP.distance
	);
}

function admit(tap: Tap | null): boolean {
	if (tap && lastTap && tap.control !== lastTap.control && isSecondTap(lastTap, tap)) return false;
	lastTap = tap;
	return true;
}

/**
 * Drops the second tap of a double tap when another control has come under the finger, or when the
 * first has left the screen. A control that takes another `label` counts as another.
 */
export function useSingleTap(onPress: PressHandler | null | undefined, label = ""): PressHandler {
	const id = useId();
	const screen = useContext(NavigationContext);
	return (event) => {
		if (screen?.isFocused() !== false && admit(tapOf(event, id + label))) onPress?.(event);
	};
}
