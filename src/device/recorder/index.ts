import {
	AudioModule,
	type AudioRecorder,
	RecordingPresets,
	requestRecordingPermissionsAsync,
	setAudioModeAsync,
} from "expo-audio";
import { Directory, Paths } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import type { PlainFile } from "@/src/types/plain-file";
import { whilePrompting } from "../app-state";
import { BIT_RATE, RECORDING_NAME, type Recorder } from "./contract";

const FOLDERS = ["Audio", "ExpoAudio"];
const AWAKE_TAG = "recording";
const LIMIT_CHECK_MS = 1000;

/**
 * Mono AAC as ADTS, which plays up to any cut. iOS takes the format from the extension.
 * The native constructor takes the platform's options at the top level.
 */
function createRecorder(): AudioRecorder {
	const { ios, android, web: _web, ...common } = RecordingPresets.HIGH_QUALITY;
	const own = Platform.OS === "ios" ? ios : { ...android, outputFormat: "aac_adts" };
	return new AudioModule.AudioRecorder({
		...common,
		...own,
		extension: ".aac",
		numberOfChannels: 1,
		bitRate: BIT_RATE,
	});
}

function recordedFile(uri: string): PlainFile {
	return { uri, name: `${RECORDING_NAME}.aac`, mimeType: "audio/aac" };
}

let runningUri: string | null = null;

async function cleanUp(native: AudioRecorder): Promise<void> {
	runningUri = null;
	native.release();
	await Promise.allSettled([
		deactivateKeepAwake(AWAKE_TAG),
		setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }),
	]);
}

export const recorder: Recorder = {
	async start(limitMs) {
		const { granted } = await whilePrompting(requestRecordingPermissionsAsync);
		if (!granted) return { refused: "microphone" };
		await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
		const native = createRecorder();
		try {
			await native.prepareToRecordAsync();
			// A sleeping screen sends the app to the background, which pauses the recording.
			await activateKeepAwakeAsync(AWAKE_TAG);
			native.record({ forDuration: limitMs / 1000 });
		} catch (error) {
			await cleanUp(native);
			throw error;
		}

		runningUri = native.uri;
		const file = recordedFile(native.uri ?? "");
		let running = true;
		let elapsed = 0;
		let end = (): void => {};
		const ended = new Promise<void>((resolve) => {
			end = () => {
				running = false;
				resolve();
			};
		});
		native.addListener("recordingStatusUpdate", ({ isFinished }) => isFinished && end());
		function elapsedMs(): number {
			if (running) elapsed = Math.max(elapsed, native.getStatus().durationMillis);
			return elapsed;
		}
		function stop(): void {
			if (running) native.stop().then(end, end);
		}
		// After a call or a spell in the background, iOS records on without the limit.
		const watch = setInterval(() => elapsedMs() >= limitMs && stop(), LIMIT_CHECK_MS);
		void ended.then(() => clearInterval(watch));
		return { elapsedMs, stop, finished: ended.then(() => cleanUp(native)).then(() => file) };
	},

	leftovers: async () =>
		FOLDERS.map((name) => new Directory(Paths.cache, name))
			.flatMap((folder) => (folder.exists ? folder.list() : []))
			.filter(({ uri }) => uri !== runningUri)
			.map(({ uri }) => recordedFile(uri)),
};
