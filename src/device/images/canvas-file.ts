import type { PlainFile } from "@/src/types/plain-file";
import { scratch } from "../scratch";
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
	const bytes = new Uint8Array(await blob.arrayBuffer());
	return scratch.write(name, mimeType, (sink) => sink.write(bytes));
}
