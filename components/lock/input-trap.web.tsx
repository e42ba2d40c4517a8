import { type ReactNode, useEffect } from "react";

function swallowEscape(event: KeyboardEvent): void {
	if (event.key === "Escape") event.stopPropagation();
}

/** Sheets hear Escape on the document, and one beneath the lock must not close. */
export function InputTrap({ children }: { children: ReactNode }): ReactNode {
	useEffect(() => {
		window.addEventListener("keydown", swallowEscape, true);
		return () => window.removeEventListener("keydown", swallowEscape, true);
	}, []);
	return children;
}
