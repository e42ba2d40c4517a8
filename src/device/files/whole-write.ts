import { logAs } from "@/src/logger";
import type { Files } from "./contract";
import { rethrowWriteError } from "./contract";

export const UNFINISHED_SUFFIX = ".part";

/** Completes a platform's files, whose own `write` may stop halfway, with one that cannot. */
export function withWholeWrites(files: Files): Files {
	return {
		...files,
		async write(path, fill) {
			const unfinished = path + UNFINISHED_SUFFIX;
			try {
				await files.write(unfinished, fill);
				await files.move(unfinished, path);
			} catch (error) {
				await files.remove(unfinished).catch(logAs("Remove an unfinished file"));
				rethrowWriteError(error);
			}
		},
	};
}
