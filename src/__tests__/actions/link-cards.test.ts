import { fetchArticle, findCaptured, saveLink } from "@/src/actions/capture/article";
import { cardDefaults, savePaste } from "@/src/actions/capture/paste";
import { editBody } from "@/src/actions/entries/drafts";
import { getEntry, getOriginal, renameEntry } from "@/src/actions/entries/entries";
import { webPage } from "@/src/device/web-page";
import { openTestLibrary } from "../support/library";
import { chatOf, said, sharePage } from "../support/shared-chat";
import {
	ONE_LINE_PAGE,
	PASSING_TROUBLES,
	SHORT_POST_PAGE,
	SIGN_IN_PAGE,
	TEASER_PAGE,
} from "../support/walled-pages";
import { responseOf, TIDE_PAGE } from "../support/web-page";

const ADDRESS = "https://coast.example/tides";
const nativeFetch = jest.fn();
let library: Awaited<ReturnType<typeof openTestLibrary>>;
let id: string;

beforeEach(async () => {
	Object.defineProperty(globalThis, "fetch", { value: nativeFetch, configurable: true });
	library = await openTestLibrary();
	id = await saveLink(library, ADDRESS, null);
});
afterEach(() => library.close());

async function fetched() {
	await fetchArticle(library, webPage, id);
	return getEntry(library, id);
}

/** Answers the phone's own GET. */
function served(text: string, headers = {}, body = responseOf(text).body) {
	const all = new Map(Object.entries({ "content-type": "text/html", ...headers }));
	nativeFetch.mockResolvedValue({ status: 200, url: "", headers: all, body });
	return fetched();
}

test("a sign-in form gives the card neither a title nor a text", async () => {
	expect(await served(SIGN_IN_PAGE)).toMatchObject({
		kind: "link",
		title: "coast.example/tides",
		bodyMd: "",
		failureReason: expect.stringMatching(/sign in/),
	});
});

test.each([
	[ONE_LINE_PAGE, "How tides work", /^The moon pulls the sea twice a day\.$/],
	[TEASER_PAGE, "Reading a tide table", /^A tide table.*different marks\.$/s],
])(
	"a teaser is marked as a part, and pasted text takes its place: %#",
	async (page, title, text) => {
		const card = await served(page);
		expect(card).toMatchObject({
			kind: "link",
			bodyMd: expect.stringMatching(text),
			failureReason: expect.stringMatching(/Only a part/),
		});
		await savePaste(
			library,
			{ markdown: "All of it", original: "All  of it", ...cardDefaults(card) },
			id,
		);
		expect(await getEntry(library, id)).toMatchObject({
			kind: "article",
			title,
			hasAutoTitle: false,
			bodyMd: "All of it",
			failureReason: null,
		});
		expect(await getOriginal(library, id)).toBe("All  of it");
	},
);

test.each(Object.entries(PASSING_TROUBLES))(
	"%s leaves a card, and no trace once the article has come",
	async (_, [text, type, reason]) => {
		await editBody(library, id, { text: "Notes", cardText: "" });
		const card = await served(text, { "content-type": type });
		expect(card.kind).toBe("link");
		expect(card.failureReason).toMatch(reason);
		expect(await served(TIDE_PAGE)).toMatchObject({
			kind: "article",
			title: "Reading a tide table",
			bodyMd: expect.stringMatching(/^Notes\n\nA tide table/),
		});
		expect(await getOriginal(library, id)).toMatch(/^Notes\n\n\[Home\]/);
	},
);

test("a later fetch that brings less leaves the card as it was", async () => {
	const card = await served(TEASER_PAGE);
	await expect(served(SIGN_IN_PAGE)).rejects.toThrow("sign in");
	await expect(served(TIDE_PAGE, { "content-length": "9000" })).rejects.toThrow("was cut");
	expect(await getEntry(library, id)).toEqual(card);
});

test("a short post keeps its words once, however often it is fetched", async () => {
	await served(SHORT_POST_PAGE);
	expect(await served(SHORT_POST_PAGE)).toMatchObject({
		kind: "link",
		bodyMd: "Low water at 10:30, bring boots\n\nNotes from the coast",
	});
});

test.each([
	["https://www.video.example/watch?v=a1&utm_source=x#t=4", "video.example/watch?v=a1"],
	["https://wiki.example/%E6%9D%B1%E4%BA%AC/", "wiki.example/東京"],
	["https://ann:secret@app.example/#/notes/4", "app.example/#/notes/4"],
	["https://shop.example/100%", "shop.example/100%"],
])("%s is titled %s", async (url, title) => {
	const card = await getEntry(library, await saveLink(library, url, null));
	expect(card.title).toBe(title);
	expect(cardDefaults(card).title).toBeNull();
});

test("a card titled by its address without the query takes its page's title", async () => {
	id = await saveLink(library, `${ADDRESS}?v=1`, null);
	await renameEntry(library, id, "coast.example/tides");
	expect((await served(TIDE_PAGE)).title).toBe("Reading a tide table");
});

test("an address saved with a fragment is found without it, and with another", async () => {
	id = await saveLink(library, `${ADDRESS}/2#comments`, null);
	for (const ending of ["", "#top", "/"])
		expect((await findCaptured(library, `${ADDRESS}/2${ending}`)).id).toBe(id);
});

test.each([
	["Android", "fetch failed: java.net.ProtocolException: Too many follow-up requests: 21"],
	["iOS", "fetch failed: too many HTTP redirects"],
])("a redirect loop is named on %s", async (_, message) => {
	nativeFetch.mockRejectedValue(new Error(message));
	expect(await fetched()).toMatchObject({
		state: "pending",
		failureReason: expect.stringMatching(/keeps redirecting/),
	});
});

test.each([
	[
		"fails",
		{},
		{ getReader: () => ({ read: () => Promise.reject(new Error("unexpected end of stream")) }) },
	],
	["ends early without an error", { "content-length": "9000" }, undefined],
])("a body that %s is named as cut", async (_, headers, body) => {
	expect(await served(TIDE_PAGE, headers, body)).toMatchObject({
		state: "pending",
		bodyMd: "",
		failureReason: expect.stringMatching(/was cut/),
	});
});

test("the length of a compressed body says nothing of a cut", async () => {
	expect(
		(await served(TIDE_PAGE, { "content-length": "9000", "content-encoding": "gzip" })).kind,
	).toBe("article");
});

test("a shared chat is an answer with its address and its assistant", async () => {
	const sourceUrl = "https://chatgpt.com/share/1";
	id = await saveLink(library, sourceUrl, null);
	const chat = chatOf([said("user", "Which knot?"), said("assistant", "A bowline.")]);
	expect(await served(sharePage(chat))).toMatchObject({
		kind: "answer",
		title: "Knots",
		sourceUrl,
		sourceLabel: "ChatGPT",
		hasOriginal: false,
	});
});

test("a chat that cannot be read takes pasted text as an answer", async () => {
	id = await saveLink(library, "https://claude.ai/share/1", null);
	const card = await served("<title>Claude</title><div id=root></div>");
	expect(card.failureReason).toMatch(/chat cannot be read from its link/);
	expect(cardDefaults(card)).toEqual({ title: null, source: "AI chat" });
	await savePaste(library, { markdown: "A bowline.", title: "A bowline.", source: "AI chat" }, id);
	expect(await getEntry(library, id)).toMatchObject({
		kind: "answer",
		sourceLabel: "Claude",
		hasAutoTitle: true,
	});
});
