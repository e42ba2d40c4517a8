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
import { plainText } from "@/src/markdown/reading";
import { findMatches, indexAgreesWithEntries, prepareDocument } from "@/src/search";
import { Matcher } from "@/src/search/query/matches";
import { parseQuery } from "@/src/search/query/parse";
import { bridgeSpaces, fold } from "@/src/search/text/fold";
import { STRETCH, wordsOf } from "@/src/search/text/words";
import { openTestLibrary } from "../support/library";

const BITS = [
	..."ab|abc|Abd|ABE|é|e\u0301|ß|ss|ς|Σ|й|И|小|说|书|ｶﾞ|ガ|น้ำ|한|국|🎒|👍🏽|1|23|456|𝐁|α|\\alpha|\\n|ובית|√".split(
		"|",
	),
	..."   -_.'’+#=>%,，*\n\u200b",
];
const text = (maxLength) =>
	fc.array(fc.constantFrom(...BITS), { maxLength, size: "max" }).map((bits) => bits.join(""));
const anyText = fc.oneof(text(40), fc.string({ unit: "binary" }));

/** Looks through the text itself, with no index. */
function matches(plain, typed) {
	const found = new Matcher(parseQuery(typed)).match(plain);
	return found.length > 0 && found.every(({ length }) => length > 0);
}

async function searchableText(library, id) {
	const { title, tags, bodyMd } = await getEntry(library, id);
	const sections = await prepareDocument(bodyMd, await getBlocks(library, id));
	return [title, ...tags, ...sections.map(({ text }) => text)].join("\n\n");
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

test("any stretch of a text is marked in it, in order and without overlap", () => {
	fc.assert(
		fc.property(anyText, fc.nat(), (plain, pick) => {
			const stretches = [...bridgeSpaces(plain).matchAll(STRETCH)];
			const { 0: stretch, index } = stretches[pick % stretches.length] ?? [""];
			const marks = findMatches(plain, plain.slice(index, index + stretch.length));
			expect(marks.length > 0).toBe(wordsOf(stretch).length > 0);
			const edges = marks.flatMap(({ start, end }) => [start, end]);
			expect(edges).toEqual([...edges].sort((a, b) => a - b));
		}),
		{ seed: 6, numRuns: 3000 },
	);
});

test("folding ignores case and composition, and each letter knows where it came from", () => {
	fc.assert(
		fc.property(text(20), (plain) => {
			const { text, shape, starts, ends } = fold(plain);
			expect(fold(plain.toUpperCase().normalize("NFD")).text).toBe(text);
			expect([shape.length, starts.length, ends.length]).toEqual(Array(3).fill(text.length));
		}),
		{ seed: 6, numRuns: 1000 },
	);
});

test("a text folds the same whatever follows it", () => {
	const plain = fc.oneof(text(20), fc.string({ unit: "binary-ascii" }));
	fc.assert(
		fc.property(plain, (start) => {
			const { text, shape, starts, ends } = fold(`${start} é`);
			const cut = [text, shape, starts, ends].map((part) => part.slice(0, -2));
			expect(Object.values(fold(start))).toEqual(cut);
		}),
		{ seed: 6, numRuns: 1000 },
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
		const request = { query, language: "fr" };
		const { next: after } = await searchLibrary(library, request);
		await expect(searchLibrary(library, { ...request, after })).resolves.toHaveProperty(
			"next",
			null,
		);
	}
	await library.close();
});

test("the sections of a body of any length hold the words that the reader shows", async () => {
	const blocks = fc.constantFrom(
		"# A title\n\n",
		"Some **bold** text and a [link](https://example.org/hidden).\n\n",
		"```js\nlet a = [b](shown);\n\nnext();\n```\n\n",
		"| One | Two |\n|---|---|\n| a<br>b | c |\n| d | e |\n\n",
		"See [this][ref].\n\n",
		`${"A long paragraph. ".repeat(200)}\n\n`,
	);
	await fc.assert(
		fc.asyncProperty(fc.array(blocks, { maxLength: 60, size: "max" }), async (parts) => {
			const body = `${parts.join("")}[ref]: https://example.org/target\n`;
			const texts = (await prepareDocument(body, [])).map(({ text }) => text);
			expect(texts.join(" ").match(/\w+/g)).toEqual(plainText(body).match(/\w+/g));
			expect(Math.max(...texts.map(({ length }) => length))).toBeLessThan(12_000);
		}),
		{ seed: 6, numRuns: 50 },
	);
});
