import { eachInSteps, type Steps } from "@/src/utils/steps";
import { findTag, HEADINGS, hasClass, names, type Tag } from "../html/tree";
import { contains, heaviestIn, LONG_LINE, type Part, partsAround } from "./part";

const BODY_CLASS =
	/(?:article|entry|post|story|blog|news)[-_]*(?:body|content|text)|markdown|\bprose\b/i;
/** What is only ever a piece of an article. */
const PIECES = names("p pre ul ol li dl dd blockquote");
const MIN_FRAME_PROSE = 400;
const MIN_TRUST = 0.1;
const MAX_POST_ORDER = 5000;
const MIN_LOOSE_TEXT = 200;

/** The part that holds the article. `top` is the part that shows the title. */
export function* findMainPart(parts: Part[], top: Part | undefined): Steps<Part | undefined> {
	const best = yield* bestOf(parts, top);
	if (!best || best.trust < MIN_TRUST) {
		// A post of a few words is no prose, and counts for less than the site's footer.
		const post = parts
			.slice(0, MAX_POST_ORDER)
			.find(
				(part) => part.text - part.links > (top?.text ?? 0) && part.trust === 1 && isFrame(part),
			);
		if (!best || (post && !contains(post, best))) return post;
	}
	// The search stays within the `article` or `main` around the title, if that has its share of text.
	const least = Math.max(MIN_FRAME_PROSE, best.prose * 0.15);
	const frame = top && partsAround(top).find((part) => part.prose >= least && isFrame(part));
	const framed = frame && (yield* bestOf(parts.slice(frame.order, frame.end), top));
	return narrow(framed ?? best, top);
}

/** The most prose for the least noise. */
function* bestOf(parts: Part[], top: Part | undefined): Steps<Part | undefined> {
	let best: Part | undefined;
	let bestScore = 0;
	yield* eachInSteps(parts, (part) => {
		const isAboveTitle = top !== undefined && part.end <= top.order;
		// Noise never makes a part count for less than the boilerplate beside it.
		const worth = part.prose - Math.min(part.noise * 0.4, part.prose * 0.99);
		const score = part.trust * (isAboveTitle ? 0.5 : 1) * worth;
		if (score > bestScore && !PIECES.has(part.tag.name)) [best, bestScore] = [part, score];
	});
	return best;
}

/** Steps inwards while what is left behind is little, and unlike the article. */
function narrow(outer: Part, top: Part | undefined): Part {
	let main = outer;
	for (let inner = heaviestIn(outer); inner; inner = heaviestIn(inner)) {
		if (inner.prose <= outer.prose * 0.5 || PIECES.has(inner.tag.name)) break;
		if (continuesBeside(inner, top)) break;
		const least = main.prose * (isNamedBody(main.tag) ? 0.95 : 0.7);
		if (isNamedBody(inner.tag) || inner.prose >= least) main = inner;
	}
	return main;
}

function isFrame({ tag, parent, order }: Part): boolean {
	if (tag.name !== "article") return tag.name === "main" || hasClass(tag, /\bhentry\b/);
	// Some pages make each section an `article`. One with a title of its own is another story.
	const isSection = (other: Part): boolean =>
		other.order > order &&
		!other.shape &&
		kindOf(other.tag) === kindOf(tag) &&
		!findTag(other.tag, ({ name }) => name === "h1");
	return !parent?.children.some(isSection);
}

export function isNamedBody(tag: Tag): boolean {
	return (
		tag.attributes.itemprop === "articleBody" || tag.name === "article" || hasClass(tag, BODY_CLASS)
	);
}

/** Whether more of the same article stands beside a part. */
function continuesBeside(inner: Part, top: Part | undefined): boolean {
	const { ownText = 0, children = [] } = inner.parent ?? {};
	return (
		ownText >= MIN_LOOSE_TEXT ||
		children.some((other) => other !== inner && continues(inner, other, top))
	);
}

function continues(inner: Part, other: Part, top: Part | undefined): boolean {
	const { tag, order, text, prose, noise, opening } = other;
	if (other.boilerplate || other.shape) return false;
	const isAfter = order > inner.order;
	const isBetween = !isAfter && top !== undefined && order > top.order;
	// A recipe's ingredients stand between its title and its text.
	if (isBetween && noise < prose && other.hasExhibit) return true;
	if (prose < LONG_LINE || noise > prose / 4) return false;
	if (noise === 0) {
		const isSection = opening === "heading" && !HEADINGS.has(tag.name);
		if (isSection && (isAfter || isBetween) && !isNamedBody(inner.tag)) return true;
		if (isAfter && prose > text * 0.9 && other.paragraphs >= 2) return true;
	}
	const isPlain = tag.attributes.class === undefined;
	if (tag.name === "pre" || (tag.name === "p" && isPlain)) return true;
	return kindOf(tag) === kindOf(inner.tag) && !(isPlain && tag.name === "div");
}

/** Tags of one kind share their name and their first class. */
function kindOf({ name, attributes }: Tag): string {
	return `${name}.${/\S+/.exec(attributes.class ?? "")?.[0] ?? ""}`;
}
