export type Axis = keyof Coordinates;

export const AXES = {
	lat: { limit: 90, positive: "N", negative: "S" },
	lng: { limit: 180, positive: "E", negative: "W" },
} as const;

export function toSixDecimals(degrees: number): number {
	// Adding zero turns -0 into 0.
	return Number(degrees.toFixed(6)) + 0;
}

const NUMBER = String.raw`(\d{1,3}(?:\.\d+)?|\.\d+)`;
const ANGLE = new RegExp(`^([-+]?)${NUMBER}(?:°(?:${NUMBER}'(?:${NUMBER}")?)?)?([NSEW]?)$`);

/** Reads degrees as they are typed or copied: `-33.86`, `33,86° S`, `33°51'36"S`. Null if invalid. */
export function parseDegrees(text: string, axis: Axis): number | null {
	const { limit, positive, negative } = AXES[axis];
	const plain = text
		.replace(/[º˚]/g, "°")
		.normalize("NFKC")
		.trim()
		.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
		.replace(/[−–—]/, "-")
		.replace(/′′|''|[”“]/, '"')
		.replace(/[′’‘]/, "'")
		.replace(/,/g, ".")
		.toUpperCase();
	// A space between digits is a mistake, and closing it would give another place.
	const found = /\d\s+\d/.test(plain) ? null : ANGLE.exec(plain.replace(/\s/g, ""));
	if (!found) return null;
	const [, sign, whole, minutes = 0, seconds = 0, side] = found;
	if (side && (sign || (side !== positive && side !== negative))) return null;
	const degrees = Number(whole) + Number(minutes) / 60 + Number(seconds) / 3600;
	if (degrees > limit || Number(minutes) >= 60 || Number(seconds) >= 60) return null;
	return sign === "-" || side === negative ? -degrees : degrees;
}

/** Splits "48.8584, 2.2945", as map apps copy it. Null unless it is two valid angles. */
export function splitPair(text: string): Record<Axis, string> | null {
	const parts = text.trim().split(/[,;]\s+|;|(?<=[NS])\s+|(?<=\.\d{1,20})[,\s](?=[-−\d])/);
	const [lat = "", lng = ""] = parts;
	const valid = parseDegrees(lat, "lat") !== null && parseDegrees(lng, "lng") !== null;
	return parts.length === 2 && valid ? { lat, lng } : null;
}

export interface Coordinates {
	lat: number;
	lng: number;
}
