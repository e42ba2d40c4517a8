import { SecurityLevel, sensor } from "expo-local-authentication";
import fc from "fast-check";
import { getSettings, updateSettings } from "@/src/actions/library/settings";
import { createLockGuard, type LockGuard } from "@/src/actions/lock/lock";
import { biometrics } from "@/src/device/biometrics";
import type { Library } from "@/src/stores/library";
import { openTestLibrary } from "../support/library";

const PIN = "2580";
let library: Library;
let steady = 0;
let guard: LockGuard;

/** A new process: a browser's, whose steady clock starts again, or a phone's. */
function restart(now = 7, countsFromBoot = false) {
	steady = now;
	guard = createLockGuard(library, { steadyNow: () => steady, countsFromBoot }, biometrics);
}

async function failTimes(count) {
	for (let i = 0; i < count; i++) await expect(guard.checkPin("1111")).rejects.toThrow("Wrong PIN");
}

beforeEach(async () => {
	library = await openTestLibrary();
	sensor.reset();
	restart();
	await guard.setPin(PIN, null);
});
afterEach(() => library.close());

describe("the PIN", () => {
	test.each(["123", "123456789", "12a4", "", "1234\n", "١٢٣٤"])("%j is refused", async (pin) => {
		await expect(guard.setPin(pin, PIN)).rejects.toThrow("4 to 8 digits");
		await guard.checkPin(PIN);
	});

	test("is stored as a hash with a new salt each time", async () => {
		const first = (await getSettings(library)).pinHash;
		await guard.setPin(PIN, PIN);
		expect(first).toMatch(/^[0-9a-f]{32}:[0-9a-f]{64}$/);
		expect((await getSettings(library)).pinHash.slice(33)).not.toBe(first.slice(33));
	});

	test("keeps its leading zeros, and a part of it is not enough", async () => {
		await guard.setPin("00001234", PIN);
		await expect(guard.checkPin("1234")).rejects.toThrow("Wrong PIN");
		await expect(guard.checkPin("0000")).rejects.toThrow("Wrong PIN");
		await guard.checkPin("00001234");
	});

	test("is needed to change it and to turn the lock off", async () => {
		await expect(guard.setPin("9999", null)).rejects.toThrow("Wrong PIN");
		await expect(guard.turnOff("9999")).rejects.toThrow("Wrong PIN");
		expect((await getSettings(library)).lockEnabled).toBe(true);
		await guard.turnOff(PIN);
		expect(await getSettings(library)).toMatchObject({ lockEnabled: false, pinHash: null });
	});
});

describe("wrong PINs", () => {
	test("block even the right one for 30 s after the fifth, doubling from then on", async () => {
		await failTimes(4);
		expect(await guard.waitMs()).toBe(0);
		for (const wait of [30_000, 60_000, 120_000]) {
			await failTimes(1);
			expect(await guard.waitMs()).toBe(wait);
			steady += wait - 1;
			await expect(guard.checkPin(PIN)).rejects.toThrow("Too many");
			steady += 1;
		}
		await guard.checkPin(PIN);
		await failTimes(4);
		expect(await guard.waitMs()).toBe(0);
	});

	test("share one count wherever they are typed, also all at once", async () => {
		const tries = await Promise.allSettled([
			guard.checkPin("1111"),
			guard.turnOff("2222"),
			guard.setPin("9999", "3333"),
			guard.checkPin("4444"),
			guard.turnOff("5555"),
			guard.checkPin(PIN),
		]);
		expect(tries.map(({ status }) => status)).not.toContain("fulfilled");
		expect(await guard.waitMs()).toBe(30_000);
	});

	test("are counted across restarts, and the wait goes on where it stood", async () => {
		await failTimes(3);
		restart();
		await failTimes(2);
		steady += 12_000;
		expect(await guard.waitMs()).toBe(18_000);
		restart();
		library.now = () => new Date("2099-01-01");
		expect(await guard.waitMs()).toBe(18_000);
		steady += 18_000;
		expect(await guard.waitMs()).toBe(0);
		restart();
		await guard.checkPin(PIN);
	});

	test.each`
		after                         | phone    | uptime     | left
		${"40 s with the app closed"} | ${true}  | ${140_000} | ${0}
		${"12 s with the app closed"} | ${true}  | ${112_000} | ${18_000}
		${"a reboot 10 s ago"}        | ${true}  | ${10_000}  | ${20_000}
		${"a reboot 50 s ago"}        | ${true}  | ${50_000}  | ${0}
		${"a change to an older tab"} | ${false} | ${900_000} | ${30_000}
	`("leave a wait of $left ms after $after, whatever the date", async ({ phone, uptime, left }) => {
		restart(100_000, phone);
		await failTimes(5);
		library.now = () => new Date("2099-01-01");
		for (const _ of ["start", "start again"]) {
			restart(uptime, phone);
			expect(await guard.waitMs()).toBe(left);
		}
	});

	test("never wait less than the time that has really passed, through any kills and reboots", () =>
		fc.assert(
			fc.asyncProperty(fc.array(fc.tuple(fc.nat(9000), fc.boolean())), async (stays) => {
				await updateSettings(library, { failedPinCount: 4, lockoutRemainingMs: 0 });
				restart(4000, true);
				await failTimes(1);
				let due = 30_000;
				for (const [ms, rebooted] of stays) {
					due -= ms;
					restart(rebooted ? ms : steady + ms, true);
					expect(await guard.waitMs()).toBeGreaterThanOrEqual(due);
				}
			}),
			{ seed: 1, numRuns: 40 },
		));

	test("get no answer while the count cannot be stored", async () => {
		jest.spyOn(library.db, "transaction").mockRejectedValue(new Error("disk full"));
		await expect(guard.checkPin("1111")).rejects.toThrow("disk full");
		await expect(guard.checkPin(PIN)).rejects.toThrow("disk full");
	});
});

describe("biometrics", () => {
	beforeEach(async () => {
		sensor.level = SecurityLevel.BIOMETRIC_STRONG;
		await updateSettings(library, { biometricEnabled: true });
	});

	test("give way to the PIN after three failed prompts, restart or not", async () => {
		for (let i = 0; i < 3; i++) expect(await guard.checkBiometrics()).toBe(false);
		restart();
		sensor.matches = true;
		expect(await guard.checkBiometrics()).toBe(false);
		expect(sensor.prompts).toHaveLength(3);
		await guard.checkPin(PIN);
		expect(await guard.checkBiometrics()).toBe(true);
	});

	test.each(["NONE", "SECRET", "BIOMETRIC_WEAK"])("are not offered at level %s", async (level) => {
		sensor.level = SecurityLevel[level];
		expect(await guard.allowsBiometrics()).toBe(false);
	});

	test("do not get round the wait, or the switch in Settings", async () => {
		sensor.matches = true;
		await failTimes(5);
		expect(await guard.checkBiometrics()).toBe(false);
		steady += 30_000;
		expect(await guard.checkBiometrics()).toBe(true);
		await updateSettings(library, { biometricEnabled: false });
		expect(await guard.checkBiometrics()).toBe(false);
	});
});
