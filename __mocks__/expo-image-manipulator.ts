import { leaveInCache, readSample } from "@/src/__tests__/support/sample-media";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

export const ImageManipulator = {
	manipulate(uri: string) {
		let size = {};
		const context = {
			crop({ originY, width, height }: { originY: number; width: number; height: number }) {
				const whole = readSample(uri);
				if (originY + height > whole.height)
					throw new Error("y + height must be <= bitmap.height()");
				// A sample's lines are spread evenly down the picture.
				const lines = (whole.text ?? "").split("\n");
				const lineAt = (y: number) => Math.round((y / whole.height) * lines.length);
				size = {
					width,
					height,
					text: lines.slice(lineAt(originY), lineAt(originY + height)).join("\n"),
				};
				return context;
			},
			resize(wanted: { width: number; height: number }) {
				size = { ...size, ...wanted };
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
