import MarkdownIt from "markdown-it";
import { cleanUp } from "@/src/capture/paste/clean-up";
import { finish } from "@/src/utils/steps";

const parser = new MarkdownIt();

export const clean = (text: string) => finish(cleanUp(text)).markdown;

export const fence = (language: string, code: string) => `\`\`\`${language}\n${code}\n\`\`\``;

/** Each fenced block as [language, code], read by a parser that is not the app's. */
export const fencesOf = (markdown: string) =>
	parser
		.parse(markdown, {})
		.filter(({ type }) => type === "fence")
		.map(({ info, content }) => [info.trim(), content.replace(/\n$/, "")]);

/** Each table as rows of cells. */
export function tablesOf(markdown: string) {
	const tables: string[][][] = [];
	const tokens = parser.parse(markdown, {});
	tokens.forEach(({ type }, at) => {
		if (type === "table_open") tables.push([]);
		if (type === "tr_open") tables.at(-1).push([]);
		if (/^t[hd]_open$/.test(type))
			tables
				.at(-1)
				.at(-1)
				.push(tokens[at + 1].content);
	});
	return tables;
}
