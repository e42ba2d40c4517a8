import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { exportArchive } from "@/src/actions/archive/export";
import { updateSettings } from "@/src/actions/library/settings";
import { nodeStorage } from "@/src/device/storage/node";
import { requireLibrary } from "./require-library";
import { contentsOf, fillWithSamples } from "./sample-library";

/**
 * Saves a sample library, its archive and its contents in today's format, for every later version
 * to open. Run it once for each new format: `npx tsx scripts/make-fixture.ts`.
 */
async function makeFixture(): Promise<void> {
	const probe = await requireLibrary(nodeStorage());
	const [format] = await probe.db.all<{ user_version: number }>("PRAGMA user_version");
	const folder = `src/__tests__/fixtures/format-${format?.user_version}`;
	rmSync(folder, { recursive: true, force: true });

	const storage = nodeStorage(folder);
	const library = await requireLibrary(storage);
	await fillWithSamples(library);
	await updateSettings(library, { ttsRate: 1.5 });
	const archive = await exportArchive(library, storage, "fixture");
	await storage.files.move(archive.uri, "library.pdlarchive");
	await storage.scratch.clear();
	// Previews are derived, and a later version may word them differently.
	const contents = (await contentsOf(library)).map(({ preview: _, ...entry }) => entry);
	writeFileSync(join(folder, "contents.json"), JSON.stringify(contents));
	await library.close();
}

void makeFixture();
