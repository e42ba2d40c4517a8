import {
	ImpactFeedbackStyle,
	impactAsync,
	NotificationFeedbackType,
	notificationAsync,
} from "expo-haptics";

/** A device without a motor rejects, which is no reason to fail the tap. */
function play(feedback: Promise<void>): void {
	feedback.catch(() => undefined);
}

export const haptics = {
	tap: (): void => play(impactAsync(ImpactFeedbackStyle.Light)),
	longPress: (): void => play(impactAsync(ImpactFeedbackStyle.Medium)),
	success: (): void => play(notificationAsync(NotificationFeedbackType.Success)),
};
