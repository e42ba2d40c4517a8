import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Database } from "@signalapp/sqlcipher";
import { diskFiles } from "../files/node";
import { DATABASE_FILE, type Driver, type Sqlite, type SqlValue } from "./contract";
import { type BareConnection, sqlcipherDriver, sqlcipherFileDriver } from "./sqlcipher";

function connectTo(path: string): BareConnection {
	const database = new Database(path);
	// Damage is reported by the failing call, and need not be printed as well.
	database.exec("PRAGMA cipher_log_level = NONE");
	return {
		async all<Row>(sql: string, params: SqlValue[]) {
			const statement = database.prepare(sql);
			try {
				return statement.all(params as Parameters<typeof statement.all>[0]) as Row[];
			} finally {
				statement.close();
			}
		},
		exec: async (script) => database.exec(script),
		close: async () => database.close(),
	};
}

export function nodeDriver(path: string): Driver {
	return sqlcipherDriver(connectTo(path));
}

/** Databases under `root`, or without it in memory, where they last until closed. */
export function nodeSqlite(root?: string): Sqlite {
	return {
		async connect(folder) {
			if (!root) return nodeDriver(":memory:");
			mkdirSync(join(root, folder), { recursive: true });
			const path = join(root, folder, DATABASE_FILE);
			return sqlcipherFileDriver(diskFiles(root), folder, async () => connectTo(path));
		},
		async connectTemporary(image) {
			const folder = mkdtempSync(join(tmpdir(), "database-"));
			const path = join(folder, DATABASE_FILE);
			if (image) writeFileSync(path, image);
			const driver = nodeDriver(path);
			return {
				...driver,
				image: async () => readFileSync(path),
				close: () => driver.close().finally(() => rmSync(folder, { recursive: true })),
			};
		},
	};
}
