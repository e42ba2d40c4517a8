import { OwnerError } from "@/src/utils/errors";

export class NotEnoughStorage extends OwnerError {
	constructor() {
		super("Not enough storage");
	}
}

/** Names a full disk, as Android and Node, iOS and browsers each report it. */
export function rethrowWriteError(error: unknown): never {
	const isFull = /ENOSPC|No space left|enough space|out of space|QuotaExceeded/.test(String(error));
	throw isFull ? new NotEnoughStorage() : error;
}
