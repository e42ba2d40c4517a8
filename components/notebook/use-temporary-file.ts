import { useCallback, useEffect, useState } from "react";
import { useLibrary } from "@/contexts/library";
import { useLocked } from "@/contexts/lock";
import { decryptToScratch, holdFile } from "@/src/actions/media/temporary-files";
import { scratch } from "@/src/device/scratch";
import type { Block } from "@/src/types/block";
import type { Job } from "@/src/types/job";
import type { PlainFile } from "@/src/types/plain-file";
import { reportFailure } from "@/src/utils/errors";

interface TemporaryFile {
	file?: PlainFile;
	share?: number;
	failure?: string;
}

/** A readable file that exists only while it is shown, and never while the app is locked. */
export function useTemporaryFile(make: (job: Job) => Promise<PlainFile>): TemporaryFile {
	const locked = useLocked();
	const [state, setState] = useState<TemporaryFile>({});
	useEffect(() => {
		if (locked) return;
		const stopper = new AbortController();
		const { signal } = stopper;
		const show = (next: TemporaryFile): unknown => signal.aborted || setState(next);
		make({ signal, onProgress: (share) => show({ share }) }).then(
			(file) => {
				const discard = holdFile(scratch, file);
				if (signal.aborted) return discard();
				signal.addEventListener("abort", discard);
				setState({ file });
			},
			(error) => show({ failure: reportFailure(error, "This could not be shown") }),
		);
		return () => {
			stopper.abort();
			setState({});
		};
	}, [make, locked]);
	return state;
}

export function useDecryptedFile({
	filePath,
	mimeType,
}: Block): ReturnType<typeof useTemporaryFile> {
	const library = useLibrary();
	return useTemporaryFile(
		useCallback(
			(job: Job) => decryptToScratch(library, scratch, { filePath, mimeType, fileName: null }, job),
			[library, filePath, mimeType],
		),
	);
}
