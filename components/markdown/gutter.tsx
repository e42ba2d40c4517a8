import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Container } from "@/src/markdown/elements";
import { SPACE } from "@/theme/sizes";
import { TYPE } from "@/theme/typography";
import { themedStyles } from "@/theme/use-theme";
import { variantOf } from "./prose-part";
import type { RowProps } from "./row-props";
import { useCharacterWidth } from "./use-character-width";

/** Deeper nesting would leave no room for the text, so only the innermost levels are drawn. */
const DEEPEST = 6;
const BULLETS = ["•", "◦", "▪\uFE0E"];

interface GutterProps extends Omit<RowProps, "marks"> {
	/** The space above the row, through which a quote's bar runs on. */
	gap: number;
	isFromRight: boolean;
}

/** The bullets, numbers, boxes and quote bars beside a row. */
export function Gutter({ row, document, gap, isFromRight }: GutterProps): ReactNode {
	const styles = useStyles();
	const characterWidth = useCharacterWidth("body");
	const { containers } = row.element;

	function labelOf(container: Container, depth: number): string {
		if (container.kind === "number") return `${container.number}.`;
		if (container.kind === "footnote") {
			return `${document.definitions.footnoteNumbers.get(container.label)}.`;
		}
		const bulletsAbove = containers.slice(0, depth).filter(({ kind }) => kind === "bullet");
		return BULLETS[bulletsAbove.length % BULLETS.length] ?? "";
	}

	function level(container: Container, depth: number): ReactNode {
		if (depth < containers.length - DEEPEST) return null;
		const opens = container.isFirstElement && row.startsElement;
		if (container.kind === "quote") {
			const margins = isFromRight ? styles.barAtRight : styles.barAtLeft;
			return <View key={depth} style={[styles.bar, margins, opens && { marginTop: gap }]} />;
		}
		const label = labelOf(container, depth);
		const width =
			(container.kind === "bullet" ? 2 : Math.max(2.8, label.length + 0.5)) * characterWidth;
		return (
			<View
				key={depth}
				style={[{ minWidth: width, marginTop: gap }, isFromRight && styles.fromRight]}
			>
				{opens && container.kind === "task" && (
					<View
						accessible
						role="img"
						aria-label={container.isDone ? "Done" : "To do"}
						style={styles.box}
					>
						<Icon
							name={container.isDone ? "check-square" : "square"}
							tone={container.isDone ? "success" : "quiet"}
						/>
					</View>
				)}
				{opens && container.kind !== "task" && (
					<Text
						variant={variantOf(row.element)}
						tone="quiet"
						style={[styles.label, isFromRight && styles.labelFromRight]}
					>
						{label}
					</Text>
				)}
			</View>
		);
	}

	return containers.map(level);
}

const useStyles = themedStyles((colors) => ({
	bar: { width: SPACE.xs, backgroundColor: colors.border },
	barAtLeft: { marginRight: SPACE.md },
	barAtRight: { marginLeft: SPACE.md },
	fromRight: { alignItems: "flex-end" },
	box: { minHeight: TYPE.body.lineHeight, justifyContent: "center" },
	label: { fontVariant: ["tabular-nums"], paddingHorizontal: 2 },
	labelFromRight: { writingDirection: "rtl" },
}));
