import type { Sql } from "@/src/device/db/contract";
import { logAs } from "@/src/logger";
import type { Library } from "../library";

/** Call it before writing a media file. If no block claims the file, the next launch deletes it. */
export function noteLooseFile(sql: Sql, path: string): Promise<void> {
	return sql.run("INSERT OR IGNORE INTO loose_files VALUES (?)", [path]);
}

export async function readLooseFiles(sql: Sql): Promise<string[]> {
	const rows = await sql.all<{ path: string }>("SELECT path FROM loose_files");
	return rows.map(({ path }) => path);
}

/** Never fails: a path that cannot be deleted now stays noted for the next launch. */
export async function deleteLooseFiles({ db, media }: Library, paths: string[]): Promise<void> {
	for (const path of paths) {
		await media
			.remove(path)
			.then(() => db.run("DELETE FROM loose_files WHERE path = ?", [path]))
			.catch(logAs("Delete a loose file"));
	}
}
