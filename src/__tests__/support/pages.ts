import { createDecipheriv } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { DATABASE_FILE } from "@/src/device/db/contract";
import { nodeStorage } from "@/src/device/storage/node";
import { DATABASE_FOLDER } from "@/src/stores/library";

const PAGE = 4096;
const RESERVED = 80;
const LOG_HEADER = 32;
const FRAME_HEADER = 24;

export const databaseIn = (folder) => join(folder, DATABASE_FOLDER, DATABASE_FILE);

const keyIn = (folder) => nodeStorage(folder).keyStore.read();

export function decryptPages(key, bytes, first = 0, gap = 0) {
	const pages = [];
	for (let at = first; at < bytes.length; at += gap + PAGE) {
		const page = bytes.subarray(at, at + PAGE);
		const cipher = createDecipheriv("aes-256-cbc", key, page.subarray(-RESERVED, 16 - RESERVED));
		pages.push(cipher.setAutoPadding(false).update(page.subarray(0, -RESERVED)));
	}
	return pages;
}

/** Every page of a library's database and log, free ones too, as someone with the key reads them. */
export async function decryptAll(folder) {
	const path = databaseIn(folder);
	const log = existsSync(`${path}-wal`) ? readFileSync(`${path}-wal`) : Buffer.of();
	return Buffer.concat([
		...decryptPages(await keyIn(folder), readFileSync(path)),
		...decryptPages(await keyIn(folder), log, LOG_HEADER + FRAME_HEADER, FRAME_HEADER),
	]);
}

/** Flips a bit in each page of a closed library that `isChosen`. Pages count from 1. */
export async function damagePages(folder, isChosen) {
	const bytes = readFileSync(databaseIn(folder));
	const pages = decryptPages(await keyIn(folder), bytes);
	const chosen = [...pages.keys()].filter((index) => isChosen(pages[index], index + 1));
	expect(chosen).not.toEqual([]);
	for (const index of chosen) bytes[index * PAGE + 1000] ^= 1;
	writeFileSync(databaseIn(folder), bytes);
}
