import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTheme } from "@/theme/use-theme";

export function ScreenStack(): ReactNode {
	const { colors } = useTheme();
	return (
		<Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />
	);
}
