import { cpSync } from "node:fs";
import { contentsOf, fillWithSamples } from "@/scripts/sample-library";
import { createEntry, deleteEntry } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { nodeStorage } from "@/src/device/storage/node";
import { indexAgreesWithEntries } from "@/src/search";
import { dropTables } from "@/src/stores/schema/tables";
import { temporaryFolder } from "../support/folders";
import { openTestLibrary } from "../support/library";
import { damagePages } from "../support/pages";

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
