import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import sniffEncoding from "html-encoding-sniffer";

const CHARSET = /charset\s*=\s*["']?([\w:-]+)/i;
const META_CHARSET = new RegExp(`<meta\\s[^<>]{0,200}?${CHARSET.source}`, "i");
/** The sniffer reads 1 KB. Browsers also obey a declaration that comes after a long head. */
const HEAD_BYTES = 65_536;

/** A response's text, in the encoding that its mark, its header or its own markup names. */
export function decodePage(bytes: Uint8Array, contentType?: string | null): string {
	const encoding = sniff(bytes, contentType?.match(CHARSET)?.[1]) || declaredLate(bytes);
	return legacyHookDecode(bytes, encoding || "utf-8");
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
	const head = legacyHookDecode(bytes.subarray(0, HEAD_BYTES), "windows-1252");
	return normalizeEncoding(META_CHARSET.exec(head)?.[1]?.replace(/^utf-16.*/i, "") ?? "");
}
