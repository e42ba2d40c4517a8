import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { CenteredMessage } from "@/components/ui/centered-message";
import { Glow } from "@/components/ui/glow";
import { Screen } from "@/components/ui/screen";
import { useLock } from "@/contexts/lock";
import { useBiometricUnlock } from "@/hooks/use-biometric-unlock";
import { PinPad } from "./pin-pad";

export function LockScreen(): ReactNode {
	const { guard, unlock } = useLock();
	const promptBiometrics = useBiometricUnlock();
	return (
		<Screen backdrop={<Glow vivid />}>
			<CenteredMessage icon="lock" title="Library locked" hint="Enter your PIN">
				<PinPad
					onLockScreen
					submitLabel="Unlock"
					onSubmit={(pin) => guard.checkPin(pin).then(unlock)}
				/>
				{promptBiometrics && <Button label="Use face or fingerprint" onPress={promptBiometrics} />}
			</CenteredMessage>
		</Screen>
	);
}
