import { type ReactNode, useEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { Dialog } from "@/components/ui/dialog";
import { Notice } from "@/components/ui/notice";
import { Progress } from "@/components/ui/progress";
import { showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { useJob } from "@/hooks/use-job";
import { exportArchive } from "@/src/actions/archive-export";
import { shareFile } from "@/src/actions/share";
import { scratch } from "@/src/device/scratch";
import { share } from "@/src/device/share";
import { storage } from "@/src/device/storage";
import type { PlainFile } from "@/src/types/plain-file";
import { messageFor } from "@/src/utils/errors";
import { PassphraseField } from "./passphrase-field";

interface Closable {
	onClose: () => void;
}

/** The share sheet waits for a tap, since a long export may end while the app is locked. */
export function ExportArchive({ onClose }: Closable): ReactNode {
	const [archive, setArchive] = useState<PlainFile | null>(null);
	return archive ? (
		<ArchiveReady archive={archive} onClose={onClose} />
	) : (
		<SealArchive onSealed={setArchive} onClose={onClose} />
	);
}

function SealArchive({
	onSealed,
	onClose,
}: Closable & { onSealed: (archive: PlainFile) => void }): ReactNode {
	const library = useLibrary();
	const job = useJob("The export failed. Try again.");
	const repeatField = useRef<TextInput>(null);
	const [passphrase, setPassphrase] = useState("");
	const [repeated, setRepeated] = useState("");
	const [tried, setTried] = useState(false);
	const blank = passphrase.trim() === "";
	const differs = repeated !== passphrase;

	function seal(): void {
		setTried(true);
		if (blank || differs) return;
		job.run((progress) => exportArchive(library, storage, passphrase, progress).then(onSealed));
	}

	return (
		<Dialog
			title="Export library"
			message="The archive opens only with this passphrase, and nobody can recover it."
			confirm={job.busy ? undefined : { label: "Export", onPress: seal }}
			onCancel={onClose}
		>
			{job.busy ? (
				<Progress label="Sealing and checking the archive" share={job.share} />
			) : (
				<>
					<PassphraseField
						label="Passphrase"
						autoFocus
						returnKeyType="next"
						value={passphrase}
						onChangeText={setPassphrase}
						onSubmitEditing={() => repeatField.current?.focus()}
						error={tried && blank ? "Enter a passphrase" : null}
					/>
					<PassphraseField
						ref={repeatField}
						label="Repeat passphrase"
						value={repeated}
						onChangeText={setRepeated}
						onSubmitEditing={seal}
						error={tried && differs ? "The two passphrases differ" : null}
					/>
				</>
			)}
			{job.error && <Notice tone="danger" message={job.error} />}
		</Dialog>
	);
}

function ArchiveReady({ archive, onClose }: Closable & { archive: PlainFile }): ReactNode {
	useEffect(() => scratch.spare(archive), [archive]);

	function offer(): void {
		shareFile({ share, scratch }, archive).catch((error) =>
			showToast(messageFor(error, "The archive could not be shared. Export it again.")),
		);
		onClose();
	}

	function discard(): void {
		void scratch.discard(archive);
		onClose();
	}

	return (
		<Dialog
			title="Archive ready"
			message="It was read back and is complete. Now save it somewhere outside this app."
			confirm={{ label: "Save or share", onPress: offer }}
			cancelLabel="Discard"
			onCancel={discard}
		/>
	);
}
