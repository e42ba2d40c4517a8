import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useHousekeeping, useRecognition } from "@/hooks/use-housekeeping";
import { useTheme } from "@/theme/use-theme";
import { COVERING } from "./covering";
import { useDraftRecovery, useMediaRecovery } from "./use-recovery";

export function ScreenStack(): ReactNode {
	useHousekeeping();
	useRecognition();
	useMediaRecovery();
	useDraftRecovery();
	const { colors } = useTheme();
	return (
		<Stack
			screenLayout={COVERING.layout}
			screenOptions={{
				presentation: COVERING.presentation,
				headerShown: false,
				// From iOS 26 a swipe anywhere goes back, and takes the drag from tables and sliders.
				fullScreenGestureEnabled: false,
				contentStyle: { backgroundColor: colors.page },
			}}
		/>
	);
}
