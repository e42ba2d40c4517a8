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

test("on iOS, where no timer fires until React's queue is empty, a long job lets timers run", async () => {
	let now = 0;
	const clock = jest.spyOn(performance, "now").mockImplementation(() => now);
	globalThis.nativeRuntimeScheduler = {
		unstable_scheduleCallback: (_, task) => Promise.resolve().then(task),
	};
	jest.resetModules();
	const onPhone = require("@/src/utils/pause");
	let hasFired = false;
	setTimeout(() => {
		hasFired = true;
	}, 0);
	for (; now < 200; now += 12) await onPhone.yieldToScreen();
	delete globalThis.nativeRuntimeScheduler;
	clock.mockRestore();
	expect(hasFired).toBe(true);
});
