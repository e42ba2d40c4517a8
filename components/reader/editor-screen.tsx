import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Notice } from "@/components/ui/notice";
import { Progress } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { dismissToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { goBack } from "@/hooks/navigation";
import { useAttempt } from "@/hooks/use-attempt";
import { UNSAVED_EDIT, useKeptDraft } from "@/hooks/use-kept-draft";
import { useEntryQuery } from "@/hooks/use-library-query";
import { type Edit, editBody, getDraft } from "@/src/actions/entries/drafts";
import type { Entry } from "@/src/types/entry";
import { SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { RoutedEntry } from "./routed-entry";

export function EditorScreen(): ReactNode {
	return <RoutedEntry>{(entry) => <DraftLoader entry={entry} />}</RoutedEntry>;
}

function DraftLoader({ entry }: { entry: Entry }): ReactNode {
	const { value: draft, error } = useEntryQuery(getDraft<Edit>, entry.id);
	if (draft === undefined && !error) return <Progress label="Opening" />;
	// The app may have been closed between a save and the removal of its draft.
	return <Editor entry={entry} draft={draft && draft.text !== entry.bodyMd ? draft : null} />;
}

function Editor({ entry, draft }: { entry: Entry; draft: Edit | null }): ReactNode {
	const styles = useStyles();
	const library = useLibrary();
	const [original] = useState(entry.bodyMd);
	const [first] = useState(
		draft ?? { text: original, cardText: entry.kind === "link" ? original : null },
	);
	const [edit, setEdit] = useState(first);
	const [isSaved, setSaved] = useState(false);
	const [isAsking, setAsking] = useState(false);
	const { busy, error, attempt } = useAttempt("Your changes could not be saved. Try again.");
	const hasChanges = edit.text !== original && !isSaved;
	const discardDraft = useKeptDraft(entry.id, hasChanges ? edit : null, edit.text.length);

	// This runs on each key, where trimming would copy the whole text.
	const isEmptied = hasChanges && !/\S/.test(edit.text) && /\S/.test(original);

	useEffect(() => {
		if (draft) dismissToast(UNSAVED_EDIT);
	}, [draft]);

	// Leaving waits for the redraw that switches the guard off.
	useEffect(() => {
		if (isSaved) goBack();
	}, [isSaved]);

	function save(): void {
		setAsking(false);
		attempt(async () => {
			if (hasChanges) await editBody(library, entry.id, edit);
			setSaved(true);
		});
	}

	return (
		<KeyboardAvoidingView automaticOffset behavior="padding" style={styles.page}>
			<View style={styles.bar}>
				<Button label="Cancel" variant="plain" small onPress={goBack} />
				<Text role="heading" variant="header" numberOfLines={1} style={styles.title}>
					Edit
				</Text>
				<Button label="Save" small busy={busy} onPress={isEmptied ? () => setAsking(true) : save} />
			</View>
			{(error || first.text !== original) && (
				<View style={styles.notice}>
					<Notice
						tone={error ? "danger" : "quiet"}
						message={error ?? "Your unsaved changes are back."}
					/>
				</View>
			)}
			<TextField
				bare
				multiline
				label="Markdown"
				variant="code"
				placeholder="Write in Markdown"
				value={edit.text}
				readOnly={busy}
				autoCapitalize="none"
				autoCorrect={false}
				spellCheck={false}
				smartInsertDelete={false}
				onChangeText={(text) => setEdit({ ...first, text })}
				style={styles.field}
			/>
			{isAsking && (
				<Dialog
					title="Erase all the text?"
					message="The entry will be empty. This cannot be undone."
					cancelLabel="Keep editing"
					confirm={{ label: "Erase", destructive: true, onPress: save }}
					onCancel={() => setAsking(false)}
				/>
			)}
			<LeaveGuard
				when={hasChanges}
				onDiscard={discardDraft}
				title="Discard your changes?"
				message="The entry will stay as it was."
			/>
		</KeyboardAvoidingView>
	);
}

const useStyles = themedStyles((colors) => ({
	page: { flex: 1 },
	bar: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		minHeight: SIZE.target + SPACE.md,
		paddingVertical: SPACE.xs,
		paddingRight: SPACE.lg,
		borderBottomWidth: 1,
		borderBottomColor: colors.rule,
	},
	title: { flexShrink: 1 },
	notice: { padding: SPACE.lg, paddingBottom: 0 },
	field: { flex: 1, padding: SPACE.lg },
}));
