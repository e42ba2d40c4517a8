import { type HtmlNode, parseHtml, textOf } from "./tree";

function write(node: HtmlNode): string {
	if (typeof node === "string") return node.replace(/\s+/g, " ");
	if (/^(?:head|script|style|button|svg|nav)$/.test(node.name)) return "";
	if (node.name === "pre") return `\n\n\`\`\`\n${textOf(node).trimEnd()}\n\`\`\`\n\n`;
	const inner = node.children.map(write).join("");
	if (/^h[1-6]$/.test(node.name)) return `\n\n${"#".repeat(Number(node.name[1]))} ${inner}\n\n`;
	return /^(?:p|div|li|tr|br)$/.test(node.name) ? `\n\n${inner.trim()}\n\n` : inner;
}

/** Converts a page or a clipboard's fragment. Throws `OwnerError` past the nesting limit. */
export function htmlToMarkdown(html: string, _baseUrl?: string): string {
	return write(parseHtml(html))
		.replace(/\n\s*\n/g, "\n\n")
		.trim();
}
