import { Paths } from "expo-file-system";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import { libraryFolder } from "./index";

/** Keeps the library and received shares out of iCloud. On Android, the manifest turns backups off. */
export async function excludeFromBackups(): Promise<void> {
	if (Platform.OS !== "ios") return;
	const library = libraryFolder();
	library.create({ intermediates: true, idempotent: true });
	const folders = [library, ...Object.values(Paths.appleSharedContainers)];
	// A refusal must not lock the owner out: the key is never backed up, and each launch asks again.
	await Promise.allSettled(
		folders.map(({ uri }) => BlobUtil.ios.excludeFromBackupKey(uri.replace("file://", ""))),
	);
}
