import { useState } from "react";
import { announce, showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { moveBlock, UNDO_MS } from "@/src/actions/notebook/blocks";
import type { NotebookEditor } from "@/src/actions/notebook/editor";
import type { Block } from "@/src/types/block";
import { reportFailure } from "@/src/utils/errors";

export interface Arranging {
	/** In the order that the owner last asked for, which the store may not have yet. */
	blocks: Block[];
	move(from: number, to: number): void;
	/** Answers whether the block was removed. */
	remove(block: Block): Promise<boolean>;
}

function toastFailure(error: unknown): false {
	showToast(reportFailure(error, "The notebook could not be changed"));
	return false;
}

export function useBlockArranging(editor: NotebookEditor, stored: Block[]): Arranging {
	const library = useLibrary();
	const [moved, setMoved] = useState<{ stored: Block[]; blocks: Block[] } | null>(null);
	const blocks = moved?.stored === stored ? moved.blocks : stored;

	return {
		blocks,
		move(from, to) {
			const block = blocks[from];
			if (!block || from === to) return;
			const others = blocks.filter((other) => other !== block);
			setMoved({ stored, blocks: [...others.slice(0, to), block, ...others.slice(to)] });
			moveBlock(library, block.id, to).then(
				() => announce(`Moved to position ${to + 1} of ${blocks.length}`),
				(error) => {
					setMoved(null);
					toastFailure(error);
				},
			);
		},
		remove: ({ id }) =>
			editor.remove(id).then(({ count, undo }) => {
				const action = { label: "Undo", onPress: () => undo().catch(toastFailure) };
				const message = count === 1 ? "Block deleted" : `${count} blocks deleted`;
				showToast(message, { action, expiresAt: Date.now() + UNDO_MS });
				return true;
			}, toastFailure),
	};
}
