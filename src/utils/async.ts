export type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs each piece of work after the one before it has ended, whether or not that failed. */
export function createQueue(): Queue {
	let last: Promise<unknown> = Promise.resolve();
	return (work) => {
		const turn = last.then(work);
		last = turn.catch(() => undefined);
		return turn;
	};
}

/** Waits for work that has no time limit of its own, and gives null when it is late. */
export function withinTime<Result>(limitMs: number, work: Promise<Result>): Promise<Result | null> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(() => resolve(null), limitMs);
		work.finally(() => clearTimeout(timer)).then(resolve, reject);
	});
}
