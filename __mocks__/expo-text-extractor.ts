import { pathToFileURL } from "node:url";
import { readSample } from "@/src/__tests__/support/sample-media";

export async function extractTextFromImage(uri: string) {
	const path = uri.replace("file://", "");
	return readSample(pathToFileURL(path).href).text?.split("\n") ?? [];
}
