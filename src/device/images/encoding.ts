import type { PlainFile } from "@/src/types/plain-file";
import { OwnerError } from "@/src/utils/errors";
import type { Band, Size } from "./contract";

export const LONGEST_SIDE = 2560;
export const JPEG_QUALITY = 0.85;

const PHOTO_TYPE = /jpe?g|hei[cf]|avif|dng/i;

/** Photos become JPEG. The rest become PNG, which keeps a screenshot's text sharp. */
export function encodingOf({ name, mimeType }: PlainFile): Omit<PlainFile, "uri"> {
	const stem = name.replace(/\.[a-z]{3,4}$/i, "");
	return PHOTO_TYPE.test(mimeType)
		? { name: `${stem}.jpg`, mimeType: "image/jpeg" }
		: { name: `${stem}.png`, mimeType: "image/png" };
}

export function cropOf({ width, height }: Size, band?: Band): Size & { originY: number } {
	const originY = Math.floor(height * (band?.top ?? 0));
	return { originY, width, height: Math.ceil(height * (band?.bottom ?? 1)) - originY };
}

/** Shrinks in proportion and never enlarges. */
export function fitWithin({ width, height }: Size, longestSide: number): Size {
	const scale = Math.min(1, longestSide / Math.max(width, height));
	return {
		width: Math.max(1, Math.round(width * scale)),
		height: Math.max(1, Math.round(height * scale)),
	};
}

export function refuseUnreadable(cause?: unknown): never {
	throw new OwnerError("This picture is damaged or in a format that cannot be read", { cause });
}
