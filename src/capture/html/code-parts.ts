import type { Steps } from "@/src/utils/steps";
import { isButtonLabel } from "../paste/widget-words";
import { laysOutBoxes } from "./inline";
import { isCell } from "./tables";
import { ancestorsOf, firstNodes, firstTags, hasClass, isTag, type Tag, wordsOf } from "./tree";
import { isControl, isUnspoken, textAfter } from "./visibility";
import { walk } from "./walk";

const GUTTER_CLASS = /line-?_?n(?:o|um)|gutter|(?:blob|ln)-num|(?:^|\s)lnt?(?:\s|$)/i;
const MONOSPACE = /font(?:-family)?:(?:&\w+;|[^;])*?(?:mono|courier|consolas|menlo|monaco)/i;

/** Chat apps and notebooks show code in CodeMirror, Monaco or Ace. */
export function isEditor(tag: Tag): boolean {
	return hasClass(tag, /(?:^|\s)(?:cm-editor|CodeMirror|monaco-editor|ace_editor)(?:\s|$)/);
}

/** Beside this, an editor holds a gutter and sample text for measuring. */
export function isEditorText(tag: Tag): boolean {
	return hasClass(tag, /(?:^|\s)(?:cm-content|CodeMirror-code|view-lines|ace_text-layer)(?:\s|$)/);
}

export const isMonospace = (tag: Tag): boolean =>
	MONOSPACE.test(tag.attributes.style ?? "") || hasClass(tag, /\bfont-mono|monospace/);

export const keepsSpaces = (tag: Tag): boolean =>
	/white-space(?:-collapse)?:\s*(?:pre(?!-line)|break)/.test(tag.attributes.style ?? "") ||
	hasClass(tag, /whitespace-pre(?!-line)/);

/** Whether all of a selection is set as code is, with nothing to say that it is code. */
export function* isAllPreformatted(root: Tag): Steps<boolean> {
	const tags = firstTags(root);
	const isHighlighted = tags.some((tag) => hasClass(tag, /^(?:hljs-|token )/));
	if (isHighlighted && tags.every(({ name }) => /^(?:span|br|meta|html|body)$/.test(name)))
		return true;
	let isAll = root.textLength > 0;
	yield* walk(root.children, (node) => {
		if (!isTag(node)) isAll &&= node.trim() === "";
		else if (node.name === "pre") isAll &&= !firstTags(node).some(({ name }) => name === "code");
		else return isAll && node.textLength > 0 && !(isMonospace(node) && keepsSpaces(node));
		return false;
	});
	return isAll;
}

/** The start of a tag's text, with `edge` between the texts of its tags. */
export function startOf(tag: Tag, edge: string): string {
	return firstNodes(tag, 40)
		.map((node) =>
			isTag(node) ? (/^(?:br|div)$/.test(node.name) ? "\n" : "") : node.slice(0, 400),
		)
		.join(edge)
		.trim();
}

export const isNamedGutter = (tag: Tag): boolean => hasClass(tag, GUTTER_CLASS);

/** A column of line numbers: each is one more than the one before. */
export function countsLines(tag: Tag): boolean {
	const numbers = startOf(tag, " ").split(/\s+/, 12).map(Number);
	const [first = 0] = numbers;
	return numbers.length > 1 && numbers.every((number, at) => number === first + at);
}

/**
 * Whether a tag holds line numbers. Highlighters also call the numbers in code "number", so it must
 * be set aside as more than that, or stand in a column of its own and count on from `line`.
 */
export function isGutter(tag: Tag, line: number): boolean {
	const row = tag.parent ?? tag;
	const isSetAside =
		isNamedGutter(tag) ||
		isUnspoken(tag) ||
		hasClass(tag, /(?:^|\s)select-none(?:\s|$)/) ||
		/user-select:\s*none/.test(tag.attributes.style ?? "");
	const isColumn = isCell(tag)
		? row.children.findLast(isTag) !== tag
		: row.children.length === 2 && row.children[0] === tag && laysOutBoxes(row);
	if (!(isSetAside || isColumn) || /^(?:code|pre)$/.test(tag.name) || isEditorText(tag))
		return false;
	// A whole line may be named for the number that a style sheet draws before it.
	if (!isColumn && isNamedGutter(tag) && hasClass(tag, /(?:^|\s)(?:code-)?line(?:\s|$)/))
		return false;
	const text = startOf(tag, " ");
	return isSetAside
		? /^[\d\s]*$/.test(text)
		: text === "" || text === `${line}` || countsLines(tag);
}

/** Whether a tag is a widget's button. A name in the code may be a button too, to open its definition. */
export function isCommand(tag: Tag, followsCode = false): boolean {
	if (!isControl(tag)) return false;
	const [label, after] = [wordsOf(tag), textAfter(tag)];
	const isOperand = /^ ?[(.,;:=)[\]]/.test(after);
	if (isButtonLabel(label) || /\bcop(?:y|ied)\b/i.test(`${label} ${tag.attributes.class}`)) {
		return !(followsCode && isOperand);
	}
	const isInCode = ancestorsOf(tag, 4).some(({ name }) => name === "code");
	return !(isOperand || (followsCode ? isInCode || after.trim() : isInCode && after[0] === " "));
}
