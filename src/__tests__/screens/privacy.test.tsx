import { readLog } from "@/src/logger";
import "@shopify/flash-list/jestSetup";
import { readFileSync, utimesSync } from "node:fs";
import { inspect } from "node:util";
import { act, screen } from "@testing-library/react-native";
import { disk } from "expo-file-system";
import { keychain } from "expo-secure-store";
import { otherApp } from "expo-share-intent";
import { sheet } from "expo-sharing";
import { engine } from "expo-speech";
import { Platform } from "react-native";
import { eventually, launch, settle } from "../support/app";
import { freshPhoneStorage } from "../support/phone";
import { controlAppState, holdTimers } from "../support/presence";
import { leaveInCache, silentAac } from "../support/sample-media";
import { ADDRESS, PLANTED, takeTour, UNSEARCHED } from "../support/tour";
import { responseOf, TIDE_PAGE } from "../support/web-page";

const WORDS = Object.values({ ...PLANTED, ...UNSEARCHED });
/** What the stand-ins' pictures, PDFs and recordings are made of. */
const MEDIA_SIGNS = ['"height":', '"pages":', '"seconds":', "ftypisom"];
const SIGNS = [...WORDS, ...WORDS.map((word) => word.toLowerCase()), ...MEDIA_SIGNS].flatMap(
	(sign) => [Buffer.from(sign), Buffer.from(sign, "utf16le")],
);
const ARTICLE = TIDE_PAGE.replace(
	"</h1>",
	`</h1><p>The ${PLANTED.article} opens at low water.</p><img src="https://pictures.example/pool.jpg" alt="A pool">`,
);

const isTelling = (bytes: Buffer) => [...SIGNS, silentAac(1)].some((sign) => bytes.includes(sign));

/** The app's files whose name or content gives something away. */
const readableFiles = () =>
	disk
		.paths()
		.filter((path) => !path.includes("/Other apps/"))
		.filter((path) => isTelling(Buffer.concat([Buffer.from(path), readFileSync(path)])));

/** Replaces every way out, and lists what was asked for. */
function watchNetwork() {
	const asked: string[] = [];
	async function fetch(url: string, { method = "GET", headers = {} } = {}) {
		asked.push(`${method} ${url}`);
		if (headers["Cache-Control"] !== "no-store") leaveInCache("http-cache", "1", { text: ARTICLE });
		const { status, body } = responseOf(ARTICLE);
		return { status, body, url, headers: new Map([["content-type", "text/html"]]) };
	}
	const others = ["XMLHttpRequest", "WebSocket"].map((name) => [
		name,
		jest.fn(() => void asked.push(name)),
	]);
	for (const [name, value] of [["fetch", fetch], ...others]) {
		Object.defineProperty(globalThis, name, { value, configurable: true });
	}
	return asked;
}

const hostViews = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === "string");

/** A native view fetches a web address by itself, and expo-image caches on disk unless told not to. */
function expectPrivateViews() {
	for (const { type, props } of hostViews().filter(({ props }) => props.source)) {
		expect(JSON.stringify(props.source)).not.toMatch(/"https?:/);
		if (/ExpoImage/.test(type)) expect(props.cachePolicy).toMatch(/^(none|memory)$/);
	}
}

/** A browser shows a string anywhere, and a phone only inside a Text. */
function expectNoBareStrings() {
	const bare = hostViews()
		.filter(({ type }) => !/Text|TSpan/.test(type))
		.flatMap(({ children }) => children.filter((child) => typeof child === "string"));
	expect(bare).toEqual([]);
}

afterEach(async () => {
	await settle();
	jest.restoreAllMocks();
});

test.each(["ios", "android"])(
	"on %s, a tour of every feature leaves nothing readable and makes one GET",
	async (platform) => {
		jest.replaceProperty(Platform, "OS", platform);
		freshPhoneStorage();
		otherApp.reset();
		engine.reset();
		sheet.files = [];
		const become = controlAppState();
		const asked = watchNetwork();
		const letMinutesPass = holdTimers(121_000);
		const logs = ["log", "info", "warn", "error", "debug"].map((name) => jest.spyOn(console, name));
		const visited = new Map<string, string[]>();
		async function whileAway(work: () => void) {
			await act(async () => become("background"));
			await act(async () => work());
			await act(async () => become("active"));
		}

		become("active");
		launch();
		await takeTour({
			whileAway,
			visit(name) {
				expectPrivateViews();
				expectNoBareStrings();
				visited.set(name, readableFiles());
			},
		});
		// The search for plaintext does find it, while a viewer has it open.
		expect(visited.get("notebook")).not.toEqual([]);

		// With no sweep yet, all that is left is what another app may still be reading.
		const copied = disk.paths().filter((path) => path.includes("/.clipboard/"));
		const lent = [...sheet.files.slice(0, -1).map(({ path }) => path), ...copied];
		await eventually(() => expect(readableFiles().sort()).toEqual(lent.sort()));

		await letMinutesPass();
		expect(readableFiles()).toEqual(copied);
		for (const path of copied) utimesSync(path, 0, 0);
		await whileAway(() => undefined);
		expect(screen.getByText("Library locked")).toBeVisible();
		await eventually(() => expect(readableFiles()).toEqual([]));

		expect(asked).toEqual([`GET ${ADDRESS}`]);
		expect(otherApp.isStored()).toBe(false);
		const elsewhere = [keychain.items, readLog(), ...logs.flatMap((log) => log.mock.calls)];
		const written = elsewhere.map((item) => inspect(item, { depth: 8, maxStringLength: null }));
		expect(written.filter((text) => isTelling(Buffer.from(text)))).toEqual([]);
	},
	600_000,
);
