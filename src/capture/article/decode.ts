import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { latin1fromString, latin1toString } from "@exodus/bytes/single-byte.js";
import { utf8toString } from "@exodus/bytes/utf8.js";
import { detect } from "chardet";
import sniffEncoding from "html-encoding-sniffer";

const CHARSET = /charset\s*=\s*["']?([\w:-]+)/i;
const META_CHARSET = new RegExp(`<meta\\s[^<>]{0,200}?${CHARSET.source}`, "i");
/** The sniffer reads 1 KB. Browsers also obey a declaration that comes after a long head. */
const HEAD_BYTES = 65_536;
/** Markup would read as English, so the detector is shown only text, from its first odd byte on. */
const TELLING_TEXT = /[\x80-\xFF][^<>]*/g;
const SAMPLE_BYTES = 8192;

/** A response's text. The encoding that it names counts unless its bytes say otherwise. */
export function decodePage(bytes: Uint8Array, contentType?: string | null): string {
	const named = sniff(bytes, contentType?.match(CHARSET)?.[1]) || declaredLate(bytes) || "utf-8";
	// These two may pass for UTF-8. Other encodings do not, by any chance worth counting.
	if (/^(?:utf-16|iso-2022)/i.test(named)) return legacyHookDecode(bytes, named);
	try {
		return utf8toString(bytes).replace(/^\uFEFF/, "");
	} catch {
		return legacyHookDecode(bytes, /^utf-8$/i.test(named) ? detected(bytes) : named);
	}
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

function detected(bytes: Uint8Array): string {
	// A site that cuts an excerpt within a character is still UTF-8. Other encodings mostly break.
	const beyondAscii = legacyHookDecode(bytes, "utf-8").replace(/[ -~\t\n\r]+/g, "");
	if (beyondAscii.replaceAll("\uFFFD", "").length * 2 >= beyondAscii.length) return "utf-8";
	const sample = latin1toString(bytes).match(TELLING_TEXT)?.join(" ") ?? "";
	const name = detect(latin1fromString(sample.slice(0, SAMPLE_BYTES)));
	return normalizeEncoding(name ?? "") ?? "windows-1252";
}
