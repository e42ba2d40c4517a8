import type { ReactNode } from "react";
import { View } from "react-native";
import { SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { Icon, type IconName } from "./icon";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface MenuItem {
	label: string;
	icon: IconName;
	onPress: () => void;
	/** Red, beneath a rule. It goes last. */
	destructive?: boolean;
}

interface MenuProps {
	title: string;
	items: MenuItem[];
	/** Called before the chosen item's `onPress`, and on dismissal. */
	onClose: () => void;
	/** What the items act on, shown above them. */
	children?: ReactNode;
}

/** A sheet of actions, open while it is mounted. */
export function Menu({ title, items, onClose, children }: MenuProps): ReactNode {
	const styles = useStyles();
	return (
		<Sheet title={title} onClose={onClose}>
			{children}
			<View role="menu">
				{items.map(({ label, icon, onPress, destructive }) => (
					<Touchable
						key={label}
						role="menuitem"
						onPress={() => {
							onClose();
							onPress();
						}}
						style={[styles.item, destructive && styles.ruled]}
					>
						<Icon name={icon} tone={destructive ? "danger" : "text"} />
						<Text variant="label" tone={destructive ? "danger" : "text"} style={styles.label}>
							{label}
						</Text>
					</Touchable>
				))}
			</View>
		</Sheet>
	);
}

const useStyles = themedStyles((colors) => ({
	item: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.lg,
		minHeight: SIZE.control + SPACE.xs,
		padding: SPACE.sm,
	},
	ruled: { borderTopWidth: 1, borderTopColor: colors.rule },
	label: { flex: 1 },
}));
