import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { ActionRow, RowGroup } from "@/components/ui/rows";
import { showToast } from "@/components/ui/toast";
import { clipboard } from "@/src/device/clipboard";
import { readLog } from "@/src/logger";
import { reportFailure } from "@/src/utils/errors";

function copyDiagnostics(): void {
	const system = Platform.OS === "web" ? "a browser" : `${Platform.OS} ${Platform.Version}`;
	const heading = `Private Library ${Constants.expoConfig?.version} on ${system}`;
	clipboard.writeText(`${heading}\n${readLog() || "No failures since the app started."}`).then(
		() => showToast("Diagnostics copied"),
		(error) => showToast(reportFailure(error, "Could not copy. Try again.")),
	);
}

export function AboutSettings(): ReactNode {
	return (
		<RowGroup label="About">
			<ActionRow
				icon="activity"
				label="Copy diagnostics"
				hint="Recent failures, with none of your content"
				onPress={copyDiagnostics}
			/>
			<ActionRow
				icon="book-open"
				label="Open-source licences"
				onPress={() => router.navigate("/licences")}
			/>
		</RowGroup>
	);
}
