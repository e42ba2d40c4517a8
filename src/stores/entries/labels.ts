import { MAX_TAG_LENGTH, MAX_TITLE_LENGTH } from "@/src/types/entry";
import { OwnerError } from "@/src/utils/errors";
import { cutBetweenCharacters, oneLine } from "@/src/utils/text";
import { storableText } from "./storable";

/** One line of 1 to 200 characters. */
export function cleanTitle(typed: string): string {
	return cutBetweenCharacters(oneLine(typed), MAX_TITLE_LENGTH).trimEnd() || "Untitled";
}

/** Lower case, without blanks, repeats or the `#` that people type in front. */
export function cleanTags(typed: string[]): string[] {
	const tags = typed.map((tag) =>
		storableText(
			oneLine(tag.replace(/^[\s#]+/, ""))
				.toLowerCase()
				.normalize("NFC"),
		),
	);
	if (tags.some((tag) => [...tag].length > MAX_TAG_LENGTH)) {
		throw new OwnerError(`A tag can be at most ${MAX_TAG_LENGTH} characters long.`);
	}
	return [...new Set(tags.filter(Boolean))];
}
