import { H1, type Layout, LINKS, linkedData, P, TITLE, times } from "./layout";

export const PUBLISHING: Record<string, Layout> = {
	"comments without dates or telling names": {
		body: `<div>${H1}<div>${times(6, P)}</div></div><div>${times(10, '<div><div><a href="/u/§">WHO</a> says:</div><p>NOISE</p></div>')}</div>`,
	},
	"a pointer in italics and a closing credit": {
		body: `<article>${H1}${times(2, P)}<p><em>The former junk of the northern harbour: <a href="/a">junk is rising</a></em></p>${P}<p>Photo: junk Lee</p></article>`,
	},
	"a blog theme with more comments than text": {
		body: `<header>${LINKS}</header><div id="primary"><article class="post-7 post hentry category-social"><header class="entry-header">${H1}<div class="entry-meta">junk <time>3 May 2024</time></div></header>
		<div class="entry-content">${times(2, P)}<div class="sharedaddy"><h3>junk this:</h3>${LINKS}</div></div></article>
		<div id="comments"><ol class="comment-list">${times(12, '<li class="comment"><article><footer><b>WHO</b><time>§ May 2024</time></footer><div><p>NOISE</p></div></article></li>')}</ol></div></div>`,
	},
	"a page builder's widgets": {
		body: `<div class="builder"><section class="builder-section"><div class="builder-widget builder-widget-heading">${H1}</div></section>
		<section class="builder-section">${times(3, `<div class="builder-widget"><div class="builder-widget-container"><h2>kept</h2></div></div><div class="builder-widget"><div class="builder-widget-container">${P}<ul><li>kept one</li><li>kept two</li></ul></div></div>`)}
		<div class="builder-widget"><div class="builder-widget-container"><p>kept is all for today.</p></div></div></section></div><footer><p>NOISE</p></footer>`,
	},
	"a newsletter with a subscription box": {
		body: `<article class="newsletter-post post"><div class="post-header">${H1}<h3 class="subtitle">kept at last</h3><div><a href="/@ann">Ann Lee</a><div>May 3, 2024</div></div></div>
		<div class="available-content"><div class="body markup">${times(3, P)}<div class="subscription-widget-wrap"><p>NOISE</p><form><input></form></div>${times(2, P)}</div></div></article>`,
	},
	"generated class names and a grid of cards": {
		body: `<div class="a b"><article><section><div class="c d">${H1}<div class="e"><a href="/@ann">Ann Lee</a><span>junk min read</span><span>May 3, 2024</span></div>${times(4, '<p class="f g">TEXT</p>')}</div></section></article>
		<div class="h"><h2>junk from Ann</h2>${times(6, '<div class="i"><a href="/p/§"><h2>junk of the northern harbour</h2><h3>NOISE</h3></a><span>May §, 2024</span></div>')}</div></div>`,
	},
	"a body in a wrapper named for its paywall": {
		body: `<main>${H1}<p class="standfirst">TEXT</p><div class="subscription-content">${times(6, P)}</div><div class="legal"><p>NOISE</p></div></main>`,
	},
	"a body in a wrapper named for its comments": {
		body: `<div>${H1}</div><div class="story comments-enabled">${times(5, P)}</div><div class="about"><p>NOISE</p>${LINKS}</div>`,
	},
	"fields and blocks of a content system": {
		body: `<div class="region">${H1}</div><div class="node"><div class="field field--name-field-intro">TEXT</div><div class="field field--name-field-paragraphs">${times(3, `<div class="field__item"><div class="paragraph"><h2>kept</h2><div class="field">${P}</div></div></div>`)}</div>
		<div class="field field--name-field-tags"><div>junk</div>${LINKS}</div></div>`,
	},
	"German frames, with comments named in German": {
		language: "de",
		body: `<div id="kopf">${LINKS}</div><div id="inhalt"><div class="frame">${H1}</div>${times(3, `<div class="frame"><div class="bodytext">${P}</div></div>`)}
		<div id="leserbriefe"><h3>junk Meinungen</h3>${times(8, '<div class="brief"><div class="kopfzeile"><b>WHO</b> schrieb am 0§.05.2024 um 10:15</div><p>NOISE</p></div>')}</div></div><div id="fuss"><p>NOISE</p>${LINKS}</div>`,
	},
	"a hosted blog with line breaks for paragraphs": {
		body: `<div class="widget Blog"><h2 class="date-header">junk, 3 May 2024</h2><div class="post hentry"><h3 class="post-title">${TITLE}</h3><div class="post-body">${times(3, "TEXT<br><br>")}</div><div class="post-footer">junk by Ann</div></div></div><div class="widget Text">NOISE</div>`,
	},
	"a live blog": {
		head: linkedData({ "@type": "LiveBlogPosting" }),
		body: `<main>${H1}<div class="summary">${times(2, P)}</div><div class="feed">${times(6, `<article class="entry"><time>10:1§</time><h2>kept</h2>${P}<div class="share"><a href="/s">junk</a></div></article>`)}</div></main>`,
	},
	"a list of picks with links to shops": {
		body: `<article>${H1}<div class="intro">${times(2, P)}</div><div class="picks">${times(6, `<div class="pick"><h2><a href="https://shop.example/§">kept lantern</a></h2><img src="/§.jpg">${P}</div>`)}</div></article>`,
	},
	"a list of picks with links to reviews": {
		body: `<article>${H1}<div class="entry-content">${times(2, P)}${times(5, `<h2><a href="/review/§">kept lantern</a></h2>${P}`)}</div></article>`,
	},
	"a recipe in three sections": {
		language: "de",
		head: linkedData({ "@type": "Recipe" }),
		body: `<main><article class="kopf">${H1}</article><article class="zutaten"><h2>kept</h2><table>${times(6, "<tr><td>§00 g</td><td>kept Mehl</td></tr>")}</table></article><article class="schritte"><h2>kept</h2><div>${times(4, "TEXT<br><br>")}</div></article><aside>${LINKS}</aside></main>`,
	},
	"text that is only in linked data": {
		head: linkedData({ "@type": "NewsArticle", articleBody: "TEXT \n TEXT \n TEXT" }),
		body: `<nav>${LINKS}</nav>${H1}<div id="app"></div><footer><p>NOISE</p></footer>`,
	},
	"a short report above many excerpts": {
		language: "es",
		body: `<div class="nota">${H1}<div class="cuerpo">${times(3, P)}</div></div><div class="mas">${times(9, '<div class="caja"><a href="/n/§"><img src="/§.jpg"></a><div class="titulo"><a href="/n/§">junk del puerto del norte esta semana</a></div><p>NOISE</p></div>')}</div>`,
	},
	"a body split around an advert": {
		language: "pl",
		body: `<div class="art">${H1}<div class="pierwsza">${times(2, P)}</div><div class="box">REKLAMA</div><div class="reszta"><div>${times(12, P)}</div></div></div>`,
	},
	"pointers to other articles between paragraphs": {
		language: "fr",
		body: `<article>${H1}<div>${times(2, P)}<p><strong>À lire aussi :</strong> <a href="/a">junk du port du nord cette semaine</a></p>${P}<blockquote><p>VOIR : <a href="/b">junk du port du sud cette semaine</a></p></blockquote>${P}<h3>junk le même sujet</h3>${LINKS}${P}</div></article>`,
	},
	"a Japanese report with a ranking": {
		language: "ja",
		body: `<div id="main">${H1}<div class="honbun">${times(4, P)}</div><div class="kanren"><h2>junk 関連記事</h2>${LINKS}</div></div><div id="sub">${times(5, '<dl><dt><a href="/r/§">junk 北の港で記録的な高潮を観測</a></dt><dd>NOISE</dd></dl>')}</div>`,
	},
	"the next articles loaded below": {
		body: `<main><article>${H1}<div class="text">${times(4, P)}</div></article>${times(2, `<article><h1>junk story</h1><div class="text">${times(6, "<p>NOISE</p>")}</div></article>`)}</main>`,
	},
	"an author's box without a telling name": {
		body: `<div>${H1}<div class="x1">${times(5, P)}</div><div class="x2"><img src="/ann.jpg"><h4><a href="/author/ann">Ann Lee</a></h4><p>NOISE</p></div><div class="x3"><h3>junk our letter</h3><p>NOISE</p><form><input type="email"><button>Go</button></form></div></div>`,
	},
	"questions and answers after the text": {
		body: `<article>${H1}<div class="post-content">${times(4, P)}<h2>kept</h2><div class="faq">${times(3, `<div class="faq-item"><h3><button>kept why?</button></h3><div class="faq-answer" hidden>${P}</div></div>`)}</div></div></article>`,
	},
	"posts quoted from a social site": {
		body: `<article>${H1}<div>${times(2, P)}<div>${times(3, '<div class="embed"><blockquote class="twitter-tweet"><p>TEXT</p>— Ann (@ann) <a href="https://social.example/§">May §, 2024</a></blockquote></div>')}</div>${P}</div></article>`,
	},
	"a history in dated steps": {
		body: `<article>${H1}${times(2, P)}<div class="steps">${times(4, `<div class="step"><div class="when">§ May 2021</div>${P}</div>`)}</div>${P}</article>`,
	},
	"one long comment under a short note": {
		language: "de",
		body: `<div id="content"><div class="post"><h2>${TITLE}</h2><div class="entry">${times(2, P)}<p class="postmetadata">Dieser junk wurde am 3. Mai 2024 um 10:15 geschrieben und unter <a href="/k">Meer</a> abgelegt. Du kannst einen Kommentar hinterlassen.</p></div></div><h3>Eine junk</h3><ol class="commentlist"><li><cite>Bo</cite><small>4. Mai 2024 um 11:00</small>${times(5, "<p>NOISE</p>")}</li></ol></div>`,
	},
	"a press release with a contact box": {
		language: "de",
		body: `<main>${H1}<p class="teaser">TEXT</p><div class="text">${times(4, P)}</div><div class="kontakt"><h2>junk</h2><p>junk Lee<br>Telefon: 030 1234<br><a href="mailto:a@b.example">junk</a></p></div></main>`,
	},
	"a picture whose credit has no name": {
		language: "pl",
		body: `<article>${H1}<div><div><img src="/a.jpg"></div><div>fot. Anna Lis</div></div><div class="lead">TEXT</div>${times(3, '<div class="akapit">TEXT</div>')}<p><b>Czytaj też: <a href="/a">junk w północnym porcie w tym tygodniu</a></b></p><div class="akapit">TEXT</div><div>Źródło: junk</div></article>`,
	},
	"short paragraphs and closing appeals": {
		body: `<div class="story">${H1}${P}${times(5, "<p>“kept,” she said.</p>")}${P}<p><em>Follow junk on <a href="https://social.example">Twitter</a>.</em></p><p>Sign up for our junk newsletter <a href="/n">here</a>.</p></div>`,
	},
	"chunks between rails of adverts": {
		body: `<article><header>${H1}</header>${times(4, `<div class="grid"><div class="grid-body"><div class="inner">${times(2, P)}</div></div><div class="grid-rail"><div class="ad">junk</div><div><h4>junk popular</h4>${LINKS}</div></div></div>`)}</article>`,
	},
	"a whole page inside a form": {
		body: `<form id="aspnetForm"><div class="top">${LINKS}</div><span id="lblTitle" class="title">${TITLE}</span><span id="lblBody">${times(4, P)}</span><div class="bottom">© junk</div></form>`,
	},
	"slides of a gallery": {
		body: `<main>${H1}<div class="dek">TEXT</div><div class="gallery">${times(5, `<div class="gallery-slide"><span class="count">§ of 5</span><img src="/§.jpg"><h2>kept</h2><div class="slide-text">${P}</div></div>`)}</div></main>`,
	},
	"a magazine theme with boxes after the text": {
		body: `<div class="td-post-header">${H1}<div class="td-module-meta-info">junk May 3, 2024</div></div><div class="td-post-content">${times(7, P)}</div><div class="td-post-next-prev"><span>junk article</span><a href="/p">junk of the northern harbour</a></div><div class="authorbox"><p>NOISE</p></div><div class="relatedposts">${times(3, "<p>NOISE</p>")}</div>`,
	},
	"a callout and a box for members": {
		body: `<main><article class="article post tag-newsletter"><header class="article-header">${H1}<p class="article-excerpt">TEXT</p></header><section class="gh-content">${times(4, P)}<div class="kg-card kg-callout-card"><div class="kg-callout-text">TEXT</div></div>${P}</section></article><section class="footer-cta"><h2>junk up</h2><p>NOISE</p></section></main>`,
	},
	"an interview": {
		language: "de",
		body: `<article>${H1}<p class="vorspann">TEXT</p><div class="artikeltext">${times(4, '<p class="frage"><b>kept warum?</b></p><p><b>Lee:</b> TEXT</p>')}</div><div class="infobox"><h4>junk zum Thema</h4>${LINKS}</div></article>`,
	},
	"a report with most-read stories inside it": {
		language: "es",
		body: `<article>${H1}<h2 class="bajada">TEXT</h2><div class="cuerpo">${times(2, P)}<div><span>junk más leído</span><ol>${times(4, '<li><span>§</span><a href="/n/§">junk del puerto del norte esta semana</a></li>')}</ol></div>${times(3, P)}<p>Te puede interesar: <a href="/x">junk del puerto del sur esta semana</a></p></div></article>`,
	},
	"a review with its verdict": {
		body: `<article>${H1}<div id="article-body"><div class="verdict"><h3>kept</h3>${P}<h4>kept</h4><ul><li>kept light</li><li>kept cheap</li></ul></div>${times(5, P)}<table><tr><th>kept<td>kept g<tr><th>kept<td>kept cm</table>${P}</div></article>`,
	},
	"a paper with an abstract and sections": {
		body: `<main>${H1}<ul class="authors"><li>Ann Lee</li></ul><section class="abstract"><h2>kept</h2>${P}</section><div class="body">${times(4, `<section><h2>kept</h2>${times(2, P)}</section>`)}</div></main><aside>${LINKS}</aside>`,
	},
	"paragraphs as spans in a site builder": {
		body: `<div id="SITE"><div data-hook="post">${H1}<div data-id="content-viewer">${times(5, '<div data-breakout="normal"><p class="x y"><span><span>TEXT</span></span></p></div><div type="empty-line"><br></div>')}</div></div><section><h2>junk Posts</h2>${times(3, '<article><a href="/post/§">junk of the northern harbour</a><div>NOISE</div></article>')}</section></div>`,
	},
	"a title that is no heading": {
		language: "pl",
		body: `<div id="menu">${LINKS}</div><div id="srodek"><div class="tytul">${TITLE}</div><div class="tresc">${times(5, "TEXT<br><br>")}</div></div><div id="opinie">${times(9, '<div class="op"><div><b>WHO</b> 2024-05-0§ 10:15</div><div>NOISE</div></div>')}</div>`,
	},
	"a consent text longer than the report": {
		body: `<div class="cmp-layer"><h2>junk privacy</h2>${times(8, "<p>We and our partners use cookies. NOISE</p>")}</div><div>${H1}<div>${times(3, P)}</div></div>`,
	},
	"a round-up of links with remarks": {
		body: `<article>${H1}<div class="entry-content">${P}<ul>${times(6, '<li><a href="https://other.example/§">kept of the northern harbour, a study</a>: kept reading.</li>')}</ul>${P}</div></article>`,
	},
	"a title in a banner far above the text": {
		body: `<header class="hero">${H1}</header><nav>${LINKS}</nav><div class="container"><div class="row"><div class="col-md-8">${times(6, P)}</div><div class="col-md-4"><div class="card"><h5>junk me</h5><p>NOISE</p></div>${LINKS}</div></div></div>`,
	},
	"a title and a lead laid over a picture": {
		body: `<figure><img src="/a.jpg"><figcaption>${H1}${P}</figcaption></figure><div class="text">${times(5, P)}</div>`,
	},
};
