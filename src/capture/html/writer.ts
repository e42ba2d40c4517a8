import { fence } from "@/src/markdown/write/escape";
import { isPause, type Steps } from "@/src/utils/steps";
import { type Block, Blocks, displayFormula, firstNumberOf, heading, List } from "./blocks";
import {
	addCode,
	addImage,
	codeOf,
	laysOutBoxes,
	readsUnraised,
	scriptOf,
	scriptText,
	standsApart,
	startsOwnWord,
	styleOf,
	withoutLink,
} from "./inline";
import { Paragraph, type Style } from "./paragraph";
import { isCell, isDataTable, Table } from "./tables";
import {
	attributeOf,
	BLOCKS,
	HEADINGS,
	type HtmlNode,
	lineOf,
	names,
	type Tag,
	textOf,
} from "./tree";
import { type Descent, type Visitor, walk } from "./walk";

/** What the tags around a node make of it. */
interface Setting {
	styles: readonly Style[];
	keepsLines: boolean;
	/** In a heading or a cell, where a block can only be a line. */
	inLine: boolean;
	list: List | null;
	table: Table | null;
}

const TOP: Setting = { styles: [], keepsLines: false, inLine: false, list: null, table: null };

/** Deeper lists and quotes are written flat, since each level narrows the page. */
const MAX_NESTING = 10;
const BLOCKS_PER_STEP = 500;
const CODE_TAGS = names("code kbd samp tt");

/** Writes a simplified tree as Markdown, and leaves the tree as it is. */
export function* writeMarkdown(
	nodes: HtmlNode[],
	footnotes: Map<Tag, Tag>,
	baseUrl: string | undefined,
): Steps<string> {
	return yield* joinBlocks(yield* new Writer(footnotes, baseUrl, false).blocksOf(nodes));
}

/** Writes a simplified tree block by block, with the words of each for the guard to check. */
export function writeBlocks(nodes: HtmlNode[], footnotes: Map<Tag, Tag>): Steps<Block[]> {
	return new Writer(footnotes, undefined, true).blocksOf(nodes);
}

export function* joinBlocks(blocks: Block[]): Steps<string> {
	// Joined a few at a time, since adding each to one string leaves the copying for a single step.
	const pieces: string[] = [];
	for (let at = 0; at < blocks.length; at += BLOCKS_PER_STEP) {
		const some = blocks.slice(at, at + BLOCKS_PER_STEP);
		pieces.push(some.map(({ lead, markdown }) => lead + markdown).join(""));
		yield;
	}
	return pieces.join("");
}

class Writer {
	private blocks = new Blocks();
	private paragraph = new Paragraph(true);
	private setting = TOP;
	/** The words met since the last block ended. */
	private words = "";
	/** The footnotes met so far, with their numbers. */
	private numbers = new Map<Tag, number>();

	constructor(
		private footnotes: Map<Tag, Tag>,
		private baseUrl: string | undefined,
		private notesWords: boolean,
	) {}

	*blocksOf(nodes: HtmlNode[]): Steps<Block[]> {
		yield* walk(nodes, this.write);
		this.endParagraph();
		const last = this.blocks.all.at(-1);
		if (last) last.words += this.words;
		// A footnote's words were noted where it stood.
		this.notesWords = false;
		this.words = "";
		for (const [note, number] of this.numbers) {
			if (isPause(number)) yield;
			this.blocks.open(`[^${number}]: `, "    ");
			yield* walk(note.children, this.write);
			this.endParagraph();
			this.blocks.close();
		}
		return this.blocks.all;
	}

	private write: Visitor = (node) => {
		if (typeof node === "string") return this.writeText(node);
		if (!node.shown || !this.notesWords) return this.writeTag(node);
		if (BLOCKS.has(node.name) || node.attributes.display) this.endParagraph();
		// First what the selection showed, and then what the tag has become.
		const shown = { nodes: node.shown, visit: this.noteShown };
		return {
			nodes: ["", node],
			visit: (part) => (part === node ? this.writeRewritten(node) : shown),
		};
	};

	private writeRewritten(tag: Tag): Descent | false {
		const inner = this.writeTag(tag);
		return inner && { visit: this.write, ...(inner === true ? { nodes: tag.children } : inner) };
	}

	private noteShown: Visitor = (node) => {
		this.noteApart(typeof node === "string" ? node : attributeOf(node, "alt"));
		return typeof node !== "string" && { nodes: node.shown ?? node.children };
	};

	private note(words: string): void {
		if (this.notesWords) this.words += words;
	}

	/** Between tabs, since the guard would take a sign and a space for a list's marker. */
	private noteApart(words: string): void {
		this.note(`\t${words}\t`);
	}

	private writeTag(tag: Tag): Descent | boolean {
		if (!BLOCKS.has(tag.name)) return tag.name !== "#erased" && this.writeInline(tag);
		this.endParagraph();
		return this.setting.inLine ? this.writeAsLines(tag) : this.writeBlock(tag);
	}

	private writeText(text: string): false {
		const { keepsLines, styles } = this.setting;
		if (keepsLines && text.includes("\n")) {
			text.split("\n").forEach((line, index) => {
				if (index > 0) this.breakLine(/^ +(?=[\w@$}\])<])/.exec(line)?.[0]);
				this.writeText(line);
			});
		} else {
			this.note(text);
			this.paragraph.addText(text, styles);
		}
		return false;
	}

	/** Goes into a tag's children with another setting. */
	private enter(tag: Tag, change: Partial<Setting> | null, done?: () => void): Descent | true {
		if (!change) return done ? { nodes: tag.children, done } : true;
		const outer = this.setting;
		this.setting = { ...outer, ...change };
		const leave = (): void => {
			done?.();
			this.setting = outer;
		};
		return { nodes: tag.children, done: leave };
	}

	private writeChildren(tag: Tag, done?: () => void): Descent | true {
		let change: Partial<Setting> | null = null;
		const { styles } = this.setting;
		const style = styleOf(tag, this.baseUrl);
		if (style && !styles.some(({ open }) => open === style.open)) {
			change = { styles: [...styles, style] };
			if (style.target && startsOwnWord(tag, this.paragraph.touching)) this.writeText(" ");
		}
		const space = tag.attributes.style?.match(/white-space(?:-collapse)?:\s*(\w+)/)?.[1];
		if (space || tag.attributes.class?.includes("whitespace-pre")) {
			change = { ...change, keepsLines: /^(?:pre|break)/.test(space ?? "pre") };
		}
		return this.enter(tag, change, done);
	}

	private writeInline(tag: Tag): Descent | boolean {
		const { name, attributes } = tag;
		const { paragraph } = this;
		const script = scriptOf(tag);
		if (script) return this.writeScript(tag, script);
		if (name === "q") return { nodes: ["“", ...tag.children, "”"] };
		if (name === "rt" && tag.textLength > 0) return { nodes: ["(", ...tag.children, ")"] };
		if (name === "br") this.breakLine();
		else if (CODE_TAGS.has(name)) this.writeCode(codeOf(tag));
		else if (name === "img") addImage(paragraph, tag, this.baseUrl);
		else if (name === "#formula") this.writeFormula(tag);
		else if (name === "#footnote") this.writeFootnoteMark(tag);
		else if (name === "input" && paragraph.isEmpty && this.setting.list) {
			this.writeMarkup(attributes.checked === undefined ? "[ ]" : "[x]", []);
			this.writeText(" ");
		} else if (standsApart(tag) || (paragraph.touching && tag.parent && laysOutBoxes(tag.parent))) {
			this.separate();
			return this.writeChildren(tag, this.separate);
		} else return this.writeChildren(tag);
		return false;
	}

	private writeMarkup(markup: string, styles = this.setting.styles): void {
		this.note(markup);
		this.paragraph.addMarkup(markup, styles);
	}

	private writeCode(code: string): void {
		this.noteApart(code);
		addCode(this.paragraph, code, this.setting.styles);
	}

	/** 10⁶ must not read as 106, nor 2ⁿ as 2n. */
	private writeScript(tag: Tag, script: "sup" | "sub"): Descent | boolean {
		const text = scriptText(tag, script);
		if (text !== null) {
			const followsMark = /^[⁰¹²³⁴-⁹]{2}/.test(this.paragraph.touching + text);
			this.noteApart(text);
			this.paragraph.addText(followsMark ? ` ${text}` : text, this.setting.styles);
			return false;
		}
		if (readsUnraised(tag)) return true;
		this.writeMarkup(`<${script}>`);
		return this.enter(tag, null, () => this.writeMarkup(`</${script}>`));
	}

	private writeFormula(tag: Tag): void {
		if (tag.attributes.display && !this.setting.inLine) {
			this.endParagraph();
			const formula = displayFormula(textOf(tag));
			this.note(formula);
			this.addBlock(formula);
		} else this.writeMarkup(`$${lineOf(tag)}$`);
	}

	private writeFootnoteMark(mark: Tag): void {
		const { footnotes, numbers } = this;
		const note = footnotes.get(mark) ?? mark;
		if (!numbers.has(note)) numbers.set(note, numbers.size + 1);
		this.writeMarkup(`[^${numbers.get(note)}]`, withoutLink(this.setting.styles));
	}

	private writeBlock(tag: Tag): Descent | boolean {
		const { name, attributes } = tag;
		const { list, table } = this.setting;
		if (HEADINGS.has(name)) {
			return this.writeLines(tag, (text) => this.addBlock(heading(Number(name.charAt(1)), text)));
		}
		if (table && isCell(tag)) return this.writeLines(tag, (text) => table.addCell(tag, text));
		if (table && name === "tr") return this.enter(tag, null, () => table.endRow());
		if (name === "table" && isDataTable(tag)) return this.writeTable(tag);
		if (this.blocks.depth < MAX_NESTING) {
			if (name === "ul" || name === "ol") return this.writeList(tag);
			if (name === "blockquote") return this.writeQuote(tag);
		}
		if (name === "li" && list) this.note(list.startItem(attributes.value));
		if (name === "hr" && (this.blocks.last ?? "---") !== "---") this.addBlock("---");
		if (name !== "pre") return this.writeChildren(tag, this.endParagraph);
		this.paragraph.addText(attributes.caption ?? "", []);
		this.endParagraph();
		this.addBlock(fence(textOf(tag).trimEnd(), attributes.language));
		return false;
	}

	private writeTable(tag: Tag): Descent | true {
		const table = new Table();
		return this.enter(tag, { table, list: null }, () => {
			this.endParagraph();
			this.addBlock(table.finish());
		});
	}

	private writeList(tag: Tag): Descent | true {
		const list = new List(this.blocks, firstNumberOf(tag), this.setting.list !== null);
		list.startItem();
		return this.enter(tag, { list }, () => {
			this.endParagraph();
			list.end();
		});
	}

	private writeQuote(tag: Tag): Descent | true {
		this.blocks.open("> ", "> ");
		return this.enter(tag, { list: null }, () => {
			this.endParagraph();
			this.blocks.close();
		});
	}

	/** Hands the text of a heading or a cell to `take`. */
	private writeLines(tag: Tag, take: (text: string) => void): Descent | true {
		const outer = this.paragraph;
		this.paragraph = new Paragraph(false);
		return this.enter(tag, { inLine: true }, () => {
			take(this.paragraph.finish());
			this.paragraph = outer;
		});
	}

	private writeAsLines(tag: Tag): Descent | boolean {
		if (tag.name === "li" && tag.textLength > 0) this.paragraph.addBullet();
		if (tag.name !== "pre") return this.writeChildren(tag, this.endParagraph);
		const writeLine: Visitor = (line) => {
			this.writeCode(textOf(line));
			this.paragraph.addBreak();
			return false;
		};
		return { nodes: textOf(tag).split("\n"), visit: writeLine };
	}

	private separate = (): void => {
		this.note(" ");
		this.paragraph.separate();
	};

	private breakLine(indent = ""): void {
		this.note("\n");
		if (this.paragraph.endsWithBreak) this.endParagraph();
		else this.paragraph.addBreak(indent);
	}

	private endParagraph = (): void => {
		this.note("\n");
		if (this.paragraph.isEmpty) return;
		if (this.setting.inLine) this.paragraph.addBreak();
		else this.addBlock(this.paragraph.finish());
	};

	private addBlock(markdown: string): void {
		if (markdown === "") return;
		this.blocks.add(markdown, this.words);
		this.words = "";
	}
}
