import fc from "fast-check";
import {
	createEntry,
	deleteEntry,
	getEntry,
	reviseEntry,
	setTags,
} from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { maintainOnLeaving } from "@/src/actions/library/maintenance";
import { addBlock, getBlocks, updateBlock } from "@/src/actions/notebook/blocks";
import { plainText } from "@/src/markdown/plain-text";
import { findMatches } from "@/src/search/matches";
import { cutPieces } from "@/src/search/pieces";
import { parseQuery } from "@/src/search/query";
import { followRecipe, recipeFor } from "@/src/search/recipe";
import { STRETCH, wordsOf } from "@/src/search/words";
import { indexAgreesWithEntries } from "@/src/stores/index-check";
import { openTestLibrary } from "../support/library";

const BITS = [
	..."ab|abc|Abd|ABE|é|e\u0301|ß|ss|ς|Σ|й|И|小|说|书|ｶﾞ|ガ|น้ำ|한|국|🎒|👍🏽|1|23|𝐁".split("|"),
	..."   -_.'’+#,，*\n\u200b",
];
const text = (maxLength) =>
	fc.array(fc.constantFrom(...BITS), { maxLength, size: "max" }).map((bits) => bits.join(""));
const anyText = fc.oneof(text(40), fc.string({ unit: "binary" }));

/** Looks at every word of the text, with no index and no short cut. */
function scan(plain, { text: term, unspaced }) {
	return (plain.match(STRETCH) ?? [])
		.flatMap(wordsOf)
		.some((word) =>
			unspaced ? word.text.includes(term) : word.parts.some((at) => word.text.startsWith(term, at)),
		);
}

function matches(plain, typed) {
	const query = parseQuery(typed);
	const has = (word) =>
		scan(plain, word) || (word.parts.length > 0 && word.parts.every((part) => scan(plain, part)));
	return query.length > 0 && query.every(has);
}

async function searchableText(library, id) {
	const { title, tags, bodyMd } = await getEntry(library, id);
	const blocks = (await getBlocks(library, id)).map((block) => block.ocrText);
	return [title, ...tags, plainText(bodyMd), ...blocks].join("\n");
}

async function everyMatch(library, query) {
	const ids = [];
	let after = null;
	do {
		const page = await searchLibrary(library, { query, after, limit: 2 });
		ids.push(...page.items.map(({ entry }) => entry.id));
		after = page.next;
	} while (after);
	return ids;
}

test("results equal a naive scan through random saves, edits and deletes", async () => {
	const step = fc.tuple(fc.nat(7), fc.nat(), text(6), text(40));
	const queries = fc.array(text(4), { minLength: 25, maxLength: 25 });
	let found = 0;
	await fc.assert(
		fc.asyncProperty(
			fc.array(step, { minLength: 20, maxLength: 30 }),
			queries,
			async (steps, typed) => {
				const library = await openTestLibrary();
				let ids = [];
				for (const [action, pick, title, bodyMd] of steps) {
					const id = ids[pick % ids.length];
					if (!id || action < 3)
						ids.push(await createEntry(library, { kind: "answer", title, bodyMd }));
					else if (action === 3) await reviseEntry(library, id, () => ({ title, bodyMd }));
					else if (action === 4) await setTags(library, id, [title]);
					else if (action === 5) {
						const block = await addBlock(library, id, { type: "image", ocrText: title });
						await updateBlock(library, block.id, { ocrText: bodyMd });
					} else if (action === 6) await maintainOnLeaving(library);
					else {
						await deleteEntry(library, id);
						ids = ids.filter((other) => other !== id);
					}
				}
				const texts = await Promise.all(ids.map((id) => searchableText(library, id)));
				for (const query of typed) {
					const expected = ids.filter((_, index) => matches(texts[index], query));
					expect((await everyMatch(library, query)).sort()).toEqual(expected.sort());
					found += expected.length;
				}
				expect(await library.db.hold(indexAgreesWithEntries)).toBe(true);
				await library.close();
			},
		),
		{ seed: 6, numRuns: 15, endOnFailure: true },
	);
	expect(found).toBeGreaterThan(200);
});

test("whatever a scan finds is marked, in order and without overlap", () => {
	fc.assert(
		fc.property(anyText, text(3), (plain, query) => {
			const marks = findMatches(plain, query);
			if (matches(plain, query)) expect(marks).not.toEqual([]);
			const edges = marks.flatMap(({ start, end }) => [start, end]);
			expect(edges).toEqual([...edges].sort((a, b) => a - b));
		}),
		{ seed: 6, numRuns: 3000 },
	);
});

test("no query is an error", async () => {
	const library = await openTestLibrary();
	await createEntry(library, { kind: "answer", title: "Ferns", bodyMd: "Water ab 小说 weekly." });
	const long = [
		"a-b ".repeat(900),
		"小说".repeat(900),
		Array.from({ length: 400 }, (_, n) => `w${n}`).join(" "),
	];
	for (const query of [
		...fc.sample(fc.oneof(anyText, fc.string()), { seed: 6, numRuns: 600 }),
		...long,
		"\ud800",
		"\0",
	]) {
		await expect(searchLibrary(library, { query })).resolves.toHaveProperty("items");
	}
	await library.close();
});

test("a recipe gives exactly the plain text, and is well-formed itself", () => {
	fc.assert(
		fc.property(anyText, anyText, (markdown, other) => {
			for (const plain of [plainText(markdown), other]) {
				const { recipe } = recipeFor(markdown, plain);
				expect(followRecipe(markdown, recipe)).toBe(plain);
				expect(recipe.isWellFormed()).toBe(true);
			}
		}),
		{ seed: 6, numRuns: 1000 },
	);
	const long = "🎒a".repeat(60_000);
	for (const markdown of ["", long, `${"=".repeat(120_000)}${long}`]) {
		expect(followRecipe(markdown, recipeFor(markdown, long).recipe)).toBe(long);
	}
});

test("a body of any shape comes back exactly from its stored pieces", async () => {
	const library = await openTestLibrary();
	const bodies = fc.tuple(text(12), text(12), fc.integer({ min: 1, max: 1500 }));
	for (const [first, second, times] of fc.sample(bodies, { seed: 6, numRuns: 40 })) {
		const bodyMd = `a${`${first}\ufeff${second}`.repeat(times)}`;
		const id = await createEntry(library, { kind: "answer", title: "Any", bodyMd });
		expect((await getEntry(library, id)).bodyMd === bodyMd).toBe(true);
	}
	await library.close();
});

test("pieces join to the body, and give the words that the whole gives", () => {
	const blocks = fc.constantFrom(
		"# A title\n\n",
		"Some **bold** text and a [link](https://example.org/hidden).\n\n",
		"```js\nlet a = [b](shown);\n\nnext();\n```\n\n",
		"1. Step\n   ```sh\n   run [it](now)\n\n   again\n   ```\n\n",
		"| One | Two |\n|---|---|\n| a<br>b | c |\n| d | e |\n\n",
		"See [this][ref].\n\n",
	);
	const wordsIn = (plain) => plain.match(/\w+/g);
	fc.assert(
		fc.property(
			fc.array(blocks, { maxLength: 30 }),
			fc.integer({ min: 70, max: 200 }),
			(parts, size) => {
				const body = `${parts.join("")}[ref]: https://example.org/target\n`;
				const pieces = [...cutPieces(body, size)];
				expect(pieces.map((piece) => piece.text).join("")).toBe(body);
				const plain = pieces.map((piece) => plainText(piece.lead + piece.text)).join("\n");
				expect(wordsIn(plain)).toEqual(wordsIn(plainText(body)));
			},
		),
		{ seed: 6, numRuns: 200 },
	);
});
