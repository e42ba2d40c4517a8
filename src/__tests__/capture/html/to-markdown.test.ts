import { htmlToMarkdown } from "./support";

const BASE = "https://site.example/guide/page.html";

function converts(cases: [name: string, html: string, markdown: string][]) {
	test.each(cases)("%s", (_, html, markdown) => {
		expect(htmlToMarkdown(html, BASE)).toBe(markdown);
	});
}

describe("text", () => {
	converts([
		["collapses spaces and decodes entities", "<p>a \n b&nbsp;&amp; c&shy;d</p>", "a b & cd"],
		["one break is a line, two a paragraph", "a<br>b<br> <br>c", "a\nb\n\nc"],
		["keeps the lines of pre-wrapped text", '<p style="white-space: pre-wrap">a\nb</p>', "a\nb"],
		["keeps spaces outside emphasis", "a<b> b </b><b>c</b> <i>d</i><s></s>", "a **b c** _d_"],
		["moves punctuation out of emphasis", "<b>Note:</b>read", "**Note**:read"],
		["carries emphasis across blocks", "<b><p>a</p><p>b</p></b>", "**a**\n\n**b**"],
		[
			"reads an editor's styles",
			'<b style="font-weight:normal"><p>a <span style="font-weight:700">b</span></p></b>',
			"a **b**",
		],
		["raises and lowers digits", "10<sup>-6</sup> H<sub>2</sub>O 1<sup>st</sup>", "10⁻⁶ H₂O 1st"],
		["drops a heading's permalink", '<h2><b>Set up</b><a href="#s">¶</a></h2>', "## Set up"],
		["keeps a button that is a heading", "<h3><button>Why?</button></h3>", "### Why?"],
		[
			"drops what is not shown",
			'<p hidden>a</p><p style="display: none">b</p><p class="sr-only">c</p><button>Share</button><p class="hidden md:block">shown</p><div role="tabpanel" hidden>tab</div>',
			"shown\n\ntab",
		],
		["survives an unclosed head", "<head><title>T</title><p>The body.</p>", "The body."],
	]);
});

describe("links", () => {
	converts([
		[
			"resolves them and drops tracking",
			'<a href="../a (1)?x=1&amp;utm_source=z">b</a>',
			"[b](https://site.example/a%20%281%29?x=1)",
		],
		[
			"keeps only the text of other kinds",
			'<a href="javascript:x()">a</a> <a href="#b">b</a>',
			"a b",
		],
		["drops empty ones", 'a<a href="/x"><svg></svg></a>', "a"],
		["allows a lone bracket", '<a href="/x">a]b</a>', "[a&#93;b](https://site.example/x)"],
		["does not make an image of one", 'Go!<a href="/x">a</a>', "Go\\![a](https://site.example/x)"],
	]);
});

describe("lists and quotes", () => {
	converts([
		[
			"nests, and keeps the start",
			'<ol start="9"><li>a<ul><li>b</li></ul></li><li><p>c</p><pre>x\n\n y</pre></li></ol>',
			"9. a\n   - b\n10. c\n\n    ```\n    x\n\n     y\n    ```",
		],
		["nests a list that has no item", "<ul><li>a</li><ul><li>b</li></ul></ul>", "- a\n  - b"],
		[
			"keeps tasks",
			'<ul><li><input type="checkbox" checked> a</li><li><input type="checkbox">b</li></ul>',
			"- [x] a\n- [ ] b",
		],
		["nests quotes", "<blockquote>a<blockquote>b</blockquote></blockquote>", "> a\n>\n> > b"],
		["shows terms in bold", "<dl><dt>a</dt><dd>b</dd></dl>", "**a**\n\nb"],
	]);
});

describe("code", () => {
	const PYTHON = "```python\nif a:\n\n    b(1)\n```";
	converts([
		[
			"language class",
			'<pre><code class="language-python">if a:\n\n    b(1)\n</code></pre>',
			PYTHON,
		],
		[
			"language on a wrapper",
			'<div class="highlight-python"><div><pre>\r\nif a:\r\n\r\n    b(1)</pre></div></div>',
			PYTHON,
		],
		[
			"a block for each line",
			'<pre data-language="python"><div class="line">if a:</div><div class="line"></div><div class="line">    b(1)</div></pre>',
			PYTHON,
		],
		[
			"line numbers in the lines",
			'<pre lang="python"><span class="linenos">1</span>if a:\n<span class="linenos">2</span>\n<span class="linenos">3</span>    b(<span class="number">1</span>)</pre>',
			PYTHON,
		],
		[
			"line numbers in a column",
			'<table><tr><td><pre>1\n2\n3</pre></td><td><pre><code class="language-python">if a:\n\n    b(1)</code></pre></td></tr></table>',
			PYTHON,
		],
		[
			"a row for each line",
			'<table data-lang="python"><tr><td class="line-number">1</td><td class="code">if a:</td></tr><tr><td class="line-number">2</td><td class="code"></td></tr><tr><td class="line-number">3</td><td class="code">    b(1)</td></tr></table>',
			PYTHON,
		],
		[
			"a banner inside",
			"<pre><div><div>python</div><div><button>Copy</button><span>Edit</span></div><div><code>if a:\n\n    b(1)</code></div></div></pre>",
			PYTHON,
		],
		[
			"a banner inside, above an editor",
			'<pre><div><div>Python</div><button>Run</button></div><div class="cm-content"><span>if a:</span><br><br><span>    b(1)</span></div></pre>',
			PYTHON,
		],
		[
			"an editor with a block for each line",
			'<div class="cm-editor"><div class="cm-gutters"><div>1</div><div>2</div></div><div class="cm-content" contenteditable="true" role="textbox" data-language="python"><div class="cm-line">if a:</div><div class="cm-line"><br></div><div class="cm-line">    b(1)</div></div></div>',
			PYTHON,
		],
		[
			"an editor with a pre for each line",
			'<div class="CodeMirror" data-lang="python"><div class="CodeMirror-measure"><pre>xxxxxxxxxx</pre></div><div class="CodeMirror-code"><div><div class="CodeMirror-linenumber">1</div><pre class="CodeMirror-line">if a:</pre></div><div><pre class="CodeMirror-line"><span>\u200B</span></pre></div><div><pre class="CodeMirror-line">    b(1)</pre></div></div></div>',
			PYTHON,
		],
		[
			"two editors in one block, with the language on their code",
			'<pre><div class="cm-editor"><div class="cm-content"><code class="language-python">if a:<br><br><br></code></div></div><div class="cm-editor"><div class="cm-content">    b(1)</div></div></pre>',
			"```python\nif a:\n\n\n    b(1)\n```",
		],
		[
			"an editor that holds only a language's name is no banner",
			'<div class="cm-editor"><div class="cm-content">ls</div></div><div class="cm-editor"><div class="cm-content">bash</div></div>',
			"```\nls\n```\n\n```\nbash\n```",
		],
		[
			"a banner inside, above plain lines",
			"<pre><div><span>python</span><button>Copy</button></div><div>if a:<br><br>    b(1)</div></pre>",
			PYTHON,
		],
		[
			"a banner above and a notice below",
			"<div><div><span>Python</span><span>Kopieren</span></div><div><pre>if a:\n\n    b(1)</pre></div><div>Use code with caution.</div></div>",
			PYTHON,
		],
		[
			"a banner in a selection that has no wrapper",
			"<p>Try:</p><div><span>Python</span><button>Copy</button></div><pre>if a:\n\n    b(1)</pre><p>Done.</p>",
			`Try:\n\n${PYTHON}\n\nDone.`,
		],
		[
			"a file's name stays",
			"<div><div>main.py<button>Copy</button></div><pre>a</pre></div>",
			"main.py\n\n```\na\n```",
		],
		["a paragraph above stays", "<div><p>Python</p><pre>a</pre></div>", "Python\n\n```\na\n```"],
		[
			"an editor's selection",
			'<div style="font-family: Menlo, monospace; white-space: pre;"><div>if a:</div><br><div>  b</div></div>',
			"```\nif a:\n\n  b\n```",
		],
		["fences inside", "<pre>```\na &lt; b\n```</pre>", "````\n```\na < b\n```\n````"],
		["backticks inside a span", "<code>`a` *b*</code>", "`` `a` *b* ``"],
	]);
});

describe("tables", () => {
	converts([
		[
			"alignment, breaks and pipes",
			'<table><caption>Teas</caption><tr><th>a</th><th align="right">b</th></tr><tr><td>c<br>d</td><td><code>e|f</code></td></tr></table>',
			"Teas\n\n| a | b |\n| --- | --: |\n| c<br>d | `e\\|f` |",
		],
		[
			"no header row",
			"<table><tr><td>a<td>b<tr><td>c<td>d</table>",
			"| a | b |\n| --- | --- |\n| c | d |",
		],
		[
			"spans keep the columns in line",
			"<table><tr><th colspan=2>a<th>b<tr><td rowspan=2>c<td>d<td>e<tr><td>f<td>g</table>",
			"| a |  | b |\n| --- | --- | --- |\n| c | d | e |\n|  | f | g |",
		],
		[
			"a span wider than the table",
			"<table><tr><td colspan=99999 rowspan=1>a<tr><td>b<td>c</table>",
			"| a |  |\n| --- | --- |\n| b | c |",
		],
		[
			"lists and code in cells",
			"<table><tr><th>a<th>b<tr><td><ul><li>c<li>d</ul><td><pre>e\nf</pre></table>",
			"| a | b |\n| --- | --- |\n| • c<br>• d | `e`<br>`f` |",
		],
		[
			"a layout table is unwrapped around a real one",
			"<table><tr><td><h2>a</h2></td><td><table><tr><th>b<tr><td>c</table></td></tr></table>",
			"## a\n\n| b |\n| --- |\n| c |",
		],
	]);
});

describe("formulas", () => {
	const math = (display = "") =>
		`<math ${display}><semantics><mi>x</mi><annotation encoding="application/x-tex">a_1 &lt; b</annotation></semantics></math>`;
	converts([
		[
			"KaTeX",
			`So <span class="katex"><span>${math()}</span><span aria-hidden="true">x</span></span>.`,
			"So $a_1 < b$.",
		],
		["on its own lines", `a${math('display="block"')}b`, "a\n\n$$\na_1 < b\n$$\n\nb"],
		["a data attribute", '<div data-math="a^2"><span class="katex">a2</span></div>', "$$\na^2\n$$"],
		[
			"MathJax 2",
			'<span class="MathJax_Preview">x</span><span class="MathJax">x</span><script type="math/tex">x^2</script>',
			"$x^2$",
		],
		[
			"MathML without a source",
			"<mjx-container><svg></svg><math><mfrac><mn>1</mn><msqrt><mi>x</mi></msqrt></mfrac></math></mjx-container>",
			"$\\frac{1}{\\sqrt{x}}$",
		],
		[
			"a hidden source beside a picture",
			'<span class="mwe-math-element"><span style="display:none"><math alttext="{\\displaystyle y}"></math></span><img src="/y.svg"></span>',
			"$y$",
		],
		[
			"typed for a typesetter",
			'<script src="/mathjax.js"></script>\\(a_1\\) or $b_1$ for $5 <code>$c$</code>',
			"$a_1$ or $b_1$ for \\$5 `$c$`",
		],
		["typed without one", "$b$", "\\$b\\$"],
		["touching a word", 'the 2<span data-tex="n"></span>th', "the 2\\(n\\)th"],
	]);
});

describe("images", () => {
	const REAL = "![](https://site.example/real.jpg)";
	converts([
		["lazy address", '<img src="/thumb.jpg" data-src="/real.jpg">', REAL],
		["largest source", '<img src="/blank.gif" srcset="/s.jpg 200w, /real.jpg 900w">', REAL],
		["picture", '<picture><source srcset="/real.jpg"><img></picture>', REAL],
		["noscript twin", '<img src="/low.jpg"><noscript><img src="/real.jpg"></noscript>', REAL],
		[
			"counters and emoji",
			'<img src="/t.gif" width="1"><img class="emoji" alt="🙂" src="/e">',
			"🙂",
		],
		[
			"a caption is the label",
			'<figure><a href="/big"><img src="/real.jpg" alt="x"></a><figcaption>A *bay*<span>Photo: Lee</span></figcaption></figure>',
			"![A \\*bay\\* Photo: Lee](https://site.example/real.jpg)",
		],
		[
			"a caption named by its class",
			'<div><img src="/real.jpg"><p class="wp-caption-text">A bay</p></div><p>Text</p>',
			"![A bay](https://site.example/real.jpg)\n\nText",
		],
		[
			"a caption above its picture",
			'<figure><figcaption>A bay</figcaption><img src="/real.jpg"></figure>',
			"![A bay](https://site.example/real.jpg)",
		],
		[
			"a listing's caption is not an image's",
			'<img src="/real.jpg"><figure><figcaption>Listing 1.</figcaption><pre>a</pre></figure>',
			`${REAL}\n\nListing 1.\n\n\`\`\`\na\n\`\`\``,
		],
	]);
});

describe("footnotes", () => {
	converts([
		[
			"in a list",
			'<p>a<sup id="r"><a href="#n">[7]</a></sup> b<sup><a href="#n">[7]</a></sup></p><ol><li id="n"><p>Note.</p><p>More. <a href="#r">↩</a></p></li></ol>',
			"a[^1] b[^1]\n\n[^1]: Note.\n\n    More.",
		],
		[
			"at an anchor",
			'<p>a<a name="r" href="#n">[1]</a></p><p><a name="n" href="#r">[1]</a> Note.</p>',
			"a[^1]\n\n[^1]: Note.",
		],
		["a mark without a note is text", 'a<sup><a href="#n">[1]</a></sup>', "a[1]"],
	]);
});

test("a pasted line in italics stays text after an image", () => {
	expect(htmlToMarkdown('<img src="https://a.example/b.png"><p><em>Low water</em></p>')).toBe(
		"![](https://a.example/b.png)\n\n*Low water*",
	);
});
