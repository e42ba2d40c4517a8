import {
	allowScreenCaptureAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR = 1;

let requests = 0;

async function blockScreenshots(blocked: boolean): Promise<void> {
	const earlier = String(requests);
	try {
		// The library ignores a key that it knows, though Android may have built a new window since.
		if (blocked) await preventScreenCaptureAsync(String(++requests));
	} finally {
		await allowScreenCaptureAsync(earlier);
	}
}

/**
 * iOS always covers the app in the switcher, as plugins/launch-code has Android do from version 13.
 * With the lock on, every Android does, through the flag that also blocks screenshots.
 * A page has no say over a browser's tab previews.
 */
export async function protectScreen(lockEnabled: boolean): Promise<void> {
	if (Platform.OS === "android") await blockScreenshots(lockEnabled);
	if (Platform.OS === "ios") await enableAppSwitcherProtectionAsync(FULL_BLUR);
}
