import {
	ImpactFeedbackStyle,
	impactAsync,
	NotificationFeedbackType,
	notificationAsync,
} from "expo-haptics";
import type { Haptics } from "./contract";

/** A device without a motor rejects, which is no reason to fail the tap. */
function play(feedback: Promise<void>): void {
	feedback.catch(() => undefined);
}

export const haptics: Haptics = {
	tap: () => play(impactAsync(ImpactFeedbackStyle.Light)),
	longPress: () => play(impactAsync(ImpactFeedbackStyle.Medium)),
	success: () => play(notificationAsync(NotificationFeedbackType.Success)),
};
