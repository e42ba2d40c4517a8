import { type ReactNode, useState } from "react";
import { DeleteDialog } from "@/components/entry-menu/delete-dialog";
import { TagsSheet } from "@/components/reader/tags-sheet";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { goBack } from "@/hooks/navigation";
import { useEntrySending } from "@/hooks/use-sender";
import type { NotebookEditor } from "@/src/actions/notebook/editor";
import type { Entry } from "@/src/types/entry";

interface NotebookHeaderProps {
	/** Null until something is put in a new notebook. */
	entry: Entry | null;
	editor: NotebookEditor;
}

export function NotebookHeader({ entry, editor }: NotebookHeaderProps): ReactNode {
	const { copyAll, shareEntry, isCopied } = useEntrySending();
	const [open, setOpen] = useState<"tags" | "delete" | null>(null);
	const close = (): void => setOpen(null);
	/** What is sent is read from the library, so the latest typing goes there first. */
	async function afterSaving(send: (entryId: string) => Promise<void>): Promise<void> {
		if (await editor.save()) await send(editor.entryId);
	}
	return (
		<Header>
			<IconButton
				icon={isCopied ? "check" : "copy"}
				tone={isCopied ? "success" : "text"}
				label="Copy all"
				disabled={!entry}
				onPress={() => afterSaving(copyAll)}
			/>
			<IconButton
				icon="share"
				label="Share"
				disabled={!entry}
				onPress={() => afterSaving(shareEntry)}
			/>
			<IconButton icon="tag" label="Tags" disabled={!entry} onPress={() => setOpen("tags")} />
			<IconButton
				icon="trash-2"
				label="Delete"
				disabled={!entry}
				onPress={() => setOpen("delete")}
			/>
			{entry && open === "tags" && <TagsSheet entry={entry} onClose={close} />}
			{entry && open === "delete" && (
				<DeleteDialog entry={entry} onClose={close} onDeleted={goBack} />
			)}
		</Header>
	);
}
