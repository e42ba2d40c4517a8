import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { Button } from "@/components/ui/button";
import { CenteredMessage } from "@/components/ui/centered-message";
import { Screen } from "@/components/ui/screen";
import { logError } from "@/src/logger";
import { AppFrame } from "./app-frame";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
	useEffect(() => logError("Draw a screen", error), [error]);
	return (
		<AppFrame>
			<Screen>
				<CenteredMessage
					icon="alert-triangle"
					title="Something went wrong"
					hint="Everything you have saved is still in your library."
				>
					<Button label="Try again" onPress={() => void retry()} />
				</CenteredMessage>
			</Screen>
		</AppFrame>
	);
}
