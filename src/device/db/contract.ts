export const DATABASE_FILE = "library.db";
export const LOG_SUFFIX = "-wal";
/** Of the file that is being written to take the database's place. */
export const COPY_SUFFIX = "-copy";

export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
	/** Runs one statement with `?` parameters. */
	run(sql: string, params?: SqlValue[]): Promise<void>;
	all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
	/** Runs several statements that have no parameters. */
	exec(script: string): Promise<void>;
}

export type Transact = <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;

/** One keyed connection. All calls wait their turn, so none lands inside another's transaction. */
export interface Db extends Sql {
	/** Commits when `work` resolves and rolls back when it throws. Use only `sql` inside. */
	transaction: Transact;
	/** Holds the connection for `work` without a transaction. Use only `sql` inside. */
	hold<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
	/**
	 * Holds the connection while `fill` writes to `copy`, an empty database under the same key, and
	 * then puts that in the place of `main`. Each `step` is a transaction, and one that meets damage
	 * does not hinder the next. A failure or a kill leaves one of the two files, whole.
	 */
	replaceFile(fill: (step: Transact) => Promise<void>): Promise<void>;
	close(): Promise<void>;
}

/** In hexadecimal. A passphrase is stretched into a key with 256,000 rounds of PBKDF2-SHA512. */
export interface DatabaseKey {
	form: "raw" | "passphrase";
	hex: string;
}

export interface DatabaseFile {
	/** Starts the connection again, not yet keyed. */
	reopen(): Promise<void>;
	/**
	 * The same, on the copy, which takes the file's name. It refuses if closing leaves a log, since
	 * SQLite would apply that to the copy.
	 */
	adoptCopy(): Promise<void>;
	discardCopy(): Promise<void>;
}

/** What each platform supplies: one bare connection, not yet keyed. */
export interface Driver {
	all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
	exec(script: string): Promise<void>;
	/** Keys the connection, and rejects with `CipherMissing` when the engine cannot encrypt. */
	applyKey(key: DatabaseKey): Promise<void>;
	close(): Promise<void>;
	/** Absent from a database that is gone once closed. */
	file?: DatabaseFile;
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
