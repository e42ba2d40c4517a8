import {
	formatBytes,
	formatCount,
	formatDuration,
	formatIsoDay,
	formatWhen,
} from "@/src/utils/format";

test("durations gain hours only when they have them", () => {
	expect([0, 9_400, 59_600, 3_600_000].map(formatDuration)).toEqual([
		"0:00",
		"0:09",
		"1:00",
		"1:00:00",
	]);
});

test("sizes take the largest unit that fits", () => {
	expect([0, 1023, 1536, 100 * 2 ** 20].map(formatBytes)).toEqual([
		"0 B",
		"1023 B",
		"1.5 KB",
		"100 MB",
	]);
});

test("counts agree with their noun", () => {
	expect([formatCount(1, "entry", "entries"), formatCount(2, "page")]).toEqual([
		"1 entry",
		"2 pages",
	]);
});

test("today shows a time, and only another year shows its year", () => {
	const now = new Date(2026, 5, 15, 18);
	const when = (date: Date) => formatWhen(date.toISOString(), now);
	expect(when(new Date(2026, 5, 15, 9, 41))).toMatch(/9.41/);
	expect(when(new Date(2026, 5, 14, 9, 41))).not.toMatch(/41|2026/);
	expect(when(new Date(2025, 5, 15))).toContain("2025");
});

test("an archive's day is the local one", () => {
	const local = { getFullYear: () => 2027, getMonth: () => 0, getDate: () => 1 };
	expect(formatIsoDay(Object.assign(new Date("2026-12-31T20:00Z"), local))).toBe("2027-01-01");
});
