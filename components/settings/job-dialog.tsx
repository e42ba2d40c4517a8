import type { ComponentProps, ReactNode } from "react";
import { Dialog } from "@/components/ui/dialog";
import { Notice } from "@/components/ui/notice";
import { Progress } from "@/components/ui/progress";
import type { JobRunner } from "@/hooks/use-job";

interface JobProgressProps {
	job: JobRunner;
	/** What the job is doing. */
	activity: string;
}

/** The last step is a commit, which reports nothing and can take seconds. */
const NEARLY_DONE = 0.99;

export function JobProgress({ job: { stopping, share }, activity }: JobProgressProps): ReactNode {
	if (share !== null && share >= NEARLY_DONE) return <Progress label="Finishing" />;
	return stopping ? <Progress label="Stopping" /> : <Progress label={activity} share={share} />;
}

/** A form that starts a long job, and gives way to its progress. Only Cancel stops the job. */
export function JobDialog({
	job,
	activity,
	children,
	...form
}: JobProgressProps & ComponentProps<typeof Dialog>): ReactNode {
	if (job.busy) {
		return (
			<Dialog title={form.title} holdsWork onCancel={job.cancel}>
				<JobProgress job={job} activity={activity} />
			</Dialog>
		);
	}
	return (
		// With large text, an error under the fields would be out of sight.
		<Dialog {...form} message={job.error ? undefined : form.message}>
			{job.error && <Notice tone="danger" message={job.error} />}
			{children}
		</Dialog>
	);
}
