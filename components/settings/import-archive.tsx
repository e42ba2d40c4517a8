import { type ReactNode, useEffect, useState } from "react";
import { PassphraseField } from "@/components/ui/text-field";
import { showToast } from "@/components/ui/toast";
import { runningImport, useJob } from "@/hooks/use-job";
import { holdFile } from "@/src/actions/media/temporary-files";
import { pickers } from "@/src/device/pickers";
import { scratch } from "@/src/device/scratch";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";
import { reportFailure } from "@/src/utils/errors";
import { JobDialog } from "./job-dialog";

interface Importing {
	/** Follows the file's name, and says what importing does to the library that is there. */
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
			.then(setFile, (error) => showToast(reportFailure(error, "The file could not be opened")));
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
	const job = useJob("The import failed. Try again.", onClose);
	const [passphrase, setPassphrase] = useState("");
	const blank = passphrase.trim() === "";
	useEffect(() => {
		if (!job.busy) return;
		runningImport.set(job);
		return () => runningImport.set(null);
	}, [job]);

	function start(): void {
		if (!blank) job.run((progress) => onImport(file, passphrase, progress).then(onClose));
	}

	return (
		<JobDialog
			job={job}
			activity="Checking and importing"
			title="Import archive"
			message={`“${file.name}” ${consequence}`}
			confirm={{ label: "Import", disabled: blank, onPress: start }}
			onCancel={onClose}
		>
			<PassphraseField
				label="Passphrase"
				autoFocus
				value={passphrase}
				onChangeText={setPassphrase}
				onSubmitEditing={start}
			/>
		</JobDialog>
	);
}
