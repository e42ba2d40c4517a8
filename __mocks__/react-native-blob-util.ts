import { existsSync } from "node:fs";

/** The paths that iCloud would skip. */
export const excludedFromBackup = new Set<string>();

async function excludeFromBackupKey(path: string) {
	// A path that does not parse as an address reports success and does nothing.
	if (!/^\/[!-~]*$/.test(path)) return;
	const decoded = decodeURIComponent(path).replace(/\/$/, "");
	if (!existsSync(decoded)) throw new Error("The file does not exist");
	excludedFromBackup.add(decoded);
}

export default { ios: { excludeFromBackupKey } };
