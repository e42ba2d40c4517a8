import { BODY, BODY_TEXT, extract, MENU } from "./pages";

const WALLS = {
	"consent, English": `<h1>Before you continue</h1><p>We use cookies and data to deliver and maintain our services, track outages and protect against spam, fraud and abuse.</p><p>If you choose to accept all, we will also use cookies and data to develop new services and to show personalised ads, depending on your settings.</p><p>Select more options to see additional information, including details about managing your privacy settings.</p>`,
	"consent, German": `<h1>Willkommen</h1><p>Wir und unsere 140 Partner verwenden Cookies und ähnliche Technologien, um Informationen auf Ihrem Gerät zu speichern und abzurufen.</p><p>Sie können Ihre Einwilligung jederzeit mit Wirkung für die Zukunft widerrufen. Alternativ lesen Sie werbefrei im Abo.</p>`,
	"consent, French": `<p>Avec votre accord, nous et nos partenaires utilisons des cookies pour stocker et consulter des informations sur votre appareil, mesurer l'audience et financer notre rédaction. Vous pouvez changer d'avis à tout moment depuis le bas de chaque page.</p>`,
	"consent, Spanish": `<p>Utilizamos cookies propias y de terceros para analizar el uso del sitio y mostrarte publicidad relacionada con tus preferencias, a partir de un perfil elaborado con tus hábitos de navegación. Puedes cambiar de opinión en cualquier momento.</p>`,
	"consent, Russian": `<p>Мы используем файлы cookie, чтобы сайт работал быстрее и удобнее. Продолжая просмотр, вы соглашаетесь с обработкой персональных данных в соответствии с нашей политикой конфиденциальности, которую можно прочитать ниже.</p>`,
	"consent, Japanese": `<p>当サイトでは、サービスの向上と利用状況の分析のためにクッキーを使用しています。続けるには同意してください。</p>`,
	"consent, known only by its markup": `<div id="app"></div><div class="cookie-dialog"><p>${"Wefan hon yn defnyddio cwcis i wella eich profiad. ".repeat(6)}</p></div>`,
	"challenge, English": `<h1>gazette.example</h1><h2>Verify you are human by completing the action below.</h2><p>gazette.example needs to review the security of your connection before proceeding. This may take a few seconds, after which you will be sent on to the page.</p>`,
	"challenge, German": `<p>Bitte bestätigen Sie, dass Sie ein Mensch sind. Die Seite muss die Sicherheit Ihrer Verbindung überprüfen, bevor es weitergeht. Dies kann einige Sekunden dauern, danach werden Sie automatisch weitergeleitet.</p>`,
	"challenge, Chinese": "<p>正在进行安全验证，请完成下方的操作以确认您是真人，然后继续访问。</p>",
	"challenge, known only by its markup": `<p>${"Rhaid i ni wirio eich cysylltiad cyn parhau. ".repeat(6)}</p><div class="g-recaptcha"></div>`,
	refusal: `<h1>Sorry, you have been blocked</h1><p>This website is using a security service to protect itself from online attacks. The action you just performed triggered the security solution.</p><p>You can email the site owner to let them know. Please include what you were doing when this page came up.</p>`,
	"shell, English": `<h1>JavaScript is not available.</h1><p>We have detected that JavaScript is disabled in this browser. Please enable JavaScript or switch to a supported browser to continue using this site. You can see a list of those in our Help Centre.</p>`,
	"shell, Italian": `<p>Per usare questa applicazione è necessario abilitare JavaScript nelle impostazioni del browser. Se il problema continua, prova con un altro browser oppure contatta il nostro servizio di assistenza, sempre disponibile.</p>`,
	"shell, empty": `<noscript>You need to enable JavaScript to run this app.</noscript><div id="root"></div>`,
	"shell with a menu and a footer": `${MENU}<div id="root">Loading…</div><footer><p>${"All trademarks belong to their owners, here and abroad. ".repeat(6)}</p></footer>`,
};

test.each(Object.entries(WALLS))("is not saved: %s", (_, wall) => {
	expect(extract(wall)).toMatchObject({ outcome: "blocked", markdown: "" });
});

test("a wall keeps the page's own title and description, but not a challenge's", () => {
	const head = `<meta property="og:type" content="article"><meta property="og:title" content="The tide turns"><meta name="description" content="At dawn">`;
	expect(extract(`<h1>The tide turns</h1>${WALLS["consent, German"]}`, head)).toMatchObject({
		outcome: "blocked",
		title: "The tide turns",
		description: "At dawn",
	});
	expect(extract(WALLS["challenge, English"], "<title>Just a moment...</title>").title).toBe("");
});

test("an article behind a banner is saved without it", () => {
	const banner = `<div class="consent-banner">${WALLS["consent, English"]}</div>`;
	expect(extract(`${banner}<div>${BODY}</div>`, "<title>Tides</title>").markdown).toBe(BODY_TEXT);
});

test.each([
	`<h1>Regulator fines shop over cookies</h1><p>The regulator fined a shop on Monday for setting cookies without consent. Its banner said “We use cookies” and offered only “Accept all”, which the law does not allow.</p><p>The shop said that it would appeal, and that its partners had set the cookies.</p>`,
	`<h1>Oat cookies</h1><p>We bake these cookies every Sunday. Cream the butter with the sugar, stir in the oats and leave the dough to rest for an hour before shaping it.</p><p>Bake for twelve minutes. The cookies keep for a week in a tin, if nobody finds it.</p>`,
	`<h1>Pages that work anywhere</h1><p>A form should work without JavaScript. Send it to the server, check it there and draw the errors beside the fields.</p><p>Scripts can then improve it, by checking each field as it is typed and by saving a draft.</p>`,
	`<h1>Harbour news</h1>${BODY}<form><div class="g-recaptcha"></div></form>`,
])("an article that mentions such things is saved: %#", (article) => {
	expect(extract(`<article>${article}</article>`).outcome).toBe("article");
	expect(extract(`${MENU}<div>${article}</div>`).outcome).toBe("article");
});
