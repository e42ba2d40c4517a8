import { ancestorsOf, type Tag } from "../html/tree";
import type { Part } from "./part";
import { WALL_PHRASE } from "./wall-phrases";

/** What was taken for a page's article. */
interface Found {
	html: string;
	text: string;
	main: Part;
	hasHeading: boolean;
	/** Whether it has a byline, or calls itself an article. */
	isSigned: boolean;
}

/** Walls are short. A longer text is an article, whatever it mentions. */
const MAX_WALL_LENGTH = 6000;
/** How many characters of a wall one of its phrases accounts for. */
const REACH = 500;
/** A page with the marks of an article may be about walls, so it must consist of little else. */
const REACH_IN_ARTICLE = 150;
const QUOTATION = /[“„«"][^“”„«»"]{0,300}[”“»"]/g;
const CHALLENGE_WIDGET =
	/(?:class|id)=["'][^"'<>]{0,60}(?:captcha|turnstile|challenge-(?:form|stage))/i;

/** Whether it is a consent wall, a bot challenge or the shell of a page that a script would fill. */
export function isWall({ html, text, main, hasHeading, isSigned }: Found): boolean {
	const around = [main.tag, ...ancestorsOf(main.tag)];
	if (text.length > MAX_WALL_LENGTH)
		return main.trust < 1 && speaksAsWall(text.slice(0, MAX_WALL_LENGTH));
	if (text === "" || (main.trust < 1 && around.some(isNotice))) return true;
	if (!hasHeading && !isSigned && text.length < REACH && CHALLENGE_WIDGET.test(html)) return true;
	const isArticle = hasHeading && (isSigned || around.some(({ name }) => name === "article"));
	const reach = isArticle ? REACH_IN_ARTICLE : REACH;
	// A wall soon says what it wants, so most articles are cleared by their opening.
	return speaksAsWall(text.slice(0, 4 * reach), 4 * reach) && speaksAsWall(text, reach);
}

/** Whether a text has a wall's phrase for every `reach` characters, quotations aside. */
export function speaksAsWall(text: string, reach = REACH): boolean {
	const phrases = text.replace(QUOTATION, "").toLowerCase().match(WALL_PHRASE)?.length ?? 0;
	return phrases > 0 && phrases * reach >= text.length;
}

/** What a page still shows when its content is missing. */
export function isNotice({ name, attributes }: Tag): boolean {
	const label = `${attributes.class} ${attributes.id}`;
	if (name === "footer" || name === "nav") return true;
	return (
		name !== "body" &&
		name !== "html" &&
		/cookie|consent|gdpr|onetrust|(?:^| |site-|page-)footer(?: |$)/i.test(label)
	);
}
