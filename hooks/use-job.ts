import { useEffect, useRef, useState } from "react";
import type { Job } from "@/src/types/job";
import { Cancelled } from "@/src/utils/errors";

interface JobRunner {
	running: boolean;
	/** From 0 to 1, or null until the job first reports. */
	share: number | null;
	/** Why the last run failed, or null. */
	error: unknown;
	/** Does nothing while a run is under way. */
	run(work: (job: Job) => Promise<void>): void;
}

/** Runs one piece of slow work at a time, and cancels it when the component goes away. */
export function useJob(): JobRunner {
	const [running, setRunning] = useState(false);
	const [share, setShare] = useState<number | null>(null);
	const [error, setError] = useState<unknown>(null);
	const current = useRef<AbortController | null>(null);
	useEffect(() => () => current.current?.abort(), []);

	function run(work: (job: Job) => Promise<void>): void {
		if (current.current) return;
		current.current = new AbortController();
		setRunning(true);
		setShare(null);
		setError(null);
		// Whole percents, so that a job of many small steps draws a hundred times at most.
		const onProgress = (done: number): void => setShare(Math.floor(done * 100) / 100);
		void work({ signal: current.current.signal, onProgress })
			.catch((failure: unknown) => failure instanceof Cancelled || setError(failure))
			.then(() => {
				current.current = null;
				setRunning(false);
			});
	}

	return { running, share, error, run };
}
