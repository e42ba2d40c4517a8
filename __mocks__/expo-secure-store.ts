export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

export const keychain = {
	items: new Map<string, string>(),
	/** As on a locked iPhone, where every call throws. */
	unavailable: false,
	/** As on Android, which does not report a write that failed. */
	dropsWrites: false,
	lastOptions: undefined as object | undefined,
	reset() {
		Object.assign(this, { items: new Map(), unavailable: false, dropsWrites: false });
	},
};

function itemsFor(name: string, options?: object) {
	if (!/^[\w.-]+$/.test(name)) throw new Error("Invalid key provided to SecureStore");
	if (keychain.unavailable) throw new Error("User interaction is not allowed");
	keychain.lastOptions = options;
	return keychain.items;
}

export async function getItemAsync(name: string, options?: object) {
	return itemsFor(name, options).get(name) ?? null;
}

export async function setItemAsync(name: string, value: string, options?: object) {
	const items = itemsFor(name, options);
	if (!keychain.dropsWrites) items.set(name, value);
}

export async function deleteItemAsync(name: string, options?: object) {
	itemsFor(name, options).delete(name);
}
