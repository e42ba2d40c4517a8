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
