import * as z from "zod/mini";
import { logError } from "@/src/logger";
import { assistantAt } from "@/src/markdown/speakers";
import { fence } from "@/src/markdown/write/code";
import { textToMarkdown } from "@/src/markdown/write/escape";
import { verbatimMarkdown } from "@/src/markdown/write/verbatim";
import type { Steps } from "@/src/utils/steps";

interface Turn {
	role: "question" | "answer";
	markdown: string;
}

export interface SharedChat {
	assistant: string;
	title: string;
	turns: Turn[];
}

const ASSISTANT = "ChatGPT";
const ENQUEUE = '.streamController.enqueue("';
/** Between two objects of the table. Inside a string its quote would be escaped. */
const BETWEEN_VALUES = '},{"_';
const SLICE_LENGTH = 100_000;
const UNSHOWN_CONTENT = /^(?:thoughts|reasoning_recap|\w+_editable_context)$/;

const text = z.nullish(z.string());
const flag = z.nullish(z.boolean());
const Fields = z.custom<Record<string, unknown>>((value) => value instanceof Object);

const Message = z.object({
	author: z.object({ role: z.string() }),
	recipient: text,
	channel: text,
	content: z.object({ content_type: z.string(), parts: z.nullish(z.array(z.unknown())), text }),
	metadata: z.nullish(
		z.object({
			is_visually_hidden_from_conversation: flag,
			is_thinking_preamble_message: flag,
			is_user_system_message: flag,
			is_redacted: flag,
			attachments: z.nullish(z.array(z.object({ name: text }))),
			content_references: z.nullish(z.array(z.object({ matched_text: text, alt: text }))),
		}),
	),
});
type Message = z.infer<typeof Message>;

const Media = z.object({ content_type: z.string(), text });
const Canvas = z.object({ type: z.string(), content: z.string() });
const TreeNode = z.object({ parent: text, message: z.optional(z.unknown()) });

const Conversation = z.object({
	title: text,
	current_node: text,
	mapping: z.nullish(Fields),
	linear_conversation: z.nullish(z.array(Fields)),
});

/** A whole chat is shared at `/share/…`, and one answer as a post at `/s/…`. */
const Route = z.union([
	z.object({ serverResponse: z.object({ data: Conversation }) }),
	z.object({
		postWithProfile: z.object({
			post: z.object({ text, attachments: z.array(z.object({ messages: z.array(Fields) })) }),
		}),
	}),
]);

/**
 * The turns that a ChatGPT share page shows, from the data in its scripts, none of which is run.
 * Null for any other page, and for a chat that cannot be read whole.
 */
export function* readSharedChat(html: string): Steps<SharedChat | null> {
	if (!html.includes(ENQUEUE)) return null;
	try {
		const { loaderData } = z
			.object({ loaderData: Fields })
			.parse(yield* decode(yield* streamIn(html)));
		const [route] = Object.values(loaderData).flatMap((data) => Route.safeParse(data).data ?? []);
		if (!route) return null;
		const { title, messages } = yield* contentsOf(route);
		const turns: Turn[] = [];
		for (const data of messages) {
			yield;
			const message = Message.parse(data);
			const markdown = shownOf(message)
				.filter((piece) => piece.trim())
				.join("\n\n");
			if (markdown)
				turns.push({ role: message.author.role === "user" ? "question" : "answer", markdown });
		}
		const isAnswered = turns.some(({ role }) => role === "answer");
		return isAnswered ? { assistant: ASSISTANT, title: title ?? "", turns } : null;
	} catch (error) {
		logError("Reading a shared chat", error);
		return null;
	}
}

/** Whether it is a ChatGPT share page, whose markup never holds the whole chat. */
export function isShareShell(html: string, url: string): boolean {
	const isTitled = html.slice(0, SLICE_LENGTH).includes("<title>ChatGPT") && html.includes(ENQUEUE);
	return /\/(?:share|s|c)\//.test(url) && (assistantAt(url) === ASSISTANT || isTitled);
}

/** What the page's scripts hand to React Router, in string literals that are also JSON. */
function* streamIn(html: string): Steps<string> {
	let stream = "";
	let scriptEnd = 0;
	for (let at = html.indexOf(ENQUEUE), end = 0; at >= 0; at = html.indexOf(ENQUEUE, end)) {
		if (at > scriptEnd) {
			// An article may quote such a call.
			if (html.lastIndexOf("<script", at) <= html.lastIndexOf("</script", at)) break;
			scriptEnd = html.indexOf("</script", at);
		}
		end = at + ENQUEUE.length;
		const piece = /(?:[^"\\]{1,100}|\\u....|\\.){1,1000}/y;
		piece.lastIndex = end;
		for (let found = piece.exec(html); found; found = piece.exec(html)) {
			stream += JSON.parse(`"${found[0]}"`);
			end = piece.lastIndex;
			yield;
		}
	}
	return stream;
}

/**
 * Reads the format of turbo-stream 2: one table of values that refer to each other by their place,
 * to which each later line adds what a promise gave. A field is looked up only when it is read.
 */
function* decode(stream: string): Steps<unknown> {
	const table: unknown[] = [];
	const promised = new Map<number, number>();
	for (const line of stream.split("\n")) {
		const [prefix = "", promise] = /^[PE](\d+):/.exec(line) ?? [];
		const json = line.slice(prefix.length);
		if (promise) promised.set(Number(promise), json[0] === "[" ? table.length : Number(json));
		for (let start = 1, cut = 0; json[0] === "[" && cut >= 0; start = cut + 2) {
			cut = json.indexOf(BETWEEN_VALUES, start + SLICE_LENGTH);
			const values = cut < 0 ? json.slice(start) : `${json.slice(start, cut)}}]`;
			for (const value of JSON.parse(`[${values}`)) table.push(value);
			yield;
		}
	}
	// References could otherwise repeat a value, or go round in a circle, without end.
	let allowance = stream.length * 4;

	function valueAt(place: number): unknown {
		const value = table[place];
		allowance -= typeof value === "string" ? value.length : 1;
		if (allowance < 0) throw new RangeError();
		if (!(value instanceof Object)) return value;
		if (Array.isArray(value)) {
			if (value[0] === "P") return valueAt(promised.get(value[1]) ?? -1);
			if (value[0] === "Z") return valueAt(value[1]);
			return typeof value[0] === "string" ? undefined : value.map(valueAt);
		}
		const fields = {};
		for (const [key, inner] of Object.entries(value)) {
			const name = String(table[Number(key.slice(1))]);
			Object.defineProperty(fields, name, { enumerable: true, get: () => valueAt(inner) });
		}
		return fields;
	}
	return valueAt(0);
}

/** A chat is a tree, of which the page shows the branch that ends at `current_node`. */
function* contentsOf(
	route: z.infer<typeof Route>,
): Steps<{ title?: string | null; messages: unknown[] }> {
	if ("postWithProfile" in route) {
		const { post } = route.postWithProfile;
		return { title: post.text, messages: post.attachments.flatMap(({ messages }) => messages) };
	}
	const { title, mapping, current_node, linear_conversation } = route.serverResponse.data;
	const branch: z.infer<typeof TreeNode>[] = [];
	for (let id = current_node; mapping && id; id = branch.at(-1)?.parent) {
		branch.push(TreeNode.parse(mapping[id]));
		yield;
	}
	const nodes = branch.length > 0 ? branch.reverse() : (linear_conversation ?? []);
	return { title, messages: nodes.flatMap(({ message }) => message ?? []) };
}

/** The pieces of Markdown that the page shows for a message. Throws on a kind that is not known. */
function shownOf({ author: { role }, recipient, channel, content, metadata }: Message): string[] {
	const isHidden =
		metadata?.is_visually_hidden_from_conversation ||
		metadata?.is_user_system_message ||
		metadata?.is_redacted ||
		UNSHOWN_CONTENT.test(content.content_type);
	if (isHidden || role === "system" || role === "developer") return [];
	const parts = content.parts ?? [content.text];
	if (role === "tool") return parts.filter(isPicture).map(() => missing("A picture"));
	if (recipient === "canmore.create_textdoc") return [canvasOf(parts.join(""))];
	if (recipient === "canmore.update_textdoc") return [missing("A change to the canvas")];
	const isThinking =
		metadata?.is_thinking_preamble_message || /analysis|commentary/.test(channel ?? "");
	if (isThinking || (recipient ?? "all") !== "all") return [];
	if (role !== "user" && role !== "assistant") throw new TypeError();

	function pieceOf(part: unknown): string {
		if (isPicture(part)) return metadata?.attachments?.length ? "" : missing("A picture");
		if (typeof part !== "string") return spokenIn(Media.parse(part));
		if (content.content_type === "code") return fence(part);
		if (role === "assistant") return withSources(part, metadata);
		// Of a question, the page formats only the code.
		return part.includes("`") ? part : verbatimMarkdown(part);
	}
	const files = metadata?.attachments?.map(({ name }) => missing(name ?? "A file")) ?? [];
	return [...parts.map(pieceOf), ...files];
}

function isPicture(part: unknown): boolean {
	return (
		part instanceof Object && Media.safeParse(part).data?.content_type === "image_asset_pointer"
	);
}

/** A spoken turn comes as its recording and its transcript. */
function spokenIn({ content_type, text }: z.infer<typeof Media>): string {
	return /audio.*pointer/.test(content_type) ? "" : verbatimMarkdown(z.string().parse(text));
}

/** Marks the place of what the page loads with another request, or works out itself. */
function missing(what: string): string {
	return `*(${textToMarkdown(what)} is not kept here.)*`;
}

function canvasOf(json: string): string {
	const { type, content } = Canvas.parse(JSON.parse(json));
	return type.startsWith("code") ? fence(content, /\/(\w+)/.exec(type)?.[1]) : content;
}

/** A citation is a private marker in the text, and its link is given beside the message. */
function withSources(answer: string, metadata: Message["metadata"]): string {
	const links = new Map(metadata?.content_references?.map((one) => [one.matched_text, one.alt]));
	return answer.replace(/\ue200[^\ue200\ue201]*\ue201/g, (marker, at) => {
		const link = links.get(marker);
		if (!link) return marker;
		return /^\(?\[/.test(link) && /[^\s(*]/.test(answer.charAt(at - 1)) ? ` ${link}` : link;
	});
}
