import type { Library } from "@/src/stores/library";
import type { Block } from "@/src/types/block";
import { createQueue } from "@/src/utils/async";
import { reportFailure } from "@/src/utils/errors";
import { createSignal, type Signal } from "@/src/utils/signal";
import { requireFit } from "@/src/utils/text-limit";
import { createEntry, deleteEntry, getEntry, renameEntry } from "../entries/entries";
import { getBlocks, type Removal, removeBlock, updateBlock } from "./blocks";

export const UNTITLED = "Untitled notebook";
const TYPING_PAUSE_MS = 600;
/** Typing that never pauses is saved this often. */
const LONGEST_UNSAVED_MS = 3000;

type TypedField = "text" | "placeLabel";

export interface Typing {
	title?: string;
	blocks: Record<string, Partial<Pick<Block, TypedField>>>;
	isSaved: boolean;
	/** Why the last save failed. What was typed stays, and is saved by the next try. */
	failure: string | null;
}

/** One visit to a notebook page. */
export interface NotebookEditor {
	entryId: string;
	/** Everything typed during the visit, saved or not. The page shows it over what is stored. */
	typing: Signal<Typing>;
	typeTitle(title: string): void;
	typeInBlock(blockId: string, field: TypedField, value: string): void;
	/** Saves the typing now, and answers whether that worked. */
	save(): Promise<boolean>;
	/** Runs a change. A new notebook gets its entry only now, at the first one. */
	write<Result>(change: () => Promise<Result>): Promise<Result>;
	/** Removes a block. `undo` also brings back those removed just before, which `count` includes. */
	remove(blockId: string): Promise<{ count: number; undo(): Promise<unknown> }>;
	/** Saves, waits for running changes, and deletes a new notebook that holds nothing. */
	leave(): Promise<boolean>;
}

/** A page that was left may still be waiting to delete its notebook, and must spare these. */
const reopened = new Set<string>();

/** Answers whether it did. */
async function deleteIfEmpty(library: Library, entryId: string): Promise<boolean> {
	const entry = await getEntry(library, entryId);
	if (entry?.title !== UNTITLED || entry.tags.length > 0) return false;
	const blocks = await getBlocks(library, entryId);
	const isEmpty = blocks.every(({ type, text }) => type === "text" && !text?.trim());
	if (isEmpty) await deleteEntry(library, entryId);
	return isEmpty;
}

export function createNotebookEditor(
	library: Library,
	entryId: string,
	isNew: boolean,
): NotebookEditor {
	const typing = createSignal<Typing>({ blocks: {}, isSaved: true, failure: null });
	const unsaved = new Map<string, () => Promise<unknown>>();
	const running = new Set<Promise<unknown>>();
	const [creations, saves] = [createQueue(), createQueue()];
	if (!isNew) reopened.add(entryId);
	let exists = !isNew;
	let removals: Removal[] = [];
	let pause: ReturnType<typeof setTimeout> | undefined;
	let deadline: typeof pause;

	async function create(): Promise<void> {
		if (!exists && !(await getEntry(library, entryId))) {
			await createEntry(library, { id: entryId, kind: "notebook", title: UNTITLED });
		}
		exists = true;
	}

	function write<Result>(change: () => Promise<Result>): Promise<Result> {
		const changing = creations(create).then(change);
		running.add(changing);
		return changing.finally(() => running.delete(changing));
	}

	function save(): Promise<boolean> {
		clearTimeout(pause);
		clearTimeout(deadline);
		deadline = undefined;
		return saves(async () => {
			let failure: string | null = null;
			for (const [key, change] of [...unsaved]) {
				try {
					await write(change);
					if (unsaved.get(key) === change) unsaved.delete(key);
				} catch (error) {
					failure = reportFailure(error, "Your changes could not be saved");
				}
			}
			typing.set({ ...typing.get(), isSaved: unsaved.size === 0, failure });
			return failure === null;
		});
	}

	function typed(key: string, shown: Partial<Typing>, change: () => Promise<unknown>): void {
		typing.set({ ...typing.get(), ...shown, isSaved: false });
		unsaved.set(key, change);
		clearTimeout(pause);
		pause = setTimeout(save, TYPING_PAUSE_MS);
		deadline ??= setTimeout(save, LONGEST_UNSAVED_MS);
	}

	return {
		entryId,
		typing,
		save,
		write,
		typeTitle: (title) =>
			typed("title", { title }, () => renameEntry(library, entryId, title.trim() || UNTITLED)),
		typeInBlock(blockId, field, value) {
			const fields = { [field]: value };
			const blocks = { ...typing.get().blocks, [blockId]: fields };
			typed(blockId, { blocks }, () => {
				requireFit("A block", value);
				return updateBlock(library, blockId, fields);
			});
		},
		async remove(blockId) {
			// What was just typed is saved first, so that Undo brings it back too.
			await save();
			const removal = await write(() => removeBlock(library, blockId));
			const undoable = [...removals.filter(({ prolong }) => prolong()), removal];
			removals = undoable;
			return {
				count: undoable.length,
				undo: () => Promise.all(undoable.map(({ undo }) => undo())),
			};
		},
		async leave() {
			const saved = await save();
			if (isNew && saved) await Promise.all(removals.map(({ decided }) => decided));
			while (running.size > 0) await Promise.allSettled(running);
			if (reopened.has(entryId) || !exists || !saved) return saved;
			// Trying a failed recording again then makes the notebook anew.
			exists = !(await deleteIfEmpty(library, entryId));
			return saved;
		},
	};
}
