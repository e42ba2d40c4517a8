import { act, render, screen } from "@testing-library/react-native";
import { showToast, ToastHost } from "@/components/ui/toast";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = (ms) => act(() => jest.advanceTimersByTime(ms));
const showUndo = () =>
	act(() =>
		showToast("Block deleted", {
			action: { label: "Undo", onPress: jest.fn() },
			expiresAt: Date.now() + 5000,
		}),
	);

test("another message leaves Undo its five seconds", () => {
	render(<ToastHost />);
	showUndo();
	act(() => showToast("No text found"));
	expect(screen.getByText("No text found")).toBeOnTheScreen();
	pass(4900);
	expect(screen.queryByText("No text found")).toBeNull();
	expect(screen.getByText("Undo")).toBeOnTheScreen();
	pass(100);
	expect(screen.queryByText("Undo")).toBeNull();
});

test("Undo's time also passes behind the lock", () => {
	render(<ToastHost />);
	showUndo();
	screen.rerender(<ToastHost held />);
	pass(6000);
	screen.rerender(<ToastHost />);
	expect(screen.queryByText("Undo")).toBeNull();
});
