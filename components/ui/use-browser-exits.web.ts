import { useEffect } from "react";
import { goBack } from "@/hooks/navigation";

/** Guards the two ways out that the navigator cannot stop: a reload, and the browser's Back. */
export function useBrowserExits(isGuarded: boolean): void {
	useEffect(() => {
		if (!isGuarded) return;
		const { state } = history;
		const { href } = location;
		const ask = (event: Event): void => event.preventDefault();
		// The address is put back unseen by the router, which is then asked to leave in its own way.
		const turnBack = (event: Event): void => {
			if (location.href === href) return;
			event.stopImmediatePropagation();
			history.pushState(state, "", href);
			goBack();
		};
		window.addEventListener("beforeunload", ask);
		window.addEventListener("popstate", turnBack, true);
		return () => {
			window.removeEventListener("beforeunload", ask);
			window.removeEventListener("popstate", turnBack, true);
		};
	}, [isGuarded]);
}
