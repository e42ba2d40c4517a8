import { draftOf } from "@/src/capture/paste/read-paste";
import { findTurns } from "@/src/markdown/conversation";
import { finish } from "@/src/utils/steps";
import { fence } from "./support";

/** Pastes HTML with the text that a browser would put beside it. */
function paste(html: string) {
	const text = html.replace(/<br>|<\/(?:p|div|h\d|li|t[dh]|pre)>/g, "\n").replace(/<[^>]*>/g, "");
	return finish(draftOf({ text, html }));
}

const URL = "https://a.example/";
const MONO = 'style="font-family: &quot;SF Mono&quot;; white-space: pre-wrap"';
const CODE = fence("", "if a:\n    b = 2");

test.each([
	[`freezes at 0<sup><a href="${URL}">2</a></sup>.`, `freezes at 0[[2]](${URL}).`],
	[`freezes at 0<a href="#gone"><sup>2</sup></a>.`, "freezes at 0[2]."],
	["at 0<source-footnote><sup>2</sup></source-footnote> or so", "at 0[2] or so"],
	['$9<span class="_7f3a">2</span><span class="_7f3a">4</span> each', "$9[2][4] each"],
	['<b>Up</b> 5<span class="hide">%</span>', "Up 5%"],
	['<ul><li><span class="hide">-</span>5 at dawn</li></ul>', "-5 at dawn\n"],
	['<b>Score</b> <span class="badge">+5</span>', "**Score** +5"],
	['<b>Change</b><span class="badge">-5</span>', "**Change** (-5)"],
	[
		"<table><tr><th>a</th><th>b</th></tr><tr><td>-</td><td>+ 5%</td></tr></table>",
		"| a | b |\n| --- | --- |\n| - | + 5% |",
	],
	["Water freezes at 0<sup>2</sup>.", "Water freezes at 0[2]."],
	[
		"In 1889<sup>4</sup> it cost $20<sup>3</sup>, up 5%<sup>2</sup>, for 330<sup>5,6</sup>",
		"In 1889[4] it cost $20[3], up 5%[2], for 330[5, 6]",
	],
	[
		"It boils.<sup>1</sup> That takes 100<sup>2</sup> degrees.<sup>3</sup>",
		"It boils.¹ That takes 100[2] degrees.³",
	],
	[
		"<p>Clay.<sup>1</sup> It has 45<sup>2</sup> or 60<sup>3</sup>.</p><h2>Sources</h2>",
		"Clay.¹ It has 45[2] or 60[3].\n\n## Sources",
	],
	["Chess.<sup>1</sup> It has 8<sup>2</sup> fields", "Chess.¹ It has 8² fields"],
	["Clay.<sup>1</sup> 10<sup>2</sup> on 5 m<sup>2</sup>.<sup>3</sup>", "Clay.¹ 10² on 5 m².³"],
	["So 0<sup>2</sup> + 1<sup>2</sup> = 1<sup>1</sup>", "So 0² + 1² = 1¹"],
	[
		"Times Square opened in 1904<sup>2</sup>, 2 years late",
		"Times Square opened in 1904[2], 2 years late",
	],
	[
		"Add 5<sup>1</sup>/<sub>2</sub> cups, or 2000<sup>2</sup> grains",
		"Add 5¹/₂ cups, or 2000² grains",
	],
	["Since 0<sup>2</sup> is 0", "Since 0² is 0"],
	["Add 1<sup>2</sup>, 2<sup>2</sup> and 3<sup>2</sup>", "Add 1², 2² and 3²"],
	["Take 3<sup>1</sup>, 3<sup>2</sup> and so on", "Take 3¹, 3² and so on"],
	["in 1889<small>2</small>", "in 1889[2]"],
	['at 0<sup role="doc-noteref">4</sup>', "at 0[4]"],
	['at 0<sup class="sourceIndex">4</sup>', "at 0[4]"],
	['at 0<sup style="cursor: pointer">4</sup>', "at 0[4]"],
	['12 kg<span data-state="closed"><span>nature</span></span>', "12 kg (nature)"],
	['<b>In</b> <span class="t">20</span><span class="t">24</span>', "**In** 2024"],
	['<b>In</b> 20<span class="highlight">24</span>', "**In** 2024"],
	['in<span class="citation">C++20</span>', "in (C++20)"],
	['10<span class="align-super">6</span> of CO<span class="sub">2</span>', "10⁶ of CO₂"],
	["__init__ runs 10<sup>6</sup> times", "\\_\\_init\\_\\_ runs 10⁶ times"],
	["<del>20</del><ins>15</ins> euros", "~~20~~ 15 euros"],
	['<ol><li>a</li><li value="12">b</li><li>c</li></ol>', "1. a\n12) b\n13) c"],
	["<pre><code>a = <button>sum</button>(b)</code></pre>", fence("", "a = sum(b)")],
	['<pre><code>a = <span aria-hidden="true">2</span></code></pre>', fence("", "a = 2")],
	['45<span data-id="s">2</span>, 330 m<i class="x">3</i>', "45[2], 330 m[3]"],
	['в Париже<span style="font-size: 10px">3</span>', "в Париже[3]"],
	["330 m<span><span>almanac</span><span>+1</span></span> tall", "330 m (almanac) tall"],
	['<code>args.<span class="mi">1</span></code>', "`args.1`"],
	["# of cells: 10<sup>6</sup>", "\\# of cells: 10⁶"],
	["$20<button>1</button><button>2</button>.", "$20[1][2]."],
	[
		`in 1889<sup><a href="${URL}">1</a>,<a href="${URL}">4</a></sup>`,
		`in 1889[[1]](${URL})[[4]](${URL})`,
	],
	['$20<span style="display: inline-block; border-radius: 9px">3</span>', "$20[3]"],
	['水在0<span class="ds-markdown-cite"><span>-</span><span>3</span></span>度', "水在0[3]度"],
	[
		`It boils. <span data-testid="webpage-citation-pill"><a href="${URL}"><span>Wiki</span><span>+2</span><span>Lab</span><span>+2</span></a></span>`,
		`It boils. ([Wiki](${URL}))`,
	],
	[`330 m<a href="${URL}">Almanac</a> tall`, `330 m [Almanac](${URL}) tall`],
	['It is <b><span class="citation-2">20</span></b><span class="citation-2">p</span>', "It is 20p"],
	[
		`in <a href="${URL}">476</a>, <a href="${URL}">m<sup>3</sup></a>`,
		`in [476](${URL}), [m³](${URL})`,
	],
	["2<sup>n</sup>, 10<sup>1.5</sup>, x<sub>max</sub>", "2ⁿ, 10<sup>1.5</sup>, x<sub>max</sub>"],
	['10<span style="vertical-align: super">6</span>', "10⁶"],
	['330 m<span class="chip">Daily Tide</span> tall', "330 m (Daily Tide) tall"],
	["<code>10<sup>6</sup> x<sup>ab</sup></code>", "`10⁶ x^(ab)`"],
	[
		"<h2><button>Export</button></h2><p>See <button>Show Boat</button></p>",
		"## Export\n\nSee Show Boat",
	],
	[
		'<table class="highlight"><tr><td>2019</td><td>Opened</td></tr><tr><td>2020</td><td>Shut</td></tr></table>',
		"| 2019 | Opened |\n| --- | --- |\n| 2020 | Shut |",
	],
	['<ol><li value="5">five</li><li>six</li></ol>', "5. five\n6. six"],
	[
		'<p>Clay.<sup>1</sup></p><ol class="footnotes"><li>Wet.</li><li>Dry.</li></ol>',
		"Clay.¹\n\n1. Wet.\n2. Dry.",
	],
	["<ruby>野菜<rt>やさい</rt></ruby>を", "野菜(やさい)を"],
	["<b>Now</b> press <button>Copy</button> twice", "**Now** press Copy twice"],
	[
		"<ul><li><button>Oslo</button><button>Bern</button></li></ul><button>Retry</button>",
		"- Oslo Bern",
	],
	['Clay.<sup><a href="#n">1</a></sup><ol><li id="n">Wet.</li></ol>', "Clay.[^1]\n\n[^1]: Wet."],
	[
		"<p>5 m<sup>2</sup> of clay.<sup>2</sup></p><aside><ol start=2><li>Wet.</li></ol></aside>",
		"5 m² of clay.[^1]\n\n[^1]: Wet.",
	],
	['Clay<span class="sidenote">Wet.</span> holds.', "Clay[^1] holds.\n\n[^1]: Wet."],
])("%s", (html, markdown) => {
	expect(paste(html).cleaned.markdown).toBe(markdown);
});

test.each([
	["highlighted words alone", `<span ${MONO}>if</span><span ${MONO}> a:\n    b = 2</span>`],
	["a division named as code", '<div class="code-block">if a:\n    b = 2</div>'],
	[
		"rows with numbers",
		'<div class="font-mono whitespace-pre"><div class="flex"><span>1</span><span>if a:</span></div><div class="flex"><span>2</span><span>    b = 2</span></div></div>',
	],
	["a column of numbers", "<div><div>1<br>2</div><pre><code>if a:\n    b = 2</code></pre></div>"],
	[
		"a table in code",
		"<pre><code><table><tr><td>1</td><td>if a:</td></tr><tr><td>2</td><td>    b = 2</td></tr></table></code></pre>",
	],
	[
		"an editor",
		'<div class="ace_editor"><div class="ace_gutter" aria-hidden="true">1<br>2<br></div><div class="ace_text-layer" aria-hidden="true"><div class="ace_line">if a:</div><div class="ace_line">    b = 2</div></div></div>',
	],
])("code in %s is one exact fence", (_, html) => {
	expect(paste(html).cleaned.markdown).toBe(CODE);
});

test.each([
	["<button>sum</button>(b)", "sum(b)"],
	["io.<button>Copy</button>(a, b)<button>Copy</button>", "io.Copy(a, b)"],
	["<button>Copy</button>./run.sh", "./run.sh"],
	["<button>Másol</button>ls", "ls"],
	["a = <button>total</button>", "a = total"],
	['a = <span><span aria-hidden="true">2</span></span>', "a = 2"],
	[
		["[", "  42", "", "]"]
			.map((line) => `<span class="code-line line-number">${line}\n</span>`)
			.join(""),
		"[\n  42\n\n]",
	],
	[
		'<i class="line-number">10</i> CLS\n<i class="line-number">20</i> GOTO 10',
		"10 CLS\n20 GOTO 10",
	],
	['<span class="select-none">404</span> Not found', "404 Not found"],
	['a\n<span class="select-none">8</span>b\n<span class="select-none">9</span>c', "a\nb\nc"],
	['<span class="select-none">1</span>ls', "ls"],
])("a button or a number in code goes only if it is the widget's: %j", (html, code) => {
	expect(paste(`<pre><code>${html}</code></pre>`).cleaned.markdown).toBe(fence("", code));
});

test.each([
	["<pre><div><button>sum</button>(1)</div><div>end()</div></pre>", fence("", "sum(1)\nend()")],
	[
		"<div>Ask <button>Ann Lee</button> to run:</div><pre><code>ls</code></pre>",
		`Ask Ann Lee to run:\n\n${fence("", "ls")}`,
	],
	[
		"<div><div><button>run.sh</button><button>Copy</button></div><pre><code>ls</code></pre></div>",
		`run.sh\n\n${fence("", "ls")}`,
	],
	[
		"<table><tr><td>1</td><td><code>EPERM</code></td></tr><tr><td>2</td><td><code>ENOENT</code></td></tr></table>",
		"| 1 | `EPERM` |\n| --- | --- |\n| 2 | `ENOENT` |",
	],
])("what only looks like a widget's banner or gutter is kept: %s", (html, markdown) => {
	expect(paste(html).cleaned.markdown).toBe(markdown);
});

test("a word processor's lines of code are one fence", () => {
	const html = `<p>Run:</p><p><span ${MONO}>if a:</span></p><p><span ${MONO}>    b = 2</span></p><br><p>Done.</p>`;
	expect(paste(html).cleaned.markdown).toBe(`Run:\n\n${CODE}\n\nDone.`);
});

test("only the passage whose HTML loses words gives way to the text", () => {
	const html =
		'<h2>Keeping moss on a roof</h2><ul><li>It is <span class="hide">not</span> <b>safe</b> to walk on when wet.</li><li>Sweep it <b>gently</b> in the spring.</li></ul>';
	expect(paste(html).cleaned.markdown).toBe(
		"## Keeping moss on a roof\n\n- It is not safe to walk on when wet.\n- Sweep it **gently** in the spring.",
	);
});

test("a paragraph too long for one step keeps its text and styles", () => {
	const { markdown } = paste(`<p>${"2*3 é <b>語</b> ".repeat(3000)}end</p>`).cleaned;
	expect(markdown).toBe(
		`${`${paste("<p>2*3 é <b>語</b></p>").cleaned.markdown} `.repeat(3000)}end`,
	);
});

describe("a selected chat", () => {
	const attributes = (question: string, answer: string) => [
		`<div ${question}>`,
		"</div>",
		`<div ${answer}>`,
		"</div>",
	];
	test.each([
		[
			"ChatGPT",
			attributes('data-message-author-role="user"', 'data-message-author-role="assistant"'),
		],
		["Claude", attributes('data-testid="user-message"', 'class="font-claude-response"')],
		["Gemini", ["<user-query>", "</user-query>", "<model-response>", "</model-response>"]],
		[
			"Copilot",
			['<h2 class="sr-only">You said</h2>', "", '<h2 class="sr-only">Copilot said</h2>', ""],
		],
		[
			"ChatGPT",
			['<h5 class="sr-only">Du hast gesagt:</h5>', "", '<h6 class="sr-only">ChatGPT:</h6>', ""],
		],
		["DeepSeek", attributes('class="ds-message"', 'class="ds-message"><div class="ds-markdown"')],
		[null, attributes('data-role="user"', 'data-role="assistant"')],
	])("from %s has its turns", (name, [ask, asked, answer, answered]) => {
		const exchange = (at: number) =>
			`${ask}<p>Why ${at}?</p>${asked}${answer}<p>So ${at}.</p>${answered}`;
		const { cleaned, assistant } = paste(exchange(1) + exchange(2));
		const turns = finish(findTurns(cleaned.markdown)).map(
			({ role, contentStart, end }) =>
				`${role} ${cleaned.markdown.slice(contentStart, end).trim()}`,
		);
		expect(turns).toEqual(["question Why 1?", "answer So 1.", "question Why 2?", "answer So 2."]);
		expect(assistant).toBe(name);
	});

	test("one answer alone gets no label", () => {
		const html =
			'<h6 class="sr-only">ChatGPT said:</h6><div data-role="assistant"><b>So.</b></div>';
		expect(paste(html).cleaned.markdown).toBe("**So.**");
	});
});
