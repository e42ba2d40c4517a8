import { useEffect, useState } from "react";
import { useLibrary } from "@/contexts/library";
import { logError } from "@/src/logger";
import type { Library } from "@/src/stores/library";

export interface Query<Value> {
	/** Undefined until the first read has finished. */
	value: Value | undefined;
	/** Why the last read failed, or null. */
	error: unknown;
}

const NOT_READ = { value: undefined, error: null, entryId: undefined };

/** Reads one entry's data, again whenever that entry changes. `read` must keep its identity. */
export function useEntryQuery<Value>(
	read: (library: Library, entryId: string) => Promise<Value>,
	entryId: string,
): Query<Value> {
	const library = useLibrary();
	const [query, setQuery] = useState<Query<Value> & { entryId?: string }>(NOT_READ);
	useEffect(() => {
		let latest = 0;
		function load(): void {
			latest += 1;
			const turn = latest;
			read(library, entryId).then(
				(value) => turn === latest && setQuery({ value, error: null, entryId }),
				(error) => {
					logError("Read for a screen", error);
					if (turn === latest) setQuery((last) => ({ ...last, error, entryId }));
				},
			);
		}
		load();
		const unsubscribe = library.changes.subscribe((changed) => {
			if (!entryId || changed === null || changed === entryId) load();
		});
		return () => {
			latest += 1;
			unsubscribe();
		};
	}, [library, read, entryId]);
	return query.entryId === entryId ? query : NOT_READ;
}

/** Reads from the library, again whenever anything in it changes. `read` must keep its identity. */
export function useLibraryQuery<Value>(read: (library: Library) => Promise<Value>): Query<Value> {
	return useEntryQuery(read, "");
}
