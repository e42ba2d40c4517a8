import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Button } from "@/components/ui/button";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Notice } from "@/components/ui/notice";
import { TextField } from "@/components/ui/text-field";
import { useLibrary } from "@/contexts/library";
import { goBack } from "@/hooks/navigation";
import { useAttempt } from "@/hooks/use-attempt";
import { editBody } from "@/src/actions/edit-body";
import type { Entry } from "@/src/types/entry";
import { SIZE, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { RoutedEntry } from "./routed-entry";

export function EditorScreen(): ReactNode {
	return <RoutedEntry>{(entry) => <Editor entry={entry} />}</RoutedEntry>;
}

function Editor({ entry }: { entry: Entry }): ReactNode {
	const styles = useStyles();
	const library = useLibrary();
	const [original] = useState(entry.bodyMd);
	const [text, setText] = useState(original);
	const [isSaved, setSaved] = useState(false);
	const { busy, error, attempt } = useAttempt("Your changes could not be saved. Try again.");

	// Leaving waits for the redraw that switches the guard off.
	useEffect(() => {
		if (isSaved) goBack();
	}, [isSaved]);

	function save(): void {
		attempt(async () => {
			if (text !== original) await editBody(library, entry.id, text);
			setSaved(true);
		});
	}

	return (
		<KeyboardAvoidingView automaticOffset behavior="padding" style={styles.page}>
			<View style={styles.bar}>
				<Button label="Cancel" variant="plain" small onPress={goBack} />
				<Button label="Save" small busy={busy} onPress={save} />
			</View>
			{error && (
				<View style={styles.error}>
					<Notice tone="danger" message={error} />
				</View>
			)}
			{/* Uncontrolled, so that a long text is not sent back to the field at every key. */}
			<TextField
				bare
				multiline
				label="Markdown"
				variant="code"
				placeholder="Write in Markdown"
				defaultValue={original}
				readOnly={busy}
				autoCapitalize="none"
				autoCorrect={false}
				spellCheck={false}
				smartInsertDelete={false}
				onChangeText={setText}
				style={styles.field}
			/>
			<LeaveGuard
				when={text !== original && !isSaved}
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
	error: { padding: SPACE.lg, paddingBottom: 0 },
	field: { flex: 1, padding: SPACE.lg },
}));
