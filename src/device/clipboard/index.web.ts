import type { PlainFile } from "@/src/types/plain-file";
import { OwnerError } from "@/src/utils/errors";
import type { Clipboard, ClipboardContent } from "./contract";

async function textOfType(items: ClipboardItem[], type: string): Promise<string | null> {
	const item = items.find(({ types }) => types.includes(type));
	return item ? (await item.getType(type)).text() : null;
}

async function read(): Promise<ClipboardContent> {
	const items = await navigator.clipboard.read().catch(() => {
		throw new OwnerError("Pasting was not allowed. Let this page see the clipboard and try again.");
	});
	const text = (await textOfType(items, "text/plain")) ?? "";
	if (!text && items.some(({ types }) => types.includes("image/png"))) {
		return { text, html: null, isPicture: true };
	}
	return { text, html: await textOfType(items, "text/html") };
}

/** PNG is the one picture format that browsers put on the clipboard. */
async function asPng(file: PlainFile): Promise<Blob> {
	const picture = new Image();
	picture.src = file.uri;
	await picture.decode();
	const canvas = new OffscreenCanvas(picture.naturalWidth, picture.naturalHeight);
	canvas.getContext("2d")?.drawImage(picture, 0, 0);
	return canvas.convertToBlob();
}

export const clipboard: Clipboard = {
	maxLength: Number.POSITIVE_INFINITY,
	read,
	writeText: (text: string, html?: string): Promise<void> =>
		html
			? navigator.clipboard.write([new ClipboardItem({ "text/plain": text, "text/html": html })])
			: navigator.clipboard.writeText(text),
	writeImage: (file: PlainFile): Promise<void> =>
		navigator.clipboard.write([new ClipboardItem({ "image/png": asPng(file) })]),
};
