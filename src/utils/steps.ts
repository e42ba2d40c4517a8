import { stopIfCancelled } from "./errors";
import { yieldToScreen } from "./pause";

const FRAME_MS = 12;

/** Work that yields wherever it may be paused. */
export type Steps<Result> = Generator<void, Result>;

export function finish<Result>(steps: Steps<Result>): Result {
	let step = steps.next();
	while (!step.done) step = steps.next();
	return step.value;
}

/** Lets the screen draw whenever the work has taken most of a frame. */
export async function finishBetweenFrames<Result>(
	steps: Steps<Result>,
	signal?: AbortSignal,
): Promise<Result> {
	let resumedAt = Date.now();
	let step = steps.next();
	while (!step.done) {
		if (Date.now() - resumedAt > FRAME_MS) {
			await yieldToScreen();
			stopIfCancelled(signal);
			resumedAt = Date.now();
		}
		step = steps.next();
	}
	return step.value;
}

const ITEMS_PER_STEP = 100;
/** A longer text is a step's work by itself. */
const TEXT_PER_STEP = 500;

/** Whether a loop has come far enough to offer the screen a turn. */
export const isPause = (count: number): boolean => count % ITEMS_PER_STEP === ITEMS_PER_STEP - 1;

export function* mapInSteps<Item, Result>(
	items: Item[],
	convert: (item: Item, at: number) => Result,
): Steps<Result[]> {
	const results: Result[] = [];
	for (const item of items) {
		if (isPause(results.length) || (typeof item === "string" && item.length > TEXT_PER_STEP)) yield;
		results.push(convert(item, results.length));
	}
	return results;
}

export function* eachInSteps<Item>(
	items: readonly Item[],
	visit: (item: Item) => void,
): Steps<void> {
	for (let at = 0; at < items.length; at++) {
		if (isPause(at)) yield;
		visit(items[at] as Item);
	}
}

/**
 * Walks a tree in order. `enter` gives the children to walk into, after which `leave` is called.
 * It keeps its own stack, since a generator for each node is slow without a JIT.
 */
export function* walkInSteps<Node>(
	roots: readonly Node[],
	enter: (node: Node) => readonly Node[] | undefined,
	leave?: (node: Node) => void,
): Steps<void> {
	const above: { nodes: readonly Node[]; at: number }[] = [];
	let nodes = roots;
	for (let at = 0, count = 1; ; count++) {
		if (count % ITEMS_PER_STEP === 0) yield;
		if (at < nodes.length) {
			const node = nodes[at++] as Node;
			if (typeof node === "string" && node.length > TEXT_PER_STEP) yield;
			const children = enter(node);
			if (!children) continue;
			above.push({ nodes, at });
			nodes = children;
			at = 0;
		} else {
			const outer = above.pop();
			if (!outer) return;
			({ nodes, at } = outer);
			leave?.(nodes[at - 1] as Node);
		}
	}
}
