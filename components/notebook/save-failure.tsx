import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Notice } from "@/components/ui/notice";
import { useTyping } from "@/hooks/use-notebook-editor";
import type { NotebookEditor } from "@/src/actions/notebook-editor";

export function SaveFailure({ editor }: { editor: NotebookEditor }): ReactNode {
	const failure = useTyping(editor, (typing) => typing.failure);
	return (
		<>
			<LeaveGuard
				when={failure !== null}
				title="Leave without saving?"
				message="What you typed last could not be saved."
			/>
			{failure && (
				<Notice tone="danger" message={failure}>
					<Button small label="Save again" onPress={editor.save} />
				</Notice>
			)}
		</>
	);
}
