import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";

export { randomUUID } from "node:crypto";

const NONCE = 12;
const TAG = 16;

/** Some Android devices return an output buffer that is longer than its content. */
export const provider = { decryptPadding: 16, encryptPadding: 0 };

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export function getRandomValues(array: Uint8Array) {
	array.set(randomBytes(array.length));
	return array;
}

export async function digest(algorithm: string, bytes: Uint8Array) {
	return new Uint8Array(createHash(algorithm.replace("-", "")).update(bytes).digest()).buffer;
}

export class AESEncryptionKey {
	bytes = new Uint8Array();
	static async import(bytes: Uint8Array) {
		return Object.assign(new AESEncryptionKey(), { bytes });
	}
}

export class AESSealedData {
	bytes = new Uint8Array();
	static fromCombined(bytes: Uint8Array) {
		if (typeof bytes === "string") throw new Error("Android takes only bytes");
		if (bytes.length < NONCE + TAG) throw new Error("Invalid sealed data");
		return Object.assign(new AESSealedData(), { bytes });
	}
	async combined() {
		return this.bytes;
	}
}

type Options = { additionalData: string | Uint8Array };

/** Strings are read as base64. */
const bytesOf = (input: string | Uint8Array) =>
	typeof input === "string" ? Buffer.from(input, "base64") : input;

function padded(parts: Uint8Array[], padding: number) {
	const whole = Buffer.concat([...parts, new Uint8Array(padding)]);
	return new Uint8Array(whole.buffer, whole.byteOffset, whole.length);
}

export async function aesEncryptAsync(plain: Uint8Array, key: AESEncryptionKey, options: Options) {
	const nonce = randomBytes(NONCE);
	const gcm = createCipheriv("aes-256-gcm", key.bytes, nonce).setAAD(
		bytesOf(options.additionalData),
	);
	const parts = [nonce, gcm.update(bytesOf(plain)), gcm.final(), gcm.getAuthTag()];
	return AESSealedData.fromCombined(padded(parts, provider.encryptPadding));
}

export async function aesDecryptAsync(
	{ bytes }: AESSealedData,
	key: AESEncryptionKey,
	options: Options,
) {
	const gcm = createDecipheriv("aes-256-gcm", key.bytes, bytes.subarray(0, NONCE))
		.setAAD(bytesOf(options.additionalData))
		.setAuthTag(bytes.subarray(-TAG));
	return padded([gcm.update(bytes.subarray(NONCE, -TAG)), gcm.final()], provider.decryptPadding);
}
