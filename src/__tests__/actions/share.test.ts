import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { disk } from "expo-file-system";
import { sheet } from "expo-sharing";
import { entryFormats, notebookFormats } from "@/src/actions/copy-and-share/entry-formats";
import { textFile } from "@/src/actions/copy-and-share/format";
import { send } from "@/src/actions/copy-and-share/send";
import { createEntry } from "@/src/actions/entries/entries";
import { addBlock } from "@/src/actions/notebook/blocks";
import { addFileBlock } from "@/src/actions/notebook/files";
import { mediaDevices } from "@/src/device/media";
import { scratch } from "@/src/device/scratch";
import { share } from "@/src/device/share";
import type { Library } from "@/src/stores/library";
import { Cancelled } from "@/src/utils/errors";
import { formatDate } from "@/src/utils/format";
import { openTestLibrary } from "../support/library";
import { freshPhoneStorage } from "../support/phone";
import { sampleFile } from "../support/sample-media";

const MB = 1024 * 1024;
const CSV = { verb: "Share", make: (context) => textFile(context, "a,b", "Table.csv", "text/csv") };

let library: Library;
beforeEach(async () => {
	Object.assign(sheet, { available: true, files: [] });
	library = await openTestLibrary(freshPhoneStorage());
});
afterEach(() => library.close());

const context = (job = {}) => ({ library, devices: { ...mediaDevices, share }, job });
const temporaryFiles = () => disk.paths().filter((path) => path.includes("Caches"));

async function storePdf(size: number) {
	const entryId = await createEntry(library, { kind: "notebook", title: "Scans" });
	const hash = createHash("sha256");
	async function read(offset: number, length: number) {
		const bytes = new Uint8Array(length).fill(offset / MB);
		hash.update(bytes);
		return bytes;
	}
	const fields = { type: "pdf", fileName: "Atlas.pdf", mimeType: "application/pdf" };
	const block = await addBlock(library, entryId, fields, {
		source: { size, read },
		extension: "pdf",
	});
	return { format: notebookFormats(block)[1], digest: hash.digest("hex") };
}

describe("a shared file", () => {
	test("outlives the sheet and a sweep, and is deleted five minutes later", async () => {
		await send(CSV, context(), () => jest.useFakeTimers());
		await scratch.sweep();
		await jest.advanceTimersByTimeAsync(299_000);
		const wasKept = existsSync(sheet.files[0].path);
		await jest.advanceTimersByTimeAsync(1000);
		jest.useRealTimers();
		expect(wasKept).toBe(true);
		expect(temporaryFiles()).toEqual([]);
	});

	test("is deleted at once when there is no sheet, or the owner cancels", async () => {
		sheet.available = false;
		await expect(send(CSV, context())).rejects.toThrow("not available");
		const { format } = await storePdf(3 * MB);
		for (const when of [0, 1]) {
			const job = new AbortController();
			const onProgress = (done: number) => done >= when && job.abort();
			await expect(send(format, context({ signal: job.signal, onProgress }))).rejects.toThrow(
				Cancelled,
			);
		}
		expect(temporaryFiles()).toEqual([]);
	});

	test("of 100 MB streams, with progress, in under 20 MB of memory", async () => {
		setFlagsFromString("--expose-gc");
		const collectGarbage = runInNewContext("gc");
		function heldBytes() {
			// The second pass waits for the first to hand its buffers back.
			collectGarbage();
			collectGarbage();
			const { heapUsed, arrayBuffers } = process.memoryUsage();
			return heapUsed + arrayBuffers;
		}
		const { format, digest } = await storePdf(100 * MB);
		const held: number[] = [];
		const onProgress = (done: number) =>
			Math.round(done * 100) % 25 === 0 && held.push(heldBytes());

		const before = heldBytes();
		let after: number;
		await send(format, context({ onProgress }), () => {
			after = heldBytes();
			jest.useFakeTimers();
		});
		jest.useRealTimers();
		expect(held).toHaveLength(4);
		expect(Math.max(...held) - before).toBeLessThan(20 * MB);
		// What earlier tests left is freed meanwhile and could hide growth, but not between these two.
		expect(held[3] - after).toBeLessThan(20 * MB);
		expect(createHash("sha256").update(readFileSync(sheet.files[0].path)).digest("hex")).toBe(
			digest,
		);
	});
});

describe("a whole entry", () => {
	const documentOf = async (entryId: string) =>
		(await entryFormats(entryId)[0].make(context())).text;

	test("an answer is its own text", async () => {
		const bodyMd = "Use `x`.\n\n| a |\n|---|\n";
		expect(
			await documentOf(await createEntry(library, { kind: "answer", title: "T", bodyMd })),
		).toBe(bodyMd);
	});

	test.each(["Body.", "# A \\*bold\\* claim\n\nBody."])(
		"an article has its title once, and its source",
		async (bodyMd) => {
			const fields = {
				title: "A *bold* claim",
				byline: "The desk",
				sourceUrl: "https://example.com/a_b",
				bodyMd,
			};
			expect(await documentOf(await createEntry(library, { kind: "article", ...fields }))).toBe(
				"# A \\*bold\\* claim\n\nThe desk\n\nSource: <https://example.com/a_b>\n\nBody.",
			);
		},
	);

	test("a notebook has its blocks in order, and marks a file that could not be read", async () => {
		const id = await createEntry(library, { kind: "notebook", title: "Trip" });
		const addFile = (...file) => addFileBlock(library, mediaDevices, id, sampleFile(...file));
		await addBlock(library, id, { type: "text", text: "```sh\nleft open" });
		await addFile("Pass.png", "image/png", { width: 9, height: 9, text: "# 4" });
		await addFile("Hotel.pdf", "application/pdf", { pages: ["Room 12"] });
		await addFile("Torn.pdf", "application/pdf", { pages: ["Half", null] });
		await addBlock(library, id, { type: "location", lat: 1, lng: -2 });
		const { createdAt } = await addFile("Idea.m4a", "audio/mp4", { seconds: 5 });
		expect((await documentOf(id)).split("\n\n")).toEqual([
			"# Trip",
			"```sh\nleft open\n```",
			"**Image: Pass.png**",
			"\\# 4",
			"**PDF: Hotel.pdf**",
			"Room 12",
			"**PDF: Torn.pdf**",
			"(Its text could not be read.)",
			"1.000000, -2.000000\nhttps://www.openstreetmap.org/?mlat=1.000000&mlon=-2.000000#map=17/1.000000/-2.000000",
			`Idea (0:05, ${formatDate(createdAt)})`,
		]);
	});
});
