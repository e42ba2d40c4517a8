import { createContext, type ReactNode, use, useState } from "react";
import { Menu } from "@/components/ui/menu";
import { showToast } from "@/components/ui/toast";
import { openEntry } from "@/hooks/navigation";
import { fetchArticle, findCaptured, saveLink } from "@/src/actions/capture/article";
import { getEntry } from "@/src/actions/entries/entries";
import { webPage } from "@/src/device/web-page";
import { reportFailure } from "@/src/utils/errors";
import { useLibrary } from "./library";

interface RunningFetch {
	/** Null until the size is known. */
	share: number | null;
	cancel(): void;
}

interface Captures {
	running: Record<string, RunningFetch | undefined>;
	/** Resolves once the link is saved and shown, or the owner has declined. Rejects if it cannot be saved. */
	captureLink(url: string, remark: string | null): Promise<void>;
	fetchPage(entryId: string): void;
}

type RepeatChoice = "open" | "again" | "nothing";

const CapturesContext = createContext<Captures | null>(null);
/** Outside React's state, so that two taps in one frame still start one fetch. */
const started = new Set<string>();

export function useCaptures(): Captures {
	const captures = use(CapturesContext);
	if (!captures) throw new Error("No captures are provided");
	return captures;
}

/** Holds fetches above the screens, so that one goes on after the owner leaves its card. */
export function CapturesProvider({ children }: { children: ReactNode }): ReactNode {
	const library = useLibrary();
	const [running, setRunning] = useState<Captures["running"]>({});
	const [repeat, setRepeat] = useState<{ choose(choice: RepeatChoice): void } | null>(null);

	function fetchPage(id: string): void {
		if (started.has(id)) return;
		started.add(id);
		const stop = new AbortController();
		const show = (share: number | null): void =>
			setRunning((all) => ({ ...all, [id]: { share, cancel: () => stop.abort() } }));
		show(null);
		void fetchArticle(library, webPage, id, { signal: stop.signal, onProgress: show })
			// Reads wait their turn, so by now the card has its outcome and never flashes as pending.
			.then(() => getEntry(library, id))
			.catch((error) => showToast(reportFailure(error, "The article could not be saved")))
			.finally(() => {
				started.delete(id);
				setRunning((all) => ({ ...all, [id]: undefined }));
			});
	}

	async function captureLink(url: string, remark: string | null): Promise<void> {
		const saved = await findCaptured(library, url);
		if (saved) {
			const choice = await new Promise<RepeatChoice>((choose) => setRepeat({ choose }));
			if (choice === "open") openEntry(saved);
			if (choice !== "again") return;
		}
		const id = await saveLink(library, url, remark);
		fetchPage(id);
		openEntry({ id, kind: "link" });
	}

	return (
		<CapturesContext value={{ running, captureLink, fetchPage }}>
			{children}
			{repeat && (
				<Menu
					title="Already in your library"
					items={[
						{ label: "Open it", icon: "book-open", onPress: () => repeat.choose("open") },
						{ label: "Save it again", icon: "plus", onPress: () => repeat.choose("again") },
					]}
					onClose={() => {
						setRepeat(null);
						// A menu closes before its item acts, and the first choice counts.
						queueMicrotask(() => repeat.choose("nothing"));
					}}
				/>
			)}
		</CapturesContext>
	);
}
