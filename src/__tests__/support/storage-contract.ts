import { fromHex, toHex } from "@exodus/bytes/hex.js";
import { utf8fromString, utf8toString } from "@exodus/bytes/utf8.js";
import { requireLibrary } from "@/scripts/require-library";
import { eraseEverything, startFresh } from "@/src/actions/library/erase";
import { openLibrary } from "@/src/actions/library/open";
import type { Db } from "@/src/device/db/contract";
import { openDb } from "@/src/device/db/open";
import { bytesSource, collectBytes, sameBytes, withSource } from "@/src/device/files/bytes";
import type { ByteSink, ByteSource } from "@/src/device/files/contract";
import type { Storage } from "@/src/device/storage/contract";
import { CHUNK_BYTES } from "@/src/stores/media/sealed-stream";

/** A check returns what it saw, so that the same one runs in Jest and inside a browser. */
interface Check {
	run(storage: Storage): Promise<unknown>;
	expected: unknown;
}

const KEY = new Uint8Array(32).fill(7);
const OTHER_KEY = new Uint8Array(32).fill(8);

const writing = (text: string) => (sink: ByteSink) => sink.write(utf8fromString(text));
const textOf = (opening: Promise<ByteSource>) =>
	withSource(opening, async (source) => utf8toString(await source.read(0, source.size)));
const outcome = (work: Promise<unknown>) =>
	work.then(
		() => "done",
		() => "refused",
	);

async function failHalfway(sink: ByteSink) {
	await writing("half")(sink);
	throw new Error("stopped");
}

async function withDb<Result>({ sqlite }: Storage, work: (db: Db) => Promise<Result>) {
	const db = await openDb(() => sqlite.connect("database"), KEY);
	return work(db).finally(db.close);
}

async function statusOf(storage: Storage) {
	const opening = await openLibrary(storage);
	if (opening.status === "open") await opening.library.close();
	return opening.status;
}

async function filesHolding({ files }: Storage, word: string) {
	const stored = [...(await files.list("database")), ...(await files.list("media"))];
	const holding = [];
	for (const { path } of stored) {
		const bytes = await withSource(files.read(path), (source) => source.read(0, source.size));
		if (toHex(bytes).includes(toHex(utf8fromString(word)))) holding.push(path);
	}
	return holding;
}

/** Each check is given empty storage. */
export const STORAGE_CONTRACT: Record<string, Check> = {
	"the key store keeps one key until it is removed": {
		async run({ keyStore }) {
			const before = await keyStore.read();
			await keyStore.write(KEY);
			const kept = toHex((await keyStore.read()) ?? OTHER_KEY);
			await keyStore.remove();
			return [before, kept, await keyStore.read()];
		},
		expected: [null, toHex(KEY), null],
	},
	"files are read in ranges, listed, replaced, moved and removed": {
		async run({ files }) {
			await files.write("a/b/one", writing("a much longer first version"));
			await files.write("a/b/one", writing("0123456789"));
			await files.write("a/two", writing(""));
			await files.write("ab/three", writing("3"));
			const ranges = await withSource(files.read("a/b/one"), async (source) => [
				utf8toString(await source.read(8, 5)),
				utf8toString(await source.read(2, 3)),
				utf8toString(await source.read(10, 5)),
			]);
			const listed = (await files.list("a")).map(({ path, size }) => `${path} ${size}`).sort();
			await files.move("a/b/one", "c/d/moved");
			await files.remove("a");
			await files.remove("never/there");
			return [
				ranges,
				listed,
				await files.list("a"),
				await textOf(files.read("c/d/moved")),
				await textOf(files.read("ab/three")),
				await outcome(files.read("a/two")),
			];
		},
		expected: [["89", "234", ""], ["a/b/one 10", "a/two 0"], [], "0123456789", "3", "refused"],
	},
	"a write that fails leaves the earlier file and nothing else": {
		async run({ files }) {
			await files.write("a/one", writing("first"));
			const failed = await outcome(files.write("a/one", failHalfway));
			return [failed, await files.list("a"), await textOf(files.read("a/one"))];
		},
		expected: ["refused", [{ path: "a/one", size: 5 }], "first"],
	},
	"the cipher is AES-256-GCM and SHA-256": {
		async run({ cipher }) {
			// Test case 14 of the GCM specification: a zero key, nonce and block.
			const known = `${"00".repeat(12)}cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919`;
			const sealer = await cipher.sealerFor(new Uint8Array(32));
			const digest = toHex(await cipher.sha256(utf8fromString("abc")));
			return [toHex(await sealer.unseal(fromHex(known), "")), digest.slice(0, 16)];
		},
		expected: ["00".repeat(16), "ba7816bf8f01cfea"],
	},
	"a sealed message opens only unchanged, in its context, under its key": {
		async run({ cipher }) {
			const sealer = await cipher.sealerFor(KEY);
			const sealed = await sealer.seal(Uint8Array.of(1, 0, 0), "here");
			const flipped = sealed.map((byte, index) => (index === 13 ? byte ^ 1 : byte));
			return [
				toHex(await sealer.unseal(sealed, "here")),
				sameBytes(sealed, await sealer.seal(Uint8Array.of(1, 0, 0), "here")),
				await outcome(sealer.unseal(sealed, "there")),
				await outcome(sealer.unseal(flipped, "here")),
				await outcome(sealer.unseal(sealed.subarray(0, 9), "here")),
				await outcome((await cipher.sealerFor(OTHER_KEY)).unseal(sealed, "here")),
			];
		},
		expected: ["010000", false, "refused", "refused", "refused", "refused"],
	},
	"scratch files have safe names and last until discarded, or swept unspared": {
		async run({ scratch }) {
			const [spared, swept, discarded] = [
				await scratch.write("../a/b: 100%.txt", "text/plain", writing("kept")),
				await scratch.write("same.txt", "text/plain", writing("swept")),
				await scratch.write("same.txt", "text/plain", writing("discarded")),
			];
			await scratch.discard(discarded);
			const seen = [
				spared.name,
				await outcome(textOf(scratch.read(discarded))),
				await textOf(scratch.read(swept)),
			];
			const release = scratch.spare(spared);
			await scratch.sweep();
			seen.push(await outcome(textOf(scratch.read(swept))), await textOf(scratch.read(spared)));
			release();
			await scratch.sweep();
			return [...seen, await outcome(textOf(scratch.read(spared)))];
		},
		expected: ["a b 100.txt", "refused", "swept", "refused", "kept", "refused"],
	},
	"an encrypted scratch file is swept like any other": {
		async run({ scratch, files }) {
			const fill = (sink: ByteSink) => writing("sealed")(sink).then(scratch.sweep);
			const file = await scratch.write("a", "text/plain", fill, { isEncrypted: true });
			const release = scratch.spare(file);
			await scratch.sweep();
			const kept = await textOf(scratch.read(file));
			release();
			await scratch.sweep();
			return [kept, await outcome(textOf(scratch.read(file))), await files.list("scratch")];
		},
		expected: ["sealed", "refused", []],
	},
	"a sweep leaves a scratch file that is still being written": {
		async run({ scratch }) {
			const file = await scratch.write("a.txt", "text/plain", async (sink) => {
				await writing("one ")(sink);
				await scratch.sweep();
				await writing("two")(sink);
			});
			return textOf(scratch.read(file));
		},
		expected: "one two",
	},
	"the database keeps every kind of value across connections, with WAL and foreign keys": {
		async run(storage) {
			const row = ["naïve 日本語 🙂", 2 ** 40, 0.5, null, Uint8Array.of(0, 255)];
			await withDb(storage, async (db) => {
				await db.exec("CREATE TABLE t (a TEXT, b INTEGER, c REAL, d TEXT, e BLOB)");
				await db.run("INSERT INTO t VALUES (?, ?, ?, ?, ?)", row);
			});
			return withDb(storage, async (db) => {
				const [{ e, ...rest }] = await db.all<{ e: Uint8Array }>("SELECT * FROM t");
				const [settings] = await db.all<object>(
					"SELECT * FROM pragma_journal_mode, pragma_foreign_keys, pragma_synchronous, pragma_fullfsync",
				);
				return { ...rest, e: toHex(Uint8Array.from(e)), ...settings };
			});
		},
		expected: {
			a: "naïve 日本語 🙂",
			b: 2 ** 40,
			c: 0.5,
			d: null,
			e: "00ff",
			journal_mode: "wal",
			synchronous: 2,
			fullfsync: 1,
			foreign_keys: 1,
		},
	},
	"a failed transaction takes back its own writes and nobody else's": {
		run: (storage) =>
			withDb(storage, async (db) => {
				await db.exec("CREATE VIRTUAL TABLE t USING fts5(word)");
				const failing = db.transaction(async (sql) => {
					await sql.run("INSERT INTO t VALUES ('quarter')");
					await new Promise((resolve) => setTimeout(resolve, 5));
					await sql.run("INSERT INTO missing VALUES (1)");
				});
				const [failed] = await Promise.all([
					outcome(failing),
					db.run("INSERT INTO t VALUES ('quaternion')"),
				]);
				return [failed, await db.all("SELECT word FROM t WHERE t MATCH 'qua*'")];
			}),
		expected: ["refused", [{ word: "quaternion" }]],
	},
	"an encrypted copy takes the database's place once it is whole": {
		async run(storage) {
			const seen = await withDb(storage, async (db) => {
				const replace = (word: string, then = "") =>
					db.replaceFile(async (step) => {
						await step((sql) =>
							sql.exec(`CREATE TABLE copy.t AS SELECT a || '${word}' AS a FROM t`),
						);
						await step((sql) => sql.exec(`SELECT 1 ${then}`));
					});
				await db.exec("CREATE TABLE t AS SELECT 'qua' AS a, zeroblob(2000000) AS padding");
				const [, failed] = await Promise.all([
					replace("ter"),
					outcome(replace("back", "FROM missing")),
					replace("nion"),
					db.run("INSERT INTO t VALUES ('later')"),
				]);
				return [failed, await db.all("SELECT * FROM pragma_journal_mode, pragma_foreign_keys")];
			});
			const stored = await storage.files.list("database");
			return [
				...seen,
				stored.filter(({ size }) => size > 4096).map(({ size }) => size < 20_000),
				await filesHolding(storage, "quaternion"),
				await withDb(storage, (db) => db.all("SELECT a FROM t")),
			];
		},
		expected: [
			"refused",
			[{ journal_mode: "wal", foreign_keys: 1 }],
			[true],
			[],
			[{ a: "quaternion" }, { a: "later" }],
		],
	},
	"words and media are in no stored file, and come back whole": {
		async run(storage) {
			const bytes = utf8fromString("quaternion".repeat(CHUNK_BYTES / 8));
			const first = await requireLibrary(storage);
			await first.db.exec("CREATE TABLE t (a); INSERT INTO t VALUES ('quaternion')");
			await first.media.write("media/e/b.pdf", bytesSource(bytes));
			await first.close();
			const holding = await filesHolding(storage, "quaternion");
			const second = await requireLibrary(storage);
			const read = await collectBytes((sink) => second.media.readInto("media/e/b.pdf", sink));
			await second.close();
			return [holding, sameBytes(read, bytes)];
		},
		expected: [[], true],
	},
	"a lost or wrong key leaves the library as it was": {
		async run(storage) {
			const { keyStore } = storage;
			await keyStore.write(KEY);
			const seen: unknown[] = [await statusOf(storage)];
			await keyStore.remove();
			seen.push(await statusOf(storage), await keyStore.read());
			for (const key of [OTHER_KEY, KEY]) {
				await keyStore.remove();
				await keyStore.write(key);
				seen.push(await statusOf(storage));
			}
			return seen;
		},
		expected: ["open", "lost-key", null, "wrong-key", "open"],
	},
	"starting fresh sets the old files aside, and erasing leaves nothing": {
		async run(storage) {
			const { files, keyStore } = storage;
			const old = await requireLibrary(storage);
			await old.media.write("media/e/b.pdf", bytesSource(KEY));
			await old.close();
			const count = (await files.list("database")).length + 1;
			await keyStore.remove();
			await startFresh(storage);
			const seen = [(await files.list("set-aside")).length === count, await files.list("media")];
			await eraseEverything(await requireLibrary(storage), storage);
			return [
				...seen,
				await files.list("set-aside"),
				await files.list("database"),
				await keyStore.read(),
				await statusOf(storage),
			];
		},
		expected: [true, [], [], [], null, "open"],
	},
};
