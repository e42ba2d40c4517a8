import { readFileSync } from "node:fs";

/** Answers each case of a JSON file in turn. A case that throws is reported as `{error}`. */
export async function answerCases<Case extends { id: string }>(
	path: string,
	answer: (item: Case) => unknown,
): Promise<Record<string, unknown>> {
	const cases: Case[] = JSON.parse(new TextDecoder().decode(readFileSync(path)));
	const results: Record<string, unknown> = {};
	for (const item of cases) {
		try {
			results[item.id] = await answer(item);
		} catch (error) {
			results[item.id] = { error: String(error) };
		}
	}
	return results;
}
