import { codeLines, codeSpan, fence } from "./code";
import { escapeLineStarts } from "./escape";
import { imageMarkup, scriptDigits, styleOf } from "./inline";
import { LINK, Paragraph, type Style } from "./paragraph";
import { isDataTable, tableMarkdown } from "./tables";
import { BLOCKS, HEADINGS, type HtmlNode, hasClass, isTag, lineOf, type Tag, textOf } from "./tree";

/** What all the writers of one document share. */
interface Source {
	baseUrl: string | undefined;
	/** The text of the footnote that each mark refers to. */
	footnotes: Map<Tag, Tag>;
	/** The footnotes met so far, with their numbers. */
	numbers: Map<Tag, number>;
}

/** What the tags around a node make of it. */
interface Setting {
	styles: readonly Style[];
	keepsLines: boolean;
	/** In a heading or a cell, where no block can start. */
	inLine: boolean;
	nesting: number;
}

/** Deeper lists and quotes are written flat: each level copies its text and narrows the page. */
const MAX_NESTING = 10;
const LIST_START = /^(?:- |1\. )/;

/** Writes a simplified tree as Markdown. */
export function writeMarkdown(
	nodes: HtmlNode[],
	footnotes: Map<Tag, Tag>,
	baseUrl: string | undefined,
): string {
	const source: Source = { baseUrl, footnotes, numbers: new Map() };
	const setting: Setting = { styles: [], keepsLines: false, inLine: false, nesting: 0 };
	const blocks = new Writer(source).blocksOf(nodes, setting);
	for (const [note, number] of source.numbers) {
		const text = new Writer(source).blocksOf(note.children, setting).join("\n\n");
		blocks.push(`[^${number}]: ${indent(text, 4)}`);
	}
	return blocks.join("\n\n");
}

function indent(text: string, width: number): string {
	return text.replace(/\n(?!\n)/g, `\n${" ".repeat(width)}`);
}

/** What stands loose in a list, such as a list nested without an item, joins the item before it. */
function itemsOf(list: Tag): HtmlNode[][] {
	const items: HtmlNode[][] = [[]];
	for (const child of list.children) {
		const wrapsItems = isTag(child) && child.name !== "ul" && child.name !== "ol";
		const nodes =
			wrapsItems && child.name !== "li" && child.children.some(isItem) ? child.children : [child];
		for (const node of nodes) {
			if (isItem(node)) items.push([node]);
			else items.at(-1)?.push(node);
		}
	}
	return items;
}

function isItem(node: HtmlNode): boolean {
	return isTag(node) && node.name === "li";
}

class Writer {
	private blocks: string[] = [];
	private paragraph = new Paragraph();

	constructor(private source: Source) {}

	blocksOf(nodes: HtmlNode[], setting: Setting): string[] {
		for (const node of nodes) this.write(node, setting);
		this.endParagraph(setting);
		return this.blocks;
	}

	private write(node: HtmlNode, setting: Setting): void {
		if (typeof node === "string") {
			this.writeText(node, setting);
		} else if (BLOCKS.has(node.name)) {
			this.endParagraph(setting);
			const block = this.blockFor(node, setting);
			if (block) this.blocks.push(block);
			if (block === null) this.writeChildren(node, setting);
			this.endParagraph(setting);
		} else if (!this.writeInline(node, setting)) {
			this.writeChildren(node, setting);
		}
	}

	private writeText(text: string, setting: Setting): void {
		if (!setting.keepsLines) {
			this.paragraph.addText(text, setting.styles);
			return;
		}
		for (const [index, line] of text.split("\n").entries()) {
			if (index > 0) this.breakLine(setting);
			this.paragraph.addText(line, setting.styles);
		}
	}

	private writeChildren(tag: Tag, outer: Setting): void {
		let setting = outer;
		const style = styleOf(tag, this.source.baseUrl);
		if (style && !outer.styles.some(({ open }) => open === style.open)) {
			setting = { ...setting, styles: [...outer.styles, style] };
		}
		const space = tag.attributes.style?.match(/white-space(?:-collapse)?:\s*(\w+)/)?.[1];
		if (space || hasClass(tag, /whitespace-pre/)) {
			setting = { ...setting, keepsLines: /^(?:pre|break)/.test(space ?? "pre") };
		}
		if (tag.name === "q") this.paragraph.addText("“", setting.styles);
		for (const child of tag.children) this.write(child, setting);
		if (tag.name === "q") this.paragraph.addText("”", setting.styles);
	}

	/** False for a tag that only holds or styles its children. */
	private writeInline(tag: Tag, setting: Setting): boolean {
		const { paragraph } = this;
		switch (tag.name) {
			case "br":
				this.breakLine(setting);
				return true;
			case "code":
			case "kbd":
			case "samp":
			case "tt": {
				const code = textOf(tag).replace(/\s+/g, " ");
				if (code.startsWith(" ")) paragraph.addText(" ", setting.styles);
				if (code.trim()) paragraph.addMarkup(codeSpan(code.trim()), setting.styles);
				if (code.endsWith(" ")) paragraph.addText(" ", setting.styles);
				return true;
			}
			case "img": {
				const image = imageMarkup(tag, this.source.baseUrl);
				if (image) paragraph.addMarkup(image, []);
				return true;
			}
			case "input":
				if (paragraph.isEmpty && setting.nesting > 0) {
					paragraph.addMarkup(tag.attributes.checked === undefined ? "[ ]" : "[x]", []);
					paragraph.addText(" ", []);
				}
				return true;
			case "sub":
			case "sup": {
				const digits = scriptDigits(tag);
				if (digits) paragraph.addText(digits, setting.styles);
				return digits !== null;
			}
			case "#formula":
				if (tag.attributes.display && !setting.inLine) {
					this.endParagraph(setting);
					this.blocks.push(`$$\n${textOf(tag).replace(/\n\s*/g, "\n")}\n$$`);
				} else paragraph.addMarkup(`$${lineOf(tag)}$`, setting.styles);
				return true;
			case "#footnote": {
				const { footnotes, numbers } = this.source;
				const note = footnotes.get(tag) ?? tag;
				if (!numbers.has(note)) numbers.set(note, numbers.size + 1);
				const styles = setting.styles.filter(({ open }) => open !== LINK.open);
				paragraph.addMarkup(`[^${numbers.get(note)}]`, styles);
				return true;
			}
			default:
				return false;
		}
	}

	/** Null for a block that only holds its children. */
	private blockFor(tag: Tag, setting: Setting): string | null {
		if (setting.inLine) {
			if (tag.name === "pre") return codeLines(textOf(tag));
			if (tag.name !== "li") return null;
			const item = this.linesOf(tag, setting).join("\n");
			return item && `• ${item}`;
		}
		if (HEADINGS.has(tag.name)) {
			const text = this.linesOf(tag, setting).join(" ").replaceAll("\n", " ");
			const plain = text.replace(/^\*\*([^*]+)\*\*$/, "$1").replace(/(?<=^| )#(?=#*$)/, "\\#");
			return plain && `${"#".repeat(Number(tag.name.charAt(1)))} ${plain}`;
		}
		if (tag.name === "hr")
			return this.blocks.length === 0 || this.blocks.at(-1) === "---" ? "" : "---";
		if (tag.name === "pre") return fence(textOf(tag), tag.attributes.language ?? "");
		if (tag.name === "table" && isDataTable(tag)) {
			return tableMarkdown(tag, (cell) => this.linesOf(cell, setting).join("\n"));
		}
		if (setting.nesting >= MAX_NESTING) return null;
		const inner = { ...setting, nesting: setting.nesting + 1 };
		if (tag.name === "ul" || tag.name === "ol") return this.list(tag, inner);
		if (tag.name !== "blockquote") return null;
		const quoted = new Writer(this.source).blocksOf(tag.children, inner).join("\n\n");
		return quoted && `> ${quoted.replaceAll("\n", "\n> ")}`;
	}

	private linesOf(tag: Tag, setting: Setting): string[] {
		return new Writer(this.source).blocksOf(tag.children, { ...setting, inLine: true });
	}

	private list(list: Tag, setting: Setting): string {
		const start = list.attributes.start ?? "";
		let number = /^\d{1,8}$/.test(start) ? Number(start) : 1;
		const items: string[] = [];
		for (const nodes of itemsOf(list)) {
			const blocks = new Writer(this.source).blocksOf(nodes, setting);
			if (blocks.length === 0) continue;
			const marker = list.name === "ol" ? `${number++}. ` : "- ";
			const text = blocks.reduce(
				(sum, next) => sum + (LIST_START.test(next) ? "\n" : "\n\n") + next,
			);
			items.push(marker + indent(text, marker.length));
		}
		return items.join("\n");
	}

	private breakLine(setting: Setting): void {
		if (this.paragraph.endsWithBreak) this.endParagraph(setting);
		else this.paragraph.addBreak();
	}

	private endParagraph(setting: Setting): void {
		if (this.paragraph.isEmpty) return;
		const text = this.paragraph.finish();
		this.blocks.push(setting.inLine ? text : escapeLineStarts(text));
		this.paragraph = new Paragraph();
	}
}
