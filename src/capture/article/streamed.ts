import type { Steps } from "@/src/utils/steps";
import { ancestorsOf, isTag, type Tag } from "../html/tree";
import { scanTags } from "../html/walk";

/** A slot is `B:1` or `P:1`, and what fills it is `S:1`. */
const STREAM_ID = /^[BPS]:\w+$/;
const MAX_SLOT_DEPTH = 100;

/**
 * A page streamed by React sends its slower parts last, hidden, for a script to move into the
 * slots that were left for them. This does the moving.
 */
export function* placeStreamedParts(within: Tag, slots = new Map<string, Tag>()): Steps<void> {
	for (const tag of yield* scanTags(within, ({ attributes }) =>
		STREAM_ID.test(attributes.id ?? ""),
	)) {
		const number = tag.attributes.id?.slice(2) ?? "";
		const slot = slots.get(number);
		if (tag.name === "template") slots.set(number, tag);
		else if (slot?.name === "template" && fill(slot, tag)) yield* placeStreamedParts(slot, slots);
	}
}

function fill(slot: Tag, part: Tag): boolean {
	const around = ancestorsOf(slot, MAX_SLOT_DEPTH);
	if (around.length === MAX_SLOT_DEPTH) return false;
	Object.assign(slot, part, { name: "span", attributes: {}, parent: slot.parent });
	part.children = [];
	for (const child of slot.children.filter(isTag)) child.parent = slot;
	// The root has counted them already.
	for (const above of around.slice(0, -1)) {
		above.textLength += part.textLength;
		above.tagCount += part.tagCount;
	}
	return true;
}
