import { useEffect, useRef, useState } from "react";
import type { Job } from "@/src/types/job";
import { useAttempt } from "./use-attempt";

interface JobRunner {
	busy: boolean;
	/** From 0 to 1, or null until the job first reports. */
	share: number | null;
	error: string | null;
	run(work: (job: Job) => Promise<void>): void;
}

/** An attempt that reports its progress, and is cancelled when the component goes away. */
export function useJob(fallback: string): JobRunner {
	const { busy, error, attempt } = useAttempt(fallback);
	const [share, setShare] = useState<number | null>(null);
	const current = useRef<AbortController>(null);
	useEffect(() => () => current.current?.abort(), []);

	function run(work: (job: Job) => Promise<void>): void {
		attempt(() => {
			current.current = new AbortController();
			setShare(null);
			// Whole percents, so that a job of many small steps draws a hundred times at most.
			const onProgress = (done: number): void => setShare(Math.floor(done * 100) / 100);
			return work({ signal: current.current.signal, onProgress });
		});
	}

	return { busy, share, error, run };
}
