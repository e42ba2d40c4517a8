import { createEntry, deleteEntry, reviseEntry } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { findMatches } from "@/src/search";
import type { Library } from "@/src/stores/library";
import { openTestLibrary } from "../support/library";

let library: Library;
beforeEach(async () => {
	library = await openTestLibrary();
});
afterEach(() => library.close());

const save = (title, bodyMd, more = {}) =>
	createEntry(library, { kind: "answer", title, bodyMd, ...more });
async function close(query, language = "en-GB", filters = {}) {
	const request = { query, language, ...filters };
	const { next: after } = await searchLibrary(library, { ...request, limit: Infinity });
	return after ? (await searchLibrary(library, { ...request, after })).items : [];
}
const titles = async (...request) => (await close(...request)).map(({ entry }) => entry.title);

/** A body, a query, the spellings used or null when it is no close match, and the phone's language. */
const KINDS = {
	typos: [
		["Feed the sourdough.", "sourdouhg", "sourdough"],
		["Feed the sourdough.", "suordogh", "sourdough"],
		["Feed the sourdough.", "dourdough", "sourdough"],
		["Feed the sourdough.", "ourdough", "sourdough"],
		["A rhythm section.", "rythem", "rhythm"],
		["Ask a psychologist.", "sycologist", "psychologist"],
		["The philosopher slept.", "filosopher", "philosopher"],
		["Use git rebase.", "gti rebase", "git"],
		["Рецепт со сметаной.", "смитаной", "сметаной"],
		["Рецепт со сметаной.", "рицепт", "Рецепт"],
		["Купи молоко.", "малако", "молоко"],
		["Η βιβλιοθήκη άνοιξε.", "βηβλιοθήκη", "βιβλιοθήκη"],
		["גרנו בירושלים", "ירושלם", "ירושלים"],
		["ذهبت إلى المستشفى", "مستشغى", "مستشفى"],
		["यह पुस्तकालय है", "पूस्तकालय", "पुस्तकालय"],
		["ეს ბიბლიოთეკა", "ბიბლიოტეკა", "ბიბლიოთეკა"],
		["오늘은 찌개를 먹었다", "찌게", "찌개"],
		["Call loadUserProfile.", "loaduserporfile", "loadUserProfile"],
	],
	"word forms": [
		["Then merge it.", "merging", "merge"],
		["A large city.", "cities", "city"],
		["The bird flies.", "flying", "flies"],
		["A clear sky.", "skies", "sky"],
		["She was running.", "runs", "running"],
		["Das Haus ist alt.", "Häuser", "Haus", "de-CH"],
		["La información llegó.", "informar", "información", "es"],
		["Elles sont mangées.", "mangerons", "mangées", "fr_CA"],
		["Это красный дом.", "красного", "красный", "ru"],
		["Veja as informações.", "informação", "informações", "pt-BR"],
		["Gözlükler burada.", "gözlükten", "Gözlükler", "tr"],
		["Asun talossa.", "taloilla", "talossa", "fi"],
		["Then merge it.", "merging", "merge", "xx"],
	],
	"joined words": [
		["Die Krankenversicherung zahlt.", "versicherung", "Krankenversicherung"],
		["Die Krankenversicherungen zahlen.", "versicherung", "Krankenversicherungen", "de"],
		["Ein Apfelkuchen.", "kuchen", "Apfelkuchen"],
		["ירושלים יפה", "ובירושלים", "ירושלים"],
		["A pan seasoned well.", "well-seasoned", ""],
		["Try machine learning.", "machinelearning", ""],
		["Pack a toothbrush.", "tooth brush", "toothbrush"],
		["김치 찌개를 먹었다", "김치찌개", ""],
	],
	"half a memory": [
		["Feed the starter each morning.", "starter evening", ""],
		["Descale the kettle with vinegar.", "How do I descale my old kettle?", ""],
		["红烧肉的做法：先把五花肉切块。", "红烧肉的做法是什么？", ""],
		["红烧肉的做法：先把五花肉切块。", "明天的天气和做法是什么样", null],
		["東京で美味しいラーメン屋を紹介します。", "東京のラーメン屋はどこですか", ""],
		["うどんのゆで方を紹介します。", "うどんは何分ゆでますか", ""],
		["明日はどうですか。", "うどんはおいしいですか", null],
		["The rent is 12500.", "deposit 12,500", "12500"],
		["如何学习英语", "如何做面包", null],
		["天気について", "Dockerについて", null],
		["駅はどこですか。", "東京のラーメン屋はどこですか", null],
	],
	"nothing is close to": [
		["What is the time of day?", "what is the airspeed of swallows", null],
		["Das ist der Hund.", "wo ist der Bahnhof", null, "de"],
		["Feed the sourdough.", "xqzvkj", null],
		["They fail.", "e-mail", null],
		["Mice nibble.", "blorf gnarp wibble", null],
		["Needs 3.11.", "3.12", null],
		["Built in 2024.", "2025", null],
		["Call 555-1234.", "555-1235", null],
		["Due on 2024-03-15.", "2024-03-16", null],
		["It cost 12,500.", "12,600", null],
		["Meet at 10:30.", "10:45", null],
		["Call 020 7946 0958.", "020 7946 0959", null],
		["Call 555-1234.", "dentist 555-1235", null],
		["Use sha256.", "sha265", null],
		["Use utf8.", "utfx", null],
		["Prefer x == y.", "===", null],
	],
};

describe.each(Object.entries(KINDS))("%s", (_kind, cases) => {
	test.each(
		cases.map(([body, query, spellings, language]) => ({ body, query, spellings, language })),
	)("$query gives $spellings", async ({ body, query, spellings, language }) => {
		await save("—", body);
		expect((await searchLibrary(library, { query })).items).toEqual([]);
		const hits = await close(query, language);
		expect(hits.map((hit) => hit.spellings.join("|"))).toEqual(
			spellings === null ? [] : [spellings],
		);
		for (const hit of hits) {
			expect(hit.snippet.marks).not.toEqual([]);
			expect(findMatches(body, hit.query).map(({ start }) => start)).toContain(
				hit.passage.textOffset,
			);
		}
	});
});

test("close matches leave out the exact ones, have the most words first, and name what they lack", async () => {
	await save("Both", "Merge the branch.");
	await save("One", "A branches list.", { tags: ["git"] });
	await save("Exact", "Merging branches.");
	await save("None", "Water the ferns.");
	const hits = await close("merging branches");
	expect(hits.map(({ entry, missing }) => [entry.title, missing])).toEqual([
		["Both", []],
		["One", ["merging"]],
	]);
	expect(await titles("merging branches", "en", { tag: "git" })).toEqual(["One"]);
	expect(await titles("merging branches", "en", { chip: "articles" })).toEqual([]);
});

test("a close match does not lack a word that it has in front of a hyphen", async () => {
	await save("Other", "Gluten.");
	await save("Wanted", "Bake gluten-free bread at home.");
	const [{ snippet, missing }] = await close("bake gluten bread quickly");
	const marks = snippet.marks.map(({ start, end }) => snippet.text.slice(start, end));
	expect([marks, missing]).toEqual([["Bake", "gluten", "bread"], ["quickly"]]);
});

test.each([
	["5kg", "5 kg"],
	["10:30", "10:30"],
	["1920x1080", "1920×1080"],
	["gpt4", "GPT 4"],
	["1,000ml", "1000 ml"],
])("beside a typo, %s still counts for %s", async (typed, written) => {
	await save("Without", "Some flour.");
	await save("With", `Note ${written} for the flour.`);
	const [hit, ...others] = await close(`${typed} flowr`);
	expect([hit.entry.title, hit.missing, others]).toEqual(["With", [], []]);
	expect(hit.snippet.marks[0].start).toBe("Note ".length);
});

test.each(["teh", "wiht"])("%s counts as little as the stop word that it meant", async (typed) => {
	await save("Other", "Stay with the cat.");
	await save("Wanted", "Ferns.");
	const hits = await close(`${typed} ferns`);
	expect(hits.map(({ entry, missing }) => [entry.title, missing])).toEqual([["Wanted", []]]);
});

test("close matches start on a page of their own, after the last exact one", async () => {
	for (const body of ["merge", "merges", "merging", "merging", "merging"]) await save("—", body);
	const pages = [];
	let after = null;
	do {
		const page = await searchLibrary(library, {
			query: "merging",
			language: "en",
			after,
			limit: 2,
		});
		pages.push(page.items.map(({ isClose }) => isClose));
		after = page.next;
	} while (after);
	expect(pages).toEqual([[false, false], [false], [true, true]]);
});

test("a very common word counts only while the question has few rarer ones", async () => {
	for (let n = 0; n < 1000; n++) await save("Common", "Water.");
	await save("Plants", "Fern, moss, ivy, cactus, orchid, lily.");
	const lacks = async (query) =>
		(await close(query)).map(({ entry, missing }) => [entry.title, missing]);
	expect(await lacks("water fern")).toContainEqual(["Plants", ["water"]]);
	expect(await lacks("water fern moss ivy cactus orchid lily")).toEqual([["Plants", []]]);
});

test("a word that was deleted or edited away is never suggested", async () => {
	const deleted = await save("Deleted", "quokka");
	const edited = await save("Edited", "quokki");
	await save("Further", "quolls quakko");
	expect(await titles("quokku")).toEqual(["Edited", "Deleted"]);
	await deleteEntry(library, deleted);
	await reviseEntry(library, edited, () => ({ bodyMd: "wombat" }));
	const [hit, ...others] = await close("quokku");
	expect([hit.spellings, others]).toEqual([["quakko"], []]);
	expect(JSON.stringify(hit)).not.toMatch(/quokk[ai]/);
});
