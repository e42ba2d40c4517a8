import type { MediaDevices } from "@/src/device/media/contract";
import type { Pickers } from "@/src/device/pickers/contract";
import { BIT_RATE, type Recorder, type Recording } from "@/src/device/recorder/contract";
import { type Library, requireSpace } from "@/src/stores/library";
import type { PlainFile } from "@/src/types/plain-file";
import type { Refusal } from "@/src/types/refusal";
import { createEntry, deleteEntry, getEntry } from "../entries/entries";
import { getSettings, updateSettings } from "../library/settings";
import { consumeFile } from "../media/temporary-files";
import { getBlocks } from "./blocks";
import { addFileBlock, MAX_VOICE_MS, UnplayableAudio } from "./files";

const LONGEST_RECORDING_BYTES = (BIT_RATE / 8) * (MAX_VOICE_MS / 1000);

/** Notes the notebook first, so that the next launch knows where a cut-off recording belongs. */
export async function startRecording(
	library: Library,
	recorder: Recorder,
	entryId: string,
): Promise<Recording | Refusal> {
	await requireSpace(library, LONGEST_RECORDING_BYTES);
	await updateSettings(library, { recordingEntryId: entryId });
	let started: Recording | Refusal | undefined;
	try {
		started = await recorder.start(MAX_VOICE_MS);
		return started;
	} finally {
		if (!started || "refused" in started) await updateSettings(library, { recordingEntryId: null });
	}
}

/**
 * Moves a finished recording into its notebook, and answers false when it does not play.
 * After any other failure the file stays, for another try or the next launch.
 */
export async function saveRecording(
	library: Library,
	devices: MediaDevices,
	entryId: string,
	file: PlainFile,
): Promise<boolean> {
	let plays = true;
	try {
		if (await getEntry(library, entryId)) await addFileBlock(library, devices, entryId, file);
	} catch (error) {
		if (!(error instanceof UnplayableAudio)) throw error;
		plays = false;
	}
	await devices.scratch.discard(file);
	await updateSettings(library, { recordingEntryId: null });
	return plays;
}

/** At launch: deals with a recording that was cut short by the app closing. */
export async function recoverRecordings(
	library: Library,
	devices: MediaDevices,
	recorder: Recorder,
): Promise<"saved" | "lost" | null> {
	const { recordingEntryId } = await getSettings(library);
	let outcome: "saved" | "lost" | null = recordingEntryId ? "lost" : null;
	for (const file of await recorder.leftovers()) {
		const notebook = recordingEntryId ? await getEntry(library, recordingEntryId) : null;
		const entryId =
			notebook?.id ??
			(await createEntry(library, { kind: "notebook", title: "Recovered recording" }));
		try {
			if (await saveRecording(library, devices, entryId, file)) outcome = "saved";
		} finally {
			if (!notebook && (await getBlocks(library, entryId)).length === 0)
				await deleteEntry(library, entryId);
		}
	}
	if (recordingEntryId) await updateSettings(library, { recordingEntryId: null });
	return outcome;
}

/** At launch: keeps a photo that was being taken when Android closed the app. */
export async function recoverPicture(
	library: Library,
	devices: MediaDevices,
	pickers: Pickers,
): Promise<boolean> {
	const file = await pickers.interruptedImage();
	if (!file) return false;
	await consumeFile(devices.scratch, file, async () => {
		const entryId = await createEntry(library, { kind: "notebook", title: "Recovered photo" });
		await addFileBlock(library, devices, entryId, file);
	});
	return true;
}
