/** UTF-16 offsets into a string; `end` is exclusive. */
export interface TextRange {
	start: number;
	end: number;
}
