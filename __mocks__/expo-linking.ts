const listeners = new Set<(event: { url: string }) => void>();

/** The links with which other apps open this one. */
export const systemLinks = {
	latest: null as string | null,
	open(url: string) {
		this.latest = url;
		for (const listener of listeners) listener({ url });
	},
};

export const { createURL, openURL, openSettings, parse } = jest.requireActual("expo-linking");

export const getLinkingURL = () => systemLinks.latest;

export function addEventListener(_: "url", listener: (event: { url: string }) => void) {
	listeners.add(listener);
	return { remove: () => listeners.delete(listener) };
}
