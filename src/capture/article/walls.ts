import { ancestorsOf, findTag, lineOf, type Tag } from "../html/tree";
import { firstWords } from "../html/walk";
import { labelOf } from "./boilerplate";
import { type Part, partsAround, proseBetween } from "./part";
import {
	MAILING_WORD,
	OUTAGE_NAME,
	PAYING_WORD,
	PAYWALL_PHRASE,
	READING_WORD,
	SIGN_IN_NAME,
	WALL_PHRASES,
	type Wall,
} from "./wall-phrases";

/** What was taken for a page's article. */
interface Found {
	html: string;
	url: string;
	title: string;
	text: string;
	main: Part;
	hasHeading: boolean;
	/** Whether it has a byline, or calls itself an article. */
	isSigned: boolean;
}

/** Walls are short. A longer text is an article, whatever it mentions. */
export const MAX_WALL_LENGTH = 6000;
const MAX_FORM_LENGTH = 1000;
/** A paid article of this length or more has come whole, for a script to cover. */
export const MAX_TEASER_LENGTH = 1000;
/** A paywall stands within this many parts of the end of what it lets through. */
const PAYWALL_DISTANCE = 40;
/** How many characters of a wall one of its phrases accounts for. */
const REACH = 500;
/** A page with the marks of an article may be about walls, so it must consist of little else. */
const REACH_IN_ARTICLE = 150;
const QUOTATION = /[“„«"][^“”„«»"]{0,300}[”“»"]/g;
/** A wall is a small page, so its widgets come early. */
const WIDGET_REACH = 200_000;
const SIGN_IN_FIELD = /<input[^<>]{0,200}=["']?(?:password|username|email)\b/i;
/** Beside one of these, a robot check guards only the form. */
const MESSAGE_FIELD = /<textarea(?![^<>]{0,200}captcha)|type=["']?email/i;
const CONSENT_NAME = /cookie|consent|gdpr|onetrust/i;
const CHALLENGE_WIDGET =
	/(?:class|id)=["'][^"'<>]{0,60}(?:captcha|turnstile|challenge-(?:form|stage))/i;

/** What the site sent in place of the page, if it did. */
export function findWall(found: Found): Wall | undefined {
	const { html, title, text, main, hasHeading, isSigned } = found;
	const around = [main.tag, ...ancestorsOf(main.tag)];
	if (text.length >= MAX_WALL_LENGTH) return main.trust < 1 ? wallSpeaking(text) : undefined;
	const isPost = around.some(({ name }) => name === "article");
	const isArticle = hasHeading && (isSigned || isPost);
	if (text.length < MAX_FORM_LENGTH) {
		if (asksToSignIn(found, isArticle)) return "signIn";
		if (!isSigned && (OUTAGE_NAME.test(title) || wallSpeaking(title) === "outage")) return "outage";
	}
	const reach = isArticle ? REACH_IN_ARTICLE : REACH;
	// A wall soon says what it wants, so most articles are cleared by their opening.
	const speaking = wallSpeaking(text.slice(0, 4 * reach), 4 * reach) && wallSpeaking(text, reach);
	// People too say that they will be back soon.
	if (speaking === "outage" && isPost && !hasHeading && text.length < REACH_IN_ARTICLE)
		return undefined;
	if (speaking) return speaking;
	const opening = html.slice(0, WIDGET_REACH);
	const isBare =
		!isSigned &&
		text.length < REACH &&
		(!hasHeading || (!isPost && main.paragraphs < 3 && !MESSAGE_FIELD.test(opening)));
	if (isBare && CHALLENGE_WIDGET.test(opening)) return "robot";
	const notice = main.trust < 1 && around.find(isNotice);
	if (notice && CONSENT_NAME.test(labelOf(notice))) return "consent";
	return notice || text === "" ? (wallSpeaking(title) ?? "script") : undefined;
}

/** Any page may have a field for signing in, or be about that, so it takes two signs. */
function asksToSignIn(
	{ html, url, title, text, main, isSigned }: Found,
	isArticle: boolean,
): boolean {
	const opening = html.slice(0, WIDGET_REACH);
	const holdsForm = main.hasControl && main.paragraphs < 3 && /type=["']?password/i.test(opening);
	// Some sites call every page an article, so a signed page must hold the form itself.
	if (isSigned && !holdsForm) return false;
	const heading = findTag(main.tag, ({ name }) => name === "h1", 3);
	const signs = [
		SIGN_IN_NAME.test(title) || SIGN_IN_NAME.test(firstWords(heading ?? "", 100)),
		SIGN_IN_NAME.test(url),
		SIGN_IN_FIELD.test(opening),
		!isArticle && holdsForm,
		wallSpeaking(text, MAX_FORM_LENGTH) === "signIn",
	];
	return signs.filter(Boolean).length >= 2;
}

/** The wall whose voice a text has: a phrase for every `reach` characters, quotations aside. */
export function wallSpeaking(text: string, reach = REACH): Wall | undefined {
	const said = unquoted(text);
	const found = WALL_PHRASES.map(([wall, phrase]) => ({
		wall,
		count: said.match(phrase)?.length ?? 0,
	}));
	const phrases = found.reduce((sum, { count }) => sum + count, 0);
	if (phrases === 0 || phrases * reach < text.length) return undefined;
	return found.reduce((most, one) => (one.count > most.count ? one : most)).wall;
}

/** Whether a title or a description is the wall's, and not that of the page behind it. */
export function isOfWall(label: string): boolean {
	return SIGN_IN_NAME.test(label) || OUTAGE_NAME.test(label) || wallSpeaking(label) !== undefined;
}

/** The box that asks for payment where an article breaks off. */
export function findPaywall(parts: Part[], main: Part): Part | undefined {
	const start = Math.max(main.order, main.end - PAYWALL_DISTANCE);
	const line = parts.slice(start, main.end + PAYWALL_DISTANCE).find((part) => {
		const { tag, text, ownText, order, end } = part;
		if (ownText === 0 || text < 8 || text > REACH) return false;
		const apart = proseBetween(parts, end, main.end) + proseBetween(parts, main.end, order);
		if (apart >= REACH) return false;
		const said = unquoted(lineOf(tag));
		const mayBeTeaser = main.prose < MAX_TEASER_LENGTH && text < REACH_IN_ARTICLE;
		return PAYWALL_PHRASE.test(said) || (mayBeTeaser && hintsAtPaywall(part, said));
	});
	const opensWithIt = ({ tag }: Part): boolean =>
		!!line && firstWords(tag, 15) === firstWords(line.tag, 15);
	return line && partsAround(line).findLast(opensWithIt);
}

/** Under a text as short as a teaser it is enough to be named so, or to link paying with reading. */
function hintsAtPaywall(line: Part, said: string): boolean {
	const around = partsAround(line);
	if (around.some(({ tag }) => isNotice(tag)) || MAILING_WORD.test(said)) return false;
	const isBox = ({ tag, text, links, hasControl }: Part): boolean =>
		tag.name !== "p" &&
		text < REACH_IN_ARTICLE &&
		(links > 0 || hasControl) &&
		/(?:pay|reg)wall/i.test(labelOf(tag));
	return around.some(isBox) || (PAYING_WORD.test(said) && READING_WORD.test(said));
}

/** Whether it is the site's request alone, and not a paragraph of the article that ends in that. */
export function opensAsPaywall({ tag }: Part): boolean {
	return PAYWALL_PHRASE.test(unquoted(firstWords(tag, REACH)).split(/[.…。]/)[0] ?? "");
}

function unquoted(text: string): string {
	return text.replace(QUOTATION, "").toLowerCase();
}

/** What a page still shows when its content is missing. */
export function isNotice(tag: Tag): boolean {
	if (tag.name === "footer" || tag.name === "nav") return true;
	const label = tag.name === "body" || tag.name === "html" ? "" : labelOf(tag);
	return CONSENT_NAME.test(label) || /(?:^| |site-|page-)footer(?: |$)/i.test(label);
}
