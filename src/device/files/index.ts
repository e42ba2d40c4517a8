import { Directory, File, Paths } from "expo-file-system";
import type { Files, StoredFile } from "./contract";
import { readPhoneFile, writePhoneFile } from "./handles";
import { withWholeWrites } from "./whole-write";

/** Holds the database and the media, so that one flag keeps both out of backups. */
export function libraryFolder(path = ""): Directory {
	return new Directory(Paths.document, "library", path);
}

function fileAt(path: string): File {
	return new File(libraryFolder(), path);
}

function listUnder(path: string): StoredFile[] {
	return libraryFolder(path)
		.list()
		.flatMap((item) => {
			const itemPath = `${path}/${item.name}`;
			return item instanceof File ? [{ path: itemPath, size: item.size }] : listUnder(itemPath);
		});
}

export const files: Files = withWholeWrites({
	read: (path) => readPhoneFile(fileAt(path)),
	write: (path, fill) => writePhoneFile(fileAt(path), fill),
	list: async (folder) => (libraryFolder(folder).exists ? listUnder(folder) : []),
	async move(from, to) {
		const target = fileAt(to);
		target.parentDirectory.create({ intermediates: true, idempotent: true });
		await fileAt(from).move(target, { overwrite: true });
	},
	async remove(path) {
		[libraryFolder(path), fileAt(path)].find((item) => item.exists)?.delete();
	},
	freeBytes: async () => Paths.availableDiskSpace ?? null,
});
