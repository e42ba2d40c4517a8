/** Waits for work that has no time limit of its own, and gives null when it is late. */
export function withinTime<Result>(limitMs: number, work: Promise<Result>): Promise<Result | null> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(() => resolve(null), limitMs);
		work.finally(() => clearTimeout(timer)).then(resolve, reject);
	});
}
