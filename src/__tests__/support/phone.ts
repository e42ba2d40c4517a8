import { disk } from "expo-file-system";
import { keychain } from "expo-secure-store";
import { storage } from "@/src/device/storage";

/** The phone's own storage code over the stand-ins, as just after installing. */
export function freshPhoneStorage() {
	disk.wipe();
	keychain.reset();
	return storage;
}
