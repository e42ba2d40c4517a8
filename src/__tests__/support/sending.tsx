import { readFileSync } from "node:fs";
import { basename } from "node:path";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { pasteboard } from "expo-clipboard";
import { sheet } from "expo-sharing";
import type { ReactNode } from "react";
import { Share } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PreparationDialog } from "@/components/block-controls/preparation-dialog";
import { OverlayHost } from "@/components/ui/overlay";
import { ToastHost } from "@/components/ui/toast";

// A shared file is deleted minutes later, which must not keep Jest waiting.
const startTimer = setTimeout;
globalThis.setTimeout = (...call) =>
	call[1] > 60_000 ? startTimer(...call).unref() : startTimer(...call);

export const textSheet = jest.spyOn(Share, "share");

export function resetSystem() {
	jest.clearAllMocks();
	textSheet.mockResolvedValue({ action: "sharedAction" });
	Object.assign(sheet, { available: true, files: [] });
	pasteboard.held = {};
}

export function show(controls: ReactNode) {
	return render(
		<GestureHandlerRootView>
			<OverlayHost>
				{controls}
				<PreparationDialog />
			</OverlayHost>
			<ToastHost />
		</GestureHandlerRootView>,
	);
}

/** Taps a button, or a choice of the long-press menu, and waits until its work is done. */
export async function tap(name: string) {
	if (!screen.queryByRole("button", { name })) {
		fireEvent(screen.getByRole("button", { name: /^Copy/ }), "longPress");
	}
	const [target] = screen.getAllByRole(/^(button|menuitem)$/, { name });
	await act(async () => fireEvent.press(target));
}

export function lastSharedFile() {
	const { path, mimeType } = sheet.files.at(-1);
	const bytes = readFileSync(path);
	return { name: basename(path), mimeType, bytes, text: bytes.toString() };
}
