import { execFileSync } from "node:child_process";
import {
	cpSync,
	existsSync,
	mkdtempSync,
	readdirSync,
	readFileSync,
	rmSync,
	symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { runInNewContext } from "node:vm";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";
import { DomUtils, parseDocument } from "htmlparser2";
import { deviceExtras } from "@/src/device/device-extras";

const project = mkdtempSync(join(tmpdir(), "prebuild-"));
const MANIFEST = "android/app/src/main/AndroidManifest.xml";

function run(script: string, ...args: string[]) {
	return execFileSync(process.execPath, [resolve("node_modules", script), ...args], {
		cwd: project,
		encoding: "utf8",
		stdio: "pipe",
		env: { ...process.env, NODE_ENV: "production", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
	});
}

const read = (path: string) => readFileSync(resolve(project, path), "utf8");

function elements(path: string, tag: string) {
	return DomUtils.getElementsByTagName(tag, parseDocument(read(path), { xmlMode: true }));
}

const attributes = (path: string, tag: string) => elements(path, tag).map((node) => node.attribs);

function plist(path: string) {
	return Object.fromEntries(
		elements(path, "key").map((key) => {
			const value = DomUtils.nextElementSibling(key);
			return [DomUtils.textContent(key), DomUtils.textContent(value).trim() || value.name];
		}),
	);
}

function linked(platform: string) {
	const ask = (command: string) =>
		JSON.parse(run("expo/bin/autolinking", command, "--platform", platform, "--json"));
	return [
		...ask("resolve").modules.map((module) => module.packageName),
		...Object.keys(ask("react-native-config").dependencies),
	];
}

beforeAll(() => {
	for (const name of ["app.json", "package.json", "assets", "modules", "plugins"]) {
		cpSync(name, join(project, name), { recursive: true });
	}
	symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
	run("expo/bin/cli", "prebuild", "--no-install");
});

afterAll(() => rmSync(project, { recursive: true }));

test("both platforms build SQLite with SQLCipher and full-text search", () => {
	for (const option of ["expo.sqlite.useSQLCipher", "expo.sqlite.enableFTS"]) {
		expect(read("android/gradle.properties")).toContain(`${option}=true`);
		expect(JSON.parse(read("ios/Podfile.properties.json"))[option]).toBe("true");
	}
	expect(JSON.parse(read("package.json")).expo.autolinking.ios.buildFromSource).toEqual([
		"expo-sqlite",
	]);
});

test.each(["android", "ios"])("the app's own module is linked on %s", (platform) => {
	expect(linked(platform)).toContain("device-extras");
});

test("Android neither backs the library up nor moves it to a new device", () => {
	expect(attributes(MANIFEST, "application")[0]).toMatchObject({
		"android:allowBackup": "false",
		"android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
	});
});

test("with every linked library's merged in, Android asks only for permissions in use", () => {
	const declared = linked("android")
		.map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
		.filter((path) => existsSync(path))
		.concat(MANIFEST)
		.flatMap((path) => attributes(path, "uses-permission"));
	const names = new Set(declared.map((permission) => permission["android:name"]));
	for (const permission of declared) {
		if (permission["tools:node"] === "remove") names.delete(permission["android:name"]);
	}
	expect([...names].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
		"ACCESS_COARSE_LOCATION",
		"ACCESS_FINE_LOCATION",
		"ACCESS_NETWORK_STATE",
		"CAMERA",
		"DETECT_SCREEN_CAPTURE",
		"INTERNET",
		"MODIFY_AUDIO_SETTINGS",
		"RECORD_AUDIO",
		"USE_BIOMETRIC",
		"USE_FINGERPRINT",
		"VIBRATE",
		"WAKE_LOCK",
		"WRITE_EXTERNAL_STORAGE",
	]);
	expect(declared.at(-1)).toMatchObject({
		"android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
		"android:maxSdkVersion": "28",
	});
});

test("ML Kit's reporting is removed on Android, and the app adds no service of its own", () => {
	const parts = [...attributes(MANIFEST, "service"), ...attributes(MANIFEST, "receiver")];
	expect(parts.map((part) => [part["android:name"].split(".").at(-1), part["tools:node"]])).toEqual(
		[
			["TransportBackendDiscovery", "remove"],
			["JobInfoSchedulerService", "remove"],
			["AlarmManagerSchedulerBroadcastReceiver", "remove"],
		],
	);
});

test("each platform links one text recogniser and no update service", () => {
	const watched = (platform: string) =>
		[...new Set(linked(platform))].filter((name) => /ml-kit|text-extractor|updates$/.test(name));
	expect(watched("android")).toEqual(["@react-native-ml-kit/text-recognition"]);
	expect(watched("ios")).toEqual(["expo-text-extractor"]);
	expect(plist("ios/PrivateLibrary/Supporting/Expo.plist").EXUpdatesEnabled).toBe("false");
	expect(attributes(MANIFEST, "meta-data")).toContainEqual({
		"android:name": "expo.modules.updates.ENABLED",
		"android:value": "false",
	});
});

test("iOS says what each permission is for and runs nothing in the background", () => {
	const info = plist("ios/PrivateLibrary/Info.plist");
	const usage = Object.entries(info).filter(([key]) => key.endsWith("UsageDescription"));
	expect(Object.fromEntries(usage)).toEqual({
		NSCameraUsageDescription: expect.stringContaining("notebook"),
		NSFaceIDUsageDescription: expect.stringContaining("app lock"),
		NSLocationWhenInUseUsageDescription: expect.stringContaining("notebook"),
		NSMicrophoneUsageDescription: expect.stringContaining("voice memos"),
		NSPhotoLibraryUsageDescription: expect.stringContaining("notebook"),
		// A build phase takes it out of release builds.
		NSLocalNetworkUsageDescription: expect.stringContaining("Dev Launcher"),
	});
	expect(read("ios/PrivateLibrary.xcodeproj/project.pbxproj")).toContain(
		"Strip Local Network Keys",
	);
	expect(info).not.toHaveProperty("UIBackgroundModes");
	expect(info).not.toHaveProperty("UIFileSharingEnabled");
	expect(info.NSAllowsArbitraryLoads).toBe("false");
});

test("both share sheets offer the app for text, links and files, one or many", () => {
	const typesFor = (action: string) =>
		elements(MANIFEST, "intent-filter")
			.map((filter) => DomUtils.findAll(() => true, filter.children).map((node) => node.attribs))
			.find(([first]) => first["android:name"] === `android.intent.action.${action}`)
			.flatMap((part) => part["android:mimeType"] ?? []);
	for (const action of ["SEND", "SEND_MULTIPLE"]) {
		expect(typesFor(action)).toEqual(["text/*", "image/*", "audio/*", "application/pdf"]);
	}
	expect(plist("ios/SavetoPrivateLibrary/ShareExtension-Info.plist")).toMatchObject({
		NSExtensionActivationSupportsText: "true",
		NSExtensionActivationSupportsWebURLWithMaxCount: "1",
		NSExtensionActivationSupportsImageWithMaxCount: "50",
		NSExtensionActivationSupportsFileWithMaxCount: "50",
	});
});

test("the app and its iOS share extension meet in one group", () => {
	const group = "com.apple.security.application-groups";
	expect([
		plist("ios/PrivateLibrary/PrivateLibrary.entitlements")[group],
		plist("ios/SavetoPrivateLibrary/ShareExtension.entitlements")[group],
		plist("ios/PrivateLibrary/Info.plist").AppGroupIdentifier,
	]).toEqual(Array(3).fill("group.app.privatelibrary"));
});

test("Safari hands over the page's own address, not its <base>, and none of its text", () => {
	const handed: unknown[] = [];
	const script = read("ios/SavetoPrivateLibrary/ShareExtensionPreprocessor.js");
	runInNewContext(`${script}; ExtensionPreprocessingJS.run({ completionFunction })`, {
		location: { href: "https://example.org/tides" },
		document: { title: "Tides", baseURI: "https://example.org/", querySelectorAll: () => [] },
		completionFunction: (result: unknown) => handed.push(result),
	});
	expect(handed).toEqual([{ baseURI: "https://example.org/tides", meta: "" }]);
});

test("iOS fetches without a disk cache, and a rebuilt Android activity forgets its old share", () => {
	expect(read("ios/PrivateLibrary/AppDelegate.swift")).toMatch(
		/URLSessionConfiguration\.ephemeral[\s\S]+ExpoReactNativeFactory\(/,
	);
	expect(read("android/app/src/main/java/app/privatelibrary/MainActivity.kt")).toMatch(
		/savedInstanceState != null\) intent\.setType\(null\)[\s\S]+super\.onCreate/,
	);
});

test("iOS starts through a scene, without which version 27 stops the app at launch", () => {
	expect(plist("ios/PrivateLibrary/Info.plist").UISceneDelegateClassName).toBe(
		"EXExpoAppSceneDelegate",
	);
	const delegate = read("ios/PrivateLibrary/AppDelegate.swift");
	expect(delegate).toContain("ExpoAppDelegate, ExpoReactNativeFactoryProvider");
	expect(delegate).not.toContain("startReactNative");
});

test("from Android 13, each activity keeps its picture out of the app switcher", () => {
	expect(read("android/app/src/main/java/app/privatelibrary/MainActivity.kt")).toMatch(
		/fun onCreate[^}]+SDK_INT >= 33\) setRecentsScreenshotEnabled\(false\)/,
	);
});

describe("the Kotlin and Swift", () => {
	registerDynamicLanguage({ kotlin, swift });
	const isNative = (path: string) => /\.(kt|swift)$/.test(path);
	const patched = readdirSync("patches")
		.flatMap((name) => readFileSync(`patches/${name}`, "utf8").match(/(?<=^\+\+\+ b\/).+/gm))
		.filter(isNative);

	function treeOf(path: string, source = read(path)) {
		if (path.endsWith(".kt")) return parse("kotlin", source).root();
		// The grammar knows neither word, and the share extension's template has a gap to fill.
		const filled = source.replace("<HIDEVIEW>", "true");
		return parse(
			"swift",
			filled.replace(/\bnonisolated\b(\(unsafe\))?|(?<=\btry[?!]? )await\b/g, ""),
		).root();
	}

	/** The lines where the parser skipped text, or made up a token that is missing. */
	function faultyLines(node): number[] {
		const isFaulty = node.kind() === "ERROR" || (node.isLeaf() && node.text() === "");
		return isFaulty ? [node.range().start.line + 1] : node.children().flatMap(faultyLines);
	}

	test("that the app writes, generates or patches has valid syntax; no types are checked", () => {
		const own = ["modules", "android", "ios"].flatMap((folder) =>
			readdirSync(join(project, folder), { recursive: true }).map((name) => `${folder}/${name}`),
		);
		const paths = [...own.filter(isNative), ...patched];
		for (const name of ["DeviceExtrasModule.kt", "AppDelegate.swift", "SpeechModule.kt"]) {
			expect(paths).toContainEqual(expect.stringContaining(name));
		}
		for (const path of paths) {
			expect([path, faultyLines(treeOf(path))]).toEqual([path, []]);
			const unclosed = read(path).replace(/\}(?=[^}]*$)/, "");
			expect([path, faultyLines(treeOf(path, unclosed))]).not.toEqual([path, []]);
		}
	});

	test("of a patch is built, also where its package ships compiled", () => {
		const { android, ios } = JSON.parse(read("package.json")).expo.autolinking;
		const ignored = patched.filter((path) => {
			const name = path.split("/")[1];
			const [sign, { buildFromSource }] = path.endsWith(".kt")
				? ["local-maven-repo", android]
				: ["spm.config.json", ios];
			return existsSync(`node_modules/${name}/${sign}`) && !buildFromSource.includes(name);
		});
		expect(ignored).toEqual([]);
	});

	test.each([
		"android/src/main/java/expo/modules/deviceextras/DeviceExtrasModule.kt",
		"ios/DeviceExtrasModule.swift",
	])("in %s has the calls of its stand-in", (path) => {
		const calls = read(`modules/device-extras/${path}`).match(/(?<=Function(<\w+>)?\(")\w+/g);
		expect(calls).toEqual(Object.keys(deviceExtras()));
	});

	test("of Android's speech outlives an activity, and uses no voice that needs the network", () => {
		const source = read(
			"node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt",
		);
		expect(source.match(/\w+(?= \{\s+\S+shutdown\(\))/g)).toEqual(["OnDestroy"]);
		expect(source).toMatch(/fun speaksOnDevice.+\s+!voice\.isNetworkConnectionRequired/);
		expect(source.match(/textToSpeech\.voices.+/g)).toEqual(
			Array(2).fill(expect.stringContaining("speaksOnDevice(it)")),
		);
		expect(source).toMatch(/if \(voice == null .+\s+sendEvent\(speakingErrorEvent.+\s+return\n/);
	});

	test.each([
		"android/src/main/java/expo/modules/fetch/ExpoFetchModule.kt",
		"ios/Fetch/ExpoFetchModule.swift",
	])("in %s fails a body that broke off before its first read", (path) => {
		expect(read(`node_modules/expo/${path}`)).toMatch(/throw error\s+\}\s+return.+startStreaming/);
	});
});
