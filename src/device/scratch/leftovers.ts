import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

/** Android pastes a copied picture from its file, so that file has to last a while. */
const CLIPBOARD_MS = 10 * 60_000;

/** A file in the app's temporary folders, whoever put it there. */
export interface Leftover {
	file: File;
	modified: number | null;
	need: "none" | "maybe-arriving" | "needed";
}

/** One spelling for a path, which the system gives with and without escapes and links. */
export function localPath(uri: string): string {
	const path = uri.replace(/^file:\/*/, "/").replace(/(%[\da-f]{2})+/gi, decodeEscapes);
	return path.replace(/^\/private\//, "/").replace(/^\/data\/data\//, "/data/user/0/");
}

function decodeEscapes(escapes: string): string {
	try {
		return decodeURIComponent(escapes);
	} catch {
		return escapes;
	}
}

/** Where iOS puts picked documents. */
function systemTemporary(): Directory[] {
	return Platform.OS === "ios" ? [new Directory(Paths.document.parentDirectory, "tmp")] : [];
}

/** Where the iOS share extension puts files. Their subfolders belong to the system. */
function shareInboxes(): Directory[] {
	return Object.values(Paths.appleSharedContainers);
}

/** The part of `uri` below `folder`, or null when it lies elsewhere. */
function pathWithin(folder: Directory, uri: string): string | null {
	const root = localPath(folder.uri).replace(/\/?$/, "/");
	const path = localPath(uri);
	return path.startsWith(root) && !path.includes("/../") ? path.slice(root.length) : null;
}

/** A share's address can point at the owner's original, which must never be deleted. */
export function isTemporary(uri: string): boolean {
	return (
		[Paths.cache, ...systemTemporary()].some((folder) => pathWithin(folder, uri)) ||
		shareInboxes().some((folder) => pathWithin(folder, uri)?.includes("/") === false)
	);
}

function itemsOf(folder: Directory): (File | Directory)[] {
	try {
		return folder.list();
	} catch {
		// Missing, or one of the system's own that the app may not read.
		return [];
	}
}

function filesUnder(folder: Directory): File[] {
	return itemsOf(folder).flatMap((item) => (item instanceof File ? item : filesUnder(item)));
}

function needFor(file: File): Leftover["need"] {
	const path = pathWithin(Paths.cache, file.uri);
	if (path === null || /^(ImagePicker|DocumentPicker|databases)\/|^[^/]+$/.test(path))
		return "maybe-arriving";
	if (/^(Expo)?Audio\//.test(path)) return "needed";
	const isFresh = Date.now() - (file.lastModified ?? 0) < CLIPBOARD_MS;
	return path.startsWith(".clipboard/") && isFresh ? "needed" : "none";
}

export function leftovers(): Leftover[] {
	const received = shareInboxes()
		.flatMap(itemsOf)
		.filter((item) => item instanceof File)
		.filter(({ name }) => !name.startsWith(".com.apple."));
	const cached = [Paths.cache, ...systemTemporary()]
		.flatMap(filesUnder)
		// The app's own fonts and icons are unpacked here.
		.filter(({ name }) => !name.startsWith("ExponentAsset-"));
	return [...received, ...cached].map((file) => ({
		file,
		modified: file.lastModified,
		need: needFor(file),
	}));
}
