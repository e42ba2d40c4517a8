/** One stretch of a list. Pass `next` back as `after` for the following one; null ends the list. */
export interface Page<Item, Cursor> {
	items: Item[];
	next: Cursor | null;
}
