import { mapInSteps, type Steps } from "@/src/utils/steps";
import { canOpen, hostOf } from "../addresses";
import { isSpeakerLabel, readDocument } from "../blocks";
import type { Definitions } from "../definitions";
import { hasRightToLeft } from "../direction";
import type { BlockElement, Container } from "../elements";
import { inlineText, inlineTokens, tokenText } from "../inline";
import { parser } from "../parser";
import { cellsOf, type Table } from "../tables";
import { canRun, looksLikeFormula } from "./spreadsheet";
import { footnoteMark, markerOf } from "./text";

/** Tells this app's own Paste that the text beside the HTML is its source. */
export const FROM_MARKDOWN = 'data-from="markdown"';

const { escapeHtml, unescapeAll } = parser.utils;

/** The only tags that a token may open. A highlight would bring a colour, so it is bold. */
const STYLE_TAGS: Record<string, string> = {
	strong: "strong",
	mark: "strong",
	em: "em",
	s: "s",
	u: "u",
	sub: "sub",
	sup: "sup",
};
const BITMAP = /^data:image\/(?:png|jpeg|gif|webp);base64,/i;
/** How Excel and LibreOffice are told that a cell is text. */
const TEXT_CELL = ` style='mso-number-format:"\\@"' sdnum="1033;0;@"`;
/** As numbers, 007 would lose its zeros, and a long one all after its 15th digit. */
const DIGIT_STRING = /^(?:0\d+|\d{16,})$/;
/** Keeps any other spreadsheet from running a cell, and unlike an apostrophe shows in no mail. */
const WORD_JOINER = "\u2060";

function linkTags(address: string): [open: string, close: string] {
	return canOpen(address) ? [`<a href="${escapeHtml(address)}">`, "</a>"] : ["", ""];
}

function image(address: string, label: string, isInLink = false): string {
	if (BITMAP.test(address)) return `<img src="${escapeHtml(address)}" alt="${escapeHtml(label)}">`;
	return linkTags(isInLink ? "" : address).join(escapeHtml(label || hostOf(address) || "Image"));
}

function inline(source: string, definitions: Definitions): string {
	const linkEnds: string[] = [];
	return inlineTokens(source, definitions)
		.map((token, at, tokens) => {
			const style = STYLE_TAGS[token.tag];
			if (style) return token.nesting > 0 ? `<${style}>` : `</${style}>`;
			switch (token.type) {
				case "link_open": {
					const [open, close] = linkTags(String(token.attrGet("href")));
					linkEnds.push(close);
					return open;
				}
				case "link_close":
					return linkEnds.pop();
				case "image":
					return image(String(token.attrGet("src")), tokenText(token), linkEnds.length > 0);
				case "code_inline":
					return `<code>${escapeHtml(token.content)}</code>`;
				case "formula": {
					// Without its dollars, `$\mu$m` would be the command `\mum`.
					const runsOn =
						/\\[a-z]+$/i.test(token.content) && /^[a-z]/i.test(tokens[at + 1]?.content ?? "");
					return escapeHtml(token.content).replaceAll("\n", "<br>") + (runsOn ? " " : "");
				}
				case "footnote_ref":
					return `<sup>${footnoteMark(token, definitions)}</sup>`;
				default:
					return escapeHtml(tokenText(token)).replaceAll("\n", "<br>");
			}
		})
		.join("");
}

function* table(content: Table, definitions: Definitions): Steps<string> {
	const rows = yield* mapInSteps(content.lines, (line, at) => {
		const tag = at === 0 ? "th" : "td";
		const cells = cellsOf(content, line).map((cell, column) => {
			const text = inlineText(cell, definitions);
			const side = content.alignments[column];
			const attributes =
				(side ? ` align="${side}"` : "") +
				(looksLikeFormula(text) || DIGIT_STRING.test(text) ? TEXT_CELL : "");
			// A spreadsheet gives each line of a cell a row of its own.
			const lines = inline(cell, definitions).split("<br>");
			const inert = lines.map((html) =>
				canRun(unescapeAll(html.replace(/<[^>]*>/g, ""))) ? WORD_JOINER + html : html,
			);
			return `<${tag}${attributes}>${inert.join('<br style="mso-data-placement:same-cell">')}</${tag}>`;
		});
		return `<tr>${cells.join("")}</tr>`;
	});
	return `<table border="1" cellpadding="6" style="border-collapse:collapse"><thead>${rows[0]}</thead><tbody>${rows.slice(1).join("")}</tbody></table>`;
}

function* contentOf(element: BlockElement, definitions: Definitions): Steps<string> {
	switch (element.kind) {
		case "paragraph": {
			const item = element.containers.at(-1);
			const html = inline(element.text, definitions);
			return item?.isFirstElement && item.kind !== "quote" ? html : `<p>${html}</p>`;
		}
		case "heading":
			return `<h${element.level}>${inline(element.text, definitions)}</h${element.level}>`;
		case "code":
		case "diagram":
			return `<pre><code>${escapeHtml(element.code)}</code></pre>`;
		case "formula":
			return `<p>${escapeHtml(element.tex.trim() + (element.punctuation ?? "")).replaceAll("\n", "<br>")}</p>`;
		case "image":
			return `<p>${image(element.address, element.label)}</p>`;
		case "table":
			return yield* table(element.table, definitions);
		case "rule":
			return "<hr>";
	}
}

const numberOf = (item: Container): number | undefined =>
	"number" in item ? item.number : undefined;

/** What opens and closes a container. An item of a list shares `list` with its neighbours. */
function tagsOf(
	container: Container,
	definitions: Definitions,
): { list?: string; open: string; close: string } {
	if (container.kind === "quote") return { open: "<blockquote>", close: "</blockquote>" };
	if (container.kind === "footnote")
		return { open: `<div>${markerOf(container, definitions)}`, close: "</div>" };
	const list = numberOf(container) === undefined ? "ul" : "ol";
	const box =
		container.kind === "task" ? markerOf({ ...container, number: undefined }, definitions) : "";
	return { list, open: `<li>${box}`, close: `</li></${list}>` };
}

/** The tags that lead from inside one element's lists and quotes to inside the next one's. */
function between(from: Container[], to: Container[], definitions: Definitions): string {
	const shared = to.filter(({ isFirstElement }) => !isFirstElement).length;
	const closing = from.slice(shared).map((container) => tagsOf(container, definitions).close);
	const opening = to.slice(shared).map((container, at) => {
		const { list, open } = tagsOf(container, definitions);
		const before = at === 0 && from[shared];
		const number = numberOf(container);
		if (
			list &&
			before &&
			tagsOf(before, definitions).list === list &&
			(list === "ul" || numberOf(before) === Number(number) - 1)
		) {
			closing[0] = "</li>";
			return open;
		}
		return list ? `<${list}${(number ?? 1) === 1 ? "" : ` start="${number}"`}>${open}` : open;
	});
	return closing.reverse().join("") + opening.join("");
}

/** Markdown as the reader shows it, for an app that takes rich text. It runs and loads nothing. */
export function* toHtml(markdown: string): Steps<string> {
	const { blocks, definitions } = yield* readDocument(markdown);
	const parts: string[] = [];
	let containers: Container[] = [];
	for (const block of blocks) {
		for (const element of block.elements) {
			const shown: BlockElement =
				isSpeakerLabel(block) && "text" in element
					? { ...element, kind: "heading", level: 4 }
					: element;
			parts.push(between(containers, element.containers, definitions));
			parts.push(yield* contentOf(shown, definitions));
			containers = element.containers;
			yield;
		}
	}
	parts.push(between(containers, [], definitions));
	const html = `<div ${FROM_MARKDOWN} style="white-space:pre-wrap">${parts.join("")}</div>`;
	return hasRightToLeft(markdown)
		? html.replace(/<(?:p|h\d|ul|ol|table)\b/g, '$& dir="auto"')
		: html;
}
