import { seededRandom } from "@/bench/seeded";
import { fetchArticle, saveLink } from "@/src/actions/capture/article";
import {
	createEntry,
	deleteEntry,
	renameEntry,
	reviseEntry,
	setTags,
} from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { maintainLibrary, maintainOnLeaving } from "@/src/actions/library/maintenance";
import { updateBlock } from "@/src/actions/notebook/blocks";
import { addTextBlock } from "@/src/actions/notebook/notebook";
import { nodeStorage } from "@/src/device/storage/node";
import { readPurge, scheduleEditPurge } from "@/src/stores/maintenance";
import { temporaryFolder } from "../support/folders";
import { openTestLibrary } from "../support/library";
import { decryptAll } from "../support/pages";
import { responseOf, standInWeb, TIDE_PAGE } from "../support/web-page";

test.each([0, 1, 150])(
	"deleted and edited-away words are in no page after the idle clean-up, among %i entries",
	async (others) => {
		const folder = temporaryFolder();
		const storage = nodeStorage(folder);
		const library = await openTestLibrary(storage);
		const save = (title, bodyMd, tags = []) =>
			createEntry(library, { kind: "answer", title, bodyMd, tags });
		// The index stores only the part of a word that differs from the one before, so look for endings.
		const left = async () => {
			const pages = await decryptAll(folder);
			return ["ebrafinch", "uokkabane", "ylographs", "ttriumfog"].filter((end) =>
				pages.includes(end),
			);
		};
		const deleted = await save("Zebrafinch", `${"Some words.\n\n".repeat(4000)}quokkabane`, [
			"xylographs",
		]);
		const edited = await save("Edited", "yttriumfog");
		for (let n = 0; n < others; n++) await save(`Other ${n}`, `kept ${n * 7919} words`);
		await reviseEntry(library, edited, () => ({ bodyMd: "yttriumfog kept" }));
		await maintainLibrary(library);
		expect(await left()).toHaveLength(4);

		// The index is one segment now, which a merge could take for finished.
		await deleteEntry(library, deleted);
		await maintainLibrary(library);
		expect(await left()).toEqual(["ttriumfog"]);

		await reviseEntry(library, edited, () => ({ bodyMd: "kept" }));
		await maintainOnLeaving(library);
		expect(await left()).toEqual([]);
		expect((await searchLibrary(library, { query: "kept", limit: 200 })).items).toHaveLength(
			others + 1,
		);
		await library.close();
	},
);

test("a deleted entry leaves no copy on a page that it was moved from", async () => {
	const folder = temporaryFolder();
	const storage = nodeStorage(folder);
	const library = await openTestLibrary(storage);
	// About one seed in fifteen leaves a copy.
	const random = seededRandom(47);
	const ids = [];
	for (let n = 0; n < 200; n++) {
		const bodyMd = "Some words and quokkabane here.\n\n".repeat(1 + random() ** 2 * 15);
		const isKept = n % 3 === 0;
		const id = await createEntry(library, {
			kind: "answer",
			title: "Note",
			bodyMd: isKept ? bodyMd.replaceAll("quokkabane", "ferns") : bodyMd,
		});
		if (!isKept) ids.splice(random() * ids.length, 0, id);
	}
	for (const id of ids) await deleteEntry(library, id);
	const isLeft = async () => (await decryptAll(folder)).includes("uokkabane");

	// The rewrite waits for a time when it may take long, and for room on the disk.
	await maintainLibrary(library, undefined, 0);
	await maintainLibrary({ ...library, files: { ...library.files, freeBytes: async () => 1e6 } });
	expect([await readPurge(library.db), await isLeft()]).toEqual(["pages", true]);
	await maintainLibrary(library);
	expect([await readPurge(library.db), await isLeft()]).toEqual([null, false]);
	await library.close();
});

test("edited-away words go on leaving the app, at most once a day", async () => {
	const folder = temporaryFolder();
	const storage = nodeStorage(folder);
	const library = await openTestLibrary(storage);
	const holds = async (end) => (await decryptAll(folder)).includes(end);
	let clock = Date.UTC(2026, 0, 1);
	library.now = () => new Date(clock);
	const id = await createEntry(library, {
		kind: "answer",
		title: "Zebrafinch",
		bodyMd: "kept",
		original: "kept quokkabane",
		tags: ["xylographs"],
	});
	const notebook = await createEntry(library, { kind: "notebook", title: "Walk" });
	const block = await addTextBlock(library, notebook, "yttriumfog");
	await renameEntry(library, notebook, "Hike");
	await maintainOnLeaving(library);

	for (const [end, remove] of Object.entries({
		ebrafinch: () => renameEntry(library, id, "Birds"),
		ylographs: () => setTags(library, id, []),
		uokkabane: () => reviseEntry(library, id, () => ({ bodyMd: "kept too" })),
		ttriumfog: () => updateBlock(library, block.id, { text: "Boots" }),
	})) {
		await remove();
		clock += 23 * 3_600_000;
		await maintainOnLeaving(library);
		expect([end, await holds(end)]).toEqual([end, true]);
		clock += 3_600_000;
		await maintainLibrary(library);
		expect([end, await holds(end)]).toEqual([end, true]);
		await maintainOnLeaving(library);
		expect([end, await holds(end)]).toEqual([end, false]);
	}
	await library.close();
});

test("changes that only add words ask for no purge", async () => {
	const library = await openTestLibrary();
	const id = await saveLink(library, "https://www.coast.example/tides/", "For the walk");
	await fetchArticle(
		library,
		standInWeb(() => responseOf(TIDE_PAGE)),
		id,
	);
	await setTags(library, id, ["sea"]);
	await setTags(library, id, ["sea", "moon"]);
	const notebook = await createEntry(library, { kind: "notebook", title: "Walk" });
	const block = await addTextBlock(library, notebook, "Boots");
	await updateBlock(library, block.id, { text: "Boots and a map" });
	await scheduleEditPurge(library.db, library.now());
	expect(await readPurge(library.db)).toBeNull();
	await library.close();
});

test("an entry that is deleted in the middle of a purge goes too", async () => {
	const folder = temporaryFolder();
	const library = await openTestLibrary(nodeStorage(folder));
	const random = seededRandom(2);
	const words = () =>
		Array.from({ length: 500 }, () => `w${random().toString(36).replace(/[\d.]/g, "")}`).join(" ");
	// First in the index, so the purge has copied it by the time it stops.
	const id = await createEntry(library, { kind: "answer", bodyMd: "aardvarkish" });
	for (let n = 0; n < 60; n++) await createEntry(library, { kind: "answer", bodyMd: words() });
	await deleteEntry(library, await createEntry(library, { kind: "answer" }));
	let steps = 0;
	await maintainLibrary(library, {
		get aborted() {
			return steps++ > 1;
		},
	});
	expect(await readPurge(library.db)).toBe("index");
	await deleteEntry(library, id);
	await maintainLibrary(library);
	expect((await decryptAll(folder)).includes("rdvarkish")).toBe(false);
	await library.close();
});
