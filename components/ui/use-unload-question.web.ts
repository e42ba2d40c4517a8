import { useEffect } from "react";

/** Has the browser ask before the page is reloaded or closed. */
export function useUnloadQuestion(when: boolean): void {
	useEffect(() => {
		if (!when) return;
		const ask = (event: Event): void => event.preventDefault();
		window.addEventListener("beforeunload", ask);
		return () => window.removeEventListener("beforeunload", ask);
	}, [when]);
}
