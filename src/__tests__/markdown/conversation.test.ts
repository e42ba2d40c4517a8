import fc from "fast-check";
import { blockFormats } from "@/src/actions/copy-and-share/reader-formats";
import { isSpeakerLabel, readDocument, splitBlocks } from "@/src/markdown/blocks";
import { assistantOf, writeTurns } from "@/src/markdown/conversation";
import { questionText } from "@/src/markdown/excerpts";
import { finish } from "@/src/utils/steps";

/** What the pair on each label copies. */
function copiedTurns(markdown: string) {
	const document = splitBlocks(markdown);
	return document.blocks.filter(isSpeakerLabel).map((block) => {
		const [{ what, make }] = blockFormats(block, document);
		return [what, make().text.replaceAll("\r", "")];
	});
}

const TURNS = [
	["question", "How do I store basil?"],
	["answer", "## In water\n\n- Trim the stems\n- Keep it out of the fridge"],
	["question", "And mint?"],
	["answer", "The same.\n\n| Herb | Days |\n|---|---|\n| Mint | 7 |"],
];
const chat = (question: string, answer: string, gap = "\n\n") =>
	TURNS.map(([role, text]) => (role === "question" ? question : answer) + text).join(gap);

describe.each([
	["You said:\n", "ChatGPT said:\n", "ChatGPT"],
	["##### You said:\n\n", "###### ChatGPT said:\n\n", "ChatGPT"],
	["You said\n", "Gemini said\n", "Gemini"],
	["You\u00a0said:\n", "Claude responded:\n", "Claude"],
	["You\n", "ChatGPT\n", "ChatGPT"],
	["## User\n\n", "## Assistant\n\n", null],
	["### 👤 USER\n\n", "### 🤖 ASSISTANT\n\n", null],
	["## Prompt:\n", "## Response:\n", null],
	["#### You:\n", "#### ChatGPT:\n", "ChatGPT"],
	["# you asked\n\n", "# gemini response\n\n", "Gemini"],
	["## Human (3 Jan 2026, 10:02):\n", "## Claude (3 Jan 2026, 10:03):\n", "Claude"],
	["### User — 2026-01-03 10:02\n", "### DeepSeek — 2026-01-03 10:03\n", "DeepSeek"],
	["**User:** ", "**Assistant:** ", null],
	["**You**: ", "**GPT-4o**: ", "ChatGPT"],
	["**Me:**\n", "**Claude 3.5 Sonnet:**\n", "Claude"],
	["_**User**_\n\n", "_**Assistant**_\n\n", null],
	["User: ", "GitHub Copilot: ", "Copilot"],
	["[User]\n", "[Assistant]\n", null],
	["## 1. User\n", "## 2. Llama 3\n", "Llama"],
	["[10:32] Ich: ", "[10:33] Bing: ", "Bing"],
	["Human: ", "Assistant: ", null],
	["Du:\n", "ChatGPT:\n", "ChatGPT"],
	["Du hast gesagt:\n", "Gemini hat gesagt:\n", "Gemini"],
	["Vous avez dit\u00a0:\n", "ChatGPT a dit\u00a0:\n", "ChatGPT"],
	["Dijiste:\n", "ChatGPT dijo:\n", "ChatGPT"],
	["Você disse:\n", "O ChatGPT disse:\n", "ChatGPT"],
	["Hai detto:\n", "ChatGPT ha detto:\n", "ChatGPT"],
	["Вы сказали:\n", "ChatGPT сказал:\n", "ChatGPT"],
	["قلت:\n", "قال ChatGPT:\n", "ChatGPT"],
	["你说：\n", "ChatGPT 说：\n", "ChatGPT"],
	["**用户：**", "**助手：**", null],
	["あなた:\n", "ChatGPT:\n", "ChatGPT"],
	["나의 말:\n", "ChatGPT의 말:\n", "ChatGPT"],
])("%j and %j", (question, answer, assistant) => {
	test("give each turn without its label, however the turns are spaced", () => {
		for (const gap of ["\n", "\n\n", "\n\n---\n\n"])
			expect(copiedTurns(chat(question, answer, gap))).toEqual(TURNS);
		expect(copiedTurns(`\ufeff${chat(question, answer).replaceAll("\n", "\r\n")}`)).toEqual(TURNS);
	});

	test("name the assistant if they can", () => {
		expect(assistantOf(chat(question, answer))).toBe(assistant);
	});
});

test.each([
	[
		"a page's buttons",
		`Skip to content\nChat history\nNew chat\n${chat("You said:\n", "ChatGPT said:\n")}`,
	],
	[
		"a shared page's notice",
		`Herbs\nThis is a copy of a conversation between ChatGPT & Anonymous.\n${chat("You said:\n", "ChatGPT said:\n")}`,
	],
	["a system prompt", `System: You are a cook.\n\n${chat("User: ", "Assistant: ")}`],
	[
		"front matter",
		`---\ntitle: Herbs\nmodel: x\n---\n\n# Herbs\n\n${chat("#### You:\n", "#### ChatGPT:\n")}`,
	],
	[
		"an exporter's fields",
		`# Herbs\n\n**User:** Anonymous  \n**Created:** 1/3/2026 10:02  \n\n${chat("## Prompt:\n", "## Response:\n")}`,
	],
	[
		"an exporter's note",
		`# Herbs\n_Exported on 1/3/2026 from Cursor (1.2)._\n\n---\n\n${chat("**User**\n\n", "**Cursor**\n\n")}`,
	],
])("a chat may stand under %s", (_, markdown) => {
	expect(copiedTurns(markdown)).toEqual(TURNS);
});

test.each([
	["an interview", chat("**Interviewer:** ", "**Claude:** ")],
	["questions and answers", chat("Q: ", "A: ")],
	["a list of common questions", chat("## Question\n", "## Answer\n")],
	["a play", "HUMAN: Who is there?\n\n(The lights dim.)\n\nAI: Only me.\n\nHUMAN: Go away."],
	["a play with a narrator", "You: Hello?\nNarrator: Nobody came.\nAssistant: Coming."],
	["a story", 'You said: "I will come."\nClaude said: “He never does.”\nAnd we left.'],
	["a scene in a shop", "# At the bakery\n\n**You:** One loaf.\n\n**Assistant:** Two pounds."],
	["a quoted prompt", `Try this:\n\n${chat("User: ", "Assistant: ")}`],
	["a quoted chat", `A copied chat looks like this.\n\n${chat("You said:\n", "ChatGPT said:\n")}`],
	[
		"examples of prompts",
		"## One\n\n**Prompt:** a\n\n**Response:** b\n\n## Two\n\n**Prompt:** c\n\n**Response:** d",
	],
	[
		"a manual of roles",
		"# Roles\n\n## System\n\nSets the rules.\n\n## User\n\nAsks.\n\n## Assistant\n\nReplies.",
	],
	["a data model", "## User\n\nHas a name.\n\n## Response\n\nHas a status."],
	["a record", "User: root\nModel: R740"],
	["a picture's settings", "**Prompt:** a cat?\n\n**Model:** Gemini\n\n**Seed:** 42"],
	["a play for three", "Me: Hi\nAssistant: Hello\nManager: Stop\nMe: Why?\nAssistant: So."],
	["a comparison", "# Who wins\n\n## Human\n\nSlow.\n\n## AI\n\nFast."],
	["a list of names", "Du\nGemini\nLeo"],
	["a list of links", "[User](/user)\nPeople.\n[Assistant](/assistant)\nPrograms."],
	["link definitions", "[user]: https://a.test/u\n[claude]: https://a.test/c"],
	["fenced code", `\`\`\`\n${chat("You said:\n", "ChatGPT said:\n")}\n\`\`\``],
	["indented code", "    User: a\n    Assistant: b"],
	["a quotation", "> You said:\n> a\n>\n> ChatGPT said:\n> b"],
	["one speaker", "You said:\nThat you would call."],
	["a report of one answer", "I asked for a poem.\n\nChatGPT said:\n\nRoses are red."],
])("%s is not a chat", (_, markdown) => {
	expect(splitBlocks(markdown).turns).toEqual([]);
	expect(assistantOf(markdown)).toBeNull();
});

test.each([
	["You said:\n", "ChatGPT said:\n", "Use roles.\n\n## User\n\nHi\n\n## Assistant\n\nHello"],
	["## User\n", "## Assistant\n", "Like so.\n\n```md\n## User\nHi\n## Assistant\nHello\n```"],
	["## User\n", "## Assistant\n", "Two tables.\n\n### User\n\nA name.\n\n## Response\n\nA status."],
	["## User\n", "## ChatGPT\n", "Two others.\n\n## Claude\n\nOne.\n\n## Gemini\n\nAnother."],
	["**User:** ", "**Assistant:** ", "For example:\n\n**User:** Hi\n\n**Assistant:** Hello"],
])("labels inside an answer stay in it (%#)", (question, answer, text) => {
	expect(copiedTurns(`${question}How?\n\n${answer}${text}\n\n${question}Thanks`)).toEqual([
		["question", "How?"],
		["answer", text],
		["question", "Thanks"],
	]);
});

test.each([
	"User: hi\nBot: Hello there!",
	"User: Give the figures\nAssistant: Here they are:\nCPU: fast\nRAM: 8",
	"## User\n\n## Assistant\n\nThe picture shows a cat.\n\n## User\n\nThanks",
])("%j is a chat, although it is terse", (markdown) => {
	expect(splitBlocks(markdown).turns[1].role).toBe("answer");
});

test("a selection that starts inside the first question still has that question", () => {
	const document = splitBlocks(chat("You said:\n", "ChatGPT said:\n").replace("You said:\n", ""));
	const questions = document.turns.filter(({ role }) => role === "question");
	expect(questions.map((turn) => questionText(turn, document))).toEqual([
		"How do I store basil?",
		"And mint?",
	]);
});

test("each answer is copied with its own definition of a label", () => {
	const answers = ["/one", "/two"].map((address) => `See [1].\n\n[1]: ${address}`);
	const markdown = answers.map((text) => `You said:\nWhy?\nChatGPT said:\n${text}`).join("\n");
	expect(copiedTurns(markdown).at(-1)).toEqual(["answer", answers[1]]);
});

test("a section ends with its answer", () => {
	const document = splitBlocks(chat("You said:\n", "ChatGPT said:\n"));
	const formats = blockFormats(
		document.blocks.find(({ headingLevel }) => headingLevel),
		document,
	);
	expect(formats.find(({ what }) => what === "whole section").make().text).toBe(TURNS[1][1]);
});

test.each([
	["https://chatgpt.com/share/abc", "ChatGPT"],
	["https://www.perplexity.ai/search/abc", "Perplexity"],
	["https://g.co/gemini/share/abc", "Gemini"],
	["https://claude.ai.example.com/share/abc", null],
	["https://example.com/chatgpt.com/", null],
])("the address %s names %s, also in an exporter's header", (address, name) => {
	expect(assistantOf("", address)).toBe(name);
	expect(assistantOf(`**Link:** ${address}\n\n${chat("## Prompt:\n", "## Response:\n")}`)).toBe(
		name,
	);
});

const PIECES = [
	"text",
	"- item",
	"> quote",
	"| a |\n|---|\n| b |",
	"# Head",
	"## User",
	"Assistant: hi",
	"```\nYou said:\n```",
	"$$\nx\n$$",
	"See:",
];

test("written turns are read back as they were, at any window size, and no block spans two", () => {
	const content = fc
		.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 6 })
		.map((pieces) => pieces.join("\n\n"));
	fc.assert(
		fc.property(
			fc.array(content, { minLength: 2, maxLength: 6 }),
			fc.integer({ min: 1, max: 200 }),
			(texts, size) => {
				const turns = texts.map((markdown, at) => ({
					role: at % 2 ? "answer" : "question",
					markdown,
				}));
				const markdown = finish(writeTurns(turns, "Claude"));
				expect(copiedTurns(markdown)).toEqual(turns.map((turn) => [turn.role, turn.markdown]));
				const { blocks } = finish(readDocument(markdown, size));
				expect(blocks).toEqual(splitBlocks(markdown).blocks);
				expect(blocks.map(({ start, end }) => markdown.slice(start, end)).join("")).toBe(markdown);
				expect(
					blocks.filter(({ start, end, turn }) => start < turn.start || end > turn.end),
				).toEqual([]);
			},
		),
		{ seed: 5, numRuns: 200 },
	);
});

test("written neighbours of one role are one turn, and an open fence swallows no other", () => {
	const turns = [
		{ role: "question", markdown: "```js\nopen(" },
		{ role: "answer", markdown: "One." },
		{ role: "answer", markdown: "Two." },
	];
	expect(copiedTurns(finish(writeTurns(turns)))).toEqual([
		["question", "```js\nopen(\n```"],
		["answer", "One.\n\nTwo."],
	]);
});
