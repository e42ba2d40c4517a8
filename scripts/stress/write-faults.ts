import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";
import { openLibrary } from "@/src/actions/library/open";
import { NotEnoughStorage } from "@/src/device/files/contract";
import type { Storage } from "@/src/device/storage/contract";
import { nodeStorage } from "@/src/device/storage/node";
import type { Library } from "@/src/stores/library";
import { requireLibrary } from "../require-library";
import { demand, inspectFolder, type OpeningKind, prepareOpening } from "./inspect";
import { type Model, type Operation, perform, predict, type SampleArchive } from "./operations";
import { watchingWrites } from "./watch-writes";

/** Each as SQLite words it, and as the file system does. */
export const FAILURES = {
	"full disk": { sql: "database or disk is full", file: "ENOSPC: no space left on device" },
	"I/O error": { sql: "disk I/O error", file: "EIO: i/o error" },
};
export type Failure = keyof typeof FAILURES;

/** A closed library to start each trial from. */
export interface Template {
	folder: string;
	model: Model;
	/** The one entry that the trials search for. */
	notebookId: string;
	archive: SampleArchive;
}

export function copyOf({ folder }: Template): string {
	const copy = join(folder, "..", "trial");
	rmSync(copy, { recursive: true, force: true });
	cpSync(folder, copy, { recursive: true });
	return copy;
}

/** An operation that says it failed has changed nothing, and one that says it worked is there. */
async function judge(
	template: Template,
	operation: Operation,
	folder: string,
	library: Library,
	storage: Storage,
	failure: Failure,
): Promise<void> {
	const { model, archive } = template;
	const error = await perform(operation, library, storage, archive.path).then(
		() => null,
		(thrown: unknown) => thrown,
	);
	await library.close();
	if (error && failure === "full disk")
		demand(error instanceof NotEnoughStorage, `unexplained: ${error}`);
	await inspectFolder(folder, [error ? model : predict(model, operation, archive)]);
}

/** Fails the `nth` write that is counted, and with a full disk every later one. */
function failing(
	folder: string,
	failure: Failure,
	nth: number,
	count: { writes: number },
): Storage {
	return watchingWrites(nodeStorage(folder), (to) => {
		count.writes++;
		if (failure === "full disk" ? count.writes >= nth : count.writes === nth)
			throw new Error(FAILURES[failure][to]);
	});
}

/** Resolves with the number of writes that the operation tried. */
export async function failWrite(
	template: Template,
	operation: Operation,
	failure: Failure,
	nth: number,
): Promise<number> {
	const folder = copyOf(template);
	const count = { writes: Number.NEGATIVE_INFINITY };
	const storage = failing(folder, failure, nth, count);
	const library = await requireLibrary(storage);
	count.writes = 0;
	await judge(template, operation, folder, library, storage, failure);
	return count.writes;
}

/** The same for an upgrade or a repair, after which the library must open whole at the next try. */
export async function failOpening(
	template: Template,
	kind: OpeningKind,
	failure: Failure,
	nth: number,
): Promise<number> {
	const folder = copyOf(template);
	const model = await prepareOpening(folder, kind);
	const count = { writes: 0 };
	const opening = await openLibrary(failing(folder, failure, nth, count));
	const expected = failure === "full disk" ? "no-space" : "storage-error";
	if (opening.status === "open") await opening.library.close();
	else demand(opening.status === expected, `unexplained: ${opening.cause}`);
	await inspectFolder(folder, [model]);
	return count.writes;
}

/** Here SQLite itself runs out of room, in the middle of a statement, after `pages` more pages. */
export async function fillDatabase(
	template: Template,
	operation: Operation,
	pages: number,
): Promise<void> {
	const folder = copyOf(template);
	const storage = nodeStorage(folder);
	const library = await requireLibrary(storage);
	const [size] = await library.db.all<{ page_count: number }>("PRAGMA page_count");
	await library.db.all(`PRAGMA max_page_count = ${(size?.page_count ?? 0) + pages}`);
	await judge(template, operation, folder, library, storage, "full disk");
}
