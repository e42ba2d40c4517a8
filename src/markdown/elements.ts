import type { Token } from "markdown-it";
import type { TextRange } from "@/src/types/text-range";
import { parser } from "./parser";
import { type Table, tableOf } from "./tables";

const ALERTS = ["note", "tip", "important", "warning", "caution"] as const;

/** The kind of a quote that opens with a marker such as `[!NOTE]`. */
export type Alert = (typeof ALERTS)[number];

/** A quote, list item or footnote around an element. */
export type Container = { isFirstElement: boolean } & (
	| { kind: "quote"; alert?: Alert }
	| { kind: "bullet" }
	| { kind: "number"; number: number }
	| { kind: "task"; isDone: boolean; number?: number }
	| { kind: "footnote"; label: string }
);

/** What stands apart from prose, as a block of its own. */
export type Figure =
	| { kind: "code"; code: string; language: string }
	| { kind: "diagram"; code: string }
	| {
			kind: "formula";
			tex: string;
			/** What follows the formula to end its sentence or clause. */
			punctuation?: string;
	  }
	| { kind: "table"; table: Table }
	| { kind: "image"; address: string; label: string };

type Content =
	| Figure
	| { kind: "paragraph"; text: string }
	| { kind: "heading"; text: string; level: number }
	| { kind: "rule" };

/** The smallest part of a text that stands on lines of its own. Nesting is flattened into it. */
export type BlockElement = Content & TextRange & { containers: Container[] };

export function isProse(element: BlockElement): element is Exclude<BlockElement, Figure> {
	return element.kind === "paragraph" || element.kind === "heading" || element.kind === "rule";
}

function fenceContent(token: Token): Figure {
	const code = token.content.endsWith("\n") ? token.content.slice(0, -1) : token.content;
	const [language = ""] = parser.utils.unescapeAll(token.info).trim().split(/\s/, 1);
	if (language.toLowerCase() === "mermaid") return { kind: "diagram", code };
	if (language === "math") return { kind: "formula", tex: code };
	return { kind: "code", code, language };
}

function contentOf(token: Token, next: Token | undefined): Content | null {
	switch (token.type) {
		case "paragraph_open":
			return { kind: "paragraph", text: next?.content ?? "" };
		case "heading_open":
			return { kind: "heading", text: next?.content ?? "", level: Number(token.tag[1]) };
		case "fence":
		case "code_block":
		case "ruled_code":
			return fenceContent(token);
		case "formula_block":
			return { kind: "formula", tex: token.content, punctuation: token.info || undefined };
		case "table":
			return { kind: "table", table: tableOf(token) };
		case "hr":
			return { kind: "rule" };
		default:
			return null;
	}
}

/** A marker at the start of its text makes a list item a task, and a quote an alert. */
function readMarker(item: Container, text: string): { container: Container; text: string } | null {
	if (item.kind === "quote") {
		const [marker, word = ""] = /^\[!([A-Za-z]{3,12})\][-+]?(?:\s+|$)/.exec(text) ?? [];
		if (!marker) return null;
		const name = word.toLowerCase();
		const title = `**${name.replace(/./, (first) => first.toUpperCase())}**`;
		return {
			container: { ...item, alert: ALERTS.find((alert) => alert === name) ?? "note" },
			text: `${title}  \n${text.slice(marker.length)}`.trimEnd(),
		};
	}
	const box = item.kind !== "footnote" && /^\[([ xX])\](?:\s+|$)/.exec(text);
	if (!box) return null;
	return {
		container: { ...item, kind: "task", isDone: box[1] !== " " },
		text: text.slice(box[0].length),
	};
}

/** Turns block tokens into elements. It keeps track of lists and quotes from window to window. */
export class ElementReader {
	readonly elements: BlockElement[] = [];
	private containers: Container[] = [];
	/** The next item's number, by the level of its list. */
	private readonly numbers: number[] = [];

	read(tokens: Token[], rangeOf: (token: Token) => TextRange): void {
		tokens.forEach((token, index) => {
			const next = tokens[index + 1];
			if (token.type === "ordered_list_open") this.numbers[token.level + 1] = Number(next?.info);
			const container = this.containerOf(token);
			if (container) this.containers = [...this.containers, container];
			if (/^(list_item|blockquote|footnote_reference)_close$/.test(token.type)) {
				this.containers = this.containers.slice(0, -1);
			}
			const isEmptyItem = token.type === "list_item_open" && next?.nesting === -1;
			const content: Content | null = isEmptyItem
				? { kind: "paragraph", text: "" }
				: contentOf(token, next);
			if (content) this.add(content, rangeOf(token));
		});
	}

	private containerOf({ type, info, level, meta }: Token): Container | null {
		if (type === "blockquote_open") return { kind: "quote", isFirstElement: true };
		if (type === "footnote_reference_open") {
			return { kind: "footnote", label: String(meta?.label), isFirstElement: true };
		}
		if (type !== "list_item_open") return null;
		if (!info) return { kind: "bullet", isFirstElement: true };
		const number = this.numbers[level] ?? 1;
		this.numbers[level] = number + 1;
		return { kind: "number", number, isFirstElement: true };
	}

	private add(content: Content, range: TextRange): void {
		const item = this.containers.at(-1);
		if (content.kind === "paragraph" && item?.isFirstElement) {
			const marked = readMarker(item, content.text);
			if (marked) {
				content.text = marked.text;
				this.containers = [...this.containers.slice(0, -1), marked.container];
			}
		}
		this.elements.push(Object.assign(content, range, { containers: this.containers }));
		this.containers = continued(this.containers);
	}
}

/** The same containers, for what follows their first element. */
export function continued(containers: Container[]): Container[] {
	if (!containers.at(-1)?.isFirstElement) return containers;
	return containers.map((container) => ({ ...container, isFirstElement: false }));
}
