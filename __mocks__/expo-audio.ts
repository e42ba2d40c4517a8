import { EventEmitter } from "node:events";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { Platform } from "react-native";
import {
	leaveInCache,
	m4aSeconds,
	readSample,
	silentAac,
	writeSample,
} from "@/src/__tests__/support/sample-media";

export const audio = {
	microphoneAllowed: true,
	allowsRecording: false,
	/** How long the next recording turns out to be. */
	seconds: 3,
	recorder: null as AudioRecorder | null,
	players: new Set<AudioPlayer>(),
};

export const { RecordingPresets } = jest.requireActual("expo-audio/src/RecordingConstants");

export async function requestRecordingPermissionsAsync() {
	return { granted: audio.microphoneAllowed };
}

/** As on iOS, a mode that does not mention recording turns it off. */
export async function setAudioModeAsync({ allowsRecording = false }) {
	audio.allowsRecording = allowsRecording;
}

class AudioRecorder extends EventEmitter {
	uri = "";
	limitSeconds = 0;

	constructor(readonly options: { extension: string; outputFormat: string }) {
		super();
		audio.recorder = this;
	}

	private get isAdts() {
		const { extension, outputFormat } = this.options;
		return Platform.OS === "ios" ? extension === ".aac" : outputFormat === "aac_adts";
	}

	async prepareToRecordAsync() {
		this.uri = leaveInCache("ExpoAudio", this.options.extension.slice(1), Buffer.alloc(0));
	}

	record({ forDuration }: { forDuration: number }) {
		if (!audio.allowsRecording) throw new Error("Recording not allowed on iOS");
		this.limitSeconds = forDuration;
		// An MP4 file does not play until it has been finished.
		if (this.isAdts) writeSample(this.uri, silentAac(audio.seconds));
	}

	/** As iOS does after an interruption. */
	resume() {
		this.limitSeconds = Number.POSITIVE_INFINITY;
	}

	getStatus() {
		return { durationMillis: audio.seconds * 1000 };
	}

	async stop() {
		const seconds = Math.min(audio.seconds, this.limitSeconds);
		writeSample(this.uri, this.isAdts ? silentAac(seconds) : { seconds });
		this.emit("recordingStatusUpdate", { isFinished: true, url: this.uri });
	}

	release() {
		audio.recorder = null;
	}
}

/** As on Android, raw AAC loads and has no length. */
function secondsOf(uri: string) {
	const bytes = readFileSync(fileURLToPath(uri));
	if (bytes[0] === 0xff) return 0;
	return bytes.includes("mvhd") ? m4aSeconds(bytes) : readSample(uri).seconds;
}

class AudioPlayer extends EventEmitter {
	isLoaded = false;
	playing = false;
	timeControlStatus = "paused";
	duration = 0;
	currentTime = 0;

	constructor(uri: string) {
		super();
		audio.players.add(this);
		Promise.resolve(uri)
			.then(secondsOf)
			.then((seconds) => seconds ?? Promise.reject())
			.then(
				(duration) => this.report({ isLoaded: true, duration }),
				() => this.emit("playbackStatusUpdate", { ...this, error: "Source error" }),
			);
	}

	report(change: object) {
		this.emit("playbackStatusUpdate", { didJustFinish: false, ...Object.assign(this, change) });
	}

	play = () => this.report({ playing: true });
	pause = () => this.report({ playing: false });
	seekTo = async (currentTime: number) => this.report({ currentTime });
	remove = () => audio.players.delete(this);
	release = () => this.removeAllListeners();
}

export const AudioModule = { AudioRecorder };

export function createAudioPlayer({ uri }: { uri: string }) {
	return new AudioPlayer(uri);
}
