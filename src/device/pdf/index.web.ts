import type { PDFPageProxy } from "pdfjs-dist";
import type { Picture } from "../images/contract";
import { canvasFile } from "../images/index.web";
import type { Pdf } from "./contract";
import { refusePdf } from "./contract";

const VENDOR = "/vendor/pdfjs";

async function drawPage(page: PDFPageProxy, longestSide: number): Promise<Picture> {
	const { width, height } = page.getViewport({ scale: 1 });
	const viewport = page.getViewport({ scale: longestSide / Math.max(width, height) });
	const canvas = document.createElement("canvas");
	canvas.width = Math.ceil(viewport.width);
	canvas.height = Math.ceil(viewport.height);
	await page.render({ canvas, viewport }).promise;
	page.cleanup();
	const file = await canvasFile(canvas, { name: "Page.jpg", mimeType: "image/jpeg" });
	return { file, width: canvas.width, height: canvas.height };
}

async function readText(page: PDFPageProxy): Promise<string> {
	const { items } = await page.getTextContent();
	return items.map((item) => ("str" in item ? item.str + (item.hasEOL ? "\n" : "") : "")).join("");
}

export const pdf: Pdf = {
	async open(file) {
		const pdfjs: typeof import("pdfjs-dist") = await import(
			/* @metro-ignore */ `${VENDOR}/pdf.min.mjs`
		);
		pdfjs.GlobalWorkerOptions.workerSrc = `${VENDOR}/pdf.worker.min.mjs`;
		const loading = pdfjs.getDocument({
			url: file.uri,
			cMapUrl: `${VENDOR}/cmaps/`,
			standardFontDataUrl: `${VENDOR}/standard_fonts/`,
			wasmUrl: `${VENDOR}/wasm/`,
			isEvalSupported: false,
			verbosity: pdfjs.VerbosityLevel.ERRORS,
		});
		const opened = await loading.promise.catch(async (error: unknown) => {
			await loading.destroy();
			return refusePdf(error);
		});
		const pageAt = (page: number): Promise<PDFPageProxy> =>
			opened.getPage(page + 1).catch(refusePdf);
		return {
			pageCount: opened.numPages,
			pageImage: async (page, longestSide) => drawPage(await pageAt(page), longestSide),
			embeddedText: async (page) => readText(await pageAt(page)),
			close: () => loading.destroy(),
		};
	},
};
