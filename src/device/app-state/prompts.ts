/** Android's text share resolves before its sheet has sent the app to the background. */
const HANDOVER_MS = 1000;

let openPrompts = 0;
let lastOpenedAt = Number.NEGATIVE_INFINITY;

/** Runs a picker, permission prompt or share sheet, so that it does not count as leaving the app. */
export async function whilePrompting<Result>(work: () => Promise<Result>): Promise<Result> {
	openPrompts += 1;
	lastOpenedAt = performance.now();
	try {
		return await work();
	} finally {
		openPrompts -= 1;
	}
}

export function isPrompting(): boolean {
	return openPrompts > 0 || performance.now() - lastOpenedAt < HANDOVER_MS;
}
