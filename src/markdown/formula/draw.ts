import "./navigator";
import "@mathjax/src/js/input/tex/ams/AmsConfiguration.js";
import "@mathjax/src/js/input/tex/amscd/AmsCdConfiguration.js";
import "@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js";
import "@mathjax/src/js/input/tex/braket/BraketConfiguration.js";
import "@mathjax/src/js/input/tex/cancel/CancelConfiguration.js";
import "@mathjax/src/js/input/tex/color/ColorConfiguration.js";
import "@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js";
import "@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js";
import "@mathjax/src/js/input/tex/mathtools/MathtoolsConfiguration.js";
import "@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js";
import "@mathjax/src/js/input/tex/newcommand/NewcommandConfiguration.js";
import "@mathjax/src/js/input/tex/textcomp/TextcompConfiguration.js";
import "@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js";
import "@mathjax/src/js/input/tex/upgreek/UpgreekConfiguration.js";
import { MathJaxTexFont } from "@mathjax/mathjax-tex-font/js/svg.js";
import { liteAdaptor } from "@mathjax/src/js/adaptors/liteAdaptor.js";
import { HTMLDocument } from "@mathjax/src/js/handlers/html/HTMLDocument.js";
import { TeX } from "@mathjax/src/js/input/tex.js";
import { SVG } from "@mathjax/src/js/output/svg.js";

import type { Element } from "domhandler";
import { DomUtils } from "htmlparser2";
import { OwnerError } from "@/src/utils/errors";
import type { Drawing } from "../drawing/drawing";
import { parseSvg, readShapes } from "../drawing/read-svg";
import { MACROS } from "./macros";
import { type Inks, recolour, strokeRules } from "./paint";
import { repairTex } from "./repair";

/** A formula's sizes are for text of this size. */
const FONT_SIZE = 20;
const UNITS_PER_EM = 1000;
const MAX_LENGTH = 5000;
const PACKAGES = `base ams amscd boldsymbol braket cancel color configmacros gensymb mathtools
	mhchem newcommand textcomp textmacros upgreek`.split(/\s+/);

export interface FormulaDrawing extends Drawing {
	fontSize: number;
	/** How far it reaches below the baseline. */
	depth: number;
}

/** A part of an inline formula, after which the line may break. */
export interface FormulaTerm extends FormulaDrawing {
	/** The space before the next term. */
	gap: number;
}

const adaptor = liteAdaptor();
const output = new SVG({
	fontData: MathJaxTexFont,
	fontCache: "none",
});

function startTypesetter(): HTMLDocument<unknown, unknown, unknown> {
	const input = new TeX({
		packages: PACKAGES,
		macros: MACROS,
		formatError: (_: unknown, { message }: Error): never => {
			throw new OwnerError(`${message}.`);
		},
	});
	return new HTMLDocument(adaptor.parse(""), adaptor, { InputJax: input, OutputJax: output });
}

let typesetter = startTypesetter();

/** The first SVG of the formula. One that may break has a further one for each term. */
function typeset(tex: string, display: boolean, mayBreak: boolean): Element {
	if (tex.length > MAX_LENGTH) throw new OwnerError("It is longer than 5,000 characters.");
	output.options.linebreaks.inline = mayBreak;
	try {
		return parseSvg(adaptor.serializeXML(typesetter.convert(repairTex(tex), { display })));
	} catch (error) {
		throw error instanceof RangeError ? new OwnerError("It is nested too deeply.") : error;
	} finally {
		// What one formula defines must not change another, which may be in another entry.
		if (/\\(?:(?:re)?new[a-z]+|def|let|Declare[A-Za-z]+|mathtoolsset)/.test(tex))
			typesetter = startTypesetter();
	}
}

function drawingOf(svg: Element, inks?: Inks): FormulaDrawing {
	const { viewBox } = svg.attribs;
	if (!viewBox) throw new OwnerError("It needs the width of a page.");
	strokeRules(svg);
	if (inks) recolour(svg, inks);
	const [, top = 0, width = 0, height = 0] = viewBox
		.split(" ")
		.map((units) => (Number(units) * FONT_SIZE) / UNITS_PER_EM);
	const root = readShapes(svg, "Times New Roman, serif");
	return { width, height, depth: top + height, fontSize: FONT_SIZE, viewBox, root };
}

/** Draws TeX in `currentColor`, or throws an `OwnerError` that says why it cannot. */
export function drawFormula(tex: string, display: boolean, inks?: Inks): FormulaDrawing {
	return drawingOf(typeset(tex, display, false), inks);
}

/** In ems. MathJax names TeX's usual gaps by size, and gives any other as an em more or less. */
function gapAfter(term: Element): number {
	const { size = "0", style } = DomUtils.nextElementSibling(term)?.attribs ?? {};
	if (style) return 1 + Number.parseFloat(style.slice(style.indexOf(":") + 1));
	return size === "0" ? 0 : (Number(size) + 1) / 18;
}

/** The same for a formula within a line of text. */
export function drawTerms(tex: string, inks?: Inks): FormulaTerm[] {
	const hasOwnLines = /\\\\|\\newline/.test(tex.replace(/\\begin[\s\S]*\\end|\\substack.*/, ""));
	const parts = DomUtils.getSiblings(typeset(tex, hasOwnLines, !hasOwnLines));
	return DomUtils.getElementsByTagName("svg", parts, false).map((svg) => ({
		...drawingOf(svg, inks),
		gap: gapAfter(svg) * FONT_SIZE,
	}));
}
