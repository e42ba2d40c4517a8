import { readAll, withSource } from "@/src/device/files/bytes";
import type { MediaDevices } from "@/src/device/media/contract";
import { logAs, logError } from "@/src/logger";
import type { Library } from "@/src/stores/library";
import type { Block } from "@/src/types/block";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";
import { OwnerError } from "@/src/utils/errors";
import { finishBetweenFrames } from "@/src/utils/steps";
import { recognisePicture } from "../media/recognise";
import { bandsOf } from "../media/tall-picture";
import { consumeFile } from "../media/temporary-files";
import { addBlock } from "./blocks";
import { PREVIEW_SIDE } from "./pdf";
import { remuxToM4a } from "./remux";

const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_VOICE_MS = 60 * 60_000;
/** A recorder that is stopped at the limit runs a little past it. */
const OVERRUN_MS = 30_000;

type FileType = "image" | "pdf" | "voice";
type Fields = Partial<Block> & { type: FileType };

const NOUNS: Record<FileType, string> = { image: "picture", pdf: "PDF", voice: "recording" };
const TYPE_PATTERNS: [FileType, mimeType: RegExp, name: RegExp][] = [
	["pdf", /pdf$/, /\.pdf$/i],
	["image", /^image\//, /\.(jpe?g|png|gif|webp|hei[cf]|avif|bmp)$/i],
	["voice", /^audio\//, /\.(m4a|mp3|aac|wav|ogg|opus|flac|amr|caf)$/i],
];

export class UnplayableAudio extends OwnerError {}

/** Some apps send every file as plain bytes, so the name is the second witness. */
function typeOf({ mimeType, name }: PlainFile): FileType {
	const [type] =
		TYPE_PATTERNS.find(([, pattern]) => pattern.test(mimeType)) ??
		TYPE_PATTERNS.find(([, , pattern]) => pattern.test(name)) ??
		[];
	if (!type) throw new OwnerError("Only pictures, PDFs and audio files can be added");
	return type;
}

function extensionOf({ name, mimeType }: PlainFile, type: FileType): string {
	if (type === "pdf") return "pdf";
	const named = /\.([a-z][a-z\d]{1,3})$/i.exec(name)?.[1];
	return named?.toLowerCase() ?? (mimeType === "audio/mpeg" ? "mp3" : "m4a");
}

async function describePdf({ pdf, scratch }: MediaDevices, file: PlainFile): Promise<Fields> {
	const opened = await pdf.open(file);
	try {
		const { file: firstPage, width, height } = await opened.pageImage(0, PREVIEW_SIDE);
		await scratch.discard(firstPage);
		return { type: "pdf", mimeType: "application/pdf", pageCount: opened.pageCount, width, height };
	} finally {
		await opened.close();
	}
}

async function describeAudio({ player }: MediaDevices, file: PlainFile): Promise<Fields> {
	const playback = await player.open(file);
	playback?.close();
	if (!playback) throw new UnplayableAudio("This recording is damaged or cannot be played here");
	if (playback.durationMs > MAX_VOICE_MS + OVERRUN_MS) {
		throw new OwnerError("This recording is longer than 60 minutes");
	}
	return { type: "voice", durationMs: playback.durationMs };
}

/** Android's player can neither measure raw AAC nor seek in it. Null for a file that stays as it is. */
async function seekableCopy(
	{ scratch }: MediaDevices,
	file: PlainFile,
	job?: Job,
): Promise<PlainFile | null> {
	if (!/\.aac$/i.test(file.name) && !/aac|adts/.test(file.mimeType)) return null;
	const raw = await readAll(scratch.read(file));
	const bytes = await finishBetweenFrames(remuxToM4a(raw), job?.signal);
	const name = `${file.name.replace(/\.(aac|m4a)$/i, "")}.m4a`;
	return bytes && scratch.write(name, "audio/mp4", (sink) => sink.write(bytes));
}

/** Checks a picture, PDF or audio file and stores it as the last block. The caller discards `file`. */
export async function addFileBlock(
	library: Library,
	devices: MediaDevices,
	entryId: string,
	file: PlainFile,
	job?: Job,
): Promise<Block> {
	const { scratch, images } = devices;
	const type = typeOf(file);
	const size = await withSource(scratch.read(file), async (source) => source.size);
	if (size > MAX_FILE_BYTES) throw new OwnerError(`This ${NOUNS[type]} is larger than 100 MB`);

	const store = (stored: PlainFile, fields: Fields): Promise<Block> =>
		withSource(scratch.read(stored), (source) =>
			addBlock(
				library,
				entryId,
				{ fileName: stored.name, mimeType: stored.mimeType, ...fields },
				{ source, extension: extensionOf(stored, type) },
				job,
			),
		);
	if (type === "pdf") return store(file, await describePdf(devices, file));
	if (type === "voice") {
		const storeVoice = async (audio: PlainFile): Promise<Block> =>
			store(audio, await describeAudio(devices, audio));
		const copy = await seekableCopy(devices, file, job);
		if (!copy) return storeVoice(file);
		return consumeFile(scratch, copy, storeVoice).catch((error: unknown) => {
			if (!(error instanceof UnplayableAudio)) throw error;
			// A recording that does not play is thrown away, so the copy must not decide that.
			logError("Play a remuxed recording", error);
			return storeVoice(file);
		});
	}

	const { file: prepared, width, height } = await images.prepare(file);
	return consumeFile(scratch, prepared, async () => {
		// The stored copy of a scrolling screenshot is too narrow to be read later.
		const isTall = bandsOf({ width, height }).length > 0;
		const text = isTall && (await recognisePicture(devices, file).catch(logAs("Recognise text")));
		return store(prepared, { type, width, height, ocrText: text || null });
	});
}
