import type { ReactNode } from "react";
import { BackHandler, Modal, Platform } from "react-native";

/** On Android only a window of its own keeps Back and a hardware keyboard from hidden views. */
export function InputTrap({ children }: { children: ReactNode }): ReactNode {
	if (Platform.OS !== "android") return children;
	return (
		<Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
			{children}
		</Modal>
	);
}
