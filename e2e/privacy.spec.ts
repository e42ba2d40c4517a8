import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { test } from "./support/site";
import { expect } from "./support/test";
import { PLANTED, takeTour } from "./support/tour";

/** What the saved PDF, picture and recording begin with. */
const MEDIA_SIGNS = ["%PDF-1.4\n1 0 obj", "IHDR\0\0\x03\x84\0\0\x01\x68", "A_OPUS"];

function spellings(word: string) {
	const forms = [word, word.toLowerCase()];
	return forms.flatMap((form) => [Buffer.from(form), Buffer.from(form, "utf16le")]);
}

function leaksIn(folder: string) {
	const signs = [
		...Object.values(PLANTED).flatMap(spellings),
		...MEDIA_SIGNS.map((sign) => Buffer.from(sign, "latin1")),
	];
	return readdirSync(folder, { recursive: true, encoding: "utf8" })
		.filter((name) => statSync(join(folder, name), { throwIfNoEntry: false })?.isFile())
		.flatMap((name) => {
			const bytes = readFileSync(join(folder, name));
			return signs.filter((sign) => bytes.includes(sign)).map((sign) => `${name}: ${sign}`);
		});
}

// The harness itself fails a test on any request to another origin.
test("a tour of every feature leaves nothing readable and makes only the owner's GETs", async ({
	page,
	site,
	browsers,
}) => {
	test.slow();
	const logged: string[] = [];
	const asked: string[] = [];
	page.context().on("console", (message) => logged.push(message.text()));
	page.context().on("request", (request) => asked.push(request.url()));

	await takeTour(page, site);
	await page.context().close();

	expect(site.requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
		`GET /${PLANTED.address}`,
		"GET /ferry-times",
	]);
	const planted = new RegExp(Object.values(PLANTED).join("|"), "i");
	expect([...logged, ...asked].filter((line) => planted.test(line))).toEqual([]);
	expect(leaksIn(browsers.profile)).toEqual([]);
});
