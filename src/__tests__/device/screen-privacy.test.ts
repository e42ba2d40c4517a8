import { switcher } from "expo-screen-capture";
import { Platform } from "react-native";
import { screenPrivacy } from "@/src/device/screen-privacy";

test("a window that Android rebuilt is shielded again, and turning the lock off still frees it", async () => {
	jest.replaceProperty(Platform, "OS", "android");
	await screenPrivacy.setShielded(true);
	switcher.secure = false;
	await screenPrivacy.setShielded(true);
	expect(switcher.secure).toBe(true);
	await screenPrivacy.setShielded(false);
	expect(switcher.secure).toBe(false);
});
