import type { FlashListRef } from "@shopify/flash-list";
import { useEffect } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { END_SPACE } from "@/components/markdown/markdown-list";
import { coversAll } from "@/src/markdown/marks";
import { depthOf } from "@/src/markdown/measures";
import type { Place } from "@/src/markdown/places";
import type { Reading } from "@/src/markdown/reading";
import { type Row, rowText } from "@/src/markdown/rows";
import type { TextRange } from "@/src/types/text-range";

// Shares of the list's height.
const COMFORTABLE = { from: 0.08, to: 0.72 };
const RESTING = 0.35;
const UNDER_DRAWING = 0.9;

const TOLERANCE = 2;
const MAX_TRIES = 12;
/** Time for a scroll to be reported and its rows to be measured. */
const JUMP_MS = 60;
const GLIDE_MS = 500;

interface Aim {
	target: Place;
	/** Where it is to stand, as a share of the list's height. */
	share: number;
	/** Where in the content it lay when the list came to rest on it. */
	restedAt?: number;
}

export interface Scroller {
	/** Puts a place at the list's top edge, or that share of its height further down. */
	jumpTo(place: Place, share?: number): void;
	/** Brings a place into easy view, unless it is there already. */
	reveal(target: Place, animated: boolean): void;
	/** What is at the list's top edge, or null while that is its header. */
	top(): Place | null;
	hasMoved(): boolean;
	isShown(): boolean;
	// The list reports to these.
	attach(list: FlashListRef<Row> | null): void;
	onLayout(): void;
	onScroll(): void;
	release(): void;
}

/**
 * Rows have only estimated heights until they are drawn, and drawings and pictures arrive later
 * still. So a place is aimed at again after every layout, until the owner scrolls away from it.
 */
export function createScroller(): Scroller {
	let list: FlashListRef<Row> | null = null;
	let hasLayout = false;
	let aim: Aim | null = null;

	const offset = (): number => list?.getAbsoluteLastScrollOffset() ?? 0;
	/** 0 also in a browser while another screen covers this one. */
	const height = (): number => (hasLayout && list?.getWindowSize().height) || 0;

	function yOf({ row, depth }: Place): number {
		const layout = list?.getLayout(row);
		if (!list || !layout) return 0;
		return list.getFirstItemOffset() + layout.y + layout.height * depth;
	}

	function isNear({ row }: Place): boolean {
		if (!list || height() === 0) return false;
		const { startIndex, endIndex } = list.computeVisibleIndices();
		return row >= startIndex - 1 && row <= endIndex + 1;
	}

	function offsetFor({ target, share }: Aim): number {
		if (!list) return 0;
		const end = list.getFirstItemOffset() + list.getChildContainerDimensions().height + END_SPACE;
		return Math.max(0, Math.min(yOf(target) - height() * share, end - height()));
	}

	const isOn = (own: Aim): boolean => Math.abs(offset() - offsetFor(own)) <= TOLERANCE;

	async function pursue(own: Aim, animated = false): Promise<void> {
		aim = own;
		for (let tries = 0; list && aim === own && height() > 0 && tries < MAX_TRIES; tries++) {
			if (!isNear(own.target)) {
				const viewOffset = -height() * own.share;
				await list.scrollToIndex({ index: own.target.row, viewOffset, animated: false });
				continue;
			}
			if (isOn(own)) break;
			const glides = animated && tries === 0;
			list.scrollToOffset({ offset: offsetFor(own), animated: glides });
			await new Promise((resolve) => setTimeout(resolve, glides ? GLIDE_MS : JUMP_MS));
		}
		own.restedAt = height() > 0 ? yOf(own.target) : Number.NaN;
	}

	return {
		jumpTo: (target, share = 0) => void pursue({ target, share }),
		reveal(target, animated) {
			const share = isNear(target) ? (yOf(target) - offset()) / height() : 1;
			const stays = share > COMFORTABLE.from && share < COMFORTABLE.to;
			void pursue({ target, share: stays ? share : RESTING }, animated);
		},
		top() {
			if (!list || height() === 0 || offset() <= list.getFirstItemOffset()) return null;
			const edge = offset() - list.getFirstItemOffset();
			let row = list.getFirstVisibleIndex();
			// A row of which only a sliver is left has been read.
			if ((list.getLayout(row + 1)?.y ?? Infinity) <= edge + TOLERANCE) row++;
			const layout = list.getLayout(row);
			return layout ? { row, depth: Math.max(0, edge - layout.y) / (layout.height || 1) } : null;
		},
		hasMoved: () => offset() > 0,
		isShown: () => height() > 0,
		attach(next) {
			list = next;
		},
		onLayout() {
			hasLayout = true;
			if (aim?.restedAt === undefined || aim.restedAt === yOf(aim.target)) return;
			void pursue({ target: aim.target, share: aim.share });
		},
		onScroll() {
			if (aim?.restedAt !== undefined && height() > 0 && !isOn(aim)) aim = null;
		},
		release() {
			aim = null;
		},
	};
}

/** Scrolls to a stretch of a row's text whenever it is given a new one. */
export function useReveal(
	scroller: Scroller,
	{ rows, document }: Reading,
	place: ({ row: number } & TextRange) | null,
): void {
	const animated = !useReducedMotion();
	useEffect(() => {
		const row = place && rows[place.row];
		if (!row) return;
		const { kind } = row.element;
		if (kind === "formula" && coversAll(place, row.content))
			scroller.reveal({ row: place.row, depth: 0.5 }, animated);
		// The line that matched is the last of a drawing's row.
		else if (kind === "diagram" || kind === "formula")
			scroller.jumpTo({ row: place.row, depth: 1 }, UNDER_DRAWING);
		else
			scroller.reveal(
				{ row: place.row, depth: depthOf(row, rowText(row, document.definitions), place.start) },
				animated,
			);
		return scroller.release;
	}, [scroller, rows, document, place, animated]);
}
