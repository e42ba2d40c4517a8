import { screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import * as maintenance from "@/src/actions/library/maintenance";
import { eventually, fill, launch, seen, settle } from "../support/app";
import { freshPhoneStorage } from "../support/phone";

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
