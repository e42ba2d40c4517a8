import { type ExecFileSyncOptions, execFileSync } from "node:child_process";

/** Runs Expo's command line with its telemetry and online checks off. */
export function runExpo(args: string[], options?: ExecFileSyncOptions): void {
	execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
		stdio: "inherit",
		env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
		...options,
	});
}
