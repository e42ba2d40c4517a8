import type { ReactNode } from "react";
import { Dialog } from "@/components/ui/dialog";
import { Notice } from "@/components/ui/notice";
import { useLibrary } from "@/contexts/library";
import { useAttempt } from "@/hooks/use-attempt";
import { deleteEntry } from "@/src/actions/entries/entries";
import type { EntrySummary } from "@/src/types/entry";

interface DeleteDialogProps {
	entry: Pick<EntrySummary, "id" | "title">;
	onClose: () => void;
	onDeleted?: () => void;
}

export function DeleteDialog({ entry, onClose, onDeleted }: DeleteDialogProps): ReactNode {
	const library = useLibrary();
	const { busy, error, attempt } = useAttempt("It could not be deleted");
	function confirm(): void {
		attempt(async () => {
			await deleteEntry(library, entry.id);
			onClose();
			onDeleted?.();
		});
	}
	return (
		<Dialog
			title="Delete this entry?"
			message={`“${entry.title}” will be removed from this device. This cannot be undone.`}
			confirm={{ label: "Delete", destructive: true, busy, onPress: confirm }}
			onCancel={onClose}
		>
			{error && <Notice tone="danger" message={error} />}
		</Dialog>
	);
}
