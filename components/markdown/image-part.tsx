import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { openLink } from "@/hooks/navigation";
import { hostOf, isEmbeddedImage } from "@/src/markdown/addresses";
import type { RowProps } from "@/src/markdown/rows";
import { SPACE } from "@/theme/sizes";
import { EmbeddedImage } from "./embedded-image";
import { Marked } from "./spans";

/** Draws an embedded image. One on the web is never fetched: a tap opens it in the browser. */
export function ImagePart({ row, marks, address }: RowProps & { address: string }): ReactNode {
	const host = hostOf(address);
	const caption = row.content ? (
		<Text selectable={!host} variant="hint">
			<Marked text={row.content} marks={marks} />
		</Text>
	) : null;
	if (host) {
		return (
			<Touchable role="link" onPress={() => openLink(address)} style={styles.body}>
				{caption}
				<View style={styles.host}>
					<Icon name="external-link" size="small" tone="quiet" />
					<Text variant="small" tone="quiet" style={styles.hostName}>
						View on {host}
					</Text>
				</View>
			</Touchable>
		);
	}
	return (
		<View style={styles.body}>
			{isEmbeddedImage(address) ? (
				<EmbeddedImage address={address} label={row.content} />
			) : (
				<Text variant="small" tone="quiet">
					This image was not saved with the text.
				</Text>
			)}
			{caption}
		</View>
	);
}

const styles = StyleSheet.create({
	body: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
	host: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
	hostName: { flex: 1 },
});
