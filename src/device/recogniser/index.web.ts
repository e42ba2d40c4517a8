import type { Word, Worker } from "tesseract.js";
import type { Recogniser } from "./contract";

const VENDOR = "/vendor/tesseract";
const MIN_CONFIDENCE = 45;

/** Tesseract finds stray letters in any photo, but hardly ever a whole word that it is sure of. */
function isSureWord({ text, confidence }: Word): boolean {
	const letters = text.replace(/[^a-z\d]/gi, "").length;
	return letters > 1 && confidence >= (letters > 2 ? 70 : 90);
}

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
			const paragraphs = (data.blocks ?? [])
				.flatMap((block) => block.paragraphs)
				.filter((paragraph) => paragraph.confidence >= MIN_CONFIDENCE);
			const hasText = paragraphs.some(({ lines }) =>
				lines.some(({ words }) => words.some(isSureWord)),
			);
			return hasText ? paragraphs.map(({ text }) => text.trim()).join("\n\n") : "";
		} finally {
			await worker.terminate();
		}
	},
};
