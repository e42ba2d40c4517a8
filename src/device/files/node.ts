import { existsSync, mkdirSync, statfsSync } from "node:fs";
import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join, posix } from "node:path";
import { bytesSource, collectBytes } from "./bytes";
import type { Files, StoredFile } from "./contract";
import { withWholeWrites } from "./whole-write";

export function diskFiles(root: string): Files {
	async function withParent(path: string): Promise<string> {
		await mkdir(dirname(join(root, path)), { recursive: true });
		return join(root, path);
	}

	async function list(folder: string): Promise<StoredFile[]> {
		if (!existsSync(join(root, folder))) return [];
		const found: StoredFile[] = [];
		for (const name of await readdir(join(root, folder))) {
			const path = posix.join(folder, name);
			const info = await stat(join(root, path));
			found.push(...(info.isDirectory() ? await list(path) : [{ path, size: info.size }]));
		}
		return found;
	}

	return withWholeWrites({
		list,
		async read(path) {
			const handle = await open(join(root, path));
			return {
				size: (await handle.stat()).size,
				async read(offset, length) {
					const { buffer, bytesRead } = await handle.read(
						new Uint8Array(length),
						0,
						length,
						offset,
					);
					return buffer.subarray(0, bytesRead);
				},
				close: () => handle.close(),
			};
		},
		async write(path, fill) {
			const handle = await open(await withParent(path), "w");
			try {
				await fill({ write: (bytes) => handle.appendFile(bytes) });
			} finally {
				await handle.close();
			}
		},
		move: async (from, to) => rename(join(root, from), await withParent(to)),
		remove: (path) => rm(join(root, path), { recursive: true, force: true }),
		async freeBytes() {
			mkdirSync(root, { recursive: true });
			const { bavail, bsize } = statfsSync(root);
			return bavail * bsize;
		},
	});
}

export function memoryFiles(): Files {
	const contents = new Map<string, Uint8Array>();

	function stored(path: string): Uint8Array {
		const bytes = contents.get(path);
		if (!bytes) throw new Error("No such file");
		return bytes;
	}

	function within(folder: string): string[] {
		return [...contents.keys()].filter((path) => `${path}/`.startsWith(`${folder}/`));
	}

	return {
		read: async (path) => bytesSource(stored(path)),
		write: async (path, fill) => void contents.set(path, await collectBytes(fill)),
		list: async (folder) => within(folder).map((path) => ({ path, size: stored(path).length })),
		async move(from, to) {
			contents.set(to, stored(from));
			contents.delete(from);
		},
		async remove(folder) {
			for (const path of within(folder)) contents.delete(path);
		},
		freeBytes: async () => null,
	};
}
