import { ancestorsOf, erase, type HtmlNode, type Tag, textOf } from "../html/tree";
import type { Headline } from "./headline";
import { findLead } from "./lead";
import { findMainPart } from "./main-part";
import { prune, pruneFurniture } from "./prune";
import { type Part, survey } from "./survey";
import { findPosts, postNodes } from "./thread";

interface Content {
	nodes: HtmlNode[];
	/** The part that holds most of it. */
	main: Part;
	/** Who began a thread. */
	author?: string;
}

/** The article of a simplified page, without its title. */
export function articleContent(root: Tag, { heading, title }: Headline, url: string): Content {
	const parts = survey(root, { url, aroundTitle: around(heading), keepsComments: false });
	const top = parts.find(({ tag }) => tag === heading);
	const main = findMainPart(parts, top) ?? parts[0];
	prune(main, top, title);
	const lead = top ? findLead(parts, top, main, textOf(main.tag)) : [];
	if (heading) erase(heading);
	return { nodes: [...lead, main.tag], main };
}

/** The posts of a thread, or undefined when none are found. */
export function threadContent(
	root: Tag,
	{ heading, title }: Headline,
	url: string,
): Content | undefined {
	const parts = survey(root, { url, aroundTitle: around(heading), keepsComments: true });
	const posts = findPosts(parts);
	const [first] = posts;
	if (!first) return undefined;
	// The opening post may be built unlike the replies.
	const top = parts.find(({ tag }) => tag === heading);
	const above = parts.slice(top?.end ?? first.body.order, first.body.order);
	const opening = findMainPart(
		above.filter((part) => part.end <= first.body.order),
		top,
	);
	const hasOpening = opening !== undefined && opening.prose >= 200;
	if (hasOpening) prune(opening, undefined, title);
	for (const { body } of posts) pruneFurniture(body);
	if (heading) erase(heading);
	const nodes = posts.flatMap(postNodes);
	if (hasOpening) return { nodes: [opening.tag, ...nodes], main: opening };
	return { nodes, main: first.body, author: first.author };
}

function around(heading: Tag | undefined): Set<Tag> {
	return new Set(heading ? [heading, ...ancestorsOf(heading)] : []);
}
