import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { useLocked } from "@/contexts/lock";
import { getSettings } from "@/src/actions/library/settings";
import { createNarrator, type Narration, type Narrator } from "@/src/actions/listen/read-aloud";
import { listVoices, NO_VOICE } from "@/src/actions/listen/voices";
import { speech } from "@/src/device/speech";
import { readWhole } from "@/src/markdown/reading";
import { type Sentence, sentencesFrom } from "@/src/markdown/sentences";
import { OwnerError, reportFailure } from "@/src/utils/errors";
import { finishBetweenFrames } from "@/src/utils/steps";

type Session = Narration<Sentence> & { narrator: Narrator };
type Place = Pick<Sentence, "row" | "start">;

const TOP: Place = { row: 0, start: 0 };

export interface Listening {
	open: boolean;
	/** The sentence to highlight and scroll to. */
	spoken: Sentence | null;
	session: Session | null;
	/** Starts with the sentence at `place`, or at the top when nothing is left to read from there. */
	start(place?: Place): void;
	close(): void;
}

/** Reads `markdown` aloud. Leaving the screen ends the reading; the lock pauses it. */
export function useListening(markdown: string): Listening {
	const library = useLibrary();
	const locked = useLocked();
	const focused = useIsFocused();
	const [wanted, setWanted] = useState<Place | null>(null);
	const [session, setSession] = useState<Session | null>(null);
	if (wanted && !focused) setWanted(null);

	useEffect(() => {
		if (!wanted) return;
		let ended = false;
		let pause = (): void => {};
		Promise.all([
			listVoices(speech),
			getSettings(library),
			finishBetweenFrames(readWhole(markdown)),
		])
			.then(([voices, { ttsRate, ttsVoiceId }, reading]) => {
				if (ended) return;
				if (voices.length === 0) throw new OwnerError(NO_VOICE);
				const place = sentencesFrom(reading, wanted, 1).next().done ? TOP : wanted;
				const narrator = createNarrator(speech, {
					sentences: sentencesFrom(reading, place, 1),
					earlier: sentencesFrom(reading, place, -1),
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
				setWanted(null);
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
		start: (place = TOP) => setWanted(place),
		close: () => setWanted(null),
	};
}
