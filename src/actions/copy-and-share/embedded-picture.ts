import { fromBase64any } from "@exodus/bytes/base64.js";
import { withSource } from "@/src/device/files/bytes";
import { refuseUnreadable } from "@/src/device/images/encoding";
import type { MediaDevices } from "@/src/device/media/contract";
import { copyBytes } from "@/src/stores/media/sealed-stream";
import type { PlainFile } from "@/src/types/plain-file";
import { consumeFile } from "../media/temporary-files";

/** The picture in a `data:` address as a file. It is drawn anew, which drops its GPS tags. */
export async function embeddedPicture(
	{ scratch, images }: MediaDevices,
	address: string,
	stem: string,
): Promise<PlainFile> {
	const [, mimeType, data] = /^data:([^;,]+)[^,]*;base64,(.*)/is.exec(address) ?? [];
	if (!mimeType || !data) refuseUnreadable();
	const bytes = fromBase64any(decodeURIComponent(data).replace(/\s/g, ""));
	const original = await scratch.write(`${stem}.img`, mimeType, (sink) => sink.write(bytes));
	const { file } = await consumeFile(scratch, original, images.prepare);
	// The new file has a random name on disk, which is what another app would show.
	return consumeFile(scratch, file, () =>
		withSource(scratch.read(file), (source) =>
			scratch.write(file.name, file.mimeType, (sink) => copyBytes(source, sink)),
		),
	);
}
