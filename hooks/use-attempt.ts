import { useRef, useState } from "react";
import type { FixedText } from "@/src/logger";
import { reportFailure } from "@/src/utils/errors";

interface Attempt {
	busy: boolean;
	/** Why the last attempt failed, in the owner's words. */
	error: string | null;
	/** Does nothing while an earlier attempt is running, so a double tap acts once. */
	attempt: (work: () => Promise<void>) => void;
}

export function useAttempt<Text extends string>(fallback: FixedText<Text>): Attempt {
	const [busy, setBusy] = useState(false);
	const [error, setError] = useState<string | null>(null);
	const running = useRef(false);
	function attempt(work: () => Promise<void>): void {
		if (running.current) return;
		running.current = true;
		setBusy(true);
		setError(null);
		void work()
			.catch((failure) => setError(reportFailure<Text>(failure, fallback)))
			.finally(() => {
				running.current = false;
				setBusy(false);
			});
	}
	return { busy, error, attempt };
}
