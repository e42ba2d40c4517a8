import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import Pdf from "react-native-pdf";
import { openLink } from "@/hooks/navigation";
import type { PdfPagesProps } from "./pdf-viewer";

const FIT_WIDTH = 0;

export function PdfPages({ file, firstPage, onPage, onFailure }: PdfPagesProps): ReactNode {
	// The native view loads the file again whenever its `page` changes.
	const [start] = useState(firstPage);
	return (
		<Pdf
			source={{ uri: file.uri }}
			page={start + 1}
			fitPolicy={FIT_WIDTH}
			maxScale={5}
			trustAllCerts={false}
			onPageChanged={(page) => onPage(page - 1)}
			onPressLink={openLink}
			onError={onFailure}
			style={styles.pages}
		/>
	);
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: "transparent" } });
