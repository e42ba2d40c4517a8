import { switcher } from "expo-screen-capture";
import { Platform } from "react-native";
import { protectScreen } from "@/src/device/screen-privacy";

test("a window that Android rebuilt is shielded again, and turning the lock off still frees it", async () => {
	jest.replaceProperty(Platform, "OS", "android");
	await protectScreen(true);
	switcher.secure = false;
	await protectScreen(true);
	expect(switcher.secure).toBe(true);
	await protectScreen(false);
	expect(switcher.secure).toBe(false);
});
