import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { logAs } from "@/src/logger";
import { excludeFromBackups } from "../files";
import { writePhoneFile } from "../files/handles";
import { libraryFolder } from "../files/index";
import { DATABASE_FILE, type Driver, type Sqlite } from "./contract";
import { sqlcipherDriver } from "./sqlcipher";

const OPTIONS = {
	// The default clean-up frees FTS5's own statements, and closing then crashes on them.
	finalizeUnusedStatementsBeforeClosing: false,
	// A cached connection would still hold the key of an earlier attempt.
	useNewConnection: true,
};

async function connectIn(directory: Directory): Promise<Driver> {
	directory.create({ intermediates: true, idempotent: true });
	const database = await openDatabaseAsync(DATABASE_FILE, OPTIONS, directory.uri);
	// Android has no folder of the usual names for the copy that `VACUUM` makes.
	const cache = decodeURIComponent(Paths.cache.uri.replace("file://", "")).replaceAll("'", "''");
	await database
		.execAsync(`PRAGMA temp_store_directory = '${cache}'`)
		.catch(logAs("Set the temporary folder"));
	return sqlcipherDriver({
		all: (sql, params) => database.getAllAsync(sql, params),
		exec: (script) => database.execAsync(script),
		close: () => database.closeAsync(),
	});
}

export const sqlite: Sqlite = {
	async connect(folder) {
		await excludeFromBackups();
		return connectIn(libraryFolder(folder));
	},
	async connectTemporary(image) {
		const directory = new Directory(Paths.cache, "databases", randomUUID());
		const file = new File(directory, DATABASE_FILE);
		if (image) await writePhoneFile(file, (sink) => sink.write(image));
		const driver = await connectIn(directory);
		return {
			...driver,
			image: () => file.bytes(),
			close: () => driver.close().finally(() => directory.delete()),
		};
	},
};
