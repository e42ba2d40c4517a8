import fc from "fast-check";
import { sampleBytes } from "@/scripts/sample-library";
import { cipher } from "@/src/device/cipher";
import { bytesSource, collectBytes, joinBytes } from "@/src/device/files/bytes";
import { CHUNK_BYTES, copyBytes, openSealed, writeSealed } from "@/src/stores/media/sealed-stream";

const SEALED_CHUNK = CHUNK_BYTES + 28;
const PLAIN = sampleBytes(1, 3 * CHUNK_BYTES + 40);
const RUNS = { seed: 1, numRuns: 25 };

const keyNamed = async (name) => ({ sealer: await cipher.sealerFor(new Uint8Array(32)), name });
/** Offsets at and around the edges of chunks. */
const nearEdges = (chunk) =>
	fc
		.tuple(fc.nat(3), fc.integer({ min: -30, max: 30 }))
		.map(([n, by]) => Math.max(0, n * chunk + by));

async function seal(...writes) {
	const key = await keyNamed("a");
	return collectBytes((file) =>
		writeSealed(file, key, async (sink) => {
			for (const bytes of writes) await sink.write(bytes);
		}),
	);
}

async function open(sealed, name = "a") {
	return openSealed(bytesSource(sealed), await keyNamed(name), () => {
		throw new Error("damaged");
	});
}

const unseal = (sealed, name?) =>
	collectBytes(async (sink) => copyBytes(await open(sealed, name), sink));

test("any size, written in any two parts, reads back whole and in any range", () => {
	const offset = nearEdges(CHUNK_BYTES);
	return fc.assert(
		fc.asyncProperty(offset, offset, offset, async (size, split, length) => {
			const plain = PLAIN.subarray(0, size);
			const sealed = await seal(plain.subarray(0, split), plain.subarray(split));
			expect(Buffer.compare(await unseal(sealed), plain)).toBe(0);
			const range = await (await open(sealed)).read(split, length);
			expect(Buffer.compare(range, plain.subarray(split, split + length))).toBe(0);
		}),
		{
			...RUNS,
			examples: [
				[0, 0, 0],
				[CHUNK_BYTES, CHUNK_BYTES, 1],
			],
		},
	);
});

test("a cut, a flipped bit, reordered chunks and another file's name are all refused", async () => {
	const sealed = await seal(PLAIN);
	await fc.assert(
		fc.asyncProperty(nearEdges(SEALED_CHUNK), async (at) => {
			await expect(unseal(sealed.subarray(0, at))).rejects.toThrow("damaged");
			const flipped = sealed.slice();
			flipped[at] ^= 1;
			await expect(unseal(flipped)).rejects.toThrow("damaged");
		}),
		{ ...RUNS, examples: [[0], [SEALED_CHUNK], [SEALED_CHUNK + 28]] },
	);
	const chunk = (index) => sealed.subarray(index * SEALED_CHUNK, (index + 1) * SEALED_CHUNK);
	await expect(unseal(joinBytes([1, 0, 2, 3].map(chunk)))).rejects.toThrow("damaged");
	await expect(unseal(sealed, "b")).rejects.toThrow("damaged");
});
