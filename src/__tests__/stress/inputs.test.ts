import { inputFor } from "@/scripts/stress/input-samples";
import { tryInput } from "@/scripts/stress/input-trials";
import { openTestLibrary } from "../support/library";

test("generated clipboards, pages, Markdown and queries crash nothing", async () => {
	const library = await openTestLibrary();
	const crashes = [];
	for (let serial = 0; serial < 200; serial++) {
		await tryInput(inputFor(serial), library).catch((error) => crashes.push([serial, error]));
	}
	await library.close();
	expect(crashes).toEqual([]);
});
