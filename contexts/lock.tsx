import { createContext, type ReactNode, use, useEffect, useEffectEvent, useState } from "react";
import { useLibraryQuery } from "@/hooks/use-library-query";
import { getSettings } from "@/src/actions/library/settings";
import { createLockGuard, type LockGuard } from "@/src/actions/lock/lock";
import { type Absence, mustLockAfter, watchAbsences } from "@/src/actions/lock/timeout";
import { appPresence } from "@/src/device/app-state";
import { biometrics } from "@/src/device/biometrics";
import { scratch } from "@/src/device/scratch";
import { protectScreen } from "@/src/device/screen-privacy";
import { logAs } from "@/src/logger";
import type { Settings } from "@/src/types/settings";
import { useLibrary } from "./library";

interface Lock {
	guard: LockGuard;
	settings: Settings;
	/** Whether the owner has to prove who they are. */
	asking: boolean;
	/** How often the app has locked since it started. */
	lockings: number;
	unlock(): void;
}

const LockContext = createContext<Lock | null>(null);
const CoveredContext = createContext(false);

export function useLock(): Lock {
	const lock = use(LockContext);
	if (!lock) throw new Error("The lock is not mounted");
	return lock;
}

/** True while the lock covers the library: it asks for the PIN, or the app is out of sight. */
export function useLocked(): boolean {
	return use(CoveredContext);
}

/** Mounts nothing until it is known whether the lock is on. */
export function LockProvider({ children }: { children: ReactNode }): ReactNode {
	const { value: settings, error } = useLibraryQuery(getSettings);
	if (settings) return <LockState settings={settings}>{children}</LockState>;
	if (error) throw error;
	return null;
}

function LockState({ settings, children }: { settings: Settings; children: ReactNode }): ReactNode {
	const { lockEnabled, lockTimeoutSec } = settings;
	const library = useLibrary();
	const [guard] = useState(() => createLockGuard(library, appPresence, biometrics));
	const [asking, setAsking] = useState(lockEnabled);
	const [lockings, setLockings] = useState(0);
	// Covered on leaving, since covering on return would be a frame late.
	const [away, setAway] = useState(false);

	const onReturn = useEffectEvent((absence: Absence) => {
		setAway(false);
		if (!lockEnabled || !mustLockAfter(absence, lockTimeoutSec)) return;
		setAsking(true);
		setLockings((count) => count + 1);
		// What cannot be deleted now is tried again at the next lock or launch.
		scratch.sweep().catch(logAs("Sweep on locking"));
	});
	useEffect(
		() => watchAbsences(appPresence, library.now, { onLeave: () => setAway(true), onReturn }),
		[library],
	);

	useEffect(() => {
		// Android refuses while it has no activity, so each return asks again.
		if (!away) protectScreen(lockEnabled).catch(logAs("Cover the screen"));
	}, [lockEnabled, away]);

	return (
		<LockContext value={{ guard, settings, asking, lockings, unlock: () => setAsking(false) }}>
			<CoveredContext value={asking || (lockEnabled && away)}>{children}</CoveredContext>
		</LockContext>
	);
}
