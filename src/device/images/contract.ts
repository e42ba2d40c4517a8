import type { PlainFile } from "@/src/types/plain-file";

export interface Size {
	width: number;
	height: number;
}

export interface Picture extends Size {
	file: PlainFile;
}

/** A part of a picture, of its whole width. Both edges are shares of its height. */
export interface Band {
	top: number;
	bottom: number;
}

export interface Images {
	/**
	 * Draws a picture upright into a new file, which therefore has no GPS or other tags.
	 * The longest side is at most 2560 px unless given. The caller discards both files.
	 */
	prepare(file: PlainFile, longestSide?: number, band?: Band): Promise<Picture>;
}
