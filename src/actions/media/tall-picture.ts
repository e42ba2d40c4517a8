import type { Band, Size } from "@/src/device/images/contract";

// A scrolling screenshot is read a screenful at a time, since shrinking it loses its letters.

/** In widths of the picture. */
const TALLEST_WHOLE = 3;
const BAND_HEIGHT = 2;
const OVERLAP = 0.25;
const MOST_BANDS = 40;
const MOST_SHARED_LINES = 16;

/** Overlapping bands that cover a tall picture. None for one that can be read whole. */
export function bandsOf({ width, height }: Size): Band[] {
	const total = height / width;
	if (total <= TALLEST_WHOLE) return [];
	const count = Math.min(MOST_BANDS, Math.ceil((total - OVERLAP) / (BAND_HEIGHT - OVERLAP)));
	const step = (total - OVERLAP) / count;
	return Array.from({ length: count }, (_, at) => ({
		top: (at * step) / total,
		bottom: Math.min(1, ((at + 1) * step + OVERLAP) / total),
	}));
}

const keyOf = (line: string): string => line.replace(/[\s.,'’]/g, "").toLowerCase();

/** Each line with the blank ones after it. */
const linesOf = (text: string): string[] => `${text}\n`.match(/.*\S.*\n+/g) ?? [];

const repeatedKeys = (lines: string[]): string[] =>
	lines.map(keyOf).filter((key, at, keys) => keys.indexOf(key) < at);

/**
 * The text of two bands, with the lines that both hold given once. A line that an edge cut through
 * is dropped only where the other band is seen to have it whole.
 */
export function joinBands(upper: string, lower: string): string {
	const [above, below] = [linesOf(upper), linesOf(lower)];
	// In a list of like items, lines such as "Paid" would agree at any distance.
	const repeated = new Set([
		...repeatedKeys(above.slice(-MOST_SHARED_LINES)),
		...repeatedKeys(below),
	]);
	for (let shared = MOST_SHARED_LINES; shared > 0; shared--) {
		for (const end of [above.length, above.length - 1]) {
			for (const start of [0, 1]) {
				if (shared > end || start + shared > below.length) continue;
				const tail = above.slice(end - shared, end).map(keyOf);
				const agreed = tail.filter((key, at) => key === keyOf(below[start + at] ?? ""));
				const distinct = agreed.filter((key) => !repeated.has(key));
				if (distinct.length <= shared - agreed.length) continue;
				// Each band is trusted for the half of the overlap that is further from its edge.
				const half = Math.floor(shared / 2);
				const lines = [...above.slice(0, end - shared + half), ...below.slice(start + half)];
				return lines.join("").trimEnd();
			}
		}
	}
	return `${upper}\n${lower}`.trim();
}
