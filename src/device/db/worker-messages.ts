import type { SqlValue } from "./contract";

export type WorkerRequest =
	| { call: "connect"; folder: string }
	| { call: "key"; hexKey: string }
	| { call: "all"; sql: string; params: SqlValue[] }
	| { call: "exec"; script: string }
	| { call: "close" };

export type WorkerReply<Result> = { result: Result } | { error: string };

export const IN_USE = "The database is open in another tab";
