import { entryFormats } from "@/src/actions/copy-and-share/entry-formats";
import { useSender } from "./use-sender";

interface EntrySending {
	copyAll(entryId: string): Promise<void>;
	shareEntry(entryId: string): Promise<void>;
	/** True for two seconds after `copyAll` has worked. */
	isCopied: boolean;
}

/** Copy and Share for a whole entry, as one Markdown document. Neither rejects. */
export function useEntrySending(): EntrySending {
	const { send, isCopied } = useSender();
	return {
		isCopied,
		copyAll: (entryId: string): Promise<void> => send(entryFormats(entryId)[0]),
		shareEntry: (entryId: string): Promise<void> => send(entryFormats(entryId)[1]),
	};
}
