import type { Incoming } from "./contract";

/** A page is not in the system's share sheet. */
export const incoming: Incoming = { watch: () => () => undefined };
