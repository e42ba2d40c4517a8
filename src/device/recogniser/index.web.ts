import type { Worker } from "tesseract.js";
import type { Recogniser } from "./contract";

const VENDOR = "/vendor/tesseract";
/** Tesseract finds a few stray letters in any photo, but is not sure of them. */
const MIN_CONFIDENCE = 45;

async function startWorker(): Promise<Worker> {
	const { createWorker, OEM } = await import("tesseract.js");
	return new Promise((resolve, reject) => {
		// Every default path is a CDN's, and a failed load reaches only the error handler.
		createWorker("eng", OEM.LSTM_ONLY, {
			workerPath: `${VENDOR}/worker.min.js`,
			corePath: `${VENDOR}/core.wasm.js`,
			langPath: VENDOR,
			workerBlobURL: false,
			cacheMethod: "none",
			errorHandler: reject,
		}).then(resolve, reject);
	});
}

export const recogniser: Recogniser = {
	async read({ uri }) {
		const worker = await startWorker();
		try {
			const { data } = await worker.recognize(uri, {}, { blocks: true });
			return (data.blocks ?? [])
				.flatMap((block) => block.paragraphs)
				.filter((paragraph) => paragraph.confidence >= MIN_CONFIDENCE)
				.map((paragraph) => paragraph.text.trim())
				.join("\n\n");
		} finally {
			await worker.terminate();
		}
	},
};
