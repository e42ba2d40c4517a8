import { findTag, HEADINGS, lineOf, type Tag } from "../html/tree";
import { keyOf } from "./headline";
import { contains, type Part } from "./survey";

const MIN_LEAD_LENGTH = 70;
/** Further from the title than this many parts, text belongs to something else. */
const MAX_DISTANCE = 150;

/** The opening paragraphs and picture, which pages often set apart between the title and the body. */
export function findLead(parts: Part[], heading: Part, main: Part, body: string): Tag[] {
	const lead: Tag[] = [];
	const opening = keyOf(body.slice(0, 3000));
	const seen = [opening, keyOf(lineOf(heading.tag))];
	let hasPicture = false;
	let skipUntil = 0;
	for (const part of parts.slice(heading.end, Math.min(main.order, heading.end + MAX_DISTANCE))) {
		if (part.order < skipUntil || contains(part, main)) continue;
		const isAside =
			part.isTeaser ||
			part.furniture === "certain" ||
			part.tag.name === "aside" ||
			(part.furniture === "suspect" && !/head/i.test(part.tag.name + part.tag.attributes.class));
		if (isAside) {
			skipUntil = part.end;
		} else if (
			part.ownText >= MIN_LEAD_LENGTH &&
			part.links < part.text / 3 &&
			part.prose >= MIN_LEAD_LENGTH
		) {
			skipUntil = part.end;
			const key = keyOf(lineOf(part.tag)).slice(0, 60);
			if (!seen.some((text) => text.includes(key)))
				lead.push(
					HEADINGS.has(part.tag.name) || part.tag.name === "li"
						? { ...part.tag, name: "p" }
						: part.tag,
				);
			seen.push(key);
		} else if (part.tag.name === "figure" && !hasPicture) {
			const picture = findTag(part.tag, ({ name }) => name === "img");
			if (picture) lead.push({ ...part.tag, children: [picture] });
			hasPicture = picture !== undefined;
			skipUntil = part.end;
		}
	}
	return lead;
}
