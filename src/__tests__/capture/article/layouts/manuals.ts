import { H1, type Layout, LINKS, P, TITLE, times } from "./layout";

export const MANUALS: Record<string, Layout> = {
	"a wiki": {
		body: `<div id="content">${H1}<div id="bodyContent"><div id="siteSub">junk the free wiki</div><div class="mw-parser-output">${P}<div id="toc" class="toc">${LINKS}</div>
		${times(2, `<div class="mw-heading"><h2>kept</h2><span class="mw-editsection">[<a href="/e">junk</a>]</span></div>${P}`)}<div class="navbox"><table><tr><th>junk</th><td>${LINKS}</td></tr></table></div></div><div id="catlinks">${LINKS}</div></div></div>`,
	},
	"a reference of definitions": {
		body: `<div class="wy-nav-content"><div role="main"><section>${H1}${P}${times(4, '<dl class="py function"><dt class="sig" id="tide.share§"><span class="sig-name">kept</span>(<em>at</em>)<a class="headerlink" href="#f§">¶</a></dt><dd><p>kept the level.</p><dl class="field-list"><dt>Returns</dt><dd><p><a href="/float">kept</a></p></dd></dl></dd></dl>')}</section></div><footer>junk</footer></div>`,
	},
	"a guide with tabs and notes": {
		body: `<nav>${LINKS}</nav><main><article class="md-content__inner">${H1}${P}<div class="admonition tip"><p class="admonition-title">kept</p><p>kept it dry.</p></div>
		<div class="tabbed-set"><div class="tabbed-content">${times(2, '<div class="tabbed-block"><pre><code>kept --install</code></pre></div>')}</div></div><h2>kept</h2><details><summary>kept</summary>${P}</details></article></main>`,
	},
	"a guide whose sections are named for their subjects": {
		body: `<div class="body">${H1}${P}${["cookies", "comments", "sharing", "navigation"].map((id) => `<div class="section" id="${id}"><h2>kept</h2>${P}<pre>kept()</pre></div>`).join("")}</div><div class="sphinxsidebar">${LINKS}</div>`,
	},
	"a type with its methods": {
		body: `<nav class="sidebar">${LINKS}</nav><main><section id="main-content"><div class="main-heading">${H1}</div><pre class="item-decl">struct kept</pre><details open><div class="docblock">${times(3, P)}</div></details><h2>kept</h2><div id="implementations-list">
		${times(5, '<details open><summary><section class="method"><h4 class="code-header">fn <a href="#m§">kept</a>() -> <a href="/o">Option</a></h4></section></summary><div class="docblock"><p>kept the level of the tide.</p></div></details>')}</div></section></main>`,
	},
	"an overview of chapters": {
		body: `<nav>${LINKS}</nav><main>${H1}${P}<h2>kept</h2><div class="cards">${times(6, '<div class="card"><h3><a href="/guide/§">kept chapter</a></h3><p>kept how to read the gauge in any weather.</p></div>')}</div></main><footer>${LINKS}</footer>`,
	},
	"release notes": {
		body: `<main>${H1}${times(2, P)}${times(5, '<section class="release"><h2>kept 1.§</h2><p>§ May 2024</p><ul><li>TEXT</li><li>kept a crash</li></ul></section>')}</main>`,
	},
	"a page of little but code": {
		body: `<div class="menu">${LINKS}</div><main>${H1}<p>kept it:</p><div class="code-block"><div class="header"><span>bash</span><button>Copy</button></div><pre>kept install</pre></div><h2>kept</h2><pre>${times(12, "kept(§);")}</pre><div><p>Was this junk helpful?</p><button>Yes</button></div><div><a href="/p">junk page</a><a href="/n">junk page</a></div></main>`,
	},
	"a list of further reading": {
		body: `<main>${H1}${times(3, P)}<h2>kept</h2><ul>${times(3, '<li><a href="/ref/§"><code>kept</code></a> – reads the gauge at one station.</li>')}</ul></main>`,
	},
	"steps with pictures": {
		body: `<article>${H1}${P}<ol>${times(4, '<li><p>kept <a href="/settings">Settings</a>.</p><img src="/§.png"><p>kept it.</p></li>')}</ol>${P}<div class="article-votes">junk out of 9 found this helpful</div></article>`,
	},
	"a book's chapter": {
		body: `<nav id="sidebar">${LINKS}</nav><div class="page"><div id="menu-bar"><h1 class="menu-title">junk Book</h1></div><main><h1><a class="header" href="#t">${TITLE}</a></h1>${times(2, P)}<h2><a class="header" href="#s">kept</a></h2><pre><code>kept()</code></pre>${P}</main></div>`,
	},
	"a readme beside a list of files": {
		body: `<main><table>${times(6, '<tr><td><a href="/f/§">junk.ts</a></td><td><a href="/c/§">junk the gauge reading at dawn</a></td><td>May §, 2024</td></tr>')}</table><article class="markdown-body">${H1}${P}<h2>kept</h2><pre>kept i</pre>${P}</article><div><h2>junk</h2><p>junk for tides.</p></div></main>`,
	},
	"an endpoint with samples beside it": {
		body: `<main>${H1}${times(3, `<section><div class="left"><h2>kept</h2>${P}<ul><li><code>kept</code> string</li></ul></div><div class="right"><pre>curl kept</pre></div></section>`)}</main>`,
	},
};
