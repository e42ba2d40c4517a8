import { toHex } from "@exodus/bytes/hex.js";
import { utf8fromString } from "@exodus/bytes/utf8.js";
import type { SteadyClock } from "@/src/device/app-state/contract";
import type { Biometrics } from "@/src/device/biometrics/contract";
import type { Library } from "@/src/stores/library";
import type { Settings } from "@/src/types/settings";
import { createQueue } from "@/src/utils/async";
import { OwnerError } from "@/src/utils/errors";
import { getSettings, updateSettings } from "../library/settings";

export const MIN_PIN_DIGITS = 4;
export const MAX_PIN_DIGITS = 8;
export const TOO_MANY_PINS = "Too many wrong PINs.";

const PIN_FORM = new RegExp(`^\\d{${MIN_PIN_DIGITS},${MAX_PIN_DIGITS}}$`);
const SALT_BYTES = 16;
const PIN_TRIES = 5;
const FIRST_WAIT_MS = 30_000;
/** A restart of the clock adds at most this much to a wait that is being watched. */
const WAIT_SAVING_STEP_MS = 5000;
const BIOMETRIC_TRIES = 3;
const NO_FAILURES = { failedPinCount: 0, lockoutRemainingMs: 0, failedBiometricCount: 0 };

/** Every question about who the owner is goes through one guard, so all share one count. */
export interface LockGuard {
	/** The time left before a PIN may be tried. */
	waitMs(): Promise<number>;
	/** Resolves for the right PIN, and otherwise throws what to tell the owner. */
	checkPin(pin: string): Promise<void>;
	allowsBiometrics(): Promise<boolean>;
	checkBiometrics(): Promise<boolean>;
	/** Turns the lock on, or changes its PIN. */
	setPin(pin: string, currentPin: string | null): Promise<void>;
	turnOff(currentPin: string): Promise<void>;
}

function waitAfter(failures: number): number {
	return failures < PIN_TRIES ? 0 : FIRST_WAIT_MS * 2 ** (failures - PIN_TRIES);
}

/** The least time that can lie between two readings of uptime, with or without a reboot between. */
function leastElapsedMs(then: number, now: number): number {
	return now < then ? now : now - then;
}

function wrongPin(failures: number): OwnerError {
	const left = PIN_TRIES - failures;
	const warning = left === 1 ? " One more try before a wait." : "";
	return new OwnerError(`Wrong PIN.${warning}`);
}

export function createLockGuard(
	library: Library,
	clock: SteadyClock,
	biometrics: Biometrics,
): LockGuard {
	/** On the steady clock. */
	let waitEndsAt: number | undefined;
	/** Two tries made at once must not read the same count. */
	const inTurn = createQueue();

	async function saltedHash(pin: string, salt: string): Promise<string> {
		return `${salt}:${toHex(await library.cipher.sha256(utf8fromString(salt + pin)))}`;
	}

	function waitFromNow(lockoutRemainingMs: number): Partial<Settings> {
		return { lockoutRemainingMs, lockoutUptimeMs: clock.countsFromBoot ? clock.steadyNow() : null };
	}

	async function remainingWait(): Promise<number> {
		const { lockoutRemainingMs: stored, lockoutUptimeMs: storedAt } = await getSettings(library);
		const now = clock.steadyNow();
		waitEndsAt ??= now + stored - (storedAt === null ? 0 : leastElapsedMs(storedAt, now));
		const remaining = Math.max(0, Math.round(waitEndsAt - now));
		if (stored - remaining >= WAIT_SAVING_STEP_MS || (stored > 0 && remaining === 0)) {
			await updateSettings(library, waitFromNow(remaining));
		}
		return remaining;
	}

	async function forgetFailures(): Promise<void> {
		await updateSettings(library, NO_FAILURES);
		waitEndsAt = clock.steadyNow();
	}

	async function requirePin(pin: string | null): Promise<void> {
		const { pinHash, failedPinCount } = await getSettings(library);
		if (pinHash === null) return;
		if ((await remainingWait()) > 0) throw new OwnerError(TOO_MANY_PINS);
		// The try is stored as a failure first, so neither a kill nor a full disk gives a free guess.
		const failures = failedPinCount + 1;
		const waitMs = waitAfter(failures);
		await updateSettings(library, { failedPinCount: failures, ...waitFromNow(waitMs) });
		waitEndsAt = clock.steadyNow() + waitMs;
		const [salt = ""] = pinHash.split(":");
		if ((await saltedHash(pin ?? "", salt)) !== pinHash) throw wrongPin(failures);
		await forgetFailures();
	}

	async function allowsBiometrics(): Promise<boolean> {
		const { biometricEnabled, failedBiometricCount } = await getSettings(library);
		if (!biometricEnabled || failedBiometricCount >= BIOMETRIC_TRIES) return false;
		return (await inTurn(remainingWait)) === 0 && biometrics.isAvailable();
	}

	return {
		waitMs: () => inTurn(remainingWait),
		checkPin: (pin) => inTurn(() => requirePin(pin)),
		allowsBiometrics,

		async checkBiometrics() {
			if (!(await allowsBiometrics())) return false;
			await inTurn(async () => {
				const { failedBiometricCount } = await getSettings(library);
				await updateSettings(library, { failedBiometricCount: failedBiometricCount + 1 });
			});
			const recognised = await biometrics.recognisesOwner();
			if (recognised) await inTurn(forgetFailures);
			return recognised;
		},

		setPin: (pin, currentPin) =>
			inTurn(async () => {
				if (!PIN_FORM.test(pin)) {
					throw new OwnerError(`A PIN has ${MIN_PIN_DIGITS} to ${MAX_PIN_DIGITS} digits.`);
				}
				await requirePin(currentPin);
				const pinHash = await saltedHash(pin, toHex(library.cipher.randomBytes(SALT_BYTES)));
				await updateSettings(library, { lockEnabled: true, pinHash });
			}),

		turnOff: (currentPin) =>
			inTurn(async () => {
				await requirePin(currentPin);
				await updateSettings(library, {
					lockEnabled: false,
					biometricEnabled: false,
					pinHash: null,
				});
			}),
	};
}
