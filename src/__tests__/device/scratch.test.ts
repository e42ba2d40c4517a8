import { mkdirSync, utimesSync, writeFileSync } from "node:fs";
import { dirname, join, relative } from "node:path";
import { pathToFileURL } from "node:url";
import { disk } from "expo-file-system";
import fc from "fast-check";
import { scratch } from "@/src/device/scratch";
import { safeFileName } from "@/src/device/scratch/common";

function leave(path: string) {
	const whole = join(disk.root, path);
	mkdirSync(dirname(whole), { recursive: true });
	writeFileSync(whole, "plain");
	return { uri: pathToFileURL(whole).href, name: "", mimeType: "" };
}

const remaining = () =>
	disk
		.paths()
		.map((path) => relative(disk.root, path))
		.sort();

beforeEach(() => {
	jest.useFakeTimers();
	disk.wipe();
});
afterEach(() => jest.useRealTimers());

const NEEDED = [
	"App Group/.com.apple.mobile_container_manager.metadata.plist",
	"App Group/Library/Preferences/group.plist",
	"Caches/.clipboard/just-copied.png",
	"Caches/Audio/recording.m4a",
	"Caches/ExpoAudio/recording.m4a",
	"Caches/ExponentAsset-1f.ttf",
	"Documents/library/media/a/b.jpg",
];
const ARRIVING = [
	"App Group/shared.pdf",
	"Caches/DocumentPicker/picked.pdf",
	"Caches/ImagePicker/photo.jpg",
	"Caches/thumbnail.jpg",
	"tmp/app-Inbox/picked.pdf",
];

test("a sweep takes what libraries left, after a grace for files that may be arriving", async () => {
	const stale = [
		"ImageManipulator/a.jpg",
		"http-cache/page.1",
		"scratch/id/a.pdf",
		".clipboard/old.png",
	];
	for (const path of [...NEEDED, ...ARRIVING, ...stale.map((name) => `Caches/${name}`)])
		leave(path);
	utimesSync(join(disk.root, "Caches/.clipboard/old.png"), 0, 0);
	await scratch.sweep();
	expect(remaining()).toEqual([...NEEDED, ...ARRIVING].sort());
	jest.runAllTimers();
	expect(remaining()).toEqual(NEEDED);
});

test("a share that JavaScript hears of after the launch sweep survives it", async () => {
	leave("App Group/résumé 100%.pdf");
	leave("App Group/again.pdf");
	await scratch.sweep();
	// The share library gives an unescaped path, and iOS puts /private in front.
	const release = scratch.spare({ uri: `file:///private${disk.root}/App Group/résumé 100%.pdf` });
	utimesSync(join(disk.root, "App Group/again.pdf"), 5, 5);
	jest.runAllTimers();
	expect(remaining()).toHaveLength(2);
	release();
	await scratch.sweep();
	jest.runAllTimers();
	expect(remaining()).toEqual([]);
});

test("discarding never deletes outside the temporary folders", async () => {
	const kept = [
		"App Group/Library/a.plist",
		"Caches-not/a.jpg",
		"DCIM/original.jpg",
		"Documents/a",
	];
	for (const path of [...kept, ...ARRIVING]) await scratch.discard(leave(path));
	await scratch.discard({ uri: `file://${disk.root}/Caches/../DCIM/original.jpg` });
	await scratch.discard({ uri: "content://media/external/images/1" });
	expect(remaining()).toEqual(kept);
});

test("any name becomes one that can be written, and keeps its extension", () => {
	expect(safeFileName("Report [final] 2^8.pdf")).toBe("Report (final) 2 8.pdf");
	const hostile = fc.constantFrom("/", "..", "\0", "\u202e", "%2F", "🙂".repeat(70), "\ud83d", " ");
	fc.assert(
		fc.property(fc.array(fc.oneof(hostile, fc.string({ unit: "binary" }))), (parts) => {
			const name = safeFileName(`${parts.join("")}.pdf`);
			expect(name).toMatch(/^[^./\0\u202e][^/\0\u202e]*\.pdf$/);
			expect(name.isWellFormed()).toBe(true);
			expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
		}),
		{ seed: 1 },
	);
});
