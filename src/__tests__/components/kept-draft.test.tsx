import { renderHook } from "@testing-library/react-native";
import { useKeptDraft } from "@/hooks/use-kept-draft";
import { getDraft } from "@/src/actions/entries/drafts";
import type { Library } from "@/src/stores/library";
import { openTestLibrary } from "../support/library";
import { controlAppState } from "../support/presence";

let mockLibrary: Library;
jest.mock("@/contexts/library", () => ({ useLibrary: () => mockLibrary }));

const setAppState = controlAppState();

test.each([
	[20_000, 500],
	[2_000_000, 4000],
])("a draft of %d characters waits %d ms, or until the app is left", async (length, ms) => {
	mockLibrary = await openTestLibrary();
	setAppState("active");
	jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
	const kept = () => getDraft(mockLibrary, "note");
	const { rerender, unmount } = renderHook((draft) => useKeptDraft("note", draft, length), {
		initialProps: { text: "a" },
	});
	jest.advanceTimersByTime(ms - 1);
	rerender({ text: "ab" });
	expect(await kept()).toBeNull();
	jest.advanceTimersByTime(1);
	expect(await kept()).toEqual({ text: "ab" });
	rerender({ text: "abc" });
	setAppState("background");
	expect(await kept()).toEqual({ text: "abc" });
	unmount();
	jest.useRealTimers();
	await mockLibrary.close();
});
