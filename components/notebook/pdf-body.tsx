import { type ReactNode, useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { FlatList } from "react-native-gesture-handler";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useLibrary } from "@/contexts/library";
import { createPagePreviews } from "@/src/actions/notebook/pdf";
import { mediaDevices } from "@/src/device/media";
import type { Block } from "@/src/types/block";
import { formatBytes, formatCount } from "@/src/utils/format";
import { SPACE } from "@/theme/sizes";
import { PageThumbnail, THUMBNAIL_HEIGHT } from "./page-thumbnail";
import { PdfViewer, pageShape } from "./pdf-viewer";

interface PdfBodyProps {
	block: Block;
	/** The page of the search match that the card shows. */
	foundPage?: number;
}

export function PdfBody({ block, foundPage }: PdfBodyProps): ReactNode {
	const library = useLibrary();
	const { id, filePath, mimeType } = block;
	const previews = useMemo(
		() => createPagePreviews(library, mediaDevices, { id, filePath, mimeType }),
		[library, id, filePath, mimeType],
	);
	useEffect(() => () => void previews.close(), [previews]);
	const [openPage, setOpenPage] = useState<number | null>(null);
	const pageCount = block.pageCount ?? 0;
	const width = Math.round(THUMBNAIL_HEIGHT * pageShape(block));
	const stride = width + SPACE.sm;
	return (
		<>
			{foundPage !== undefined && (
				<Button
					small
					variant="secondary"
					label={`Show the match on page ${foundPage + 1}`}
					onPress={() => setOpenPage(foundPage)}
				/>
			)}
			<FlatList
				horizontal
				data={Array.from({ length: pageCount }, (_, page) => page)}
				keyExtractor={String}
				renderItem={({ item }) => (
					<PageThumbnail previews={previews} page={item} width={width} onOpen={setOpenPage} />
				)}
				getItemLayout={(_, index) => ({ index, length: stride, offset: stride * index })}
				initialNumToRender={4}
				windowSize={3}
			/>
			<View>
				<Text variant="strong" numberOfLines={2}>
					{block.fileName}
				</Text>
				<Text variant="small" tone="quiet">
					{formatCount(pageCount, "page")} · {formatBytes(block.sizeBytes ?? 0)}
				</Text>
			</View>
			{openPage !== null && (
				<PdfViewer block={block} firstPage={openPage} onClose={() => setOpenPage(null)} />
			)}
		</>
	);
}
