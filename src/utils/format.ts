// Made once, since each costs more than drawing a whole row.
const TIME = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });
const DAY = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short" });
const DATE = new Intl.DateTimeFormat(undefined, {
	day: "numeric",
	month: "short",
	year: "numeric",
});

export function formatDate(iso: string): string {
	return DATE.format(new Date(iso));
}

const two = (value: number): string => String(value).padStart(2, "0");

/** The local day as `2027-01-31`, which sorts in a list of files. */
export function formatIsoDay(date: Date): string {
	return `${date.getFullYear()}-${two(date.getMonth() + 1)}-${two(date.getDate())}`;
}

/** The time for today, the day for this year, and otherwise the whole date. */
export function formatWhen(iso: string, now: Date): string {
	const date = new Date(iso);
	if (date.toDateString() === now.toDateString()) return TIME.format(date);
	return (date.getFullYear() === now.getFullYear() ? DAY : DATE).format(date);
}

/** `m:ss`, or `h:mm:ss` from an hour up. */
export function formatDuration(ms: number): string {
	const seconds = Math.round(ms / 1000);
	const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
	return `${hours ? `${hours}:${two(minutes)}` : minutes}:${two(seconds % 60)}`;
}

export function formatBytes(bytes: number): string {
	const units = ["B", "KB", "MB", "GB"];
	const power = Math.min(units.length - 1, Math.floor(Math.log2(Math.max(1, bytes)) / 10));
	const amount = bytes / 1024 ** power;
	return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${units[power]}`;
}

/** "1 entry", "2 entries". */
export function formatCount(count: number, one: string, many: string = `${one}s`): string {
	return `${count.toLocaleString()} ${count === 1 ? one : many}`;
}
