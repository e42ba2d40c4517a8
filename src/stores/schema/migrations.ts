import { DatabaseDamaged } from "@/src/device/db/errors";
import { NotEnoughStorage } from "@/src/device/files/contract";
import type { Job } from "@/src/types/job";
import { OwnerError } from "@/src/utils/errors";
import { formatBytes } from "@/src/utils/format";
import { DRAFTS_TABLE } from "../entries/drafts";
import { hasSpace, type Library, RESERVED_BYTES } from "../library";
import { readFileBytes } from "../maintenance";
import { repairFile } from "../rewrite/repair";
import { FORMAT_1 } from "./format-1";
import { FORMAT_4, upgradeEntries } from "./format-4";

const IDLE_INDEXING = `
-- Entries below this slot wait to be indexed by the current tokenizer.
ALTER TABLE search_state ADD staleBelow INTEGER NOT NULL DEFAULT 0;
-- Earlier deletions may have left words in the unused space of pages.
UPDATE search_state SET holdsDeletedWords = 3 WHERE EXISTS (SELECT 1 FROM entries);
INSERT INTO search_index (search_index, rank) VALUES ('usermerge', 2)`;

/** Migration n takes a library to format n. A released migration is never edited. */
const MIGRATIONS = [FORMAT_1, DRAFTS_TABLE, IDLE_INDEXING, FORMAT_4];

export class NewerLibraryError extends OwnerError {
	constructor() {
		super("This library was saved by a newer version of the app. Update the app to open it.");
	}
}

export class NoRoomToUpgrade extends NotEnoughStorage {
	constructor(bytes: number) {
		super();
		this.message = `Updating it needs ${formatBytes(bytes + RESERVED_BYTES)} of free storage for a moment. Free some space, then try again.`;
	}
}

/** Brings the schema up to date. Each step commits together with its format number. */
export async function migrate(
	library: Pick<Library, "db" | "files" | "cipher">,
	job: Job = {},
): Promise<void> {
	const { db } = library;
	const [stored] = await db.all<{ user_version: number }>("PRAGMA user_version");
	const format = stored?.user_version ?? 0;
	if (format > MIGRATIONS.length) throw new NewerLibraryError();
	// For a while, the text stands in both forms and in the log.
	if (format > 0 && format < MIGRATIONS.length) {
		const needed = 2 * (await readFileBytes(db));
		if (!(await hasSpace(library, needed))) throw new NoRoomToUpgrade(needed);
	}
	for (const [index, script] of MIGRATIONS.entries()) {
		if (index < format) continue;
		await db.transaction((sql) => sql.exec(`${script}; PRAGMA user_version = ${index + 1}`));
	}
	await upgradeEntries(db, job).catch(async (error: unknown) => {
		if (!(error instanceof DatabaseDamaged && (await repairFile(library)))) throw error;
		await upgradeEntries(db, job);
	});
}
