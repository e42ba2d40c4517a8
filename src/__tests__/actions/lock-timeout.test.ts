import { mustLockAfter, watchAbsences } from "@/src/actions/lock/timeout";
import { appPresence, whilePrompting } from "@/src/device/app-state";
import { deviceExtras } from "@/src/device/device-extras";
import { controlAppState } from "../support/presence";

const sleep = { ms: 0, isCounted: true };
jest
	.spyOn(deviceExtras(), "sinceBoot")
	.mockImplementation(() => performance.now() + (sleep.isCounted ? sleep.ms : 0));

test.each`
	stay                               | byDate  | steady | prompted | timeout | locks
	${"within the timeout"}            | ${59}   | ${59}  | ${false} | ${60}   | ${false}
	${"as long as the timeout"}        | ${60}   | ${60}  | ${false} | ${60}   | ${true}
	${"of no length, on Immediately"}  | ${0}    | ${0}   | ${false} | ${0}    | ${true}
	${"with the phone asleep"}         | ${3600} | ${5}   | ${false} | ${300}  | ${true}
	${"with the clock set back a day"} | ${-9e4} | ${5}   | ${false} | ${300}  | ${true}
	${"with the clock set back a bit"} | ${10}   | ${40}  | ${false} | ${60}   | ${true}
	${"with the clock nudged"}         | ${9}    | ${10}  | ${false} | ${60}   | ${false}
	${"in a picker"}                   | ${200}  | ${200} | ${true}  | ${0}    | ${false}
	${"in a picker that was left"}     | ${300}  | ${300} | ${true}  | ${0}    | ${true}
	${"in a picker, clock set back"}   | ${-60}  | ${20}  | ${true}  | ${0}    | ${true}
`("a stay $stay locks: $locks", ({ byDate, steady, prompted, timeout, locks }) => {
	const absence = { byDateMs: byDate * 1000, steadyMs: steady * 1000, setBackMs: 0, prompted };
	expect(mustLockAfter(absence, timeout)).toBe(locks);
});

test("only the background counts as a stay, and only a prompt that is still open is told apart", async () => {
	jest.useFakeTimers();
	const become = controlAppState();
	const stays = [];
	const stop = watchAbsences(appPresence, () => new Date(), {
		onLeave() {},
		onReturn: (stay) => stays.push(stay),
	});
	function leaveFor(ms, state = "background") {
		become(state);
		jest.advanceTimersByTime(ms);
		become("active");
	}

	leaveFor(1000, "inactive");
	leaveFor(2000);
	await whilePrompting(async () => leaveFor(3000));
	await whilePrompting(async () => {});
	leaveFor(4000);
	await whilePrompting(() => Promise.reject(new Error())).catch(() => {});
	leaveFor(5000);
	// Android answers just before the return. A prompt that the system dismissed ends much earlier.
	for (const laterMs of [100, 7000]) {
		await whilePrompting(async () => become("background"));
		leaveFor(laterMs);
	}
	stop();
	leaveFor(6000);

	expect(stays).toMatchObject([
		{ byDateMs: 2000, steadyMs: 2000, prompted: false },
		{ byDateMs: 3000, steadyMs: 3000, prompted: true },
		{ byDateMs: 4000, steadyMs: 4000, prompted: false },
		{ byDateMs: 5000, steadyMs: 5000, prompted: false },
		{ steadyMs: 100, prompted: true },
		{ steadyMs: 7000, prompted: false },
	]);
});

test.each([
	["a phone, whose clock counts sleep and whose timers do not run", true, 0],
	["a browser, whose timers run on waking and whose clock stood still", false, 3000],
])(
	"after a sleep, setting the date back to just after leaving locks %s",
	(_, isCounted, awakeMs) => {
		jest.useFakeTimers();
		const become = controlAppState();
		const onReturn = jest.fn();
		const stop = watchAbsences(appPresence, () => new Date(), { onLeave() {}, onReturn });
		const leftAt = Date.now();
		Object.assign(sleep, { ms: 0, isCounted });
		become("background");
		sleep.ms = 3_600_000;
		jest.setSystemTime(leftAt + sleep.ms);
		jest.advanceTimersByTime(awakeMs);
		jest.setSystemTime(leftAt + 20_000);
		become("active");
		stop();
		expect(mustLockAfter(onReturn.mock.calls[0][0], 300)).toBe(true);
	},
);
