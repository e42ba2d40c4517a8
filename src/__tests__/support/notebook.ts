import { readFileSync } from "node:fs";
import { join } from "node:path";
import { disk } from "expo-file-system";
import { createEntry } from "@/src/actions/entries/entries";
import { openTestLibrary } from "./library";
import { freshPhoneStorage } from "./phone";

/** A library on the phone's code path, with one empty notebook. */
export async function openPhoneNotebook() {
	const library = await openTestLibrary(freshPhoneStorage());
	return { library, entryId: await createEntry(library, { kind: "notebook", title: "Trip" }) };
}

export function cachedFiles() {
	return disk.paths().filter((path) => path.startsWith(join(disk.root, "Caches")));
}

export function mediaFiles() {
	return disk.paths().filter((path) => path.includes("/media/"));
}

export function filesHolding(words: string) {
	return disk.paths().filter((path) => readFileSync(path).includes(words));
}

/** Waits for work that runs in the background. */
export async function until(isDone: () => unknown) {
	while (!(await isDone())) await new Promise((resolve) => setTimeout(resolve, 5));
}
