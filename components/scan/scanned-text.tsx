import { type ReactNode, useEffect, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Button } from "@/components/ui/button";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { goToLibrary } from "@/hooks/navigation";
import { useAttempt } from "@/hooks/use-attempt";
import { useSender } from "@/hooks/use-sender";
import { addScanToNotebook, saveScan } from "@/src/actions/capture/scan";
import { copy } from "@/src/actions/copy-and-share/format";
import { SIZE, SPACE } from "@/theme/sizes";
import { NotebookChooser } from "./notebook-chooser";

export function ScannedText({ recognised }: { recognised: string }): ReactNode {
	const library = useLibrary();
	const { busy, error, attempt } = useAttempt("The text could not be saved. Try again.");
	const [text, setText] = useState(recognised);
	const [choosing, setChoosing] = useState(false);
	const [saved, setSaved] = useState(false);
	const blank = text.trim() === "";

	// Leaving waits for the guard to stand down.
	useEffect(() => {
		if (saved) goToLibrary();
	}, [saved]);

	function keep(write: () => Promise<unknown>, confirmation: string): void {
		if (saved) return;
		attempt(async () => {
			await write();
			showToast(confirmation);
			setSaved(true);
		});
	}

	return (
		<KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
			<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
				<Text aria-hidden variant="section" tone="quiet">
					Recognised text · tap to edit
				</Text>
				<TextField
					bare
					multiline
					label="Recognised text"
					value={text}
					onChangeText={setText}
					style={styles.text}
				/>
				{error && <Notice tone="danger" message={error} />}
				<View style={styles.pair}>
					<CopyButton text={text} disabled={blank} />
					<Button
						small
						variant="secondary"
						icon="book"
						label="Add to notebook"
						disabled={blank}
						onPress={() => setChoosing(true)}
						style={styles.half}
					/>
				</View>
				<Button
					label="Save as new entry"
					busy={busy}
					disabled={blank}
					onPress={() => keep(() => saveScan(library, text), "Saved")}
				/>
			</ScrollView>
			{choosing && (
				<NotebookChooser
					onChoose={(id) => keep(() => addScanToNotebook(library, text, id), "Added to notebook")}
					onClose={() => setChoosing(false)}
				/>
			)}
			<LeaveGuard
				when={text !== recognised && !blank && !saved}
				title="Discard this text?"
				message="Your changes have not been saved."
			/>
		</KeyboardAvoidingView>
	);
}

function CopyButton({ text, disabled }: { text: string; disabled: boolean }): ReactNode {
	const { send, isCopied } = useSender();
	return (
		<Button
			small
			variant="secondary"
			icon={isCopied ? "check" : "copy"}
			label="Copy"
			disabled={disabled}
			onPress={() => send(copy("text", () => ({ text, name: "Scanned text.txt" })))}
			style={styles.half}
		/>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	page: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
	// No height of its own: it takes the room that is left, and a long text scrolls inside it.
	text: { flexGrow: 1, height: 0, minHeight: SIZE.disc * 2 },
	pair: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
	half: { flexGrow: 1, maxWidth: "100%" },
});
