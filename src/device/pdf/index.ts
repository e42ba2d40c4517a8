import { File } from "expo-file-system";
import PdfThumbnail from "react-native-pdf-thumbnail";
import { images } from "../images";
import type { Picture } from "../images/contract";
import type { Pdf } from "./contract";
import { refusePdf } from "./contract";

const PAST_THE_LAST_PAGE = 2 ** 31 - 1;

/** The library has no call for the count, but states it when it refuses a page. */
async function countPages(uri: string): Promise<number> {
	const refusal = await PdfThumbnail.generate(uri, PAST_THE_LAST_PAGE).catch(String);
	return Number(/file has (\d+) pages$/.exec(String(refusal))?.[1]) || refusePdf(refusal);
}

async function drawPage(pdfUri: string, page: number, longestSide: number): Promise<Picture> {
	const { uri, width, height } = await PdfThumbnail.generate(pdfUri, page, 90).catch(refusePdf);
	const drawn = { uri, name: "Page.jpg", mimeType: "image/jpeg" };
	if (Math.max(width, height) <= longestSide) return { file: drawn, width, height };
	try {
		return await images.prepare(drawn, longestSide);
	} finally {
		new File(uri).delete();
	}
}

export const pdf: Pdf = {
	open: async ({ uri }) => ({
		pageCount: await countPages(uri),
		pageImage: (page, longestSide) => drawPage(uri, page, longestSide),
		embeddedText: async () => "",
		close: async () => {},
	}),
};
