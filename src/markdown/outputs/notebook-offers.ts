import type { Block } from "@/src/types/block";
import { formatDate, formatDuration } from "@/src/utils/format";
import { splitBlocks } from "../blocks";
import { pastableText } from "../export/text";
import { titleOf } from "../title";
import { imageOffer, type Offer, type Output, offer, textOutput, toCopy, toShare } from "./output";

function degreesOf({ lat, lng }: Block): [lat: string, lng: string] {
	return [(lat ?? 0).toFixed(6), (lng ?? 0).toFixed(6)];
}

function mapLink(block: Block): string {
	const [lat, lng] = degreesOf(block);
	return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;
}

/** The label if there is one, the coordinates and a link to a map. */
export function placeLines(block: Block): string[] {
	return [block.placeLabel ?? "", degreesOf(block).join(", "), mapLink(block)].filter(Boolean);
}

export function voiceLine({ fileName, durationMs, createdAt }: Block): string {
	const name = fileName?.replace(/\.[a-z][a-z\d]{1,4}$/i, "") || "Voice memo";
	return `${name} (${formatDuration(durationMs ?? 0)}, ${formatDate(createdAt)})`;
}

function textOffer(markdown: string): Offer {
	function plain(): Output {
		const { blocks, definitions } = splitBlocks(markdown);
		const text = pastableText(
			blocks.flatMap(({ elements }) => elements),
			definitions,
		);
		return textOutput(text, `${titleOf(markdown)}.txt`);
	}
	return offer("text", {
		copy: () => textOutput(markdown, `${titleOf(markdown)}.md`),
		more: [toCopy("as plain text", plain), toShare("as plain text", plain)],
	});
}

export function notebookOffer(block: Block): Offer {
	const file = (): Output => ({ kind: "file", media: { block } });
	switch (block.type) {
		case "text":
			return textOffer(block.text ?? "");
		case "image":
			return imageOffer(() => ({ block }));
		case "pdf":
			return offer("PDF", { copy: () => ({ kind: "recognised", media: { block } }), share: file });
		case "voice":
			return offer("voice memo", {
				copy: () => textOutput(voiceLine(block), "Voice memo.txt"),
				share: file,
			});
		case "location": {
			const place = (text: string): Output =>
				textOutput(text, `${block.placeLabel || "Location"}.txt`);
			const link = (): Output => place(mapLink(block));
			return offer("location", {
				copy: () => place(degreesOf(block).join(", ")),
				share: () => place(placeLines(block).join("\n")),
				more: [toCopy("map link", link), toShare("map link", link)],
			});
		}
	}
}
