import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";

function Coverable({ children }: { children: ReactNode }): ReactNode {
	const visibility = useIsFocused() ? undefined : "hidden";
	return <div style={{ display: "flex", flex: 1, minHeight: 0, visibility }}>{children}</div>;
}

/** A covered screen keeps its layout. Taken out of it, its lists would forget their position. */
export const COVERING = {
	presentation: "transparentModal",
	layout: ({ children }: { children: ReactNode }): ReactElement => (
		<Coverable>{children}</Coverable>
	),
} as const;
