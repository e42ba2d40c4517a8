import { ancestorsOf, BLOCKS, lineOf, type Tag } from "./tree";
import { textAfter } from "./visibility";

/** A raised number that follows this is no exponent: a sentence's end, or more than a unit's name. */
export const BEFORE_MARK = /(?:[.,;:!?”"’。、]|[^\s\d]{4}[^\s\d)])$/;
/** Ten and two are raised in any prose. */
const QUANTITY = /(?:[\d%°]|°[CF])(?<!(?:^|[^\d.,])(?:10|2))$/;
/** What nobody raises outside a sum: nought, a share, a temperature, a price or a year. */
const NEVER_RAISED =
	/(?:(?:^|[^\d.,])0|%|°[CF]?|[$€£¥₹][\d.,]+|(?:\b(?:in|en|since|seit|until|by|from)|[A-Z]\w+|\d,) (?:1\d|20)\d\d)$/;
const MATHS =
	/[=+×÷*^√≈≠≤≥]|\d (?:[-−]|is|gives|makes) (?:\d|zero)|squar(?:ed|ing|e of)|cubed|(?:the|st|th) power|expon|equals|simplif/i;
/** After a fraction's upper half, or after one power of a series. */
const GOES_ON = /^ ?[/⁄]|^,? (?:and )?\d$/;
const SOURCES =
	/^(?:sources|references|citations|(?:foot)?notes|quellen|fuentes|источники|参考\S*):?$/i;
const MAX_PASSAGE_LENGTH = 3000;

/** Tells which raised numbers are citations, when no link or name says so, from the text around them. */
export class RaisedNumbers {
	/** The numbers that are surely marks. */
	private marks = new Set<number>();
	private afterQuantities: { tag: Tag; number: number; isSure: boolean }[] = [];
	private hasSources = false;

	/** Call for every tag, with the text that it follows on its line. */
	notice(tag: Tag, before: string): void {
		if (tag.tagCount > 0 || tag.textLength > 12) return;
		if (tag.name !== "sup") {
			if (this.afterQuantities.length > 0) this.hasSources ||= SOURCES.test(before + lineOf(tag));
			return;
		}
		const [, first, more] = /^([1-9]\d?)((?:, ?\d\d?)*)$/.exec(lineOf(tag)) ?? [];
		if (!first) return;
		const number = Number(first);
		if (before === "") this.hasSources ||= this.marks.has(number);
		else if (BEFORE_MARK.test(before)) this.marks.add(number);
		else if (QUANTITY.test(before) && !standsInMaths(tag)) {
			const isSure = number === 1 || more !== "" || NEVER_RAISED.test(before);
			if (isSure) this.marks.add(number);
			this.afterQuantities.push({ tag, number, isSure });
		}
	}

	/** The marks that would read as exponents. A doubtful one must fill a gap in the others' count. */
	citations(): Tag[] {
		const { marks, hasSources } = this;
		const fillsGap = (number: number): boolean =>
			!marks.has(number) && marks.has(number - 1) && (hasSources || marks.has(number + 1));
		return this.afterQuantities.flatMap(({ tag, number, isSure }) => {
			if (!isSure && !fillsGap(number)) return [];
			marks.add(number);
			return tag;
		});
	}
}

function standsInMaths(tag: Tag): boolean {
	const around = ancestorsOf(tag, 5);
	const passage = around.find(({ name }) => BLOCKS.has(name)) ?? around.at(-1) ?? tag;
	if (passage.textLength > MAX_PASSAGE_LENGTH || passage.tagCount > 100) return true;
	if (GOES_ON.test(textAfter(tag))) return true;
	const text = lineOf(passage);
	// With no word at all, it is a term of a series or a table's cell.
	return MATHS.test(text) || !/[a-zÀ-\u1fff]{2}|[\u3040-\ud7af]/i.test(text);
}
