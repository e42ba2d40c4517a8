import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { seededRandom } from "@/bench/seeded";
import { importArchive } from "@/src/actions/archive/import";
import { createEntry, deleteEntry, reviseEntry } from "@/src/actions/entries/entries";
import { maintainOnLeaving } from "@/src/actions/library/maintenance";
import { addBlock } from "@/src/actions/notebook/blocks";
import { bytesSource } from "@/src/device/files/bytes";
import type { Storage } from "@/src/device/storage/contract";
import type { Library } from "@/src/stores/library";
import { noteDeletion } from "@/src/stores/maintenance";
import type { Job } from "@/src/types/job";
import { sampleBytes } from "../sample-library";

export const PASSPHRASE = "stress";

/** What a library should hold: for each id, the body and the SHA-256 of each file. */
export type Model = Record<string, { body: string; files: string[] }>;

/** An archive on disk, and what it holds. */
export interface SampleArchive {
	path: string;
	model: Model;
}

/** `seed` and `size` give the text or the bytes that it writes. */
export interface Operation {
	kind: "save" | "edit" | "delete" | "purge" | "media" | "import";
	id: string;
	seed: number;
	size: number;
}

function textOf({ seed, size }: Operation): string {
	const random = seededRandom(seed);
	const word = (): string => Math.floor(random() ** 3 * 36 ** 4).toString(36);
	return Array.from({ length: size / 5 }, () => word() + (random() < 0.02 ? ".\n\n" : " ")).join(
		"",
	);
}

export async function perform(
	operation: Operation,
	library: Library,
	storage: Storage,
	archivePath: string,
	job?: Job,
): Promise<unknown> {
	const { id, seed, size } = operation;
	switch (operation.kind) {
		case "save":
			return createEntry(library, { id, kind: "answer", title: id, bodyMd: textOf(operation) });
		case "edit":
			return reviseEntry(library, id, () => ({
				bodyMd: textOf(operation),
				tags: [`t${seed % 3}`],
			}));
		case "delete":
			return deleteEntry(library, id);
		case "purge":
			await noteDeletion(library.db);
			return maintainOnLeaving(library);
		case "media": {
			const source = bytesSource(sampleBytes(seed, size));
			return addBlock(library, id, { type: "pdf" }, { source, extension: "pdf" });
		}
		case "import": {
			const read = async () => bytesSource(readFileSync(archivePath));
			const picked = { ...storage, scratch: { ...storage.scratch, read } };
			return importArchive(
				library,
				picked,
				{ uri: archivePath, name: "", mimeType: "" },
				PASSPHRASE,
				job,
			);
		}
	}
}

/** The same operation on the model, written without the app's code. */
export function predict(model: Model, operation: Operation, archive: SampleArchive): Model {
	const { id, seed, size } = operation;
	const { [id]: entry = { body: "", files: [] }, ...others } = model;
	switch (operation.kind) {
		case "save":
		case "edit":
			return { ...others, [id]: { ...entry, body: textOf(operation) } };
		case "delete":
			return others;
		case "purge":
			return model;
		case "media": {
			const digest = createHash("sha256").update(sampleBytes(seed, size)).digest("hex");
			return { ...others, [id]: { ...entry, files: [...entry.files, digest] } };
		}
		case "import":
			return { ...model, ...archive.model };
	}
}
