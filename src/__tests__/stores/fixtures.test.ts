import { cpSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { contentsOf } from "@/scripts/sample-library";
import { importArchive } from "@/src/actions/archive/import";
import { renameEntry } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { getSettings } from "@/src/actions/library/settings";
import { nodeStorage } from "@/src/device/storage/node";
import { indexAgreesWithEntries } from "@/src/search";
import { temporaryFolder } from "../support/folders";
import { openTestLibrary } from "../support/library";

const FIXTURES = join(__dirname, "../fixtures");

describe.each(readdirSync(FIXTURES).filter((name) => name.startsWith("format-")))("%s", (name) => {
	const contents = JSON.parse(readFileSync(join(FIXTURES, name, "contents.json"), "utf8"));

	function copiedStorage() {
		const folder = temporaryFolder();
		cpSync(join(FIXTURES, name), folder, { recursive: true });
		return nodeStorage(folder);
	}

	test("the library opens whole, and can be searched and edited", async () => {
		const library = await openTestLibrary(copiedStorage());
		expect(await contentsOf(library)).toMatchObject(contents);
		expect((await getSettings(library)).ttsRate).toBe(1.5);
		expect(await library.db.hold(indexAgreesWithEntries)).toBe(true);
		await renameEntry(library, contents[0].id, "Renamed");
		expect((await searchLibrary(library, { query: "quat" })).items).toHaveLength(1);
		await library.close();
	});

	test("the archive imports whole", async () => {
		const library = await openTestLibrary();
		await importArchive(library, copiedStorage(), { uri: "library.pdlarchive" }, "fixture");
		expect(await contentsOf(library)).toMatchObject(contents);
	});
});
