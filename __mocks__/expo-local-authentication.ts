export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

/** The phone's face or fingerprint reader. */
export const sensor = {
	level: SecurityLevel.NONE,
	matches: false,
	prompts: [],
	reset() {
		Object.assign(this, { level: SecurityLevel.NONE, matches: false, prompts: [] });
	},
};

export const getEnrolledLevelAsync = async () => sensor.level;

export async function authenticateAsync(options) {
	sensor.prompts.push(options);
	// By default the real prompt also lets in anyone who knows the device's passcode.
	if (sensor.matches || !options.disableDeviceFallback) return { success: true };
	return { success: false, error: "authentication_failed" };
}
