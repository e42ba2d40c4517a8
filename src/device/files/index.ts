import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import { deviceExtras } from "@/src/device/device-extras";
import { logAs } from "@/src/logger";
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

/** A new name lasts once its folder is on disk, and that folder may be new too. */
async function syncFoldersAbove(path: string): Promise<void> {
	const names = path.split("/");
	while (names.pop()) await deviceExtras().syncToDisk(libraryFolder(names.join("/")).uri);
}

export const files: Files = withWholeWrites({
	read: (path) => readPhoneFile(fileAt(path)),
	async write(path, fill) {
		await writePhoneFile(fileAt(path), fill);
		await deviceExtras().syncToDisk(fileAt(path).uri);
	},
	list: async (folder) => (libraryFolder(folder).exists ? listUnder(folder) : []),
	async move(from, to) {
		const target = fileAt(to);
		target.parentDirectory.create({ intermediates: true, idempotent: true });
		await fileAt(from).move(target, { overwrite: true });
		await syncFoldersAbove(to);
	},
	async remove(path) {
		[libraryFolder(path), fileAt(path)].find((item) => item.exists)?.delete();
	},
	freeBytes: async () => Paths.availableDiskSpace ?? null,
});

/** Keeps the library and received shares out of iCloud. On Android, the manifest turns backups off. */
export async function excludeFromBackups(): Promise<void> {
	if (Platform.OS !== "ios") return;
	const library = libraryFolder();
	library.create({ intermediates: true, idempotent: true });
	const folders = [library, ...Object.values(Paths.appleSharedContainers)];
	// A refusal must not lock the owner out: the key is never backed up, and each launch asks again.
	await Promise.all(
		folders.map(({ uri }) =>
			BlobUtil.ios
				.excludeFromBackupKey(uri.replace("file://", ""))
				.catch(logAs("Exclude from backups")),
		),
	);
}
