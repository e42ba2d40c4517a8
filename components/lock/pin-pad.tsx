import { type ReactNode, useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Text } from "@/components/ui/text";
import { useLocked } from "@/contexts/lock";
import { MAX_PIN_DIGITS, MIN_PIN_DIGITS, TOO_MANY_PINS } from "@/src/actions/lock/lock";
import { haptics } from "@/src/device/haptics";
import { reportFailure } from "@/src/utils/errors";
import { formatCount, formatDuration } from "@/src/utils/format";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { TYPE } from "@/theme/typography";
import { themedStyles } from "@/theme/use-theme";
import { PinKeys } from "./pin-keys";
import { usePinWait } from "./use-pin-wait";
import { useTypedKeys } from "./use-typed-keys";

interface PinPadProps {
	submitLabel: string;
	onLockScreen?: boolean;
	/** Throws what to tell the owner when it refuses the PIN. */
	onSubmit: (pin: string) => Promise<void>;
}

/** Takes a PIN, and shows the wait that wrong ones have earned wherever they were typed. */
export function PinPad({ submitLabel, onLockScreen, onSubmit }: PinPadProps): ReactNode {
	const styles = useStyles();
	const [pin, setPin] = useState("");
	const [checking, setChecking] = useState(false);
	const [refusal, setRefusal] = useState<string | null>(null);
	const { waitSec, recheck } = usePinWait();
	const disabled = waitSec > 0;
	const canSubmit = !disabled && !checking && pin.length >= MIN_PIN_DIGITS;

	async function submit(): Promise<void> {
		setPin("");
		setChecking(true);
		const message = await onSubmit(pin).then(
			() => null,
			(error: unknown) => reportFailure(error, "That could not be saved. Try again."),
		);
		const waiting = await recheck();
		if (message) AccessibilityInfo.announceForAccessibility(waiting ? TOO_MANY_PINS : message);
		setRefusal(waiting ? null : message);
		setChecking(false);
	}

	function press(key: string): void {
		haptics.tap();
		if (key === "Enter") {
			if (canSubmit) void submit();
			return;
		}
		setRefusal(null);
		setPin((typed) =>
			key === "Backspace" ? typed.slice(0, -1) : (typed + key).slice(0, MAX_PIN_DIGITS),
		);
	}
	// A pad in a sheet must not hear the PIN that is typed on the lock screen above it.
	const covered = useLocked();
	useTypedKeys(!disabled && (onLockScreen || !covered), press);

	const message = disabled ? TOO_MANY_PINS : refusal;
	return (
		<View style={styles.pad}>
			<View style={styles.readout}>
				{message ? (
					<Text role="alert" variant="small" tone="danger" centered>
						{message}
					</Text>
				) : (
					<PinDots count={pin.length} />
				)}
				{disabled && (
					<Text role="timer" variant="small" centered>
						Try again in {formatDuration(waitSec * 1000)}
					</Text>
				)}
			</View>
			<PinKeys
				submitLabel={submitLabel}
				disabled={disabled}
				canSubmit={canSubmit}
				opaque={onLockScreen}
				onKey={press}
			/>
		</View>
	);
}

function PinDots({ count }: { count: number }): ReactNode {
	const styles = useStyles();
	const places = Array.from({ length: Math.max(MIN_PIN_DIGITS, count) }, (_, place) => place);
	return (
		<View
			accessible
			role="img"
			aria-label={`${formatCount(count, "digit")} typed`}
			style={styles.dots}
		>
			{places.map((place) => (
				<View key={place} style={[styles.dot, place < count && styles.typed]} />
			))}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	pad: { alignSelf: "center", width: "100%", maxWidth: SIZE.dialogWidth, gap: SPACE.lg },
	// Room for two lines of a message, so that the keys stay under the thumb.
	readout: { minHeight: TYPE.small.lineHeight * 2, justifyContent: "center" },
	dots: { flexDirection: "row", justifyContent: "center", gap: SPACE.lg },
	dot: {
		width: SPACE.md,
		height: SPACE.md,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.track,
	},
	typed: { backgroundColor: colors.text },
}));
