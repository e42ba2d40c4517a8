import type { ReactNode } from "react";
import { Text as Span, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { slowValueHook } from "@/hooks/use-slow-value";
import { formulaOf } from "@/src/markdown/drawing/on-demand";
import { FORMULA_INKS } from "@/theme/code-colors";
import type { Scheme } from "@/theme/palette";
import { SIZE, SPACE } from "@/theme/sizes";
import { MONOSPACE, TYPE } from "@/theme/typography";
import { useTheme } from "@/theme/use-theme";
import { DrawingView, paintableScale } from "./drawing-view";
import { Undrawn, whyUndrawn } from "./undrawn";

/** TeX's letters are small for their size. This matches them to the system font's. */
const LETTER_MATCH = 1.12;
/** How far below the baseline a formula may hang, in ems, before it would touch the next line. */
const MAX_OVERHANG = 0.45;

/** A display formula shrinks this far to be seen whole. A wider one scrolls at full size. */
const SMALLEST_FIT = 0.7;

const useFormula = slowValueHook((tex: string, display: boolean, scheme: Scheme) =>
	formulaOf(tex, display, FORMULA_INKS[scheme]),
);

interface FormulaProps {
	tex: string;
	/** Makes a block of its own, which scrolls sideways. Without it, the formula goes inside a `Text`. */
	asBlock?: (picture: ReactNode) => ReactNode;
	/** The size of the text around it. */
	fontSize?: number;
}

export function Formula({ tex, asBlock, fontSize = TYPE.body.fontSize }: FormulaProps): ReactNode {
	const { scheme, colors } = useTheme();
	const { width, fontScale } = useWindowDimensions();
	const display = asBlock !== undefined;
	const outcome = useFormula(tex, display, scheme);

	if (!outcome) {
		return display ? (
			<Text variant="code" tone="quiet" centered numberOfLines={2} style={styles.block}>
				{tex}
			</Text>
		) : (
			<Span style={{ color: colors.quiet }}>{tex}</Span>
		);
	}
	if ("error" in outcome) {
		return display ? (
			<Undrawn noun="formula" source={tex} error={outcome.error} />
		) : (
			<Span
				role="button"
				onPress={() => showToast(whyUndrawn("formula", outcome.error))}
				style={[styles.undrawn, { color: colors.warning }]}
			>
				{tex}
			</Span>
		);
	}

	const drawing = outcome.value;
	const em = fontSize * fontScale * LETTER_MATCH;
	const line = Math.min(width, SIZE.contentWidth) - 2 * SPACE.xxl;
	const [natural, fitting] = [em / drawing.fontSize, line / drawing.width];
	const scrolls = display && fitting < natural * SMALLEST_FIT;
	const scale = paintableScale(drawing, scrolls ? natural : Math.min(natural, fitting));
	const picture = <DrawingView drawing={drawing} scale={scale} color={colors.text} />;
	if (asBlock) {
		return asBlock(
			<View accessible role="img" aria-label={tex} style={[styles.block, styles.centred]}>
				{picture}
			</View>,
		);
	}
	// A view in a line of text stands on the baseline, so the formula hangs out of its bottom.
	const overhang = Math.min(drawing.depth * scale, MAX_OVERHANG * em);
	const box = { width: drawing.width * scale, height: drawing.height * scale - overhang };
	return (
		<View accessible role="img" aria-label={tex} style={box}>
			<View style={styles.hanging}>{picture}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	block: { padding: SPACE.md },
	centred: { flexGrow: 1, alignItems: "center" },
	hanging: { position: "absolute" },
	undrawn: {
		fontFamily: MONOSPACE,
		textDecorationLine: "underline",
		textDecorationStyle: "dotted",
	},
});
