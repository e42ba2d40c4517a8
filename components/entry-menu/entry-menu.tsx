import { type ReactNode, useState } from "react";
import { Menu } from "@/components/ui/menu";
import { showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { useEntrySending } from "@/hooks/use-sender";
import { setPinned } from "@/src/actions/entries/entries";
import type { EntrySummary } from "@/src/types/entry";
import { reportFailure } from "@/src/utils/errors";
import { DeleteDialog } from "./delete-dialog";
import { RenameDialog } from "./rename-dialog";

interface EntryMenuProps {
	/** The menu is open while there is one. */
	entry: EntrySummary | null;
	onClose: () => void;
}

/** A library row's actions, and the dialogs that they lead to. */
export function EntryMenu({ entry, onClose }: EntryMenuProps): ReactNode {
	const library = useLibrary();
	const { copyAll, shareEntry } = useEntrySending();
	const [renaming, setRenaming] = useState<EntrySummary | null>(null);
	const [deleting, setDeleting] = useState<EntrySummary | null>(null);

	function togglePin({ id, pinned }: EntrySummary): void {
		setPinned(library, id, !pinned).catch((error) =>
			showToast(reportFailure(error, "That could not be saved")),
		);
	}

	return (
		<>
			{entry && (
				<Menu
					title={entry.title}
					onClose={onClose}
					items={[
						{
							label: entry.pinned ? "Unpin" : "Pin",
							icon: "bookmark",
							onPress: () => togglePin(entry),
						},
						{ label: "Rename", icon: "edit-2", onPress: () => setRenaming(entry) },
						{ label: "Copy all", icon: "copy", onPress: () => void copyAll(entry.id) },
						{ label: "Share", icon: "share", onPress: () => void shareEntry(entry.id) },
						{
							label: "Delete",
							icon: "trash-2",
							destructive: true,
							onPress: () => setDeleting(entry),
						},
					]}
				/>
			)}
			{renaming && <RenameDialog entry={renaming} onClose={() => setRenaming(null)} />}
			{deleting && <DeleteDialog entry={deleting} onClose={() => setDeleting(null)} />}
		</>
	);
}
