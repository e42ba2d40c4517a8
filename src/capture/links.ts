const TRACKING_PARAMETER =
	/^(?:utm_\w+|(?:fb|g|d|ms|tw|tt|y)clid|[gw]braid|gad_source|srsltid|igshid|igsh|mc_[ce]id|mkt_tok|_hs(?:enc|mi)|_gl|ref_src)(?:=|$)/i;

/** Removes the parameters that only tell a site who sent the reader. The rest stays as written. */
export function stripTracking(url: string): string {
	const fragmentAt = url.includes("#") ? url.indexOf("#") : url.length;
	const queryAt = url.indexOf("?");
	if (queryAt < 0 || queryAt > fragmentAt) return url;
	const parameters = url.slice(queryAt + 1, fragmentAt).split("&");
	const kept = parameters.filter((parameter) => !TRACKING_PARAMETER.test(parameter));
	if (kept.length === parameters.length) return url;
	const query = kept.length > 0 ? `?${kept.join("&")}` : "";
	return url.slice(0, queryAt) + query + url.slice(fragmentAt);
}

/** A base, or a link around many paragraphs, is written out again for each use. */
const MAX_ADDRESS_LENGTH = 2000;

/** The full form of an address found in a page, or null when it has none. */
export function resolveAddress(address: string, base: string | undefined): string | null {
	if (address.length > MAX_ADDRESS_LENGTH) return null;
	// The phone's URL is written in JavaScript, and most addresses have no need of it.
	if (/^https?:\/\/[^\s/]\S*$/.test(address)) return address;
	const origin =
		/^(?:\/[\w-][\w.-]*)+\/?$/.test(address) && /^https?:\/\/[a-z\d.-]+(?=\/)/.exec(base ?? "");
	if (origin) return origin[0] + address;
	try {
		return new URL(address, base).href;
	} catch {
		return null;
	}
}
