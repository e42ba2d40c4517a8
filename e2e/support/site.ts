import { once } from "node:events";
import { createServer, type IncomingMessage, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { test as base } from "./test";

export interface Site {
	/** Serves `page` at `path` and returns its address. */
	publish(path: string, page: string | RequestListener): string;
	requests: IncomingMessage[];
	close(): void;
}

/** A web site on loopback for the app to capture from. */
export async function openSite(): Promise<Site> {
	const pages = new Map<string | undefined, string | RequestListener>();
	const requests: IncomingMessage[] = [];
	const server = createServer((request, response) => {
		requests.push(request);
		const page = pages.get(request.url);
		if (typeof page === "function") return page(request, response);
		response.writeHead(page ? 200 : 404, { "Content-Type": "text/html; charset=utf-8" }).end(page);
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	return {
		requests,
		publish(path, page) {
			pages.set(path, page);
			return `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;
		},
		close: () => server.close().closeAllConnections(),
	};
}

export const test = base.extend<{ site: Site }>({
	site: async ({ origin: _ }, use) => {
		const site = await openSite();
		await use(site);
		site.close();
	},
});
