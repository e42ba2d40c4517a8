import type { PlainFile } from "@/src/types/plain-file";
import { OwnerError } from "@/src/utils/errors";
import { whilePrompting } from "../app-state";
import { BIT_RATE, RECORDING_NAME, type Recorder } from "./contract";

async function openMicrophone(): Promise<MediaStream | null> {
	try {
		return await whilePrompting(() => navigator.mediaDevices.getUserMedia({ audio: true }));
	} catch (error) {
		if (error instanceof DOMException && error.name === "NotAllowedError") return null;
		throw new OwnerError("No microphone is available");
	}
}

function recordedFile(audio: Blob): PlainFile {
	const [mimeType = ""] = audio.type.split(";");
	const extension = mimeType === "audio/mp4" ? "m4a" : mimeType.replace("audio/", "");
	return { uri: URL.createObjectURL(audio), name: `${RECORDING_NAME}.${extension}`, mimeType };
}

/** The browser holds a recording in memory, so it asks before the tab is closed on one. */
function warnOnClose(event: BeforeUnloadEvent): void {
	event.preventDefault();
}

export const recorder: Recorder = {
	async start(limitMs) {
		const stream = await openMicrophone();
		if (!stream) return { refused: "microphone" };
		const media = new MediaRecorder(stream, { audioBitsPerSecond: BIT_RATE });
		const stop = (): void => media.stop();
		const limit = setTimeout(stop, limitMs);
		const startedAt = performance.now();
		window.addEventListener("beforeunload", warnOnClose);
		media.start();
		const finished = new Promise<PlainFile>((resolve) => {
			media.ondataavailable = ({ data }) => {
				clearTimeout(limit);
				window.removeEventListener("beforeunload", warnOnClose);
				for (const track of stream.getTracks()) track.stop();
				resolve(recordedFile(data));
			};
		});
		return { elapsedMs: () => performance.now() - startedAt, stop, finished };
	},

	leftovers: async () => [],
};
