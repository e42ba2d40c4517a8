import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useDraftRecovery } from "@/hooks/use-draft-recovery";
import { useHousekeeping } from "@/hooks/use-housekeeping";
import { useMediaRecovery } from "@/hooks/use-media-recovery";
import { useTheme } from "@/theme/use-theme";
import { COVERING } from "./covering";

export function ScreenStack(): ReactNode {
	useHousekeeping();
	useMediaRecovery();
	useDraftRecovery();
	const { colors } = useTheme();
	return (
		<Stack
			screenLayout={COVERING.layout}
			screenOptions={{
				presentation: COVERING.presentation,
				headerShown: false,
				contentStyle: { backgroundColor: colors.page },
			}}
		/>
	);
}
