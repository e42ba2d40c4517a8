import { draftOf, routeOf } from "@/src/capture/paste/read-paste";
import { finish } from "@/src/markdown/steps";
import { answerCases } from "./cases";

interface PasteCase {
	id: string;
	text?: string;
	html?: string;
}

export function evaluate(path: string): Promise<Record<string, unknown>> {
	return answerCases(path, ({ text = "", html }: PasteCase) => {
		const pasted = { text, html: html ?? null };
		const found = routeOf(pasted);
		return found.route === "answer" ? { ...found, ...finish(draftOf(pasted)).cleaned } : found;
	});
}
