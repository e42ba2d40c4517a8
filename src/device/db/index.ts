import { openDatabaseAsync } from "expo-sqlite";
import { excludeFromBackups } from "../files/backups";
import { libraryFolder } from "../files/index";
import { DATABASE_FILE, type Sqlite } from "./contract";
import { sqlcipherDriver } from "./sqlcipher";

const OPTIONS = {
	// The default clean-up frees FTS5's own statements, and closing then crashes on them.
	finalizeUnusedStatementsBeforeClosing: false,
	// A cached connection would still hold the key of an earlier attempt.
	useNewConnection: true,
};

export const sqlite: Sqlite = {
	async connect(folder) {
		await excludeFromBackups();
		const directory = libraryFolder(folder);
		directory.create({ intermediates: true, idempotent: true });
		const database = await openDatabaseAsync(DATABASE_FILE, OPTIONS, directory.uri);
		return sqlcipherDriver({
			all: (sql, params) => database.getAllAsync(sql, params),
			exec: (script) => database.execAsync(script),
			close: () => database.closeAsync(),
		});
	},
};
