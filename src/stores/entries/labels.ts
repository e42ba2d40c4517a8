import { titleOf } from "@/src/markdown/title";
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

/** For a text whose lines do not run on into each other, such as a scan. */
export function firstLineTitle(markdown: string): string {
	return titleOf(/\S.*/.exec(markdown)?.[0] ?? "");
}

/** An automatic title for the edited text, taken from it as `title` was from the text before. */
export function followingTitle(title: string, before: string, edited: string): string {
	const isFirstLine = title === firstLineTitle(before) && title !== titleOf(before);
	return isFirstLine ? firstLineTitle(edited) : titleOf(edited);
}
