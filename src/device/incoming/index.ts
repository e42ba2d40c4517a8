import { addEventListener, getLinkingURL } from "expo-linking";
import { getShareExtensionKey, ShareIntentModule } from "expo-share-intent";
import { AppState, Platform } from "react-native";
import { logError } from "@/src/logger";
import { createQueue } from "@/src/utils/async";
import type { Incoming, Share } from "./contract";
import { sharesIn } from "./payload";
import { isShareLink } from "./share-link";

const UNREADABLE: Share = { kind: "unreadable" };

/** Asks for a waiting share, which then arrives as an event. */
async function askFor(link: string | null): Promise<void> {
	if (Platform.OS === "android") await ShareIntentModule?.getShareIntent("");
	if (Platform.OS !== "ios" || !link || !isShareLink(link)) return;
	await ShareIntentModule?.getShareIntent(link);
	// iOS keeps the share in its preferences, and would hand it over again.
	await ShareIntentModule?.clearShareIntent(getShareExtensionKey());
}

// The library's hook is not used: it keeps only the later of two shares, forgets one when a
// biometric prompt appears, and hides the addresses that tell equally named files apart.
export const incoming: Incoming = {
	watch(listener) {
		const inOrder = createQueue();
		const oneAtATime = createQueue();

		function report(shares: Promise<Share[]>): void {
			const settled = shares.catch((error: unknown) => {
				logError("Receive a share", error);
				return [UNREADABLE];
			});
			void inOrder(async () => {
				for (const share of await settled) listener(share);
			});
		}
		const reportFailure = (error: unknown): void => report(Promise.reject(error));
		const collect = (link: string | null): void =>
			void oneAtATime(() => askFor(link)).catch(reportFailure);

		const subscriptions = [
			ShareIntentModule?.addListener("onChange", ({ value }) => report(sharesIn(value))),
			ShareIntentModule?.addListener("onError", reportFailure),
			addEventListener("url", ({ url }) => collect(url)),
			// Android keeps each share until it is asked, and resumes the app after every one.
			AppState.addEventListener("change", (state) => state === "active" && collect(null)),
		];
		collect(getLinkingURL());
		return () => {
			for (const subscription of subscriptions) subscription?.remove();
		};
	},
};
