import fc from "fast-check";
import { keepsWords } from "@/src/capture/guard";
import { cleanUp } from "@/src/capture/paste/clean-up";
import { draftOf } from "@/src/capture/paste/read-paste";
import { type Rule, replaceInProse } from "@/src/capture/paste/rule";
import { finish } from "@/src/utils/steps";
import { clean } from "./paste/support";

const SEED = { seed: 14, numRuns: 300 };

test.each([
	["Moss is soft", "## Moss\n\n[is](https://a.org) **soft**"],
	["106 cells", "10⁶ cells"],
	["It costs $20.3", "It costs $20.[3]"],
	["12 eggs", "1. 12 eggs"],
	["GROSSE STRASSE", "Große Straße"],
	["Ti\u00adtle", "Title"],
	["土をよく耕す", "土を**よく**耕す"],
	["ภาษา ไทย", "ภาษาไทย"],
	["10-3 m, −5 ％", "10⁻³ m, -5%"],
	["> + a < $5\n> + ~~b~~", "a \\< \\$5, b"],
	["a | b\n===+===", "| a | b |\n| --- | --- |"],
	["a\t-\t> 5", "a\n-\n> 5"],
])("%j may become %j", (before, after) => {
	expect(finish(keepsWords(before, after))).toBe(true);
});

test.each([
	["It is not safe", "It is safe"],
	["Take 2 pills", "Take pills"],
	["dog bites man", "man bites dog"],
	["$20 3", "$203"],
	["20. 5 more", "20.5 more"],
	["10⁶", "106"],
	["330 m britannica", "330 mbritannica"],
	["не так", "нетак"],
	["这不安全", "这安全"],
	["ไม่ปลอดภัย", "ปลอดภัย"],
	...[..."-−+±<>=≤≠~$€£¥₹"].map((sign) => [`x ${sign}5`, "x 5"]),
	["5% or 5°", "5 or 5°"],
	["a - b", "a b"],
	["a == b", "a = b"],
	["a ≠ b", "a = b"],
	["rm --force", "rm -force"],
	["-5 and 3", "5 and -3"],
	["-5 degrees", "- 5 degrees"],
	[">5 kg", "> 5 kg"],
])("%j may not become %j", (before, after) => {
	expect(finish(keepsWords(before, after))).toBe(false);
});

test("a rule is skipped only where it takes more than its clutter, or fuses words", () => {
	const careless: Rule = {
		summary: ["removed", "advert"],
		clutter: /\(ad\)/,
		find: (page) => replaceInProse(page, /\(\w+\)/g, () => ""),
	};
	expect(finish(cleanUp("Tea(ad). Mix 2(ad)3. Bake (slowly). Eat(ad).", [careless]))).toEqual({
		markdown: "Tea. Mix 2(ad)3. Bake (slowly). Eat.",
		summary: ["removed 2 adverts"],
	});
});

test("a rule is skipped where it takes a sign for markup", () => {
	const careless: Rule = {
		summary: ["repaired", "list"],
		find: (page) => replaceInProse(page, /^[•−] ?/gm, () => "- "),
	};
	expect(finish(cleanUp("• Frost\n−5 at dawn", [careless])).markdown).toBe("- Frost\n−5 at dawn");
});

test("a long text is cleaned the same all the way through", () => {
	const unit = (at: number, mark: string, end: string) => `Tide ${at}${mark} rises.${end}`;
	const text = (mark: string, end: string) =>
		Array.from({ length: 4000 }, (_, at) => unit(at, mark, end)).join("");
	expect(clean(text("[cite: 12]", "\r\n"))).toBe(text("", "\n"));
});

const WORDS = ["moss", "Fern", "20", "3.5", "48213", "мох", "苔", "طحلب", "café"];
const word = fc.constantFrom(...WORDS);
const wordsOf = (text: string) =>
	text.match(/苔|(?:(?!苔)[\p{L}\p{N}]|\.(?<=\d\.)(?=\d))+/gu) ?? [];

test("every word survives in order, whatever markup and clutter stand between", () => {
	const between = fc.constantFrom(
		...[" ", "\n", "\n\n", "\r\n", "\t", " | ", "\n|---|---|\n", "\n+--+\n", "\n• ", "\n## "],
		...["[cite: 1]", "【1†source】", "[span_0](end_span)", "\n```\n", "`", " (", ") ", "\n[\n"],
		...["\n]\n", " = ", "\\_", "**", "\npython\nCopy code\n", "\n<reasoning>\n", "\n⸻\n", "｜"],
	);
	fc.assert(
		fc.property(fc.array(fc.tuple(word, between), { maxLength: 30, size: "max" }), (pairs) => {
			const kept = wordsOf(clean(pairs.flat().join(""))).filter((one) => WORDS.includes(one));
			expect(kept).toEqual(pairs.map(([one]) => one));
		}),
		SEED,
	);
});

const phrase = fc.array(word, { minLength: 1, maxLength: 5 }).map((words) => words.join(" "));
const blocksOf = <Block>(...forms: ((a: string, b: string) => Block)[]) =>
	fc.array(
		fc.tuple(fc.constantFrom(...forms), phrase, phrase).map(([form, a, b]) => form(a, b)),
		{ minLength: 1, maxLength: 8 },
	);

test("sound Markdown passes through unchanged", () => {
	const blocks = blocksOf(
		(a, b) => `${a} (${b}) [${a}].`,
		(a, b) => `## ${a} | ${b}\n### ${b} | ${a}`,
		(a, b) => `- **${a}**\n  1. \`${b}\``,
		(a, b) => `> ${a}\n> [${b}](https://a.org/?utm_source=mail)`,
		(a, b) => `| ${a}\t| ${b} |\n|---|--:|\n| ${b}\t| ${a} |`,
		(a, b) => `\`\`\`\n${a}\t${b}\n• ${b}\n\`\`\``,
		(a, b) => `$$\n\\text{${a}} = (${b})\n$$`,
	);
	fc.assert(
		fc.property(blocks, (all) => {
			expect(clean(all.join("\n\n"))).toBe(all.join("\n\n"));
		}),
		SEED,
	);
});

test("every word of a selection survives, whatever its HTML hides, lacks or runs together", () => {
	const blocks = blocksOf(
		(a, b) => [`${a} ${b}`, `<p>${a} <b>${b}</b></p>`],
		(a, b) => [`${a}\n${b}`, `<h2>${a}</h2><ul><li>${b}</li></ul>`],
		(a, b) => [`${a}\t${b}`, `<table><tr><th>${a}<th>${b}</table>`],
		(a, b) => [`${a} ${b}`, `<p>${a} <button>${b}</button></p>`],
		(a, b) => [`${a} ${b}`, `<p>${a} <span class="hide">${b}</span></p>`],
		(a, b) => [`${a}\n${b}`, `<div><span>${a}</span><span>${b}</span></div>`],
		(a, b) => [`${a}\n${b}`, `<p>${a}</p>`],
	);
	fc.assert(
		fc.property(blocks, (all) => {
			const [text, html] = [0, 1].map((side) => all.map((block) => block[side]).join("\n"));
			const missing = wordsOf(text);
			for (const one of wordsOf(finish(draftOf({ text, html })).cleaned.markdown))
				if (one === missing[0]) missing.shift();
			expect(missing).toEqual([]);
		}),
		SEED,
	);
});

test("the place of a picture keeps two numbers apart", () => {
	expect(clean("20\ufffc30 km\ufffc.")).toBe("20 30 km.");
});
