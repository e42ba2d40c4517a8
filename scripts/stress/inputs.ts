import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { bundle } from "./bundle";
import { inputFor } from "./input-samples";

const MOST_MS_AN_INPUT = 10_000;
const MOST_HEAP_MB = 512;

/** Runs inputs in a process of their own, and gives the number of the one that ended it, if any. */
async function firstCrash(script: string, from: number, to: number): Promise<number | null> {
	const runner = spawn(
		process.execPath,
		[`--max-old-space-size=${MOST_HEAP_MB}`, script, String(from), String(to)],
		{ stdio: ["ignore", "pipe", "inherit"] },
	);
	const watchdog = setTimeout(() => runner.kill("SIGKILL"), MOST_MS_AN_INPUT);
	let current: number | null = null;
	createInterface(runner.stdout).on("line", (line) => {
		current = Number(line);
		watchdog.refresh();
	});
	const [exitCode] = await once(runner, "close");
	clearTimeout(watchdog);
	if (current === null) throw new Error("The input runner did not start");
	return exitCode === 0 ? null : current;
}

/** An unexpected error, a result that fails its check, or passing a cap each count as a crash. */
export async function stressInputs(count: number): Promise<{ inputs: number; crashes: number }> {
	const script = bundle("input-runner");
	let crashes = 0;
	for (let from = 0; from < count; ) {
		const crashed = await firstCrash(script, from, count);
		if (crashed === null) break;
		console.error(`Input ${crashed} (${inputFor(crashed).kind}) crashed or passed a cap`);
		crashes++;
		from = crashed + 1;
	}
	return { inputs: count, crashes };
}
