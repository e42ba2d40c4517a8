import { webSealer } from "../cipher/index.web";
import type { KeyStore } from "./contract";

const DATABASE = "library-keys";
const STORE = "keys";
const ITEM = "data-key";

interface WrappedKey {
	/** The page can use this key but never read it out. */
	wrapper: CryptoKey;
	sealed: Uint8Array;
}

function settled<Result>(request: IDBRequest<Result>): Promise<Result> {
	return new Promise((resolve, reject) => {
		request.onsuccess = () => resolve(request.result);
		request.onerror = () => reject(request.error);
	});
}

async function committed<Result>(
	ask: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
	const opening = indexedDB.open(DATABASE);
	opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
	const database = await settled(opening);
	const transaction = database.transaction(STORE, "readwrite", { durability: "strict" });
	const request = ask(transaction.objectStore(STORE));
	database.close();
	return new Promise((resolve, reject) => {
		transaction.oncomplete = () => resolve(request.result);
		transaction.onabort = () => reject(transaction.error);
	});
}

export const keyStore: KeyStore = {
	async read() {
		const wrapped = await committed<WrappedKey | undefined>((store) => store.get(ITEM));
		return wrapped ? webSealer(wrapped.wrapper).unseal(wrapped.sealed, ITEM) : null;
	},
	async write(key) {
		const wrapper = await crypto.subtle.generateKey({ name: "AES-GCM", length: 256 }, false, [
			"encrypt",
			"decrypt",
		]);
		const wrapped: WrappedKey = { wrapper, sealed: await webSealer(wrapper).seal(key, ITEM) };
		// `add` refuses to replace a key that another tab has just made.
		await committed((store) => store.add(wrapped, ITEM));
		// Asks the browser not to evict the library when its disk runs low.
		void navigator.storage.persist();
	},
	remove: async () => void (await settled(indexedDB.deleteDatabase(DATABASE))),
};
