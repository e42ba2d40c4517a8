import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { audio } from "expo-audio";
import { awakeFor } from "expo-keep-awake";
import { recorder } from "@/src/device/recorder";
import { silentAac } from "../support/sample-media";

test("a recording that was interrupted still ends at its limit", async () => {
	jest.useFakeTimers();
	const recording = await recorder.start(60_000);
	audio.recorder.resume();
	for (const seconds of [59, 60, 61]) {
		audio.seconds = seconds;
		await jest.advanceTimersByTimeAsync(1000);
	}
	expect([audio.recorder, awakeFor.size, jest.getTimerCount()]).toEqual([null, 0, 0]);
	expect(readFileSync(fileURLToPath((await recording.finished).uri))).toEqual(silentAac(60));
});
