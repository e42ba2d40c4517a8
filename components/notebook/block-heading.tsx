import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { BlockControls } from "@/components/block-controls/block-controls";
import { formatItems } from "@/components/block-controls/format-menu";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Menu, type MenuItem } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useSender } from "@/hooks/use-sender";
import { notebookFormats } from "@/src/actions/copy-and-share/entry-formats";
import { haptics } from "@/src/device/haptics";
import type { Block, BlockType } from "@/src/types/block";
import { SIZE, SPACE } from "@/theme/sizes";

const NAMES: Record<BlockType, string> = {
	text: "Text",
	image: "Image",
	pdf: "PDF",
	location: "Location",
	voice: "Voice",
};

interface BlockHeadingProps {
	block: Block;
	actions: MenuItem[];
	onDrag: () => void;
}

/** The top of every card: the handle that drags it, its menu, and Copy and Share. */
export function BlockHeading({ block, actions, onDrag }: BlockHeadingProps): ReactNode {
	const [isOpen, setOpen] = useState(false);
	const { send } = useSender(showToast);
	const formats = notebookFormats(block);
	const name = `${NAMES[block.type]} block`;
	return (
		<View style={styles.heading}>
			<Pressable
				testID="drag-handle"
				accessible={false}
				tabIndex={-1}
				onPressIn={() => {
					haptics.longPress();
					onDrag();
				}}
				style={styles.handle}
			>
				<Icon name="menu" size="small" tone="quiet" />
			</Pressable>
			<Text variant="chip" tone="quiet" numberOfLines={1} style={styles.name}>
				{NAMES[block.type]}
			</Text>
			<IconButton
				icon="more-horizontal"
				tone="quiet"
				label={`Arrange ${name}`}
				accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
				onAccessibilityAction={({ nativeEvent }) =>
					actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
				}
				onPress={() => setOpen(true)}
			/>
			<BlockControls formats={formats} compact />
			{isOpen && (
				<Menu
					title={name}
					items={[...formatItems(formats.slice(2), send), ...actions]}
					onClose={() => setOpen(false)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	heading: {
		flexDirection: "row",
		alignItems: "center",
		padding: SPACE.xs,
		paddingLeft: 2,
		paddingBottom: 0,
	},
	handle: {
		width: SIZE.target,
		height: SIZE.target,
		alignItems: "center",
		justifyContent: "center",
		touchAction: "none",
	},
	name: { flex: 1 },
});
