import { utf8fromString } from "@exodus/bytes/utf8.js";
import { sameBytes } from "../files/bytes";
import { COPY_SUFFIX, DATABASE_FILE, LOG_SUFFIX } from "./contract";
import { DAMAGED } from "./worker-messages";

/*
 * In a browser SQLite's files lie in a pool, under random names. Each starts with a header that
 * holds its real name, its flags and a checksum. The pool empties a file whose header is damaged.
 */
const NAME_BYTES = 512;
const CHECKED_BYTES = NAME_BYTES + 4;
const HEADER_BYTES = CHECKED_BYTES + 8;
const CONTENT_START = 4096;
const CHECKSUM_LANES = [
	{ seed: 0xdeadbeef, factor: 2654435761 },
	{ seed: 0x41c6ce57, factor: 104729 },
];
const LOG_SIGNATURE = Uint8Array.of(0x37, 0x7f, 0x06);

/** The flags give the kind of file, and say that its header has a checksum. */
const ROLES = {
	database: { name: `/${DATABASE_FILE}`, flags: 0x180 },
	copy: { name: `/${DATABASE_FILE}${COPY_SUFFIX}`, flags: 0x180 },
	log: { name: `/${DATABASE_FILE}${LOG_SUFFIX}`, flags: 0x80080 },
};
type Role = keyof typeof ROLES;

/** A worker's exclusive handle on a file. */
export interface PoolFile {
	getSize(): number;
	read(into: Uint8Array, place: { at: number }): number;
	write(bytes: Uint8Array, place: { at: number }): number;
	flush(): void;
	close(): void;
}

function readAt(file: PoolFile, at: number, length: number): Uint8Array {
	const bytes = new Uint8Array(length);
	file.read(bytes, { at });
	return bytes;
}

function withChecksum(header: Uint8Array): Uint8Array {
	const checked = header.subarray(0, CHECKED_BYTES);
	const sums = CHECKSUM_LANES.map(({ seed, factor }) =>
		checked.reduce((sum, byte) => Math.imul(sum ^ byte, factor), seed),
	);
	return Uint8Array.of(...checked, ...new Uint8Array(Uint32Array.from(sums).buffer));
}

function headerFor(role: Role): Uint8Array {
	const header = new Uint8Array(HEADER_BYTES);
	header.set(utf8fromString(ROLES[role].name));
	new DataView(header.buffer).setUint32(NAME_BYTES, ROLES[role].flags);
	return withChecksum(header);
}

interface Examined {
	file: PoolFile;
	/** By its header when that is sound, and otherwise by its content. Null for a journal. */
	role: Role | null;
	header: "sound" | "blank" | "damaged";
}

function examine(file: PoolFile): Examined {
	const header = readAt(file, 0, HEADER_BYTES);
	if (sameBytes(header, withChecksum(header))) {
		const names = (role: Role): boolean =>
			sameBytes(header.subarray(0, NAME_BYTES), headerFor(role).subarray(0, NAME_BYTES));
		return {
			file,
			role: (["database", "copy", "log"] as const).find(names) ?? null,
			header: "sound",
		};
	}
	const isLog = sameBytes(readAt(file, CONTENT_START, LOG_SIGNATURE.length), LOG_SIGNATURE);
	// The checksum is blanked by a second write, which a closing tab may not reach.
	const isBlank = header.subarray(0, CHECKED_BYTES).every((byte) => byte === 0);
	return { file, role: isLog ? "log" : "database", header: isBlank ? "blank" : "damaged" };
}

/** The pool blanks a header before it empties the file, so one beside a sound file is a leftover. */
function holderOf(role: Role, examined: Examined[]): Examined | undefined {
	const claims = examined.filter((file) => file.role === role);
	const hasSound = claims.some(({ header }) => header === "sound");
	const [holder, rival] = claims.filter(({ header }) => !hasSound || header !== "blank");
	if (rival) throw new Error(DAMAGED);
	return holder;
}

function giveRole(holder: Examined | undefined, role: Role): void {
	if (!holder || (holder.header === "sound" && holder.role === role)) return;
	holder.file.write(headerFor(role), { at: 0 });
	holder.file.flush();
}

/**
 * Rewrites damaged headers, and makes a copy the database once that has been deleted. When it cannot
 * tell which file is which, it throws and writes nothing.
 */
export function repairHeaders(files: PoolFile[]): void {
	const examined = files.filter((file) => file.getSize() > CONTENT_START).map(examine);
	const database = holderOf("database", examined) ?? holderOf("copy", examined);
	const log = holderOf("log", examined);
	// SQLite would delete a log that has no database.
	if (log && !database) throw new Error(DAMAGED);
	giveRole(database, "database");
	giveRole(log, "log");
}
