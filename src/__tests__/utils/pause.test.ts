import { yieldToScreen } from "@/src/utils/pause";

afterEach(() => jest.useRealTimers());

test("a pause ends while no timer runs, as on Android once the app is left", async () => {
	jest.useFakeTimers();
	await expect(yieldToScreen()).resolves.toBeUndefined();
});

test("each pause gives a turn to the work that was waiting", async () => {
	const order = [];
	for (const slice of [1, 2]) {
		setImmediate(() => order.push("touch"));
		await yieldToScreen();
		order.push(slice);
	}
	expect(order).toEqual(["touch", 1, "touch", 2]);
});
