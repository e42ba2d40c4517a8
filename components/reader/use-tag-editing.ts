import { useState } from "react";
import { useLibrary } from "@/contexts/library";
import { useLibraryQuery } from "@/hooks/use-library-query";
import { listTags, setTags } from "@/src/actions/entries/entries";
import { cleanTags } from "@/src/stores/entries/labels";
import type { EntrySummary } from "@/src/types/entry";
import { reportFailure } from "@/src/utils/errors";

const MAX_SUGGESTIONS = 12;
const COMMA = /[,，、،]/;

interface TagEditing {
	tags: string[];
	/** Tags of other entries that hold what is typed, the most used first. */
	suggestions: string[];
	typed: string;
	type(text: string): void;
	error: string | null;
	/** Adds the tags in `text`, which commas part. False when they could not be saved. */
	add(text: string): Promise<boolean>;
	/** Adds a suggestion in place of the tag being typed, and the tags typed before that. */
	accept(suggestion: string): void;
	remove(tag: string): void;
}

/** Every change shows at once and is saved at once. */
export function useTagEditing(entry: Pick<EntrySummary, "id" | "tags">): TagEditing {
	const library = useLibrary();
	const known = useLibraryQuery(listTags).value ?? [];
	const [tags, setShown] = useState(entry.tags);
	const [typed, type] = useState("");
	const [error, setError] = useState<string | null>(null);

	async function save(wanted: string[]): Promise<boolean> {
		try {
			const clean = cleanTags(wanted);
			setError(null);
			setShown(clean);
			await setTags(library, entry.id, clean);
			return true;
		} catch (failure) {
			setShown(tags);
			setError(reportFailure(failure, "The tags could not be saved. Try again."));
			return false;
		}
	}

	async function add(text: string): Promise<boolean> {
		type("");
		const isSaved = await save([...tags, ...text.split(COMMA)]);
		if (!isSaved) type(typed);
		return isSaved;
	}

	const finished = typed.split(COMMA).map((tag) =>
		tag
			.replace(/^[\s#]+/, "")
			.trimEnd()
			.toLowerCase(),
	);
	const sought = finished.pop() ?? "";
	const suggestions = known
		.map(({ name }) => name)
		.filter((name) => !tags.includes(name) && !finished.includes(name) && name.includes(sought))
		.slice(0, MAX_SUGGESTIONS);
	const remove = (tag: string): void => void save(tags.filter((other) => other !== tag));
	const accept = (suggestion: string): void => void add([...finished, suggestion].join());
	return { tags, suggestions, typed, type, error, add, accept, remove };
}
