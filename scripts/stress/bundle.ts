import { execFileSync } from "node:child_process";

/** Bundles a script of this folder to run as a process of its own, and returns the bundle's path. */
export function bundle(name: string, aliases: Record<string, string> = {}): string {
	const outfile = `build/stress/${name}.cjs`;
	// Through its command line, since esbuild's own API does not load inside Jest.
	const args = [
		`scripts/stress/${name}.ts`,
		`--outfile=${outfile}`,
		"--bundle",
		"--platform=node",
		"--external:@signalapp/sqlcipher",
		"--log-level=error",
		...Object.entries(aliases).map(([from, to]) => `--alias:${from}=${to}`),
	];
	execFileSync("npx", ["esbuild", ...args], { stdio: "inherit" });
	return outfile;
}
