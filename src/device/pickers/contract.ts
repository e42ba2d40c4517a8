import type { PlainFile } from "@/src/types/plain-file";
import type { Refusal } from "@/src/types/refusal";

export type ImageOrigin = "camera" | "gallery";

/** Each gives a temporary copy, which the caller discards, or null when the owner cancels. */
export interface Pickers {
	image(origin: ImageOrigin): Promise<PlainFile | Refusal | null>;
	pdf(): Promise<PlainFile | null>;
	anyFile(): Promise<PlainFile | null>;
}
