import { type SearchCursor, type SearchHit, type SearchRequest, search } from "@/src/search";
import type { Library } from "@/src/stores/library";
import type { Page } from "@/src/types/page";
import { repairingDamage } from "../library/damage";

export function searchLibrary(
	library: Library,
	request: SearchRequest,
): Promise<Page<SearchHit, SearchCursor>> {
	return repairingDamage(library, () => search(library.db, request));
}
