import { type ReactNode, useSyncExternalStore } from "react";
import { JobProgress } from "@/components/settings/job-dialog";
import { Button } from "@/components/ui/button";
import { CenteredMessage } from "@/components/ui/centered-message";
import { Glow } from "@/components/ui/glow";
import { Progress } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { useLock } from "@/contexts/lock";
import { longCleanUps } from "@/hooks/use-housekeeping";
import { runningImport } from "@/hooks/use-job";
import { PinPad } from "./pin-pad";
import { useBiometricUnlock } from "./use-biometric-unlock";

export function LockScreen(): ReactNode {
	const job = useSyncExternalStore(runningImport.subscribe, runningImport.get);
	const hint = job ? "You can enter your PIN once the import has ended." : "Enter your PIN";
	return (
		<Screen backdrop={<Glow vivid />}>
			<CenteredMessage icon="lock" title="Library locked" hint={hint}>
				{job ? (
					<>
						<JobProgress job={job} activity="Importing" />
						<Button label="Cancel the import" variant="secondary" onPress={job.cancel} />
					</>
				) : (
					<Unlocking />
				)}
			</CenteredMessage>
		</Screen>
	);
}

function Unlocking(): ReactNode {
	const { guard, unlock } = useLock();
	const promptBiometrics = useBiometricUnlock();
	const isCleaning = useSyncExternalStore(longCleanUps.subscribe, longCleanUps.get) > 0;
	return (
		<>
			{isCleaning && <Progress label="Clearing deleted text. Unlocking waits for this." />}
			<PinPad
				onLockScreen
				submitLabel="Unlock"
				onSubmit={(pin) => guard.checkPin(pin).then(unlock)}
			/>
			{promptBiometrics && <Button label="Use face or fingerprint" onPress={promptBiometrics} />}
		</>
	);
}
