import type { PlainFile } from "@/src/types/plain-file";
import type { Refusal } from "@/src/types/refusal";

export type ImageOrigin = "camera" | "gallery";

/** Each gives a temporary copy, which the caller discards, or null when the owner cancels. */
export interface Pickers {
	image(origin: ImageOrigin): Promise<PlainFile | Refusal | null>;
	/** A picture that was being picked when Android closed the app to free memory. */
	interruptedImage(): Promise<PlainFile | null>;
	pdf(): Promise<PlainFile | null>;
	anyFile(): Promise<PlainFile | null>;
}
