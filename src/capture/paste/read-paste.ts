import { titleOf } from "@/src/markdown/title";
import { MAX_BODY_BYTES } from "@/src/types/entry";
import type { Steps } from "@/src/utils/steps";
import { cutBetweenCharacters } from "@/src/utils/text";
import { cleanUp } from "./clean-up";
import { richerMarkdown } from "./rich-text";
import { type SharedLink, sharedLinkIn } from "./shared-link";

const VISIBLE = /[^\s\0\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufffc]/;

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
	isTruncated: boolean;
}

export function routeOf({ text, html }: Pasted): PasteRoute {
	if (!VISIBLE.test(text)) {
		return { route: VISIBLE.test(richerMarkdown("", html) ?? "") ? "answer" : "empty" };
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
	const rich = richerMarkdown(pasted, html);
	yield;
	const source = rich === null ? pasted : withinLimit(rich);
	const cleaned = yield* cleanUp(source);
	const isTruncated = source.length < (rich ?? text).length;
	// Text that is nothing but clutter is better kept than emptied.
	const markdown = VISIBLE.test(cleaned) ? cleaned : source;
	const isChanged = markdown !== pasted && VISIBLE.test(pasted);
	const asPasted = isChanged ? versionOf(pasted) : null;
	yield;
	return {
		cleaned: versionOf(markdown),
		asPasted,
		isTruncated,
	};
}
