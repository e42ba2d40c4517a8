import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import type { Clipboard } from "@/src/device/clipboard/contract";
import type { MediaDevices } from "@/src/device/media/contract";
import type { Share } from "@/src/device/share/contract";
import { unescapedIfVerbatim } from "@/src/markdown/write/escape";
import type { Library } from "@/src/stores/library";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";

/**
 * One way to copy or share something. A block lists its formats: the first two are its Copy and
 * Share buttons, and the rest are its menu.
 */
export interface Format {
	verb: "Copy" | "Share";
	/** The rest of its label: "table", "as CSV file". */
	what: string;
	/** The source that it draws. It is not listed once that has failed. */
	draws?: string;
	/** What the owner is told while it takes long. */
	activity?: string;
	/** Runs only on the tap, since a page lists hundreds of formats. */
	make(context: SendContext): Content | Promise<Content>;
}

export type Formats = [copy: Format, share: Format, ...others: Format[]];

/** What goes to the clipboard or the share sheet. */
export type Content = Text | { file: PlainFile };

export interface Text {
	text: string;
	/** Of the file that it becomes when it is too long for a share sheet. */
	name: string;
	/** What the clipboard also gets as HTML. */
	markdown?: string;
}

export interface SendContext {
	library: Library;
	devices: MediaDevices & { clipboard: Clipboard; share: Share };
	job: Job;
}

export const copy = (what: string, make: Format["make"]): Format => ({ verb: "Copy", what, make });

export const share = (what: string, make: Format["make"]): Format => ({
	verb: "Share",
	what,
	make,
});

export const labelOf = ({ verb, what }: Format): string => `${verb} ${what}`;

export function copyAndShare(what: string, make: Format["make"]): Formats {
	return [copy(what, make), share(what, make)];
}

/** Markdown, cut from `whole`, for both flavours. A scanned text loses the escapes it is stored with. */
export function richText(markdown: string, stem: string, whole = markdown): Text {
	return { text: unescapedIfVerbatim(markdown, whole), name: `${stem}.md`, markdown };
}

/** The text alone, for an app that would take the HTML if it were there. */
export const copyAsMarkdown = (rich: () => Text): Format =>
	copy("as Markdown", () => ({ ...rich(), markdown: undefined }));

export function proseFormats(noun: string, rich: () => Text, plain: () => string): Formats {
	return [
		...copyAndShare(noun, rich),
		...copyAndShare("as plain text", () => ({
			text: plain(),
			name: rich().name.replace(/md$/, "txt"),
		})),
		copyAsMarkdown(rich),
	];
}

export async function textFile(
	{ devices }: SendContext,
	text: string,
	name: string,
	mimeType = "text/plain",
): Promise<{ file: PlainFile }> {
	const bytes = utf8fromStringLoose(text);
	return { file: await devices.scratch.write(name, mimeType, (sink) => sink.write(bytes)) };
}
