import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface Labelled {
	label: string;
	hint?: string;
}

export function RowGroup({ label, children }: Labelled & { children: ReactNode }): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.group}>
			<Text role="heading" variant="section" tone="quiet">
				{label}
			</Text>
			{children}
		</View>
	);
}

function Words({ label, hint, danger }: Labelled & { danger?: boolean }): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.words}>
			<Text variant="label" tone={danger ? "danger" : "text"}>
				{label}
			</Text>
			{hint ? (
				<Text variant="small" tone="quiet">
					{hint}
				</Text>
			) : null}
		</View>
	);
}

/** A label with its value or control beside it, or beneath when there is no room. */
export function ValueRow({ children, ...words }: Labelled & { children?: ReactNode }): ReactNode {
	const styles = useStyles();
	return (
		<View style={[styles.row, styles.wrapping]}>
			<View style={styles.wrappingWords}>
				<Words {...words} />
			</View>
			{children}
		</View>
	);
}

interface ActionRowProps extends Labelled {
	icon: IconName;
	danger?: boolean;
	onPress: () => void;
}

export function ActionRow({ icon, onPress, ...words }: ActionRowProps): ReactNode {
	const styles = useStyles();
	return (
		<Touchable onPress={onPress} style={[styles.row, styles.card]}>
			<Icon name={icon} tone={words.danger ? "danger" : "text"} />
			<Words {...words} />
			<Icon name="chevron-right" tone="quiet" />
		</Touchable>
	);
}

interface ChoiceProps extends Labelled {
	on: boolean;
	onPress: () => void;
}

/** The whole row is the switch, and it moves only once the change has been allowed and saved. */
export function SwitchRow({ on, onPress, ...words }: ChoiceProps): ReactNode {
	const styles = useStyles();
	return (
		<Touchable role="switch" aria-checked={on} onPress={onPress} style={styles.row}>
			<Words {...words} />
			<View style={[styles.track, on && styles.trackOn]}>
				<View style={styles.thumb} />
			</View>
		</Touchable>
	);
}

export function RadioRow({ on, onPress, ...words }: ChoiceProps): ReactNode {
	const styles = useStyles();
	return (
		<Touchable role="radio" aria-checked={on} onPress={onPress} style={[styles.row, styles.ruled]}>
			<Words {...words} />
			{on && <Icon name="check" />}
		</Touchable>
	);
}

const useStyles = themedStyles((colors) => ({
	group: { gap: SPACE.md },
	row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: SIZE.target },
	ruled: { paddingVertical: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.rule },
	wrapping: { flexWrap: "wrap", rowGap: SPACE.xs },
	wrappingWords: { flexGrow: 1, maxWidth: "100%", flexDirection: "row" },
	words: { flexGrow: 1, flexShrink: 1 },
	card: {
		minHeight: SIZE.control + SPACE.xs,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.md,
		borderRadius: RADIUS.notice,
		backgroundColor: colors.wash,
	},
	track: {
		width: SIZE.control + SPACE.xs,
		padding: SPACE.xs,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.track,
	},
	trackOn: { alignItems: "flex-end", backgroundColor: colors.switchOn },
	thumb: {
		width: SPACE.xl,
		height: SPACE.xl,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.switchThumb,
	},
}));
