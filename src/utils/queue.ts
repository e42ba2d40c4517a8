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
