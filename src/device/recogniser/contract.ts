import type { PlainFile } from "@/src/types/plain-file";

export interface Recogniser {
	/** The text in a picture, or "" when it has none. Pass an upright one, from `images.prepare`. */
	read(picture: PlainFile): Promise<string>;
}
