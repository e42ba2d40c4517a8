import { RELAY, type WebPage } from "./contract";

/** A browser refuses to read other sites, so the launcher makes the GET. */
export const webPage: WebPage = {
	async get(url, signal) {
		const response = await fetch(RELAY.path, {
			method: "POST",
			body: url,
			signal,
			cache: "no-store",
		});
		const facts = response.headers.get(RELAY.header);
		if (facts === null) throw new Error("The relay did not reach the page");
		return { ...JSON.parse(decodeURIComponent(facts)), body: response.body };
	},
	isOffline: async () => !navigator.onLine,
};
