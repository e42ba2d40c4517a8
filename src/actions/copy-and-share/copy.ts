import type { Clipboard } from "@/src/device/clipboard/contract";
import type { Scratch } from "@/src/device/scratch/contract";
import { OwnerError } from "@/src/utils/errors";
import { consumeFile } from "../media/temporary-files";
import type { Parcel } from "./parcel";

/** Android refuses a clip of about 1 MB, at two bytes a character. */
const RISKY_LENGTH = 250_000;

/** Resolves only once the clipboard holds the whole parcel. */
export async function copyParcel(
	{ clipboard, scratch }: { clipboard: Clipboard; scratch: Scratch },
	parcel: Parcel,
): Promise<void> {
	if ("file" in parcel) return consumeFile(scratch, parcel.file, clipboard.writeImage);
	try {
		await clipboard.writeText(parcel.text);
	} catch (error) {
		if (parcel.text.length < RISKY_LENGTH) throw error;
		throw new OwnerError("Could not copy this much text. Share sends it as a file.");
	}
}
