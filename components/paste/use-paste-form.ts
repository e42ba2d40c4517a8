import { useEffect, useMemo, useState } from "react";
import { useLibrary } from "@/contexts/library";
import { goBack, goToLibrary } from "@/hooks/navigation";
import { useAttempt } from "@/hooks/use-attempt";
import { useKeptDraft } from "@/hooks/use-kept-draft";
import type { PasteChoices, PasteRequest } from "@/hooks/use-paste";
import { savePaste } from "@/src/actions/capture/paste";
import { wasSavedRecently } from "@/src/actions/entries/entries";
import type { Draft, Version } from "@/src/capture/paste/read-paste";
import { haptics } from "@/src/device/haptics";

type Stage = "editing" | "duplicate" | "saved";

export interface PasteForm {
	choices: PasteChoices;
	choose(change: Partial<PasteChoices>): void;
	/** Leaving would lose more than what one tap on Paste brings back. */
	hasWorkToLose: boolean;
	discard(): void;
	shown: Version;
	stage: Stage;
	busy: boolean;
	error: string | null;
	/** Stops at the "duplicate" stage when the same text was just saved, unless already there. */
	save(): void;
	resumeEditing(): void;
}

export function usePasteForm(draft: Draft, request: PasteRequest): PasteForm {
	const { cardId, cardTitle = null, cardSource = "AI chat", draftId, isShared } = request;
	const library = useLibrary();
	const [choices, setChoices] = useState<PasteChoices>(
		request.choices ?? { title: cardTitle, source: cardSource, keepsAsPasted: false },
	);
	const [stage, setStage] = useState<Stage>("editing");
	const { busy, error, attempt } = useAttempt("The text could not be saved. Try again.");
	const shown = (choices.keepsAsPasted && draft.asPasted) || draft.cleaned;
	const isEdited = choices.title !== null && choices.title !== (cardTitle ?? shown.title);
	const hasWorkToLose = stage !== "saved" && Boolean(isEdited || isShared || draftId);
	const [id] = useState(() => draftId ?? library.cipher.randomId());
	const kept = useMemo(() => ({ ...request, choices }), [request, choices]);
	const discard = useKeptDraft(id, hasWorkToLose ? kept : null, shown.markdown.length);

	// Leaving waits for a redraw, by which the question about unsaved edits is switched off.
	useEffect(() => {
		if (stage !== "saved") return;
		haptics.success();
		if (cardId) goBack();
		else goToLibrary();
	}, [stage, cardId]);

	async function isDuplicate(): Promise<boolean> {
		for (const version of [draft.cleaned, draft.asPasted]) {
			if (version && (await wasSavedRecently(library, version.markdown))) return true;
		}
		return false;
	}

	async function save(): Promise<void> {
		if (stage === "saved") return;
		if (stage === "editing" && (await isDuplicate())) return setStage("duplicate");
		setStage("editing");
		const title = choices.title?.trim() || shown.title;
		const text = {
			markdown: shown.markdown,
			original: draft.asPasted?.markdown,
			title,
			isTitleTyped: title !== shown.title,
			source: choices.source,
			assistant: draft.assistant,
		};
		await savePaste(library, text, cardId);
		setStage("saved");
	}

	return {
		choices,
		choose: (change) => setChoices({ ...choices, ...change }),
		hasWorkToLose,
		discard,
		shown,
		stage,
		busy: busy || stage === "saved",
		error,
		save: () => attempt(save),
		resumeEditing: () => setStage("editing"),
	};
}
