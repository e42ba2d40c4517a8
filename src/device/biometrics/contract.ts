export interface Biometrics {
	/** Whether a face or fingerprint of the strong class is enrolled and usable now. */
	isAvailable(): Promise<boolean>;
	/** Shows the system's prompt once. The device's own passcode is never accepted. */
	recognisesOwner(): Promise<boolean>;
}
