import { type ReactNode, useState } from "react";
import { Dialog } from "@/components/ui/dialog";
import { TextField } from "@/components/ui/text-field";
import { showToast } from "@/components/ui/toast";
import { reopenLibrary, useLibrary } from "@/contexts/library";
import { useLock } from "@/contexts/lock";
import { goToLibrary, tagFilter } from "@/hooks/navigation";
import { eraseEverything } from "@/src/actions/library/erase";
import { storage } from "@/src/device/storage";
import { PinSheet } from "./pin-sheet";

const TITLE = "Delete all data";
const CONFIRMATION = "DELETE";

/** Asks for the PIN, when one is set, and then for a typed word. */
export function DeleteAllData({ onClose }: { onClose: () => void }): ReactNode {
	const library = useLibrary();
	const { guard, settings } = useLock();
	const [allowed, setAllowed] = useState(settings.pinHash === null);
	const [typed, setTyped] = useState("");

	function erase(): void {
		tagFilter.set(null);
		goToLibrary();
		reopenLibrary(() => eraseEverything(library, storage)).then(
			() => showToast("All data deleted"),
			() => showToast("Not everything could be deleted. Try again."),
		);
	}

	if (!allowed) {
		return (
			<PinSheet
				title={TITLE}
				hint="Enter your PIN"
				onSubmit={(pin) => guard.checkPin(pin).then(() => setAllowed(true))}
				onClose={onClose}
			/>
		);
	}
	return (
		<Dialog
			title={`${TITLE}?`}
			message="Every entry, file and setting is erased. This cannot be undone."
			confirm={{
				label: "Delete",
				destructive: true,
				disabled: typed.trim().toUpperCase() !== CONFIRMATION,
				onPress: erase,
			}}
			onCancel={onClose}
		>
			<TextField
				label={`Type ${CONFIRMATION} to confirm`}
				autoCapitalize="characters"
				autoCorrect={false}
				autoFocus
				value={typed}
				onChangeText={setTyped}
			/>
		</Dialog>
	);
}
