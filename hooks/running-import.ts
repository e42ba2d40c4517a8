import { createSignal } from "@/src/utils/signal";
import type { JobRunner } from "./use-job";

/** An import holds the database, which a PIN needs too, so the lock screen shows it until it ends. */
export const runningImport = createSignal<JobRunner | null>(null);
