export { indexAgreesWithEntries } from "./index/check";
export { INDEX_PAGE_BYTES, openIndex } from "./index/tables";
export {
	countUnindexed,
	indexEntry,
	indexMissing,
	prepareDocument,
	purgeStep,
	relabelEntry,
	unindexEntry,
} from "./index/write";
export { type SearchCursor, type SearchHit, type SearchRequest, search } from "./query/hits";
export { findAcross, findMatches } from "./query/matches";
export type { Query } from "./query/parse";
export type { Snippet } from "./query/snippet";
export type { Passage } from "./text/passages";
