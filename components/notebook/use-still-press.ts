import { useRef } from "react";
import type { PressableProps } from "react-native";
import { useSingleTap } from "@/components/ui/use-single-tap";
import { SPACE } from "@/theme/sizes";

/** A press that went nowhere. A browser also reports one at the end of a swipe or a selection. */
export function useStillPress(
	onPress: () => void,
): Pick<PressableProps, "onPointerDown" | "onPress"> {
	const startX = useRef(Number.NaN);
	const press = useSingleTap(onPress);
	return {
		onPointerDown({ nativeEvent }) {
			startX.current = nativeEvent.pageX;
		},
		onPress(event) {
			const hasMoved =
				!Number.isNaN(startX.current) &&
				Math.abs(event.nativeEvent.pageX - startX.current) > SPACE.lg;
			startX.current = Number.NaN;
			if (!hasMoved) press(event);
		},
	};
}
