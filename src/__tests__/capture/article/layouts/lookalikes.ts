import { H1, type Layout, linkedData, P, times } from "./layout";

const among = (piece: string): Layout => ({
	body: `<article>${H1}${times(5, P)}${piece}${P}</article>`,
});

const closing = (piece: string): Layout => ({
	body: `<article>${H1}${times(5, P)}${piece}</article>`,
});

const SHORT = "<p>Shut kept before the first frost.</p>";
const GAUGES = times(3, '<li><a href="/tools/§">kept gauge</a></li>');
const STORIES = `<ul>${times(3, '<li><a href="/news/§">junk of the northern harbour</a></li>')}</ul>`;
const MARKED = `${times(3, P)}<p>TEXT<sup>*</sup></p>`;

const SUBJECTS =
	"cookies related-work pagination comments sharing navigation login ads popular modal";
const PIECES = {
	section: `<div id="NAME"><h2>kept</h2>${times(2, SHORT)}</div>`,
	"section of named pieces": `<section class="NAME"><h2 class="NAME-title">kept</h2><ul class="NAME-list"><li>kept oats<li>kept butter</ul></section>`,
	paragraph: '<p class="NAME">Shut kept before the first frost.</p>',
	heading: `<h2 class="NAME">kept</h2>${SHORT}`,
	table: '<table id="NAME"><tr><th>kept<th>kept<tr><td>1<td>4 ms</table>',
	"wrapped table": '<div class="NAME"><table><tr><th>kept<th>kept<tr><td>1<td>10:15</table></div>',
};

/** Each piece of an article, named for each subject, at its start, in its middle and at its end. */
export const NAMED: Record<string, Layout> = Object.fromEntries(
	SUBJECTS.split(" ").flatMap((name) =>
		Object.entries(PIECES).map(([kind, outline]) => {
			const piece = outline.replaceAll("NAME", name);
			const body = `<article>${H1}${[piece, piece, piece].join(times(2, P))}</article>`;
			return [`a ${kind} named ${name}`, { body }];
		}),
	),
);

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
	"links after a short sentence": among(
		`<p>There are kept kinds you can use:</p><ol>${GAUGES}</ol>`,
	),
	"closing links, wrapped and named": closing(
		`<p>The following kept guides cover each kind.</p><div class="related-links"><ul>${GAUGES}</ul></div>`,
	),
	"links after a site's label": among(`<p>Read more junk:</p>${STORIES}`),
	"named sections beside a wrapped text": {
		body: `<main>${H1}<section>${times(6, P)}</section><section class="cookies"><h2>kept</h2>${P}</section></main>`,
	},
	"a consent notice, teasers and a form within the text": among(
		`<div class="cookie-notice"><p>We use cookies to count junk visits.</p></div><div class="related"><h2>junk</h2>${STORIES}</div><div class="newsletter"><h2>junk</h2><p>NOISE</p><button>Go</button></div>`,
	),
	"comments and an author's box that close the text": closing(
		`<div class="author-bio"><h2>junk</h2><p>NOISE</p></div><div id="comments"><h2>junk</h2>${times(2, '<div class="comment"><p>NOISE</p></div>')}</div>`,
	),
	"named lists and short lines between paragraphs": among(
		`<ul class="cookie-ingredients"><li>kept oats</ul>${P}<dl class="pagination"><dt>kept<dd>kept rows</dl>${P}<p class="related">Shut kept.</p>${P}<div class="share-price"><p>The kept price rose by 4% in 2024.</p></div>`,
	),
	"a recipe that speaks like a consent notice": among(
		'<section class="cookies"><h2>kept</h2><p>We use kept butter in these cookies.</p></section>',
	),
	"a named column of a table that is all the article": {
		body: `<article>${H1}<table>${times(9, '<tr><td>The kept tide was measured at dawn.<td class="comment">kept')}</table></article>`,
	},
	"links that no sentence leads up to": among(STORIES),
	"links after a Japanese sentence": among(
		`<p>次の三種類があります：</p><ul class="list">${GAUGES}</ul>`,
	),
	"side notes": among(
		`<aside>${SHORT}</aside>${P}<aside role="complementary">${SHORT}</aside>${P}<aside class="margin-note"><a href="/a">kept, p. 4</a></aside>`,
	),
	"footnotes in the article's footer": closing(
		'<footer class="footnotes"><p><a href="/a">kept, p. 4</a></p></footer>',
	),
	"footnotes below the article": {
		body: `<article>${H1}${MARKED}</article>${STORIES}<div><div class="endnotes"><p>* kept, p. 4</p></div></div>`,
	},
	"notes below the article, known by their heading": {
		body: `<article>${H1}${MARKED}</article>${STORIES}<div><h3>Notes</h3><ol><li>kept, p. 4</ol></div>`,
	},
	"a site's small print, named as a footnote": {
		body: `<article>${H1}${times(4, P)}</article>${STORIES}<div class="footnote">junk apply</div>`,
	},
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
