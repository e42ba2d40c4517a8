import { useEffect, useEffectEvent, useState } from "react";
import { useLock } from "@/contexts/lock";
import { logAs } from "@/src/logger";

const TICK_MS = 250;

interface PinWait {
	waitSec: number;
	/** Reads the wait again after a try, and says whether there is one. */
	recheck(): Promise<boolean>;
}

/** Counts down the wait after wrong PINs. It only shows the wait; the guard enforces it. */
export function usePinWait(): PinWait {
	const { guard, settings } = useLock();
	const [waitSec, setWaitSec] = useState(Math.ceil(settings.lockoutRemainingMs / 1000));

	async function recheck(): Promise<boolean> {
		const waitMs = (await guard.waitMs().catch(logAs("Read the PIN wait"))) ?? 0;
		setWaitSec(Math.ceil(waitMs / 1000));
		return waitMs > 0;
	}

	const waiting = waitSec > 0 || settings.lockoutRemainingMs > 0;
	const tick = useEffectEvent(() => void recheck());
	useEffect(() => {
		if (!waiting) return;
		// After a restart, the first reading is what sets the stored wait running.
		tick();
		const timer = setInterval(tick, TICK_MS);
		return () => clearInterval(timer);
	}, [waiting]);

	return { waitSec, recheck };
}
