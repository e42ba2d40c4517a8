import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Dialog } from "@/components/ui/dialog";
import { Notice } from "@/components/ui/notice";
import { Progress } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import type { Receipt } from "@/src/actions/capture/receive-share";
import { countOfFiles, useShareReceiver } from "./use-share-receiver";

/** Acts on what other apps share, and shows how saving their files went. */
export function ShareReceiver(): ReactNode {
	const receiving = useShareReceiver();
	if (receiving?.step === "reporting") return <Refusals {...receiving} />;
	if (receiving?.step !== "saving") return null;
	return (
		<Dialog holdsWork title={`Saving ${countOfFiles(receiving.count)}`} onCancel={receiving.cancel}>
			<Progress label="Encrypting" share={receiving.share} />
		</Dialog>
	);
}

/** Gives each reason once, above the files that it concerns. */
function Refusals({ receipt, close }: { receipt: Receipt; close: () => void }): ReactNode {
	const { saved, refused } = receipt;
	const reasons = [...new Set(refused.map(({ reason }) => reason))];
	const namesFor = (wanted: string): string[] =>
		refused.filter(({ reason }) => reason === wanted).map(({ name }) => name);
	return (
		<Dialog
			title={saved > 0 ? `Saved ${saved} of ${countOfFiles(saved + refused.length)}` : "Not saved"}
			message="Nothing has changed in the app that you shared from."
			cancelLabel="Close"
			onCancel={close}
		>
			{reasons.map((reason) => (
				<Notice key={reason} tone="warning" message={reason}>
					<Text variant="small" style={styles.names}>
						{namesFor(reason).join(", ")}
					</Text>
				</Notice>
			))}
		</Dialog>
	);
}

const styles = StyleSheet.create({ names: { flex: 1 } });
