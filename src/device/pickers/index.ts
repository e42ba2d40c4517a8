import { getDocumentAsync } from "expo-document-picker";
import {
	getPendingResultAsync,
	type ImagePickerResult,
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import type { PlainFile } from "@/src/types/plain-file";
import type { Refusal } from "@/src/types/refusal";
import { whilePrompting } from "../app-state";
import type { ImageOrigin, Pickers } from "./contract";

function pickedImage({ assets }: ImagePickerResult): PlainFile | null {
	const [asset] = assets ?? [];
	if (!asset) return null;
	return {
		uri: asset.uri,
		name: asset.fileName ?? "Photo",
		mimeType: asset.mimeType ?? "image/jpeg",
	};
}

// The system's photo picker hands over only what was chosen, so the gallery needs no permission.
async function pickImage(origin: ImageOrigin): Promise<PlainFile | Refusal | null> {
	const fromCamera = origin === "camera";
	if (fromCamera && !(await requestCameraPermissionsAsync()).granted) return { refused: "camera" };
	const launch = fromCamera ? launchCameraAsync : launchImageLibraryAsync;
	const file = pickedImage(await launch({ mediaTypes: "images", quality: 1 }));
	// A camera's file name is only a random id.
	return file && fromCamera ? { ...file, name: "Photo" } : file;
}

async function pickDocument(type: string): Promise<PlainFile | null> {
	// iOS makes a copy of its own, and a second would only be one more to delete.
	const copyToCacheDirectory = Platform.OS !== "ios";
	const asset = (await getDocumentAsync({ type, copyToCacheDirectory, base64: false })).assets?.[0];
	if (!asset) return null;
	const mimeType = type === "*/*" ? asset.mimeType || "application/octet-stream" : type;
	return { uri: asset.uri, name: asset.name, mimeType };
}

/** Both libraries also run in the browser, so there is no web twin. */
export const pickers: Pickers = {
	image: (origin) => whilePrompting(() => pickImage(origin)),
	async interruptedImage() {
		const pending = await getPendingResultAsync();
		return pending && "assets" in pending ? pickedImage(pending) : null;
	},
	pdf: () => whilePrompting(() => pickDocument("application/pdf")),
	anyFile: () => whilePrompting(() => pickDocument("*/*")),
};
