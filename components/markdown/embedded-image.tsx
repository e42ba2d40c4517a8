import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { PALETTES } from "@/theme/palette";
import { SIZE } from "@/theme/sizes";

// Android reports the size that it shrank the picture to, so the first box must be roomy.
const UNLOADED: Record<"width" | "height", number> = {
	width: SIZE.contentWidth,
	height: SIZE.contentWidth,
};

interface EmbeddedImageProps {
	/** A `data:` address. */
	address: string;
	label: string;
	/** In a line of text or a table cell, where it is drawn small. */
	isInline?: boolean;
}

export function EmbeddedImage({ address, label, isInline }: EmbeddedImageProps): ReactNode {
	const [size, setSize] = useState(UNLOADED);
	const [hasFailed, setFailed] = useState(false);
	if (hasFailed) {
		return (
			<Text variant="small" tone="quiet">
				This image is damaged.
			</Text>
		);
	}
	const width = isInline ? Math.min(size.width, SIZE.disc) : "100%";
	const picture = (
		<Image
			source={{ uri: address }}
			accessible
			accessibilityLabel={label || "Image"}
			cachePolicy="memory"
			contentFit="contain"
			onLoad={({ source }) => source.width > 0 && source.height > 0 && setSize(source)}
			onError={() => setFailed(true)}
			style={[{ width, aspectRatio: size.width / size.height }, size !== UNLOADED && styles.paper]}
		/>
	);
	// A phone works out a height from the ratio before it applies `maxWidth`.
	return isInline ? (
		picture
	) : (
		<View style={[styles.frame, { maxWidth: size.width }]}>{picture}</View>
	);
}

const styles = StyleSheet.create({
	frame: { width: "100%", alignSelf: "center" },
	// A transparent picture was drawn for a white page.
	paper: { backgroundColor: PALETTES.light.page },
});
