import { utf8fromString } from "@exodus/bytes/utf8.js";
import { joinBytes } from "../files/bytes";
import { type Cipher, NONCE_BYTES, type Sealer } from "./contract";

/** WebCrypto's types refuse views of shared memory, which this app never makes. */
type Unshared = Uint8Array<ArrayBuffer>;

function randomBytes(count: number): Unshared {
	return crypto.getRandomValues(new Uint8Array(count));
}

function gcm(nonce: Uint8Array, context: string): AesGcmParams {
	return { name: "AES-GCM", iv: nonce as Unshared, additionalData: utf8fromString(context) };
}

export function webSealer(key: CryptoKey): Sealer {
	return {
		async seal(plain, context) {
			const nonce = randomBytes(NONCE_BYTES);
			const body = await crypto.subtle.encrypt(gcm(nonce, context), key, plain as Unshared);
			return joinBytes([nonce, new Uint8Array(body)]);
		},
		async unseal(sealed, context) {
			const nonce = sealed.subarray(0, NONCE_BYTES);
			const body = sealed.subarray(NONCE_BYTES) as Unshared;
			return new Uint8Array(await crypto.subtle.decrypt(gcm(nonce, context), key, body));
		},
	};
}

/** Serves both the browser and Node. */
export const cipher: Cipher = {
	randomBytes,
	randomId: () => crypto.randomUUID(),
	sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest("SHA-256", bytes as Unshared)),
	sealerFor: async (key) =>
		webSealer(
			await crypto.subtle.importKey("raw", key as Unshared, "AES-GCM", false, [
				"encrypt",
				"decrypt",
			]),
		),
};
