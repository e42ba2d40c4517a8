import { leaveInCache, readSample } from "@/src/__tests__/support/sample-media";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

export const ImageManipulator = {
	manipulate(uri: string) {
		let size = {};
		const context = {
			resize(wanted: { width: number; height: number }) {
				size = wanted;
				return context;
			},
			async renderAsync() {
				// Only the pixels are decoded, so tags such as `gps` stay behind.
				const { width, height, text } = { ...readSample(uri), ...size };
				if (!width) throw new Error(`Could not load the image: ${uri}`);
				return {
					width,
					height,
					saveAsync: async ({ format }: { format: string }) => ({
						uri: leaveInCache("ImageManipulator", format, { width, height, text }),
						width,
						height,
					}),
					release() {},
				};
			},
			release() {},
		};
		return context;
	},
};
