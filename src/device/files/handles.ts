import { type File, FileMode } from "expo-file-system";
import type { ByteSource, Fill } from "./contract";

export async function readPhoneFile(file: File): Promise<ByteSource> {
	const handle = file.open(FileMode.ReadOnly);
	return {
		size: handle.size ?? file.size,
		async read(offset, length) {
			handle.offset = offset;
			return handle.readBytes(length);
		},
		close: async () => handle.close(),
	};
}

export async function writePhoneFile(file: File, fill: Fill): Promise<void> {
	// iOS does not create a file on opening it.
	file.create({ intermediates: true, overwrite: true });
	const handle = file.open(FileMode.WriteOnly);
	try {
		await fill({ write: async (bytes) => handle.writeBytes(bytes) });
	} finally {
		handle.close();
	}
}
