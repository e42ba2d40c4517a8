import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CenteredMessage } from "@/components/ui/centered-message";
import { Glow } from "@/components/ui/glow";
import { Progress } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { useUpgradeProgress } from "@/contexts/library";

export function OpeningScreen(): ReactNode {
	const share = useUpgradeProgress();
	if (share === null) {
		return (
			<Screen>
				<View style={styles.center}>
					<Progress label="Opening your library" />
				</View>
			</Screen>
		);
	}
	return (
		<Screen backdrop={<Glow />}>
			<CenteredMessage
				icon="search"
				title="Updating your library"
				hint="This happens once. If you close the app, nothing is lost and it carries on next time."
			>
				<Progress label={`${Math.round(share * 100)}% done`} share={share} />
			</CenteredMessage>
		</Screen>
	);
}

const styles = StyleSheet.create({ center: { flex: 1, justifyContent: "center" } });
