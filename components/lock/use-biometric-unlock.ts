import { useEffect, useEffectEvent, useState } from "react";
import { useLock } from "@/contexts/lock";

/** Prompts once on mounting. Returns what prompts again, or null when only the PIN will do. */
export function useBiometricUnlock(): (() => void) | null {
	const { guard, settings, unlock } = useLock();
	const [offered, setOffered] = useState(false);

	function prompt(): void {
		guard.checkBiometrics().then(
			(recognised) => recognised && unlock(),
			() => setOffered(false),
		);
	}
	const promptOnce = useEffectEvent(prompt);
	useEffect(() => promptOnce(), []);

	// The offer follows the counts of failures, which are settings.
	useEffect(() => {
		if (settings.biometricEnabled)
			guard.offersBiometrics().then(setOffered, () => setOffered(false));
	}, [guard, settings]);

	return offered ? prompt : null;
}
