import { leaveInCache, readSample } from "@/src/__tests__/support/sample-media";

/** Behaves as the patched library does. */
export default {
	async generate(uri: string, page: number) {
		const { pages, password } = readSample(uri);
		if (!pages) throw new Error("file not in PDF format or corrupted");
		if (password) throw new Error("password required or incorrect password");
		if (page >= pages.length) {
			throw new Error(`Page number ${page} is invalid, file has ${pages.length} pages`);
		}
		const text = pages[page];
		if (typeof text !== "string") throw new Error("cannot load page");
		const size = { width: 1545, height: 2000 };
		return { uri: leaveInCache("", "jpg", { ...size, text }), ...size };
	},
};
