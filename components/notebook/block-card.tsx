import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { MenuItem } from "@/components/ui/menu";
import type { NotebookEditor } from "@/src/actions/notebook/editor";
import type { Block } from "@/src/types/block";
import { RADIUS, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { BlockHeading } from "./block-heading";
import { FoundExcerpt } from "./found-excerpt";
import { ImageBody } from "./image-body";
import { LocationBody } from "./location-body";
import { PdfBody } from "./pdf-body";
import { SwipeToDelete } from "./swipe-to-delete";
import { TextBody } from "./text-body";
import { useTyping } from "./use-notebook-editor";
import type { Found } from "./use-notebook-find";
import { VoiceBody } from "./voice-body";

interface BlockCardProps {
	stored: Block;
	index: number;
	count: number;
	found: Found | undefined;
	isEditing: boolean;
	isDragged: boolean;
	editor: NotebookEditor;
	onEdit: (blockId: string | null) => void;
	onDrag: () => void;
	onMove: (from: number, to: number) => void;
	onRemove: (block: Block) => Promise<boolean>;
}

export function BlockCard({
	stored,
	index,
	count,
	found,
	isEditing,
	isDragged,
	editor,
	onEdit,
	onDrag,
	onMove,
	onRemove,
}: BlockCardProps): ReactNode {
	const styles = useStyles();
	const [isSeeking, setSeeking] = useState(false);
	const { id, type } = stored;
	const typed = useTyping(editor, ({ blocks }) => blocks[id]);
	const block = { ...stored, ...typed };
	const edit = (): void => onEdit(id);
	function remove(): Promise<boolean> {
		if (isEditing) onEdit(null);
		return onRemove(block);
	}

	const actions: MenuItem[] = [];
	if (type === "text") actions.push({ label: "Edit", icon: "edit-2", onPress: edit });
	if (index > 0)
		actions.push({ label: "Move up", icon: "arrow-up", onPress: () => onMove(index, index - 1) });
	if (index < count - 1)
		actions.push({
			label: "Move down",
			icon: "arrow-down",
			onPress: () => onMove(index, index + 1),
		});
	actions.push({ label: "Delete", icon: "trash-2", onPress: remove, destructive: true });

	return (
		<View style={styles.row}>
			<SwipeToDelete enabled={!isEditing && !isSeeking && !isDragged} onDelete={remove}>
				<View testID={`block-${type}`} style={[styles.card, isDragged && styles.lifted]}>
					<BlockHeading block={block} actions={actions} onDrag={onDrag} />
					<View style={styles.body}>
						{found && !isEditing && <FoundExcerpt found={found} isText={type === "text"} />}
						{type === "text" && (
							<TextBody
								text={block.text ?? ""}
								found={found}
								isEditing={isEditing}
								onEdit={edit}
								onType={(text) => editor.typeInBlock(id, "text", text)}
							/>
						)}
						{type === "image" && <ImageBody block={block} />}
						{type === "pdf" && <PdfBody block={block} foundPage={found?.page} />}
						{type === "location" && (
							<LocationBody
								block={block}
								onEdit={edit}
								onType={(label) => editor.typeInBlock(id, "placeLabel", label)}
							/>
						)}
						{type === "voice" && <VoiceBody block={block} onSeeking={setSeeking} />}
					</View>
				</View>
			</SwipeToDelete>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md / 2 },
	card: { borderRadius: RADIUS.card, backgroundColor: colors.card },
	lifted: { boxShadow: `0 0 0 1px ${colors.border}, 0 8px 24px ${colors.rule}` },
	body: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
}));
