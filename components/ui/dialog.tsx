import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { RADIUS, SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { Button } from "./button";
import { Overlay } from "./overlay";
import { Text } from "./text";
import { useBrowserExits } from "./use-browser-exits";

interface DialogProps {
	title: string;
	message?: string;
	/** Fields or progress, under the message. */
	children?: ReactNode;
	/** Left out when the only choice is to cancel. */
	confirm?: {
		label: string;
		onPress: () => void;
		destructive?: boolean;
		disabled?: boolean;
		busy?: boolean;
	};
	cancelLabel?: string;
	onCancel: () => void;
	/** Only its buttons close it, and a browser asks before a reload. */
	holdsWork?: boolean;
}

function stay(): void {}

/** A question in the middle of the screen, open while it is mounted. */
export function Dialog({
	title,
	message,
	children,
	confirm,
	cancelLabel = "Cancel",
	onCancel,
	holdsWork = false,
}: DialogProps): ReactNode {
	const styles = useStyles();
	useBrowserExits(holdsWork, stay);
	return (
		<Overlay label={title} placement="center" onClose={holdsWork ? stay : onCancel}>
			<View style={styles.dialog}>
				<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
					<Text role="heading" variant="subtitle">
						{title}
					</Text>
					{message ? (
						<Text variant="hint" tone="quiet">
							{message}
						</Text>
					) : null}
					{children}
					<View style={styles.buttons}>
						<Button
							label={cancelLabel}
							variant="outline"
							onPress={onCancel}
							style={styles.cancel}
						/>
						{confirm && (
							<Button
								{...confirm}
								variant={confirm.destructive ? "danger" : "primary"}
								style={styles.confirm}
							/>
						)}
					</View>
				</ScrollView>
			</View>
		</Overlay>
	);
}

const useStyles = themedStyles((colors) => ({
	dialog: {
		width: "90%",
		maxWidth: SIZE.dialogWidth,
		maxHeight: "90%",
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
	},
	content: { gap: SPACE.md, padding: SPACE.xl },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm, marginTop: SPACE.sm },
	cancel: { flexGrow: 1, maxWidth: "100%" },
	confirm: { flexGrow: 2, maxWidth: "100%" },
}));
