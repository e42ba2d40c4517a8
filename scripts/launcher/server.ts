import { once } from "node:events";
import { createServer, type Server } from "node:http";
import sirv from "sirv";
import { RELAY } from "@/src/device/web-page/contract";
import { relayPage } from "./relay";

const LOOPBACK = "127.0.0.1";

/** Whatever a saved page holds, the browser will ask no other origin for anything. */
const CONTENT_POLICY = [
	"default-src 'self' blob: data:",
	"script-src 'self' 'wasm-unsafe-eval'",
	"style-src 'self' 'unsafe-inline'",
	"object-src 'none'",
	"base-uri 'none'",
	"form-action 'none'",
	"frame-ancestors 'none'",
].join("; ");

/** Serves the browser build on loopback, to its own page only. */
export async function serve(folder: string, port: number): Promise<Server> {
	const files = sirv(folder, { single: true, etag: true, dev: true });
	const server = createServer((request, response) => {
		const { localPort } = request.socket;
		const host = `${LOOPBACK}:${localPort}`;
		// A client that is no browser sends none, and gets the app's files but not the relay.
		const site = request.headers["sec-fetch-site"] ?? "none";
		response.setHeader("Content-Security-Policy", CONTENT_POLICY);
		response.setHeader("X-Content-Type-Options", "nosniff");
		response.setHeader("Referrer-Policy", "no-referrer");

		if (request.headers.host === `localhost:${localPort}`) {
			// Under another name the browser would keep a second, empty library.
			response.writeHead(307, { Location: `http://${host}/` }).end();
		} else if (request.headers.host !== host || (site !== "same-origin" && site !== "none")) {
			response.writeHead(403).end(`Type http://${host} into the address bar.`);
		} else if (request.url !== RELAY.path) {
			files(request, response);
		} else if (request.method === "POST" && site === "same-origin") {
			void relayPage(request, response);
		} else {
			response.writeHead(403).end();
		}
	});
	await once(server.listen(port, LOOPBACK), "listening");
	return server;
}
