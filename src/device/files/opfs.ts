/** Each folder in it is in use while some tab or worker holds the lock named after its path. */
export const SCRATCH_FOLDER = "scratch";

export async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
	let folder = await navigator.storage.getDirectory();
	for (const name of path.split("/").filter(Boolean)) {
		folder = await folder.getDirectoryHandle(name, { create });
	}
	return folder;
}

/** For `catch`: a missing file or folder gives undefined. */
export function unlessMissing(error: unknown): undefined {
	if (!(error instanceof DOMException && error.name === "NotFoundError")) throw error;
}

export async function filesUnder(path: string): Promise<[string, FileSystemFileHandle][]> {
	const folder = await folderAt(path).catch(unlessMissing);
	const found: [string, FileSystemFileHandle][] = [];
	for await (const [name, handle] of folder?.entries() ?? []) {
		if (handle instanceof FileSystemFileHandle) found.push([`${path}/${name}`, handle]);
		else found.push(...(await filesUnder(`${path}/${name}`)));
	}
	return found;
}
