import { createEntry } from "@/src/actions/entries/entries";
import { eventually, launch, seen, settle, tap } from "../support/app";
import { openTestLibrary } from "../support/library";
import { freshPhoneStorage } from "../support/phone";

const mockLoaded: string[] = [];
function mockNoting(name: string) {
	mockLoaded.push(name);
	return jest.requireActual(name);
}
jest.mock("@/src/markdown/diagram/draw", () => mockNoting("@/src/markdown/diagram/draw"));
jest.mock("@/src/markdown/formula/draw", () => mockNoting("@/src/markdown/formula/draw"));
jest.mock("@/src/markdown/highlight", () => mockNoting("@/src/markdown/highlight"));
jest.mock("react-native-pdf", () => mockNoting("react-native-pdf"));
jest.mock("zod/mini", () => mockNoting("zod/mini"));

test("the phone runs no code for drawings, colours, PDFs or archives until an entry needs it", async () => {
	const library = await openTestLibrary(freshPhoneStorage());
	await createEntry(library, { kind: "answer", title: "Plain", bodyMd: "Only words." });
	await createEntry(library, { kind: "answer", title: "Code", bodyMd: "```js\nlet a\n```" });
	launch();
	await seen("Plain");
	await tap(/^Plain/);
	await seen("Copy all");
	await settle();
	expect(mockLoaded).toEqual([]);

	await tap("Back");
	await tap(/^Code/);
	await eventually(() => expect(mockLoaded).toEqual(["@/src/markdown/highlight"]));
	await settle();
	await library.close();
});
