import { H1, type Layout, linkedData, P, times } from "./layout";

const among = (piece: string): Layout => ({
	body: `<article>${H1}${times(5, P)}${piece}${P}</article>`,
});

/** Content that has the shape or the name of a site's boilerplate. */
export const LOOKALIKES: Record<string, Layout> = {
	"a timeline with sources": among(
		`<div>${times(4, '<div><div>§ May 2021</div><p>TEXT <a href="https://other.example/§">kept</a></p></div>')}</div>`,
	),
	"a transcript with times": among(
		times(6, `<div><div><b>WHO</b> <a href="#t§">00:1§:05</a></div>${P}</div>`),
	),
	"a programme": among(`<ul>${times(4, `<li><p>1§:00 <b>kept talk</b></p>${P}</li>`)}</ul>`),
	"a live blog whose entries are signed": {
		head: linkedData({ "@type": "LiveBlogPosting" }),
		body: `<main>${H1}<div>${times(2, P)}</div><div>${times(6, `<div><div><time>10:1§</time><span>WHO</span></div>${P}</div>`)}</div></main>`,
	},
	"sections under linked headings": among(
		times(3, `<section><h2><a href="/review/§">kept lantern</a></h2>${times(2, P)}</section>`),
	),
	"a list of links that a sentence leads up to": among(
		`<p>TEXT You will need:</p><ul>${times(3, '<li><a href="/tools/§">kept gauge</a></li>')}</ul>`,
	),
	"a table of links": among(
		`<table><tr><th>kept<th>kept${times(4, '<tr><td><a href="/ports/§">kept Northern Harbour</a><td>1§')}</table>`,
	),
	"a table named for its header": among(
		`<table class="with table-header">${times(3, "<tr><td>§00 g<td>kept flour")}</table>`,
	),
	"a comment in a span of code": among(
		'<p>Use <code><span class="hl-comment">kept</span></code>.</p>',
	),
	"anchors made from headings": among(
		`<h2><span id="Popular_culture">kept</span></h2>${P}<div class="sect1" id="related-work"><h2>kept</h2>${P}</div>`,
	),
	"a report's recommendations": among(
		`<section class="recommendations"><h2>kept</h2>${times(3, P)}</section>`,
	),
	"a poem of short lines": {
		body: `${H1}<div>${times(12, "<div>kept upon the evening sea</div>")}</div>`,
	},
	"a last step that begins with Follow": {
		body: `<article>${H1}${times(3, P)}<p>Follow the kept steps in <a href="/guide">the guide</a> to finish.</p></article>`,
	},
	"an essay with comments, at an address like a thread's": {
		path: "/issues/12/tides",
		body: `<article>${H1}${times(9, P)}</article><div>${times(3, `<div class="reply"><a class="author" href="/u/§">WHO</a><time>May §, 2024</time><div class="text">${P}</div></div>`)}</div>`,
	},
	"linked data about another story": {
		head: linkedData({
			"@type": "NewsArticle",
			headline: "Ferry fares rise",
			articleBody: times(20, "NOISE"),
		}),
		body: `<article>${H1}${times(3, P)}</article>`,
	},
	"linked data with a less-than sign": {
		head: linkedData({ "@type": "NewsArticle", articleBody: "TEXT If a<b then kept. \n TEXT" }),
		body: `${H1}<div id="app"></div>`,
	},
};
