import { type ReactNode, useState } from "react";
import { ImportArchive } from "@/components/settings/import-archive";
import { Button } from "@/components/ui/button";
import { CenteredMessage } from "@/components/ui/centered-message";
import { Dialog } from "@/components/ui/dialog";
import { Glow } from "@/components/ui/glow";
import { OverlayHost } from "@/components/ui/overlay";
import { Screen } from "@/components/ui/screen";
import { showToast, ToastHost } from "@/components/ui/toast";
import { reopenLibrary } from "@/contexts/library";
import { restoreArchive } from "@/src/actions/archive/import";
import { startFresh } from "@/src/actions/library/erase";
import { type FailedOpening, isBeyondRetry, type Trouble } from "@/src/actions/library/open";
import { storage } from "@/src/device/storage";
import { NoRoomToUpgrade } from "@/src/stores/schema/migrations";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";
import { reportFailure } from "@/src/utils/errors";

const CAUSES: Record<Trouble, string> = {
	"keystore-error": "The device did not hand over the key. Unlock the device, then try again.",
	"cipher-missing": "This build of the app has no encryption, so it will not store anything.",
	"lost-key": "Its key is no longer on this device. That can follow a reset of its security.",
	"wrong-key": "The key on this device does not open it, or its file is damaged.",
	damaged: "Its file is damaged.",
	"newer-format": "It was saved by a newer version of the app. Update the app to open it.",
	"in-use": "It is open in another tab or window. Close that one, then try again.",
	"no-space": "Not enough storage. Free some space, then try again.",
	"storage-error": "The device's storage could not be read.",
};

function setAside(): void {
	reopenLibrary(() => startFresh(storage)).catch((error: unknown) =>
		showToast(reportFailure(error, "The old library could not be set aside")),
	);
}

async function restore(file: PlainFile, passphrase: string, job: Job): Promise<void> {
	await restoreArchive(storage, file, passphrase, job);
	await reopenLibrary();
}

export function TroubleScreen({
	trouble: { status, cause },
}: {
	trouble: FailedOpening;
}): ReactNode {
	const isUpgrade = cause instanceof NoRoomToUpgrade;
	const [confirming, setConfirming] = useState(false);
	return (
		<>
			<OverlayHost>
				<Screen backdrop={<Glow />}>
					<CenteredMessage
						icon="lock"
						title={isUpgrade ? "Your library needs more room" : "Library cannot be unlocked"}
						hint={`${isUpgrade ? cause.message : CAUSES[status]} Nothing has been changed.`}
					>
						<Button label="Try again" onPress={() => void reopenLibrary()} />
						{isBeyondRetry(status) && (
							<ImportArchive
								consequence="becomes your library. The old files are set aside on this device, still encrypted."
								onImport={restore}
							>
								{(choose) => (
									<Button label="Import a backup" variant="secondary" onPress={choose} />
								)}
							</ImportArchive>
						)}
						{isBeyondRetry(status) && (
							<Button label="Start fresh" variant="secondary" onPress={() => setConfirming(true)} />
						)}
					</CenteredMessage>
				</Screen>
				{confirming && (
					<Dialog
						title="Start fresh?"
						message="You get an empty library. The old files are set aside on this device, still encrypted."
						confirm={{ label: "Start fresh", destructive: true, onPress: setAside }}
						onCancel={() => setConfirming(false)}
					/>
				)}
			</OverlayHost>
			<ToastHost />
		</>
	);
}
