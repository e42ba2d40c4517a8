export const DATABASE_FILE = "library.db";

export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
	/** Runs one statement with `?` parameters. */
	run(sql: string, params?: SqlValue[]): Promise<void>;
	all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
	/** Runs several statements that have no parameters. */
	exec(script: string): Promise<void>;
}

/** One keyed connection. All calls wait their turn, so none lands inside another's transaction. */
export interface Db extends Sql {
	/** Commits when `work` resolves and rolls back when it throws. Use only `sql` inside. */
	transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
	/** Holds the connection for `work` without a transaction. Use only `sql` inside. */
	hold<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
	close(): Promise<void>;
}

/** In hexadecimal. A passphrase is stretched into a key with 256,000 rounds of PBKDF2-SHA512. */
export interface DatabaseKey {
	form: "raw" | "passphrase";
	hex: string;
}

/** What each platform supplies: one bare connection, not yet keyed. */
export interface Driver {
	all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
	exec(script: string): Promise<void>;
	/** Keys the connection, and rejects with `CipherMissing` when the engine cannot encrypt. */
	applyKey(key: DatabaseKey): Promise<void>;
	close(): Promise<void>;
}

export interface TemporaryDriver extends Driver {
	/** The bytes of a database that was started empty. */
	image(): Promise<Uint8Array>;
}

export interface Sqlite {
	/** Connects to the database whose files lie in `folder` of `Files`, creating it if need be. */
	connect(folder: string): Promise<Driver>;
	/** A small database that is gone once closed: empty, or a copy of `image`. */
	connectTemporary(image?: Uint8Array): Promise<TemporaryDriver>;
}
