import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { act, screen } from "@testing-library/react-native";
import { SecurityLevel, sensor } from "expo-local-authentication";
import { switcher } from "expo-screen-capture";
import { engine } from "expo-speech";
import { AccessibilityInfo, Modal, Platform } from "react-native";
import { showToast } from "@/components/ui/toast";
import { createEntry } from "@/src/actions/entries/entries";
import * as maintenance from "@/src/actions/library/maintenance";
import { updateSettings } from "@/src/actions/library/settings";
import { createLockGuard } from "@/src/actions/lock/lock";
import { appPresence, whilePrompting } from "@/src/device/app-state";
import { biometrics } from "@/src/device/biometrics";
import { deviceExtras } from "@/src/device/device-extras";
import { scratch } from "@/src/device/scratch";
import type { Library } from "@/src/stores/library";
import { enterPin, eventually, fill, launch, seen, settle, tap } from "../support/app";
import { openTestLibrary } from "../support/library";
import { freshPhoneStorage } from "../support/phone";
import { controlAppState } from "../support/presence";

const PIN = "2580";
const SECRET = "A heron nests here.";
const RealDate = Date;

let library: Library;
let entryId = "";
let become: ReturnType<typeof controlAppState>;
let skippedMs = 0;

class SkippingDate extends RealDate {
	constructor(moment = RealDate.now() + skippedMs) {
		super(moment);
	}
}

async function leaveFor(ms: number) {
	await act(async () => become("background"));
	expect(screen.queryAllByText(/heron/)).toEqual([]);
	skippedMs += ms;
	await act(async () => become("active"));
}

async function unlockedAt(location: string) {
	launch(location);
	await enterPin(PIN, "Unlock");
}

describe.each(["ios", "android"])("on %s", (platform) => {
	beforeEach(async () => {
		jest.spyOn(deviceExtras(), "sinceBoot").mockImplementation(() => skippedMs);
		globalThis.Date = SkippingDate;
		skippedMs += 60_000;
		jest.replaceProperty(Platform, "OS", platform);
		become = controlAppState();
		sensor.reset();
		engine.reset();
		library = await openTestLibrary(freshPhoneStorage());
		entryId = await createEntry(library, { kind: "answer", title: "Nest", bodyMd: SECRET });
		await createLockGuard(library, appPresence, biometrics).setPin(PIN, null);
	});

	afterEach(async () => {
		await settle();
		screen.unmount();
		await library.close();
		globalThis.Date = RealDate;
	});

	test("a return during the clean-up shows progress, and the PIN then works", async () => {
		await unlockedAt(`/entry/${entryId}`);
		await seen(/heron/);
		let finish = () => {};
		const rewriting = new Promise((resolve) => (finish = resolve));
		const spy = jest.spyOn(maintenance, "maintainOnLeaving").mockReturnValueOnce(rewriting);
		await leaveFor(3_600_000);
		await seen(/^Clearing deleted text/);
		await act(async () => finish());
		spy.mockRestore();
		expect(screen.queryByText(/^Clearing deleted text/)).toBeNull();
		await enterPin(PIN, "Unlock");
		await seen(/heron/);
	});

	test("a cold start mounts no content, and five wrong PINs earn a wait", async () => {
		launch(`/entry/${entryId}`);
		for (let i = 0; i < 5; i++) await enterPin("1111", "Unlock");
		await seen("Try again in 0:30");
		expect(screen.getByRole("button", { name: "2" })).toBeDisabled();
		expect(JSON.stringify(screen.toJSON())).not.toMatch(/heron|Nest/);
		expect(platform === "ios" ? switcher.blur === 1 : switcher.secure).toBe(true);
		expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(platform === "android" ? 1 : 0);

		skippedMs += 30_000;
		await enterPin(PIN, "Unlock");
		await seen(SECRET);
	});

	test("a message raised behind the lock is spoken and shown only after it", async () => {
		await unlockedAt("/");
		await leaveFor(60_000);
		const message = `Saved on ${platform}`;
		act(() => showToast(message));
		expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(message);
		expect(screen.queryByText(message, { includeHiddenElements: true })).toBeNull();
		await enterPin(PIN, "Unlock");
		await eventually(() =>
			expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message),
		);
	});

	test("the timeout locks and sweeps, and unsaved typing survives", async () => {
		await unlockedAt(`/entry/${entryId}/edit`);
		await fill("Markdown", "Half a thought");
		await leaveFor(30_000);
		expect(screen.getByDisplayValue("Half a thought")).toBeVisible();

		const leftover = await scratch.write("Page.jpg", "image/jpeg", async () => {});
		await leaveFor(60_000);
		await seen("Library locked");
		expect(screen.queryByDisplayValue("Half a thought")).toBeNull();
		expect(existsSync(fileURLToPath(leftover.uri))).toBe(false);
		await enterPin(PIN, "Unlock");
		expect(screen.getByDisplayValue("Half a thought")).toBeVisible();
	});

	test("Immediately locks on any return, but not from the app's own picker", async () => {
		await updateSettings(library, { lockTimeoutSec: 0 });
		await unlockedAt(`/entry/${entryId}`);
		await seen(SECRET);
		await whilePrompting(() => leaveFor(90_000));
		expect(screen.getByText(SECRET)).toBeVisible();
		await leaveFor(0);
		await seen("Library locked");
	});

	test("speech stops under the lock and waits to be played again", async () => {
		await unlockedAt(`/entry/${entryId}`);
		await tap("Listen");
		await eventually(() => expect(engine.queue).toHaveLength(1));
		await leaveFor(60_000);
		expect(engine.queue).toEqual([]);
		await enterPin(PIN, "Unlock");
		expect(engine.queue).toEqual([]);
		await tap("Play");
		expect(engine.asked.map(({ text }) => text)).toEqual([SECRET, SECRET]);
	});

	test("biometrics prompt by themselves, and three failures leave only the PIN", async () => {
		await updateSettings(library, { biometricEnabled: true });
		Object.assign(sensor, { level: SecurityLevel.BIOMETRIC_STRONG, matches: true });
		launch(`/entry/${entryId}`);
		await seen(SECRET);

		sensor.matches = false;
		skippedMs += 5000;
		await leaveFor(60_000);
		for (const prompts of [2, 3]) {
			await eventually(() => expect(sensor.prompts).toHaveLength(prompts));
			await tap("Use face or fingerprint");
		}
		await eventually(() => expect(screen.queryAllByText("Use face or fingerprint").length).toBe(0));
		await enterPin(PIN, "Unlock");
		await seen(SECRET);
	});
});
