import { cipher } from "../cipher";
import { sqlite } from "../db";
import { files } from "../files";
import { keyStore } from "../key-store";
import { scratch } from "../scratch";
import type { Storage } from "./contract";

/** The phone's or the browser's, as the bundler picks. */
export const storage: Storage = { keyStore, files, cipher, scratch, sqlite };
