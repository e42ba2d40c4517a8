import type { Scratch } from "@/src/device/scratch/contract";
import type { Share } from "@/src/device/share/contract";
import { toHtml } from "@/src/markdown/export/html";
import type { PlainFile } from "@/src/types/plain-file";
import { OwnerError, stopIfCancelled } from "@/src/utils/errors";
import { finishBetweenFrames } from "@/src/utils/steps";
import { consumeFile, holdFile } from "../media/temporary-files";
import { type Content, type Format, type SendContext, textFile } from "./format";

/** Android's sheet closes before the chosen app has read the file. */
const READING_TIME_MS = 5 * 60_000;

/**
 * Copies or shares the whole of a format, or throws and leaves nothing behind. After `onMade` it can
 * no longer be cancelled.
 */
export async function send(
	format: Format,
	context: SendContext,
	onMade?: () => void,
): Promise<Content> {
	const { devices, job } = context;
	const content = await format.make(context);
	const html = format.verb === "Copy" ? await htmlOf(content, context) : undefined;
	if (job.signal?.aborted && "file" in content) await devices.scratch.discard(content.file);
	stopIfCancelled(job.signal);
	if ("text" in content && !content.text.trim()) throw new OwnerError("There is no text here yet");
	onMade?.();
	await (format.verb === "Copy"
		? toClipboard(content, html, context)
		: toShareSheet(content, context));
	return content;
}

/** The second flavour of a rich text, when the clipboard has room for both. */
async function htmlOf(
	content: Content,
	{ devices, job }: SendContext,
): Promise<string | undefined> {
	if ("file" in content || !content.markdown) return undefined;
	const room = devices.clipboard.maxLength - content.text.length;
	if (room <= 0) return undefined;
	const html = await finishBetweenFrames(toHtml(content.markdown), job.signal);
	return html && html.length <= room ? html : undefined;
}

async function toClipboard(
	content: Content,
	html: string | undefined,
	{ devices }: SendContext,
): Promise<void> {
	const { clipboard, scratch } = devices;
	if ("file" in content) return consumeFile(scratch, content.file, clipboard.writeImage);
	try {
		await clipboard.writeText(content.text, html);
	} catch (error) {
		if (content.text.length < clipboard.maxLength / 2) throw error;
		throw new OwnerError("Could not copy this much text. Share sends it as a file.");
	}
}

async function toShareSheet(content: Content, context: SendContext): Promise<void> {
	const { devices } = context;
	if ("file" in content) return shareFile(devices, content.file);
	if (content.text.length > devices.share.maxTextLength)
		return toShareSheet(await textFile(context, content.text, content.name), context);
	await requireSheet(devices.share);
	await devices.share.shareText(content.text);
}

async function requireSheet(share: Share): Promise<void> {
	if (!(await share.isAvailable())) throw new OwnerError("Sharing is not available on this device");
}

export async function openShareSheet(share: Share, file: PlainFile): Promise<void> {
	await requireSheet(share);
	await share.shareFile(file);
}

/** Hands a temporary file to the share sheet, and deletes it once it has had time to be read. */
async function shareFile(
	{ share, scratch }: { share: Share; scratch: Scratch },
	file: PlainFile,
): Promise<void> {
	const discard = holdFile(scratch, file);
	try {
		await openShareSheet(share, file);
	} catch (error) {
		await discard();
		throw error;
	}
	discardOnceRead(discard);
}

export function discardOnceRead(discard: () => Promise<void>): void {
	setTimeout(discard, READING_TIME_MS);
}
