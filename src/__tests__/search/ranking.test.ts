import { createEntry, getEntry } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { addBlock } from "@/src/actions/notebook/blocks";
import { findMatches } from "@/src/search";
import type { Library } from "@/src/stores/library";
import { openTestLibrary } from "../support/library";

const PADDING = "Nothing of note happens here. ".repeat(80);

let library: Library;
beforeEach(async () => {
	library = await openTestLibrary();
});
afterEach(() => library.close());

const save = (title, bodyMd = "") => createEntry(library, { kind: "answer", title, bodyMd });
const hits = async (query) => (await searchLibrary(library, { query })).items;
const titles = async (query) => (await hits(query)).map(({ entry }) => entry.title);

// Each list is the expected order, and is saved in that order, so being newer never helps.
test.each([
	[
		"art",
		["Art"],
		["Articles"],
		["A", "art art art"],
		["B", "art"],
		["C", "artist ".repeat(4)],
		["D", "artist"],
	],
	["go", ["Go"], ["Good"], ["A", "go"], ["B", "goat"]],
	["recipe", ["Recipes"], ["Recipebook"], ["A", "recipes ".repeat(4)], ["B", "recipes"]],
	[
		"rate limit",
		["Rate", "limiting"],
		["A", "rate limits"],
		["B", "rate of the speed limit"],
		["C", "rated limiter"],
	],
	["bank of england", ["A", "of of of. Bank of England"], ["B", "England has many sorts of bank"]],
	["quantum the", ["A", "the quantum theory"], ["B", "the quantum"], ["C", "theory of quantum"]],
	["set x += 2 now", ["A", "Set x += 2 now"], ["B", "now 2 x set += ".repeat(9)]],
	["rye needs a hot oven", ["A", "Rye needs a hot oven."], ["Hot rye oven", "It needs a rest."]],
	[
		"what is the speed of light",
		["What is the speed of light?"],
		["A", "What is the speed of light?"],
		["B", "Light is what has the most speed."],
		["C", "Whatever is the speediest lighter."],
	],
	["오늘 난 서울에 간다", ["A", "오늘 난 서울에 간다"], ["B", "간다 서울에 난 오늘 또 ".repeat(9)]],
	["rye oven", ["Rye", "rye oven"], ["Rye bread", "hot oven"]],
	["北京 大学", ["A", "北京大学"], ["B", "北京很远，天气很好，那里有大学"]],
])("%s finds the best entry first", async (query, ...entries) => {
	for (const [title, text = ""] of entries) await save(title, `${PADDING}${text}`);
	expect(await titles(query)).toEqual(entries.map(([title]) => title));
});

test.each([130, 600])(
	"old titles and phrases lead %i newer matches, and scrolling reaches each once",
	async (more) => {
		await save("Memory leaks", "Some tips.");
		await save("Phrase", `${PADDING}Some memory leaks.`);
		await save("Far apart", `Memory. ${`${PADDING}\n\n`.repeat(9)} A leak.`);
		await save("Prefixes", `A memoryless. ${PADDING} A leakage.`);
		for (let n = 0; n < more; n++) await save("Other", `Memory. ${PADDING} A leak.`);
		await save("Leaks", `Memory. ${PADDING}`);
		const found = [];
		let after = null;
		do {
			const page = await searchLibrary(library, { query: "memory leak", after });
			found.push(...page.items.map(({ entry }) => entry));
			after = page.next;
		} while (after);
		expect([0, 1, 2, -2, -1].map((at) => found.at(at).title)).toEqual([
			"Memory leaks",
			"Phrase",
			"Leaks",
			"Prefixes",
			"Far apart",
		]);
		expect([found.length, new Set(found.map(({ id }) => id)).size]).toEqual([more + 5, more + 5]);
	},
);

test("a pasted sentence of many words leads an entry that uses them more", async () => {
	const words = Array.from("abcdefghijklmnopqrst", (letter) => `${letter}ord`);
	await save("Source", `${PADDING}${words.join(" ")}`);
	await save("Other", `${words.toReversed().join(" ")}. `.repeat(3));
	expect(await titles(words.join(" "))).toEqual(["Source", "Other"]);
});

test("a long query needs its last word too, wherever in a long entry that starts a word", async () => {
	const long = `Shipwrights caulked wooden hulls. ${`${PADDING}\n\n`.repeat(50)}`;
	await save("Together", `Tar. ${long}`);
	await save("Whole", `${long} Tar.`);
	await save("Prefix", `${long} Tarred.`);
	await save("Lacking", long);
	const query = "shipwrights caulked wooden hulls";
	expect(await titles(`${query} tar`)).toEqual(["Together", "Prefix", "Whole"]);
	expect(await titles(`${query} tarred`)).toEqual(["Prefix"]);
	expect(await titles(`${query} oak`)).toEqual([]);
});

test("a heading counts as a title, and the first words of a sentence do not", async () => {
	for (const bodyMd of [
		`# Kilns\n\n${PADDING}`,
		`Firing. ${"Load the kiln. ".repeat(6)}${PADDING}`,
		`A kiln is beside the point here, as nothing of note happens in it. ${PADDING}`,
	]) {
		await createEntry(library, { kind: "answer", bodyMd });
	}
	expect((await titles("kiln")).map((title) => title.slice(0, 5))).toEqual([
		"Kilns",
		"Firin",
		"A kil",
	]);
});

test("a snippet shows the words where they stand together", async () => {
	await save("Guide", `The start. ${PADDING} Install it. ${PADDING} Now install the driver.`);
	const [{ snippet }] = await hits("install the");
	expect(snippet.text).toContain("install the driver");
});

test("a preview ends at a word, and leaves out file names", async () => {
	const long = await save("Long", PADDING);
	expect((await getEntry(library, long)).preview).toMatch(/^Nothing .* (Nothing|of|note)…$/);
	const id = await createEntry(library, { kind: "notebook", title: "Trip" });
	await addBlock(library, id, { type: "text", text: "Pack light." });
	await addBlock(library, id, { type: "image", fileName: "Screenshot.png" });
	expect((await getEntry(library, id)).preview).toBe("Pack light.");
	expect(await titles("screenshot")).toEqual(["Trip"]);
});

test("a word of an unspaced script is found across a wrapped line, but not across paragraphs", async () => {
	const wrapped = await save("Wrapped", "我买了几本小\n说回家");
	await save("Apart", "这只猫很小\n\n说话的人走了");
	const scan = await createEntry(library, { kind: "notebook", title: "Scan" });
	await addBlock(library, scan, { type: "image", ocrText: "几本小\n说" });
	const found = (await hits("小说")).map(({ entry, snippet: { text, marks } }) => [
		entry.title,
		marks.map(({ start, end }) => text.slice(start, end)),
	]);
	expect(found).toEqual([
		["Scan", ["小 说"]],
		["Wrapped", ["小 说"]],
	]);
	expect(findMatches("本小\n说", "小说")).toEqual([{ start: 1, end: 4 }]);
	expect((await getEntry(library, wrapped)).preview).toBe("我买了几本小 · 说回家");
});
