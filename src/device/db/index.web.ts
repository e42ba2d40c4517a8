import type { Sqlite } from "./contract";
import { CipherMissing, DatabaseInUse } from "./errors";
import { IN_USE, type WorkerReply, type WorkerRequest } from "./worker-messages";

type Ask = <Result>(request: WorkerRequest) => Promise<Result>;

/** One request is under way at a time, since the connection's queue sees to that. */
function askerOf(worker: Worker): Ask {
	return <Result>(request: WorkerRequest) =>
		new Promise<Result>((resolve, reject) => {
			worker.onerror = () => reject(new Error("The database worker failed"));
			worker.onmessage = ({ data }: MessageEvent<WorkerReply<Result>>) => {
				if ("result" in data) resolve(data.result);
				else reject(data.error === IN_USE ? new DatabaseInUse() : new Error(data.error));
			};
			worker.postMessage(request);
		});
}

export const sqlite: Sqlite = {
	async connect(folder) {
		const worker = new Worker("/workers/sqlite.js?sqlite3.dir=/vendor/sqlite");
		const ask = askerOf(worker);
		await ask({ call: "connect", folder }).catch((error: unknown) => {
			worker.terminate();
			throw error;
		});
		return {
			async applyKey(hexKey) {
				if (!(await ask<boolean>({ call: "key", hexKey }))) throw new CipherMissing();
			},
			all: (sql, params) => ask({ call: "all", sql, params }),
			exec: (script) => ask({ call: "exec", script }),
			close: () => ask<void>({ call: "close" }).finally(() => worker.terminate()),
		};
	},
};
