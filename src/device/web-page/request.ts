import { type PageResponse, REDIRECT_LOOP } from "./contract";

// Many sites refuse a client that is no browser, and naming the app would single out its owner.
const USER_AGENT =
	"Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/150.0.0.0 Mobile Safari/537.36";

/** As Android, iOS and Node say it. */
const TOO_MANY_REDIRECTS =
	/too many (?:follow-up requests|HTTP redirects)|redirect count exceeded/i;

/** The app's one request to the outside: from the phone itself, or from the browser's launcher. */
export async function requestPage(url: string, signal: AbortSignal): Promise<PageResponse> {
	// Android's fetch would also read file: addresses.
	if (!/^https?:\/\//i.test(url)) throw new Error("Not a web address");
	const response = await fetch(url, {
		signal,
		credentials: "omit",
		redirect: "follow",
		headers: {
			Accept: "text/html,application/xhtml+xml,text/plain;q=0.9,*/*;q=0.5",
			"Cache-Control": "no-store",
			"User-Agent": USER_AGENT,
		},
	}).catch((error: Error) => {
		if (!TOO_MANY_REDIRECTS.test(`${error} ${error.cause}`)) throw error;
	});
	if (!response) return { status: REDIRECT_LOOP, url, contentType: null, length: null, body: null };
	const { headers } = response;
	return {
		status: response.status,
		url: response.url || url,
		contentType: headers.get("content-type"),
		length: headers.has("content-encoding") ? null : Number(headers.get("content-length")) || null,
		body: response.body,
	};
}
