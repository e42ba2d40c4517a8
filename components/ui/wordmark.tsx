import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/theme/sizes";
import { Text } from "./text";

export function Wordmark(): ReactNode {
	const [loaded] = useFonts({ Inter_800ExtraBold });
	return (
		<Text variant="heading" centered style={[styles.space, loaded && styles.inter]}>
			Private Library.
		</Text>
	);
}

const styles = StyleSheet.create({
	space: { marginBottom: SPACE.xxl },
	// The face carries its own weight; Android looks for another file when one is named too.
	inter: { fontFamily: "Inter_800ExtraBold", fontWeight: "normal", letterSpacing: -1 },
});
