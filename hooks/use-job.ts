import { useEffect, useRef, useState } from "react";
import { whileAwake } from "@/src/device/app-state";
import type { FixedText } from "@/src/logger";
import type { Job } from "@/src/types/job";
import { Cancelled } from "@/src/utils/errors";
import { createSignal } from "@/src/utils/signal";
import { useAttempt } from "./use-attempt";

export interface JobRunner {
	busy: boolean;
	/** Cancelled, and still clearing up. */
	stopping: boolean;
	/** From 0 to 1, or null until the job first reports. */
	share: number | null;
	error: string | null;
	run(work: (job: Job) => Promise<void>): void;
	cancel(): void;
}

/** A long attempt that reports its progress. It is also cancelled when the component goes away. */
export function useJob<Text extends string>(
	fallback: FixedText<Text>,
	onCancelled: () => void,
): JobRunner {
	const { busy, error, attempt } = useAttempt<Text>(fallback);
	const [share, setShare] = useState<number | null>(null);
	const [stopping, setStopping] = useState(false);
	const current = useRef<AbortController>(null);
	useEffect(() => () => current.current?.abort(), []);

	function run(work: (job: Job) => Promise<void>): void {
		attempt(() => {
			current.current = new AbortController();
			const { signal } = current.current;
			setShare(null);
			setStopping(false);
			// Whole percents, so that a job of many small steps draws a hundred times at most.
			const onProgress = (done: number): void => setShare(Math.floor(done * 100) / 100);
			return whileAwake(() => work({ signal, onProgress })).catch((failure: unknown) => {
				if (!(failure instanceof Cancelled)) throw failure;
				onCancelled();
			});
		});
	}

	function cancel(): void {
		setStopping(true);
		current.current?.abort();
	}

	return { busy, stopping, share, error, run, cancel };
}

/** An import holds the database, which a PIN needs too, so the lock screen shows it until it ends. */
export const runningImport = createSignal<JobRunner | null>(null);
