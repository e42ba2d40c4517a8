import { accessSync } from "node:fs";
import { fileURLToPath } from "node:url";

/** The files handed to the sheet. Tests read them afterwards, as a receiving app does. */
export const sheet: { available: boolean; files: { path: string; mimeType?: string }[] } = {
	available: true,
	files: [],
};

let isOpen = false;

export async function isAvailableAsync() {
	return sheet.available;
}

export async function shareAsync(uri: string, options: { mimeType?: string } = {}) {
	if (isOpen) throw new Error("Another share request is being processed now.");
	const path = fileURLToPath(uri);
	accessSync(path);
	sheet.files.push({ path, mimeType: options.mimeType });
	isOpen = true;
	await Promise.resolve();
	isOpen = false;
}
