/** A run of backticks that the code does not contain. */
function backticksFor(code: string, atLeast: number): string {
	const shortest = "`".repeat(atLeast);
	if (!code.includes(shortest)) return shortest;
	const runs = code.match(/`+/g) ?? [];
	return "`".repeat(runs.reduce((longest, run) => Math.max(longest, run.length + 1), atLeast));
}

export function codeSpan(code: string): string {
	const ticks = backticksFor(code, 1);
	const padding = code.startsWith("`") || code.endsWith("`") ? " " : "";
	return ticks + padding + code + padding + ticks;
}

export function fence(code: string, language = ""): string {
	const ticks = backticksFor(code, 3);
	return code && `${ticks}${language}\n${code}\n${ticks}`;
}
