import type { ReactNode } from "react";
import { Dialog } from "@/components/ui/dialog";
import { Notice } from "@/components/ui/notice";
import { Progress } from "@/components/ui/progress";
import { countOfFiles, useShareReceiver } from "@/hooks/use-share-receiver";

/** Acts on what other apps share, and shows how saving their files went. */
export function ShareReceiver(): ReactNode {
	const receiving = useShareReceiver();
	if (receiving?.step === "saving") {
		return (
			<Dialog title={`Saving ${countOfFiles(receiving.count)}`} onCancel={receiving.cancel}>
				<Progress label="Encrypting" share={receiving.share} />
			</Dialog>
		);
	}
	if (receiving?.step !== "reporting") return null;
	const { saved, refused } = receiving.receipt;
	return (
		<Dialog
			title={saved > 0 ? `Saved ${saved} of ${countOfFiles(receiving.count)}` : "Not saved"}
			cancelLabel="Close"
			onCancel={receiving.close}
		>
			<Notice
				tone="warning"
				message={refused.map(({ name, reason }) => `${name}: ${reason}`).join("\n\n")}
			/>
		</Dialog>
	);
}
