export const awakeFor = new Set<string>();

export async function activateKeepAwakeAsync(tag: string) {
	awakeFor.add(tag);
}

export async function deactivateKeepAwake(tag: string) {
	awakeFor.delete(tag);
}
