export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
/** A sealed message is its nonce, its ciphertext and a 16-byte tag. */
export const SEAL_OVERHEAD = NONCE_BYTES + 16;

/** AES-256-GCM under one key. `context` is authenticated, so a message opens only in its place. */
export interface Sealer {
	seal(plain: Uint8Array, context: string): Promise<Uint8Array>;
	/** Rejects when the key, the context or any byte differs. */
	unseal(sealed: Uint8Array, context: string): Promise<Uint8Array>;
}

export interface Cipher {
	/** A UUID. */
	randomId(): string;
	randomBytes(count: number): Uint8Array;
	sha256(bytes: Uint8Array): Promise<Uint8Array>;
	sealerFor(key: Uint8Array): Promise<Sealer>;
}
