import { type ReactNode, useSyncExternalStore } from "react";
import { Button } from "@/components/ui/button";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Notice } from "@/components/ui/notice";
import { useBrowserExits } from "@/components/ui/use-browser-exits";
import { awaitsRetry, type BlockAdder } from "@/src/actions/notebook/adding";
import type { NotebookEditor } from "@/src/actions/notebook/editor";
import { useTyping } from "./use-notebook-editor";

interface SaveFailureProps {
	editor: NotebookEditor;
	adder: BlockAdder;
}

/** Shows typing that could not be saved, and asks before anything unsaved is left behind. */
export function SaveFailure({ editor, adder }: SaveFailureProps): ReactNode {
	const failure = useTyping(editor, (typing) => typing.failure);
	const adding = useSyncExternalStore(adder.state.subscribe, adder.state.get);
	// A closing tab does not wait for the save that its closing starts.
	useBrowserExits(useTyping(editor, ({ isSaved }) => !isSaved));
	return (
		<>
			<LeaveGuard
				when={failure !== null || awaitsRetry(adding)}
				title="Leave without saving?"
				message={`What you ${failure ? "typed" : "added"} last could not be saved.`}
			/>
			{failure && (
				<Notice tone="danger" message={failure}>
					<Button small label="Save again" onPress={editor.save} />
				</Notice>
			)}
		</>
	);
}
