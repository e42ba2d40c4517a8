import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { TYPE } from "@/theme/typography";
import { themedStyles } from "@/theme/use-theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

/** On a screen with room for fewer lines, a picture would push the buttons out of sight. */
const LINES_FOR_A_PICTURE = 20;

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
	const { height, fontScale } = useWindowDimensions();
	const roomy = height >= LINES_FOR_A_PICTURE * TYPE.body.lineHeight * fontScale;
	return (
		<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
			<View style={styles.column}>
				{roomy && above}
				{roomy && icon && (
					<View style={styles.disc}>
						<Icon name={icon} size="hero" />
					</View>
				)}
				<Text role="heading" variant={roomy && icon ? "title" : "subtitle"} centered>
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
