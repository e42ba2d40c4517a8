import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { showToast } from "@/components/ui/toast";
import { links } from "@/src/device/links";
import type { Permission } from "@/src/types/refusal";
import { reportFailure } from "@/src/utils/errors";

const EXPLANATIONS: Record<Permission, string> = {
	camera: "Taking a photo needs the camera. Allow it in settings, or choose from the gallery.",
	microphone: "Recording a voice memo needs the microphone. Allow it in settings, then try again.",
	location: "Saving where you are needs your location. Allow it in settings, or place a pin.",
};

function openSettings(): void {
	links
		.openSettings()
		.catch((error) => showToast(reportFailure(error, "Settings could not be opened")));
}

interface PermissionNoticeProps {
	permission: Permission;
	onDismiss: () => void;
}

export function PermissionNotice({ permission, onDismiss }: PermissionNoticeProps): ReactNode {
	return (
		<Notice tone="warning" message={EXPLANATIONS[permission]}>
			<Button small label="Open settings" onPress={openSettings} />
			<Button small variant="plain" label="Not now" onPress={onDismiss} />
		</Notice>
	);
}
