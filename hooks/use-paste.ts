import { router } from "expo-router";
import { showToast } from "@/components/ui/toast";
import { useCaptures } from "@/contexts/captures";
import { cardDefaults, type PasteSource } from "@/src/actions/capture/paste";
import { type Pasted, routeOf } from "@/src/capture/paste/read-paste";
import { clipboard } from "@/src/device/clipboard";
import type { Entry } from "@/src/types/entry";
import { reportFailure } from "@/src/utils/errors";
import { createSignal } from "@/src/utils/signal";

export interface PasteChoices {
	/** Null until the owner types, so that the title follows the version shown. */
	title: string | null;
	source: PasteSource;
	keepsAsPasted: boolean;
}

export interface PasteRequest extends Pasted {
	/** Shared text, unlike the clipboard's, cannot be had again with one tap. */
	isShared?: boolean;
	/** The link card that the text is for. */
	cardId?: string;
	/** That card's title, unless it is only its address. */
	cardTitle?: string | null;
	cardSource?: PasteSource;
	/** With `choices`, for a preview that was open when the app was closed. */
	draftId?: string;
	choices?: PasteChoices;
}

/** What the preview shows, for as long as it is open. */
export const previewed = createSignal<PasteRequest | null>(null);

/** Does nothing while another preview is open. */
export function openPreview(request: PasteRequest): void {
	if (previewed.get()) return;
	previewed.set(request);
	router.push("/paste");
}

/** Sends a link to article capture and other text to the preview. */
export function useTakeText(): (request: PasteRequest) => Promise<void> {
	const { captureLink } = useCaptures();
	return async (request) => {
		const found = routeOf(request);
		if (found.route === "empty") {
			showToast(request.isShared ? "The share was empty" : "Clipboard is empty");
		} else if (found.route !== "article" || (request.cardId && found.remark)) {
			openPreview(request);
		} else if (request.cardId) {
			showToast("The clipboard holds a link. Copy the page's text first.");
		} else {
			await captureLink(found.url, found.remark).catch((error: unknown) =>
				showToast(reportFailure(error, "The link could not be saved")),
			);
		}
	};
}

/** Reads the clipboard and routes it. With a link card, its text fills that card. */
export function usePaste(): (card?: Entry) => Promise<void> {
	const takeText = useTakeText();
	return (card) =>
		clipboard.read().then(
			(content) => {
				if (content.isPicture) {
					return showToast("The clipboard holds a picture, not text. Add pictures in a notebook.");
				}
				const defaults = card && cardDefaults(card);
				const forCard = {
					cardId: card?.id,
					cardTitle: defaults?.title,
					cardSource: defaults?.source,
				};
				return takeText({ ...content, ...forCard });
			},
			(error: unknown) => showToast(reportFailure(error, "The clipboard could not be read")),
		);
}
