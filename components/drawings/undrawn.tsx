import type { ReactNode } from "react";
import { useEffect, useSyncExternalStore } from "react";
import { ScrollView, View } from "react-native";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { messageFor } from "@/src/utils/errors";
import { createSignal } from "@/src/utils/signal";
import { cutBetweenCharacters } from "@/src/utils/text";
import { RADIUS, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

const MAX_SHOWN = 10_000;

interface UndrawnProps {
	noun: "diagram" | "formula";
	source: string;
	error: unknown;
}

export function whyUndrawn(noun: UndrawnProps["noun"], error: unknown): string {
	return `This ${noun} cannot be drawn. ${messageFor(error)}`.trim();
}

/** Stands in for a drawing that failed: the reason, then the source. */
export function Undrawn({ noun, source, error }: UndrawnProps): ReactNode {
	const styles = useStyles();
	useReportUndrawn(source.trim());
	const shown = cutBetweenCharacters(source, MAX_SHOWN);
	return (
		<View style={styles.undrawn}>
			<Notice tone="warning" message={whyUndrawn(noun, error)} />
			<ScrollView horizontal scrollsChildToFocus={false} tabIndex={0}>
				<Text variant="code" selectable>
					{shown}
				</Text>
			</ScrollView>
			{shown !== source && (
				<Text variant="small" tone="quiet">
					Only the start is shown. Copy gives all of it.
				</Text>
			)}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	undrawn: {
		gap: SPACE.md,
		margin: SPACE.xs,
		padding: SPACE.sm,
		borderRadius: RADIUS.media - SPACE.xs,
		// Opaque, since the warning cannot be read on a marked figure.
		backgroundColor: colors.page,
	},
}));

const undrawn = createSignal<string[]>([]);

/** The sources of the diagrams and formulas on the screen that could not be drawn. */
export function useUndrawn(): string[] {
	return useSyncExternalStore(undrawn.subscribe, undrawn.get, undrawn.get);
}

function useReportUndrawn(source: string): void {
	useEffect(() => {
		undrawn.set([...undrawn.get(), source]);
		return () => undrawn.set(undrawn.get().filter((_, at, all) => at !== all.indexOf(source)));
	}, [source]);
}
