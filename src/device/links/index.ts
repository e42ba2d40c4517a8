import { openSettings, openURL } from "expo-linking";
import type { Links } from "./contract";

export const links: Links = {
	async open(address) {
		await openURL(address);
	},
	openSettings,
};
