import { useEffect, useState } from "react";
import { useLibrary } from "@/contexts/library";
import { useLocked } from "@/contexts/lock";
import { startRecognition } from "@/src/actions/media/recognise";
import { appPresence } from "@/src/device/app-state";
import { mediaDevices } from "@/src/device/media";

/** Reading a file needs a decrypted copy of it, so it waits while the app is locked or out of sight. */
export function useRecognition(): void {
	const library = useLibrary();
	const isLocked = useLocked();
	const [isHere, setHere] = useState(true);
	useEffect(() => appPresence.watch((presence) => setHere(presence === "here")), []);
	useEffect(() => {
		if (isHere && !isLocked) return startRecognition(library, mediaDevices);
	}, [library, isHere, isLocked]);
}
