import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { useLocked } from "@/contexts/lock";
import { getSettings } from "@/src/actions/library/settings";
import { createNarrator, type Narration, type Narrator } from "@/src/actions/listen/read-aloud";
import { listVoices, NO_VOICE } from "@/src/actions/listen/voices";
import { speech } from "@/src/device/speech";
import { type Sentence, sentencesOf } from "@/src/markdown/sentences";
import { OwnerError, reportFailure } from "@/src/utils/errors";

type Session = Narration<Sentence> & { narrator: Narrator };

export interface Listening {
	open: boolean;
	/** The sentence to highlight and scroll to. */
	spoken: Sentence | null;
	session: Session | null;
	start(): void;
	close(): void;
}

/** Reads `markdown` aloud. Leaving the screen ends the reading; the lock pauses it. */
export function useListening(markdown: string): Listening {
	const library = useLibrary();
	const locked = useLocked();
	const focused = useIsFocused();
	const [wanted, setWanted] = useState(false);
	const [session, setSession] = useState<Session | null>(null);
	if (wanted && !focused) setWanted(false);

	useEffect(() => {
		if (!wanted) return;
		let ended = false;
		let pause = (): void => {};
		Promise.all([listVoices(speech), getSettings(library)])
			.then(([voices, { ttsRate, ttsVoiceId }]) => {
				if (ended) return;
				if (voices.length === 0) throw new OwnerError(NO_VOICE);
				const narrator = createNarrator(speech, {
					sentences: sentencesOf(markdown),
					voices,
					voiceId: ttsVoiceId,
					rate: ttsRate,
					onChange: (narration) => setSession({ ...narration, narrator }),
				});
				pause = narrator.pause;
				narrator.play();
			})
			.catch((error: unknown) => {
				showToast(reportFailure(error, "Reading aloud could not start. Try again."));
				setWanted(false);
			});
		return () => {
			ended = true;
			pause();
			setSession(null);
		};
	}, [wanted, markdown, library]);

	useEffect(() => {
		if (locked && session?.playing) session.narrator.pause();
	}, [locked, session]);

	return {
		open: session !== null,
		spoken: session?.spoken ?? null,
		session,
		start: () => setWanted(true),
		close: () => setWanted(false),
	};
}
