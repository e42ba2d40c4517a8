import type { Job } from "@/src/types/job";
import { stopIfCancelled } from "./errors";

/** Finer steps than this would redraw the screen for nothing. */
const STEP = 0.005;

/** Reports one stage's own 0 to 1 as the job's `from` to `to`, and stops a cancelled job. */
function stageOf(job: Job, from: number, to: number): (share: number) => void {
	let reported = from;
	return (share) => {
		stopIfCancelled(job.signal);
		const overall = from + (to - from) * Math.min(1, share);
		if (overall - reported < STEP) return;
		reported = overall;
		job.onProgress?.(overall);
	};
}

/** A stage of `total` units of work. The returned function counts some as done. */
export function countedStage(
	job: Job,
	from: number,
	to: number,
	total: number,
): (units: number) => void {
	const report = stageOf(job, from, to);
	let done = 0;
	return (units) => {
		done += units;
		report(done / Math.max(1, total));
	};
}

interface Readable {
	size: number;
	read(offset: number, length: number): Promise<Uint8Array>;
}

/** A stage that consists of reading `source` from start to end. */
export function readAsStage<Source extends Readable>(
	source: Source,
	job: Job,
	from: number,
	to: number,
): Source {
	const report = stageOf(job, from, to);
	return {
		...source,
		async read(offset: number, length: number) {
			report(offset / source.size);
			return source.read(offset, length);
		},
	};
}
