import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import { BackHandler, type View } from "react-native";

/** Closes the top overlay on Android's Back. The ref goes on its panel. */
export function useModalKeys(active: boolean, onClose: () => void): RefObject<View | null> {
	const close = useEffectEvent(onClose);
	useEffect(() => {
		if (!active) return;
		const listener = BackHandler.addEventListener("hardwareBackPress", () => {
			close();
			return true;
		});
		return () => listener.remove();
	}, [active]);
	return useRef<View>(null);
}
