import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useLibrary } from "@/contexts/library";
import { useAttempt } from "@/hooks/use-attempt";
import { usePaste } from "@/hooks/use-paste";
import { RADIUS, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { PasteButton } from "./paste-button";

interface AddActionsProps {
	/** One row over the list. Otherwise a column of named buttons, for the empty library. */
	floating?: boolean;
}

/** The three ways to add something. */
export function AddActions({ floating }: AddActionsProps): ReactNode {
	const styles = useStyles();
	const paste = usePaste();
	const { cipher } = useLibrary();
	const { busy, attempt } = useAttempt("");
	const pasteButton = <PasteButton busy={busy} onPress={() => attempt(() => paste())} />;
	const notebook = {
		icon: "edit",
		label: "New notebook",
		// A blank page. Its entry is made only when something is put in it.
		onPress: () => router.push(`/notebook/${cipher.randomId()}?new=1`),
	} as const;
	const scan = {
		icon: "maximize",
		label: "Scan text",
		onPress: () => router.navigate("/scan"),
	} as const;
	if (!floating) {
		return (
			<>
				{pasteButton}
				<Button variant="secondary" {...notebook} />
				<Button variant="plain" {...scan} />
			</>
		);
	}
	return (
		<View style={styles.bar}>
			<IconButton filled {...scan} />
			{pasteButton}
			<IconButton filled {...notebook} />
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	bar: {
		position: "absolute",
		left: SPACE.sm,
		right: SPACE.sm,
		bottom: SPACE.lg,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
		padding: SPACE.sm,
		borderRadius: RADIUS.pill,
		borderWidth: 1,
		borderColor: colors.rule,
		backgroundColor: colors.page,
		boxShadow: `0 4px 16px ${colors.shadow}`,
	},
}));
