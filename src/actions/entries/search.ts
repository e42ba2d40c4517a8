import {
	type SearchCursor,
	type SearchHit,
	type SearchRequest,
	searchClose,
	searchExact,
} from "@/src/search";
import type { Library } from "@/src/stores/library";
import type { Page } from "@/src/types/page";
import { repairingIndex } from "../library/indexing";

export function searchLibrary(
	library: Library,
	request: SearchRequest,
): Promise<Page<SearchHit, SearchCursor>> {
	return repairingIndex(library, () => searchExact(library.db, request));
}

/** `language` is the phone's, as a BCP 47 tag. */
export function searchCloseMatches(
	library: Library,
	request: SearchRequest,
	language: string,
): Promise<Page<SearchHit, SearchCursor>> {
	return repairingIndex(library, () => searchClose(library.db, request, language));
}
