import type { Refusal } from "@/src/types/refusal";
import { withinTime } from "@/src/utils/async";
import type { Coordinates } from "@/src/utils/coordinates";
import { FIX_LIMIT_MS, type Locator } from "./contract";

// expo-location's web build accepts a cached position of any age.
export const locator: Locator = {
	current: () =>
		withinTime(
			FIX_LIMIT_MS,
			new Promise<Coordinates | Refusal | null>((resolve) =>
				navigator.geolocation.getCurrentPosition(
					({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
					({ code, PERMISSION_DENIED }) =>
						resolve(code === PERMISSION_DENIED ? { refused: "location" } : null),
					{ enableHighAccuracy: true, maximumAge: 10_000 },
				),
			),
		),
};
