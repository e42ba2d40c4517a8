import type { Tag } from "./tree";

/** A paragraph, heading, table, formula or piece of code. */
export interface Block {
	/** The line breaks above it, and the marks of the items and quotes around it. */
	lead: string;
	markdown: string;
	/** The words written in it, with what was declared clutter where it stood. */
	words: string;
}

/** A quote, a list's item or a footnote. */
interface Container {
	marker: string;
	/** What its later lines start with, the containers around it included. */
	margin: string;
	/** It needs no blank line above it. */
	isTight: boolean;
}

/** The blocks of a document, each laid out within the containers that are open when it is added. */
export class Blocks {
	readonly all: Block[] = [];
	private containers: Container[] = [];
	/** How many of the containers hold a block already. */
	private filled = 0;

	get depth(): number {
		return this.containers.length;
	}

	/** The latest block, or null at the start of the document or of a container. */
	get last(): string | null {
		return this.filled === this.depth ? (this.all.at(-1)?.markdown ?? null) : null;
	}

	open(marker: string, indent: string, isTight = false): void {
		this.containers.push({ marker, margin: this.marginAt(this.depth) + indent, isTight });
	}

	/** False when the container stayed empty, which leaves no trace of it. */
	close(): boolean {
		const wasFilled = this.filled === this.depth;
		this.containers.pop();
		if (wasFilled) this.filled--;
		return wasFilled;
	}

	add(markdown: string, words: string): void {
		const outer = this.marginAt(this.filled);
		const gap = this.containers[this.filled]?.isTight ? "\n" : `\n${outer.trimEnd()}\n`;
		let lead = this.all.length > 0 ? gap + outer : "";
		while (this.filled < this.depth) lead += this.containers[this.filled++]?.marker;
		this.all.push({ lead, markdown: indented(markdown, this.marginAt(this.depth)), words });
	}

	private marginAt(depth: number): string {
		return depth === 0 ? "" : (this.containers[depth - 1]?.margin ?? "");
	}
}

function indented(text: string, margin: string): string {
	if (margin === "" || !text.includes("\n")) return text;
	const [padded, blank] = [`\n${margin}\n`, `\n${margin.trimEnd()}\n`];
	// Twice, since two blank lines share the break between them.
	return text.replaceAll("\n", `\n${margin}`).replaceAll(padded, blank).replaceAll(padded, blank);
}

const ITEM_NUMBER = /^\d{1,8}$/;

/** An item stays open until the next, so that what stands loose in a list joins the one before it. */
export class List {
	private isOpen = false;
	private hasItems = false;
	private delimiter = ".";

	/** `number` is null for bullets. `followsText` is true for a list under an item's own text. */
	constructor(
		private blocks: Blocks,
		private number: number | null,
		private followsText: boolean,
	) {}

	/** Gives the marker of the new item. `value` is a number that the item names for itself. */
	startItem(value = ""): string {
		this.end();
		if (this.number !== null && ITEM_NUMBER.test(value) && Number(value) !== this.number) {
			// Markdown counts on by itself, unless another delimiter starts a new list.
			if (this.hasItems) this.delimiter = this.delimiter === "." ? ")" : ".";
			this.number = Number(value);
		}
		const marker = this.number === null ? "- " : `${this.number}${this.delimiter} `;
		// Only a list that starts at 1 may follow text without a blank line.
		const isTight = this.hasItems || (this.followsText && (this.number ?? 1) === 1);
		this.blocks.open(marker, " ".repeat(marker.length), isTight);
		this.isOpen = true;
		return marker;
	}

	end(): void {
		if (!this.isOpen || !this.blocks.close()) return;
		this.hasItems = true;
		if (this.number !== null) this.number++;
	}
}

/** Null for bullets, and for a countdown, which Markdown would number upwards. */
export function firstNumberOf({ name, attributes }: Tag): number | null {
	if (name !== "ol" || attributes.reversed !== undefined) return null;
	const { start = "" } = attributes;
	return ITEM_NUMBER.test(start) ? Number(start) : 1;
}

export function heading(level: number, text: string): string {
	const line = text.replaceAll("\n", " ").replace(/^\*\*([^*]{1,1000})\*\*$/, "$1");
	const escaped = line.endsWith("#") ? line.replace(/(?<=^| )#(?=#*$)/, "\\#") : line;
	return line && `${"#".repeat(level)} ${escaped}`;
}

export function displayFormula(tex: string): string {
	return `$$\n${tex.replace(/\n\s*/g, "\n")}\n$$`;
}
