import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useLocked } from "@/contexts/lock";
import type { PagePreviews } from "@/src/actions/notebook/pdf";
import { RADIUS, SPACE } from "@/theme/sizes";
import { themedStyles } from "@/theme/use-theme";
import { PrivateImage } from "./private-image";
import { useStillPress } from "./use-still-press";

export const THUMBNAIL_HEIGHT = 132;

interface PageThumbnailProps {
	previews: PagePreviews;
	page: number;
	width: number;
	onOpen: (page: number) => void;
}

export function PageThumbnail({ previews, page, width, onOpen }: PageThumbnailProps): ReactNode {
	const styles = useStyles();
	const press = useStillPress(() => onOpen(page));
	const locked = useLocked();
	/** Null when the page could not be drawn. */
	const [uri, setUri] = useState<string | null>();
	useEffect(() => {
		if (locked) return;
		const stopper = new AbortController();
		previews.get(page, stopper.signal).then(setUri, () => stopper.signal.aborted || setUri(null));
		return () => stopper.abort();
	}, [previews, page, locked]);
	return (
		<Touchable aria-label={`Open page ${page + 1}`} {...press} style={styles.item}>
			<View style={[styles.sheet, { width }]}>
				{uri && <PrivateImage uri={uri} label={`Preview of page ${page + 1}`} />}
				{uri === null && <Icon name="alert-circle" tone="quiet" />}
			</View>
			<Text variant="caption" tone="quiet" centered>
				{page + 1}
			</Text>
		</Touchable>
	);
}

const useStyles = themedStyles((colors) => ({
	item: { gap: SPACE.xs, marginRight: SPACE.sm },
	sheet: {
		height: THUMBNAIL_HEIGHT,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADIUS.media / 2,
		backgroundColor: colors.wash,
	},
}));
