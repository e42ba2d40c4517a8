import { useRef, useState } from "react";
import { messageFor } from "@/src/utils/errors";

interface Attempt {
	busy: boolean;
	/** Why the last attempt failed, in the owner's words. */
	error: string | null;
	/** Does nothing while an earlier attempt is running, so a double tap acts once. */
	attempt: (work: () => Promise<void>) => void;
}

export function useAttempt(fallback: string): Attempt {
	const [busy, setBusy] = useState(false);
	const [error, setError] = useState<string | null>(null);
	const running = useRef(false);
	function attempt(work: () => Promise<void>): void {
		if (running.current) return;
		running.current = true;
		setBusy(true);
		setError(null);
		void work()
			.catch((failure) => setError(messageFor(failure, fallback)))
			.finally(() => {
				running.current = false;
				setBusy(false);
			});
	}
	return { busy, error, attempt };
}
