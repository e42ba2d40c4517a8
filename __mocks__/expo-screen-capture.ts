import { Platform } from "react-native";

/** What the app switcher shows of the app. */
export const switcher = { blur: 0, secure: false };

function setBlur(blur) {
	if (Platform.OS !== "ios") throw new Error("App switcher protection is not available");
	switcher.blur = blur;
}

export const enableAppSwitcherProtectionAsync = async (blur = 0.5) => setBlur(blur);
export const disableAppSwitcherProtectionAsync = async () => setBlur(0);

const keys = new Set<string>();

export async function preventScreenCaptureAsync(key = "default") {
	if (!keys.has(key)) switcher.secure = true;
	keys.add(key);
}

export async function allowScreenCaptureAsync(key = "default") {
	keys.delete(key);
	if (keys.size === 0) switcher.secure = false;
}
