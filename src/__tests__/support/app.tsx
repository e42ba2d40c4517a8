import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import { AccessibilityInfo } from "react-native";

const PATIENCE = { timeout: 60_000 };

/** The whole app, on the phone's code path. */
export function launch(location = "/") {
	AccessibilityInfo.announceForAccessibility.mockClear();
	return render(<ExpoRoot context={getMockContext("./app")} location={location} />);
}

export const seen = (text: string | RegExp) => screen.findByText(text, {}, PATIENCE);
export const eventually = (check: () => unknown) => waitFor(check, PATIENCE);
/** Waits for a toast by what a screen reader is told, since the toast itself may have gone. */
export const announced = (message: string | RegExp) =>
	eventually(() =>
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
			typeof message === "string" ? message : expect.stringMatching(message),
		),
	);
/** Lets the reads that are under way reach the screen. */
export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

export async function tap(name: string | RegExp, role = "button") {
	fireEvent.press(await screen.findByRole(role, { name, disabled: false }, PATIENCE));
}

export async function fill(label: string, text: string) {
	fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);
}

export async function enterPin(pin: string, submit: "Unlock" | "Continue") {
	for (const name of [...pin, submit]) await tap(name);
	await settle();
}
