import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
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
		const context = ImageManipulator.manipulate(file.uri);
		let original: ImageRef | undefined;
		let fitted: ImageRef | undefined;
		try {
			original = await context.renderAsync().catch(refuseUnreadable);
			const crop = cropOf(original, band);
			if (band) context.crop({ originX: 0, ...crop });
			if (band || Math.max(crop.width, crop.height) > longestSide) {
				fitted = await context.resize(fitWithin(crop, longestSide)).renderAsync();
			}
			const encoding = encodingOf(file);
			const { uri, width, height } = await (fitted ?? original).saveAsync({
				format: encoding.mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG,
				compress: JPEG_QUALITY,
			});
			return { file: { uri, ...encoding }, width, height };
		} finally {
			// The bitmaps are large and the garbage collector does not see their size.
			for (const held of [fitted, original, context]) held?.release();
		}
	},
};
