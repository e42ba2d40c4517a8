import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { MarkdownList } from "@/components/markdown/markdown-list";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Notice } from "@/components/ui/notice";
import type { PasteRequest } from "@/hooks/use-paste";
import type { Draft } from "@/src/capture/paste/read-paste";
import { SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { PasteFields } from "./paste-fields";
import { usePasteForm } from "./use-paste-form";

interface PastePreviewProps {
	request: PasteRequest;
	draft: Draft;
}

export function PastePreview({ request, draft }: PastePreviewProps): ReactNode {
	const styles = useStyles();
	const form = usePasteForm(draft, request);
	return (
		<KeyboardAvoidingView automaticOffset behavior="padding" style={styles.page}>
			<MarkdownList
				markdown={form.shown.markdown}
				header={<PasteFields form={form} draft={draft} />}
			/>
			<View style={styles.footer}>
				{form.error && <Notice tone="danger" message={form.error} />}
				<Button label="Save" busy={form.busy} onPress={form.save} />
			</View>
			{form.stage === "duplicate" && (
				<Dialog
					title="Save again?"
					message="You saved this same text in the last 10 minutes."
					confirm={{ label: "Save again", onPress: form.save }}
					onCancel={form.resumeEditing}
				/>
			)}
			<LeaveGuard
				when={form.hasWorkToLose}
				onDiscard={form.discard}
				title="Discard this text?"
				message="It has not been saved to your library."
			/>
		</KeyboardAvoidingView>
	);
}

const useStyles = themedStyles((colors) => ({
	page: { flex: 1 },
	footer: {
		gap: SPACE.md,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.md,
		borderTopWidth: 1,
		borderTopColor: colors.rule,
	},
}));
