import { toCopy, toShare } from "@/src/markdown/outputs/output";
import { useSender } from "./use-sender";
import { useTick } from "./use-tick";

interface EntrySending {
	copyAll(entryId: string): Promise<void>;
	shareEntry(entryId: string): Promise<void>;
	/** True for two seconds after `copyAll` has worked. */
	isCopied: boolean;
}

/** Copy and Share for a whole entry, as one Markdown document. Neither rejects. */
export function useEntrySending(): EntrySending {
	const send = useSender();
	const { isTicked, tick } = useTick();
	return {
		isCopied: isTicked,
		async copyAll(entryId: string): Promise<void> {
			if (await send(toCopy("all", () => ({ kind: "entry", entryId })))) tick();
		},
		async shareEntry(entryId: string): Promise<void> {
			await send(toShare("entry", () => ({ kind: "entry", entryId })));
		},
	};
}
