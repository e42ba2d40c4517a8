import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { excludeFromBackups } from "../files";
import { writePhoneFile } from "../files/handles";
import { files, libraryFolder } from "../files/index";
import { DATABASE_FILE, type Sqlite } from "./contract";
import { type BareConnection, sqlcipherDriver, sqlcipherFileDriver } from "./sqlcipher";

const OPTIONS = {
	// The default clean-up frees FTS5's own statements, and closing then crashes on them.
	finalizeUnusedStatementsBeforeClosing: false,
	// A cached connection would still hold the key of an earlier attempt.
	useNewConnection: true,
};

async function connectIn(directory: Directory): Promise<BareConnection> {
	directory.create({ intermediates: true, idempotent: true });
	const database = await openDatabaseAsync(DATABASE_FILE, OPTIONS, directory.uri);
	return {
		all: (sql, params) => database.getAllAsync(sql, params),
		exec: (script) => database.execAsync(script),
		close: () => database.closeAsync(),
	};
}

export const sqlite: Sqlite = {
	async connect(folder) {
		await excludeFromBackups();
		return sqlcipherFileDriver(files, folder, () => connectIn(libraryFolder(folder)));
	},
	async connectTemporary(image) {
		const directory = new Directory(Paths.cache, "databases", randomUUID());
		const file = new File(directory, DATABASE_FILE);
		if (image) await writePhoneFile(file, (sink) => sink.write(image));
		const driver = sqlcipherDriver(await connectIn(directory));
		return {
			...driver,
			image: () => file.bytes(),
			close: () => driver.close().finally(() => directory.delete()),
		};
	},
};
