import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { announce } from "@/components/ui/toast";
import { SIZE } from "@/theme/sizes";

const SLOWEST = 0.5;
const FASTEST = 2;
const STEP = 0.25;

interface SpeedStepperProps {
	rate: number;
	onChange: (rate: number) => void;
}

function formatRate(rate: number): string {
	return `${Number.isInteger(rate) ? rate.toFixed(1) : rate}×`;
}

export function SpeedStepper({ rate, onChange }: SpeedStepperProps): ReactNode {
	function stepTo(next: number): void {
		onChange(next);
		announce(`Speed ${formatRate(next)}`);
	}
	return (
		<View role="group" aria-label="Speed" style={styles.stepper}>
			<IconButton
				icon="minus"
				label="Read slower"
				disabled={rate <= SLOWEST}
				onPress={() => stepTo(rate - STEP)}
			/>
			<Text variant="strong" centered style={styles.rate}>
				{formatRate(rate)}
			</Text>
			<IconButton
				icon="plus"
				label="Read faster"
				disabled={rate >= FASTEST}
				onPress={() => stepTo(rate + STEP)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	stepper: { flexDirection: "row", alignItems: "center" },
	rate: { minWidth: SIZE.control, fontVariant: ["tabular-nums"] },
});
