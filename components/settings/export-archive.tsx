import { type ReactNode, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { PassphraseField } from "@/components/ui/text-field";
import { useLibrary } from "@/contexts/library";
import { useJob } from "@/hooks/use-job";
import { type Archive, exportArchive } from "@/src/actions/archive/export";
import { storage } from "@/src/device/storage";
import { ArchiveReady } from "./archive-ready";
import { JobDialog } from "./job-dialog";

interface Closable {
	onClose: () => void;
}

/** The share sheet waits for a tap, since a long export may end while the app is locked. */
export function ExportArchive({ onClose }: Closable): ReactNode {
	const [archive, setArchive] = useState<Archive | null>(null);
	return archive ? (
		<ArchiveReady archive={archive} onClose={onClose} />
	) : (
		<SealArchive onSealed={setArchive} onClose={onClose} />
	);
}

function SealArchive({
	onSealed,
	onClose,
}: Closable & { onSealed: (archive: Archive) => void }): ReactNode {
	const library = useLibrary();
	const job = useJob("The export failed. Try again.", onClose);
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
		<JobDialog
			job={job}
			activity="Sealing and checking the archive"
			title="Export library"
			message="Only this passphrase opens the archive. It cannot be reset."
			confirm={{ label: "Export", onPress: seal }}
			onCancel={onClose}
		>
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
		</JobDialog>
	);
}
