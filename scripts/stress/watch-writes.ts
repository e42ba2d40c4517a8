import type { Driver } from "@/src/device/db/contract";
import type { Files } from "@/src/device/files/contract";
import { withWholeWrites } from "@/src/device/files/whole-write";
import type { Storage } from "@/src/device/storage/contract";

const WRITING_SQL = /^\s*(CREATE|ALTER|DROP|INSERT|UPDATE|DELETE|REPLACE|COMMIT)/;

/** Calls `beforeWrite` ahead of every write to the database or a file. It may throw. */
export function watchingWrites(
	storage: Storage,
	beforeWrite: (to: "sql" | "file") => void,
): Storage {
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
