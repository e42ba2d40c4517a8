import { randomUUID } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { Paths } from "expo-file-system";

/** The native stand-ins cannot decode media, so their files are JSON that says what they hold. */
export interface Sample {
	width?: number;
	height?: number;
	/** The words in a picture. */
	text?: string;
	gps?: string;
	/** The words on each page of a PDF. Null is a page that cannot be drawn. */
	pages?: (string | null)[];
	password?: string;
	seconds?: number;
}

export function writeSample(uri: string, sample: Sample | Buffer): void {
	mkdirSync(dirname(fileURLToPath(uri)), { recursive: true });
	writeFileSync(fileURLToPath(uri), Buffer.isBuffer(sample) ? sample : JSON.stringify(sample));
}

/** Writes a plaintext file into the cache folder, as the native libraries do. */
export function leaveInCache(folder: string, extension: string, sample: Sample | Buffer): string {
	const path = join(fileURLToPath(Paths.cache.uri), folder, `${randomUUID()}.${extension}`);
	writeSample(pathToFileURL(path).href, sample);
	return pathToFileURL(path).href;
}

export function readSample(uri: string): Sample {
	return JSON.parse(readFileSync(fileURLToPath(uri), "utf8"));
}

/** 1,024 samples of mono silence at 8 kHz, after an ADTS header. */
const SILENT_FRAME = "fff16c40017ffc01182007";
export const FRAME_SECONDS = 0.128;

/** Real raw AAC, as the recorder writes it, in whole frames. */
export function silentAac(seconds: number): Buffer {
	return Buffer.from(SILENT_FRAME.repeat(Math.ceil(seconds / FRAME_SECONDS)), "hex");
}

/** The length that an M4A file's header states. */
export function m4aSeconds(bytes: Buffer): number {
	const header = bytes.indexOf("mvhd");
	return bytes.readUInt32BE(header + 20) / bytes.readUInt32BE(header + 16);
}

export function sampleFile(name: string, mimeType: string, sample: Sample | Buffer) {
	return { uri: leaveInCache("DocumentPicker", "tmp", sample), name, mimeType };
}
