import { isEmbeddedImage } from "@/src/markdown/addresses";
import {
	type Excerpt,
	isSpeakerLabel,
	type MarkdownDocument,
	type ReaderBlock,
	readDocument,
} from "@/src/markdown/blocks";
import type { Turn } from "@/src/markdown/conversation";
import type { Drawing } from "@/src/markdown/drawing/drawing";
import { diagramOf, formulaOf } from "@/src/markdown/drawing/on-demand";
import { svgFile } from "@/src/markdown/drawing/svg-file";
import type { BlockElement } from "@/src/markdown/elements";
import {
	blockAt,
	headingAbove,
	partAt,
	sectionOf,
	startsItem,
	tableTexts,
	turnContent,
} from "@/src/markdown/excerpts";
import { codeFileName } from "@/src/markdown/export/code-file-name";
import { blockMarkdown, excerptMarkdown, partMarkdown } from "@/src/markdown/export/markdown";
import { toCsv, toTsv } from "@/src/markdown/export/spreadsheet";
import { toPlainText } from "@/src/markdown/export/text";
import { fence } from "@/src/markdown/write/code";
import type { PlainFile } from "@/src/types/plain-file";
import { OwnerError } from "@/src/utils/errors";
import { finishBetweenFrames } from "@/src/utils/steps";
import { getEntry } from "../entries/entries";
import { recognisePicture } from "../media/recognise";
import { consumeFile } from "../media/temporary-files";
import { getBlocks } from "../notebook/blocks";
import { embeddedPicture } from "./embedded-picture";
import { imageFormats, linkFormats } from "./entry-formats";
import {
	type Content,
	copy,
	copyAndShare,
	type Format,
	type Formats,
	type SendContext,
	share,
	textFile,
} from "./format";

const ON_PAPER = { dark: false, page: "white", width: 960 };

/** What a block in the reader gives. `whole` is the text of which `document` is only the opening. */
export function blockFormats(
	block: ReaderBlock,
	document: MarkdownDocument,
	whole?: string,
): Formats {
	if (whole !== undefined)
		return readOnTap(blockFormats(block, document), block.start, () => whole);
	if (block.turn && isSpeakerLabel(block)) return turnFormats(block.turn, document);
	const noun = block.kind === "prose" ? "text" : block.kind;
	const stem = (): string => headingAbove(block, document) || noun;
	const as = (extension: string, text: string): Content => ({
		text,
		name: `${stem()}.${extension}`,
	});
	const markdown = (): Content => as("md", blockMarkdown(block, document));

	function drawingFormats(
		extension: string,
		source: string,
		draw: () => Promise<Drawing>,
	): Formats {
		const svg = share("as SVG file", async (context) => {
			const drawing = await draw().catch(() => {
				throw new OwnerError(`This ${noun} cannot be drawn`);
			});
			return textFile(context, svgFile(drawing), `${stem()}.svg`, "image/svg+xml");
		});
		return [...copyAndShare(noun, () => as(extension, source)), { ...svg, draws: source.trim() }];
	}

	switch (block.kind) {
		case "prose": {
			const section = (): Content =>
				as("md", excerptMarkdown(sectionOf(block, document), document));
			return [
				...copyAndShare(noun, markdown),
				...copyAndShare("as plain text", () =>
					as("txt", toPlainText(block.elements, document.definitions)),
				),
				...(block.headingLevel ? copyAndShare("whole section", section) : []),
			];
		}
		case "code": {
			// The parser reads every line ending as a line feed.
			const code = (end = ""): string =>
				block.source.includes("\r\n")
					? (block.code + end).replaceAll("\n", "\r\n")
					: block.code + end;
			const name = (): string => codeFileName(stem(), block.language);
			return [
				...copyAndShare(noun, () => ({ text: code(), name: name() })),
				copy("as fenced Markdown", () => as("md", fence(block.code, block.language))),
				share("as a file", (context) => textFile(context, code("\n"), name())),
			];
		}
		case "table": {
			const cells = (): string[][] => tableTexts(block.table, document.definitions);
			return [
				...copyAndShare(noun, markdown),
				copy("for a spreadsheet", () => as("tsv", toTsv(cells()))),
				share("as CSV file", (context) =>
					textFile(context, toCsv(cells()), `${stem()}.csv`, "text/csv"),
				),
			];
		}
		case "diagram":
			return drawingFormats("mmd", block.code, () => diagramOf(block.code, ON_PAPER));
		case "formula":
			return drawingFormats("tex", block.tex.trim(), () => formulaOf(block.tex.trim(), true));
		case "image": {
			if (!isEmbeddedImage(block.address))
				return linkFormats(block.address, block.label, "image address");
			const picture = ({ devices }: SendContext): Promise<PlainFile> =>
				embeddedPicture(devices, block.address, block.label || stem());
			return imageFormats(picture, async (context) =>
				consumeFile(context.devices.scratch, await picture(context), (file) =>
					recognisePicture(context.devices, file),
				),
			);
		}
	}
}

function turnFormats(turn: Turn, document: MarkdownDocument): Formats {
	const content = (): Excerpt => turnContent(turn, document);
	return [
		...copyAndShare(turn.role, () => ({
			text: excerptMarkdown(content(), document),
			name: `${turn.role}.md`,
		})),
		...copyAndShare("as plain text", () => ({
			text: toPlainText(content().elements, document.definitions),
			name: `${turn.role}.txt`,
		})),
	];
}

/** What one paragraph, heading or list item gives. */
export function partFormats(
	element: BlockElement,
	shown: MarkdownDocument,
	whole?: string,
): Formats {
	const noun = startsItem(element) ? "list item" : element.kind;
	const as =
		(extension: string, write: typeof partMarkdown): Format["make"] =>
		async ({ job }) => {
			const document =
				whole === undefined ? shown : await finishBetweenFrames(readDocument(whole), job.signal);
			return {
				text: write(partAt(element.start, document), document),
				name: `${noun}.${extension}`,
			};
		};
	return [
		...copyAndShare(noun, as("md", partMarkdown)),
		copy(
			"as plain text",
			as("txt", (part, { definitions }) => toPlainText(part.elements, definitions)),
		),
	];
}

/** The pair of the block at `offset` in an entry's body, or in one of a notebook's texts. */
export function storedBlockFormats(
	entryId: string,
	offset: number,
	kind: ReaderBlock["kind"],
	blockId?: string | null,
): Formats {
	return readOnTap(copyAndShare(kind, refuseChanged), offset, async ({ library }) =>
		blockId
			? (await getBlocks(library, entryId)).find(({ id }) => id === blockId)?.text
			: (await getEntry(library, entryId))?.bodyMd,
	);
}

/** The same formats, made from the block at `offset` in a text that has yet to be parsed. */
function readOnTap(
	[first, second, ...others]: Formats,
	offset: number,
	read: (context: SendContext) => string | Promise<string | null | undefined>,
): Formats {
	const deferred = (format: Format): Format => ({
		...format,
		activity: "Reading the text",
		async make(context: SendContext): Promise<Content> {
			const markdown = (await read(context)) ?? "";
			const document = await finishBetweenFrames(readDocument(markdown), context.job.signal);
			const block = blockAt(offset, document) ?? refuseChanged();
			const formats = blockFormats(block, document).filter(({ verb }) => verb === format.verb);
			// The rest of a text can make another kind of block of what its opening showed.
			const found = formats.find(({ what }) => what === format.what) ?? formats[0];
			return (found ?? refuseChanged()).make(context);
		},
	});
	return [deferred(first), deferred(second), ...others.map(deferred)];
}

function refuseChanged(): never {
	throw new OwnerError("This text has been changed or deleted");
}
