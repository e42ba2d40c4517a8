import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { incoming } from "@/src/device/incoming";
import type { Share } from "@/src/device/incoming/contract";
import { createSignal, type Signal } from "@/src/utils/signal";

const WaitingContext = createContext<Signal<Share[]> | null>(null);

/** The shares that have arrived and not been taken yet, oldest first. */
export function useWaitingShares(): Signal<Share[]> {
	const waiting = use(WaitingContext);
	if (!waiting) throw new Error("No shares are provided");
	return waiting;
}

/** Stands above the library and the lock, and holds shares in memory until both are open. */
export function IncomingSharesProvider({ children }: { children: ReactNode }): ReactNode {
	const [waiting] = useState(() => createSignal<Share[]>([]));
	useEffect(() => incoming.watch((share) => waiting.set([...waiting.get(), share])), [waiting]);
	return <WaitingContext value={waiting}>{children}</WaitingContext>;
}
