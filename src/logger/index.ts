const MAX_RECORDS = 200;

/** Accepts only text that is written out in the source, so no content can reach the log. */
export type FixedText<Text extends string> =
	Record<never, never> extends Record<Text, true> ? never : Text;

const records: string[] = [];

/** An error's class and code. Its message is left out, since it may hold a path or content. */
function kindOf(error: unknown): string {
	if (!(error instanceof Error)) return typeof error;
	const code = "code" in error && /^(?:[A-Z_]{3,60}|\d{1,5})$/.exec(String(error.code));
	const kind = code ? `${error.constructor.name} ${code[0]}` : error.constructor.name;
	return error.cause instanceof Error ? `${kind} from ${kindOf(error.cause)}` : kind;
}

export function logError<Where extends string>(where: FixedText<Where>, error: unknown): void {
	records.push(`${new Date().toISOString()} ${where} (${kindOf(error)})`);
	if (records.length > MAX_RECORDS) records.shift();
}

/** For `.catch`, where the work goes on without what failed. */
export function logAs<Where extends string>(where: FixedText<Where>): (error: unknown) => void {
	return (error) => logError<Where>(where, error);
}

/** A line for each failure since the app started, oldest first. They are held in memory only. */
export function readLog(): string {
	return records.join("\n");
}
