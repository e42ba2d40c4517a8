import { useEffect, useRef, useState } from "react";
import { useLibrary } from "@/contexts/library";
import { wasSavedRecently } from "@/src/actions/entries";
import { type PasteSource, savePaste } from "@/src/actions/paste";
import type { Draft, Version } from "@/src/capture/paste/read-paste";
import { haptics } from "@/src/device/haptics";
import { messageFor } from "@/src/utils/errors";
import { goBack, goToLibrary } from "./navigation";

interface Choices {
	/** Null until the owner types, so that the title follows the version shown. */
	title: string | null;
	source: PasteSource;
	keepsAsPasted: boolean;
}

type Stage = "editing" | "saving" | "duplicate" | "saved";

export interface PasteForm {
	choices: Choices;
	choose(change: Partial<Choices>): void;
	isEdited: boolean;
	shown: Version;
	stage: Stage;
	error: string | null;
	/** Stops at the "duplicate" stage when the same text was just saved, unless already there. */
	save(): void;
	resumeEditing(): void;
}

const FIRST_CHOICES: Choices = { title: null, source: "AI chat", keepsAsPasted: false };

export function usePasteForm(draft: Draft, cardId: string | undefined): PasteForm {
	const library = useLibrary();
	const [choices, setChoices] = useState(FIRST_CHOICES);
	const [stage, setStage] = useState<Stage>("editing");
	const [error, setError] = useState<string | null>(null);
	// A second tap can arrive before the button redraws as busy.
	const isSaving = useRef(false);
	const shown = (choices.keepsAsPasted && draft.asPasted) || draft.cleaned;

	// Leaving waits for a redraw, by which the question about unsaved edits is switched off.
	useEffect(() => {
		if (stage !== "saved") return;
		haptics.success();
		if (cardId) goBack();
		else goToLibrary();
	}, [stage, cardId]);

	async function attempt(): Promise<Stage> {
		if (stage !== "duplicate") {
			for (const version of [draft.cleaned, draft.asPasted]) {
				if (version && (await wasSavedRecently(library, version.markdown))) return "duplicate";
			}
		}
		const title = choices.title?.trim() || shown.title;
		await savePaste(library, { markdown: shown.markdown, title, source: choices.source }, cardId);
		return "saved";
	}

	async function save(): Promise<void> {
		if (isSaving.current) return;
		isSaving.current = true;
		setStage("saving");
		setError(null);
		const next = await attempt().catch((failure: unknown): Stage => {
			setError(messageFor(failure, "The text could not be saved. Try again."));
			return "editing";
		});
		isSaving.current = next === "saved";
		setStage(next);
	}

	return {
		choices,
		choose: (change) => setChoices({ ...choices, ...change }),
		isEdited: choices.title !== null && choices.title !== shown.title,
		shown,
		stage,
		error,
		save: () => void save(),
		resumeEditing: () => setStage("editing"),
	};
}
