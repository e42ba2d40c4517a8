import type { PlainFile } from "@/src/types/plain-file";
import type { Images } from "./contract";
import {
	cropOf,
	encodingOf,
	fitWithin,
	JPEG_QUALITY,
	LONGEST_SIDE,
	refuseUnreadable,
} from "./encoding";

export const images: Images = {
	async prepare(file, longestSide = LONGEST_SIDE, band) {
		const image = new Image();
		image.src = file.uri;
		await image.decode().catch(refuseUnreadable);
		const crop = cropOf(image, band);
		const size = fitWithin(crop, longestSide);
		const canvas = Object.assign(document.createElement("canvas"), size);
		const context = canvas.getContext("2d") ?? refuseUnreadable();
		context.imageSmoothingQuality = "high";
		context.drawImage(
			image,
			0,
			crop.originY,
			crop.width,
			crop.height,
			0,
			0,
			size.width,
			size.height,
		);
		return { file: await canvasFile(canvas, encodingOf(file)), ...size };
	},
};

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
