import { useEffect, useEffectEvent, useState } from "react";
import { useLock } from "@/contexts/lock";

/** Prompts once on mounting. Returns what prompts again, or null when only the PIN will do. */
export function useBiometricUnlock(): (() => void) | null {
	const { guard, settings, unlock } = useLock();
	const [isAllowed, setAllowed] = useState(false);

	function prompt(): void {
		guard.checkBiometrics().then(
			(recognised) => recognised && unlock(),
			() => setAllowed(false),
		);
	}
	const promptOnce = useEffectEvent(prompt);
	useEffect(() => promptOnce(), []);

	// The offer follows the counts of failures, which are settings.
	useEffect(() => {
		if (settings.biometricEnabled)
			guard.allowsBiometrics().then(setAllowed, () => setAllowed(false));
	}, [guard, settings]);

	return isAllowed ? prompt : null;
}
