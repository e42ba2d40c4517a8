import { createEntry, renameEntry, setTags } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { addBlock, updateBlock } from "@/src/actions/notebook/blocks";
import { findAcross, indexAgreesWithEntries } from "@/src/search";
import type { Library } from "@/src/stores/library";
import { finish } from "@/src/utils/steps";
import { openTestLibrary } from "../support/library";

const filler = (length) => "Nothing of note happens on this line.\n\n".repeat(length / 39);

let library: Library;
beforeEach(async () => {
	library = await openTestLibrary();
});
afterEach(() => library.close());

const save = (bodyMd) => createEntry(library, { kind: "answer", title: "Notes", bodyMd });
const firstHit = async (query) => (await searchLibrary(library, { query })).items[0];

async function rowsWrittenBy(work) {
	const total = async () => (await library.db.all("SELECT total_changes() AS total"))[0].total;
	const before = await total();
	await work();
	return (await total()) - before;
}

test.each([
	[
		"code",
		"```sh\nif true; then\n  rsync -av a b\n    --dry\n```",
		"rsync",
		"rsync -av a b\n  --dry",
	],
	["table", "|Herb|Light|\n|-|-|\n|Thyme|Sun|", "sun", "Thyme\tSun"],
	[
		"table",
		`|A|B|C|\n|-|-|-|\n|Sage|${"dry ".repeat(25)}|Sun|\n|Mint|${"wet ".repeat(50)}|Shade|`,
		"sun",
		`…dry${" dry".repeat(5)}\tSun`,
	],
	["formula", "$$\n\\omega = 2\n$$", "ω", "ω = 2"],
	["diagram", "```mermaid\ngraph TD\nA-->Kiln\n```", "kiln", "A-->Kiln"],
])(
	"a match in %s shows its lines and says where the figure starts",
	async (kind, figure, query, text) => {
		const before = filler(30_000);
		await save(`${before}${figure}\n\nThe end.`);
		expect(await firstHit(query)).toMatchObject({
			snippet: { text },
			passage: { blockId: null, field: "bodyMd", kind, offset: before.length },
		});
	},
);

test.each([
	["The dose is $\\frac{1}{2} \\times 10^3$ mg.", "dose", "The dose is 1/2 × 10³ mg.", "dose"],
	["The angle $\\alpha_1$ grows.", "α", "The angle α₁ grows.", "α"],
	["The mean:\n\n$$\\frac{a}{2}$$", "mean", "The mean: a/2", "mean"],
	["Half is $\\frac{1}{2}$.", "frac", "Half is \\frac{1}{2}.", "frac"],
	["The price is ~~$50~~ $30.", "price", "The price is $30.", "price"],
	["Meet on ~~Monday~~ Friday.", "monday", "Meet on ~~Monday~~ Friday.", "Monday"],
	["|Shape|Area|\n|-|-|\n|Disc|$\\pi r^2$|", "disc", "Disc\tπ r²", "Disc"],
	[`Since $${"\\alpha + ".repeat(30)}1$ holds, stop.`, "stop", "…holds, stop.", "stop"],
	["|Item|Was|Is|\n|-|-|-|\n|Pan|150|~~50~~ 30|", "pan", "Pan\t150\t30", "Pan"],
	["|Item|A|B|\n|-|-|-|\n|Mole|10^23|$10^2$|", "mole", "Mole\t10^23\t10²", "Mole"],
	["Add 2$\\frac{1}{2}$ cups.", "cups", "Add 2 1/2 cups.", "cups"],
	["Take \\(\\sqrt{2}\\)\\(\\frac{1}{3}\\).", "take", "Take √2 1/3.", "Take"],
	["Take 2\\(\\sqrt[3]{8}\\).", "take", "Take 2 ³√8.", "Take"],
	["Add 3~~or~~4 cups.", "cups", "Add 3 4 cups.", "cups"],
	["It costs ~~50~~30.", "50", "It costs ~~50~~30.", "50"],
	["Pan: <del>was **$50**</del> $30", "was", "Pan: ~~was $50~~ $30", "was"],
	["Bake ~~none of the rye~~ the spelt.", "bake the", "Bake the spelt.", "Bake,the"],
	["A $\\beta$-blocker.", "beta", "A \\beta-blocker.", "\\beta"],
	["The TNF\\(\\alpha\\) level.", "α", "The TNF\\alpha level.", "\\alpha"],
	[`${"很".repeat(20)}12500${"多".repeat(22)}冰箱`, "冰箱", `…12500${"多".repeat(22)}冰箱`, "冰箱"],
])("the row of %s shows values rather than markup", async (body, query, text, mark) => {
	await save(body);
	const { snippet } = await firstHit(query);
	const marks = snippet.marks.map(({ start, end }) => snippet.text.slice(start, end));
	expect([snippet.text, marks.join()]).toEqual([text, mark]);
});

test.each(["So $TEX$ holds.", "$$TEX$$", "|Name|Sum|\n|-|-|\n|Long|$TEX$|"])(
	"the row of %s starts near a match in the middle of a long formula",
	async (body) => {
		await save(body.replace("TEX", `${"x_1 + ".repeat(60)}\\omega${" + y_1".repeat(60)}`));
		const { text, marks } = (await firstHit("ω")).snippet;
		expect(text).toMatch(/^….{20,70}ω \+ y₁/);
		expect(marks.map(({ start, end }) => text.slice(start, end))).toEqual(["ω"]);
	},
);

test.each(["docker", "docker prune", "prune docker"])(
	"%s shows the command rather than the sentence that mentions it",
	async (query) => {
		await save("Use docker prune like so:\n\n```sh\ndocker prune --all\n```");
		expect((await firstHit(query)).passage.kind).toBe("code");
	},
);

test("a hit leads to the phrase, far behind the first uses of its words", async () => {
	const before = `Speed is one thing, and light another.\n\n${filler(100_000)}`;
	await save(`${before}Nothing passes the **speed** of light.\n\n${filler(20_000)}`);
	const { passage } = await firstHit("speed of light");
	expect(passage).toMatchObject({
		offset: before.length,
		textOffset: "Nothing passes the ".length,
	});
});

test("a hit in a notebook names the block and the place in its recognised text", async () => {
	const id = await createEntry(library, { kind: "notebook", title: "Trip" });
	const ocrText = `${filler(50_000)}The ferry leaves at nine.`;
	await addBlock(library, id, { type: "text", text: "Pack light." });
	const pdf = await addBlock(library, id, { type: "pdf", ocrText });
	const { passage } = await firstHit("ferry");
	expect(passage).toMatchObject({
		blockId: pdf.id,
		field: "ocrText",
		textOffset: ocrText.indexOf("ferry"),
	});
});

test.each([
	["speed of light", ["Light of day, at speed.", "The speed of light."], [[], ["speed of light"]]],
	["speed of light", ["Light of day, often at speed."], [["Light", "speed"]]],
	["e-mail", ["Every mail, each e-mail, an email or E mail."], [["e-mail", "email", "E mail"]]],
	["count+=1", ["count = 1; count += 1"], [["count += 1"]]],
	["to be", ["Be kind to all."], [["Be", "to"]]],
])("Find steps through the matches of %s", (query, texts, expected) => {
	const found = finish(findAcross(texts, query));
	expect(
		found.map((ranges, at) => ranges.map(({ start, end }) => texts[at].slice(start, end))),
	).toEqual(expected);
});

test("renaming, tagging and typing beside a long text index one section of it", async () => {
	const long = `${filler(1_000_000)}medlar`;
	const id = await save(long);
	const notebook = await createEntry(library, { kind: "notebook", title: "Trip" });
	const note = await addBlock(library, notebook, { type: "text", text: "Pack" });
	const whole = await rowsWrittenBy(() =>
		addBlock(library, notebook, { type: "pdf", ocrText: long }),
	);
	for (const [word, edit] of Object.entries({
		orchard: () => renameEntry(library, id, "Orchard"),
		fruit: () => setTags(library, id, ["fruit"]),
		boots: () => updateBlock(library, note.id, { text: "Pack boots" }),
	})) {
		expect(await rowsWrittenBy(edit)).toBeLessThan(whole / 5);
		expect((await firstHit(`${word} medlar`)).snippet.text).toContain("medlar");
	}
	expect(await library.db.hold(indexAgreesWithEntries)).toBe(true);
});
