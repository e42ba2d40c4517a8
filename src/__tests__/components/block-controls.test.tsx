import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as nativeClipboard from "expo-clipboard";
import { notificationAsync } from "expo-haptics";
import { sheet } from "expo-sharing";
import { AccessibilityInfo } from "react-native";
import PdfThumbnail from "react-native-pdf-thumbnail";
import { BlockControls } from "@/components/block-controls/block-controls";
import { linkFormats, notebookFormats } from "@/src/actions/copy-and-share/entry-formats";
import { blockFormats, storedBlockFormats } from "@/src/actions/copy-and-share/reader-formats";
import { createEntry, getEntry } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { addBlock, getBlocks } from "@/src/actions/notebook/blocks";
import { addFileBlock } from "@/src/actions/notebook/files";
import { mediaDevices } from "@/src/device/media";
import { scratch } from "@/src/device/scratch";
import { splitBlocks } from "@/src/markdown/blocks";
import { readOpening } from "@/src/markdown/reading";
import type { Library } from "@/src/stores/library";
import { formatDate } from "@/src/utils/format";
import { openTestLibrary } from "../support/library";
import { freshPhoneStorage } from "../support/phone";
import { sampleFile } from "../support/sample-media";
import { lastSharedFile, resetSystem, show, tap, textSheet } from "../support/sending";

let mockLibrary: Library;
let entryId: string;
jest.mock("@/contexts/library", () => ({ useLibrary: () => mockLibrary }));

const { pasteboard } = nativeClipboard;
const PROSE = "## Prices\n\nSee **the** [list][l].";
const TABLE = "| Item | Change |\n|:--|--:|\n| =A1 | -5 |";
const LINK = "[l]: https://example.com/list";
const DIAGRAM = "graph TD\n  A[Tea] --> B";
const SECTION = [
	PROSE,
	"```python\nif x:\n\tprint('é')  \n```",
	TABLE,
	`\`\`\`mermaid\n${DIAGRAM}\n\`\`\``,
	"$$\nx^2\n$$",
	"![A cat](https://example.com/cat.png)",
].join("\n\n");
const ANSWER = `${SECTION}\n\n## Next\n\n[unused]: https://example.com/no\n${LINK}`;
const MAP =
	"https://www.openstreetmap.org/?mlat=-33.856800&mlon=151.215300#map=17/-33.856800/151.215300";

beforeEach(async () => {
	resetSystem();
	mockLibrary = await openTestLibrary(freshPhoneStorage());
	entryId = await createEntry(mockLibrary, { kind: "notebook", title: "Trip" });
});
afterEach(() => mockLibrary.close());

function showReaderBlock(kind: string, markdown = ANSWER) {
	const document = splitBlocks(markdown);
	const block = document.blocks.find((block) => block.kind === kind);
	show(<BlockControls formats={blockFormats(block, document)} />);
}

async function showBlock(fields) {
	const block = await addBlock(mockLibrary, entryId, fields);
	show(<BlockControls formats={notebookFormats(block)} />);
}

async function showFile(name: string, mimeType: string, sample) {
	const file = sampleFile(name, mimeType, sample);
	const block = await addFileBlock(mockLibrary, mediaDevices, entryId, file);
	show(<BlockControls formats={notebookFormats(block)} />);
	return { block, bytes: readFileSync(fileURLToPath(file.uri)) };
}

const sharedTexts = () => textSheet.mock.calls.map(([{ message }]) => message);

describe("in the reader", () => {
	test.each([
		["prose", "text", `${PROSE}\n\n${LINK}`],
		["code", "code", "if x:\n\tprint('é')  "],
		["table", "table", TABLE],
		["diagram", "diagram", DIAGRAM],
		["formula", "formula", "x^2"],
	])("%s gives the same text to Copy and Share", async (kind, noun, text) => {
		showReaderBlock(kind);
		await tap(`Copy ${noun}`);
		await tap(`Share ${noun}`);
		expect(pasteboard.held.text).toBe(text);
		expect(sharedTexts()).toEqual([text]);
	});

	test.each([
		["prose", "Copy text", expect.stringContaining("<strong>the</strong>")],
		["prose", "Copy whole section", expect.stringMatching(/<h2>.*<pre>.*<table/s)],
		["table", "Copy table", expect.stringMatching(/<table.*<\/table>/)],
		["table", "Copy as Markdown", undefined],
		["prose", "Copy as plain text", undefined],
		["code", "Copy code", undefined],
	])("%s: %s writes HTML beside the text only if it is rich", async (kind, label, html) => {
		showReaderBlock(kind);
		await tap(label);
		await waitFor(() => expect(pasteboard.held).toEqual({ text: expect.any(String), html }));
	});

	test.each([
		["prose", "Copy as plain text", "Prices\n\nSee the list (https://example.com/list)."],
		["prose", "Copy whole section", `${SECTION}\n\n${LINK}`],
		["code", "Copy as fenced Markdown", "```python\nif x:\n\tprint('é')  \n```"],
		["table", "Copy for a spreadsheet", "Item\tChange\n'=A1\t-5"],
	])("a long press on %s offers %s", async (kind, choice, text) => {
		showReaderBlock(kind);
		await tap(choice);
		expect(pasteboard.held.text).toBe(text);
	});

	test.each([
		["code", "Share as a file", "Prices.py", "text/plain", "if x:\n\tprint('é')  \n"],
		["table", "Share as CSV file", "Prices.csv", "text/csv", "\ufeffItem,Change\r\n'=A1,-5\r\n"],
		[
			"diagram",
			"Share as SVG file",
			"Prices.svg",
			"image/svg+xml",
			expect.stringMatching(/^<svg.*>Tea</),
		],
		[
			"formula",
			"Share as SVG file",
			"Prices.svg",
			"image/svg+xml",
			expect.stringMatching(/^<svg.*<path/),
		],
	])("a long press on %s offers %s", async (kind, choice, name, mimeType, text) => {
		showReaderBlock(kind);
		await tap(choice);
		await waitFor(() => expect(lastSharedFile()).toMatchObject({ name, mimeType, text }));
	});

	test("a link's definition stands clear of a footnote", async () => {
		showReaderBlock("prose", `One[^1] [list][l].\n\n# Notes\n\n${LINK}\n[^1]: A note.`);
		await tap("Copy text");
		expect(pasteboard.held.text).toBe(`One[^1] [list][l].\n\n[^1]: A note.\n\n${LINK}`);
	});

	test("a remote image gives its address, and with its caption to Share", async () => {
		showReaderBlock("image");
		await tap("Copy image address");
		await tap("Share image address");
		expect(pasteboard.held.text).toBe("https://example.com/cat.png");
		expect(sharedTexts()).toEqual(["A cat\nhttps://example.com/cat.png"]);
	});

	test("an embedded image gives its text, and a file without GPS tags", async () => {
		const picture = { width: 9, height: 9, text: "Gate 4" };
		const data = Buffer.from(JSON.stringify({ ...picture, gps: "48.8, 2.3" })).toString("base64");
		showReaderBlock("image", `![../Pass: v1.2](data:image/jpeg;base64,${data})`);
		await tap("Copy image");
		await tap("Share image");
		expect(pasteboard.held.text).toBe("Gate 4");
		expect(lastSharedFile()).toMatchObject({
			name: "Pass v1.2.jpg",
			text: JSON.stringify(picture),
		});
	});

	test("a link card gives its address, and with its title to Share", async () => {
		show(<BlockControls formats={linkFormats("https://example.com/a", "A page")} />);
		await tap("Copy link");
		await tap("Share link");
		expect(pasteboard.held.text).toBe("https://example.com/a");
		expect(sharedTexts()).toEqual(["A page\nhttps://example.com/a"]);
	});
});

describe("while only the opening of a long text is parsed", () => {
	const code = "print(1)\n".repeat(3000).trim();
	const body = `${PROSE}\n\n${TABLE}\n\n### Code\n\n\`\`\`py\n${code}\n\`\`\``;
	const whole = `${body}\n\n${LINK}`;

	test.each([
		["table", "Copy table", TABLE],
		["prose", "Copy text", `${PROSE}\n\n${LINK}`],
		["prose", "Copy whole section", whole],
		["code", "Copy code", code],
	])("%s: %s gives all of it", async (kind, choice, text) => {
		const { document } = readOpening(whole);
		const block = document.blocks.find((block) => block.kind === kind);
		show(<BlockControls formats={blockFormats(block, document, whole)} />);
		await tap(choice);
		await waitFor(() => expect(pasteboard.held.text).toBe(text));
	});
});

describe("for a block that is read only on the tap", () => {
	test("of an answer, or of a notebook's text", async () => {
		const answerId = await createEntry(mockLibrary, { kind: "answer", title: "T", bodyMd: ANSWER });
		const { id } = await addBlock(mockLibrary, entryId, { type: "text", text: ANSWER });
		show(
			<>
				<BlockControls formats={storedBlockFormats(answerId, ANSWER.indexOf("print"), "code")} />
				<BlockControls formats={storedBlockFormats(entryId, ANSWER.indexOf("=A1"), "table", id)} />
			</>,
		);
		await tap("Copy code");
		await tap("Share table");
		expect(pasteboard.held.text).toBe("if x:\n\tprint('é')  ");
		expect(sharedTexts()).toEqual([TABLE]);
	});

	test("an entry that has gone copies nothing, and says so", async () => {
		show(<BlockControls formats={storedBlockFormats("gone", 0, "code")} />);
		await tap("Copy code");
		expect(screen.getByText("This text has been changed or deleted")).toBeTruthy();
		expect(pasteboard.held).toEqual({});
	});
});

describe("in a notebook", () => {
	test("text gives its Markdown, or plain text", async () => {
		await showBlock({ type: "text", text: "Pack **light**\n" });
		await tap("Share text");
		await tap("Copy as plain text");
		expect(sharedTexts()).toEqual(["Pack **light**\n"]);
		expect(pasteboard.held.text).toBe("Pack light");
	});

	test("a location gives its coordinates, and a map link to Share", async () => {
		await showBlock({ type: "location", lat: -33.8568, lng: 151.2153, placeLabel: "Quay" });
		await tap("Copy location");
		expect(pasteboard.held.text).toBe("-33.856800, 151.215300");
		await tap("Share location");
		expect(sharedTexts()).toEqual([`Quay\n-33.856800, 151.215300\n${MAP}`]);
		await tap("Copy map link");
		expect(pasteboard.held.text).toBe(MAP);
	});

	test("an image gives its text, its file, or the picture", async () => {
		const picture = { width: 9, height: 9, text: "Gate 4" };
		await showFile("Pass.jpg", "image/jpeg", { ...picture, gps: "48.8, 2.3" });
		await tap("Copy image");
		expect(pasteboard.held).toEqual({ text: "Gate 4" });
		await tap("Share image");
		const shared = lastSharedFile();
		expect(shared).toMatchObject({
			name: "Pass.jpg",
			mimeType: "image/jpeg",
			text: JSON.stringify(picture),
		});
		await tap("Copy the picture");
		await waitFor(() =>
			expect(pasteboard.held).toEqual({ image: shared.bytes.toString("base64") }),
		);
	});

	test("an image without text gives the picture", async () => {
		await showFile("Sky.png", "image/png", { width: 9, height: 9 });
		await tap("Copy image");
		await waitFor(() => expect(atob(pasteboard.held.image)).toBe('{"width":9,"height":9}'));
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Copied the picture");
	});

	test("a PDF gives its text, which is then searchable, and its file under its own name", async () => {
		const { bytes } = await showFile("Q3 report.pdf", "application/pdf", {
			pages: ["Alpha", "", "Omega"],
		});
		const { updatedAt } = await getEntry(mockLibrary, entryId);
		mockLibrary.now = () => new Date(2099, 0);
		await tap("Copy PDF");
		await tap("Share PDF");
		expect(pasteboard.held.text).toBe("Alpha\n\nOmega");
		expect(lastSharedFile()).toMatchObject({
			name: "Q3 report.pdf",
			mimeType: "application/pdf",
			bytes,
		});
		expect((await searchLibrary(mockLibrary, { query: "omega" })).items).toMatchObject([
			{ entry: { updatedAt } },
		]);
	});

	test("a voice memo gives its name, length and date, and its file", async () => {
		const { block, bytes } = await showFile("Idea.m4a", "audio/mp4", { seconds: 75 });
		await tap("Copy voice memo");
		await tap("Share voice memo");
		expect(pasteboard.held.text).toBe(`Idea (1:15, ${formatDate(block.createdAt)})`);
		expect(lastSharedFile()).toMatchObject({ name: "Idea.m4a", mimeType: "audio/mp4", bytes });
	});
});

describe("feedback", () => {
	function expectNoSuccess() {
		expect(pasteboard.held).toEqual({});
		expect(screen.queryByTestId("copied")).toBeNull();
		expect(notificationAsync).not.toHaveBeenCalled();
	}

	test("a copy ticks, buzzes and is announced", async () => {
		showReaderBlock("table");
		await tap("Copy table");
		expect(screen.getByTestId("copied")).toBeTruthy();
		expect(notificationAsync).toHaveBeenCalledTimes(1);
		expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Copied table"]]);
	});

	test("a refused copy says so", async () => {
		jest.spyOn(nativeClipboard, "setStringAsync").mockRejectedValueOnce(new Error("refused"));
		showReaderBlock("code");
		await tap("Copy code");
		expect(screen.getByText("Could not copy. Try again.")).toBeTruthy();
		expectNoSuccess();
	});

	test.each([
		[["Alpha", null], /damaged/],
		[["", ""], "No text found"],
	])("a PDF with the pages %j copies nothing, and says why", async (pages, message) => {
		await showFile("Scan.pdf", "application/pdf", { pages });
		await tap("Copy PDF");
		expect(screen.getByText(message)).toBeTruthy();
		expectNoSuccess();
	});

	test("a slow copy shows progress, and Cancel copies and keeps nothing", async () => {
		await showFile("Scan.pdf", "application/pdf", { pages: ["Alpha", "Beta", "Omega"] });
		const { generate } = PdfThumbnail;
		let finishPage: () => void;
		const slowPage = new Promise((resolve) => (finishPage = resolve));
		const pages = jest.spyOn(PdfThumbnail, "generate").mockImplementation(async (uri, page) => {
			if (page === 1) await slowPage;
			return generate(uri, page);
		});
		fireEvent.press(screen.getByRole("button", { name: "Copy PDF" }));
		await screen.findByRole("progressbar", { value: { now: 33 } }, { timeout: 20_000 });
		await tap("Cancel");
		await act(async () => finishPage());
		pages.mockRestore();
		expectNoSuccess();
		expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
		expect(await getBlocks(mockLibrary, entryId)).toMatchObject([{ ocrText: null }]);
	});

	test("the long-press choices are accessibility actions", async () => {
		showReaderBlock("table");
		const button = screen.getByRole("button", { name: "Copy table" });
		const [{ name, label }] = button.props.accessibilityActions;
		await act(async () =>
			fireEvent(button, "accessibilityAction", { nativeEvent: { actionName: name } }),
		);
		expect(label).toBe("Copy for a spreadsheet");
		expect(pasteboard.held.text).toContain("Item\tChange");
	});

	test("a double tap opens one sheet, though Android's reports success at once", async () => {
		showReaderBlock("table");
		const clock = jest.spyOn(performance, "now").mockReturnValue(1000);
		await tap("Share table");
		await tap("Share table");
		expect(textSheet).toHaveBeenCalledTimes(1);
		clock.mockReturnValue(3000);
		await tap("Share table");
		clock.mockRestore();
		expect(textSheet).toHaveBeenCalledTimes(2);
	});

	test("closing the sheet is no error", async () => {
		textSheet.mockResolvedValue({ action: "dismissedAction" });
		showReaderBlock("table");
		await tap("Share table");
		expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
	});

	test("without a share sheet, a toast says so", async () => {
		sheet.available = false;
		showReaderBlock("table");
		await tap("Share table");
		expect(screen.getByText("Sharing is not available on this device")).toBeTruthy();
	});

	test("text too long for the sheet goes as a file, which outlives a sweep", async () => {
		const code = "print('😀')\n".repeat(6000).trim();
		showReaderBlock("code", `# a/b: "c"\n\n\`\`\`py\n${code}\n\`\`\``);
		await tap("Share code");
		await scratch.sweep();
		expect(existsSync(sheet.files[0].path)).toBe(true);
		expect(lastSharedFile()).toMatchObject({ name: "a b c.py", text: code });
		expect(textSheet).not.toHaveBeenCalled();
	});
});
