import type { DatabaseFile, DatabaseKey, SqlValue } from "./contract";

export type WorkerRequest =
	| { call: "connect"; folder: string }
	| { call: "connect-temporary"; image?: Uint8Array }
	| { call: "image" }
	| { call: "key"; key: DatabaseKey }
	| { call: "all"; sql: string; params: SqlValue[] }
	| { call: "exec"; script: string }
	| { call: keyof DatabaseFile }
	| { call: "close" };

export type WorkerReply<Result> = { result: Result } | { error: string };

export const IN_USE = "The database is open in another tab";
export const FAULT = "The browser failed to read or write a file";
export const DAMAGED = "The database's files are damaged";
