import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Progress } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { pdf } from "@/src/device/pdf";
import type { PdfDocument } from "@/src/device/pdf/contract";
import { logAs } from "@/src/logger";
import { SPACE } from "@/theme/sizes";
import type { PdfPagesProps } from "./pdf-viewer";
import { PrivateImage } from "./private-image";
import { useTemporaryFile } from "./use-temporary-file";

const PAGE_SIDE = 1800;

export function PdfPages({ file, shape, firstPage, onPage, onFailure }: PdfPagesProps): ReactNode {
	const [start] = useState(firstPage);
	const [opened, setOpened] = useState<PdfDocument>();
	const [frame, setFrame] = useState({ width: 0, height: 0 });
	const fail = useEffectEvent(onFailure);
	useEffect(() => {
		const opening = pdf.open(file);
		opening.then(setOpened, fail);
		return () => void opening.then(({ close }) => close()).catch(logAs("Close a PDF"));
	}, [file]);

	const stride = Math.round(frame.width / shape) + SPACE.sm;
	return (
		<View style={styles.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
			{opened && frame.width > 0 && (
				<FlatList
					tabIndex={0}
					data={Array.from({ length: opened.pageCount }, (_, page) => page)}
					keyExtractor={String}
					renderItem={({ item }) => <Page opened={opened} page={item} height={stride - SPACE.sm} />}
					getItemLayout={(_, index) => ({ index, length: stride, offset: stride * index })}
					initialScrollIndex={start}
					initialNumToRender={2}
					windowSize={3}
					// Lets the last page reach the top, as every other can.
					contentContainerStyle={{ paddingBottom: Math.max(0, frame.height - stride) }}
					onScroll={({ nativeEvent }) =>
						onPage(Math.min(opened.pageCount - 1, Math.round(nativeEvent.contentOffset.y / stride)))
					}
				/>
			)}
		</View>
	);
}

interface PageProps {
	opened: PdfDocument;
	page: number;
	height: number;
}

function Page({ opened, page, height }: PageProps): ReactNode {
	const { file, failure } = useTemporaryFile(
		useCallback(async () => (await opened.pageImage(page, PAGE_SIDE)).file, [opened, page]),
	);
	return (
		<View style={[styles.page, { height }]}>
			{file && <PrivateImage uri={file.uri} label={`Page ${page + 1}`} />}
			{failure && <Text centered>{failure}</Text>}
			{!file && !failure && <Progress label={`Drawing page ${page + 1}`} />}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	page: { justifyContent: "center", marginBottom: SPACE.sm },
});
