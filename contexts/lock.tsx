import { createContext, useContext } from "react";

const CoveredContext = createContext(false);

/** True while the lock covers the library: it asks for the PIN, or the app is out of sight. */
export function useLocked(): boolean {
	return useContext(CoveredContext);
}
