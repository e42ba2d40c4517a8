import fc from "fast-check";
import { previewOf } from "@/src/markdown/preview";
import { titleInBody, titleOf } from "@/src/markdown/title";

const LONG =
	"Descaling a kettle takes vinegar, water and about twenty uninterrupted minutes of patience.";
const CUT = "Descaling a kettle takes vinegar, water and about twenty";

test.each([
	"",
	"Certainly! ",
	"Sure thing! 😊\n\n",
	"Of course — ",
	"Awesome! Sounds good! ",
	"Certainly\n\n",
	"Yes, absolutely. ",
	"Great question! ",
	"That’s a really good question. ",
	"Ah, the classic chore! ",
	"Absolutely, I'd be happy to help you with that. ",
	"I apologize for the confusion. You're right! ",
	"Thanks for asking! ",
	"Thanks for the details. No problem at all! ",
	"Hello there, friend! I'd love to help. ",
	"You're asking a great question, Tom. ",
	"¡Claro! ",
	"Claro, ¡con gusto! ",
	"Bien sûr\u00a0! ",
	"Конечно! ",
	"## Introduction\n\n",
	"### 📌 Key Points:\n\n",
	"**Ingredients:**\n\n- ",
	"## Step 1\n",
	"### Ingredients (serves 4)\n",
	"## Preparation\n",
	"[Verse 1]\n",
	"ChatGPT said:\n",
	"\ufeff\r\n",
])("a title starts after %j and ends at a word", (lead) => {
	expect(titleOf(lead + LONG)).toBe(CUT);
	expect(previewOf(lead + LONG, CUT)).toBe("…uninterrupted minutes of patience.");
});

test.each([
	"Sure footing matters on ice.",
	"Great Britain is an island.",
	"Yes, cork floats.",
	"Absolutely not.",
	"Great to see you yesterday.",
	"Hello, World! in Rust",
	"Thank you for the flowers.",
	"Wifi password: swordfish",
	"1.5 litres is enough.",
])("%j keeps all its words", (text) => {
	expect(titleOf(text)).toBe(text);
	expect(previewOf(text, text)).toBe("");
});

test.each([
	[`${LONG}\n\n### Step 1: Fill it`, CUT],
	[`${LONG}\n\n### 1. **Fill it**`, CUT],
	[`${LONG}\n\n### Ingredients:\n\n- vinegar`, CUT],
	[`${LONG}\n\n## Vinegar\n\nCheap.\n\n## Citric acid\n\nQuick.`, CUT],
	[`${LONG}\n\n## A clean kettle\n\n## Ingredients`, "A clean kettle"],
	[`${LONG}\n\n## Players\n\n## Objective\n\n## The field\n\n## Outs\n\n## Innings`, CUT],
	[`${LONG}\n\nStep 1. Write this down:\n\n# list.txt (excerpt)`, CUT],
	["- flour, type 405\n- 2 eggs", "flour, type 405"],
	["Here you go:\n\n## Vinegar\n\nCheap.\n\n## Citric acid", "Vinegar"],
	["# Windows 11: what changed\n\nMuch.", "Windows 11: what changed"],
	[
		"## Step 1: Work out the total hours of lessons\nAdd them.",
		"Work out the total hours of lessons",
	],
	["**Lentil soup**\n\nIt is cheap.\n\n**Ingredients:**", "Lentil soup"],
	["**Players**\n\nTwo.\n\n**Scoring**\n\nTo ten.", "Players Two. Scoring To ten."],
	['Title: "The Last Ferry"\n\nIt was late.', "The Last Ferry"],
	["The Last Ferry\n\nIt was late.", "The Last Ferry"],
	["Sure, here's the command:\n\n```sh\nls\n```\n\nRun it.", "Here's the command:"],
	["Sure, iOS has one.", "iOS has one."],
	["I'd be glad to help you plan the garden.", "Plan the garden."],
	["Sure!", "Sure!"],
	["I'm sorry to hear that your tap drips.", "Your tap drips."],
	["User: hi\nAssistant: Hello!\nUser: Why is ice slippery?", "Why is ice slippery?"],
	["It costs ~~$50~~ $30 today.", "It costs $30 today."],
	["| | Team | Home runs |\n|-|-|-|\n| 1 | Owls | 12 |", "Team · Home runs"],
	["Shopping\nmilk\neggs", "Shopping"],
	["Dear all,\n\nWe moved.", "Dear all, We moved."],
	["```sh\nls -la\n```", "ls -la"],
	["Add 2$\\frac{1}{2}$ cups.", "Add 2 1/2 cups."],
	["Half is $\\frac{1}{2}$ of $10^3$.", "Half is 1/2 of 10³."],
	[`当然可以！${"先把米泡半小时，".repeat(9)}`, "先把米泡半小时，".repeat(7).slice(0, -1)],
	[`${"米".repeat(57)}Python${"米".repeat(9)}`, "米".repeat(57)],
])("the title of %j is %j", (markdown, title) => {
	expect(titleOf(markdown)).toBe(title);
});

const CHAT =
	"## User\n\nHow do I store basil?\n\n## Assistant\n\nSure! In water.\n\n## User\n\nAnd mint?";

test.each([
	[CHAT, "How do I store basil?", "In water. And mint?"],
	[`# New chat\n\n${CHAT}`, "How do I store basil?", "In water. And mint?"],
	[
		`# Herbs\n\n**Created:** today\n\n${CHAT}`,
		"Herbs",
		"How do I store basil? In water. And mint?",
	],
	[`---\ntitle: "Herbs"\n---\n${CHAT}`, "Herbs", "How do I store basil? In water. And mint?"],
	["You said:\nWhy?\nChatGPT said:\n# Tides\nThe moon.", "Tides", "Why? The moon."],
	["You said:\nWhy?\nChatGPT said:\n# Tides\nYou said:\nMore", "Why?", "Tides · More"],
])("the chat %j has the title %j", (markdown, title, preview) => {
	expect(titleOf(markdown)).toBe(title);
	expect(previewOf(markdown, title)).toBe(preview);
});

test.each([
	["# Area\n\nIt is **about**\n\n$$\\pi r^2$$", "Area", "It is about · π r²"],
	["# Flow\n\n```mermaid\ngraph TD\nA --> B\n```\n\nTwo steps.", "Flow", "Two steps."],
	["# Files\n\n```sh\nls -la\n```", "Files", "ls -la"],
	["<h1>Roofs</h1>\n<p>We repair them.</p>", "Roofs", "We repair them."],
	["# Sale\n\nNow <del>$99</del> $79.", "Sale", "Now $79."],
	["Tea is a drink.", "Tea", "Tea is a drink."],
	[LONG, LONG.slice(0, 60), "…uninterrupted minutes of patience."],
	[LONG, "Kettle (a+b", LONG],
])("the row of %j, titled %j, shows %j", (markdown, title, preview) => {
	expect(previewOf(markdown, title)).toBe(preview);
});

test("the reader knows a title that was cut from after a pleasantry", () => {
	expect(titleInBody(CUT, `Sure! ${LONG}`)).toBe("opening");
	expect(titleInBody("Descaling", LONG)).toBeNull();
});

test("a title and its row hold the text's words once each, and whole", () => {
	const word = fc.stringMatching(/^[b-dé]{1,14}$/);
	fc.assert(
		fc.property(fc.array(word, { minLength: 1, maxLength: 12 }), (words) => {
			const text = words.join(" ");
			const title = titleOf(text);
			expect(title.length).toBeLessThanOrEqual(60);
			expect(title + previewOf(text, title).replace("…", " ")).toBe(text);
		}),
		{ seed: 7, numRuns: 300 },
	);
});
