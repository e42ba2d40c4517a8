export const MAX_DIAGRAM_LENGTH = 50_000;
const QUICK_LENGTH = 10_000;
const QUICK_LINKS = 120;

/** Laying out takes longer with each link. A diagram past the limit is refused at once. */
export function isSlowToDraw(source: string): boolean {
	if (source.length > QUICK_LENGTH) return source.length <= MAX_DIAGRAM_LENGTH;
	return source.split(/[-=.]{2,}|->| & /).length > QUICK_LINKS;
}
