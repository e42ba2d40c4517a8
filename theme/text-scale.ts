/** A phone enlarges text by itself. */
export const TEXT_SCALE: number = 1;
