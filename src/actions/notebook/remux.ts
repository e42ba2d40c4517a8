import { utf8fromString } from "@exodus/bytes/utf8.js";
import { joinBytes, sameBytes } from "@/src/device/files/bytes";
import { isPause, type Steps } from "@/src/utils/steps";

const SAMPLE_RATES = [
	96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];
const SAMPLES_PER_FRAME = 1024;
const HEADER_BYTES = 7;
/** Room for small tags and a cut-off frame. More means sound that one track cannot hold. */
const MAX_SKIPPED_BYTES = 16 * 1024;

interface Track {
	objectType: number;
	rateIndex: number;
	sampleRate: number;
	channels: number;
	/** The frames without their headers. */
	data: Uint8Array;
	sizes: number[];
}

function hasText(bytes: Uint8Array, at: number, text: string): boolean {
	return sameBytes(bytes.subarray(at, at + text.length), utf8fromString(text));
}

/** An ID3 tag states its length in four bytes of seven bits. */
function tagLength(bytes: Uint8Array): number {
	return hasText(bytes, 0, "ID3")
		? 10 + bytes.subarray(6, 10).reduce((sum, byte) => sum * 128 + byte, 0)
		: 0;
}

function* readAdts(bytes: Uint8Array): Steps<Track | null> {
	if (bytes.length < HEADER_BYTES) return null;
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
	/** The sync word, layer, profile, sample rate and channels, which all frames share. */
	const formatAt = (at: number): number => view.getUint32(at) & 0xfff6fdc0;
	const format = formatAt(0);
	const rateIndex = (format >> 10) & 15;
	const sampleRate = SAMPLE_RATES[rateIndex];
	const channels = (format >> 6) & 7;
	if (format >>> 16 !== 0xfff0 || !sampleRate || !channels) return null;

	const data = new Uint8Array(bytes.length);
	const sizes: number[] = [];
	let filled = 0;
	let skipped = 0;
	// A power cut can leave any number of zeros after the sound.
	const soundEnd = bytes.findLastIndex(Boolean);
	for (let at = 0; at < soundEnd && at + HEADER_BYTES <= bytes.length; ) {
		const hasChecksum = (view.getUint8(at + 1) & 1) === 0;
		const start = at + HEADER_BYTES + (hasChecksum ? 2 : 0);
		const end = at + ((view.getUint32(at + 3) >> 13) & 0x1fff);
		const isOneBlock = (view.getUint8(at + 6) & 3) === 0;
		if (formatAt(at) !== format || !isOneBlock || end <= start || end > bytes.length) {
			if (++skipped > MAX_SKIPPED_BYTES) return null;
			at++;
			continue;
		}
		data.set(bytes.subarray(start, end), filled);
		sizes.push(end - start);
		filled += end - start;
		at = end;
		if (isPause(sizes.length)) yield;
	}
	if (filled === 0) return null;
	const objectType = ((format >> 14) & 3) + 1;
	return { objectType, rateIndex, sampleRate, channels, data: data.subarray(0, filled), sizes };
}

/** Letters, bytes, or numbers of 32 bits each. */
type Field = string | Uint8Array | number[];

function bytesOf(field: Field): Uint8Array {
	if (typeof field === "string") return utf8fromString(field);
	if (!Array.isArray(field)) return field;
	const view = new DataView(new ArrayBuffer(field.length * 4));
	for (const [index, value] of field.entries()) view.setUint32(index * 4, value);
	return new Uint8Array(view.buffer);
}

function box(type: string, ...fields: Field[]): Uint8Array {
	const content = joinBytes([type, ...fields].map(bytesOf));
	return joinBytes([bytesOf([content.length + 4]), content]);
}

/** The codec's settings, inside the descriptors of ISO 14496-1. */
function sampleEntry({ objectType, rateIndex, sampleRate, channels }: Track): Uint8Array {
	const settings = (objectType << 11) | (rateIndex << 7) | (channels << 3);
	const descriptor = (tag: number, ...content: number[]): number[] => [
		tag,
		content.length,
		...content,
	];
	const unstatedBitRates = Array<number>(11).fill(0);
	const decoder = descriptor(
		4,
		0x40,
		0x15,
		...unstatedBitRates,
		...descriptor(5, settings >> 8, settings & 255),
	);
	const stream = descriptor(3, 0, 1, 0, ...decoder, ...descriptor(6, 2));
	const fixedPointRate = sampleRate > 0xffff ? 0 : sampleRate << 16;
	return box(
		"mp4a",
		[0, 1, 0, 0, (channels << 16) | 16, 0, fixedPointRate],
		box("esds", [0], Uint8Array.from(stream)),
	);
}

/** The boxes that ISO 14496-12 requires, with one track and each frame as a chunk. */
function writeM4a(track: Track): Uint8Array {
	const { sampleRate, data, sizes } = track;
	const duration = sizes.length * SAMPLES_PER_FRAME;
	const [normalRate, fullVolume, noLanguage] = [0x10000, 0x1000000, 0x55c40000];
	const identity = [0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000];
	const head = joinBytes(
		[box("ftyp", "isom", [512], "isommp41"), [data.length + 8], "mdat"].map(bytesOf),
	);
	let end = head.length;
	const offsets = sizes.map((size) => {
		end += size;
		return end - size;
	});
	const samples = box(
		"stbl",
		box("stsd", [0, 1], sampleEntry(track)),
		box("stts", [0, 1, sizes.length, SAMPLES_PER_FRAME]),
		box("stsc", [0, 1, 1, 1, 1]),
		box("stsz", [0, 0, sizes.length], sizes),
		box("stco", [0, sizes.length], offsets),
	);
	const media = box(
		"mdia",
		box("mdhd", [0, 0, 0, sampleRate, duration, noLanguage]),
		box("hdlr", [0, 0], "soun", [0, 0, 0], "\0"),
		box("minf", box("smhd", [0, 0]), box("dinf", box("dref", [0, 1], box("url ", [1]))), samples),
	);
	const movie = box(
		"moov",
		box(
			"mvhd",
			[0, 0, 0, sampleRate, duration, normalRate, fullVolume, 0, 0],
			identity,
			[0, 0, 0, 0, 0, 0, 2],
		),
		box(
			"trak",
			box("tkhd", [3, 0, 0, 1, 0, duration, 0, 0, 0, fullVolume], identity, [0, 0]),
			media,
		),
	);
	return joinBytes([head, data, movie]);
}

/**
 * The sound of an `.aac` file as M4A, up to its last whole frame and not encoded again.
 * Null when the file holds something else, or when sound would be lost.
 */
export function* remuxToM4a(bytes: Uint8Array): Steps<Uint8Array | null> {
	if (hasText(bytes, 4, "ftyp")) return bytes;
	const track = yield* readAdts(bytes.subarray(tagLength(bytes)));
	return track && writeM4a(track);
}
