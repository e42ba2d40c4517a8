/** Files that browser libraries load at run time: from `node_modules`, to `/vendor`. */
export const VENDOR_FILES: [from: string, to: string][] = [
	["@evolu/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js", "sqlite/sqlite3.js"],
	["@evolu/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm", "sqlite/sqlite3.wasm"],
	["pdfjs-dist/legacy/build/pdf.min.mjs", "pdfjs/pdf.min.mjs"],
	["pdfjs-dist/legacy/build/pdf.worker.min.mjs", "pdfjs/pdf.worker.min.mjs"],
	["pdfjs-dist/cmaps", "pdfjs/cmaps"],
	["pdfjs-dist/standard_fonts", "pdfjs/standard_fonts"],
	["pdfjs-dist/wasm", "pdfjs/wasm"],
	["tesseract.js/dist/worker.min.js", "tesseract/worker.min.js"],
	["tesseract.js-core/tesseract-core-simd-lstm.wasm.js", "tesseract/core.wasm.js"],
	["@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz", "tesseract/eng.traineddata.gz"],
];
