import { useEffect, useState } from "react";

const TICK_MS = 2000;

/** The two seconds for which a Copy icon is a tick. It ends early if a list reuses the row. */
export function useTick(owner?: unknown): { isTicked: boolean; tick(): void } {
	const [ticked, setTicked] = useState<{ owner: unknown } | null>(null);
	useEffect(() => {
		if (!ticked) return;
		const timer = setTimeout(() => setTicked(null), TICK_MS);
		return () => clearTimeout(timer);
	}, [ticked]);
	return { isTicked: ticked !== null && ticked.owner === owner, tick: () => setTicked({ owner }) };
}
