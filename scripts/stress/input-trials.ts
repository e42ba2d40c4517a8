import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { saveLink } from "@/src/actions/capture/article";
import { savePaste } from "@/src/actions/capture/paste";
import type { SendContext } from "@/src/actions/copy-and-share/format";
import { blockFormats } from "@/src/actions/copy-and-share/reader-formats";
import { searchLibrary } from "@/src/actions/entries/search";
import { cleanUp } from "@/src/capture/paste/clean-up";
import { draftOf, routeOf } from "@/src/capture/paste/read-paste";
import { readDownload } from "@/src/capture/read-download";
import { type ReaderBlock, splitBlocks } from "@/src/markdown/blocks";
import { drawDiagram } from "@/src/markdown/diagram/draw";
import { drawFormula } from "@/src/markdown/formula/draw";
import { highlight } from "@/src/markdown/highlight";
import { plainText, readWhole } from "@/src/markdown/reading";
import { sentencesFrom } from "@/src/markdown/sentences";
import { findMatches } from "@/src/search";
import type { Library } from "@/src/stores/library";
import { OwnerError } from "@/src/utils/errors";
import { finish } from "@/src/utils/steps";
import type { Input, InputKind } from "./input-samples";
import { demand } from "./inspect";

async function draw(block: ReaderBlock): Promise<void> {
	if (block.kind === "code") highlight(block.code, block.language);
	if (block.kind === "formula") drawFormula(block.tex, true);
	if (block.kind === "diagram")
		await drawDiagram(block.code, { dark: false, page: "white", width: 340 });
}

/** A message written for the owner is a proper answer to bad input. Any other error is a crash. */
function allowRefusal(error: unknown): void {
	if (!(error instanceof OwnerError)) throw error;
}

async function read(markdown: string): Promise<void> {
	const document = splitBlocks(markdown);
	const parts = document.blocks.map(({ start, end }) => markdown.slice(start, end));
	demand(parts.join("") === markdown, "the blocks do not add up to the text");
	plainText(markdown);
	Array.from(sentencesFrom(finish(readWhole(markdown)), { row: 0, start: 0 }, 1));
	for (const block of document.blocks) {
		// Copying text needs no device.
		for (const { verb, make } of block.kind === "image" ? [] : blockFormats(block, document))
			if (verb === "Copy") await make({ job: {} } as SendContext);
		await draw(block).catch(allowRefusal);
	}
}

const TRIALS: Record<InputKind, (input: Input, library: Library) => Promise<unknown>> = {
	async clipboard(pasted, library) {
		const found = routeOf(pasted);
		if (found.route === "article") await saveLink(library, found.url, found.remark);
		if (found.route !== "answer") return;
		const { cleaned } = finish(draftOf(pasted));
		const once = finish(cleanUp(pasted.text)).markdown;
		demand(finish(cleanUp(once)).markdown === once, "a second clean-up changed the text");
		await savePaste(library, { ...cleaned, source: "AI chat" });
	},
	page: async ({ text }) =>
		read(
			finish(readDownload(utf8fromStringLoose(text), "text/html", "https://example.org/a"))
				.markdown,
		),
	markdown: ({ text }) => read(text),
	async query({ text }, library) {
		const { items } = await searchLibrary(library, { query: text });
		for (const { snippet } of items) findMatches(snippet.text, text);
	},
};

/** Puts an input through the app's own code, and rejects if that crashes. */
export async function tryInput(input: Input, library: Library): Promise<void> {
	await TRIALS[input.kind](input, library).catch(allowRefusal);
}
