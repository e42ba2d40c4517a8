import { useEffect, useEffectEvent } from "react";

/** Passes on typed digits, Backspace and Enter. A text field would let the browser keep the PIN. */
export function useTypedKeys(listening: boolean, onKey: (key: string) => void): void {
	const press = useEffectEvent(onKey);
	useEffect(() => {
		if (!listening) return;
		const onKeyDown = ({ key, target, ctrlKey, metaKey }: KeyboardEvent): void => {
			if (ctrlKey || metaKey || !/^(\d|Backspace|Enter)$/.test(key)) return;
			// Enter belongs to a focused button, unless the owner has gone on to type.
			if (target instanceof HTMLButtonElement) {
				if (key === "Enter") return;
				target.blur();
			}
			press(key);
		};
		document.addEventListener("keydown", onKeyDown);
		return () => document.removeEventListener("keydown", onKeyDown);
	}, [listening]);
}
