import { createHash } from "node:crypto";
import { cpSync, existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import { buildSync } from "esbuild";
import { runExpo } from "../run-expo";
import { VENDOR_FILES } from "./vendor-files";

export const WEB_BUILD = "dist";
const STAMP = join(WEB_BUILD, ".sources");
const SOURCE_FOLDERS = [
	"app",
	"assets",
	"components",
	"contexts",
	"hooks",
	"public",
	"src",
	"theme",
];
const SETTINGS = [
	"app.json",
	"package.json",
	"node_modules/.installed-from",
	"metro.config.js",
	"scripts/launcher/vendor-files.ts",
];

function sourceFiles(): string[] {
	return SOURCE_FOLDERS.filter((folder) => existsSync(folder))
		.flatMap((folder) =>
			readdirSync(folder, { recursive: true, encoding: "utf8" }).map((name) => join(folder, name)),
		)
		.filter((path) => !path.includes("__tests__") && statSync(path).isFile())
		.sort();
}

/** Exports the browser build, unless the last one was made from the same sources. */
export function buildWeb(): void {
	const sources = sourceFiles();
	const hash = createHash("sha256");
	for (const path of [...sources, ...SETTINGS]) hash.update(path).update(readFileSync(path));
	const stamp = hash.digest("hex");
	if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === stamp) return;

	runExpo(["export", "--platform", "web", "--output-dir", WEB_BUILD]);
	buildSync({
		entryPoints: sources
			.filter((path) => path.endsWith(".worker.ts"))
			.map((path) => ({ in: path, out: basename(path, ".worker.ts") })),
		outdir: join(WEB_BUILD, "workers"),
		bundle: true,
		minify: true,
	});
	for (const [from, to] of VENDOR_FILES) {
		cpSync(join("node_modules", from), join(WEB_BUILD, "vendor", to), { recursive: true });
	}
	writeFileSync(STAMP, stamp);
}
