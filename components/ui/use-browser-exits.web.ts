import { useEffect } from "react";
import { goBack } from "@/hooks/navigation";

/** The history entry of the screen that has work to lose. */
let guarded: { state: unknown; href: string } | null = null;

window.addEventListener("beforeunload", (event) => guarded && event.preventDefault());

// Added as the app loads, so that it runs before the router's own listener. The address is put
// back unseen, and the router is then asked to leave in the way that a screen can refuse.
window.addEventListener("popstate", (event) => {
	if (!guarded || guarded.href === location.href) return;
	event.stopImmediatePropagation();
	history.pushState(guarded.state, "", guarded.href);
	goBack();
});

/** Guards the two ways out that the navigator cannot stop: a reload, and the browser's Back. */
export function useBrowserExits(isGuarded: boolean): void {
	useEffect(() => {
		if (!isGuarded) return;
		guarded = { state: history.state, href: location.href };
		return () => {
			guarded = null;
		};
	}, [isGuarded]);
}
