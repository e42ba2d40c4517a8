import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Progress } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";

export function OpeningScreen(): ReactNode {
	return (
		<Screen>
			<View style={styles.center}>
				<Progress label="Opening your library" />
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({ center: { flex: 1, justifyContent: "center" } });
