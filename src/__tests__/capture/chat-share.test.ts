import fc from "fast-check";
import { readSharedChat } from "@/src/capture/chat-share";
import { readDownload } from "@/src/capture/read-download";
import { finish } from "@/src/utils/steps";
import { chatOf, said, shareData, sharePage, streamedPage, tableOf } from "../support/shared-chat";
import { TIDE_PAGE } from "../support/web-page";

const read = (html: string, url = "https://chatgpt.com/share/1") =>
	finish(readDownload(Uint8Array.from(Buffer.from(html)), "text/html", url));
const readChat = (...messages: object[]) => read(sharePage(chatOf(messages)));

const QUESTION = said("user", "Which knot?");
const ANSWER = said("assistant", "A **bowline**.");
const CHAT = chatOf([QUESTION, ANSWER]);
const MARKDOWN = "## You said:\n\nWhich knot?\n\n## ChatGPT said:\n\nA **bowline**.";
const UNREAD = { outcome: "unreadChat", markdown: "" };

test("the turns are read in order, under the chat's title", () => {
	expect(read(sharePage(CHAT))).toMatchObject({
		outcome: "chat",
		title: "Knots",
		assistant: "ChatGPT",
		markdown: MARKDOWN,
	});
});

test.each([
	["a system message", said("system", "Unshown")],
	[
		"a hidden message",
		said("user", "Unshown", { metadata: { is_visually_hidden_from_conversation: true } }),
	],
	["redacted instructions", said("user", "Unshown", { metadata: { is_redacted: true } })],
	["a call to a tool", said("assistant", "Unshown", { recipient: "web.run" })],
	["a tool's result", said("tool", "Unshown")],
	[
		"reasoning",
		said("assistant", "", {
			content: { content_type: "thoughts", thoughts: [{ content: "Unshown" }] },
		}),
	],
	["a remark while thinking", said("assistant", "Unshown", { channel: "commentary" })],
	["memory", said("assistant", "", { content: { content_type: "model_editable_context" } })],
	["an empty message", said("assistant", "")],
])("%s is left out", (_, message) => {
	expect(readChat(QUESTION, message, ANSWER).markdown).toBe(MARKDOWN);
});

test("an abandoned branch is left out", () => {
	const mapping = {
		old: { parent: "n1", message: said("assistant", "A granny knot.") },
		...CHAT.mapping,
	};
	expect(read(sharePage({ ...CHAT, mapping, linear_conversation: null })).markdown).toBe(MARKDOWN);
});

test("a chat that is given only as a list is read", () => {
	expect(read(sharePage({ ...CHAT, mapping: null })).markdown).toBe(MARKDOWN);
});

test("a chat that a later line gives is read", () => {
	const first = tableOf(shareData(Promise.resolve()));
	const { length } = JSON.parse(first);
	expect(read(streamedPage(first, `P${length - 1}:${tableOf(CHAT, length)}`)).markdown).toBe(
		MARKDOWN,
	);
});

test("one answer that was shared as a post is read", () => {
	const post = { text: "Knots", attachments: [{ kind: "message_slice", messages: [ANSWER] }] };
	const page = streamedPage(
		tableOf({ loaderData: { "routes/s.$postId": { postWithProfile: { post } } } }),
	);
	expect(read(page, "https://chatgpt.com/s/t_1")).toMatchObject({
		title: "Knots",
		markdown: "A **bowline**.",
	});
});

test("a citation becomes its link, a dead one goes, and the original keeps it", () => {
	const [cited, dead] = [
		"\ue200cite\ue202turn0search1\ue201",
		"\ue200cite\ue202turn0search2\ue201",
	];
	const content_references = [
		{ matched_text: cited, alt: "([Knots](https://knots.example/a?utm_source=chatgpt.com))" },
		{ matched_text: " ", alt: "" },
	];
	const { markdown, original } = readChat(
		QUESTION,
		said("assistant", `It costs $20${cited}. It holds.${dead}`, {
			metadata: { content_references },
		}),
	);
	expect(markdown).toMatch(
		/It costs \$20 \(\[Knots\]\(https:\/\/knots.example\/a\)\)\. It holds\.$/,
	);
	expect(original).toContain(dead);
});

const PICTURE = { content_type: "image_asset_pointer", asset_pointer: "sediment://1" };
test.each([
	["a drawn picture", said("tool", PICTURE), "*(A picture is not kept here.)*"],
	[
		"an upload",
		said("user", PICTURE, { metadata: { attachments: [{ name: "rope.png" }] } }),
		"*(rope.png is not kept here.)*",
	],
	[
		"a spoken turn",
		said("user", { content_type: "audio_transcription", text: "And wet?" }),
		"And wet?",
	],
	["a question with code and signs", said("user", "Is `a*b` 2*3*4?"), "Is `a*b` 2\\*3\\*4?"],
	["a question with a fence", said("user", "# Why\n```\n# a*b\n```"), "\\# Why\n```\n# a*b\n```"],
	["a question with signs", said("user", "Is 2*3*4 right?"), "Is 2\\*3\\*4 right?"],
	[
		"a canvas",
		said("assistant", '{"type":"code/python","content":"tie()"}', {
			recipient: "canmore.create_textdoc",
		}),
		"```python\ntie()\n```",
	],
])("%s has its place", (_, message, shown) => {
	expect(readChat(QUESTION, ANSWER, message).markdown.split("\n\n").at(-1)).toBe(shown);
});

test.each([
	["an error in place of the chat", sharePage(null)],
	[
		"a message of an unknown kind",
		sharePage(
			chatOf([QUESTION, ANSWER, said("assistant", "", { content: { content_type: "widget" } })]),
		),
	],
	[
		"a piece of an unknown kind",
		sharePage(chatOf([QUESTION, ANSWER, said("user", { content_type: "scent" })])),
	],
	["a branch with a gap", sharePage({ ...CHAT, mapping: { n2: CHAT.mapping.n2 } })],
	[
		"a branch that runs in a circle",
		sharePage({ ...CHAT, mapping: { ...CHAT.mapping, n0: { parent: "n2" } } }),
	],
	["data that breaks off", streamedPage(tableOf(shareData(CHAT)).slice(0, -40))],
	["a list that holds itself", streamedPage("[[0,0]]\n")],
	["text of the app's own", TIDE_PAGE.repeat(5)],
])("%s is not saved as a chat", (_, html) => {
	expect(read(html)).toMatchObject(UNREAD);
});

test("another assistant's shell is not saved as a chat", () => {
	const shell = `<title>Claude</title><p>${"Talk with an assistant that helps you write and think. ".repeat(5)}</p>`;
	expect(read(shell, "https://claude.ai/share/1")).toMatchObject({ ...UNREAD, title: "" });
});

test.each([
	["https://poe.com/s/a1", "unreadChat"],
	["https://chat.coast.example/share/a1", "unreadChat"],
	["https://coast.example/share/a1", "script"],
])("an empty shell at %s is %s", (url, outcome) => {
	const shell = '<title>Poe</title><div id="__next"></div><script src="/app.js"></script>';
	expect(read(shell, url).outcome).toBe(outcome);
});

test.each([
	["built with the same router", streamedPage(tableOf({ loaderData: { root: {} } }))],
	["that quotes a share page", sharePage(CHAT).replaceAll("script", "pre")],
])("an article %s stays an article", (_, rest) => {
	expect(read(TIDE_PAGE + rest, "https://coast.example/tides").outcome).toBe("article");
});

test("any answers arrive exactly, wherever the data is cut into chunks", () => {
	const piece = fc.oneof(
		fc.string({ unit: "grapheme" }),
		fc.constantFrom('");', "\\", '},{"_1', "</script>", "\n", "},{"),
	);
	const answer = fc
		.tuple(fc.array(piece), fc.constantFrom(1, 2000))
		.map(([pieces, count]) => `A${pieces.join("").repeat(count)}`);
	fc.assert(
		fc.property(fc.array(answer, { minLength: 1 }), fc.nat(), (answers, cut) => {
			const data = tableOf(shareData(chatOf(answers.map((text) => said("assistant", text)))));
			const page = streamedPage(data.slice(0, cut % data.length), data.slice(cut % data.length));
			expect(finish(readSharedChat(page)).turns.map(({ markdown }) => markdown)).toEqual(answers);
		}),
		{ seed: 7, numRuns: 25 },
	);
});
