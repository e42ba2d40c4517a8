import type { Locator } from "@/src/device/location/contract";
import type { MediaDevices } from "@/src/device/media/contract";
import type { ImageOrigin, Pickers } from "@/src/device/pickers/contract";
import type { Recorder, Recording } from "@/src/device/recorder/contract";
import type { Library } from "@/src/stores/library";
import type { PlainFile } from "@/src/types/plain-file";
import type { Permission, Refusal } from "@/src/types/refusal";
import type { Coordinates } from "@/src/utils/coordinates";
import { Cancelled, reportFailure, stopIfCancelled } from "@/src/utils/errors";
import { createSignal, type Signal } from "@/src/utils/signal";
import { consumeFile } from "../media/temporary-files";
import type { NotebookEditor } from "./editor";
import { addFileBlock } from "./files";
import { addLocationBlock, addTextBlock } from "./notebook";
import { inSilence } from "./playback";
import { saveRecording, startRecording } from "./recording";

export interface AddingDevices extends MediaDevices {
	pickers: Pickers;
	locator: Locator;
	recorder: Recorder;
}

export type Adding =
	| { step: "idle" }
	| { step: "working"; label: string; share?: number; cancel?: () => void }
	| { step: "recording"; recording: Recording }
	| { step: "placing"; afterNoFix: boolean }
	| { step: "refused"; permission: Permission }
	| { step: "failed"; message: string; retry?: () => void };

/** Whether a recording or pin is held only by the offer to try saving it again. */
export function awaitsRetry(adding: Adding): boolean {
	return adding.step === "failed" && adding.retry !== undefined;
}

/** The "+" of a notebook page. No call rejects: each outcome is a step in `state`. */
export interface BlockAdder {
	state: Signal<Adding>;
	text(onAdded: (blockId: string) => void): Promise<void>;
	image(origin: ImageOrigin): Promise<void>;
	pdf(): Promise<void>;
	currentLocation(): Promise<void>;
	askForPin(): void;
	pin(place: Coordinates): Promise<void>;
	voice(): Promise<void>;
	dismiss(): void;
	/** Out of sight, a recording is stopped and saved. A file that is being stored is finished. */
	setInSight(inSight: boolean): void;
}

const IDLE: Adding = { step: "idle" };

export function createBlockAdder(
	library: Library,
	devices: AddingDevices,
	{ entryId, write }: NotebookEditor,
): BlockAdder {
	const { pickers, locator, recorder, scratch } = devices;
	const state = createSignal<Adding>(IDLE);
	let hasLeft = false;

	/** Shows the step that `work` ends on. After Cancel, a later attempt may own the state. */
	async function attempt(
		work: (stopper: AbortController) => Promise<Adding | Refusal | undefined>,
		retry?: () => void,
	): Promise<void> {
		const stopper = new AbortController();
		stopper.signal.addEventListener("abort", () => state.set(IDLE));
		try {
			const outcome = (await work(stopper)) ?? IDLE;
			stopIfCancelled(stopper.signal);
			state.set("refused" in outcome ? { step: "refused", permission: outcome.refused } : outcome);
		} catch (error) {
			if (stopper.signal.aborted || error instanceof Cancelled) return;
			state.set({
				step: "failed",
				message: reportFailure(error, "This could not be added"),
				retry,
			});
		}
	}

	function addPicked(
		label: string,
		pick: () => Promise<PlainFile | Refusal | null>,
	): Promise<void> {
		return attempt(async (stopper) => {
			const file = await pick();
			if (!file || "refused" in file) return file ?? IDLE;
			const { signal } = stopper;
			const onProgress = (share?: number): void => {
				if (!signal.aborted)
					state.set({ step: "working", label, share, cancel: () => stopper.abort() });
			};
			onProgress();
			await consumeFile(scratch, file, () =>
				write(() => addFileBlock(library, devices, entryId, file, { signal, onProgress })),
			);
		});
	}

	function pin(place: Coordinates): Promise<void> {
		return attempt(
			async () => void (await write(() => addLocationBlock(library, entryId, place))),
			() => pin(place),
		);
	}

	function keepRecording(file: PlainFile): Promise<void> {
		return attempt(
			async () => {
				state.set({ step: "working", label: "Saving recording" });
				const plays = await write(() => saveRecording(library, devices, entryId, file));
				return plays ? IDLE : { step: "failed", message: "Nothing was recorded" };
			},
			() => keepRecording(file),
		);
	}

	async function record(): Promise<Adding | Refusal> {
		const recording = await startRecording(library, recorder, entryId);
		if ("refused" in recording) return recording;
		state.set({ step: "recording", recording });
		if (hasLeft) recording.stop();
		await keepRecording(await recording.finished);
		return state.get();
	}

	return {
		state,
		pin,
		text: (onAdded) =>
			attempt(async () => void onAdded((await write(() => addTextBlock(library, entryId, ""))).id)),
		image: (origin) => addPicked("Adding image", () => pickers.image(origin)),
		pdf: () => addPicked("Adding PDF", pickers.pdf),
		currentLocation: () =>
			attempt(async (stopper) => {
				state.set({
					step: "working",
					label: "Finding your location",
					cancel: () => stopper.abort(),
				});
				const place = await locator.current();
				stopIfCancelled(stopper.signal);
				if (!place) return { step: "placing", afterNoFix: true };
				if ("refused" in place) return place;
				if (!hasLeft) await write(() => addLocationBlock(library, entryId, place));
			}),
		askForPin: () => state.set({ step: "placing", afterNoFix: false }),
		voice: () =>
			attempt(() => {
				state.set({ step: "working", label: "Starting the microphone" });
				return inSilence(() => write(record));
			}),
		dismiss: () => state.set(IDLE),
		setInSight(inSight) {
			hasLeft = !inSight;
			const current = state.get();
			if (hasLeft && current.step === "recording") current.recording.stop();
		},
	};
}
