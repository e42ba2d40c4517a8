import { useEffect, useRef } from "react";
import { showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { useLocked } from "@/contexts/lock";
import { recoverPicture, recoverRecordings } from "@/src/actions/recording";
import { mediaDevices } from "@/src/device/media";
import { pickers } from "@/src/device/pickers";
import { recorder } from "@/src/device/recorder";
import type { Library } from "@/src/stores/library";
import { messageFor } from "@/src/utils/errors";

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

/** Runs once, when the library is first in sight, so that its notice is seen. */
export function useMediaRecovery(): void {
	const library = useLibrary();
	const locked = useLocked();
	const started = useRef(false);
	useEffect(() => {
		if (locked || started.current) return;
		started.current = true;
		void recover(library);
	}, [library, locked]);
}
