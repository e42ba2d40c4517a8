import { fromHex, toHex } from "@exodus/bytes/hex.js";
import {
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
	WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";
import type { KeyStore } from "./contract";

const ITEM = "library-data-key";
// Binding the key to biometrics or the passcode would destroy it when the owner changes them.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keyStore: KeyStore = {
	async read() {
		const hex = await getItemAsync(ITEM, OPTIONS);
		return hex === null ? null : fromHex(hex);
	},
	write: (key) => setItemAsync(ITEM, toHex(key), OPTIONS),
	remove: () => deleteItemAsync(ITEM, OPTIONS),
};
