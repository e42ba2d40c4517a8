import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface CenteredMessageProps {
	/** Drawn first, where there is no icon. */
	above?: ReactNode;
	icon?: IconName;
	title: string;
	hint?: string;
	/** What to do next. */
	children?: ReactNode;
}

/** An empty, locked or failed state that fills the space it is given. */
export function CenteredMessage({
	above,
	icon,
	title,
	hint,
	children,
}: CenteredMessageProps): ReactNode {
	const styles = useStyles();
	return (
		<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
			<View style={styles.column}>
				{above}
				{icon && (
					<View style={styles.disc}>
						<Icon name={icon} size="hero" />
					</View>
				)}
				<Text role="heading" variant={icon ? "title" : "subtitle"} centered>
					{title}
				</Text>
				{hint ? (
					<Text variant="hint" tone="quiet" centered>
						{hint}
					</Text>
				) : null}
				{children ? <View style={styles.actions}>{children}</View> : null}
			</View>
		</ScrollView>
	);
}

const useStyles = themedStyles((colors) => ({
	page: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.xxl },
	column: { width: "100%", maxWidth: SIZE.dialogWidth, gap: SPACE.sm },
	disc: {
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "center",
		width: SIZE.disc,
		height: SIZE.disc,
		marginBottom: SPACE.lg,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.card,
	},
	actions: { gap: SPACE.md, marginTop: SPACE.lg },
}));
