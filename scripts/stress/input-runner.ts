import { writeSync } from "node:fs";
import { nodeStorage } from "@/src/device/storage/node";
import { requireLibrary } from "../require-library";
import { inputFor } from "./input-samples";
import { tryInput } from "./input-trials";

/** Tries the inputs numbered `from` up to `to`, printing each number first. It dies of a crash. */
async function run(from: number, to: number): Promise<void> {
	const library = await requireLibrary(nodeStorage());
	for (let serial = from; serial < to; serial++) {
		writeSync(1, `${serial}\n`);
		await tryInput(inputFor(serial), library);
	}
	await library.close();
}

void run(Number(process.argv[2]), Number(process.argv[3]));
