import { join } from "node:path";
import { seededRandom } from "@/bench/seeded";
import { nodeStorage } from "@/src/device/storage/node";
import { CHUNK_BYTES } from "@/src/stores/media/sealed-stream";
import { requireLibrary } from "../require-library";
import { contentsOf, fillWithSamples } from "../sample-library";
import { DAMAGE_TRIALS, HARM_NAMES } from "./damage";
import { modelOf, OPENINGS, passes } from "./inspect";
import { type Operation, perform, type SampleArchive } from "./operations";
import {
	FAILURES,
	type Failure,
	failOpening,
	failWrite,
	fillDatabase,
	type Template,
} from "./write-faults";

const OPERATIONS: Operation[] = [
	{ kind: "save", id: "new", seed: 1, size: 30_000 },
	{ kind: "edit", id: "held", seed: 2, size: 60_000 },
	{ kind: "media", id: "held", seed: 3, size: 2.5 * CHUNK_BYTES },
	{ kind: "delete", id: "held", seed: 0, size: 0 },
	{ kind: "purge", id: "", seed: 0, size: 0 },
	{ kind: "import", id: "", seed: 0, size: 0 },
];
const SPARE_PAGES = [0, 1, 2, 4, 8];

type Trial = [label: string, run: () => Promise<unknown>];

async function makeTemplate(folder: string, archive: SampleArchive): Promise<Template> {
	const storage = nodeStorage(folder);
	const library = await requireLibrary(storage);
	const notebookId = await fillWithSamples(library, 3.2 * CHUNK_BYTES);
	await perform({ kind: "save", id: "held", seed: 4, size: 30_000 }, library, storage, "");
	await perform({ kind: "media", id: "held", seed: 5, size: 5000 }, library, storage, "");
	const model = modelOf(await contentsOf(library));
	await library.close();
	return { folder, model, notebookId, archive };
}

/** A first run counts the writes. Then each is failed in each way. */
async function atEachWrite(
	name: string,
	fail: (failure: Failure, nth: number) => Promise<number>,
): Promise<Trial[]> {
	const writes = await fail("I/O error", Number.POSITIVE_INFINITY);
	return (Object.keys(FAILURES) as Failure[]).flatMap((failure) =>
		Array.from(
			{ length: writes },
			(_, index): Trial => [
				`${failure} at write ${index + 1} of ${name}`,
				() => fail(failure, index + 1),
			],
		),
	);
}

async function writeTrials(template: Template): Promise<Trial[]> {
	const trials: Trial[] = [];
	for (const kind of OPENINGS) {
		trials.push(
			...(await atEachWrite(kind, (failure, nth) => failOpening(template, kind, failure, nth))),
		);
	}
	for (const operation of OPERATIONS) {
		trials.push(
			...(await atEachWrite(operation.kind, (failure, nth) =>
				failWrite(template, operation, failure, nth),
			)),
		);
		for (const pages of SPARE_PAGES) {
			const label = `${operation.kind} with ${pages} pages to spare`;
			trials.push([label, () => fillDatabase(template, operation, pages)]);
		}
	}
	return trials;
}

function damageTrials(template: Template, rounds: number): Trial[] {
	return Object.entries(DAMAGE_TRIALS).flatMap(([target, damage]) =>
		HARM_NAMES.flatMap((harm) =>
			Array.from(
				{ length: rounds },
				(_, round): Trial => [
					`${target} ${harm}, round ${round}`,
					() => damage(template, harm, seededRandom(round * 7919 + 1)),
				],
			),
		),
	);
}

export interface FaultPlan {
	/** 1 fails every write in turn; 10, every tenth. */
	writeStride: number;
	/** How often each kind of damage is done to each kind of file. */
	damageRounds: number;
}

export async function stressFaults(
	{ writeStride, damageRounds }: FaultPlan,
	workFolder: string,
	archive: SampleArchive,
): Promise<{ faults: number; undetected: number }> {
	const template = await makeTemplate(join(workFolder, "template"), archive);
	const trials = [
		...(await writeTrials(template)).filter((_, index) => index % writeStride === 0),
		...damageTrials(template, damageRounds),
	];
	let undetected = 0;
	for (const [label, run] of trials) if (!(await passes(label, run))) undetected++;
	return { faults: trials.length, undetected };
}
