import fc from "fast-check";
import { remuxToM4a } from "@/src/actions/notebook/remux";
import { bytesSource } from "@/src/device/files/bytes";
import { FRAME_SECONDS, m4aSeconds, silentAac } from "../support/sample-media";

const AAC = silentAac(64);
const FRAME_BYTES = silentAac(FRAME_SECONDS).length;
const remux = (bytes, signal?) => remuxToM4a(bytesSource(Uint8Array.from(bytes)), signal);

test("a recording that is cut at any byte keeps each whole frame", () =>
	fc.assert(
		fc.asyncProperty(fc.integer({ min: 3 * FRAME_BYTES, max: AAC.length }), async (size) => {
			const m4a = Buffer.from(await remux(AAC.subarray(0, size)));
			expect(m4aSeconds(m4a)).toBeCloseTo(Math.floor(size / FRAME_BYTES) * FRAME_SECONDS);
		}),
		{ seed: 1, numRuns: 40 },
	));

test("a tag before the sound, and the zeros that a power cut leaves after it, are passed over", async () => {
	const tag = Buffer.concat([Buffer.from("ID3\x04\0\0\0\0\0\x20"), Buffer.alloc(32)]);
	const m4a = await remux(Buffer.concat([tag, AAC, Buffer.alloc(4096)]));
	expect(m4aSeconds(Buffer.from(m4a))).toBe(64);
});

test("an M4A file that is only named .aac keeps its bytes", async () => {
	const m4a = await remux(AAC);
	expect(await remux(m4a)).toEqual(m4a);
});

test.each([
	["nothing", Buffer.alloc(0)],
	["text", Buffer.from("Not a sound. ".repeat(99))],
	[
		"a second part at another sample rate",
		Buffer.concat([AAC, silentAac(600).map((byte) => (byte === 0x6c ? 0x50 : byte))]),
	],
])("a file that holds %s is left as it is", async (_, bytes) => {
	expect(await remux(bytes)).toBeNull();
});

test("Cancel stops the work", async () => {
	const cancel = new AbortController();
	const remuxing = remux(AAC, cancel.signal);
	cancel.abort();
	await expect(remuxing).rejects.toThrow();
});
