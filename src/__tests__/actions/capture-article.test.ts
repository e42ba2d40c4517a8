import { fetchArticle, findCaptured, saveLink } from "@/src/actions/capture/article";
import {
	countEntries,
	deleteEntry,
	getEntry,
	renameEntry,
	reviseEntry,
} from "@/src/actions/entries/entries";
import { plainText } from "@/src/markdown/reading";
import { openTestLibrary } from "../support/library";
import { responseOf, standInWeb, TIDE_PAGE } from "../support/web-page";

const ADDRESS = "https://www.coast.example/guides/tides";
const TIMES = "High water\nLow water\n\n".repeat(10).trim();
let library: Awaited<ReturnType<typeof openTestLibrary>>;

beforeEach(async () => {
	library = await openTestLibrary();
});
afterEach(async () => {
	jest.useRealTimers();
	await library.close();
});

const refuse = () => Promise.reject(new TypeError("fetch failed"));
const tides = () => responseOf(TIDE_PAGE);

async function capture(web, url = ADDRESS, job = {}) {
	const id = await saveLink(library, url, null);
	await fetchArticle(library, web, id, job);
	return getEntry(library, id);
}

test("the link card is saved before the fetch and then filled with one GET", async () => {
	const id = await saveLink(library, `${ADDRESS}?utm_source=chat`, "For Saturday");
	expect(await getEntry(library, id)).toMatchObject({
		kind: "link",
		state: "pending",
		title: "coast.example/guides/tides",
	});
	const web = standInWeb(() => responseOf(TIDE_PAGE, { url: "https://coast.example/a/b/tides" }));
	await fetchArticle(library, web, id);
	const entry = await getEntry(library, id);
	expect(web.asked).toEqual([ADDRESS]);
	expect(entry).toMatchObject({
		kind: "article",
		state: "ready",
		title: "Reading a tide table",
		byline: "Coast Notes desk",
		sourceUrl: ADDRESS,
		sourceLabel: "coast.example",
		remark: "For Saturday",
	});
	expect(entry.bodyMd).toContain("[chart datum](https://coast.example/a/datum)");
});

test.each([
	["http://coast.example/a", "https://coast.example/a"],
	["HTTP://coast.example/a", "https://coast.example/a"],
	["http://127.0.0.1:81/a", "http://127.0.0.1:81/a"],
	["http://localhost/a", "http://localhost/a"],
	["http://localhost.coast.example/a", "https://localhost.coast.example/a"],
	["http://127.0.0.1:81@coast.example/a", "https://127.0.0.1:81@coast.example/a"],
])("%s is asked for as %s", async (given, asked) => {
	const web = standInWeb(tides);
	await capture(web, given);
	expect(web.asked).toEqual([asked]);
});

test.each([
	["offline", standInWeb(refuse, true), /offline/],
	["refused", standInWeb(refuse), /could not be reached/],
	["404", standInWeb(() => responseOf(TIDE_PAGE, { status: 404 })), /not found \(error 404\)\.$/],
	["403", standInWeb(() => responseOf(TIDE_PAGE, { status: 403 })), /refused.*403/],
	["503", standInWeb(() => responseOf(TIDE_PAGE, { status: 503 })), /problem.*503/],
])("%s leaves a pending card that says why", async (_name, web, reason) => {
	expect(await capture(web)).toMatchObject({
		kind: "link",
		state: "pending",
		tries: 1,
		bodyMd: "",
		failureReason: expect.stringMatching(reason),
	});
});

test("the 15 seconds cover a body that stalls, and the request is then dropped", async () => {
	const id = await saveLink(library, ADDRESS, null);
	jest.useFakeTimers();
	let request: AbortSignal;
	const stalled = { getReader: () => ({ read: () => new Promise(() => undefined) }) };
	const web = standInWeb((signal) => {
		request = signal;
		return responseOf("", { body: stalled });
	});
	const fetching = fetchArticle(library, web, id);
	await jest.advanceTimersByTimeAsync(14_900);
	expect(request.aborted).toBe(false);
	await jest.advanceTimersByTimeAsync(200);
	jest.useRealTimers();
	await fetching;
	expect(request.aborted).toBe(true);
	expect((await getEntry(library, id)).failureReason).toMatch(/15 seconds/);
});

test("three failures make it failed, and Fetch again starts the count anew", async () => {
	const id = await saveLink(library, ADDRESS, null);
	const seen = [];
	for (const answer of [refuse, refuse, refuse, refuse, tides]) {
		await fetchArticle(library, standInWeb(answer), id);
		const { state, tries } = await getEntry(library, id);
		seen.push(`${state} ${tries}`);
	}
	expect(seen).toEqual(["pending 1", "pending 2", "failed 3", "pending 1", "ready 0"]);
	expect((await getEntry(library, id)).failureReason).toBeNull();
});

test("cancelling keeps the card and costs no try", async () => {
	const stop = new AbortController();
	const web = standInWeb(() => new Promise(() => stop.abort()));
	expect(await capture(web, ADDRESS, { signal: stop.signal })).toMatchObject({
		state: "pending",
		tries: 0,
	});
});

test("cancelling stops the reading of a long page", async () => {
	const stop = new AbortController();
	const web = standInWeb(() => {
		setTimeout(() => stop.abort());
		return responseOf(TIDE_PAGE + "<p>The tide turned <b>twice</b>.</p>".repeat(100_000));
	});
	expect(await capture(web, ADDRESS, { signal: stop.signal })).toMatchObject({
		state: "pending",
		failureReason: "You cancelled the fetch.",
	});
});

test.each([
	["a page", TIDE_PAGE, { kind: "article", title: "Reading a tide table" }],
	["text", TIMES, { kind: "article", bodyMd: TIMES }],
	["a PDF", `%PDF-1.7 ${"stream of words. ".repeat(50)}`, { kind: "link", bodyMd: "" }],
])("%s that comes without a type is recognised", async (_name, body, expected) => {
	const web = standInWeb(() => responseOf(body, { contentType: null }));
	expect(await capture(web)).toMatchObject(expected);
});

test("a page with little text becomes a link card with its description", async () => {
	const page = `<title>Knots in a minute</title><meta name="description" content="Three *easy* knots"><meta property="og:type" content="video"><p>Play`;
	const entry = await capture(standInWeb(() => responseOf(page)));
	expect(entry).toMatchObject({ kind: "link", state: "ready", title: "Knots in a minute" });
	expect(plainText(entry.bodyMd)).toBe("Three *easy* knots");
});

test.each([
	["prose", "/a.txt", "Fees *not* due\r\n# 4 is paid", "Fees \\*not\\* due\n\\# 4 is paid"],
	["laid-out text", "/a.py", "if x:\n    y = 1\n", "```\nif x:\n    y = 1\n```"],
	["Markdown", "/README.md", "# Tides\n\n- **high**", "# Tides\n\n- **high**"],
])("%s served as plain text is saved as it reads", async (_name, path, text, bodyMd) => {
	const web = standInWeb(() => responseOf(text, { contentType: "text/plain; charset=utf-8" }));
	expect(await capture(web, ADDRESS + path)).toMatchObject({ state: "ready", bodyMd });
});

test.each([
	["another kind of file", { contentType: "application/pdf" }, /file/],
	["a page announced as too large", { length: 11 * 2 ** 20 }, /10 MB/],
])("%s keeps its link and is not read", async (_name, facts, reason) => {
	const read = jest.fn();
	const web = standInWeb(() => responseOf("", { ...facts, body: { getReader: () => ({ read }) } }));
	expect(await capture(web)).toMatchObject({
		kind: "link",
		state: "ready",
		failureReason: expect.stringMatching(reason),
	});
	expect(read).not.toHaveBeenCalled();
});

test.each([
	["an endless body", () => responseOf(Array(500).fill(new Uint8Array(2 ** 20))), /10 MB/],
	["deep nesting", () => responseOf("<div>".repeat(600)), /512/],
])("%s is refused and the link kept", async (_name, answer, reason) => {
	expect(await capture(standInWeb(answer))).toMatchObject({
		kind: "link",
		sourceUrl: ADDRESS,
		failureReason: expect.stringMatching(reason),
	});
});

describe("a fetch that finishes late", () => {
	async function finishAfter(meanwhile) {
		const id = await saveLink(library, ADDRESS, null);
		const web = standInWeb(() => meanwhile(id).then(tides));
		await fetchArticle(library, web, id);
		return getEntry(library, id);
	}

	test("keeps a new title", async () => {
		const entry = await finishAfter((id) => renameEntry(library, id, "Mine"));
		expect(entry).toMatchObject({ kind: "article", title: "Mine" });
	});

	test("puts the article below a note that was saved meanwhile", async () => {
		const entry = await finishAfter((id) => reviseEntry(library, id, () => ({ bodyMd: "Notes" })));
		expect(entry.kind).toBe("article");
		expect(entry.bodyMd).toMatch(/^Notes\n\nA tide table lists/);
	});

	test("does not revive a deleted entry", async () => {
		expect(await finishAfter((id) => deleteEntry(library, id))).toBeNull();
		expect((await countEntries(library)).all).toBe(0);
	});
});

test("notes written on a pending card stay above the article", async () => {
	const id = await saveLink(library, ADDRESS, null);
	await reviseEntry(library, id, () => ({ bodyMd: "Notes" }));
	await fetchArticle(library, standInWeb(tides), id);
	expect((await getEntry(library, id)).bodyMd).toMatch(/^Notes\n\nA tide table lists/);
});

test("a saved address is recognised in its other spellings", async () => {
	const id = await saveLink(library, ADDRESS, null);
	const same = [
		`${ADDRESS}/`,
		`${ADDRESS}#moon`,
		`${ADDRESS}?fbclid=1`,
		ADDRESS.replace("s:", ":"),
	];
	for (const url of same) expect((await findCaptured(library, url))?.id).toBe(id);
	for (const url of [`${ADDRESS}?page=2`, `${ADDRESS}#/other`]) {
		expect(await findCaptured(library, url)).toBeNull();
	}
});
