import type { ReactNode } from "react";
import { View } from "react-native";
import { goBack } from "@/hooks/navigation";
import { SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface HeaderProps {
	title?: string;
	onBack?: () => void;
	/** Controls at the right. */
	children?: ReactNode;
}

export function Header({ title, onBack = goBack, children }: HeaderProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.bar}>
			<View style={styles.side}>
				<IconButton icon="chevron-left" label="Back" size="large" onPress={() => onBack()} />
			</View>
			{title ? (
				<Text role="heading" variant="header" numberOfLines={1} style={styles.title}>
					{title}
				</Text>
			) : null}
			<View style={[styles.side, styles.end]}>
				<View style={styles.controls}>{children}</View>
			</View>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.xs,
		minHeight: SIZE.target + SPACE.md,
		paddingHorizontal: SPACE.sm,
		borderBottomWidth: 1,
		borderBottomColor: colors.rule,
	},
	side: { flexGrow: 1, flexShrink: 0, flexDirection: "row" },
	end: { justifyContent: "flex-end" },
	controls: { flexDirection: "row", alignItems: "center", minWidth: SIZE.target },
	title: { flexShrink: 1 },
}));
