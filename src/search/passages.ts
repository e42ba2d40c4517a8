import { plainText } from "@/src/markdown/plain-text";
import type { Block } from "@/src/types/block";

/** What can be found in a notebook's blocks, as plain text. */
export function blockPassages(blocks: Block[]): string[] {
	return blocks
		.flatMap((block) => [
			plainText(block.text ?? ""),
			block.placeLabel,
			block.ocrText,
			block.fileName,
		])
		.filter((text): text is string => !!text);
}
