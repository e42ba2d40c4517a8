import { draftOf, routeOf } from "@/src/capture/paste/read-paste";
import { titleOf } from "@/src/markdown/title";
import { finish } from "@/src/utils/steps";
import cases from "./clipboards.json";
import { fence, fencesOf, tablesOf } from "./support";

const route = (text: string) => routeOf({ text, html: null });
const draft = (text: string, html: string | null = null) => finish(draftOf({ text, html }));

test.each(cases)("$id", ({ text, html = null, expect: wanted }) => {
	const { code, tables, unchanged, contains = [], lacks = [], ...fields } = wanted;
	const { cleaned, asPasted } = draft(text, html);
	expect({ ...routeOf({ text, html }), ...cleaned }).toMatchObject(fields);
	for (const words of contains) expect(cleaned.markdown).toContain(words);
	for (const words of lacks) expect(cleaned.markdown).not.toContain(words);
	if (unchanged) expect([cleaned.markdown, asPasted]).toEqual([text, null]);
	if (code) expect(fencesOf(cleaned.markdown)).toEqual(code.map(Object.values));
	const sizes = tablesOf(cleaned.markdown).map((rows) => ({
		columns: rows[0].length,
		rows: rows.length - 1,
	}));
	if (tables) expect(sizes).toEqual(tables);
});

test.each([
	["https://example.org/wiki/Ærø_(ø)", "https://example.org/wiki/Ærø_(ø)", null],
	["https://example.org/wiki/Acme,_Inc.", "https://example.org/wiki/Acme,_Inc.", null],
	["https://例え.jp/東京?q=a,b&x[]=1#節", "https://例え.jp/東京?q=a,b&x[]=1#節", null],
	["\ufeff\u200ehttps://example.org/a\u200b\r\n", "https://example.org/a", null],
	["<https://example.org/a>", "https://example.org/a", null],
	["www.example.org/a", "https://www.example.org/a", null],
	[
		"https://old.example/2020/https://example.org/",
		"https://old.example/2020/https://example.org/",
		null,
	],
	["#moss from the blog https://example.org/a", "https://example.org/a", "#moss from the blog"],
	["Have a look at https://example.org/a", "https://example.org/a", "Have a look at"],
	["https://example.org/a worth a read", "https://example.org/a", "worth a read"],
	["Read this: https://example.org/a.", "https://example.org/a", "Read this:"],
	["Cranes (https://example.org/Crane_(bird)).", "https://example.org/Crane_(bird)", "Cranes"],
	["Seen “https://example.org/a”? Good.", "https://example.org/a", "Seen? Good."],
	["Moss https://example.org/a, via Ann", "https://example.org/a", "Moss, via Ann"],
	["Watch https://example.org/v?id=a-b_!", "https://example.org/v?id=a-b_", "Watch"],
	["看这个https://example.org/a。很好", "https://example.org/a", "看这个。很好"],
	["https://example.org/a\r\n\r\nMoss on roofs", "https://example.org/a", "Moss on roofs"],
	["[Moss](https://example.org/Moss_(plant))", "https://example.org/Moss_(plant)", "Moss"],
	["See [Moss](https://example.org/a).", "https://example.org/a", "See Moss"],
	[`${"🌿".repeat(120)}\nhttps://example.org/a`, "https://example.org/a", "🌿".repeat(120)],
])("a link to capture: %j", (text, url, remark) => {
	expect(route(text)).toEqual({ route: "article", url, remark });
});

test.each([
	`${"a".repeat(121)} https://example.org/a`,
	"https://example.org/a https://example.org/b",
	"https://example.org/a,https://example.org/b",
	"One\nhttps://example.org/a\nTwo",
	"Run `curl https://example.org/a`",
	"```\nhttps://example.org/a\n```",
	"curl -O https://example.org/a.zip",
	"git clone https://example.org/a.git",
	'const reply = await fetch("https://example.org/a");',
	"API_URL=https://example.org/a",
	'<a href="https://example.org/a">Home</a>',
	"![A chart](https://example.org/a.png)",
	"Yes, cork floats ([Wood Notes](https://example.org/a)).",
	"Cork floats[1].\n\n[1] https://example.org/a",
	"The API lives at https://example.org/a.",
	"Point the webhook at https://example.org/a",
	"https://example.org/a returns 404 without a token.",
	"Die API ist unter https://example.org/a erreichbar.",
	"将地址设置为 https://example.org/a 然后重启。",
	"Your endpoint is:\nhttps://example.org/a",
	"Why does https://example.org/a time out?",
	"POST https://example.org/a",
	"ftp://example.org/a",
	"javascript:alert(1)",
	"https://",
	"example.org",
])("an answer: %j", (text) => {
	expect(route(text)).toEqual({ route: "answer" });
});

test.each([
	["Intro\n\n### [Moss](https://a.org) and `ferns` ##", "Moss and ferns"],
	["Moss\n====\n\n# Ferns", "Moss"],
	["##### You said:\nHi\n###### Assistant said:\n## Moss", "Moss"],
	["##### 你说：\n你好\n###### ChatGPT 说：\n## 苔藓", "苔藓"],
	["#\n\n## Moss &amp; ferns", "Moss & ferns"],
	["**Moss** grows\n\n- on _roofs_", "Moss grows"],
	["#moss is a tag", "#moss is a tag"],
	[`${"a".repeat(59)}👩‍🍳 cooks`, "a".repeat(59)],
	["🌿".repeat(70), "🌿".repeat(60)],
	[`# ${"a".repeat(300)}`, "a".repeat(200)],
	[`${fence("sh", "# no\n".repeat(9000))}\n\n## Late`, "Late"],
	["---\ntags:\n  - plants\ndraft: true\n---\n\n# Moss", "Moss"],
	["---\n\n# Moss\n\n---\n\n# Ferns", "Moss"],
	["---", "Untitled"],
])("title %#", (markdown, title) => {
	expect(titleOf(markdown)).toBe(title);
});

describe("the 2 MB limit", () => {
	const LIMIT = 2 * 1024 * 1024;
	test("text of exactly 2 MB is whole", () => {
		expect(draft("word\n\n".repeat(LIMIT).slice(0, LIMIT)).isTruncated).toBe(false);
	});

	test.each(["é", "e\u0301", "語", "🌿", "👩‍🍳", "🇳🇴"])("is not cut inside %s", (character) => {
		const room = Buffer.byteLength(character) * 2 - 1;
		const start = "word\n\n".repeat(LIMIT / 4).slice(0, LIMIT - room);
		const { cleaned, isTruncated } = draft(start + character.repeat(3));
		expect([isTruncated, cleaned.markdown.slice(start.length)]).toEqual([true, character]);
	});
});

describe("the clipboard's HTML", () => {
	test.each([
		[
			"styled lines from an editor",
			"# Moss\n- soft",
			'<div style="white-space:pre"><div><span># Moss</span></div><div>- soft</div></div>',
		],
		["a file viewer's frame", "# Moss\n\nIt is **soft**.", "<pre># Moss\n\nIt is **soft**.</pre>"],
		[
			"the same answer, rendered",
			"## Moss\n\n* __soft__\n\n```sh\nls\n```",
			"<h2>Moss</h2><ul><li><b>soft</b></li></ul><pre><code>ls</code></pre>",
		],
		[
			"text about tags, handed back",
			"Use <table><tr><td>a</td></tr></table> or <h1>b</h1>",
			"Use <table><tr><td>a</td></tr></table> or <h1>b</h1>",
		],
		[
			"a link that only repeats its address",
			"One.\nTwo at https://a.org/x",
			'<p>One.<br>Two at <a href="https://a.org/x">https://a.org/x</a></p>',
		],
		[
			"source lines in a table",
			"# Moss\n- *soft*",
			"<table><tr><td>1<td># Moss<tr><td>2<td>- *soft*</table>",
		],
		[
			"a sample of Markdown that has its own fence",
			"Save it:\n\n````md\n```sh\nls\n```\n````",
			"<p>Save it:</p><pre><code>```sh\nls\n```</code></pre>",
		],
		["something else", "Moss grows on north roofs", "<h1>Sign in</h1>"],
		["nested past the limit", "Moss", `${"<div>".repeat(600)}<h1>Moss</h1>`],
	])("is ignored when it is %s", (_, text, html) => {
		expect(draft(text, html)).toMatchObject({ cleaned: { markdown: text }, asPasted: null });
	});

	test.each([
		[
			"Moss\nsoft\ngreen",
			"<h2>Moss</h2><ul><li>soft</li><li>green</li></ul>",
			"## Moss\n\n- soft\n- green",
		],
		[
			"See the chart[cite: 2].",
			'<p>See <a href="https://a.org/?utm_source=openai">the chart</a>[cite: 2].</p>',
			"See [the chart](https://a.org/).",
		],
		[
			"So x2 it is",
			'<p>So <span data-math="x^2"><span>x2</span></span> it is</p>',
			"So $x^2$ it is",
		],
		[
			"2x",
			'<span class="katex"><math><semantics><mi>2x</mi><annotation encoding="application/x-tex">2 \\cdot x</annotation></semantics></math></span>',
			"$2 \\cdot x$",
		],
		[
			"rust\nCopy\nlet a = 1;",
			'<div><div>rust</div><button>Copy</button><pre><code class="language-rust">let a = 1;</code></pre></div>',
			fence("rust", "let a = 1;"),
		],
		["软木很轻\n它会浮起来", "<h3>软木很轻</h3><p>它会浮起来</p>", "### 软木很轻\n\n它会浮起来"],
		[
			"md\nCopy code\n```sh\nls\n```",
			'<pre><button>Copy code</button><code class="language-md">```sh\nls\n```</code></pre>',
			"````md\n```sh\nls\n```\n````",
		],
		[
			"Save it:\nmd\n```sh\nls\n```",
			'<p>Save it:</p><div><div>md</div><pre><code class="language-md">```sh\nls\n```</code></pre></div>',
			"Save it:\n\n````md\n```sh\nls\n```\n````",
		],
		["aba\\\\[2pt]bab", '<span data-math="a\\\\[2pt]b"><span>ab</span></span>', "$a\\\\[2pt]b$"],
		["", "<p>Only <b>here</b></p>", "Only **here**"],
	])("is used for the structure that %j lacks", (text, html, markdown) => {
		expect(draft(text, html).cleaned.markdown.trim()).toBe(markdown);
	});
});

test("the text as pasted stays on offer, with its own title", () => {
	expect(draft("<think>\nHm.\n</think>\nMoss")).toEqual({
		cleaned: { markdown: "Moss", title: "Moss" },
		asPasted: { markdown: "<think>\nHm.\n</think>\nMoss", title: "<think> Hm. </think> Moss" },
		summary: "Removed the reasoning",
		assistant: null,
		isTruncated: false,
	});
});

test("the summary counts what the clean-up did", () => {
	const text =
		"Run[cite: 1][cite: 2] it[cite: 3]:\n\nsh\nCopy\nls\nThen[cite: 4] this:\n\nsh\nCopy\npwd";
	expect(draft(text).summary).toBe("Removed 4 citation marks, fenced 2 code blocks");
});

test("text that is only clutter is kept rather than emptied", () => {
	expect(draft("[cite: 1]").cleaned.markdown).toBe("[cite: 1]");
});

test.each([
	"https://a.example no longer works, use the new one",
	"Replace localhost by https://a.example/api",
	"The app needs to connect to https://a.example/api",
	"Remember to register at https://a.example/api",
	"What you should do is go to https://a.example/api",
	"What happens if I post to https://a.example/api?",
	"The page you want is at https://a.example/api",
	"Download it from https://a.example/api",
	"Done. Open https://a.example/api",
	"The endpoint we post to: https://a.example/api",
	"Which is hosted at https://a.example/api",
	"Zet de server op https://a.example/api",
	"https://a.example/v1 をベースURLに設定する",
])("an address that begins or ends a sentence is not fetched: %s", (text) => {
	expect(routeOf({ text, html: null })).toEqual({ route: "answer" });
});

test.each([
	"Where good ideas come from ",
	"Tides: what the fuss is coming to ",
	"Where ideas come from: ",
	"10 rules to live by ",
	"Something to look forward to ",
	"The tools we work with ",
	"The show must go on ",
	'"Hard to argue with" ',
	"Terms of Use ",
	"Australian Open ",
	"Not a hill worth dying on\n",
])("a title that ends in a preposition captures its link: %j", (title) => {
	const url = "https://a.example/1";
	expect(route(title + url)).toEqual({ route: "article", url, remark: title.trim() });
});
