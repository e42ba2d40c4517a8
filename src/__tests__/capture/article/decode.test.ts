import { decodePage as decodeInSteps } from "@/src/capture/article/decode";
import { finish } from "@/src/utils/steps";

const decodePage = (bytes, type?) => finish(decodeInSteps(bytes, type));

const page = (head: string, hex: string) =>
	Uint8Array.from(Buffer.concat([Buffer.from(head, "latin1"), Buffer.from(hex, "hex")]));

describe.each([
	["windows-1252", "9343616fe99480", "“Caoé”€"],
	["ISO-8859-1", "93e994", "“é”"],
	["windows-1251", "cff0e8e2e5f2", "Привет"],
	["Shift_JIS", "93fa967b8cea", "日本語"],
	["GBK", "d6d0cec4", "中文"],
])("%s", (charset, hex, text) => {
	test("named by the header, which outranks the markup", () => {
		const head = '<meta charset="utf-8">';
		expect(decodePage(page(head, hex), `text/html; Charset="${charset}"`)).toBe(head + text);
	});

	test.each([0, 5000])("named by the markup, %d bytes in", (offset) => {
		const head = `${" ".repeat(offset)}<meta http-equiv="Content-Type" content="text/html; charset=${charset}">`;
		expect(decodePage(page(head, hex), "text/html")).toBe(head + text);
	});
});

test("a byte-order mark outranks the header", () => {
	expect(decodePage(page("", "fffee900"), "text/html; charset=gbk")).toBe("é");
});

test("a page that names no known encoding is UTF-8", () => {
	expect(decodePage(page("", "c3a9"), "text/html; charset=unheard-of")).toBe("é");
});

test.each(["charset", "charset="])("a description that ends in %s does no harm", (word) => {
	const head = `<meta name="description" content="On ${word}"><meta charset="gbk">`;
	expect(decodePage(page(head, "d6d0"))).toBe(`${head}中`);
});

describe.each([
	[
		"windows-1252",
		"446965204772f6df6520646572208448e466656e932077e463687374",
		"Die Größe der „Häfen“ wächst",
	],
	[
		"windows-1251",
		"c2eee4f320e8e7ece5f0e8ebe820f1edeee2e020ede020f0e0f1f1e2e5f2e5",
		"Воду измерили снова на рассвете",
	],
	[
		"Shift_JIS",
		"8d6082aa90c382dc82e895d482c182bd96e996be82af82c982e082a488ea937891aa92e882b382ea82bd8142",
		"港が静まり返った夜明けにもう一度測定された。",
	],
	[
		"GBK",
		"c0e8c3f7cab1b7d6a3acb8dbbfdad2bbc6acb0b2beb2a3acc8cbc3c7d4d9b4ceb2e2c1bfc1cbcbaecebba3acc3bbd3d0c8cbcfebb5bdcbaebbe1d5e2c3b4b8dfa1a3",
		"黎明时分，港口一片安静，人们再次测量了水位，没有人想到水会这么高。",
	],
])("a page in %s", (charset, hex, text) => {
	test.each(["<p>", '<meta charset="utf-8"><p>'])("is recognised after %s", (head) => {
		expect(decodePage(page(head, hex), "text/html")).toBe(head + text);
	});

	test("by its header's word is still UTF-8 if its bytes are", () => {
		expect(decodePage(Uint8Array.from(Buffer.from(text)), `text/html; charset=${charset}`)).toBe(
			text,
		);
	});
});

test.each([1, 5])("a stray byte does not turn %d lines of UTF-8 into another encoding", (lines) => {
	const text = "Größe, Höhe und Länge der Häfen. ".repeat(lines);
	expect(decodePage(page("", `${Buffer.from(text).toString("hex")}e920`))).toBe(`${text}\uFFFD `);
});

test.each([
	["utf-8", "e697a5f09f8c8a", "日🌊"],
	["Shift_JIS", "93fa967b21", "日本!"],
])("no character of a long page in %s is cut in two", (charset, hex, text) => {
	expect(decodePage(page("", hex.repeat(60_000)), `text/html; charset=${charset}`)).toBe(
		text.repeat(60_000),
	);
});
