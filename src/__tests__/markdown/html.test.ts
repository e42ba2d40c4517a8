import fc from "fast-check";
import { Parser } from "htmlparser2";
import { draftOf } from "@/src/capture/paste/read-paste";
import { toHtml } from "@/src/markdown/export/html";
import { finish } from "@/src/utils/steps";

const html = (markdown: string) => finish(toHtml(markdown)).replace(/^<div[^>]*>|<\/div>$/g, "");

test.each([
	[
		"## A *b*\n\nc  \n~~d~~ `<e>`\n\n---",
		"<h2>A <em>b</em></h2><p>c<br><s>d</s> <code>&lt;e&gt;</code></p><hr>",
	],
	[
		"3. a\n   - b\n   - [x] c\n4. d\n\n   e",
		'<ol start="3"><li>a<ul><li>b</li><li>☑ c</li></ul></li><li>d<p>e</p></li></ol>',
	],
	["- a\n\n1. [ ] b\n\n1) c", "<ul><li>a</li></ul><ol><li>☐ b</li></ol><ol><li>c</li></ol>"],
	[
		"> - a\n>\n> b\n\n> c",
		"<blockquote><ul><li>a</li></ul><p>b</p></blockquote><blockquote><p>c</p></blockquote>",
	],
	["> [!NOTE]\n> a", "<blockquote><p><strong>Note</strong><br>a</p></blockquote>"],
	["```html\n<b>\n\t&\n```", "<pre><code>&lt;b&gt;\n\t&amp;</code></pre>"],
	["So $a<b$ and $$\\pi r^2$$.", "<p>So a&lt;b and</p><p>\\pi r^2.</p>"],
	["2*3*4 for $$-$$$", "<p>2*3*4 for $$-$$$</p>"],
	[
		"<b>a</b> x<sup>max</sup> <mark>c</mark>",
		"<p><strong>a</strong> x<sup>max</sup> <strong>c</strong></p>",
	],
	["a[^n]\n\n[^n]: b", "<p>a<sup>[1]</sup></p><div>[1] b</div>"],
	[
		'[a](<https://example.com/?b="&c>) [d](javascript:e)',
		'<p><a href="https://example.com/?b=&quot;&amp;c">a</a> d</p>',
	],
	["![A cat](https://example.com/c.png)", '<p><a href="https://example.com/c.png">A cat</a></p>'],
	["![Dot](data:image/png;base64,AA==)", '<p><img src="data:image/png;base64,AA==" alt="Dot"></p>'],
	["![Dot](data:image/svg+xml;base64,AA==)", "<p>Dot</p>"],
	["- سلام", '<ul dir="auto"><li>سلام</li></ul>'],
	["You said:\na\nClaude said:\nb", "<h4>You said:</h4><p>a</p><h4>Claude said:</h4><p>b</p>"],
])("%j", (markdown, expected) => {
	expect(html(markdown)).toBe(expected);
});

test("pasted back into the app, a copy is its Markdown", () => {
	const text = "You said:\nIs $x^2$ even?[^1]\nChatGPT said:\nYes.\n\n[^1]: A note.";
	const { cleaned } = finish(draftOf({ text, html: finish(toHtml(text)) }));
	expect(cleaned.markdown).toBe(text);
});

test("a formula's last command does not run into the word after it", () => {
	expect(html("10$\\mu$m and 3$\\times$4")).toBe("<p>10\\mu m and 3\\times4</p>");
});

const cellOf = (text: string) => /<td([^>]*)>(.*)<\/td>/.exec(html(`| a |\n|---|\n| ${text} |`));

test.each([
	"=A1",
	"`=SUM(A1)`",
	"**=1+1**",
	"+A1",
	"-A1*2",
	"+1-555-0100",
	'+image ("a")',
	"-1+SUM(2)",
	"-2+3",
	"@SUM(1)",
	"-cmd\\|' /C calc'!A0",
])("the cell %s is text to any spreadsheet", (text) => {
	const [, attributes, content] = cellOf(text);
	expect(attributes).toContain("mso-number-format");
	expect(content[0]).toBe("\u2060");
});

test.each([
	"--force",
	"-5 kg",
	"+1 555 0100",
	"@name",
	"==",
	"+1 (555) 010-0100",
	"--force (optional)",
	"- B12 rich",
	"-0.5 (0.1)",
	"- 24/7 support",
	"@app.route()",
	"01234",
	"1234567890123456",
])("the cell %s is marked as text, and unchanged", (text) => {
	expect(cellOf(text).slice(1)).toEqual([expect.stringContaining("mso-number-format"), text]);
});

test.each(["-5", "0", "0.5", "-$1,200.50", "a=b"])("the cell %s is left as it is", (text) => {
	expect(cellOf(text).slice(1)).toEqual(["", text]);
});

test("any text gives balanced HTML of harmless tags, which loads nothing", () => {
	const pieces = [
		...'\n,\n\n,  ,- ,1. ,> ,# ,**,*,~~,`,$,",a,[,![,[^n],[^n]: ,| a |\n|---|\n| ,<b>,</b>,<sup>,</sup>,</a>'.split(
			",",
		),
		'](https://example.com/"onclick=a)',
		"](file:///a)",
		"<script>a</script>",
		"<style>a{}</style>",
		'<img src="https://example.com/a">',
		'<a href="javascript:a">',
		'<span style="color:red">a</span>',
	];
	fc.assert(
		fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 30, size: "max" }), (parts) => {
			new Parser({
				onopentag(name, { href = "https:", style = "", ...others }, isImplied) {
					expect(name).toMatch(
						/^(p|h\d|[uo]l|li|blockquote|div|pre|code|[hb]r|a|strong|em|s|su[bp]|t(able|head|body|[rhd]))$/,
					);
					expect(href).toMatch(/^https:/);
					expect(style).not.toContain("color");
					expect(Object.keys(others).join()).toMatch(/^(start|sdnum|border,cellpadding|)$/);
					expect(isImplied).toBe(false);
				},
				onclosetag: (name, isImplied) => expect(isImplied).toBe(/^[hb]r$/.test(name)),
			}).end(html(parts.join("")));
		}),
		{ seed: 9, numRuns: 1000 },
	);
});
