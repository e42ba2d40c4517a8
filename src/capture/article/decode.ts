import { normalizeEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { latin1fromString, latin1toString } from "@exodus/bytes/single-byte.js";
import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import * as mbcs from "chardet/lib/encoding/mbcs";
import * as sbcs from "chardet/lib/encoding/sbcs";
import { UTF_16BE, UTF_16LE } from "chardet/lib/encoding/unicode";
import sniffEncoding from "html-encoding-sniffer";
import type { Steps } from "@/src/utils/steps";

const CHARSET = /charset\s*=\s*["']?([\w:-]+)/i;
const META_CHARSET = new RegExp(`<meta\\s[^<>]{0,200}?${CHARSET.source}`, "i");
/** The sniffer reads 1 KB. Browsers also obey a declaration that comes after a long head. */
const HEAD_BYTES = 65_536;
/** Markup would read as English, so the detector is shown only text, from its first odd byte on. */
const TELLING_TEXT = /[\x80-\xFF][^<>]*/g;
const SAMPLE_BYTES = 2048;
const SLICE_BYTES = 65_536;
/** chardet's `detect` would run them all in one step. The first wins a tie. */
const RECOGNISERS = [
	[UTF_16BE, UTF_16LE, mbcs.sjis, mbcs.big5, mbcs.euc_jp, mbcs.euc_kr, mbcs.gb_18030],
	[sbcs.ISO_8859_1, sbcs.ISO_8859_2, sbcs.ISO_8859_5, sbcs.ISO_8859_6, sbcs.ISO_8859_7],
	[sbcs.ISO_8859_8, sbcs.ISO_8859_9, sbcs.windows_1251, sbcs.windows_1256, sbcs.windows_1257],
	[sbcs.windows_1258, sbcs.windows_874, sbcs.KOI8_R],
].flat();

/** A response's text. The encoding that it names counts unless its bytes say otherwise. */
export function* decodePage(bytes: Uint8Array, contentType?: string | null): Steps<string> {
	const named = sniff(bytes, contentType?.match(CHARSET)?.[1]) || declaredLate(bytes) || "utf-8";
	// These two may pass for UTF-8. Other encodings do not, by any chance worth counting.
	if (/^(?:utf-16|iso-2022)/i.test(named)) return yield* decode(bytes, named);
	try {
		return yield* decode(bytes, "utf-8", true);
	} catch {
		const isWrong = /^(?:utf-8|replacement)$/i.test(named);
		return yield* decode(bytes, isWrong ? yield* detected(bytes) : named);
	}
}

function* decode(bytes: Uint8Array, encoding: string, fatal = false): Steps<string> {
	const decoder = new TextDecoder(encoding, { fatal });
	const pieces: string[] = [];
	for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
		pieces.push(decoder.decode(bytes.subarray(at, at + SLICE_BYTES), { stream: true }));
		yield;
	}
	return [...pieces, decoder.decode()].join("");
}

function sniff(bytes: Uint8Array, transportLayerEncodingLabel: string | undefined): string {
	try {
		return sniffEncoding(bytes, { transportLayerEncodingLabel, defaultEncoding: "" });
	} catch {
		// It throws on a `meta` tag whose content ends in the word "charset".
		return "";
	}
}

function declaredLate(bytes: Uint8Array): string | null {
	const head = latin1toString(bytes.subarray(0, HEAD_BYTES));
	return normalizeEncoding(META_CHARSET.exec(head)?.[1]?.replace(/^utf-16.*/i, "") ?? "");
}

function* detected(bytes: Uint8Array): Steps<string> {
	let telling = "";
	for (let at = 0; at < bytes.length && telling.length < SAMPLE_BYTES; at += SLICE_BYTES) {
		const slice = latin1toString(bytes.subarray(at, at + SLICE_BYTES));
		telling += slice.match(TELLING_TEXT)?.join(" ") ?? "";
		yield;
	}
	const sample = latin1fromString(telling);
	// A site that cuts an excerpt within a character is still UTF-8. Other encodings mostly break.
	const beyondAscii = utf8toStringLoose(sample).replace(/[ -~\t\n\r]+/g, "");
	if (beyondAscii.replaceAll("\uFFFD", "").length * 2 >= beyondAscii.length) return "utf-8";
	return normalizeEncoding(yield* likeliest(sample.subarray(0, SAMPLE_BYTES))) ?? "windows-1252";
}

function* likeliest(sample: Uint8Array): Steps<string> {
	const byteStats: number[] = new Array(256).fill(0);
	for (const byte of sample) byteStats[byte] = (byteStats[byte] ?? 0) + 1;
	const c1Bytes = byteStats.slice(0x80, 0xa0).some(Boolean);
	const { length } = sample;
	const input = { rawInput: sample, rawLen: length, inputBytes: sample, inputLen: length };
	let best = { name: "", confidence: 0 };
	for (const Recogniser of RECOGNISERS) {
		yield;
		const match = new Recogniser().match({ ...input, byteStats, c1Bytes });
		if (match && match.confidence > best.confidence) best = match;
	}
	return best.name;
}
