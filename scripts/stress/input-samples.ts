import { seededRandom } from "@/bench/seeded";
import clipboards from "@/src/__tests__/capture/paste/clipboards.json";

export type InputKind = "clipboard" | "page" | "markdown" | "query";

export interface Input {
	kind: InputKind;
	text: string;
	html: string | null;
}

const KINDS: InputKind[] = ["clipboard", "page", "markdown", "query"];

const ODD_CHARACTERS = [
	..."\0\r\n\t \u00a0\u200b\u200d\u202e\u2028\ufeff\u0301\ue200\ue201\ue202éßİ語ก🌿",
	...["\ud83c", "\udf3f", "\uffff", "ﷺ", "\n\n", "word ", "__proto__", "constructor"],
];
const MARKDOWN_BITS =
	'```¦~~~¦`¦|¦|---|¦\\¦> ¦- ¦1. ¦- [x] ¦# ¦===¦**¦_¦[¦]¦(¦)¦![¦[^1]¦[^1]: ¦[a]: ¦$¦$$¦\\[¦\\(¦{¦}¦^¦<br>¦<think>¦&#0;¦"¦-->¦    ¦\t•\t¦Copy code¦[cite: 1]¦https://a.org/%?b=(¦data:image/png;base64,';
const HTML_BITS =
	'<div>¦</div>¦<p>¦<pre>¦<code>¦<table>¦<tr>¦<td colspan="999999" rowspan="0">¦<ul>¦<ol start="-1e9">¦<li>¦<blockquote>¦<b>¦<a href="//[">¦<img src="%">¦<base href=":">¦<math>¦<sup>¦<noscript>¦<!--¦<script type="application/ld+json">[null]</script>¦<meta charset="shift_jis">¦&#x110000;¦<¦"';
const QUERY_BITS = "\"¦'¦*¦-¦+¦#¦%¦(¦)¦:¦^¦\\¦ OR ¦ NEAR(¦c++¦a¦code ¦煮粥";
const BITS: Record<InputKind, string[]> = {
	clipboard: MARKDOWN_BITS.split("¦"),
	markdown: MARKDOWN_BITS.split("¦"),
	page: HTML_BITS.split("¦"),
	query: QUERY_BITS.split("¦"),
};

const PARAGRAPH =
	"<p>A tide table lists the times of high and low water, <a href=b>port by port</a>.</p>";
const PAGE = `<!doctype html><title>Tides | Coast</title><meta name="author" content="Coast desk">
<script type="application/ld+json">{"@type":"Article","headline":"Tides","author":[{"name":"Desk"}]}</script>
<nav><a href="/">Home</a></nav><article><h1>Tides</h1>${PARAGRAPH.repeat(4)}CONTENT
<figure><img data-src="a.png"><figcaption>A chart</figcaption></figure><ol><li>One<ul><li>Two</ul></ol></article>`;
const DRAWINGS = [
	'```mermaid\ngraph TD\n  A["Fill (cold)"] -->|lid| B{Boil}\n  subgraph S\n  B --> A\n  end\n```',
	"```mermaid\nsequenceDiagram\n  A->>B: Hello\n  loop Daily\n  B-->>A: Hi\n  end\n```",
	'```mermaid\npie\n  "Tea" : 3\n  "Milk" : 1\n```',
	"$$\n\\begin{pmatrix} a & \\frac{1}{2} \\\\ \\sqrt{c} & d^2 \\end{pmatrix}\n$$",
	"> 1. A note[^1] and ![a chart](https://a.org/a.png)\n>    ```js\n>    go();\n>    ```\n\n[^1]: Its source.",
];

/** The input of this number, always the same: a sample or nothing, changed at random a few times. */
export function inputFor(serial: number): Input {
	const random = seededRandom(Math.imul(serial + 1, 0x9e3779b1));
	const below = (limit: number): number => Math.floor(random() * limit);
	const pick = (items: string[]): string => items[below(items.length)] ?? "";

	function mutated(sample: string, bits: string[]): string {
		let text = below(8) === 0 ? "" : sample;
		for (let changes = below(12); changes > 0; changes--) {
			const start = below(text.length + 1);
			const end = start + below(3) * below(12);
			const bit = pick(below(3) === 0 ? ODD_CHARACTERS : bits);
			const piece = pick([bit, bit, bit + pick(bits), text.slice(start, end + 9), ""]);
			// Long runs are what show up slow patterns and deep recursion.
			const times = below(40) === 0 ? below(10 ** (1 + below(4))) : 1;
			text = text.slice(0, start) + piece.repeat(times) + text.slice(end);
		}
		return text;
	}

	const kind = KINDS[serial % KINDS.length] ?? "clipboard";
	const { text = "", html = null } = clipboards[below(clipboards.length)] ?? {};
	const fragment = pick(clipboards.flatMap((clipboard) => clipboard.html ?? []));
	const samples: Record<InputKind, string> = {
		clipboard: text,
		page: PAGE.replace("CONTENT", () => fragment),
		markdown: `${text}\n\n${pick(DRAWINGS)}`,
		query: text.slice(0, below(30)),
	};
	return { kind, text: mutated(samples[kind], BITS[kind]), html: html && mutated(html, BITS.page) };
}
