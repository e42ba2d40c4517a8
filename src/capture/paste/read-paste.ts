import { assistantOf } from "@/src/markdown/conversation";
import { titleOf } from "@/src/markdown/title";
import { MAX_BODY_BYTES } from "@/src/types/entry";
import { finish, type Steps } from "@/src/utils/steps";
import { cutBetweenCharacters } from "@/src/utils/text";
import { cleanUp } from "./clean-up";
import { richerMarkdown } from "./rich-text";
import { type SharedLink, sharedLinkIn } from "./shared-link";

const VISIBLE = /[^\s\0\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufffc]/;
/** More than this is not converted merely to see whether it shows anything. */
const LONGEST_EMPTY_HTML = 20_000;

/** Text from the clipboard or the share sheet. */
export interface Pasted {
	text: string;
	html: string | null;
}

export type PasteRoute = { route: "empty" | "answer" } | ({ route: "article" } & SharedLink);

export interface Version {
	markdown: string;
	title: string;
}

/** What the preview offers to save. */
export interface Draft {
	cleaned: Version;
	/** Null when the clean-up changed nothing. */
	asPasted: Version | null;
	/** What the clean-up did, as in "Removed 4 citation marks, fenced 2 code blocks". */
	summary: string;
	/** The assistant that a chat's labels name. */
	assistant: string | null;
	isTruncated: boolean;
}

export function routeOf({ text, html }: Pasted): PasteRoute {
	if (!VISIBLE.test(text)) {
		if (html && html.length > LONGEST_EMPTY_HTML) return { route: "answer" };
		return { route: VISIBLE.test(finish(richerMarkdown("", html)) ?? "") ? "answer" : "empty" };
	}
	const link = sharedLinkIn(text);
	return link ? { route: "article", ...link } : { route: "answer" };
}

/** The limit counts UTF-8 bytes, of which a UTF-16 unit takes one to three. */
function withinLimit(text: string): string {
	if (text.length * 3 <= MAX_BODY_BYTES) return text;
	const { read } = new TextEncoder().encodeInto(text, new Uint8Array(MAX_BODY_BYTES));
	return cutBetweenCharacters(text, read);
}

const versionOf = (markdown: string): Version => ({ markdown, title: titleOf(markdown) });

export function* draftOf({ text, html }: Pasted): Steps<Draft> {
	const pasted = withinLimit(text);
	const rich = yield* richerMarkdown(pasted, html);
	yield;
	const fitted = withinLimit(rich ?? pasted);
	// Markup must not push words past the limit.
	const isRich = rich !== null && (fitted.length === rich.length || !VISIBLE.test(pasted));
	const source = isRich ? fitted : pasted;
	const cleaned = yield* cleanUp(source);
	// Text that is nothing but clutter is better kept than emptied.
	const { markdown, summary } = VISIBLE.test(cleaned.markdown)
		? cleaned
		: { markdown: source, summary: [] };
	const line = [...(isRich ? ["restored the formatting"] : []), ...summary].join(", ");
	yield;
	const asPasted = markdown !== pasted && VISIBLE.test(pasted) ? versionOf(pasted) : null;
	yield;
	const assistant = assistantOf(markdown);
	yield;
	return {
		cleaned: versionOf(markdown),
		asPasted,
		summary: line.charAt(0).toUpperCase() + line.slice(1),
		assistant,
		isTruncated: source.length < (isRich ? rich : text).length,
	};
}
