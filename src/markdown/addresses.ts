/** Only web and mail links open. Any other scheme could start an app or read a file. */
export function canOpen(address: string): boolean {
	return /^(https?:\/\/[^\s/]|mailto:\S)/i.test(address);
}

export function isEmbeddedImage(address: string): boolean {
	return /^data:image\//i.test(address);
}

export function hostOf(address: string): string | null {
	return /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?([^/?#\\]+)/i.exec(address)?.[1] ?? null;
}
