import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Sideways } from "@/components/markdown/sideways";
import { useColumnWidth } from "@/components/markdown/use-widths";
import { Text } from "@/components/ui/text";
import { slowValueHook } from "@/hooks/use-slow-value";
import { formulaOf } from "@/src/markdown/drawing/on-demand";
import { punctuated } from "@/src/markdown/formula/repair";
import { FORMULA_INKS } from "@/theme/code-colors";
import type { Scheme } from "@/theme/palette";
import { SPACE } from "@/theme/sizes";
import { TYPE } from "@/theme/typography";
import { useTheme } from "@/theme/use-theme";
import { DrawingView, paintableScale } from "./drawing-view";
import { Undrawn } from "./undrawn";

/** TeX's letters are small for their size. This matches them to the system font's. */
const LETTER_MATCH = 1.12;

/** A formula shrinks this far to be seen whole. A wider one scrolls at full size. */
const SMALLEST_FIT = 0.7;
const MAX_WAITING_LENGTH = 200;

const useFormula = slowValueHook((tex: string, scheme: Scheme) =>
	formulaOf(tex, true, FORMULA_INKS[scheme]),
);

/** A formula's font size over that of the text around it. */
export function useFormulaScale(): number {
	return useWindowDimensions().fontScale * LETTER_MATCH;
}

/** A display formula, with the punctuation that follows it. */
export function Formula({ tex, punctuation }: { tex: string; punctuation?: string }): ReactNode {
	const { scheme, colors } = useTheme();
	const [width, onLayout] = useColumnWidth();
	const em = useFormulaScale() * TYPE.body.fontSize;
	const outcome = useFormula(punctuation ? punctuated(tex, punctuation) : tex, scheme);

	if (!outcome) {
		return (
			<Text variant="code" tone="quiet" centered numberOfLines={2} style={styles.block}>
				{tex.slice(0, MAX_WAITING_LENGTH)}
			</Text>
		);
	}
	if ("error" in outcome) return <Undrawn noun="formula" source={tex} error={outcome.error} />;

	const drawing = outcome.value;
	const line = width - 2 * SPACE.md - 1;
	const [natural, fitting] = [em / drawing.fontSize, line / drawing.width];
	const scrolls = fitting < natural * SMALLEST_FIT;
	const scale = paintableScale(drawing, scrolls ? natural : Math.min(natural, fitting));
	return (
		<View onLayout={onLayout}>
			<Sideways>
				<View accessible role="img" aria-label={tex} style={[styles.block, styles.centred]}>
					<DrawingView drawing={drawing} scale={scale} color={colors.text} />
				</View>
			</Sideways>
		</View>
	);
}

const styles = StyleSheet.create({
	block: { padding: SPACE.md },
	centred: { flexGrow: 1, alignItems: "center" },
});
