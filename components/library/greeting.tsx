import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { formatCount } from "@/src/utils/format";
import { SPACE } from "@/theme/sizes";

function partOfDay(hour: number): string {
	if (hour < 4 || hour >= 18) return "evening";
	return hour < 12 ? "morning" : "afternoon";
}

export function Greeting({ count }: { count: number }): ReactNode {
	return (
		<View style={styles.greeting}>
			<Text role="heading" variant="header" centered>
				Good {partOfDay(new Date().getHours())}
			</Text>
			<Text variant="small" tone="quiet" centered>
				{formatCount(count, "entry", "entries")}, encrypted on this device
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	greeting: { gap: 2, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xl },
});
