import { decodePage } from "@/src/capture/article/decode";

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
