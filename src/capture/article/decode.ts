import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import sniffEncoding from "html-encoding-sniffer";

const CHARSET = /charset\s*=\s*["']?([\w:-]+)/i;
const META_CHARSET = new RegExp(`<meta\\s[^<>]*?${CHARSET.source}`, "i");
/** The sniffer reads 1 KB. Browsers also obey a declaration that comes after a long head. */
const HEAD_BYTES = 32_768;

/** A response's text, in the encoding that its mark, its header or its own markup names. */
export function decodePage(bytes: Uint8Array, contentType?: string | null): string {
	const head = legacyHookDecode(bytes.subarray(0, HEAD_BYTES), "windows-1252");
	const declared = normalizeEncoding(META_CHARSET.exec(head)?.[1] ?? "");
	const encoding = sniffEncoding(bytes, {
		transportLayerEncodingLabel: contentType?.match(CHARSET)?.[1],
		defaultEncoding: declared && !declared.startsWith("utf-16") ? declared : "UTF-8",
	});
	return legacyHookDecode(bytes, encoding);
}
