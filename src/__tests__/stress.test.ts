import { stressFaults } from "@/scripts/stress/faults";
import { makeSampleArchive } from "@/scripts/stress/inspect";
import { stressKills } from "@/scripts/stress/kills";
import { temporaryFolder } from "./support/folders";

const folder = temporaryFolder();
const archive = makeSampleArchive(folder);

test("a kill in each kind of operation loses nothing", async () => {
	expect(await stressKills(8, folder, await archive)).toEqual({ kills: 8, lost: 0 });
});

test("failed writes and damaged files never give wrong content", async () => {
	const result = await stressFaults({ writeStride: 17, damageRounds: 1 }, folder, await archive);
	expect(result.faults).toBeGreaterThan(15);
	expect(result.undetected).toBe(0);
});
