import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { ActionRow, RowGroup, SwitchRow, ValueRow } from "@/components/ui/rows";
import { useLock } from "@/contexts/lock";
import { biometrics } from "@/src/device/biometrics";
import type { Settings } from "@/src/types/settings";
import { SPACE } from "@/theme/sizes";
import { NewPinSheet, PinSheet } from "./pin-sheet";
import { useSaveSettings } from "./use-save-settings";

const TIMEOUTS: [seconds: Settings["lockTimeoutSec"], label: string][] = [
	[0, "Immediately"],
	[60, "1 min"],
	[300, "5 min"],
];

export function LockSettings(): ReactNode {
	const { guard, settings } = useLock();
	const [sheet, setSheet] = useState<"new-pin" | "turn-off" | null>(null);
	const close = (): void => setSheet(null);
	return (
		<RowGroup label="Lock">
			<SwitchRow
				label="App lock"
				hint="Ask for a PIN to open the library"
				on={settings.lockEnabled}
				onPress={() => setSheet(settings.lockEnabled ? "turn-off" : "new-pin")}
			/>
			{settings.lockEnabled && (
				<>
					<BiometricSwitch on={settings.biometricEnabled} />
					<TimeoutChoice chosen={settings.lockTimeoutSec} />
					<ActionRow icon="key" label="Change PIN" onPress={() => setSheet("new-pin")} />
				</>
			)}
			{sheet === "new-pin" && <NewPinSheet onClose={close} />}
			{sheet === "turn-off" && (
				<PinSheet
					title="Turn off the lock"
					hint="Enter your PIN"
					onSubmit={(pin) => guard.turnOff(pin).then(close)}
					onClose={close}
				/>
			)}
		</RowGroup>
	);
}

function BiometricSwitch({ on }: { on: boolean }): ReactNode {
	const save = useSaveSettings();
	const [available, setAvailable] = useState(true);
	useEffect(() => {
		biometrics.isAvailable().then(setAvailable, () => setAvailable(false));
	}, []);
	if (!available && !on)
		return <ValueRow label="Face or fingerprint" hint="Not set up on this device" />;
	return (
		<SwitchRow
			label="Face or fingerprint"
			hint="The PIN still works"
			on={on}
			onPress={() => save({ biometricEnabled: !on })}
		/>
	);
}

function TimeoutChoice({ chosen }: { chosen: number }): ReactNode {
	const save = useSaveSettings();
	return (
		<ValueRow label="Lock after leaving">
			<View role="radiogroup" aria-label="Lock after leaving" style={styles.choices}>
				{TIMEOUTS.map(([seconds, label]) => (
					<Chip
						key={seconds}
						label={label}
						selected={seconds === chosen}
						onPress={() => save({ lockTimeoutSec: seconds })}
					/>
				))}
			</View>
		</ValueRow>
	);
}

const styles = StyleSheet.create({
	choices: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: SPACE.sm },
});
