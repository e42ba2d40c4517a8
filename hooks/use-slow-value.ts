import { useEffect, useState } from "react";
import { logError } from "@/src/logger";
import { createQueue } from "@/src/utils/async";
import { yieldToScreen } from "@/src/utils/pause";

type Outcome<Value> = { value: Value } | { error: unknown };

const REMEMBERED = 200;
const SLICE_MS = 8;

const inTurn = createQueue();
let sliceStart = 0;

/** A screen can ask for dozens at once, so they run one by one with frames in between. */
function enqueue(work: () => Promise<void>): void {
	void inTurn(async () => {
		if (performance.now() - sliceStart > SLICE_MS) {
			await yieldToScreen();
			sliceStart = performance.now();
		}
		await work();
	});
}

/**
 * Makes a hook that works a value out after the first paint, and is null until then. It remembers
 * recent outcomes, so a row that scrolls back into view has its final size at once. Inputs are JSON.
 */
export function slowValueHook<Inputs extends unknown[], Value>(
	work: (...inputs: Inputs) => Promise<Value>,
): (...inputs: Inputs) => Outcome<Value> | null {
	const recent = new Map<string, Outcome<Value>>();

	async function outcomeOf(key: string, inputs: Inputs): Promise<Outcome<Value>> {
		const outcome =
			recent.get(key) ??
			(await work(...inputs).then(
				(value) => ({ value }),
				(error: unknown) => {
					logError("Draw a figure", error);
					return { error };
				},
			));
		recent.set(key, outcome);
		const [oldest = key] = recent.keys();
		if (recent.size > REMEMBERED) recent.delete(oldest);
		return outcome;
	}

	return function useSlowValue(...inputs: Inputs): Outcome<Value> | null {
		const key = JSON.stringify(inputs);
		const [done, setDone] = useState<{ key: string; outcome: Outcome<Value> }>();
		const outcome = done?.key === key ? done.outcome : (recent.get(key) ?? null);
		useEffect(() => {
			let isWanted = true;
			enqueue(async () => {
				if (!isWanted) return;
				const result = await outcomeOf(key, JSON.parse(key));
				if (isWanted) setDone({ key, outcome: result });
			});
			return () => {
				isWanted = false;
			};
		}, [key]);
		return outcome;
	};
}
