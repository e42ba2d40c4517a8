import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useHousekeeping } from "@/hooks/use-housekeeping";
import { useTheme } from "@/theme/use-theme";

export function ScreenStack(): ReactNode {
	useHousekeeping();
	const { colors } = useTheme();
	return (
		<Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />
	);
}
