import { once } from "node:events";
import { writeSync } from "node:fs";
import { Worker } from "node:worker_threads";
import { maintainOnLeaving } from "@/src/actions/library/maintenance";
import { nodeStorage } from "@/src/device/storage/node";
import { requireLibrary } from "../require-library";
import { type Operation, perform } from "./operations";
import { watchingWrites } from "./watch-writes";

/** The process is killed `delayMs` into the last operation, or with none, after opening first writes. */
export interface Orders {
	folder: string;
	archivePath: string;
	operations: Operation[];
	delayMs: number;
}

/** A thread of its own, so that the signal also lands in the middle of a native call. */
const KILLER = `
	const { armed, delayMs } = require("node:worker_threads").workerData;
	require("node:worker_threads").parentPort.postMessage("ready");
	Atomics.wait(armed, 0, 0);
	Atomics.wait(armed, 0, 1, delayMs);
	process.kill(process.pid, "SIGKILL");`;

/** Prints one line for each acknowledged step, the opening included: the milliseconds since arming. */
async function run({ folder, archivePath, operations, delayMs }: Orders): Promise<void> {
	const armed = new Int32Array(new SharedArrayBuffer(4));
	await once(new Worker(KILLER, { eval: true, workerData: { armed, delayMs } }), "message");
	let armedAt = 0;
	function arm(): void {
		if (armedAt) return;
		armedAt = performance.now();
		Atomics.store(armed, 0, 1);
		Atomics.notify(armed, 0);
	}
	const acknowledge = (): number => writeSync(1, `${performance.now() - armedAt}\n`);

	const real = nodeStorage(folder);
	const storage = operations.length === 0 ? watchingWrites(real, arm) : real;
	const library = await requireLibrary(storage);
	// A migration ends with a merge of the new index and a rewrite of the file.
	if (operations.length === 0) await maintainOnLeaving(library);
	acknowledge();
	for (const operation of operations) {
		const isLast = operation === operations.at(-1);
		// An import writes nothing while it derives its key, so it is armed by its first progress.
		if (isLast && operation.kind !== "import") arm();
		await perform(operation, library, storage, archivePath, isLast ? { onProgress: arm } : {});
		acknowledge();
	}
	process.kill(process.pid, "SIGKILL");
}

void run(JSON.parse(process.argv[2] ?? ""));
