import { logError } from "@/src/logger";
import { assistantAt } from "@/src/markdown/speakers";
import { fence, textToMarkdown, verbatimMarkdown } from "@/src/markdown/write/escape";
import { mapInSteps, type Steps } from "@/src/utils/steps";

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
const CODE = /(^ {0,3}```[\s\S]*?(?:```+$|(?![\s\S]))|`{1,3}[^`\n]+`{1,3} ?)/m;
const SLICE_LENGTH = 100_000;
const UNSHOWN_CONTENT = /^(?:thoughts|reasoning_recap|\w+_editable_context)$/;
const UNSHOWN_FLAGS = [
	"is_visually_hidden_from_conversation",
	"is_thinking_preamble_message",
	"is_user_system_message",
	"is_redacted",
];

/** What lies at a path in decoded data, if anything. */
function pick(data: unknown, ...path: string[]): unknown {
	return path.reduce(
		(value, name) => (value instanceof Object ? Reflect.get(value, name) : undefined),
		data,
	);
}

function asList(value: unknown): unknown[] {
	if (!Array.isArray(value)) throw new TypeError();
	return value;
}

function asText(value: unknown): string {
	if (typeof value !== "string") throw new TypeError();
	return value;
}

/**
 * The turns that a ChatGPT share page shows, from the data in its scripts, none of which is run.
 * Null for any other page, and for a chat that cannot be read whole.
 */
export function* readSharedChat(html: string): Steps<SharedChat | null> {
	if (!html.includes(ENQUEUE)) return null;
	try {
		const routes = Object.values(pick(yield* decode(yield* streamIn(html)), "loaderData") ?? {});
		const find = (...path: string[]): unknown =>
			routes.map((route) => pick(route, ...path)).find(Boolean);
		// A whole chat is shared at `/share/…`, and one answer as a post at `/s/…`.
		const [chat, post] = [find("serverResponse", "data"), find("postWithProfile", "post")];
		const messages = post
			? asList(pick(post, "attachments")).flatMap((slice) => asList(pick(slice, "messages")))
			: yield* shownBranch(chat);
		const turns: Turn[] = [];
		for (const message of messages.filter(Boolean)) {
			const author = pick(message, "author", "role");
			const markdown = shownOf(message, author)
				.filter((piece) => piece.trim())
				.join("\n\n");
			if (markdown) turns.push({ role: author === "user" ? "question" : "answer", markdown });
			yield;
		}
		if (!turns.some(({ role }) => role === "answer")) return null;
		return {
			assistant: ASSISTANT,
			title: asText(pick(chat, "title") ?? pick(post, "text") ?? ""),
			turns,
		};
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
function* shownBranch(chat: unknown): Steps<unknown[]> {
	const mapping = pick(chat, "mapping");
	const branch: unknown[] = [];
	for (let id = pick(chat, "current_node"); mapping && id; id = pick(branch.at(-1), "parent")) {
		const node = pick(mapping, asText(id));
		if (!node) throw new RangeError();
		branch.push(node);
		yield;
	}
	const nodes =
		branch.length > 0 ? branch.reverse() : asList(pick(chat, "linear_conversation") ?? []);
	return yield* mapInSteps(nodes, (node) => pick(node, "message"));
}

/** The pieces of Markdown that the page shows for a message. Throws on a kind that is not known. */
function shownOf(message: unknown, author: unknown): string[] {
	const [content, metadata] = [pick(message, "content"), pick(message, "metadata")];
	const kind = asText(pick(content, "content_type"));
	const recipient = pick(message, "recipient") ?? "all";
	const isHidden = UNSHOWN_CONTENT.test(kind) || UNSHOWN_FLAGS.some((flag) => pick(metadata, flag));
	if (isHidden || author === "system" || author === "developer") return [];
	const parts = asList(pick(content, "parts") ?? [pick(content, "text")]);
	if (author === "tool") return parts.filter(isPicture).map(() => missing("A picture"));
	if (recipient === "canmore.create_textdoc") return [canvasOf(JSON.parse(parts.join("")))];
	if (recipient === "canmore.update_textdoc") return [missing("A change to the canvas")];
	if (recipient !== "all" || /analysis|commentary/.test(`${pick(message, "channel")}`)) return [];
	if (author !== "user" && author !== "assistant") throw new TypeError();
	const files = asList(pick(metadata, "attachments") ?? []).map((file) =>
		missing(asText(pick(file, "name") ?? "A file")),
	);

	function pieceOf(part: unknown): string {
		if (isPicture(part)) return files.length > 0 ? "" : missing("A picture");
		if (typeof part !== "string") return spokenIn(part);
		if (kind === "code") return fence(part);
		if (author === "assistant")
			return withSources(part, asList(pick(metadata, "content_references") ?? []));
		// Of a question, the page formats only the code.
		return part
			.split(CODE)
			.map((piece, at) => (at % 2 ? piece : verbatimMarkdown(piece)))
			.join("");
	}
	return [...parts.map(pieceOf), ...files];
}

function isPicture(part: unknown): boolean {
	return pick(part, "content_type") === "image_asset_pointer";
}

/** A spoken turn comes as its recording and its transcript. */
function spokenIn(part: unknown): string {
	const isRecording = /audio.*pointer/.test(asText(pick(part, "content_type")));
	return isRecording ? "" : verbatimMarkdown(asText(pick(part, "text")));
}

/** Marks the place of what the page loads with another request, or works out itself. */
function missing(what: string): string {
	return `*(${textToMarkdown(what)} is not kept here.)*`;
}

function canvasOf(canvas: unknown): string {
	const [type, content] = [asText(pick(canvas, "type")), asText(pick(canvas, "content"))];
	return type.startsWith("code") ? fence(content, /\/(\w+)/.exec(type)?.[1]) : content;
}

/** A citation is a private marker in the text, and its link is given beside the message. */
function withSources(answer: string, references: unknown[]): string {
	const links = new Map(references.map((one) => [pick(one, "matched_text"), pick(one, "alt")]));
	return answer.replace(/\ue200[^\ue200\ue201]*\ue201/g, (marker, at) => {
		const link = asText(links.get(marker) ?? "");
		if (!link) return marker;
		return /^\(?\[/.test(link) && /[^\s(*]/.test(answer.charAt(at - 1)) ? ` ${link}` : link;
	});
}
