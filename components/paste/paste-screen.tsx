import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Header } from "@/components/ui/header";
import { Progress } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { goToLibrary } from "@/hooks/navigation";
import { runInBackground } from "@/hooks/run-in-background";
import { previewed } from "@/hooks/use-paste";
import { type Draft, draftOf } from "@/src/capture/paste/read-paste";
import { PastePreview } from "./paste-preview";

export function PasteScreen(): ReactNode {
	const [request] = useState(previewed.get);
	const [draft, setDraft] = useState<Draft>();
	useEffect(() => {
		// The text was in memory only, so after a reload there is nothing to show.
		if (!request) return goToLibrary();
		const stop = runInBackground(draftOf(request), setDraft);
		return () => {
			stop();
			previewed.set(null);
		};
	}, [request]);
	return (
		<Screen>
			<Header title="Preview" />
			{request && draft ? (
				<PastePreview request={request} draft={draft} />
			) : (
				<View style={styles.waiting}>
					<Progress label="Preparing the text" />
				</View>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({ waiting: { flex: 1, justifyContent: "center" } });
