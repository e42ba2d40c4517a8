import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import sniffEncoding from "html-encoding-sniffer";

/** A response's text, in the encoding that its mark, its header or its own markup names. */
export function decodePage(bytes: Uint8Array, contentType?: string | null): string {
	const encoding = sniffEncoding(bytes, {
		transportLayerEncodingLabel: contentType?.match(/charset\s*=\s*["']?([^\s"';,]+)/i)?.[1],
		defaultEncoding: "UTF-8",
	});
	return legacyHookDecode(bytes, encoding);
}
