import type { PageResponse, WebPage } from "@/src/device/web-page/contract";

export const TIDE_PAGE = `<!doctype html><html><head><title>Reading a tide table | Coast Notes</title>
<meta property="og:site_name" content="Coast Notes"><meta name="author" content="Coast Notes desk"></head>
<body><nav><a href="/">Home</a></nav><article><h1>Reading a tide table</h1>
<p>A tide table lists the times and heights of high and low water, and the gap between the two tells you how strong the current will run.</p>
<p>Around the new and the full moon the range is largest, so the rock pools that usually lie under water can be reached on foot for an hour.</p>
<p>Check the <a href="../datum">chart datum</a> before you trust a height, because harbours measure from different marks.</p>
</article></body></html>`;

export function responseOf(body: string | Uint8Array[], facts: Partial<PageResponse> = {}) {
	const chunks = typeof body === "string" ? [new TextEncoder().encode(body)] : [...body];
	const read = async () => ({ value: chunks.shift() });
	return {
		status: 200,
		contentType: "text/html",
		length: null,
		body: { getReader: () => ({ read }) },
		...facts,
	};
}

/** Answers every GET with what `answer` returns or throws, and notes the addresses asked for. */
export function standInWeb(answer: (signal: AbortSignal) => unknown, offline = false) {
	const asked: string[] = [];
	const webPage: WebPage = {
		async get(url, signal) {
			asked.push(url);
			return { url, ...(await answer(signal)) };
		},
		isOffline: async () => offline,
	};
	return { ...webPage, asked };
}
