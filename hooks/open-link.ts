import { showToast } from "@/components/ui/toast";
import { links } from "@/src/device/links";
import { canOpen } from "@/src/markdown/addresses";
import { reportFailure } from "@/src/utils/errors";

export async function openLink(address: string): Promise<void> {
	if (!canOpen(address)) return;
	try {
		await links.open(new URL(address).href);
	} catch (error) {
		showToast(reportFailure(error, "This link could not be opened"));
	}
}
