import { type ReactNode, useEffect, useState, useSyncExternalStore } from "react";
import { Dialog } from "@/components/ui/dialog";
import { Progress } from "@/components/ui/progress";
import { useLocked } from "@/contexts/lock";
import { preparation } from "@/hooks/use-sender";
import { labelOf } from "@/src/actions/copy-and-share/format";

/** Most taps are done sooner than this, and show nothing. */
const PATIENCE_MS = 300;

/** Progress with Cancel, for a Copy or Share that has to wait. The root mounts it once. */
export function PreparationDialog(): ReactNode {
	const current = useSyncExternalStore(preparation.subscribe, preparation.get);
	const job = current?.job;
	const isLocked = useLocked();
	const [slowJob, setSlowJob] = useState<AbortController>();
	useEffect(() => {
		if (!job) return;
		// Nothing may reach the clipboard or a share sheet from behind the lock.
		if (isLocked) job.abort();
		const timer = setTimeout(() => setSlowJob(job), PATIENCE_MS);
		return () => clearTimeout(timer);
	}, [job, isLocked]);

	if (!current || current.job !== slowJob) return null;
	return (
		<Dialog
			title={labelOf(current.format)}
			onCancel={() => {
				current.job.abort();
				preparation.set(null);
			}}
		>
			<Progress label={current.format.activity ?? "Preparing"} share={current.share} />
		</Dialog>
	);
}
