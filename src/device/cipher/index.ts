import { utf8fromString } from "@exodus/bytes/utf8.js";
import {
	AESEncryptionKey,
	AESSealedData,
	aesDecryptAsync,
	aesEncryptAsync,
	CryptoDigestAlgorithm,
	digest,
	getRandomValues,
	randomUUID,
} from "expo-crypto";
import { type Cipher, SEAL_OVERHEAD, type Sealer } from "./contract";

function nativeSealer(key: AESEncryptionKey): Sealer {
	return {
		async seal(plain, context) {
			const additionalData = utf8fromString(context);
			const sealed = await (await aesEncryptAsync(plain, key, { additionalData })).combined();
			// Android sizes its output from an estimate, and a padded message would never open again.
			if (sealed.length !== plain.length + SEAL_OVERHEAD) throw new Error("The cipher misbehaved");
			return sealed;
		},
		async unseal(sealed, context) {
			const additionalData = utf8fromString(context);
			const message = AESSealedData.fromCombined(sealed);
			const padded = await aesDecryptAsync(message, key, { additionalData });
			// Some Android devices append zeros.
			return padded.subarray(0, sealed.length - SEAL_OVERHEAD);
		},
	};
}

export const cipher: Cipher = {
	randomId: randomUUID,
	// `getRandomBytes` can fall back to Math.random in development.
	randomBytes: (count) => getRandomValues(new Uint8Array(count)),
	sha256: async (bytes) =>
		new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
	sealerFor: async (key) => nativeSealer(await AESEncryptionKey.import(key)),
};
