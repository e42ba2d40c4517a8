import { once } from "node:events";
import { request } from "node:http";
import { text } from "node:stream/consumers";
import { test } from "./support/site";
import { expect } from "./support/test";

async function ask(url: string, headers = {}, body?: string) {
	const sent = request(url, { method: body ? "POST" : "GET", headers, agent: false }).end(body);
	const [response] = await once(sent, "response");
	return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

const OWN_PAGE = { "Sec-Fetch-Site": "same-origin" };

test("the relay returns a page as inert bytes that are not to be stored", async ({
	origin,
	site,
}) => {
	const url = site.publish("/a", "<script>hello</script>");
	const answer = await ask(`${origin}/relay`, { ...OWN_PAGE, Cookie: "a=1" }, url);
	expect(answer).toMatchObject({
		status: 200,
		body: "<script>hello</script>",
		headers: { "content-type": "application/octet-stream", "cache-control": "no-store" },
	});
	expect(
		site.requests.map(({ method, headers }) => [method, headers.cookie, headers.referer]),
	).toEqual([["GET", undefined, undefined]]);
});

test("the launcher answers no page but its own", async ({ origin, site }) => {
	const url = site.publish("/a", "hello");
	const strangers = [
		{ "Sec-Fetch-Site": "cross-site" },
		{ "Sec-Fetch-Site": "same-site" },
		{ ...OWN_PAGE, Host: "other.example" },
	];
	for (const headers of strangers) {
		expect((await ask(`${origin}/`, headers)).status).toBe(403);
		expect((await ask(`${origin}/relay`, headers, url)).status).toBe(403);
	}
	expect((await ask(`${origin}/relay`, {}, url)).status).toBe(403);
	expect((await ask(`${origin}/relay`, OWN_PAGE)).status).toBe(403);
	expect((await ask(`${origin}/relay`, OWN_PAGE, "data:text/plain,hello")).status).toBe(502);
	expect(site.requests).toEqual([]);
});

test("a screen's address serves the app, and the project's own files are out of reach", async ({
	origin,
}) => {
	expect((await ask(`${origin}/entry/1`)).body).toContain("<title>Private Library</title>");
	expect((await ask(`${origin}/..%2fpackage.json`)).body).not.toContain("dependencies");
});
