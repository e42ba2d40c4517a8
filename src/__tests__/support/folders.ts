import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const made: string[] = [];

afterAll(() => {
	for (const folder of made) rmSync(folder, { recursive: true, force: true });
});

/** An empty folder that is removed after the test file. */
export function temporaryFolder() {
	const folder = mkdtempSync(join(tmpdir(), "library-"));
	made.push(folder);
	return folder;
}
