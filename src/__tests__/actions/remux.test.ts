import fc from "fast-check";
import { BufferSource, EncodedPacketSink, Input, MP4 } from "mediabunny";
import { remuxToM4a } from "@/src/actions/notebook/remux";
import { finish } from "@/src/utils/steps";
import { FRAME_SECONDS, m4aSeconds, silentAac } from "../support/sample-media";

const AAC = silentAac(64);
const FRAME_BYTES = silentAac(FRAME_SECONDS).length;
const remux = (bytes) => finish(remuxToM4a(Uint8Array.from(bytes)));

test("a recording that is cut at any byte keeps each whole frame", () =>
	fc.assert(
		fc.property(fc.integer({ min: 3 * FRAME_BYTES, max: AAC.length }), (size) => {
			const m4a = Buffer.from(remux(AAC.subarray(0, size)));
			expect(m4aSeconds(m4a)).toBeCloseTo(Math.floor(size / FRAME_BYTES) * FRAME_SECONDS);
		}),
		{ seed: 1, numRuns: 40 },
	));

test("a tag before the sound, and the zeros that a power cut leaves after it, are passed over", () => {
	const tag = Buffer.concat([Buffer.from("ID3\x04\0\0\0\0\0\x20"), Buffer.alloc(32)]);
	const m4a = remux(Buffer.concat([tag, AAC, Buffer.alloc(65_536)]));
	expect(m4aSeconds(Buffer.from(m4a))).toBe(64);
});

test("an M4A file that is only named .aac keeps its bytes", () => {
	const m4a = remux(AAC);
	expect(remux(m4a)).toEqual(m4a);
});

test.each([
	["nothing", Buffer.alloc(0)],
	["text", Buffer.from("Not a sound. ".repeat(99))],
	[
		"a second part at another sample rate",
		Buffer.concat([AAC, silentAac(600).map((byte) => (byte === 0x6c ? 0x50 : byte))]),
	],
])("a file that holds %s is left as it is", (_, bytes) => {
	expect(remux(bytes)).toBeNull();
});

test("any bytes give a file or null, and never an error", () =>
	fc.assert(
		fc.property(fc.nat(9), fc.uint8Array(), (kept, noise) => {
			const m4a = remux([...AAC.subarray(0, kept), ...noise]);
			expect(m4a === null || m4aSeconds(Buffer.from(m4a)) > 0).toBe(true);
		}),
		{ seed: 1 },
	));

test("another reader finds the format, the length and each frame by its time", async () => {
	const frames = [9, 300, 1, 2500].map((size) => new Uint8Array(size).fill(size));
	// Stereo at 48 kHz, each with a checksum.
	const adts = frames.flatMap((frame) => {
		const length = frame.length + 9;
		const lengthBits = [0x80 | (length >> 11), length >> 3, (length << 5) | 0x1f];
		return [0xff, 0xf0, 0x4c, ...lengthBits, 0xfc, 0, 0, ...frame];
	});
	const input = new Input({ formats: [MP4], source: new BufferSource(remux(adts)) });
	const track = await input.getPrimaryAudioTrack();
	expect(await track.getDecoderConfig()).toMatchObject({
		codec: "mp4a.40.2",
		sampleRate: 48_000,
		numberOfChannels: 2,
	});
	expect(await track.computeDuration()).toBeCloseTo(4096 / 48_000, 5);
	for (const [at, frame] of frames.entries()) {
		const found = await new EncodedPacketSink(track).getPacket((at * 1024 + 1) / 48_000);
		expect(found.data).toEqual(frame);
	}
});
