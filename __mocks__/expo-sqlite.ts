import { fileURLToPath } from "node:url";
import type { SqlValue } from "@/src/device/db/contract";
import { nodeDriver } from "@/src/device/db/node";

/** A build made without the `useSQLCipher` option ignores keys and cipher pragmas. */
export const build = { hasCipher: true };

interface OpenOptions {
	finalizeUnusedStatementsBeforeClosing?: boolean;
}

/** Real SQLCipher behind the calls that the app makes. */
export async function openDatabaseAsync(name: string, options: OpenOptions, directory: string) {
	const driver = nodeDriver(`${fileURLToPath(directory)}/${name}`);
	const isIgnored = (sql: string) => !build.hasCipher && /^PRAGMA (key|cipher_)/.test(sql);
	let isKeyProven = false;
	/** The phone's SQLCipher is older than Node's, and has its own words after a damaged page. */
	function reworded(error: Error): never {
		throw isKeyProven && /not a database/.test(error.message) ? new Error("out of memory") : error;
	}
	return {
		async execAsync(script: string) {
			if (!isIgnored(script)) await driver.exec(script).catch(reworded);
		},
		async getAllAsync(sql: string, params: SqlValue[]) {
			// Text crosses into SQLite as a C string.
			const bound = params.map((value) =>
				typeof value === "string" ? value.split("\0")[0] : value,
			);
			const rows = isIgnored(sql) ? [] : await driver.all(sql, bound).catch(reworded);
			isKeyProven ||= sql.includes("sqlite_schema");
			return rows;
		},
		async closeAsync() {
			if (options.finalizeUnusedStatementsBeforeClosing !== false) {
				throw new Error("Segmentation fault: FTS5's statements were freed twice");
			}
			await driver.close();
		},
	};
}
