import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { DeleteDialog } from "@/components/entry-menu/delete-dialog";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { goBack } from "@/hooks/navigation";
import { useEntrySending } from "@/hooks/use-sender";
import type { Entry } from "@/src/types/entry";
import type { Palette } from "@/theme/palette";
import { SIZE, SPACE } from "@/theme/sizes";
import { TYPE } from "@/theme/typography";
import { themedStyles } from "@/theme/use-theme";
import { TagsSheet } from "./tags-sheet";

/** What the longest label needs, in ems. With less room the icons stand alone. */
const LABEL_WIDTH = 4.3;

interface Tool {
	label: string;
	icon: IconName;
	onPress: () => void;
	tone?: keyof Palette;
	disabled?: boolean;
}

interface ReaderToolbarProps {
	entry: Entry;
	onListen: () => void;
}

export function ReaderToolbar({ entry, onListen }: ReaderToolbarProps): ReactNode {
	const styles = useStyles();
	const { width, fontScale } = useWindowDimensions();
	const { copyAll, shareEntry, isCopied } = useEntrySending();
	const [open, setOpen] = useState<"tags" | "delete" | null>(null);
	const close = (): void => setOpen(null);
	const tools: Tool[] = [
		{ label: "Listen", icon: "headphones", onPress: onListen, disabled: entry.bodyMd === "" },
		{
			label: "Copy all",
			icon: isCopied ? "check" : "copy",
			tone: isCopied ? "success" : "text",
			onPress: () => copyAll(entry.id),
		},
		{ label: "Share", icon: "share", onPress: () => shareEntry(entry.id) },
		{ label: "Edit", icon: "edit-3", onPress: () => router.navigate(`/entry/${entry.id}/edit`) },
		{ label: "Tags", icon: "tag", onPress: () => setOpen("tags") },
		{ label: "Delete", icon: "trash-2", tone: "danger", onPress: () => setOpen("delete") },
	];
	const room = Math.min(width, SIZE.contentWidth) / tools.length;
	const showsLabels = room >= LABEL_WIDTH * TYPE.caption.fontSize * fontScale;
	return (
		<View role="toolbar" aria-label="Entry" style={styles.bar}>
			{tools.map(({ label, icon, tone, ...press }) => (
				<Touchable key={label} aria-label={label} style={styles.tool} {...press}>
					<Icon name={icon} tone={tone} size={showsLabels ? "medium" : "large"} />
					{showsLabels && (
						<Text variant="caption" tone="quiet" numberOfLines={1}>
							{label}
						</Text>
					)}
				</Touchable>
			))}
			{open === "tags" && <TagsSheet entry={entry} onClose={close} />}
			{open === "delete" && <DeleteDialog entry={entry} onClose={close} onDeleted={goBack} />}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	bar: { flexDirection: "row", borderTopWidth: 1, borderTopColor: colors.rule },
	tool: { flex: 1, alignItems: "center", gap: SPACE.xs, minHeight: SIZE.control + SPACE.md },
}));
