/** The answer to the GET, once its headers have arrived. */
export interface PageResponse {
	status: number;
	/** Where the redirects ended. */
	url: string;
	contentType: string | null;
	/** The body's bytes, when the server announces them. */
	length: number | null;
	body: ReadableStream<Uint8Array> | null;
}

/** The status of a request that was given up after too many redirects. HTTP leaves it unassigned. */
export const REDIRECT_LOOP = 310;

export interface WebPage {
	get(url: string, signal: AbortSignal): Promise<PageResponse>;
	/** Asked after a failure, to name its cause. */
	isOffline(): Promise<boolean>;
}

/** Where the browser's launcher relays the GET, and the header that carries all but the body. */
export const RELAY = { path: "/relay", header: "x-page" } as const;
