import type { PlainFile } from "@/src/types/plain-file";
import { JPEG_QUALITY } from "./encoding";

/** Encodes what the browser drew as a temporary file. */
export async function canvasFile(
	canvas: HTMLCanvasElement,
	{ name, mimeType }: Omit<PlainFile, "uri">,
): Promise<PlainFile> {
	const blob = await new Promise<Blob | null>((resolve) =>
		canvas.toBlob(resolve, mimeType, JPEG_QUALITY),
	);
	if (!blob) throw new Error("The canvas could not be encoded");
	return { uri: URL.createObjectURL(blob), name, mimeType };
}
