import { Platform } from "react-native";

/** What the app switcher shows of the app. */
export const switcher = { blur: 0, secure: false };

function setBlur(blur) {
	if (Platform.OS !== "ios") throw new Error("App switcher protection is not available");
	switcher.blur = blur;
}

export const enableAppSwitcherProtectionAsync = async (blur = 0.5) => setBlur(blur);
export const disableAppSwitcherProtectionAsync = async () => setBlur(0);

export async function preventScreenCaptureAsync() {
	switcher.secure = true;
}

export async function allowScreenCaptureAsync() {
	switcher.secure = false;
}
