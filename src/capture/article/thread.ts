import {
	attributeOf,
	createTag,
	findTag,
	type HtmlNode,
	lineOf,
	names,
	type Tag,
} from "../html/tree";
import { findAuthor, isName, labelsIn } from "./byline";
import { DATE } from "./furniture";
import type { Part } from "./survey";

interface Post {
	body: Part;
	/** The body with what belongs to it, such as its author's details. */
	frame: Part;
	author: string;
	date: string;
}

interface Kind {
	parts: Part[];
	prose: number;
	text: number;
}

const THREAD_TYPE = /DiscussionForumPosting|QAPage/;
const THREAD_ADDRESS =
	/\/\/(?:forums?|discuss\w*|boards?)\.|\/(?:forums?|threads?|discussions?)\/|(?:view|show)(?:topic|thread)|\/(?:t|d|topic|questions|issues|comments)\/(?:[^/]+\/)?\d|\/item\?id=/i;
const NEVER_A_POST = names("p li pre ul ol h1 h2 h3 h4 h5 h6");

/** Whether the page says that it is a discussion, in which replies are content and not comments. */
export function isThread(root: Tag, types: string[], url: string): boolean {
	if (types.some((type) => THREAD_TYPE.test(type)) || THREAD_ADDRESS.test(url)) return true;
	const isMarked = ({ attributes: { itemtype } }: Tag): boolean =>
		itemtype !== undefined && THREAD_TYPE.test(itemtype);
	return findTag(root, isMarked) !== undefined;
}

/** The posts of a thread. Repeated parts that nobody signed are only an article's sections. */
export function findPosts(parts: Part[]): Post[] {
	const bodies = findBodies(parts);
	const posts = bodies.map((body, index) => signed(body, bodies[index - 1], bodies[index + 1]));
	return posts.filter((post) => post.author).length * 2 >= posts.length ? posts : [];
}

/** The repeated kind of part that has most of the prose and the least of anything else. */
function findBodies(parts: Part[]): Part[] {
	const kinds = new Map<string, Kind>();
	for (const part of parts) {
		if (part.text === 0 || NEVER_A_POST.has(part.tag.name)) continue;
		for (const name of part.tag.attributes.class?.match(/\S+/g)?.slice(0, 3) ?? []) {
			const kind = kinds.get(name) ?? { parts: [], prose: 0, text: 0 };
			kinds.set(name, kind);
			if (part.order < (kind.parts.at(-1)?.end ?? 0)) continue;
			kind.parts.push(part);
			kind.prose += part.prose * part.trust;
			kind.text += part.text;
		}
	}
	let best: Part[] = [];
	let bestScore = 0;
	for (const kind of kinds.values()) {
		const score = kind.prose * (kind.prose / kind.text) ** 2;
		if (kind.parts.length > 1 && score > bestScore) [best, bestScore] = [kind.parts, score];
	}
	return best;
}

/** Reads a post's author and date from the widest frame around it that holds no other post. */
function signed(body: Part, previous: Part | undefined, next: Part | undefined): Post {
	const around: HtmlNode[] = [];
	let named = "";
	let frame = body;
	for (; frame.parent; frame = frame.parent) {
		const { order, end, text, tag } = frame.parent;
		const holdsAnother = (previous && order <= previous.order) || (next && end > next.order);
		if (holdsAnother || text > body.text + 2000) break;
		named ||= attributeOf(tag, "data-author");
		around.push(...tag.children.filter((child) => child !== frame.tag).slice(0, 50));
	}
	const details = createTag("div", around);
	const labels = labelsIn(details);
	const time = findTag(details, ({ name, textLength }) => name === "time" && textLength > 0);
	const dateAt = labels.findIndex((label) => DATE.test(label));
	const author =
		named || findAuthor(details) || labels.slice(0, Math.max(0, dateAt)).findLast(isName);
	return { body, frame, author: author ?? "", date: time ? lineOf(time) : (labels[dateAt] ?? "") };
}

/** A post as it is saved: a rule, who wrote it and when, then its text. */
export function postNodes({ body, author, date }: Post): HtmlNode[] {
	const signature = [createTag("b", [author]), author && date ? " · " : "", date];
	return [createTag("hr", []), createTag("p", signature), body.tag];
}
