import { type ReactNode, useState } from "react";
import { ZoomViewer } from "@/components/drawings/zoom-viewer";
import { Notice } from "@/components/ui/notice";
import { Touchable } from "@/components/ui/touchable";
import type { Block } from "@/src/types/block";
import { RADIUS } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { PrivateImage } from "./private-image";
import { useStillPress } from "./use-still-press";
import { useDecryptedFile } from "./use-temporary-file";

/** A tall screenshot is shown smaller, so that it does not fill the page. */
const NARROWEST = 3 / 4;
const MAX_ZOOM = 2;

export function ImageBody({ block }: { block: Block }): ReactNode {
	const styles = useStyles();
	const { file, failure } = useDecryptedFile(block);
	const [isOpen, setOpen] = useState(false);
	const press = useStillPress(() => setOpen(true));
	if (failure) return <Notice tone="danger" message={failure} />;
	const size = { width: block.width ?? 1, height: block.height ?? 1 };
	const picture = file && <PrivateImage uri={file.uri} label={block.fileName ?? "Image"} />;
	return (
		<>
			<Touchable
				aria-label="Open image"
				{...press}
				style={[styles.frame, { aspectRatio: Math.max(NARROWEST, size.width / size.height) }]}
			>
				{picture}
			</Touchable>
			{isOpen && (
				<ZoomViewer label="Image" content={size} maxZoom={MAX_ZOOM} onClose={() => setOpen(false)}>
					{picture}
				</ZoomViewer>
			)}
		</>
	);
}

const useStyles = themedStyles((colors) => ({
	frame: {
		width: "100%",
		overflow: "hidden",
		borderRadius: RADIUS.media,
		backgroundColor: colors.wash,
	},
}));
