import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { type BlockAdder, createBlockAdder } from "@/src/actions/notebook/adding";
import type { NotebookEditor } from "@/src/actions/notebook/editor";
import { locator } from "@/src/device/location";
import { mediaDevices } from "@/src/device/media";
import { pickers } from "@/src/device/pickers";
import { recorder } from "@/src/device/recorder";
import { RETRY_OFFER_MS } from "./use-notebook-editor";

const DEVICES = { ...mediaDevices, pickers, locator, recorder };

/** What fails after the page has closed is told in a toast. */
function toastFailure({ state }: BlockAdder): void {
	const adding = state.get();
	if (adding.step !== "failed") return;
	const action = adding.retry && { label: "Try again", onPress: adding.retry };
	showToast(adding.message, action && { action, durationMs: RETRY_OFFER_MS });
}

export function useBlockAdder(editor: NotebookEditor): BlockAdder {
	const library = useLibrary();
	const [adder] = useState(() => createBlockAdder(library, DEVICES, editor));
	useFocusEffect(
		useCallback(() => {
			adder.setInSight(true);
			return () => adder.setInSight(false);
		}, [adder]),
	);
	useEffect(() => () => void adder.state.subscribe(() => toastFailure(adder)), [adder]);
	return adder;
}
