import { saveLink } from "@/src/actions/capture/article";
import { savePaste } from "@/src/actions/capture/paste";
import { getEntry } from "@/src/actions/entries/entries";
import { draftOf, type Pasted, routeOf } from "@/src/capture/paste/read-paste";
import { nodeStorage } from "@/src/device/storage/node";
import { finish } from "@/src/utils/steps";
import { requireLibrary } from "../require-library";
import { answerCases } from "./cases";

interface PasteCase {
	id: string;
	text?: string;
	html?: string;
}

/** Pastes and saves each clipboard in a real library, and reads back what it stored. */
export async function evaluate(path: string): Promise<Record<string, unknown>> {
	const library = await requireLibrary(nodeStorage());
	const saveText = (pasted: Pasted): Promise<string> => {
		const { cleaned, asPasted, assistant } = finish(draftOf(pasted));
		const original = asPasted?.markdown;
		return savePaste(library, { ...cleaned, original, assistant, source: "AI chat" });
	};
	return answerCases(path, async ({ text, html }: PasteCase) => {
		const pasted = { text: text ?? "", html: html ?? null };
		const found = routeOf(pasted);
		if (found.route === "empty") return found;
		const id =
			found.route === "article"
				? await saveLink(library, found.url, found.remark)
				: await saveText(pasted);
		const entry = await getEntry(library, id);
		return {
			route: found.route,
			url: entry?.sourceUrl,
			title: entry?.title,
			markdown: entry?.bodyMd,
		};
	}).finally(() => library.close());
}
