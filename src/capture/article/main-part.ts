import { hasClass, names, type Tag } from "../html/tree";
import { isSetAside, type Part } from "./survey";

const BODY_CLASS =
	/(?:article|entry|post|story|blog|news)[-_]*(?:body|content|text)|markdown|\bprose\b/i;
/** What is only ever a piece of an article. */
const PIECES = names("p pre ul ol li dl dd blockquote");

/** The part that holds the article: the most prose for the least noise. */
export function findMainPart(parts: Part[], heading: Part | undefined): Part | undefined {
	let best: Part | undefined;
	let bestScore = 0;
	for (const part of parts) {
		const isAboveTitle = heading !== undefined && part.end <= heading.order;
		const score = part.trust * (isAboveTitle ? 0.5 : 1) * (part.prose - part.noise * 0.5);
		if (score > bestScore && !PIECES.has(part.tag.name)) [best, bestScore] = [part, score];
	}
	return best && narrow(best);
}

/** Steps inwards while what is left behind is little, and unlike the article. */
function narrow(outer: Part): Part {
	let main = outer;
	for (let part = outer; part.children.length > 0; ) {
		const inner = part.children.reduce((a, b) => (weightOf(b) > weightOf(a) ? b : a));
		if (inner.prose <= outer.prose * 0.55 || PIECES.has(inner.tag.name) || isSetAside(inner)) break;
		if (continuesBeside(inner, part)) break;
		const isNamed = isNamedBody(inner.tag);
		if (isNamed || inner.prose >= main.prose * (isNamedBody(main.tag) ? 0.95 : 0.8)) main = inner;
		part = inner;
	}
	return main;
}

function weightOf(part: Part): number {
	return isSetAside(part) ? 0 : part.prose;
}

function isNamedBody(tag: Tag): boolean {
	return (
		tag.attributes.itemprop === "articleBody" || tag.name === "article" || hasClass(tag, BODY_CLASS)
	);
}

/** Plain paragraphs, code or a twin section beside a part are more of the same article. */
function continuesBeside(inner: Part, parent: Part): boolean {
	if (parent.ownText >= 200) return true;
	return parent.children.some((other) => {
		if (other === inner || other.furniture || other.isTeaser) return false;
		const { name, attributes } = other.tag;
		if (/^(?:h[2-6]|pre)$/.test(name) && inner.tag.name === "table") return true;
		if (other.prose < 80 || other.noise > other.prose / 4) return false;
		if (
			other.order > inner.order &&
			other.linkedHeading === false &&
			other.noise === 0 &&
			!isNamedBody(inner.tag)
		)
			return true;
		if (name === "pre" || (name === "p" && !attributes.class)) return true;
		return (
			kindOf(other.tag) === kindOf(inner.tag) && (attributes.class !== undefined || name !== "div")
		);
	});
}

/** Tags of one kind share their name and their first class. */
function kindOf({ name, attributes }: Tag): string {
	return `${name}.${/\S+/.exec(attributes.class ?? "")?.[0] ?? ""}`;
}
