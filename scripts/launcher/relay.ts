import type { IncomingMessage, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";
import { RELAY } from "@/src/device/web-page/contract";
import { requestPage } from "@/src/device/web-page/request";

/** Passes one page to the app as inert bytes. The app sets the limits, by hanging up. */
export async function relayPage(request: IncomingMessage, response: ServerResponse): Promise<void> {
	const hangUp = new AbortController();
	response.on("close", () => hangUp.abort());
	response.setHeader("Cache-Control", "no-store");
	try {
		const { body, ...facts } = await requestPage(await text(request), hangUp.signal);
		response.writeHead(200, {
			"Content-Type": "application/octet-stream",
			"Content-Disposition": "attachment",
			[RELAY.header]: encodeURIComponent(JSON.stringify(facts)),
		});
		response.flushHeaders();
		for await (const chunk of body ?? []) {
			await new Promise((sent) => response.write(chunk, sent));
		}
		response.end();
	} catch {
		// A body that breaks off must not look complete.
		if (response.headersSent) response.destroy();
		else response.writeHead(502).end();
	}
}
