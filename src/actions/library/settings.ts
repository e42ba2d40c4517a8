import type { Library } from "@/src/stores/library";
import { readSettings, writeSettings } from "@/src/stores/settings";
import type { Settings } from "@/src/types/settings";

export function getSettings({ db }: Library): Promise<Settings> {
	return readSettings(db);
}

/** Asks for no free space, since the lock must count wrong PINs on a full phone too. */
export async function updateSettings(library: Library, change: Partial<Settings>): Promise<void> {
	await library.db.transaction((sql) => writeSettings(sql, change));
	library.changes.announce(null);
}
