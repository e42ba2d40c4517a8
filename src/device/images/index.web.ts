import { canvasFile } from "./canvas-file";
import type { Images } from "./contract";
import { cropOf, encodingOf, fitWithin, LONGEST_SIDE, refuseUnreadable } from "./encoding";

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
