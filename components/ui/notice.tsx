import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const ICONS = {
	quiet: "info",
	success: "check-circle",
	warning: "alert-triangle",
	danger: "alert-circle",
} satisfies Record<string, IconName>;

interface NoticeProps {
	message: string;
	tone?: keyof typeof ICONS;
	icon?: IconName;
	/** Buttons that say what to do next. */
	children?: ReactNode;
}

export function Notice({ message, tone = "quiet", icon, children }: NoticeProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.notice}>
			<View role={tone === "danger" ? "alert" : "status"} style={styles.line}>
				<Icon name={icon ?? ICONS[tone]} tone={tone} />
				<Text variant="small" tone={tone === "quiet" ? "text" : tone} style={styles.message}>
					{message}
				</Text>
			</View>
			{children ? <View style={styles.actions}>{children}</View> : null}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	notice: {
		gap: SPACE.md,
		padding: SPACE.md,
		borderRadius: RADIUS.notice,
		backgroundColor: colors.wash,
	},
	line: { flexDirection: "row", gap: SPACE.sm },
	message: { flex: 1 },
	actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
}));
