/** How one screen covers another. A phone's own stack needs no help. */
export const COVERING = { presentation: "card", layout: undefined } as const;
