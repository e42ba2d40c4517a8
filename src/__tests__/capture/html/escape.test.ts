import fc from "fast-check";
import { parser } from "@/src/markdown/parser";
import { plainText } from "@/src/markdown/reading";
import { textToMarkdown } from "@/src/markdown/write/escape";
import { htmlToMarkdown } from "./support";

const RUNS = { seed: 5, numRuns: 1000 };

const PIECES = [
	..."\\`*_~^[]()<>&!$#-+=|:.\"'/",
	..." a b 1 2 é 語 。 😀 x".split(" "),
	...[
		" ",
		" ",
		" ",
		"**",
		"~~",
		"$$",
		"1. ",
		"---",
		"[^1]",
		"[x] ",
		"](u)",
		"&amp;",
		"<br>",
		"\\(",
		"\\]",
	],
];
const text = fc
	.array(fc.constantFrom(...PIECES), { maxLength: 8 })
	.map((pieces) => pieces.join(""));

const encoded = (words: string) => words.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
const unspaced = (words: string) => words.replace(/\s/g, "");

type Sample = { html: string; words: string };

const join = (samples: Sample[]): Sample => ({
	html: samples.map((sample) => sample.html).join(""),
	words: samples.map((sample) => sample.words).join(""),
});

const { inline } = fc.letrec<{ inline: Sample; piece: Sample }>((tie) => ({
	inline: fc.array(tie("piece"), { maxLength: 4 }).map(join),
	piece: fc.oneof(
		{ maxDepth: 3 },
		text.map((words) => ({ html: encoded(words), words })),
		fc.constant({ html: "<br>", words: "" }),
		text.map((words) => ({ html: `<code>${encoded(words)}</code>`, words })),
		fc
			.tuple(fc.constantFrom("b", "i", "s", 'a href="https://a.example/"'), tie("inline"))
			.map(([tag, { html, words }]) => ({ html: `<${tag}>${html}</${tag[0]}>`, words })),
	),
}));

/** The words that the reader shows, and the kinds of block that it finds. */
function read(markdown: string) {
	const tokens = parser.parse(markdown, {});
	const shown = tokens
		.flatMap((token) => token.children ?? [])
		.map((token) => (token.type.includes("formula") ? "(formula)" : token.content));
	const blocks = tokens
		.filter((token) => token.level === 0)
		.map((token) => token.tag || token.type);
	// The cells of a table are parsed only when they are drawn.
	return { words: unspaced(blocks[0] === "table" ? plainText(markdown) : shown.join("")), blocks };
}

test.each([
	["p", "<p>", "</p>"],
	["h2", "<h2>", "</h2>"],
	["ul", "<ul><li>", "</li></ul>"],
	["blockquote", "<blockquote>", "</blockquote>"],
	["table", "<table><tr><th>", "</th></tr></table>"],
])("text in %s reads back as it was written", (block, open, close) => {
	fc.assert(
		fc.property(inline, ({ html, words }) => {
			const result = read(htmlToMarkdown(open + html + close));
			expect(result.words).toBe(unspaced(words));
			expect(result.blocks.filter((kind) => kind !== block && kind !== "pre")).toEqual([]);
		}),
		RUNS,
	);
});

test("plain text reads back as it was written", () => {
	fc.assert(
		fc.property(fc.array(text, { maxLength: 5 }), (lines) => {
			const result = read(textToMarkdown(lines.join("\n")));
			expect(result.words).toBe(unspaced(lines.join("")));
			expect(result.blocks.filter((kind) => kind !== "p")).toEqual([]);
		}),
		RUNS,
	);
});

test.each([
	"It costs $5 and $10, or US$20 [sic] (about ~4 km).",
	"Use snake_case_names, C# and 2 * 3 < 7 > 1 at AT&T!",
	"-5 degrees in C:\\Users\\me, #1 of 2024. A | B",
	"3.5 million people",
])("needs no backslash in: %s", (sentence) => {
	expect(htmlToMarkdown(`<p>${encoded(sentence)}</p>`)).toBe(sentence);
});
