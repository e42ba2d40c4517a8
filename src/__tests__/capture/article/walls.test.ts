import { BODY, BODY_TEXT, extract, MENU } from "./pages";

const PITCH =
	"Members read every story from the coast, get the morning letter and can join the talk under each report. "
		.repeat(2)
		.concat("It takes a minute.");

const WALLS = {
	"consent, English": `<h1>Before you continue</h1><p>We use cookies and data to deliver and maintain our services, track outages and protect against spam, fraud and abuse.</p><p>If you choose to accept all, we will also use cookies and data to develop new services and to show personalised ads, depending on your settings.</p><p>Select more options to see additional information, including details about managing your privacy settings.</p>`,
	"consent, German": `<h1>Willkommen</h1><p>Wir und unsere 140 Partner verwenden Cookies und ähnliche Technologien, um Informationen auf Ihrem Gerät zu speichern und abzurufen.</p><p>Sie können Ihre Einwilligung jederzeit mit Wirkung für die Zukunft widerrufen. Alternativ lesen Sie werbefrei im Abo.</p>`,
	"consent, French": `<p>Avec votre accord, nous et nos partenaires utilisons des cookies pour stocker et consulter des informations sur votre appareil, mesurer l'audience et financer notre rédaction. Vous pouvez changer d'avis à tout moment depuis le bas de chaque page.</p>`,
	"consent, Spanish": `<p>Utilizamos cookies propias y de terceros para analizar el uso del sitio y mostrarte publicidad relacionada con tus preferencias, a partir de un perfil elaborado con tus hábitos de navegación. Puedes cambiar de opinión en cualquier momento.</p>`,
	"consent, Russian": `<p>Мы используем файлы cookie, чтобы сайт работал быстрее и удобнее. Продолжая просмотр, вы соглашаетесь с обработкой персональных данных в соответствии с нашей политикой конфиденциальности, которую можно прочитать ниже.</p>`,
	"consent, Japanese": `<p>当サイトでは、サービスの向上と利用状況の分析のためにクッキーを使用しています。続けるには同意してください。</p>`,
	"consent, known only by its markup": `<div id="app"></div><div class="cookie-dialog"><p>${"Wefan hon yn defnyddio cwcis i wella eich profiad. ".repeat(6)}</p></div>`,
	"robot, English": `<h1>gazette.example</h1><h2>Verify you are human by completing the action below.</h2><p>gazette.example needs to review the security of your connection before proceeding. This may take a few seconds, after which you will be sent on to the page.</p>`,
	"robot, German": `<p>Bitte bestätigen Sie, dass Sie ein Mensch sind. Die Seite muss die Sicherheit Ihrer Verbindung überprüfen, bevor es weitergeht. Dies kann einige Sekunden dauern, danach werden Sie automatisch weitergeleitet.</p>`,
	"robot, Chinese": "<p>正在进行安全验证，请完成下方的操作以确认您是真人，然后继续访问。</p>",
	"robot, known only by its markup": `<p>${"Rhaid i ni wirio eich cysylltiad cyn parhau. ".repeat(6)}</p><div class="g-recaptcha"></div>`,
	"robot, under a heading": `<h1>One more step</h1><p>${PITCH}</p><div class="g-recaptcha"></div>`,
	"robot, a refusal": `<h1>Sorry, you have been blocked</h1><p>This website is using a security service to protect itself from online attacks. The action you just performed triggered the security solution.</p><p>You can email the site owner to let them know. Please include what you were doing when this page came up.</p>`,
	"script, English": `<h1>JavaScript is not available.</h1><p>We have detected that JavaScript is disabled in this browser. Please enable JavaScript or switch to a supported browser to continue using this site. You can see a list of those in our Help Centre.</p>`,
	"script, Italian": `<p>Per usare questa applicazione è necessario abilitare JavaScript nelle impostazioni del browser. Se il problema continua, prova con un altro browser oppure contatta il nostro servizio di assistenza, sempre disponibile.</p>`,
	"script, empty": `<noscript>You need to enable JavaScript to run this app.</noscript><div id="root"></div>`,
	"script, with a menu and a footer": `${MENU}<div id="root">Loading…</div><footer><p>${"All trademarks belong to their owners, here and abroad. ".repeat(6)}</p></footer>`,
	"signIn, a form": `<main><h1>Sign in</h1><p>${PITCH}</p><form><input name="u"><input type="password"></form></main>`,
	"signIn, under another title": `<h1>Welcome back</h1><p>${PITCH}</p><form><input type="email"><input type="password"><a href="/r">Forgot your password?</a></form>`,
	"signIn, in any language": `<h1>Mewngofnodi</h1><p>${"Mae angen cyfrif arnoch i ddarllen y dudalen hon. ".repeat(5)}</p><form><input name="u"><input type="password"></form>`,
	"signIn, nothing but a paywall": "<h1>The tide turns</h1><p>Subscribe to continue reading…</p>",
	"outage, English": `<h1>We’ll be back soon!</h1><p>Sorry for the inconvenience, but we’re performing some maintenance at the moment. ${PITCH}</p>`,
	"outage, known by its title": `<h1>Scheduled maintenance</h1><p>${PITCH}</p>`,
	"outage, German": `<p>Unsere Seite ist wegen Wartungsarbeiten nicht erreichbar. ${PITCH}</p>`,
};

test.each(Object.entries(WALLS))("is not saved: %s", (name, wall) => {
	expect(extract(wall)).toMatchObject({ outcome: name.split(",")[0], markdown: "" });
});

test("a wall keeps the page's own title and description, but not a challenge's", () => {
	const head = `<meta property="og:type" content="article"><meta property="og:title" content="The tide turns"><meta name="description" content="At dawn">`;
	expect(extract(`<h1>The tide turns</h1>${WALLS["consent, German"]}`, head)).toMatchObject({
		outcome: "consent",
		title: "The tide turns",
		description: "At dawn",
	});
	expect(extract(WALLS["robot, English"], "<title>Just a moment...</title>").title).toBe("");
});

test("an article behind a banner is saved without it", () => {
	const banner = `<div class="consent-banner">${WALLS["consent, English"]}</div>`;
	expect(extract(`${banner}<div>${BODY}</div>`, "<title>Tides</title>").markdown).toBe(BODY_TEXT);
});

test.each([
	`<h1>Regulator fines shop over cookies</h1><p>The regulator fined a shop on Monday for setting cookies without consent. Its banner said “We use cookies” and offered only “Accept all”, which the law does not allow.</p><p>The shop said that it would appeal, and that its partners had set the cookies.</p>`,
	`<h1>Oat cookies</h1><p>We bake these cookies every Sunday. Cream the butter with the sugar, stir in the oats and leave the dough to rest for an hour before shaping it.</p><p>Bake for twelve minutes. The cookies keep for a week in a tin, if nobody finds it.</p>`,
	`<h1>Pages that work anywhere</h1><p>A form should work without JavaScript. Send it to the server, check it there and draw the errors beside the fields.</p><p>Scripts can then improve it, by checking each field as it is typed and by saving a draft.</p>`,
	`<h1>Harbour news</h1>${BODY}<aside><form><input name="u"><input type="password"></form></aside>`,
	`<h1>Sign in to the harbour office</h1>${BODY}`,
	`<h1>Maintenance of wooden boats</h1>${BODY}`,
	`<h1>Harbour news</h1>${BODY}<p>Subscribe to get each article by mail.</p>`,
	`<h1>Paywalls</h1>${BODY}<p>Most end with “Subscribe to continue reading”.</p>`,
	`<h1>Harbour news</h1>${BODY}<p>Subscribe to our letter for more from the coast.</p>`,
	`<h1>Harbour news</h1>${BODY}<form><div class="g-recaptcha"></div></form>`,
])("an article that mentions such things is saved: %#", (article) => {
	expect(extract(`<article>${article}</article>`).outcome).toBe("article");
	expect(extract(`${MENU}<div>${article}</div>`).outcome).toBe("article");
});

test.each([
	"<p>Subscribe to continue reading…</p>",
	'<div class="paywall"><h2>This post is for paid subscribers</h2><a href="/s">Subscribe</a></div>',
	`<div class="gate"><h3>Create a free account to read the rest</h3><p>${PITCH}</p><button>Go</button></div>`,
	`<p>Subscribe to continue reading. ${PITCH}</p>`,
	"</article><div><p>Cet article est réservé aux abonnés.</p></div>",
])("what stands above a paywall is kept as a part: %#", (paywall) => {
	const read = (teaser: string) =>
		extract(`<article><h1>The tide turns</h1>${teaser}${paywall}</article>`);
	expect(read(BODY)).toMatchObject({ outcome: "part", markdown: BODY_TEXT });
	expect(read("<p>It turned at dawn.</p>").outcome).toMatch(/part|signIn/);
});

test.each([
	[1, "part"],
	[10, "article"],
])("a paid article of %d passages is a %s", (count, outcome) => {
	const head =
		'<script type="application/ld+json">{"@type":"NewsArticle","isAccessibleForFree":"False"}</script>';
	expect(extract(BODY.repeat(count), head).outcome).toBe(outcome);
});

test.each([
	"<article><p>WORDS</p></article>",
	'<main><div class="post"><span>WORDS</span></div><time>3 May 2024</time></main>',
	'<main><h1>Note</h1><div class="social-post">WORDS</div></main>',
])("a short post keeps its words: %#", (post) => {
	const words = "Low water at 10:30, bring boots";
	const page = `<nav>${MENU}</nav>${post.replace("WORDS", words)}<footer>All rights reserved by the Gazette and its writers.</footer>`;
	expect(extract(page)).toMatchObject({
		outcome: "short",
		markdown: expect.stringContaining(words),
	});
});

test.each(["Closed today, we'll be back on Monday!", "Just a moment ago I saw a seal."])(
	"a short post is no wall: %s",
	(words) => {
		expect(extract(`<p>${words}</p>`)).toMatchObject({ outcome: "short", markdown: words });
	},
);

test("a post in an outage's words keeps them", () => {
	const markdown = "Gone sailing, be back soon!";
	expect(extract(`<article><p>${markdown}</p></article>`)).toMatchObject({
		outcome: "short",
		markdown,
	});
});

test.each([
	"<p>Want to read more? Subscribe today.</p>",
	"<p>Dit artikel is alleen voor abonnees.</p>",
	'<div class="paywall"><p>Tilaa lehti ja jatka lukemista.</p><a href="/t">Tilaa</a></div>',
])("a hint at a paywall marks a teaser, and not a long article: %#", (hint) => {
	expect(extract(`<article>${BODY}${hint}</article>`).outcome).toBe("part");
	expect(extract(`<article>${BODY.repeat(10)}${hint}</article>`).outcome).toBe("article");
});

test.each([
	['<input type="password">', '<meta property="og:type" content="article">'],
	['<input type="email">', "<title>Coast Media</title>"],
])("a sign-in form is known whatever the page calls itself: %#", (field, head) => {
	const page = `<main><h1>Sign in</h1><p>${PITCH}</p><form>${field}</form></main>`;
	expect(extract(page, head).outcome).toBe("signIn");
});
