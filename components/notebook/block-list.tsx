import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";
import { Text } from "@/components/ui/text";
import type { Arranging } from "@/hooks/use-block-arranging";
import type { NotebookFind } from "@/hooks/use-notebook-find";
import type { NotebookEditor, Typing } from "@/src/actions/notebook-editor";
import type { Block } from "@/src/types/block";
import { SPACE } from "@/theme/sizes";
import { BlockCard } from "./block-card";

/** Time for the list to draw and measure the blocks that it has just reached. */
const SETTLE_MS = 80;

interface BlockListProps {
	header: ReactElement;
	arranging: Arranging;
	editor: NotebookEditor;
	typed: Typing["blocks"];
	find: NotebookFind;
	editingId: string | null;
	onEdit: (blockId: string | null) => void;
}

export function BlockList({
	header,
	arranging: { blocks, move, remove },
	editor,
	typed,
	find,
	editingId,
	onEdit,
}: BlockListProps): ReactNode {
	const list = useRef<FlatList<Block>>(null);
	const aim = useRef<{
		blockId?: string | null;
		edge: 0 | 1;
		timer?: ReturnType<typeof setTimeout>;
	}>({ edge: 0 });

	/** Brings a block's top (0) or bottom (1) to that edge of the list. */
	function reveal(blockId: string | null | undefined, edge: 0 | 1): void {
		clearTimeout(aim.current.timer);
		const timer = setTimeout(() => {
			const index = Array.from(list.current?.props.data ?? []).findIndex(
				({ id }) => id === blockId,
			);
			if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: edge, animated: false });
		}, SETTLE_MS);
		aim.current = { blockId, edge, timer };
	}

	// biome-ignore lint/correctness/useExhaustiveDependencies: each step of the find bar scrolls
	useEffect(() => reveal(find.currentBlockId, 0), [find.currentBlockId, find.index]);

	const known = useRef(new Set(blocks.map(({ id }) => id)));
	useEffect(() => {
		const added = blocks.findLast(({ id }) => !known.current.has(id));
		for (const { id } of blocks) known.current.add(id);
		if (added) reveal(added.id, 1);
	});

	return (
		<DraggableFlatList
			ref={list}
			data={blocks}
			keyExtractor={({ id }) => id}
			renderItem={({ item, drag, isActive }) => {
				const index = blocks.findIndex(({ id }) => id === item.id);
				return (
					<BlockCard
						block={typed[item.id] ? { ...item, ...typed[item.id] } : item}
						index={index}
						count={blocks.length}
						found={find.foundIn(item.id)}
						isEditing={editingId === item.id}
						isDragged={isActive}
						editor={editor}
						onEdit={onEdit}
						onDrag={drag}
						onMove={move}
						onRemove={remove}
					/>
				);
			}}
			onDragEnd={({ from, to }) => move(from, to)}
			// The keyboard has taken or given back room.
			onContainerLayout={() => editingId && reveal(editingId, 1)}
			onScrollToIndexFailed={({ index, averageItemLength }) => {
				list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
				reveal(aim.current.blockId, aim.current.edge);
			}}
			ListHeaderComponent={header}
			ListEmptyComponent={
				<View style={styles.empty}>
					<Text variant="hint" tone="quiet">
						Add text, images, PDFs, places and voice memos with the button below.
					</Text>
				</View>
			}
			activationDistance={SPACE.md}
			windowSize={7}
			keyboardShouldPersistTaps="handled"
			containerStyle={styles.fill}
			style={styles.fill}
		/>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	empty: { paddingHorizontal: SPACE.lg },
});
