import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { Dialog } from "./dialog";
import { useBrowserExits } from "./use-browser-exits";

interface LeaveGuardProps {
	when: boolean;
	title: string;
	message: string;
	onDiscard?: () => void;
}

/** Asks before its screen is left, by any button or gesture, while there is work to lose. */
export function LeaveGuard({ when, title, message, onDiscard }: LeaveGuardProps): ReactNode {
	const navigation = useNavigation();
	const [leaving, setLeaving] = useState<NavigationAction | null>(null);
	usePreventRemove(when, ({ data }) => setLeaving(data.action));
	useBrowserExits(when);
	if (!leaving) return null;
	const discard = (): void => {
		setLeaving(null);
		onDiscard?.();
		navigation.dispatch(leaving);
	};
	return (
		<Dialog
			title={title}
			message={message}
			cancelLabel="Keep editing"
			confirm={{ label: "Discard", destructive: true, onPress: discard }}
			onCancel={() => setLeaving(null)}
		/>
	);
}
