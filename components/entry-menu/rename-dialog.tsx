import { type ReactNode, useState } from "react";
import { Dialog } from "@/components/ui/dialog";
import { TextField } from "@/components/ui/text-field";
import { useLibrary } from "@/contexts/library";
import { useAttempt } from "@/hooks/use-attempt";
import { renameEntry } from "@/src/actions/entries/entries";
import { haptics } from "@/src/device/haptics";
import { type EntrySummary, MAX_TITLE_LENGTH } from "@/src/types/entry";

interface RenameDialogProps {
	entry: Pick<EntrySummary, "id" | "title">;
	onClose: () => void;
}

export function RenameDialog({ entry, onClose }: RenameDialogProps): ReactNode {
	const library = useLibrary();
	const [title, setTitle] = useState(entry.title);
	const { busy, error, attempt } = useAttempt("The title could not be saved");
	const blank = title.trim() === "";
	function save(): void {
		if (blank) return;
		attempt(async () => {
			await renameEntry(library, entry.id, title);
			haptics.success();
			onClose();
		});
	}
	return (
		<Dialog
			title="Rename"
			confirm={{ label: "Save", onPress: save, busy, disabled: blank }}
			onCancel={onClose}
		>
			<TextField
				label="Title"
				value={title}
				onChangeText={setTitle}
				onSubmitEditing={save}
				maxLength={MAX_TITLE_LENGTH}
				error={error}
				returnKeyType="done"
				autoFocus
				selectTextOnFocus
			/>
		</Dialog>
	);
}
