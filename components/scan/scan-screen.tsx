import type { ReactNode } from "react";
import { PermissionNotice } from "@/components/notebook/permission-notice";
import { Button } from "@/components/ui/button";
import { CenteredMessage } from "@/components/ui/centered-message";
import { Header } from "@/components/ui/header";
import { Notice } from "@/components/ui/notice";
import { Progress } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { ScannedText } from "./scanned-text";
import { useScan } from "./use-scan";

const INVITATION = {
	title: "Turn a picture into text",
	hint: "A photo or screenshot is read on this device and goes nowhere else.",
};
const NOTHING_FOUND = {
	title: "No text found",
	hint: "Try a sharper picture, with the text upright and filling the frame.",
};

export function ScanScreen(): ReactNode {
	const { scan, scanFrom, startAgain } = useScan();
	return (
		<Screen>
			<Header title="Scan text" />
			{scan.step === "found" ? (
				<ScannedText recognised={scan.text} />
			) : (
				<CenteredMessage
					icon="maximize"
					{...(scan.step === "no-text" ? NOTHING_FOUND : INVITATION)}
				>
					{scan.step === "refused" && (
						<PermissionNotice permission={scan.permission} onDismiss={startAgain} />
					)}
					{scan.step === "failed" && <Notice tone="danger" message={scan.message} />}
					{scan.step === "reading" ? (
						<Progress label="Recognising text" />
					) : (
						<>
							<Button label="Choose a picture" icon="image" onPress={() => scanFrom("gallery")} />
							<Button
								label="Take a photo"
								icon="camera"
								variant="secondary"
								onPress={() => scanFrom("camera")}
							/>
						</>
					)}
				</CenteredMessage>
			)}
		</Screen>
	);
}
