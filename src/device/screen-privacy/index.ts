import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { ScreenPrivacy } from "./contract";

const FULL_BLUR = 1;

export const screenPrivacy: ScreenPrivacy = {
	setShielded(shielded) {
		if (Platform.OS === "ios") {
			return shielded
				? enableAppSwitcherProtectionAsync(FULL_BLUR)
				: disableAppSwitcherProtectionAsync();
		}
		// Android has one flag for both the switcher and screenshots.
		return shielded ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
	},
};
