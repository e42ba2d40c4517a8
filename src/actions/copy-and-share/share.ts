import type { Scratch } from "@/src/device/scratch/contract";
import type { Share } from "@/src/device/share/contract";
import type { PlainFile } from "@/src/types/plain-file";
import { OwnerError } from "@/src/utils/errors";
import { holdFile } from "../media/temporary-files";
import { type Parcel, writeTextFile } from "./parcel";

interface ShareDevices {
	share: Share;
	scratch: Scratch;
}

/** Android's sheet closes before the chosen app has read the file. */
const READING_TIME_MS = 5 * 60_000;

async function requireSheet(share: Share): Promise<void> {
	if (!(await share.isAvailable())) throw new OwnerError("Sharing is not available on this device");
}

/** Hands a temporary file to the share sheet, and deletes it once it has had time to be read. */
export async function shareFile({ share, scratch }: ShareDevices, file: PlainFile): Promise<void> {
	const discard = holdFile(scratch, file);
	try {
		await requireSheet(share);
		await share.shareFile(file);
	} catch (error) {
		await discard();
		throw error;
	}
	setTimeout(discard, READING_TIME_MS);
}

export async function shareParcel(devices: ShareDevices, parcel: Parcel): Promise<void> {
	if ("file" in parcel) return shareFile(devices, parcel.file);
	const { text, name } = parcel;
	if (text.length > devices.share.maxTextLength) {
		// More apps accept plain text than any particular kind of it.
		return shareFile(devices, await writeTextFile(devices.scratch, text, name, "text/plain"));
	}
	await requireSheet(devices.share);
	await devices.share.shareText(text);
}
