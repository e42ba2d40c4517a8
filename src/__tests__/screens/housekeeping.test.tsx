import { act, screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import * as maintenance from "@/src/actions/library/maintenance";
import { getBlocks } from "@/src/actions/notebook/blocks";
import { addFileBlock } from "@/src/actions/notebook/files";
import { mediaDevices } from "@/src/device/media";
import { eventually, fill, launch, seen, settle } from "../support/app";
import { filesHolding, openPhoneNotebook } from "../support/notebook";
import { freshPhoneStorage } from "../support/phone";
import { controlAppState } from "../support/presence";
import { sampleFile } from "../support/sample-media";

const INPUTS = {
	"a touch": () => {
		const root = screen.UNSAFE_getByType(GestureHandlerRootView);
		expect(root.props.onStartShouldSetResponderCapture()).toBe(false);
	},
	"typing a search": () => fill("Search", "heron"),
};

test.each(Object.entries(INPUTS))("%s puts off the idle work", async (_, input) => {
	freshPhoneStorage();
	const runs: AbortSignal[] = [];
	const spy = jest.spyOn(maintenance, "maintainLibrary").mockImplementation(async (_, signal) => {
		runs.push(signal);
	});
	launch();
	await seen("Nothing saved yet");
	await eventually(() => expect(runs.at(-1)?.aborted).toBe(false));
	const running = runs.at(-1);

	await input();
	expect(running.aborted).toBe(true);
	await eventually(() => expect(runs.at(-1).aborted).toBe(false));
	await settle();
	screen.unmount();
	spy.mockRestore();
});

test("leaving the app stops the reading of a PDF and deletes its plain copy", async () => {
	const { library, entryId } = await openPhoneNotebook();
	const file = sampleFile("a.pdf", "application/pdf", { pages: ["Cover", "Budget"] });
	await addFileBlock(library, mediaDevices, entryId, file);
	await mediaDevices.scratch.discard(file);
	let finish: (text: string) => void;
	const read = jest.spyOn(mediaDevices.recogniser, "read");
	read.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
	const setAppState = controlAppState();
	launch();
	await eventually(() => expect(read).toHaveBeenCalledTimes(1));
	expect(filesHolding("Budget")).toHaveLength(1);

	act(() => setAppState("background"));
	finish("Cover");
	await eventually(() => expect(filesHolding("Budget")).toEqual([]));
	expect((await getBlocks(library, entryId))[0].ocrText).toBeNull();

	act(() => setAppState("active"));
	await seen(/Cover.*Budget/);
	expect(read).toHaveBeenCalledTimes(2);
	await settle();
	await library.close();
});
