import type { ReactNode } from "react";
import { FlatList, View } from "react-native";
import { BlockControls } from "@/components/block-controls/block-controls";
import { MarkdownList } from "@/components/markdown/markdown-list";
import { Button } from "@/components/ui/button";
import { CenteredMessage } from "@/components/ui/centered-message";
import { Dialog } from "@/components/ui/dialog";
import { Header } from "@/components/ui/header";
import { Notice } from "@/components/ui/notice";
import { Overlay } from "@/components/ui/overlay";
import { Progress } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useLibrary } from "@/contexts/library";
import { useAttempt } from "@/hooks/use-attempt";
import { useEntryQuery } from "@/hooks/use-library-query";
import { copyAndShare } from "@/src/actions/copy-and-share/format";
import { getOriginal, restoreOriginal } from "@/src/actions/entries/entries";
import { cutProse } from "@/src/markdown/cuts";
import type { Entry } from "@/src/types/entry";
import { messageFor } from "@/src/utils/errors";
import { SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";

interface OriginalViewerProps {
	entry: Entry;
	onUse: () => void;
	onClose: () => void;
}

/** What arrived, before it was cleaned up or its article was picked out. */
export function OriginalViewer({ entry, onUse, onClose }: OriginalViewerProps): ReactNode {
	const styles = useStyles();
	const { value: text, error } = useEntryQuery(getOriginal, entry.id);
	const isPage = entry.kind !== "answer";
	const note = (
		<Text variant="small" tone="quiet" style={styles.note}>
			{isPage
				? "All the text of the page, as it arrived."
				: "The text as it arrived, before clean-up."}
		</Text>
	);

	function content(): ReactNode {
		if (text === undefined && !error) return <Progress label="Opening" />;
		if (!text) {
			const hint = messageFor(error, "Go back and open it again.");
			return <CenteredMessage title="The original could not be read" hint={hint} />;
		}
		if (isPage) return <MarkdownList markdown={text} header={note} />;
		return (
			<FlatList
				tabIndex={0}
				data={[...cutProse(text)]}
				renderItem={({ item }) => <Text selectable>{item}</Text>}
				ListHeaderComponent={note}
				initialNumToRender={2}
				windowSize={5}
				scrollsChildToFocus={false}
				contentContainerStyle={styles.text}
			/>
		);
	}

	return (
		<Overlay label="Original" placement="fill" onClose={onClose}>
			<Screen>
				<Header title="Original" onBack={onClose}>
					{text ? (
						<BlockControls
							formats={copyAndShare("original", () => ({ text, name: "original.txt" }))}
						/>
					) : null}
				</Header>
				<View style={styles.fill}>{content()}</View>
				<View style={styles.footer}>
					<Button label="Use original" variant="secondary" disabled={!text} onPress={onUse} />
				</View>
			</Screen>
		</Overlay>
	);
}

interface UseOriginalDialogProps {
	entryId: string;
	onUsed: () => void;
	onClose: () => void;
}

export function UseOriginalDialog({ entryId, onUsed, onClose }: UseOriginalDialogProps): ReactNode {
	const library = useLibrary();
	const { busy, error, attempt } = useAttempt("The text could not be replaced. Try again.");
	const replace = (): void =>
		attempt(async () => {
			await restoreOriginal(library, entryId);
			onClose();
			onUsed();
		});
	return (
		<Dialog
			title="Use the original?"
			message="It replaces this entry’s text with what first arrived. This cannot be undone."
			confirm={{ label: "Replace text", destructive: true, busy, onPress: replace }}
			onCancel={onClose}
		>
			{error && <Notice tone="danger" message={error} />}
		</Dialog>
	);
}

const useStyles = themedStyles((colors) => ({
	fill: { flex: 1 },
	note: { paddingVertical: SPACE.md },
	text: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl },
	footer: { padding: SPACE.md, borderTopWidth: 1, borderTopColor: colors.rule },
}));
