import { act, renderHook, waitFor } from "@testing-library/react-native";
import { usePagedRows } from "@/hooks/use-paged-rows";
import { createEntry } from "@/src/actions/entries/entries";
import type { Library } from "@/src/stores/library";
import { openTestLibrary } from "../support/library";

let mockLibrary: Library;
jest.mock("@/contexts/library", () => ({ useLibrary: () => mockLibrary }));

test.each([
	["", "before"],
	["", "after"],
	["heron", "before"],
	["heron", "after"],
])("the list for %j grows though a change comes just %s it asks", async (query, when) => {
	mockLibrary = await openTestLibrary();
	for (let n = 0; n < 45; n++)
		await createEntry(mockLibrary, { kind: "answer", title: `Heron ${n}` });
	const { result, unmount } = renderHook(() => usePagedRows({ query, chip: "all", tag: null }, 10));
	const lists = (count) => waitFor(() => expect(result.current.rows).toHaveLength(count));
	await lists(10);

	act(() => {
		if (when === "before") mockLibrary.changes.announce(null);
		result.current.loadMore();
		if (when === "after") mockLibrary.changes.announce(null);
	});
	await lists(40);
	act(() => result.current.loadMore());
	await lists(45);
	expect(new Set(result.current.rows.map(({ entry }) => entry.title)).size).toBe(45);
	unmount();
	await mockLibrary.close();
});
