import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

const DIGIT_ROWS = ["123", "456", "789"];

interface PinKeysProps {
	submitLabel: string;
	disabled: boolean;
	canSubmit: boolean;
	/** Solid keys, whose digits keep their contrast over the glow. */
	opaque?: boolean;
	/** Given a digit, "Backspace" or "Enter". */
	onKey: (key: string) => void;
}

export function PinKeys({
	submitLabel,
	disabled,
	canSubmit,
	opaque,
	onKey,
}: PinKeysProps): ReactNode {
	const styles = useStyles();
	const key = [styles.key, opaque && styles.opaque];
	const digitKey = (digit: string): ReactNode => (
		<Touchable key={digit} disabled={disabled} onPress={() => onKey(digit)} style={key}>
			<Text variant="title">{digit}</Text>
		</Touchable>
	);
	return (
		<View style={styles.keys}>
			{DIGIT_ROWS.map((digits) => (
				<View key={digits} style={styles.row}>
					{[...digits].map(digitKey)}
				</View>
			))}
			<View style={styles.row}>
				<IconButton
					icon="delete"
					label="Delete last digit"
					size="large"
					disabled={disabled}
					onPress={() => onKey("Backspace")}
					style={key}
				/>
				{digitKey("0")}
				<IconButton
					icon="arrow-right"
					label={submitLabel}
					size="large"
					tone="onPrimary"
					disabled={!canSubmit}
					onPress={() => onKey("Enter")}
					style={[styles.key, styles.submit]}
				/>
			</View>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	keys: { gap: SPACE.md },
	row: { flexDirection: "row", gap: SPACE.md },
	key: {
		flex: 1,
		alignItems: "center",
		minHeight: SIZE.control + SPACE.sm,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.wash,
	},
	opaque: { backgroundColor: colors.card },
	submit: { backgroundColor: colors.primary },
}));
