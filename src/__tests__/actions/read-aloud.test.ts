import { engine } from "expo-speech";
import fc from "fast-check";
import { Platform } from "react-native";
import { createNarrator, type Narration } from "@/src/actions/listen/read-aloud";
import { listVoices, voiceFor } from "@/src/actions/listen/voices";
import { speech } from "@/src/device/speech";

const texts = () => engine.asked.map(({ text }) => text);
let narration: Narration<{ text: string }>;

async function narrate(sentences, voiceId = null, earlier = []) {
	const narrator = createNarrator(speech, {
		sentences: sentences.map((text) => ({ text })),
		earlier: earlier.map((text) => ({ text })),
		voices: await listVoices(speech, "en-US"),
		voiceId,
		rate: 1,
		onChange: (next) => {
			narration = next;
		},
	});
	narrator.play();
	return narrator;
}

beforeEach(() => {
	jest.useFakeTimers();
	engine.reset();
});
afterEach(() => jest.restoreAllMocks());

test("a sentence is highlighted when it starts, and the end rewinds", async () => {
	const narrator = await narrate(["One.", "Two."]);
	expect(narration.spoken).toBeNull();
	engine.begin();
	engine.finish();
	expect(narration.spoken.text).toBe("One.");
	engine.begin();
	expect(narration.spoken.text).toBe("Two.");
	engine.finish();
	expect(narration).toMatchObject({ playing: false, spoken: null, problem: null });
	narrator.play();
	expect(texts()).toEqual(["One.", "Two.", "One."]);
});

test("pausing keeps the place, and skipping stops at both ends", async () => {
	const narrator = await narrate(["One.", "Two."]);
	narrator.pause();
	expect(engine.queue).toEqual([]);
	narrator.skip(-1);
	expect(narration.spoken.text).toBe("One.");
	narrator.skip(1);
	narrator.skip(1);
	expect(narration).toMatchObject({ playing: false, spoken: { text: "Two." } });
	narrator.play();
	narrator.skip(-1);
	expect(texts()).toEqual(["One.", "Two.", "One."]);
});

test("a reading that began in the middle can step back past its start", async () => {
	const narrator = await narrate(["Three."], null, ["Two.", "One."]);
	for (const step of [-1, -1, -1, 1, 1]) narrator.skip(step);
	expect(texts()).toEqual(["Three.", "Two.", "One.", "One.", "Two.", "Three."]);
});

test("late events of a stopped utterance change nothing", async () => {
	const narrator = await narrate(["One.", "Two.", "Three."]);
	narrator.skip(1);
	engine.asked[0].onStart();
	engine.asked[0].onDone();
	await jest.advanceTimersByTimeAsync(0);
	expect(narration).toMatchObject({ playing: true, spoken: null });
	expect(texts()).toEqual(["One.", "Two."]);
});

test.each([
	["android", 2, 2],
	["ios", 2, 4 / 3],
	["ios", 0.5, 0.5],
])("on %s, %d× is heard at once, as rate %d", async (platform, rate, engineRate) => {
	jest.replaceProperty(Platform, "OS", platform);
	(await narrate(["One."])).setRate(rate);
	expect(engine.queue).toHaveLength(1);
	expect(engine.queue[0].rate).toBeCloseTo(engineRate);
});

test("a sentence of any length is said whole, in pieces that the engine takes", async () => {
	const run = fc.tuple(
		fc.constantFrom("word ", "x", "語", "😀"),
		fc.integer({ min: 1, max: 4000 }),
	);
	const property = fc.asyncProperty(fc.array(run, { minLength: 1, maxLength: 4 }), async (runs) => {
		engine.reset();
		const sentence = runs
			.map(([unit, count]) => unit.repeat(count))
			.join("")
			.trim();
		await narrate([sentence]);
		while (engine.queue.length > 0) engine.finish();
		expect(texts().join("")).toBe(sentence);
		expect(texts().every((text) => text.isWellFormed())).toBe(true);
		expect(narration.playing).toBe(false);
	});
	await fc.assert(property, { seed: 7, numRuns: 40 });
});

test("an engine that fails or stays silent is reported, but a long sentence is not", async () => {
	const narrator = await narrate(["One."]);
	engine.begin();
	jest.advanceTimersByTime(60_000);
	expect(narration.playing).toBe(true);
	engine.fail();
	expect(narration).toMatchObject({ playing: false, problem: expect.stringMatching(/voice/) });

	engine.install();
	narrator.play();
	expect(narration.problem).toBeNull();
	jest.advanceTimersByTime(10_000);
	expect(narration).toMatchObject({ playing: false, problem: expect.stringMatching(/voice/) });
});

test("an entry with nothing to say says so", async () => {
	await narrate([]);
	expect(narration.problem).toBe("There is no text here to read aloud.");
});

describe("voices", () => {
	beforeEach(() =>
		engine.install(
			["en-gb-x-rjs-network", "en-GB", "Enhanced"],
			["de-de-x-deb-local", "de-DE"],
			["en-us-x-sfg-local", "en-US"],
			["en-GB-language", "en-GB"],
			["en-gb-x-rjs-local", "en-GB"],
			["ja-jp-x-jab-local", "ja-JP"],
			["cmn-cn-x-ccc-local", "zh-CN"],
			...["uk-UA", "ru-RU", "fa-IR", "ar-XA", "hi-IN", "el-GR"].map((tag) => [`${tag}-local`, tag]),
		),
	);

	test("of the network are left out, and the device's own language leads", async () => {
		const ids = (await listVoices(speech, "en-GB")).map(({ id }) => id);
		expect(ids.slice(0, 3)).toEqual(["en-gb-x-rjs-local", "en-GB-language", "en-us-x-sfg-local"]);
		expect(ids).not.toContain("en-gb-x-rjs-network");
	});

	test.each([
		["Good morning.", "de-de-x-deb-local", "de-DE"],
		["Good morning.", "uninstalled", "en-GB"],
		["The sign for east is 東 in both countries.", null, "en-GB"],
		["今日は晴れです。", null, "ja-JP"],
		["今天天气很好。", null, "zh-CN"],
		["東京駅。", "ja-jp-x-jab-local", "ja-JP"],
		["Доброе утро.", null, "ru-RU"],
		["Доброго ранку.", "uk-UA-local", "uk-UA"],
		["Привіт усім.", null, "uk-UA"],
		["صباح الخير.", null, "ar-XA"],
		["صبح بخیر.", null, "fa-IR"],
		["सुप्रभात।", null, "hi-IN"],
		["α = 2π.", null, "en-GB"],
		["안녕하세요.", null, "en-GB"],
	])("%s with the choice %s is read in %s", async (text, chosenId, language) => {
		expect(voiceFor(text, await listVoices(speech, "en-GB"), chosenId).language).toBe(language);
	});
});
