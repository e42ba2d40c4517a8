import { cpSync } from "node:fs";
import { contentsOf, fillWithSamples } from "@/scripts/sample-library";
import { createEntry, deleteEntry } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { repairingDamage } from "@/src/actions/library/damage";
import { maintainLibrary } from "@/src/actions/library/maintenance";
import { nodeStorage } from "@/src/device/storage/node";
import { indexAgreesWithEntries } from "@/src/search";
import { dropTables } from "@/src/stores/schema/tables";
import { temporaryFolder } from "../support/folders";
import { openTestLibrary } from "../support/library";
import { damagePages, decryptAll } from "../support/pages";

const found = async (library, query) => (await searchLibrary(library, { query })).items.length;

async function sampleLibrary() {
	const folder = temporaryFolder();
	const library = await openTestLibrary(nodeStorage(folder));
	await fillWithSamples(library);
	return { folder, library, contents: await contentsOf(library) };
}

test("entries are read without the index, which the next opening makes again", async () => {
	const { folder, library, contents } = await sampleLibrary();
	await dropTables(library.db, "search_*");
	expect(await contentsOf(library)).toEqual(contents);
	await library.close();
	const next = await openTestLibrary(nodeStorage(folder));
	expect([await found(next, "quat"), await next.db.hold(indexAgreesWithEntries)]).toEqual([
		1,
		true,
	]);
	await next.close();
});

test.each(["a search", "a save"])(
	"%s gets past damage to any table of the index",
	async (first) => {
		const { folder, library, contents } = await sampleLibrary();
		const tables = await library.db.all(
			"SELECT name, rootpage FROM sqlite_schema WHERE tbl_name GLOB 'search_*' AND rootpage",
		);
		await library.close();
		expect(tables.length).toBeGreaterThan(3);
		for (const { name, rootpage } of tables) {
			const copy = temporaryFolder();
			cpSync(folder, copy, { recursive: true });
			await damagePages(copy, (_, number) => number === rootpage);
			const damaged = await openTestLibrary(nodeStorage(copy));
			if (first === "a search")
				expect([name, await found(damaged, "lighthouse")]).toEqual([name, 1]);
			const id = await createEntry(damaged, { kind: "answer", bodyMd: "Another lighthouse" });
			expect([name, await found(damaged, "lighthouse")]).toEqual([name, 2]);
			await deleteEntry(damaged, id);
			expect(await contentsOf(damaged)).toEqual(contents);
			await damaged.close();
		}
	},
);

test("a rebuild leaves nothing of the damaged index", async () => {
	const folder = temporaryFolder();
	const first = await openTestLibrary(nodeStorage(folder));
	const ids = [];
	for (let n = 0; n < 120; n++) {
		const bodyMd = `${"Some words. ".repeat(80)}Quokka**bane** ${n}.`;
		ids.push(await createEntry(first, { kind: "answer", title: "Note", bodyMd }));
	}
	const contents = await contentsOf(first);
	await first.close();
	await damagePages(folder, (page) => page.includes("Quokkabane 60."));

	const library = await openTestLibrary(nodeStorage(folder));
	expect(await found(library, "quokkabane 60")).toBe(1);
	expect(await library.db.hold(indexAgreesWithEntries)).toBe(true);
	expect(await contentsOf(library)).toEqual(contents);
	for (const id of ids) await deleteEntry(library, id);
	await maintainLibrary(library);
	expect((await decryptAll(folder)).includes("uokka")).toBe(false);
	await library.close();
});

test("work that a rebuild overtakes runs again", async () => {
	const { folder, library } = await sampleLibrary();
	const [{ rootpage }] = await library.db.all(
		"SELECT rootpage FROM sqlite_schema WHERE name = 'search_sections'",
	);
	await library.close();
	await damagePages(folder, (_, number) => number === rootpage);
	const damaged = await openTestLibrary(nodeStorage(folder));
	let runs = 0;
	const slow = repairingDamage(damaged, async () => {
		runs++;
		for (let n = 0; n < 300; n++) await damaged.db.all("SELECT 1 FROM search_state");
	});
	await Promise.all([slow, found(damaged, "lighthouse")]);
	expect(runs).toBe(2);
	await damaged.close();
});
