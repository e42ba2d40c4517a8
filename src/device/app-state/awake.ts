import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "long job";

/** A sleeping screen sends the app to the background, where a long job stands still. */
export async function whileAwake<Result>(work: () => Promise<Result>): Promise<Result> {
	// A browser may refuse, and the job goes on without it.
	const waking = activateKeepAwakeAsync(TAG).catch(() => undefined);
	try {
		return await work();
	} finally {
		waking.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
	}
}
