import { fetchArticle, saveLink } from "@/src/actions/capture/article";
import { ownWriting } from "@/src/actions/capture/card";
import { savePaste } from "@/src/actions/capture/paste";
import { editBody, getDraft, keepDraft, listDrafts } from "@/src/actions/entries/drafts";
import {
	createEntry,
	deleteEntry,
	getEntry,
	renameEntry,
	reviseEntry,
	setTags,
} from "@/src/actions/entries/entries";
import type { Library } from "@/src/stores/library";
import { openTestLibrary } from "../support/library";
import { responseOf, standInWeb } from "../support/web-page";

let library: Library;
beforeEach(async () => {
	library = await openTestLibrary();
});
afterEach(() => library.close());

const bodyOf = async (id) => (await getEntry(library, id)).bodyMd;

test("a draft outlives other changes to its entry, and goes with it", async () => {
	const id = await createEntry(library, { kind: "answer", title: "Tides", bodyMd: "Old" });
	await keepDraft(library, id, { text: "First" });
	await keepDraft(library, id, { text: "Second \0 \ud83d" });
	await keepDraft(library, "preview", { text: "Shared" });
	await setTags(library, id, ["sea"]);
	expect(await getDraft(library, id)).toEqual({ text: "Second \0 \ud83d" });
	await deleteEntry(library, id);
	expect(await listDrafts(library)).toEqual([{ id: "preview", entryId: null }]);
	await keepDraft(library, "preview", null);
	expect(await listDrafts(library)).toEqual([]);
});

test.each([
	["", "", "Notes"],
	["", "The page", "Notes\n\nThe page"],
	["Old", "Old\n\nThe page", "Notes\n\nThe page"],
])(
	"an edit of a card that held %j and now holds %j keeps both",
	async (cardText, bodyMd, saved) => {
		const id = await saveLink(library, "https://coast.example/", null);
		await reviseEntry(library, id, () => ({ bodyMd }));
		await editBody(library, id, { text: "Notes", cardText });
		expect(await bodyOf(id)).toBe(saved);
	},
);

test("text pasted into a pending card goes below the owner's notes", async () => {
	const id = await saveLink(library, "https://coast.example/", null);
	await editBody(library, id, { text: "Notes", cardText: "" });
	await savePaste(library, { markdown: "The page", title: "Page", source: "Other" }, id);
	expect(await bodyOf(id)).toBe("Notes\n\nThe page");
});

describe("a card whose page gave only a title and a description", () => {
	let id: string;
	const paste = () =>
		savePaste(library, { markdown: "The page", title: "Page", source: "Other" }, id);
	beforeEach(async () => {
		id = await saveLink(library, "https://coast.example/", null);
		const shell = '<title>Chat</title><meta name="description" content="A shared chat">';
		await fetchArticle(
			library,
			standInWeb(() => responseOf(shell)),
			id,
		);
		expect(await getEntry(library, id)).toMatchObject({ state: "ready", bodyMd: "A shared chat" });
	});

	test("gives both up for pasted text", async () => {
		expect(await ownWriting(library, await getEntry(library, id))).toEqual({
			title: null,
			notes: "",
		});
		await paste();
		expect(await bodyOf(id)).toBe("The page");
	});

	test("keeps what the owner made of them", async () => {
		await editBody(library, id, { text: "My notes", cardText: "A shared chat" });
		await renameEntry(library, id, "Mine");
		expect((await ownWriting(library, await getEntry(library, id))).title).toBe("Mine");
		await paste();
		expect(await bodyOf(id)).toBe("My notes\n\nThe page");
	});
});
