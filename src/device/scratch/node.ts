import type { Files } from "../files/contract";
import { safeFileName, sparedFiles } from "./common";
import type { Scratch } from "./contract";

const FOLDER = "scratch";

/** A file's `uri` is its path in `files`. */
export function nodeScratch(files: Files): Scratch {
	const { spare, uris } = sparedFiles();
	return {
		spare,
		read: ({ uri }) => files.read(uri),
		async write(name, mimeType, fill) {
			const uri = `${FOLDER}/${crypto.randomUUID()}`;
			await files.write(uri, fill).finally(spare({ uri }));
			return { uri, name: safeFileName(name), mimeType };
		},
		discard: ({ uri }) => files.remove(uri),
		clear: () => files.remove(FOLDER),
		async sweep() {
			for (const { path } of await files.list(FOLDER)) {
				if (!uris().some((uri) => path.startsWith(uri))) await files.remove(path);
			}
		},
	};
}
