import { OwnerError } from "@/src/utils/errors";
import { BODY, BODY_TEXT, extract, MENU, paragraphs, sentence } from "./pages";

const TITLE = "<title>The tide turns - Gazette</title>";
const HEADING = "<h1>The tide turns</h1>";

describe("the body", () => {
	test("leaves out the site around it", () => {
		const teaser = `<div><h3><a href="/other">Another story</a></h3>${paragraphs("Teaser")}</div>`;
		const { markdown, outcome } = extract(
			`<div>${MENU}</div>
			<div class="layout has-sidebar"><div>
				<p>Local</p>${HEADING}<div>3 May 2024, 10:15</div>
				${paragraphs("First")}<div>Advertisement</div>
				<p>Read also: <a href="/other">Another story about the harbour</a></p>
				${paragraphs("Second")}<div class="newsletter-box">${paragraphs("Newsletter")}</div>
				${paragraphs("Third")}<h2>More stories</h2>${teaser}
			</div><aside>${MENU}</aside></div>
			<div id="comments">${paragraphs(..."ABCDEFGH")}</div><footer>${paragraphs("Footer")}</footer>`,
			TITLE,
		);
		expect(markdown).toBe(BODY_TEXT);
		expect(outcome).toBe("article");
	});

	test("keeps a lead and a picture that stand apart, once", () => {
		const lead = `<p class="standfirst">${sentence("Lead")}</p>`;
		const picture = '<figure><img src="/a.jpg"><figcaption>The bay</figcaption></figure>';
		const page = `<header>${HEADING}${lead}${lead}${picture}</header>${MENU}<div class="article-body">${BODY}</div>`;
		expect(extract(page, TITLE).markdown).toBe(
			`${sentence("Lead")}\n\n![The bay](https://www.gazette.example/a.jpg)\n\n${BODY_TEXT}`,
		);
	});

	test("keeps a short lead that the page names as one", () => {
		const page = `<header>${HEADING}<p class="subtitle">It was overdue</p></header><div class="article-body">${BODY}</div>`;
		expect(extract(page, TITLE).markdown).toBe(`It was overdue\n\n${BODY_TEXT}`);
	});

	test("keeps later sections, however they are wrapped", () => {
		const { markdown } = extract(
			`${HEADING}<main><div class="text">${BODY.repeat(4)}</div><div class="ad">Buy now</div>
			<div class="text"><h2 id="comments-and-sharing">Later</h2>${paragraphs("Late")}</div>
			<section><h2>Last</h2><ul><li>one</li></ul><pre>end()</pre></section></main>`,
		);
		expect(markdown).toContain(
			`## Later\n\n${sentence("Late")}\n\n## Last\n\n- one\n\n\`\`\`\nend()`,
		);
		expect(markdown).not.toContain("Buy now");
	});

	test("keeps a closing section that is built unlike the first", () => {
		const { markdown } = extract(
			`<main>${HEADING}<div class="intro">${BODY.repeat(4)}</div><div class="outro"><h2>Verdict</h2>${paragraphs("Late", "Later")}</div></main>`,
		);
		expect(markdown).toContain(`## Verdict\n\n${sentence("Late")}`);
	});

	test("keeps notes, tables, sources and pictures whose classes sound like boilerplate", () => {
		const { markdown } = extract(
			`<article>${HEADING}${BODY}<aside class="note">${paragraphs("Note")}</aside>
			<div class="widget"><table><tr><th>a<th>b<tr><td>1<td>2</table></div>
			<div class="code-toolbar"><pre><span class="comment"># why</span></pre></div>
			<div class="gallery"><img src="/a.jpg"><span>1 of 2</span></div>
			<ul><li><a href="https://source.example/a">A source</a></li></ul></article>`,
		);
		for (const kept of [sentence("Note"), "| 1 | 2 |", "# why", "/a.jpg", "[A source]"]) {
			expect(markdown).toContain(kept);
		}
	});

	test("unwraps a page laid out with a table", () => {
		const text = ["First", "Second", "Third"].map(sentence).join("<br><br>");
		const page = `<table><tr><td>${MENU}</td><td><font>${text}</font></td></tr><tr><td>©</td><td>Top</td></tr></table>`;
		expect(extract(page).markdown).toBe(BODY_TEXT);
	});

	test("keeps footnotes that stand outside it", () => {
		const { markdown } = extract(
			`<article>${BODY}<p>Noted.<sup><a href="#n1">1</a></sup></p></article><footer><ol><li id="n1">By the pilot.</li></ol></footer>`,
		);
		expect(markdown).toBe(`${BODY_TEXT}\n\nNoted.[^1]\n\n[^1]: By the pilot.`);
	});

	test("is found in a wrapper with a misleading name", () => {
		expect(
			extract(
				`${MENU}<p>Open daily.</p><div class="sidebar"><div class="sidebar__row"><div class="sidebar__main">${BODY}</div></div></div>`,
			).markdown,
		).toBe(BODY_TEXT);
	});

	test("is kept once when the page holds it twice", () => {
		const copy = `<div class="text">${BODY.repeat(10)}</div>`;
		expect(extract(copy + copy).markdown.match(/First/g)).toHaveLength(10);
	});

	test("leaves out a list of excerpts", () => {
		const item = `<li><a href="/other">Another story about the harbour</a> ${sentence("Excerpt")}..</li>`;
		expect(extract(`<ul>${item.repeat(9)}</ul><div>${BODY}</div>`).markdown).toBe(BODY_TEXT);
	});

	test.each([
		["<p><em>Low water</em></p>", "![Low water](https://www.gazette.example/a.jpg)\n"],
		[
			"<p>The bay. Photo: Ann Lee</p>",
			"![The bay. Photo: Ann Lee](https://www.gazette.example/a.jpg)\n",
		],
		['<p><i>See <a href="/b">this</a></i></p>', ".jpg)\n\n*See [this]("],
		[`<p><i>${sentence("Note").repeat(2)}</i></p>`, ".jpg)\n\n*Note was"],
		["<p>Take a photo: it helps.</p>", ".jpg)\n\nTake a photo: it helps."],
		["<p><i>Nautilus</i> sailed first.</p>", ".jpg)\n\n*Nautilus* sailed first."],
	])("tells a caption from text in %s", (line, expected) => {
		expect(extract(`${BODY}<img src="/a.jpg">${line}${BODY}`).markdown).toContain(expected);
	});

	test.each([
		"<p>The mayor asked people to subscribe to the alerts.</p>",
		'<p>Note: see <a href="/x">the guide to northern harbours</a></p>',
		'<div class="share-code"><pre>share()</pre></div>',
	])("keeps the closing %s", (end) => {
		expect(extract(`<article>${BODY}${end}</article>`).markdown).not.toBe(BODY_TEXT);
	});

	test("is the same when it is read in many slices", () => {
		const text = `${sentence("Salt &amp; sea")}\r\n`;
		const { markdown } = extract(`<p>${text}</p>`.repeat(3000));
		expect(markdown).toBe(Array(3000).fill(sentence("Salt & sea")).join("\n\n"));
	});

	test.each([
		["site-footer", "script"],
		["cookie-banner", "consent"],
	])("is not an empty page's %s", (name, wall) => {
		expect(extract(`${HEADING}<div class="${name}">${BODY}</div>`, TITLE).outcome).toBe(wall);
	});

	test("is put together when it is streamed", () => {
		const page = `<main>${paragraphs("First")}<template id="B:0"></template>${paragraphs("Third")}</main><div hidden id="S:0">${paragraphs("Second")}</div>`;
		expect(extract(page).markdown).toBe(BODY_TEXT);
	});

	test("resolves links against the address and the base", () => {
		const body = `${BODY}<p>It is all in <a href="chart">the chart</a> for this year.</p>`;
		expect(extract(body).markdown).toContain("(https://www.gazette.example/news/chart)");
		expect(extract(body, '<base href="/data/">').markdown).toContain(
			"(https://www.gazette.example/data/chart)",
		);
	});
});

test("the original is all that the page shows", () => {
	const { markdown, original } = extract(
		`<nav><a href="/">Home</a></nav><article>${HEADING}${BODY}</article><p hidden>Unseen</p><div id="comments"><p>Well <b>said</b></p></div>`,
		TITLE,
	);
	expect(markdown).toBe(BODY_TEXT);
	expect(original).toBe(
		`[Home](https://www.gazette.example/)\n\n# The tide turns\n\n${BODY_TEXT}\n\nWell **said**`,
	);
});

describe("a thread", () => {
	const post = (name: string, text: string) =>
		`<div class="comment"><div><a class="username">${name}</a> Joined 2011 <time>3 May</time></div><div class="said">${text}</div><div class="signature">${sentence("Motto")}</div></div>`;
	const posts =
		post("ann", paragraphs("First", "Second")) +
		post("bo", "Yes") +
		post("ann", paragraphs("Third"));

	test("keeps every post with its author, also inside noscript", () => {
		const { markdown, byline } = extract(
			`<noscript>${HEADING}${posts}</noscript>`,
			TITLE,
			"https://gazette.example/t/tides/12",
		);
		expect(markdown.split("\n\n---\n\n")).toEqual([
			`**ann** · 3 May\n\n${sentence("First")}\n\n${sentence("Second")}`,
			"**bo** · 3 May\n\nYes",
			`**ann** · 3 May\n\n${sentence("Third")}`,
		]);
		expect(byline).toBe("ann");
	});

	test("keeps an opening post that is built unlike the replies", () => {
		const head = `${TITLE}<script type="application/ld+json">{"@type":"QAPage"}</script>`;
		const { markdown } = extract(`${HEADING}<div>${paragraphs("Question")}</div>${posts}`, head);
		expect(markdown).toContain(`${sentence("Question")}\n\n---\n\n**ann**`);
	});

	const inThread = (...texts: string[]) =>
		extract(
			HEADING + texts.map((text) => post("ann", text)).join(""),
			TITLE,
			"https://gazette.example/t/tides/12",
		).markdown;

	test("shortens a quote of a whole post above, and keeps any other quote", () => {
		const quote = (name: string) => `<blockquote>${paragraphs(name)}</blockquote>${BODY}`;
		const markdown = inThread(paragraphs("Asked"), quote("Asked"), quote("Elsewhere"));
		expect(markdown).toContain(
			"> Asked was measured again at dawn, when the harbour was quiet and the…",
		);
		expect(markdown).toContain(`> ${sentence("Elsewhere")}`);
	});

	test.each([
		["an excerpt", sentence("Asked")],
		["a changed quote", `${sentence("Asked")} ${sentence("Never")}`],
	])("keeps %s of a post above whole", (_, quote) => {
		const asked = `<p>${sentence("Asked")} ${sentence("Then")}</p>`;
		expect(inThread(asked, `<blockquote>${quote}</blockquote>${BODY}`)).toContain(`> ${quote}\n`);
	});

	test("keeps the link of a preview, and none of the forum's buttons", () => {
		const preview = `<aside class="onebox"><h3><a href="https://other.example/a">Chart</a></h3>${paragraphs("Blurb")}</aside>`;
		const code =
			'<p>Code: <a href="#">Select all</a></p><pre>tide()</pre><p>Edited May 3 by ann</p>';
		expect(inThread(BODY + preview + code, BODY)).toContain(
			`${BODY_TEXT}\n\n[Chart](https://other.example/a)\n\n\`\`\`\ntide()\n\`\`\`\n\n---`,
		);
	});

	test("is not made of an article's comments", () => {
		expect(extract(`<div>${HEADING}${BODY}</div>${posts}`, TITLE).markdown).toBe(BODY_TEXT);
	});
});

describe("the title", () => {
	test.each([
		["The tide turns | News | Coast Daily", "", "The tide turns"],
		["The tide turns – Gazette.example", "", "The tide turns"],
		["Gazette » The tide turns", "", "The tide turns"],
		["The tide turns - Coast Daily", HEADING, "The tide turns"],
		[
			"The tide turns - Coast Daily",
			"<h1>Coast Daily</h1><h2>The tide turns</h2>",
			"The tide turns",
		],
		["The tide turns - Coast Daily", "", "The tide turns"],
		[
			"Coast Daily: The tide turns",
			'<h1><a href="/">Coast Daily</a></h1><h2>The tide turns</h2>',
			"The tide turns",
		],
		["The tide turns", '<h1>The tide turns<a href="#t">&para;</a></h1>', "The tide turns"],
		["Tides - and why they turn", "", "Tides - and why they turn"],
		["潮が変わる｜沿岸新聞", "", "潮が変わる"],
		["Tides &amp; &quot;moons&quot;", "", 'Tides & "moons"'],
		["", HEADING, "The tide turns"],
	])("of %s", (title, heading, expected) => {
		expect(extract(`${heading}<div>${BODY}</div>`, `<title>${title}</title>`).title).toBe(expected);
	});

	test("is not repeated in the body", () => {
		const page = `<article>${HEADING}<h2>The Tide Turns</h2>${BODY}</article>`;
		expect(extract(page, TITLE).markdown).toBe(BODY_TEXT);
	});
});

describe("the byline", () => {
	const data = (json: object) =>
		`<script type="application/ld+json">${JSON.stringify(json)}</script>`;
	const graph = [
		{ "@type": "NewsArticle", author: [{ "@id": "#a" }, { name: "Bo Ek" }] },
		{ "@type": "Person", "@id": "#a", name: "Ann Lee" },
	];
	test.each([
		["linked data", data({ "@graph": graph }), "", "Ann Lee, Bo Ek"],
		["a meta tag", '<meta name="author" content="By Ann Lee">', "", "Ann Lee"],
		[
			"a class",
			"",
			'<div class="byline">By <a href="/a">Ann Lee</a> | 3 May 2024</div>',
			"Ann Lee",
		],
		[
			"a plain line",
			'<script type="application/ld+json">{oops</script>',
			"<p>By Ann Lee</p>",
			"Ann Lee",
		],
		[
			"no profile address",
			'<meta property="article:author" content="https://a.example">',
			"",
			null,
		],
		["no mere label", "", '<span class="author">Topic Author</span>', null],
		["no commenter", "", '<div class="comments"><b class="author">Bo</b></div>', null],
	])("from %s", (_, head, shown, byline) => {
		const article = extract(`<article>${HEADING}${shown}${BODY}</article>`, TITLE + head);
		expect(article).toMatchObject({ byline, markdown: BODY_TEXT });
	});
});

describe("a page with little text", () => {
	test("is short under 200 characters, however long its addresses", () => {
		const page = (length: number) =>
			`<p>${"a".repeat(length)}</p><img src="/${"b".repeat(300)}.jpg">`;
		expect(extract(page(199)).outcome).toBe("short");
		expect(extract(page(200)).outcome).toBe("article");
	});

	test("gives a video's description from 700 KB in", () => {
		const late = `<script>${"var a = '<b>';".repeat(50_000)}</script><title>Tides - Gazette</title>
			<meta property="og:type" content="video.other"><meta name="description" content="Why it turns">`;
		expect(extract(late + MENU)).toMatchObject({
			title: "Tides",
			description: "Why it turns",
			outcome: "short",
		});
	});
});

describe("nesting", () => {
	// Inside html and body, with a paragraph at the bottom.
	const nested = (levels: number, tag: string) => `<${tag}>`.repeat(levels - 3) + BODY;

	test.each(["div", "blockquote", "b", "ul"])("is read to 512 levels of %s", (tag) => {
		expect(extract(nested(512, tag)).markdown).toContain(sentence("Third"));
	});

	test("is refused beyond", () => {
		expect(() => extract(nested(513, "div"))).toThrow(OwnerError);
		expect(() => extract(nested(100_000, "b"))).toThrow("more than 512 levels");
	});

	test("is not what thousands of unclosed paragraphs and items are", () => {
		const page = `<p><font>${sentence("Old")}`.repeat(1000) + "<li><span>item".repeat(1000);
		expect(extract(page).markdown.match(/Old/g)).toHaveLength(1000);
	});
});

test.each([
	'<table class="related-birds"><tr><th>Bird<th>Count<tr><td><a href="/g">Herring gull</a><td>4<tr><td><a href="/t">Arctic tern</a><td>9</table>',
	'<p>The counts are in these logs:</p><p><a href="/g">Herring gull</a><br><a href="/t">Arctic tern</a></p>',
	"<footer><h2>Notes</h2><p>[1] Arctic tern, by its call.</p></footer>",
	'<p>We counted one <span class="share-name">Arctic tern</span>.</p>',
	'<ul><li class="related">Arctic tern</li><li>Gull</li></ul>',
	'<div class="cookies"><h2>Bird cookies</h2><button>Print</button><ul><li>Arctic tern cutter</li></ul></div>',
	'<div id="related-work"><h2>Related work</h2><p><a href="https://a.example">Smith and Jones</a> and <a href="https://b.example">Okafor and others</a> ringed an Arctic tern.</p></div>',
	'<p>Vimos as seguintes aves.</p><ul><li><a href="/g">Herring gull</a><li><a href="/t">Arctic tern</a></ul>',
	'<div class="sidebar-note">Arctic tern</div>',
])("the author's own table, list or note is kept: %#", (part) => {
	const page = `<article><h1>Birds</h1>${BODY}${part}${paragraphs("Last")}</article>`;
	expect(extract(page).markdown).toContain("Arctic tern");
});

test("a number keeps a sign that is hidden from screen readers", () => {
	const unspoken = (sign: string) => `<span aria-hidden="true">${sign}</span>`;
	const line = `${unspoken("€")}20 at ${unspoken("-")}5, or 4${unspoken("%")} off ${unspoken("+")}`;
	const page = `<article><h1>Birds</h1>${BODY}<p>${line}</p>${paragraphs("Last")}</article>`;
	expect(extract(page).markdown).toContain("\n€20 at -5, or 4% off\n");
});
