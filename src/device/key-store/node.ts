import { readAll } from "../files/bytes";
import type { Files } from "../files/contract";
import type { KeyStore } from "./contract";

const FOLDER = "keys";
const PATH = `${FOLDER}/data-key`;

/** Keeps the key unwrapped, so it is fit only for tests and benchmarks. */
export function nodeKeyStore(files: Files): KeyStore {
	return {
		async read() {
			if (!(await files.list(FOLDER)).some(({ path }) => path === PATH)) return null;
			return readAll(files.read(PATH));
		},
		write: (key) => files.write(PATH, (sink) => sink.write(key)),
		remove: () => files.remove(FOLDER),
	};
}
