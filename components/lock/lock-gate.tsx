import { type ReactNode, useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Glow } from "@/components/ui/glow";
import { Screen } from "@/components/ui/screen";
import { ToastHost } from "@/components/ui/toast";
import { unreachable } from "@/components/ui/unreachable";
import { useLock, useLocked } from "@/contexts/lock";
import { InputTrap } from "./input-trap";
import { LockScreen } from "./lock-screen";

/** Hides its children while locked. They mount at the first unlock and then keep their state. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
	const { asking, lockings } = useLock();
	const covered = useLocked();
	const [admitted, setAdmitted] = useState(!asking);
	if (!asking && !admitted) setAdmitted(true);

	useEffect(() => {
		if (asking) Keyboard.dismiss();
	}, [asking]);

	return (
		<View style={styles.fill}>
			{/* A short absence leaves the focus where it was, so only asking makes the view inert. */}
			<View
				collapsable={false}
				style={[styles.fill, covered && styles.hidden]}
				{...unreachable(asking)}
				aria-hidden={covered}
			>
				{admitted && children}
				<ToastHost held={covered} />
			</View>
			{covered && (
				<View style={StyleSheet.absoluteFill}>
					{asking ? (
						<InputTrap>
							<LockScreen key={lockings} />
						</InputTrap>
					) : (
						<Screen backdrop={<Glow vivid />}>{null}</Screen>
					)}
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	// `display: none` would destroy the native views, and their scroll positions with them.
	hidden: { opacity: 0, pointerEvents: "none" },
});
