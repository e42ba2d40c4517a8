import { lazy, type ReactNode, Suspense, useState } from "react";
import { View } from "react-native";
import { CenteredMessage } from "@/components/ui/centered-message";
import { Header } from "@/components/ui/header";
import { Overlay } from "@/components/ui/overlay";
import { Progress } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Block } from "@/src/types/block";
import type { PlainFile } from "@/src/types/plain-file";
import { SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import type { NotebookFind } from "./use-notebook-find";
import { useDecryptedFile } from "./use-temporary-file";

const PdfPages = lazy(async () => ({ default: (await import("./pdf-pages")).PdfPages }));

export interface PdfPagesProps {
	file: PlainFile;
	/** A page's width over its height. */
	shape: number;
	/** Where to start, from 0. Later changes are ignored. */
	firstPage: number;
	onPage: (page: number) => void;
	onFailure: () => void;
}

/** The first page's width over its height, within what a row can show. */
export function pageShape({ width, height }: Block): number {
	return Math.min(2, Math.max(0.5, (width ?? 3) / (height ?? 4)));
}

interface PdfViewerProps extends Pick<PdfPagesProps, "firstPage"> {
	block: Block;
	onClose: () => void;
}

export function PdfViewer({ block, firstPage, onClose }: PdfViewerProps): ReactNode {
	const styles = useStyles();
	const { file, share, failure } = useDecryptedFile(block);
	const [page, setPage] = useState(firstPage);
	const [isBroken, setBroken] = useState(false);
	const name = block.fileName ?? "PDF";
	const waiting = (
		<View style={styles.waiting}>
			<Progress label="Opening PDF" share={share} />
		</View>
	);
	return (
		<Overlay label={name} placement="fill" onClose={onClose}>
			<Screen>
				<Header title={name} onBack={onClose} />
				<View style={styles.desk}>
					{failure || isBroken ? (
						<CenteredMessage
							title="This PDF cannot be shown"
							hint={failure ?? "Share it to open it in another app."}
						/>
					) : (
						<Suspense fallback={waiting}>
							{file ? (
								<PdfPages
									file={file}
									shape={pageShape(block)}
									firstPage={page}
									onPage={setPage}
									onFailure={() => setBroken(true)}
								/>
							) : (
								waiting
							)}
						</Suspense>
					)}
				</View>
				<Text variant="small" tone="quiet" centered style={styles.place}>
					Page {page + 1} of {block.pageCount}
				</Text>
			</Screen>
		</Overlay>
	);
}

/** Opens once, over its notebook, the PDF in which a result's passage lies. */
export function FoundPdf({ blocks, find }: { blocks: Block[]; find: NotebookFind }): ReactNode {
	const [opened, setOpened] = useState(() => {
		const block = blocks.find(({ id }) => id === find.currentBlockId);
		const firstPage = block && find.foundIn(block.id)?.page;
		return block && firstPage !== undefined ? { block, firstPage } : null;
	});
	return opened && <PdfViewer {...opened} onClose={() => setOpened(null)} />;
}

const useStyles = themedStyles((colors) => ({
	desk: { flex: 1, backgroundColor: colors.card },
	waiting: { flex: 1, justifyContent: "center", padding: SPACE.xxl },
	place: { padding: SPACE.md, borderTopWidth: 1, borderTopColor: colors.rule },
}));
