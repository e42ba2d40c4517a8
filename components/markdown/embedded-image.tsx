import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/text";
import { SIZE } from "@/theme/sizes";

interface EmbeddedImageProps {
	/** A `data:` address. */
	address: string;
	label: string;
	/** In a line of text or a table cell, where it is drawn small. */
	isInline?: boolean;
}

export function EmbeddedImage({ address, label, isInline }: EmbeddedImageProps): ReactNode {
	const [size, setSize] = useState({ width: 1, height: 1 });
	const [hasFailed, setFailed] = useState(false);
	if (hasFailed) {
		return (
			<Text variant="small" tone="quiet">
				This image is damaged.
			</Text>
		);
	}
	const aspectRatio = size.width / size.height;
	return (
		<Image
			source={{ uri: address }}
			accessible
			accessibilityLabel={label || "Image"}
			cachePolicy="memory"
			contentFit="contain"
			onLoad={({ source }) => source.width > 0 && source.height > 0 && setSize(source)}
			onError={() => setFailed(true)}
			style={
				isInline
					? { aspectRatio, width: Math.min(size.width, SIZE.disc) }
					: [styles.picture, { aspectRatio, maxWidth: size.width }]
			}
		/>
	);
}

const styles = StyleSheet.create({ picture: { width: "100%", alignSelf: "center" } });
