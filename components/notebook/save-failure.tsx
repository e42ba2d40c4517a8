import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { NotebookEditor } from "@/src/actions/notebook-editor";

interface SaveFailureProps {
	editor: NotebookEditor;
	failure: string | null;
}

export function SaveFailure({ editor, failure }: SaveFailureProps): ReactNode {
	if (!failure) return null;
	return (
		<Notice tone="danger" message={failure}>
			<Button small label="Save again" onPress={editor.save} />
		</Notice>
	);
}
