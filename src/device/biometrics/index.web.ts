import type { Biometrics } from "./contract";

export const biometrics: Biometrics = {
	isAvailable: async () => false,
	recognisesOwner: async () => false,
};
