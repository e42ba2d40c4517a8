// Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";

const LOCKFILE = "package-lock.json";
const STAMP = "node_modules/.installed-from";

/** Changes when an update brings other packages or patches. */
function wanted() {
	const hash = createHash("sha256");
	const patches = readdirSync("patches").map((name) => `patches/${name}`);
	for (const path of [LOCKFILE, ...patches].filter(existsSync)) hash.update(readFileSync(path));
	return hash.digest("hex");
}

function install() {
	// An archive made by `npm pack` has no lockfile.
	const command = existsSync(LOCKFILE) ? "npm ci" : "npm install";
	// Output goes to stderr so that commands which print JSON stay parseable.
	const { status } = spawnSync(`${command} --include=dev`, {
		shell: true,
		stdio: ["ignore", 2, 2],
	});
	if (status !== 0) process.exit(status ?? 1);
}

if (process.argv.includes("--installed")) {
	writeFileSync(STAMP, wanted());
} else if (!existsSync(STAMP) || readFileSync(STAMP, "utf8") !== wanted()) {
	install();
	writeFileSync(STAMP, wanted());
}
