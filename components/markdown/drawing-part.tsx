import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Diagram } from "@/components/drawings/diagram";
import { Formula } from "@/components/drawings/formula";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/theme/sizes";
import { Marked } from "./marked";
import type { RowProps } from "./row-props";

/** A diagram or formula. A drawing cannot be marked, so matches show in its source beneath it. */
export function DrawingPart({ row, marks }: RowProps): ReactNode {
	return (
		<View style={row.element.kind === "diagram" && styles.inset}>
			{row.element.kind === "formula" ? (
				<Formula tex={row.content} punctuation={row.element.punctuation} />
			) : (
				<Diagram source={row.content} />
			)}
			{marks.length > 0 && (
				<Text selectable variant="code" tone="quiet" style={styles.source}>
					<Marked text={row.content} marks={marks} />
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	inset: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
	source: { padding: SPACE.md },
});
