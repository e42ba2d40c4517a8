import { Cancelled } from "@/src/utils/errors";
import { yieldToScreen } from "@/src/utils/pause";
import { finishBetweenFrames, type Steps } from "@/src/utils/steps";

/** For an effect: starts the work once the screen has drawn, and returns what stops it. */
export function runInBackground<Result>(
	steps: Steps<Result>,
	onDone: (result: Result) => void,
): () => void {
	const stopper = new AbortController();
	yieldToScreen()
		.then(() => finishBetweenFrames(steps, stopper.signal))
		.then(
			(result) => stopper.signal.aborted || onDone(result),
			(error: unknown) => {
				if (!(error instanceof Cancelled)) throw error;
			},
		);
	return () => stopper.abort();
}
