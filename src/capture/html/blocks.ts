import { type HtmlNode, isTag, type Tag } from "./tree";

/** Only such a list may follow an item's text without a blank line. */
const TIGHT_LIST = /^(?:- |1\. )/;

export function heading(level: number, text: string): string {
	const line = text
		.replaceAll("\n", " ")
		.replace(/^\*\*([^*]+)\*\*$/, "$1")
		.replace(/(?<=^| )#(?=#*$)/, "\\#");
	return line && `${"#".repeat(level)} ${line}`;
}

export function displayFormula(tex: string): string {
	return `$$\n${tex.replace(/\n\s*/g, "\n")}\n$$`;
}

export function quote(blocks: string[]): string {
	const lines = blocks.length > 0 ? blocks.join("\n\n").split("\n") : [];
	return lines.map((line) => (line ? `> ${line}` : ">")).join("\n");
}

export function footnote(number: number, blocks: string[]): string {
	return `[^${number}]: ${indent(blocks.join("\n\n"), 4)}`;
}

export function list(tag: Tag, blocksOf: (nodes: HtmlNode[]) => string[]): string {
	const start = tag.attributes.start ?? "";
	let number = /^\d{1,8}$/.test(start) ? Number(start) : 1;
	const items: string[] = [];
	for (const nodes of itemsOf(tag)) {
		const blocks = blocksOf(nodes);
		if (blocks.length === 0) continue;
		const marker = tag.name === "ol" ? `${number++}. ` : "- ";
		const text = blocks.reduce((sum, next) => sum + (TIGHT_LIST.test(next) ? "\n" : "\n\n") + next);
		items.push(marker + indent(text, marker.length));
	}
	return items.join("\n");
}

/** What stands loose in a list, such as a list nested without an item, joins the item before it. */
function itemsOf(tag: Tag): HtmlNode[][] {
	const isItem = (node: HtmlNode): boolean => isTag(node) && node.name === "li";
	const wrapsItems = (node: Tag): boolean =>
		!/^(?:ul|ol|li)$/.test(node.name) && node.children.some(isItem);
	const items: HtmlNode[][] = [[]];
	for (const child of tag.children) {
		for (const node of isTag(child) && wrapsItems(child) ? child.children : [child]) {
			if (isItem(node)) items.push([node]);
			else items.at(-1)?.push(node);
		}
	}
	return items;
}

function indent(text: string, width: number): string {
	return text.replace(/\n(?!\n)/g, `\n${" ".repeat(width)}`);
}
