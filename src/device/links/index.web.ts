import { OwnerError } from "@/src/utils/errors";
import type { Links } from "./contract";

export const links: Links = {
	async open(address) {
		window.open(address, "_blank", "noopener,noreferrer");
	},
	async openSettings() {
		throw new OwnerError(
			"Open this site's settings from the icon beside the browser's address bar",
		);
	},
};
