import type { DatabaseFile, Sqlite, TemporaryDriver } from "./contract";
import { CipherMissing, DatabaseDamaged, DatabaseInUse, StorageFault } from "./errors";
import { DAMAGED, FAULT, IN_USE, type WorkerReply, type WorkerRequest } from "./worker-messages";

type Ask = <Result>(request: WorkerRequest) => Promise<Result>;

function errorFor(message: string): Error {
	if (message === IN_USE) return new DatabaseInUse();
	if (message === FAULT) return new StorageFault();
	return message === DAMAGED ? new DatabaseDamaged() : new Error(message);
}

/** One request is under way at a time, since the connection's queue sees to that. */
function askerOf(worker: Worker): Ask {
	return <Result>(request: WorkerRequest) =>
		new Promise<Result>((resolve, reject) => {
			worker.onerror = () => reject(new Error("The database worker failed"));
			worker.onmessage = ({ data }: MessageEvent<WorkerReply<Result>>) => {
				if ("result" in data) resolve(data.result);
				else reject(errorFor(data.error));
			};
			worker.postMessage(request);
		});
}

async function connectWorker(connection: WorkerRequest): Promise<TemporaryDriver> {
	const worker = new Worker("/workers/sqlite.js?sqlite3.dir=/vendor/sqlite");
	const ask = askerOf(worker);
	await ask(connection).catch((error: unknown) => {
		worker.terminate();
		throw error;
	});
	const file: DatabaseFile = {
		reopen: () => ask({ call: "reopen" }),
		adoptCopy: () => ask({ call: "adoptCopy" }),
		discardCopy: () => ask({ call: "discardCopy" }),
	};
	return {
		file: connection.call === "connect" ? file : undefined,
		async applyKey(key) {
			if (!(await ask<boolean>({ call: "key", key }))) throw new CipherMissing();
		},
		all: (sql, params) => ask({ call: "all", sql, params }),
		exec: (script) => ask({ call: "exec", script }),
		image: () => ask({ call: "image" }),
		close: () => ask<void>({ call: "close" }).finally(() => worker.terminate()),
	};
}

export const sqlite: Sqlite = {
	connect: (folder) => connectWorker({ call: "connect", folder }),
	// Posting a view would copy the whole buffer behind it.
	connectTemporary: (image) => connectWorker({ call: "connect-temporary", image: image?.slice() }),
};
