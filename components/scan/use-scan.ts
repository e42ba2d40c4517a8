import { useState } from "react";
import { recognisePicture } from "@/src/actions/media/recognise";
import { consumeFile } from "@/src/actions/media/temporary-files";
import { mediaDevices } from "@/src/device/media";
import { pickers } from "@/src/device/pickers";
import type { ImageOrigin } from "@/src/device/pickers/contract";
import type { Permission } from "@/src/types/refusal";
import { reportFailure } from "@/src/utils/errors";

export type Scan =
	| { step: "start" | "reading" | "no-text" }
	| { step: "refused"; permission: Permission }
	| { step: "failed"; message: string }
	| { step: "found"; text: string };

interface Scanner {
	scan: Scan;
	scanFrom(origin: ImageOrigin): void;
	startAgain(): void;
}

export function useScan(): Scanner {
	const [scan, setScan] = useState<Scan>({ step: "start" });

	async function pickAndRead(origin: ImageOrigin): Promise<void> {
		const picked = await pickers.image(origin);
		if (!picked) return;
		if ("refused" in picked) return setScan({ step: "refused", permission: picked.refused });
		setScan({ step: "reading" });
		const text = await consumeFile(mediaDevices.scratch, picked, (file) =>
			recognisePicture(mediaDevices, file),
		);
		setScan(text.trim() ? { step: "found", text: text.trim() } : { step: "no-text" });
	}

	function fail(error: unknown): void {
		const message = reportFailure(error, "That picture could not be read. Try another.");
		setScan({ step: "failed", message });
	}

	return {
		scan,
		scanFrom: (origin) => void pickAndRead(origin).catch(fail),
		startAgain: () => setScan({ step: "start" }),
	};
}
