import { eachInSteps, type Steps } from "@/src/utils/steps";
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
import { STAMP } from "./measure";
import type { Part } from "./part";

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
	/\/\/(?:(?:foro|discuss\w*|boards?|community)\.|[^/]*forums?\.)|\?topic=|\/(?:td|m)-p\/|\/(?:forums?|threads?|discussions?)\/|(?:view|show)(?:topic|thread)|\/(?:t|d|topic|questions|issues|comments)\/(?:[^/]+\/)?\d|\/item\?id=/i;
const NEVER_A_POST = names("p li pre ul ol h1 h2 h3 h4 h5 h6");

/** Whether the page says that it is a discussion, in which replies are content and not comments. */
export function callsItselfThread(types: string[], url: string): boolean {
	return THREAD_ADDRESS.test(url) || types.some((type) => THREAD_TYPE.test(type));
}

/** The posts of a thread. Repeated parts that nobody signed are only an article's sections. */
export function* findPosts(parts: Part[], top: Part | undefined): Steps<Post[]> {
	for (const bodies of yield* likelyBodies(parts.slice(top?.end))) {
		const posts: Post[] = [];
		for (const [index, body] of bodies.entries()) {
			posts.push(yield* signed(body, bodies[index - 1] ?? top, bodies[index + 1]));
			yield;
		}
		if (posts.filter((post) => post.author).length * 2 >= posts.length) return posts;
	}
	return [];
}

/** The repeated kinds of part that have most of the prose and the least of anything else. */
function* likelyBodies(parts: Part[]): Steps<Part[][]> {
	const kinds = new Map<string, Kind>();
	yield* eachInSteps(parts, (part) => {
		if (part.text === 0 || part.shape || NEVER_A_POST.has(part.tag.name)) return;
		for (const name of kindsOf(part)) {
			const kind = kinds.get(name) ?? { parts: [], prose: 0, text: 0 };
			kinds.set(name, kind);
			if (part.order < (kind.parts.at(-1)?.end ?? 0)) continue;
			kind.parts.push(part);
			kind.prose += part.prose * part.trust;
			kind.text += part.text;
		}
	});
	const scoreOf = ({ prose, text }: Kind): number => prose * (prose / text) ** 2;
	const ranked = [...kinds.values()]
		.filter((kind) => kind.parts.length > 1 && kind.prose > 0)
		.sort((a, b) => scoreOf(b) - scoreOf(a));
	const floor = (ranked[0]?.prose ?? 0) / 4;
	return ranked.slice(0, 5).flatMap((kind) => (kind.prose > floor ? [kind.parts] : []));
}

/** Parts are of a kind by a class, by an id that differs only in its number, or by their place. */
function kindsOf({ tag, parent }: Part): string[] {
	const { id, class: classes } = tag.attributes;
	const kinds: string[] = classes?.match(/\S+/g)?.slice(0, 3) ?? [];
	if (id) kinds.push(`#${id.replace(/\d+/g, "")}`);
	if (kinds.length > 0 || !parent?.isDated || parent.children.length > 8) return kinds;
	return [
		`${tag.name} ${parent.children.findIndex((child) => child.tag === tag)} of ${parent.children.length}`,
	];
}

/** Reads a post's author and date from the widest frame around it that holds no other post. */
export function* signed(
	body: Part,
	previous: Part | undefined,
	next: Part | undefined,
): Steps<Post> {
	const around: HtmlNode[] = [];
	let named = "";
	let frame = body;
	for (; frame.parent; frame = frame.parent) {
		const { order, end, text, tag, children } = frame.parent;
		const holdsAnother = (previous && order <= previous.order) || (next && end > next.order);
		if (!(next && end > next.order)) named ||= attributeOf(tag, "data-author");
		if (holdsAnother || text > body.text + 2000) break;
		// Long text above the first reply is the post that it answers.
		if (children.some((other) => other.end <= frame.order && other.prose > 400)) break;
		around.push(...tag.children.filter((child) => child !== frame.tag).slice(0, 50));
	}
	const details = createTag("div", around);
	const labels = labelsIn(details);
	const time = findTag(details, ({ name, textLength }) => name === "time" && textLength > 0);
	const dateAt = labels.findIndex(
		(label, at) => STAMP.test(label) && !/edited|joined/i.test(`${labels[at - 1]} ${label}`),
	);
	const profile = findTag(details, isProfileLink);
	const author =
		named ||
		(yield* findAuthor(details)) ||
		(profile && labelsIn(profile).find(isName)) ||
		labels.slice(0, Math.max(0, dateAt)).findLast(isName);
	return { body, frame, author: author ?? "", date: labels[dateAt] ?? lineOf(time ?? "") };
}

function isProfileLink({ attributes, textLength }: Tag): boolean {
	return (
		textLength > 1 && /(?:^|\/)(?:users?|members?|profiles?|u)[/.?]/.test(attributes.href ?? "")
	);
}

/** A post as it is saved: a rule, who wrote it and when, then its text. */
export function postNode({ body, author, date }: Post): Tag {
	const signature = [createTag("b", [author]), author && date ? " · " : "", date];
	return createTag("div", [createTag("hr", []), createTag("p", signature), body.tag]);
}
