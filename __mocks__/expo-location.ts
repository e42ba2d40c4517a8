/** With no `coords`, a fix never comes: the real call has no time limit either. */
export const gps = {
	allowed: true,
	coords: null as { latitude: number; longitude: number } | null,
};

export const Accuracy = { High: 4 };

export async function requestForegroundPermissionsAsync() {
	return { granted: gps.allowed };
}

export function getCurrentPositionAsync() {
	return new Promise((resolve) => gps.coords && resolve({ coords: gps.coords }));
}
