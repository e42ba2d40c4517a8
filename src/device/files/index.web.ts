import { blobSource } from "./bytes";
import type { Files } from "./contract";
import { filesUnder, folderAt, unlessMissing } from "./opfs";
import { withWholeWrites } from "./whole-write";

/** Every current browser has `move`, which TypeScript's types still lack. */
interface MovableFile extends FileSystemFileHandle {
	move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

async function placeOf(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
	const nameStart = path.lastIndexOf("/") + 1;
	return [await folderAt(path.slice(0, nameStart), create), path.slice(nameStart)];
}

export async function fileAt(path: string, create = false): Promise<MovableFile> {
	const [folder, name] = await placeOf(path, create);
	return (await folder.getFileHandle(name, { create })) as MovableFile;
}

export const files: Files = withWholeWrites({
	read: async (path) => blobSource(await (await fileAt(path)).getFile()),
	async write(path, fill) {
		const stream = await (await fileAt(path, true)).createWritable();
		try {
			await fill({ write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>) });
		} catch (error) {
			await stream.abort();
			throw error;
		}
		await stream.close();
	},
	list: async (folder) =>
		Promise.all(
			(await filesUnder(folder)).map(async ([path, handle]) => ({
				path,
				size: (await handle.getFile()).size,
			})),
		),
	move: async (from, to) => (await fileAt(from)).move(...(await placeOf(to, true))),
	remove: (path) =>
		placeOf(path)
			.then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
			.catch(unlessMissing),
	async freeBytes() {
		const { quota, usage = 0 } = await navigator.storage.estimate();
		return quota === undefined ? null : quota - usage;
	},
});
