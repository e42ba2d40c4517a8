import { type ReactNode, useState } from "react";
import { RenameDialog } from "@/components/entry-menu/rename-dialog";
import { IconButton } from "@/components/ui/icon-button";
import { Menu, type MenuItem } from "@/components/ui/menu";
import { outlineOf } from "@/src/markdown/outline";
import type { Reading } from "@/src/markdown/reading";
import type { Entry } from "@/src/types/entry";
import { OriginalViewer, UseOriginalDialog } from "./original";
import { OutlineSheet } from "./outline-sheet";
import type { Scroller } from "./scroller";

interface ReaderMenuProps {
	entry: Entry;
	reading: Reading;
	scroller: Scroller;
	onFind: () => void;
}

/** The header's menu, and what its items open. */
export function ReaderMenu({ entry, reading, scroller, onFind }: ReaderMenuProps): ReactNode {
	const [open, setOpen] = useState<"menu" | "outline" | "rename" | "original" | null>(null);
	const [isConfirming, setConfirming] = useState(false);
	const close = (): void => setOpen(null);
	const confirm = (): void => setConfirming(true);
	const outline = open ? outlineOf(reading.rows) : [];

	const items: MenuItem[] = [];
	if (entry.bodyMd) items.push({ label: "Find", icon: "search", onPress: onFind });
	if (outline.length > 0)
		items.push({ label: "Outline", icon: "list", onPress: () => setOpen("outline") });
	items.push({ label: "Rename", icon: "edit-2", onPress: () => setOpen("rename") });
	if (entry.hasOriginal) {
		items.push(
			{ label: "Show original", icon: "file", onPress: () => setOpen("original") },
			{ label: "Use original", icon: "rotate-ccw", destructive: true, onPress: confirm },
		);
	}

	return (
		<>
			<IconButton
				icon="more-horizontal"
				label="Show entry actions"
				onPress={() => setOpen("menu")}
			/>
			{open === "menu" && <Menu title={entry.title} items={items} onClose={close} />}
			{open === "outline" && (
				<OutlineSheet
					outline={outline}
					reading={reading}
					currentRow={scroller.top()?.row ?? -1}
					onChoose={(row) => scroller.jumpTo({ row, depth: 0 })}
					onClose={close}
				/>
			)}
			{open === "rename" && <RenameDialog entry={entry} onClose={close} />}
			{open === "original" && entry.hasOriginal && (
				<OriginalViewer entry={entry} onUse={confirm} onClose={close} />
			)}
			{isConfirming && (
				<UseOriginalDialog entryId={entry.id} onUsed={close} onClose={() => setConfirming(false)} />
			)}
		</>
	);
}
