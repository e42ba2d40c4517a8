import { once } from "node:events";
import { createServer, type IncomingMessage, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { test as base } from "./test";

export interface Site {
	/** Serves `page` at `path` and returns its address. */
	publish(path: string, page: string | RequestListener): string;
	requests: IncomingMessage[];
}

/** Adds a web site on loopback for the app to capture from. */
export const test = base.extend<{ site: Site }>({
	site: async ({ origin: _ }, use) => {
		const pages = new Map<string, string | RequestListener>();
		const requests: IncomingMessage[] = [];
		const server = createServer((request, response) => {
			requests.push(request);
			const page = pages.get(request.url);
			if (typeof page === "function") return page(request, response);
			response
				.writeHead(page ? 200 : 404, { "Content-Type": "text/html; charset=utf-8" })
				.end(page);
		});
		await once(server.listen(0, "127.0.0.1"), "listening");
		function publish(path: string, page: string | RequestListener) {
			pages.set(path, page);
			return `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;
		}
		await use({ publish, requests });
		server.closeAllConnections();
		server.close();
	},
});
