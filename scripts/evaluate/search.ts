import { createEntry } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { nodeStorage } from "@/src/device/storage/node";
import { requireLibrary } from "../require-library";
import { answerCases } from "./cases";

interface SearchCase {
	id: string;
	body: string;
	query: string;
}

async function answer({ body, query }: SearchCase): Promise<unknown> {
	const library = await requireLibrary(nodeStorage());
	try {
		await createEntry(library, { kind: "answer", title: "Untitled", bodyMd: body });
		const { items } = await searchLibrary(library, { query });
		const highlights = items.flatMap(({ snippet }) =>
			snippet.marks.map(({ start, end }) => snippet.text.slice(start, end)),
		);
		return { found: items.length > 0, highlights };
	} finally {
		await library.close();
	}
}

export function evaluate(path: string): Promise<Record<string, unknown>> {
	return answerCases(path, answer);
}
