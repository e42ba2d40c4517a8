import { useCallback } from "react";
import { useLibrary } from "@/contexts/library";
import { decryptToScratch } from "@/src/actions/media/media";
import { scratch } from "@/src/device/scratch";
import type { Block } from "@/src/types/block";
import type { Job } from "@/src/types/job";
import { useTemporaryFile } from "./use-temporary-file";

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
