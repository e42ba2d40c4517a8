import type { DiagramLook } from "../diagram/look";
import type { FormulaDrawing, FormulaTerm } from "../formula/draw";
import type { Inks } from "../formula/paint";
import type { Drawing } from "./drawing";

// Mermaid and MathJax are large, so nothing else imports them: they load when first needed.

export async function diagramOf(source: string, look: DiagramLook): Promise<Drawing> {
	return (await import("../diagram/draw")).drawDiagram(source, look);
}

export async function formulaOf(
	tex: string,
	display: boolean,
	inks?: Inks,
): Promise<FormulaDrawing> {
	return (await import("../formula/draw")).drawFormula(tex, display, inks);
}

export async function formulaTermsOf(tex: string, inks: Inks): Promise<FormulaTerm[]> {
	return (await import("../formula/draw")).drawTerms(tex, inks);
}
