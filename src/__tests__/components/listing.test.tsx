import { act, renderHook } from "@testing-library/react-native";
import { useListing } from "@/components/library/use-listing";
import { createEntry, renameEntry } from "@/src/actions/entries/entries";
import type { Library } from "@/src/stores/library";
import { openTestLibrary } from "../support/library";

let mockLibrary: Library;
jest.mock("@/contexts/library", () => ({ useLibrary: () => mockLibrary }));

test("a new entry clears the search and filter from before its save, and none from after it", async () => {
	mockLibrary = await openTestLibrary();
	const { result, unmount } = renderHook(useListing);
	const choose = (text) => {
		result.current.setTyped(text);
		result.current.setChip("notebooks");
	};
	const save = () => createEntry(mockLibrary, { kind: "answer", title: "Heron" });

	act(() => choose("fern"));
	await act(save);
	expect(result.current).toMatchObject({ typed: "", listing: { chip: "all" }, additions: 1 });

	await act(async () => {
		const id = await save();
		choose("heron");
		await renameEntry(mockLibrary, id, "Grey heron");
	});
	expect(result.current).toMatchObject({
		typed: "heron",
		listing: { chip: "notebooks" },
		additions: 2,
	});
	unmount();
	await mockLibrary.close();
});
