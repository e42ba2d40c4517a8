import { showToast } from "@/components/ui/toast";
import { recoverPicture, recoverRecordings } from "@/src/actions/notebook/recording";
import { mediaDevices } from "@/src/device/media";
import { pickers } from "@/src/device/pickers";
import { recorder } from "@/src/device/recorder";
import type { Library } from "@/src/stores/library";
import { messageFor } from "@/src/utils/errors";
import { useOnceInSight } from "./use-once-in-sight";

const NOTICES = {
	saved: "An interrupted recording was saved to its notebook",
	lost: "A recording was cut short when the app closed and could not be kept",
};

async function recover(library: Library): Promise<void> {
	try {
		const outcome = await recoverRecordings(library, mediaDevices, recorder);
		if (outcome) showToast(NOTICES[outcome]);
		if (await recoverPicture(library, mediaDevices, pickers)) {
			showToast("Your photo was saved in a new notebook");
		}
	} catch (error) {
		showToast(`An interrupted recording or photo was not saved. ${messageFor(error, "")}`);
	}
}

export function useMediaRecovery(): void {
	useOnceInSight(recover);
}
