import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { ScreenPrivacy } from "./contract";

const FULL_BLUR = 1;

let requests = 0;

/** Android has one flag for both the switcher and screenshots. */
async function setSecure(secure: boolean): Promise<void> {
	const earlier = String(requests);
	try {
		// The library ignores a key that it knows, though Android may have built a new window since.
		if (secure) await preventScreenCaptureAsync(String(++requests));
	} finally {
		await allowScreenCaptureAsync(earlier);
	}
}

export const screenPrivacy: ScreenPrivacy = {
	setShielded(shielded) {
		if (Platform.OS !== "ios") return setSecure(shielded);
		return shielded
			? enableAppSwitcherProtectionAsync(FULL_BLUR)
			: disableAppSwitcherProtectionAsync();
	},
};
