import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { stressFaults } from "./faults";
import { makeSampleArchive } from "./inspect";
import { stressKills } from "./kills";

async function main(folder: string): Promise<void> {
	const archive = await makeSampleArchive(folder);
	const figures = {
		...(await stressKills(240, folder, archive)),
		...(await stressFaults({ writeStride: 1, damageRounds: 25 }, folder, archive)),
	};
	console.log(JSON.stringify(figures));
	if (figures.lost + figures.undetected > 0) process.exitCode = 1;
}

const folder = mkdtempSync(join(tmpdir(), "stress-"));
void main(folder).finally(() => rmSync(folder, { recursive: true }));
