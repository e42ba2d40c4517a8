import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { bundle } from "./bundle";
import { stressFaults } from "./faults";
import { stressInputs } from "./inputs";
import { makeSampleArchive } from "./inspect";
import { stressKills } from "./kills";

type Figures = Record<string, number>;

const USUAL_PARTS = ["kills", "faults", "inputs"];
const STOOD_IN = [
	"expo-clipboard",
	"expo-crypto",
	"expo-file-system",
	"expo-secure-store",
	"expo-sqlite",
	"react-native-blob-util",
];
const MOST_ALLOWED: Figures = { lost: 0, undetected: 0, crashes: 0, archiveAddedMb: 49 };

async function largeArchive(): Promise<Figures> {
	const script = bundle("large-archive", {
		...Object.fromEntries(STOOD_IN.map((name) => [name, `./__mocks__/${name}.ts`])),
		"@/src/device/device-extras": "./__mocks__/device-extras.ts",
		"react-native": "./scripts/stress/platform.ts",
	});
	// Buffers that another thread has yet to free would count as memory in use.
	const flags = ["--expose-gc", "--no-concurrent-array-buffer-sweeping"];
	return JSON.parse(execFileSync(process.execPath, [...flags, script], { encoding: "utf8" }));
}

const PARTS: Record<string, (folder: string) => Promise<Figures>> = {
	kills: async (folder) => stressKills(240, folder, await makeSampleArchive(folder)),
	faults: async (folder) =>
		stressFaults({ writeStride: 1, damageRounds: 25 }, folder, await makeSampleArchive(folder)),
	inputs: () => stressInputs(12_000),
	archive: largeArchive,
};

async function main(chosen: string[], folder: string): Promise<void> {
	const figures: Figures = {};
	for (const [name, run] of Object.entries(PARTS)) {
		if (chosen.includes(name)) Object.assign(figures, await run(folder));
	}
	console.log(JSON.stringify(figures));
	const fails = Object.entries(MOST_ALLOWED).some(([name, most]) => (figures[name] ?? 0) > most);
	process.exitCode = fails ? 1 : 0;
}

const chosen = process.argv.slice(2).filter((word) => word !== "--json");
if (chosen.some((name) => !Object.hasOwn(PARTS, name))) {
	console.error(`Usage: npm run stress -- [${Object.keys(PARTS).join("] [")}]`);
	process.exit(2);
}
const folder = mkdtempSync(join(tmpdir(), "stress-"));
void main(chosen.length > 0 ? chosen : USUAL_PARTS, folder).finally(() =>
	rmSync(folder, { recursive: true }),
);
