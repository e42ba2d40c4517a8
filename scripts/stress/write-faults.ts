import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";
import type { Driver } from "@/src/device/db/contract";
import type { Files } from "@/src/device/files/contract";
import { NotEnoughStorage } from "@/src/device/files/errors";
import { withWholeWrites } from "@/src/device/files/whole-write";
import type { Storage } from "@/src/device/storage/contract";
import { nodeStorage } from "@/src/device/storage/node";
import type { Library } from "@/src/stores/library";
import { requireLibrary } from "../require-library";
import { demand, inspectFolder } from "./inspect";
import { type Model, type Operation, perform, predict, type SampleArchive } from "./operations";

/** Each as SQLite words it, and as the file system does. */
export const FAILURES = {
	"full disk": { sql: "database or disk is full", file: "ENOSPC: no space left on device" },
	"I/O error": { sql: "disk I/O error", file: "EIO: i/o error" },
};
export type Failure = keyof typeof FAILURES;

const WRITING_SQL = /^\s*(INSERT|UPDATE|DELETE|REPLACE|COMMIT)/;

/** Calls `beforeWrite` ahead of every write to the database or a file. It may throw. */
function watchingWrites(storage: Storage, beforeWrite: (to: "sql" | "file") => void): Storage {
	const { files, sqlite } = storage;
	const watched =
		<Args extends unknown[]>(write: (...args: Args) => Promise<void>) =>
		async (...args: Args): Promise<void> => {
			beforeWrite("file");
			await write(...args);
		};
	const watchedFiles: Files = withWholeWrites({
		...files,
		write: (path, fill) => files.write(path, (sink) => fill({ write: watched(sink.write) })),
		move: watched(files.move),
		remove: watched(files.remove),
	});
	async function connect(folder: string): Promise<Driver> {
		const driver = await sqlite.connect(folder);
		const check = async (sql: string): Promise<void> => {
			if (WRITING_SQL.test(sql)) beforeWrite("sql");
		};
		return {
			...driver,
			all: (sql, params) => check(sql).then(() => driver.all(sql, params)),
			exec: (script) => check(script).then(() => driver.exec(script)),
		};
	}
	return { ...storage, files: watchedFiles, sqlite: { ...sqlite, connect } };
}

/** A closed library to start each trial from. */
export interface Template {
	folder: string;
	model: Model;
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

/** Fails the operation's `nth` write, and with a full disk every later one. Resolves with the writes tried. */
export async function failWrite(
	template: Template,
	operation: Operation,
	failure: Failure,
	nth: number,
): Promise<number> {
	const folder = copyOf(template);
	let writes = Number.NEGATIVE_INFINITY;
	const storage = watchingWrites(nodeStorage(folder), (to) => {
		writes++;
		if (failure === "full disk" ? writes >= nth : writes === nth)
			throw new Error(FAILURES[failure][to]);
	});
	const library = await requireLibrary(storage);
	writes = 0;
	await judge(template, operation, folder, library, storage, failure);
	return writes;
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
