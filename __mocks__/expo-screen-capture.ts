import { Platform } from "react-native";

/** What the app switcher shows of the app. */
export const switcher = { blur: 0, secure: false };

export async function enableAppSwitcherProtectionAsync(blur = 0.5) {
	if (Platform.OS !== "ios") throw new Error("App switcher protection is not available");
	switcher.blur = blur;
}

const keys = new Set<string>();

export async function preventScreenCaptureAsync(key = "default") {
	if (!keys.has(key)) switcher.secure = true;
	keys.add(key);
}

export async function allowScreenCaptureAsync(key = "default") {
	keys.delete(key);
	if (keys.size === 0) switcher.secure = false;
}
