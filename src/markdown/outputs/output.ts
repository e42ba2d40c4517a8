import type { Block } from "@/src/types/block";
import type { Steps } from "@/src/utils/steps";

/** What a tap asks for. Some of these take a device and some time to make. */
export type Output =
	/** `name` is for the file that text becomes when it is too long for a share sheet. */
	| { kind: "text"; text: string; name: string }
	| { kind: "textFile"; text: string; name: string; mimeType: string }
	| { kind: "svgFile"; of: "diagram" | "formula"; source: string; name: string }
	| { kind: "file"; media: Media }
	/** The text recognised in it. A picture that has none gives itself. */
	| { kind: "recognised"; media: Media }
	| { kind: "entry"; entryId: string }
	/** Known only after some work, which runs between frames. */
	| { kind: "workedOut"; steps: Steps<Output> };

/** A notebook block's file, or a picture embedded in Markdown as a `data:` address. */
export type Media = { block: Block } | { address: string; name: string };

export interface Choice {
	verb: "copy" | "share";
	/** Begins with the verb. */
	label: string;
	/** The source that it draws. It is withdrawn when that turns out to fail. */
	draws?: string;
	/** Worked out only when chosen, since a page offers hundreds. */
	output(): Output;
}

/** What a block gives: at a tap on Copy, at a tap on Share, and after a long press on either. */
export interface Offer {
	title: string;
	copy: Choice;
	share: Choice;
	more: Choice[];
}

export function toCopy(what: string, output: () => Output): Choice {
	return { verb: "copy", label: `Copy ${what}`, output };
}

export function toShare(what: string, output: () => Output): Choice {
	return { verb: "share", label: `Share ${what}`, output };
}

export function offer(
	noun: string,
	{ copy, share = copy, more = [] }: { copy: () => Output; share?: () => Output; more?: Choice[] },
): Offer {
	const title = noun.charAt(0).toUpperCase() + noun.slice(1);
	return { title, copy: toCopy(noun, copy), share: toShare(noun, share), more };
}

export function textOutput(text: string, name: string): Output {
	return { kind: "text", text, name };
}

export function imageOffer(media: () => Media): Offer {
	const picture = (): Output => ({ kind: "file", media: media() });
	return offer("image", {
		copy: () => ({ kind: "recognised", media: media() }),
		share: picture,
		more: [toCopy("the picture", picture)],
	});
}

export function linkOffer(noun: string, address: string, title: string): Offer {
	const lines = title && title !== address ? [title, address] : [address];
	return offer(noun, {
		copy: () => textOutput(address, "Link.txt"),
		share: () => textOutput(lines.join("\n"), "Link.txt"),
	});
}
