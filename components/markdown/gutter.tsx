import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Alert, Container } from "@/src/markdown/elements";
import type { RowProps } from "@/src/markdown/rows";
import type { Palette } from "@/theme/palette";
import { ICON_SIZE, SPACE } from "@/theme/sizes";
import { TYPE } from "@/theme/typography";
import { useTheme } from "@/theme/use-theme";
import { variantOf } from "./prose-part";
import { useCharacterWidth } from "./use-widths";

/** Deeper nesting would leave no room for the text, so only the innermost levels are drawn. */
const DEEPEST = 6;
const BULLETS = ["•", "◦", "▪\uFE0E"];
const ALERTS: Record<Alert, { name: IconName; tone: keyof Palette }> = {
	note: { name: "info", tone: "link" },
	tip: { name: "zap", tone: "success" },
	important: { name: "alert-circle", tone: "text" },
	warning: { name: "alert-triangle", tone: "warning" },
	caution: { name: "alert-octagon", tone: "danger" },
};

interface GutterProps extends Omit<RowProps, "marks"> {
	/** The space above the row, through which a quote's bar runs on. */
	gap: number;
	isFromRight: boolean;
}

/** The bullets, numbers, boxes and quote bars beside a row. */
export function Gutter({ row, document, gap, isFromRight }: GutterProps): ReactNode {
	const { colors } = useTheme();
	const { fontScale } = useWindowDimensions();
	const characterWidth = useCharacterWidth("body");
	const { containers } = row.element;

	function labelOf(container: Container, depth: number): string {
		if ("number" in container) return `${container.number}.`;
		if (container.kind === "task") return "";
		if (container.kind === "footnote") {
			return `${document.definitions.footnoteNumbers.get(container.label)}.`;
		}
		const bulletsAbove = containers.slice(0, depth).filter(({ kind }) => kind === "bullet");
		return BULLETS[bulletsAbove.length % BULLETS.length] ?? "";
	}

	function level(container: Container, depth: number): ReactNode {
		if (depth < containers.length - DEEPEST) return null;
		const opens = container.isFirstElement && row.startsElement;
		const across = [styles.level, isFromRight && styles.fromRight];
		const iconBox = [across, styles.icon, { height: TYPE.body.lineHeight * fontScale }];
		if (container.kind === "quote") {
			const alert = container.alert && ALERTS[container.alert];
			return (
				<View key={depth} style={[across, styles.quote, opens && { marginTop: gap }]}>
					<View style={[styles.bar, { backgroundColor: colors[alert?.tone ?? "border"] }]} />
					<View style={alert && iconBox}>{alert && opens && <Icon {...alert} />}</View>
				</View>
			);
		}
		const label = labelOf(container, depth);
		const characters = container.kind === "bullet" ? 2 : Math.max(2.8, label.length + 0.5);
		return (
			<View key={depth} style={[across, { marginTop: gap }]}>
				{label !== "" && (
					<View style={[across, { minWidth: characters * characterWidth }]}>
						{opens && (
							<Text
								variant={variantOf(row.element)}
								tone="quiet"
								style={[styles.label, isFromRight && styles.labelFromRight]}
							>
								{label}
							</Text>
						)}
					</View>
				)}
				{container.kind === "task" && (
					<View style={iconBox}>
						{opens && (
							<View accessible role="img" aria-label={container.isDone ? "Done" : "To do"}>
								<Icon
									name={container.isDone ? "check-square" : "square"}
									tone={container.isDone ? "success" : "quiet"}
								/>
							</View>
						)}
					</View>
				)}
			</View>
		);
	}

	return containers.map(level);
}

const styles = StyleSheet.create({
	level: { flexDirection: "row" },
	fromRight: { flexDirection: "row-reverse" },
	quote: { gap: SPACE.md },
	bar: { width: SPACE.xs },
	icon: { width: ICON_SIZE.medium + SPACE.sm, alignItems: "center" },
	label: { fontVariant: ["tabular-nums"], paddingHorizontal: 2 },
	labelFromRight: { writingDirection: "rtl" },
});
