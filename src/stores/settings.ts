import type { Sql } from "@/src/device/db/contract";
import type { Settings } from "@/src/types/settings";

const DEFAULT_SETTINGS: Settings = {
	lockEnabled: false,
	biometricEnabled: false,
	pinHash: null,
	lockTimeoutSec: 60,
	ttsRate: 1,
	ttsVoiceId: null,
	failedPinCount: 0,
	failedBiometricCount: 0,
	lockoutRemainingMs: 0,
	lockoutUptimeMs: null,
	recordingEntryId: null,
};

export async function readSettings(sql: Sql): Promise<Settings> {
	const rows = await sql.all<{ name: string; json: string }>("SELECT name, json FROM settings");
	const stored = rows.map(({ name, json }) => [name, JSON.parse(json)]);
	return { ...DEFAULT_SETTINGS, ...Object.fromEntries(stored) };
}

export async function writeSettings(sql: Sql, change: Partial<Settings>): Promise<void> {
	for (const [name, value] of Object.entries(change)) {
		if (value === undefined) continue;
		await sql.run("REPLACE INTO settings VALUES (?, ?)", [name, JSON.stringify(value)]);
	}
}
