/** How a long action reports progress and learns that the owner cancelled it. */
export interface Job {
	signal?: AbortSignal;
	/** From 0 to 1. */
	onProgress?: (share: number) => void;
}
