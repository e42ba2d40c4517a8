import type { Files } from "../files/contract";
import { COPY_SUFFIX, DATABASE_FILE, type Driver, LOG_SUFFIX } from "./contract";
import { CipherMissing, DatabaseInUse } from "./errors";

/** A copy gets this name once it is whole, and from then on it is the database. */
const FINISHED_SUFFIX = "-new";

export type BareConnection = Pick<Driver, "all" | "exec" | "close">;

/** Completes a driver for SQLCipher itself, which the phone and Node both run. */
export function sqlcipherDriver(connection: BareConnection): Driver {
	return {
		...connection,
		async applyKey({ form, hex }) {
			await connection.exec(form === "raw" ? `PRAGMA key = "x'${hex}'"` : `PRAGMA key = '${hex}'`);
			// Plain SQLite ignores these pragmas, and the provider answers only once a key is set.
			for (const pragma of ["cipher_version", "cipher_provider"]) {
				const rows = await connection.all(`PRAGMA ${pragma}`, []);
				if (rows.length === 0) throw new CipherMissing();
			}
		},
	};
}

/** The same for the database in `folder` of `files`, which `open` connects to. */
export async function sqlcipherFileDriver(
	files: Files,
	folder: string,
	open: () => Promise<BareConnection>,
): Promise<Driver> {
	const path = `${folder}/${DATABASE_FILE}`;
	const copy = path + COPY_SUFFIX;
	const finished = path + FINISHED_SUFFIX;
	const exists = async (wanted: string): Promise<boolean> =>
		(await files.list(folder)).some((file) => file.path === wanted);

	// A phone's move deletes the target first, and Android's may then copy. So while the source is
	// there, the target cannot be trusted.
	if (await exists(finished)) {
		if (await exists(copy)) await files.remove(finished);
		else await files.move(finished, path);
	}
	let connection = await open();
	const driver = sqlcipherDriver({
		all: (sql, params) => connection.all(sql, params),
		exec: (script) => connection.exec(script),
		close: () => connection.close(),
	});

	async function reopen(whileClosed?: () => Promise<void>): Promise<void> {
		await connection.close();
		await whileClosed?.();
		connection = await open();
	}

	async function moveCopy(): Promise<void> {
		if (await exists(path + LOG_SUFFIX)) throw new DatabaseInUse();
		// This also puts the copy's name on disk before the old file is deleted, which SQLite does not.
		await files.move(copy, finished);
		await files.move(finished, path);
	}

	return {
		...driver,
		file: { reopen, adoptCopy: () => reopen(moveCopy), discardCopy: () => files.remove(copy) },
	};
}
