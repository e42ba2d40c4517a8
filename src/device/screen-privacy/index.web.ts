import type { ScreenPrivacy } from "./contract";

/** A page has no say over the browser's tab previews. */
export const screenPrivacy: ScreenPrivacy = {
	setShielded: async () => {},
};
