import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { CenteredMessage } from "@/components/ui/centered-message";
import { Screen } from "@/components/ui/screen";
import { AppFrame } from "./app-frame";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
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
