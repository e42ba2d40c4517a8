import type { Driver } from "./contract";
import { CipherMissing } from "./errors";

/** Completes a driver for SQLCipher itself, which the phone and Node both run. */
export function sqlcipherDriver(connection: Omit<Driver, "applyKey">): Driver {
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
