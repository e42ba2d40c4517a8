import { requireNativeModule } from "expo";

export interface DeviceExtras {
	/** Milliseconds since the phone started, sleep included. The date has no effect on them. */
	sinceBoot(): number;
	/** One clipboard item with both flavours as given. Android rejects about 1 MB or more. */
	copyTextAndHtml(text: string, html: string): Promise<void>;
	/** Resolves once a file's content, or a folder's list of names, would survive a power cut. */
	syncToDisk(uri: string): Promise<void>;
}

/** The app's own native module, from modules/device-extras. Throws in a browser. */
export function deviceExtras(): DeviceExtras {
	return requireNativeModule<DeviceExtras>("DeviceExtras");
}
