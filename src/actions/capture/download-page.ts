import { joinBytes } from "@/src/device/files/bytes";
import { type PageResponse, REDIRECT_LOOP, type WebPage } from "@/src/device/web-page/contract";
import { logError } from "@/src/logger";
import type { Job } from "@/src/types/job";
import { OwnerError, stopIfCancelled } from "@/src/utils/errors";

const TIME_LIMIT_MS = 15_000;
export const MAX_PAGE_BYTES = 10 * 1024 * 1024;
const LOOPBACK = /^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?([/?#]|$)/i;
const TEXT_TYPE = /^\s*(text\/(html|plain|(x-)?markdown)|application\/xhtml\+xml)\b/i;

/** The page did not arrive, and another try may bring it. */
export class FetchFailed extends OwnerError {}

interface Download {
	/** Where the redirects ended. */
	url: string;
	contentType: string | null;
	bytes: Uint8Array;
}

function secured(url: string): string {
	return LOOPBACK.test(url) ? url : url.replace(/^http:/i, "https:");
}

function meaningOf(status: number): string {
	if (status === REDIRECT_LOOP) return "The site keeps redirecting and never sends the page.";
	if (status === 404 || status === 410) return `The page was not found (error ${status}).`;
	return `The site ${status >= 500 ? "has a problem" : "refused to send the page"} (error ${status}).`;
}

function breakOff(): never {
	throw new FetchFailed("The connection was cut before the whole page had arrived.");
}

async function readBody({ body, length }: PageResponse, job: Job): Promise<Uint8Array> {
	const reader = body?.getReader();
	const chunks: Uint8Array[] = [];
	let received = 0;
	while (Math.max(received, length ?? 0) <= MAX_PAGE_BYTES) {
		const chunk = (await reader?.read().catch(breakOff))?.value;
		// Android's fetch reports no error for a body that broke off before it was first read.
		if (!chunk) return received < (length ?? 0) ? breakOff() : joinBytes(chunks);
		chunks.push(chunk);
		received += chunk.length;
		if (length) job.onProgress?.(Math.min(1, received / length));
	}
	throw new OwnerError("The page is larger than 10 MB, so only its link was kept.");
}

async function receive(
	webPage: WebPage,
	url: string,
	signal: AbortSignal,
	job: Job,
): Promise<Download> {
	const response = await webPage.get(secured(url), signal);
	const { status, contentType } = response;
	if (status >= 300) throw new FetchFailed(meaningOf(status));
	if (contentType && !TEXT_TYPE.test(contentType)) {
		throw new OwnerError("This link leads to a file, so only the link was kept.");
	}
	return { url: response.url, contentType, bytes: await readBody(response, job) };
}

/** The one GET, within 15 seconds for the whole body and 10 MB. */
export async function downloadPage(webPage: WebPage, url: string, job: Job): Promise<Download> {
	stopIfCancelled(job.signal);
	const request = new AbortController();
	const hangUp = (): void => request.abort();
	const timer = setTimeout(hangUp, TIME_LIMIT_MS);
	job.signal?.addEventListener("abort", hangUp);
	// Raced, so that the limit holds even if a stalled read ignores the signal.
	const hungUp = new Promise<never>((_, reject) =>
		request.signal.addEventListener("abort", reject),
	);
	try {
		return await Promise.race([hungUp, receive(webPage, url, request.signal, job)]);
	} catch (error) {
		stopIfCancelled(job.signal);
		if (request.signal.aborted) throw new FetchFailed("The page took longer than 15 seconds.");
		if (error instanceof OwnerError) throw error;
		logError("Fetch a page", error);
		throw new FetchFailed(
			(await webPage.isOffline())
				? "You were offline."
				: "The site could not be reached, or it refused the connection.",
		);
	} finally {
		clearTimeout(timer);
		job.signal?.removeEventListener("abort", hangUp);
		hangUp();
	}
}
