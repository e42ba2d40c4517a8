import { fence } from "@/src/markdown/write/code";
import { escapeLineStarts } from "@/src/markdown/write/escape";
import { displayFormula, footnote, heading, list, quote } from "./blocks";
import { addCode, addImage, scriptDigits, styleOf, withoutLink } from "./inline";
import { Paragraph, type Style } from "./paragraph";
import { isDataTable, tableMarkdown } from "./tables";
import { BLOCKS, HEADINGS, type HtmlNode, hasClass, lineOf, names, type Tag, textOf } from "./tree";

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
	/** In a heading or a cell, where a block can only be a line. */
	inLine: boolean;
	nesting: number;
}

/** Deeper lists and quotes are written flat: each level copies its text and narrows the page. */
const MAX_NESTING = 10;
const CODE_TAGS = names("code kbd samp tt");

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
		blocks.push(footnote(number, new Writer(source).blocksOf(note.children, setting)));
	}
	return blocks.join("\n\n");
}

/** Writes the blocks of one container: the document, a quote, an item or a cell. */
class Writer {
	private blocks: string[] = [];
	private paragraph = new Paragraph();

	constructor(private source: Source) {}

	blocksOf(nodes: HtmlNode[], setting: Setting): string[] {
		for (const node of nodes) this.write(node, setting);
		if (setting.inLine) return [this.paragraph.finish()];
		this.endParagraph(setting);
		return this.blocks;
	}

	private write(node: HtmlNode, setting: Setting): void {
		if (typeof node === "string") {
			this.writeText(node, setting);
		} else if (BLOCKS.has(node.name)) {
			this.endParagraph(setting);
			if (setting.inLine) this.writeAsLines(node, setting);
			else this.writeBlock(node, setting);
			this.endParagraph(setting);
		} else {
			this.writeInline(node, setting);
		}
	}

	private writeText(text: string, setting: Setting): void {
		(setting.keepsLines ? text.split("\n") : [text]).forEach((line, index) => {
			if (index > 0) this.breakLine(setting);
			this.paragraph.addText(line, setting.styles);
		});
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

	private writeInline(tag: Tag, setting: Setting): void {
		const { name, attributes } = tag;
		const { paragraph } = this;
		const digits = (name === "sup" || name === "sub") && scriptDigits(tag);
		if (digits) paragraph.addText(digits, setting.styles);
		else if (name === "br") this.breakLine(setting);
		else if (CODE_TAGS.has(name)) addCode(paragraph, textOf(tag), setting.styles);
		else if (name === "img") addImage(paragraph, tag, this.source.baseUrl);
		else if (name === "#formula") this.writeFormula(tag, setting);
		else if (name === "#footnote") this.writeFootnoteMark(tag, setting);
		else if (name === "input" && paragraph.isEmpty && setting.nesting > 0) {
			paragraph.addMarkup(attributes.checked === undefined ? "[ ]" : "[x]", []);
			paragraph.addText(" ", []);
		} else this.writeChildren(tag, setting);
	}

	private writeFormula(tag: Tag, setting: Setting): void {
		if (tag.attributes.display && !setting.inLine) {
			this.endParagraph(setting);
			this.blocks.push(displayFormula(textOf(tag)));
		} else this.paragraph.addMarkup(`$${lineOf(tag)}$`, setting.styles);
	}

	private writeFootnoteMark(mark: Tag, setting: Setting): void {
		const { footnotes, numbers } = this.source;
		const note = footnotes.get(mark) ?? mark;
		if (!numbers.has(note)) numbers.set(note, numbers.size + 1);
		this.paragraph.addMarkup(`[^${numbers.get(note)}]`, withoutLink(setting.styles));
	}

	private writeBlock(tag: Tag, setting: Setting): void {
		const block = this.blockFor(tag, setting);
		if (block === null) this.writeChildren(tag, setting);
		else if (block !== "") this.blocks.push(block);
	}

	/** Null for a block that only holds its children. */
	private blockFor(tag: Tag, setting: Setting): string | null {
		const { name } = tag;
		if (HEADINGS.has(name)) return heading(Number(name.charAt(1)), this.linesIn(tag, setting));
		if (name === "hr") return (this.blocks.at(-1) ?? "---") === "---" ? "" : "---";
		if (name === "pre") return fence(textOf(tag), tag.attributes.language);
		if (name === "table" && isDataTable(tag)) {
			return tableMarkdown(tag, (cell) => this.linesIn(cell, setting));
		}
		if (setting.nesting >= MAX_NESTING) return null;
		if (name === "ul" || name === "ol") return list(tag, (nodes) => this.nested(nodes, setting));
		return name === "blockquote" ? quote(this.nested(tag.children, setting)) : null;
	}

	private writeAsLines(tag: Tag, setting: Setting): void {
		if (tag.name === "li" && tag.textLength > 0) this.paragraph.addBullet();
		if (tag.name !== "pre") this.writeChildren(tag, setting);
		else {
			for (const line of textOf(tag).split("\n")) {
				addCode(this.paragraph, line, setting.styles);
				this.paragraph.addBreak();
			}
		}
	}

	private nested(nodes: HtmlNode[], setting: Setting): string[] {
		return new Writer(this.source).blocksOf(nodes, { ...setting, nesting: setting.nesting + 1 });
	}

	private linesIn(tag: Tag, setting: Setting): string {
		return new Writer(this.source).blocksOf(tag.children, { ...setting, inLine: true }).join("");
	}

	private breakLine(setting: Setting): void {
		if (this.paragraph.endsWithBreak) this.endParagraph(setting);
		else this.paragraph.addBreak();
	}

	private endParagraph(setting: Setting): void {
		if (this.paragraph.isEmpty) return;
		if (setting.inLine) {
			this.paragraph.addBreak();
			return;
		}
		this.blocks.push(escapeLineStarts(this.paragraph.finish()));
		this.paragraph = new Paragraph();
	}
}
