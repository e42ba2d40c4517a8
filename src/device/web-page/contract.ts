/** The answer to the GET, once its headers have arrived. */
export interface PageResponse {
	status: number;
	/** Where the redirects ended. */
	url: string;
	contentType: string | null;
	/** As announced by the server, which may be wrong or count compressed bytes. */
	length: number | null;
	body: ReadableStream<Uint8Array> | null;
}

export interface WebPage {
	get(url: string, signal: AbortSignal): Promise<PageResponse>;
	/** Asked after a failure, to name its cause. */
	isOffline(): Promise<boolean>;
}

/** Where the browser's launcher relays the GET, and the header that carries all but the body. */
export const RELAY = { path: "/relay", header: "x-page" } as const;
