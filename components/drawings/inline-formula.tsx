import { Fragment, type ReactNode, useLayoutEffect } from "react";
import { Text as Span, StyleSheet, View } from "react-native";
import { Sideways } from "@/components/markdown/sideways";
import { showToast } from "@/components/ui/toast";
import { slowValueHook } from "@/hooks/use-slow-value";
import { formulaTermsOf } from "@/src/markdown/drawing/on-demand";
import type { FormulaTerm } from "@/src/markdown/formula/draw";
import { FORMULA_INKS } from "@/theme/code-colors";
import type { Scheme } from "@/theme/palette";
import { SPACE } from "@/theme/sizes";
import { MONOSPACE } from "@/theme/typography";
import { useTheme } from "@/theme/use-theme";
import { DrawingView, paintableScale } from "./drawing-view";
import { useFormulaScale } from "./formula";
import { whyUndrawn } from "./undrawn";

/** How far a line of text reaches above and below its baseline, in the formula's ems. */
const LINE = { above: 0.94, below: 0.3 };
/** Keeps a tall formula clear of the letters that hang from the line above. */
const HEADROOM = 0.2;
/** An inline fraction is small already, so it shrinks less than a display formula. */
const SMALLEST_FIT = 0.85;

const useTerms = slowValueHook((tex: string, scheme: Scheme) =>
	formulaTermsOf(tex, FORMULA_INKS[scheme]),
);

interface InlineFormulaProps {
	tex: string;
	/** The size of the text around it. */
	fontSize: number;
	lineWidth: number;
	/** Told the width on one line, and whether it needs more height than a line has. */
	onSize: (width: number, isTall: boolean) => void;
}

/** In ems. */
function extentOf(terms: FormulaTerm[]): Record<"width" | "above" | "below", number> {
	return {
		width: terms.reduce((sum, term) => sum + (term.width + term.gap) / term.fontSize, 0),
		above: Math.max(0, ...terms.map((term) => (term.height - term.depth) / term.fontSize)),
		below: Math.max(0, ...terms.map((term) => term.depth / term.fontSize)),
	};
}

/** A line breaks only at an operator's gap, never within a number such as `1\,200`. */
function unbreakableRuns(terms: FormulaTerm[]): FormulaTerm[][] {
	const runs: FormulaTerm[][] = [];
	terms.forEach((term, at) => {
		if (terms[at - 1]?.gap === 0) runs.at(-1)?.push(term);
		else runs.push([term]);
	});
	return runs;
}

/** A formula inside a `Text`. One that is longer than the line wraps at its operators. */
export function InlineFormula({ tex, fontSize, lineWidth, onSize }: InlineFormulaProps): ReactNode {
	const { scheme, colors } = useTheme();
	const em = useFormulaScale() * fontSize;
	const outcome = useTerms(tex, scheme);
	const terms = outcome && "value" in outcome ? outcome.value : [];
	const { width, above, below } = extentOf(terms);
	useLayoutEffect(() => onSize(width * em, above > LINE.above || below > LINE.below));

	if (!outcome) return <Span style={{ color: colors.quiet }}>{tex}</Span>;
	if ("error" in outcome) {
		return (
			<Span
				role="button"
				onPress={() => showToast(whyUndrawn("formula", outcome.error))}
				style={[styles.undrawn, { color: colors.warning }]}
			>
				{tex}
			</Span>
		);
	}
	const draw = (run: FormulaTerm[], at: number): ReactNode => (
		<Fragment key={at}>
			{at > 0 && "\u200b"}
			<Run terms={run} em={em} lineWidth={lineWidth} label={at === 0 ? tex : null} />
		</Fragment>
	);
	return (width * em <= lineWidth ? [terms] : unbreakableRuns(terms)).map(draw);
}

interface RunProps {
	terms: FormulaTerm[];
	em: number;
	lineWidth: number;
	label: string | null;
}

/** Terms on one baseline. Too wide for the line, they shrink a little or else scroll. */
function Run({ terms, em: fullEm, lineWidth, label }: RunProps): ReactNode {
	const { colors } = useTheme();
	const { width, above, below } = extentOf(terms);
	const scrolls = width * fullEm * SMALLEST_FIT > lineWidth;
	const em = scrolls ? fullEm : Math.min(fullEm, lineWidth / width);
	const top = above > LINE.above ? above + HEADROOM : above;
	const picture = (term: FormulaTerm, at: number): ReactNode => {
		const scale = paintableScale(term, em / term.fontSize);
		const marginTop = top * em - (term.height - term.depth) * scale;
		return (
			<View key={at} style={{ marginTop, width: (term.width + term.gap) * scale }}>
				<DrawingView drawing={term} scale={scale} color={colors.text} />
			</View>
		);
	};
	// A view in a line of text stands on the baseline, so the formula hangs out of its bottom.
	const height = (top + Math.max(0, below - LINE.below)) * em;
	return (
		<View
			{...(label
				? { accessible: true, role: "img", "aria-label": label }
				: { "aria-hidden": true })}
			style={scrolls ? { width: lineWidth } : { width: width * em, height }}
		>
			{scrolls ? (
				<Sideways>
					<View style={[styles.terms, styles.scrolling]}>{terms.map(picture)}</View>
				</Sideways>
			) : (
				<View style={[styles.terms, styles.hanging]}>{terms.map(picture)}</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	terms: { flexDirection: "row" },
	hanging: { position: "absolute", left: 0 },
	scrolling: { paddingVertical: SPACE.sm },
	undrawn: {
		fontFamily: MONOSPACE,
		textDecorationLine: "underline",
		textDecorationStyle: "dotted",
	},
});
