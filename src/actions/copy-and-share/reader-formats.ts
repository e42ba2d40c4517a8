import { isEmbeddedImage } from "@/src/markdown/addresses";
import {
	type Excerpt,
	isSpeakerLabel,
	type MarkdownDocument,
	type ReaderBlock,
	readDocument,
} from "@/src/markdown/blocks";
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
	turnContent,
} from "@/src/markdown/excerpts";
import { codeFileName } from "@/src/markdown/export/code-file-name";
import { blockMarkdown, excerptMarkdown, partMarkdown } from "@/src/markdown/export/markdown";
import { toCsv, toTsv } from "@/src/markdown/export/spreadsheet";
import { tableTexts, toPlainText } from "@/src/markdown/export/text";
import { fence } from "@/src/markdown/write/escape";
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
	copyAsMarkdown,
	type Formats,
	labelOf,
	proseFormats,
	richText,
	type SendContext,
	share,
	type Text,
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
		return parsedOnTap(
			blockFormats(block, document),
			() => whole,
			(parsed) => formatsAt(block.start, parsed),
		);
	const { turn } = block;
	if (turn && isSpeakerLabel(block))
		return excerptFormats(turn.role, () => turnContent(turn, document), document);
	const noun = block.kind === "prose" ? "text" : block.kind;
	const stem = (): string => headingAbove(block, document) || noun;
	const as = (extension: string, text: string): Content => ({
		text,
		name: `${stem()}.${extension}`,
	});
	const rich = (): Text => richText(blockMarkdown(block, document), stem(), document.markdown);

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
			const plain = (): string => toPlainText(block.elements, document.definitions);
			const section = (): Content =>
				richText(excerptMarkdown(sectionOf(block, document), document), stem());
			return [
				...proseFormats(noun, rich, plain),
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
				...copyAndShare(noun, rich),
				copy("for a spreadsheet", () => as("tsv", toTsv(cells()))),
				share("as CSV file", (context) =>
					textFile(context, toCsv(cells()), `${stem()}.csv`, "text/csv"),
				),
				copyAsMarkdown(rich),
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

function excerptFormats(
	noun: string,
	excerpt: () => Excerpt,
	document: MarkdownDocument,
	write = excerptMarkdown,
): Formats {
	return proseFormats(
		noun,
		() => richText(write(excerpt(), document), noun, document.markdown),
		() => toPlainText(excerpt().elements, document.definitions),
	);
}

/** What one paragraph, heading or list item gives. */
export function partFormats(
	element: BlockElement,
	document: MarkdownDocument,
	whole?: string,
): Formats {
	const noun = startsItem(element) ? "list item" : element.kind;
	const formats = excerptFormats(
		noun,
		() => partAt(element.start, document),
		document,
		partMarkdown,
	);
	return whole === undefined
		? formats
		: parsedOnTap(
				formats,
				() => whole,
				(parsed) => partFormats(element, parsed),
			);
}

/** The pair of the block at `offset` in an entry's body, or in one of a notebook's texts. */
export function storedBlockFormats(
	entryId: string,
	offset: number,
	kind: ReaderBlock["kind"],
	blockId?: string | null,
): Formats {
	const read = async ({ library }: SendContext): Promise<string> =>
		(blockId
			? (await getBlocks(library, entryId)).find(({ id }) => id === blockId)?.text
			: (await getEntry(library, entryId))?.bodyMd) ?? refuseChanged();
	return parsedOnTap(copyAndShare(kind, refuseChanged), read, (parsed) =>
		formatsAt(offset, parsed),
	);
}

function formatsAt(offset: number, document: MarkdownDocument): Formats {
	return blockFormats(blockAt(offset, document) ?? refuseChanged(), document);
}

/** Keeps the labels of `shown`, and makes each from a text that is read and parsed only on the tap. */
function parsedOnTap(
	shown: Formats,
	read: (context: SendContext) => string | Promise<string>,
	formatsOf: (document: MarkdownDocument) => Formats,
): Formats {
	return shown.map((format) => ({
		...format,
		activity: "Reading the text",
		async make(context: SendContext): Promise<Content> {
			const parsed = await finishBetweenFrames(
				readDocument(await read(context)),
				context.job.signal,
			);
			const [first, second, ...others] = formatsOf(parsed);
			const other = others.find((each) => labelOf(each) === labelOf(format));
			return (other ?? (format.verb === "Copy" ? first : second)).make(context);
		},
	})) as Formats;
}

function refuseChanged(): never {
	throw new OwnerError("This text has been changed or deleted");
}
