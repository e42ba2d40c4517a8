import { leaveInCache, type Sample } from "@/src/__tests__/support/sample-media";

/** `chosen` is what the owner picks next; null cancels. */
export const imagePicker = {
	cameraAllowed: true,
	/** Android closed the app during the last pick. */
	interrupted: false,
	chosen: null as (Sample & { fileName?: string; mimeType?: string }) | null,
};

export async function requestCameraPermissionsAsync() {
	return { granted: imagePicker.cameraAllowed };
}

export async function launchImageLibraryAsync() {
	if (!imagePicker.chosen) return { canceled: true, assets: null };
	const { fileName = null, mimeType = "image/jpeg", ...sample } = imagePicker.chosen;
	const uri = leaveInCache("ImagePicker", "jpg", sample);
	return { canceled: false, assets: [{ uri, fileName, mimeType }] };
}

export async function getPendingResultAsync() {
	if (!imagePicker.interrupted) return null;
	imagePicker.interrupted = false;
	return launchImageLibraryAsync();
}

export async function launchCameraAsync() {
	if (!imagePicker.cameraAllowed) throw new Error("Missing camera or camera roll permission");
	return launchImageLibraryAsync();
}
