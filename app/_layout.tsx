// Its listener has to be added before the router's.
import "@/components/ui/use-browser-exits";
import type { ReactNode } from "react";
import { PreparationDialog } from "@/components/block-controls/preparation-dialog";
import { ShareReceiver } from "@/components/incoming/share-receiver";
import { LockGate } from "@/components/lock/lock-gate";
import { AppFrame } from "@/components/root/app-frame";
import { OpeningScreen } from "@/components/root/opening-screen";
import { ScreenStack } from "@/components/root/screen-stack";
import { TroubleScreen } from "@/components/root/trouble-screen";
import { OverlayHost } from "@/components/ui/overlay";
import { CapturesProvider } from "@/contexts/captures";
import { IncomingSharesProvider } from "@/contexts/incoming-shares";
import { LibraryProvider } from "@/contexts/library";
import { LockProvider } from "@/contexts/lock";

export { CrashScreen as ErrorBoundary } from "@/components/root/crash-screen";

/** The library stands behind a screen that was opened by its address. */
export const unstable_settings = { anchor: "index" };

export default function RootLayout(): ReactNode {
	return (
		<AppFrame>
			<IncomingSharesProvider>
				<LibraryProvider
					waiting={<OpeningScreen />}
					renderTrouble={(trouble) => <TroubleScreen trouble={trouble} />}
				>
					<CapturesProvider>
						<LockProvider>
							<LockGate>
								<OverlayHost>
									<ScreenStack />
									<PreparationDialog />
									<ShareReceiver />
								</OverlayHost>
							</LockGate>
						</LockProvider>
					</CapturesProvider>
				</LibraryProvider>
			</IncomingSharesProvider>
		</AppFrame>
	);
}
