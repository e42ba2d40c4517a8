// Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";

if (!existsSync("node_modules/.package-lock.json")) {
	// An archive made by `npm pack` has no lockfile.
	const command = existsSync("package-lock.json") ? "npm ci" : "npm install";
	// Output goes to stderr so that commands which print JSON stay parseable.
	const { status } = spawnSync(`${command} --include=dev`, {
		shell: true,
		stdio: ["ignore", 2, 2],
	});
	process.exit(status ?? 1);
}
