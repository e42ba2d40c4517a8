import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";

/** The long press that opened an overlay would end in a click on whatever is now under it. */
function dropClick(event: TouchEvent): void {
	const isBehind = event.target instanceof Element && event.target.closest("[inert]");
	if (isBehind && event.cancelable) event.preventDefault();
}

/** Moves the focus into the top overlay and back afterwards, and closes it on Escape. */
export function useModalKeys(active: boolean, onClose: () => void): RefObject<HTMLElement | null> {
	const panel = useRef<HTMLElement>(null);
	const [opener] = useState(() => document.activeElement);
	const close = useEffectEvent(onClose);
	useEffect(() => {
		if (!active) return;
		if (!panel.current?.contains(document.activeElement)) {
			panel.current?.focus({ preventScroll: true });
		}
		const onKey = (event: KeyboardEvent): void => {
			if (event.key === "Escape") close();
		};
		// Text inputs stop key events from bubbling.
		document.addEventListener("keydown", onKey, true);
		document.addEventListener("touchend", dropClick, true);
		return () => {
			document.removeEventListener("touchend", dropClick, true);
			document.removeEventListener("keydown", onKey, true);
			if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
		};
	}, [active, opener]);
	return panel;
}
