import { TIDE_PAGE } from "./web-page";

const TITLED = "<title>How tides work</title><h1>How tides work</h1>";
const PAYWALL = "<p>Subscribe to continue reading…</p>";

export const SIGN_IN_PAGE = `<title>Sign in | Coast Notes</title><h1>Sign in</h1>
<p>Members read every story from the coast, get the morning letter and can join the talk under each report. Your details stay with us and are never passed on to anyone. If you have trouble, the desk answers within a working day.</p>
<form><input name="user"><input type="password"><button>Continue</button></form>`;
export const ONE_LINE_PAGE = `${TITLED}<p>The moon pulls the sea twice a day.</p>${PAYWALL}`;
export const TEASER_PAGE = TIDE_PAGE.replace("</article>", `${PAYWALL}</article>`);
export const SHORT_POST_PAGE = `<title>A note</title><meta name="description" content="Notes from the coast">
<nav><a href="/">Home</a></nav><main><p>Low water at 10:30, bring boots</p></main>`;

/** What a site may send with status 200 for a while: its text, its type, and what the card says. */
export const PASSING_TROUBLES: Record<string, [string, string, RegExp]> = {
	"a maintenance page": [
		`<title>Coast Notes</title><h1>We’ll be back soon</h1><p>The site is down for scheduled maintenance. ${"Thank you for your patience while we work. ".repeat(5)}</p>`,
		"text/html",
		/busy or down for maintenance/,
	],
	"a robot check": [
		"<title>Just a moment...</title><p>Verify you are human.</p>",
		"text/html",
		/robot check/,
	],
	nothing: ["", "text/html", /came empty/],
	"a rate limit": ["Rate limit exceeded", "text/plain", /busy or down for maintenance/],
	"a notice in unknown words": [
		"<title>Cynnal a chadw</title><p>Byddwn yn ôl cyn bo hir.</p>",
		"text/html",
		/too little text/,
	],
};
