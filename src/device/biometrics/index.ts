import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { whilePrompting } from "../app-state";
import type { Biometrics } from "./contract";

export const biometrics: Biometrics = {
	async isAvailable() {
		return (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
	},

	async recognisesOwner() {
		const result = await whilePrompting(() =>
			authenticateAsync({
				promptMessage: "Unlock your library",
				cancelLabel: "Use PIN",
				// An empty label hides iOS's own "Enter Password" button.
				fallbackLabel: "",
				disableDeviceFallback: true,
				biometricsSecurityLevel: "strong",
			}),
		);
		return result.success;
	},
};
