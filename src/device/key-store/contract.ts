/** Keeps the library's one data key. Each call rejects when the keystore itself fails. */
export interface KeyStore {
	/** Null when there is no key, which may mean that it was lost. */
	read(): Promise<Uint8Array | null>;
	write(key: Uint8Array): Promise<void>;
	remove(): Promise<void>;
}
