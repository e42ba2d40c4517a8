import { OwnerError } from "@/src/utils/errors";

export class WrongPassphrase extends OwnerError {
	constructor() {
		super("That passphrase does not open this archive.");
	}
}

export function archiveDamaged(): never {
	throw new OwnerError("This archive is incomplete or damaged. Try another copy of it.");
}
