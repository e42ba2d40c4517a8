import { useRef } from "react";
import type { GestureResponderEvent, PressableProps } from "react-native";
import { SPACE } from "@/theme/sizes";

/** A press that went nowhere. A browser also reports one at the end of a swipe or a selection. */
export function useStillPress(
	onPress: (event: GestureResponderEvent) => void,
): Pick<PressableProps, "onPointerDown" | "onPress"> {
	const startX = useRef(Number.NaN);
	return {
		onPointerDown({ nativeEvent }) {
			startX.current = nativeEvent.pageX;
		},
		onPress(event) {
			const hasMoved =
				!Number.isNaN(startX.current) &&
				Math.abs(event.nativeEvent.pageX - startX.current) > SPACE.lg;
			startX.current = Number.NaN;
			if (!hasMoved) onPress(event);
		},
	};
}
