import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

/** Fills its parent. The library's default would keep an unencrypted copy on disk. */
export function PrivateImage({ uri, label }: { uri: string; label: string }): ReactNode {
	return (
		<Image
			source={{ uri }}
			alt={label}
			accessibilityLabel={label}
			cachePolicy="none"
			contentFit="contain"
			draggable={false}
			style={StyleSheet.absoluteFill}
		/>
	);
}
