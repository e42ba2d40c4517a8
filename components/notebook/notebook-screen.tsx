import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { FindBar } from "@/components/markdown/find-bar";
import { Button } from "@/components/ui/button";
import { CenteredMessage } from "@/components/ui/centered-message";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { goToLibrary } from "@/hooks/navigation";
import { useEntryQuery } from "@/hooks/use-library-query";
import { getNotebook, type Notebook } from "@/src/actions/notebook/notebook";
import { messageFor } from "@/src/utils/errors";
import { AddBar } from "./add-bar";
import { BlockList } from "./block-list";
import { NotebookHeader } from "./notebook-header";
import { NotebookTitle } from "./notebook-title";
import { FoundPdf } from "./pdf-viewer";
import { SaveFailure } from "./save-failure";
import { useBlockAdder } from "./use-block-adder";
import { useBlockArranging } from "./use-block-arranging";
import { useNotebookEditor } from "./use-notebook-editor";
import { useNotebookFind } from "./use-notebook-find";

/** Any app can send a link here, and an entry's id becomes the name of a folder. */
const FRESH_ID = /^[\da-f-]{36}$/;

interface NotebookScreenProps {
	entryId: string;
	/** Its entry may not exist yet. */
	isNew: boolean;
}

export function NotebookScreen(props: NotebookScreenProps): ReactNode {
	const { value, error } = useEntryQuery(getNotebook, props.entryId);
	const mayBeMade = props.isNew && FRESH_ID.test(props.entryId);
	if (value && (value.entry || mayBeMade)) return <NotebookPage {...props} notebook={value} />;
	return (
		<Screen>
			<Header />
			{value || error ? (
				<CenteredMessage
					title={value ? "This notebook no longer exists" : "This notebook cannot be opened"}
					hint={messageFor(error)}
				>
					<Button label="Back to library" variant="secondary" onPress={goToLibrary} />
				</CenteredMessage>
			) : null}
		</Screen>
	);
}

function NotebookPage({
	entryId,
	isNew,
	notebook: { entry, blocks },
}: NotebookScreenProps & { notebook: Notebook }): ReactNode {
	const editor = useNotebookEditor(entryId, isNew);
	const adder = useBlockAdder(editor);
	const arranging = useBlockArranging(editor, blocks);
	const find = useNotebookFind(entryId, blocks);
	const [editingId, setEditingId] = useState<string | null>(null);

	return (
		<Screen>
			<NotebookHeader entry={entry} editor={editor} />
			{find.count > 0 && (
				<FindBar
					count={find.count}
					index={find.index}
					onPrevious={() => find.step(-1)}
					onNext={() => find.step(1)}
					onClose={find.close}
				/>
			)}
			<KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
				<BlockList
					header={<NotebookTitle entry={entry} editor={editor} />}
					arranging={arranging}
					editor={editor}
					find={find}
					editingId={editingId}
					onEdit={setEditingId}
				/>
				<AddBar adder={adder} isEditing={editingId !== null} onEdit={setEditingId}>
					<SaveFailure editor={editor} adder={adder} />
				</AddBar>
			</KeyboardAvoidingView>
			<FoundPdf blocks={blocks} find={find} />
		</Screen>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
