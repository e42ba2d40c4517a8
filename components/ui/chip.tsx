import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
	label: string;
	onPress: () => void;
	/** Set it, true or false, for one of a set of choices; put the set in a `radiogroup`. */
	selected?: boolean;
	count?: number;
	/** Drawn after the label. */
	icon?: IconName;
	"aria-label"?: string;
}

export function Chip({ label, onPress, selected, count, icon, ...named }: ChipProps): ReactNode {
	const styles = useStyles();
	const tone = selected ? "onPrimary" : "text";
	return (
		<Touchable
			role={selected === undefined ? "button" : "radio"}
			aria-checked={selected}
			onPress={onPress}
			style={styles.target}
			{...named}
		>
			<View style={[styles.chip, selected && styles.selected]}>
				<Text variant="chip" tone={tone} numberOfLines={1} style={styles.label}>
					{label}
				</Text>
				{count !== undefined && count > 0 && (
					<Text variant="chip" tone={selected ? tone : "quiet"}>
						{count.toLocaleString()}
					</Text>
				)}
				{icon && <Icon name={icon} size="small" tone={tone} />}
			</View>
		</Touchable>
	);
}

const useStyles = themedStyles((colors) => ({
	target: { maxWidth: "100%" },
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingHorizontal: 14,
		paddingVertical: SPACE.sm,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.wash,
	},
	selected: { backgroundColor: colors.primary },
	label: { flexShrink: 1 },
}));
