import { showToast } from "@/components/ui/toast";
import { useLibrary } from "@/contexts/library";
import { updateSettings } from "@/src/actions/library/settings";
import type { Settings } from "@/src/types/settings";
import { reportFailure } from "@/src/utils/errors";

export function useSaveSettings(): (change: Partial<Settings>) => void {
	const library = useLibrary();
	return (change) => {
		updateSettings(library, change).catch((error: unknown) =>
			showToast(reportFailure(error, "The setting could not be saved. Try again.")),
		);
	};
}
