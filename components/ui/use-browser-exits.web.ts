import { useEffect } from "react";
import { goBack } from "@/hooks/navigation";

/** The history entry of each thing that has work to lose, the topmost last. */
let guards: { state: unknown; href: string; onBack: () => void }[] = [];

window.addEventListener("beforeunload", (event) => guards.length > 0 && event.preventDefault());

// Added as the app loads, so that it runs before the router's own listener. The address is put
// back unseen, and the router is then asked to leave in the way that a screen can refuse.
window.addEventListener("popstate", (event) => {
	const guarded = guards.at(-1);
	if (!guarded || guarded.href === location.href) return;
	event.stopImmediatePropagation();
	history.pushState(guarded.state, "", guarded.href);
	guarded.onBack();
});

/** Guards the two ways out that the navigator cannot stop: a reload, and the browser's Back. */
export function useBrowserExits(isGuarded: boolean, onBack: () => void = goBack): void {
	useEffect(() => {
		if (!isGuarded) return;
		const guard = { state: history.state, href: location.href, onBack };
		guards = [...guards, guard];
		return () => {
			guards = guards.filter((other) => other !== guard);
		};
	}, [isGuarded, onBack]);
}
