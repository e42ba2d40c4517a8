import type { ComponentProps, ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { SIZE } from "@/theme/sizes";

/** A bare field that is as tall as its text. A browser's is not, so there a hidden copy sizes it. */
export function GrowingField(props: ComponentProps<typeof TextField>): ReactNode {
	if (Platform.OS !== "web") return <TextField bare multiline scrollEnabled={false} {...props} />;
	return (
		<View>
			<Text aria-hidden variant={props.variant} style={styles.copy}>
				{`${props.value || props.placeholder}\u200b`}
			</Text>
			<TextField bare multiline {...props} style={[StyleSheet.absoluteFill, styles.input]} />
		</View>
	);
}

const styles = StyleSheet.create({
	copy: { minHeight: SIZE.target, opacity: 0 },
	input: { overflow: "hidden" },
});
