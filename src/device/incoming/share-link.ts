/** The native code crashes on a link that lacks its last part, and any app can send a link. */
const SHARE_LINK = /^[\w.+-]+:\/\/dataUrl=[\w.+-]+\?nonce=[\w-]+#(?:text|weburl|media|file)$/;

/** Whether this is the link with which the iOS share extension opens the app. */
export const isShareLink = (link: string): boolean => SHARE_LINK.test(link);

/** Such a link names no screen: the app opens at the library, or stays where it is. */
export function routeForLink({ path, initial }: { path: string; initial: boolean }): string | null {
	if (!path.includes("://dataUrl=")) return path;
	return initial ? "/" : null;
}
