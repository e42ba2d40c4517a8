import { type ReactNode, useEffect, useState } from "react";
import { Dialog } from "@/components/ui/dialog";
import { Progress } from "@/components/ui/progress";
import { showToast } from "@/components/ui/toast";
import { useJob } from "@/hooks/use-job";
import { holdFile } from "@/src/actions/temporary-files";
import { pickers } from "@/src/device/pickers";
import { scratch } from "@/src/device/scratch";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";
import { messageFor } from "@/src/utils/errors";
import { PassphraseField } from "./passphrase-field";

interface Importing {
	/** What importing does to the library that is there. */
	consequence: string;
	onImport: (file: PlainFile, passphrase: string, job: Job) => Promise<void>;
}

interface ImportArchiveProps extends Importing {
	/** Draws the control that opens the file picker. */
	children: (choose: () => void) => ReactNode;
}

export function ImportArchive({ children, ...importing }: ImportArchiveProps): ReactNode {
	const [file, setFile] = useState<PlainFile | null>(null);
	useEffect(() => {
		if (!file) return;
		const discard = holdFile(scratch, file);
		return () => void discard();
	}, [file]);

	function choose(): void {
		pickers
			.anyFile()
			.then(setFile, (error) => showToast(messageFor(error, "The file could not be opened")));
	}

	return (
		<>
			{children(choose)}
			{file && <ImportDialog {...importing} file={file} onClose={() => setFile(null)} />}
		</>
	);
}

interface ImportDialogProps extends Importing {
	file: PlainFile;
	onClose: () => void;
}

function ImportDialog({ file, consequence, onImport, onClose }: ImportDialogProps): ReactNode {
	const job = useJob("The import failed. Try again.");
	const [passphrase, setPassphrase] = useState("");
	const blank = passphrase.trim() === "";

	function start(): void {
		if (!blank) job.run((progress) => onImport(file, passphrase, progress).then(onClose));
	}

	return (
		<Dialog
			title="Import archive"
			message={`${file.name}\n${consequence}`}
			confirm={job.busy ? undefined : { label: "Import", disabled: blank, onPress: start }}
			onCancel={onClose}
		>
			{job.busy ? (
				<Progress label="Checking and importing" share={job.share} />
			) : (
				<PassphraseField
					label="Passphrase"
					autoFocus
					value={passphrase}
					onChangeText={setPassphrase}
					onSubmitEditing={start}
					error={job.error}
				/>
			)}
		</Dialog>
	);
}
