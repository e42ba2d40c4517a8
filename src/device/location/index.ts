import {
	Accuracy,
	getCurrentPositionAsync,
	requestForegroundPermissionsAsync,
} from "expo-location";
import { withinTime } from "@/src/utils/async";
import { whilePrompting } from "../app-state";
import { FIX_LIMIT_MS, type Locator } from "./contract";

export const locator: Locator = {
	async current() {
		const { granted } = await whilePrompting(requestForegroundPermissionsAsync);
		if (!granted) return { refused: "location" };
		const fix = getCurrentPositionAsync({
			accuracy: Accuracy.High,
			mayShowUserSettingsDialog: false,
		}).then(
			({ coords }) => ({ lat: coords.latitude, lng: coords.longitude }),
			() => null,
		);
		return withinTime(FIX_LIMIT_MS, fix);
	},
};
