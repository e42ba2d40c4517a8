import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { Text } from "@/components/ui/text";
import type { NotebookEditor } from "@/src/actions/notebook/editor";
import { SPACE } from "@/theme/sizes";
import { BlockCard } from "./block-card";
import type { Arranging } from "./use-block-arranging";
import { useBlockReveal } from "./use-block-reveal";
import type { NotebookFind } from "./use-notebook-find";

interface BlockListProps {
	header: ReactElement;
	arranging: Arranging;
	editor: NotebookEditor;
	find: NotebookFind;
	editingId: string | null;
	onEdit: (blockId: string | null) => void;
}

export function BlockList({
	header,
	arranging: { blocks, move, remove },
	editor,
	find,
	editingId,
	onEdit,
}: BlockListProps): ReactNode {
	const { list, showEndOf, onScrollToIndexFailed } = useBlockReveal(blocks, find);
	return (
		<DraggableFlatList
			ref={list}
			data={blocks}
			keyExtractor={({ id }) => id}
			renderItem={({ item, drag, isActive }) => {
				const index = blocks.findIndex(({ id }) => id === item.id);
				return (
					<BlockCard
						stored={item}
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
			onContainerLayout={() => editingId && showEndOf(editingId)}
			onScrollToIndexFailed={onScrollToIndexFailed}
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
