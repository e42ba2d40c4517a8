import { spawnSync } from "node:child_process";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { seededRandom } from "@/bench/seeded";
import { bundle } from "./bundle";
import {
	demand,
	inspectFolder,
	OPENINGS,
	type OpeningKind,
	passes,
	prepareOpening,
} from "./inspect";
import { type Model, type Operation, predict, type SampleArchive } from "./operations";
import type { Orders } from "./victim";

const STAGES = [
	"creation",
	...OPENINGS,
	"save",
	"media",
	"edit",
	"import",
	"delete",
	"purge",
] as const;
type Stage = (typeof STAGES)[number];

const isOpening = (stage: Stage): stage is OpeningKind => OPENINGS.some((kind) => kind === stage);

/** Long enough for any stage to finish and be timed. */
const UNTIMED_MS = 60_000;

/** Acknowledged work that the kill must not lose, then the operation that it interrupts. */
function operationsFor(
	stage: Stage,
	model: Model,
	archive: SampleArchive,
	random: () => number,
): Operation[] {
	if (stage === "creation" || isOpening(stage)) return [];
	const id = `entry-${Math.floor(random() * 2 ** 32)}`;
	const make = (kind: Operation["kind"], target = id): Operation => ({
		kind,
		id: target,
		seed: Math.floor(random() * 2 ** 32),
		size: Math.floor((0.3 + random()) * (kind === "media" ? 2_500_000 : 40_000)),
	});
	const imported = Object.keys(archive.model).filter((held) => held in model);
	return {
		save: () => [make("save"), make("save", `${id}-next`)],
		media: () => [make("save"), make("media")],
		edit: () => [make("save"), make("edit")],
		delete: () => [make("save"), make("media"), make("delete")],
		purge: () => [make("save"), make("purge")],
		import: () => [...imported.map((held) => make("delete", held)), make("save"), make("import")],
	}[stage]();
}

/** The times that the victim printed, one for each step that it acknowledged. */
function runVictim(victim: string, orders: Orders): number[] {
	const { stdout, stderr, signal } = spawnSync(process.execPath, [victim, JSON.stringify(orders)], {
		encoding: "utf8",
	});
	demand(signal === "SIGKILL", `the process failed by itself: ${stderr}`);
	return stdout.split("\n").filter(Boolean).map(Number);
}

/**
 * Kills a real process on real files until `count` kills have landed inside an operation.
 * Afterwards the library must hold all acknowledged work, and the interrupted work whole or not at all.
 */
export async function stressKills(
	count: number,
	workFolder: string,
	archive: SampleArchive,
): Promise<{ kills: number; lost: number }> {
	const victim = bundle("victim");
	const random = seededRandom(1);
	const folder = join(workFolder, "killed");
	const lastsMs: Partial<Record<Stage, number>> = {};
	let model: Model = {};
	let kills = 0;
	let lost = 0;

	async function trial(stage: Stage): Promise<void> {
		if (isOpening(stage)) model = await prepareOpening(folder, stage);
		if (stage === "creation") {
			rmSync(folder, { recursive: true, force: true });
			model = {};
		}
		const operations = operationsFor(stage, model, archive, random);
		const states = [model];
		for (const operation of operations)
			states.push(predict(states.at(-1) ?? model, operation, archive));
		const lasts = lastsMs[stage];
		const delayMs = lasts === undefined ? UNTIMED_MS : random() * lasts * 1.1;
		const acknowledged = runVictim(victim, {
			folder,
			archivePath: archive.path,
			operations,
			delayMs,
		});
		const wasInterrupted = acknowledged.length <= operations.length;
		if (wasInterrupted) kills++;
		else lastsMs[stage] = acknowledged.at(-1);
		model = await inspectFolder(folder, states.slice(wasInterrupted ? -2 : -1));
	}

	// A stage is tried until a kill lands in it. After a loss the next library starts afresh.
	for (let at = 0; kills < count && lost < count; ) {
		const stage = STAGES[at % STAGES.length] ?? "creation";
		const killsBefore = kills;
		if (await passes(`Kill during ${stage}`, () => trial(stage))) {
			at += kills - killsBefore;
		} else {
			lost++;
			at = 0;
		}
	}
	return { kills, lost };
}
