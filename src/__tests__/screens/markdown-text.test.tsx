import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, StyleSheet } from "react-native";
import { MarkdownList } from "@/components/markdown/markdown-list";
import { MarkdownText } from "@/components/markdown/markdown-text";
import { links } from "@/src/device/links";
import { plainText } from "@/src/markdown/reading";
import { findMatches } from "@/src/search";

jest.mock("@/components/drawings/diagram", () => ({
	Diagram: () => {
		throw new Error("A fault in drawing");
	},
}));
jest.mock("@/components/markdown/use-code-tokens", () => ({
	useCodeTokens: (code) => [{ text: code }],
}));
jest.mock("@/components/ui/icon", () => ({ Icon: () => null }));

test("a fault in one block shows its source and leaves the others readable", () => {
	const log = jest.spyOn(console, "error").mockImplementation(() => {});
	render(<MarkdownText markdown={"Before\n\n```mermaid\ngraph TD\n```\n\nAfter"} />);
	for (const text of ["Before", /could not be drawn/, "graph TD", "After"]) {
		expect(screen.getByText(text)).toBeTruthy();
	}
	log.mockRestore();
});

test("marks on the plain text fall on the same letters in every kind of row", () => {
	const markdown =
		"# Heron\n\n- A &amp; **he**ron [heron](https://a.test/heron)\n\n| a | b |\n|-|-|\n| x<br>y | `HERON` |\n\n```heron\nlet heron\n```\n\n![a heron](https://a.test/p.png)";
	render(<MarkdownText markdown={markdown} marks={findMatches(plainText(markdown), "heron")} />);
	const marked = screen.getAllByTestId("match").map((mark) => mark.props.children);
	expect(marked).toEqual(["Heron", "he", "ron", "heron", "HERON", "heron", "heron"]);
});

test("a tap hands a web link to the system, and other schemes are not links", () => {
	const open = jest.spyOn(links, "open").mockResolvedValue();
	render(<MarkdownText markdown="[call](tel:1) or [read](https://a.test/x)" />);
	fireEvent.press(screen.getByRole("link"));
	expect(open.mock.calls).toEqual([["https://a.test/x"]]);
});

test.each([
	["prose", (text) => text],
	["a cell", (text) => `| ${text} |\n|-|`],
])("in %s, only a line with a tall formula gives up its set height", async (_, within) => {
	render(<MarkdownText markdown={`${within("Low $x^2$")}\n\n${within("Tall $\\dfrac{a}{b}$")}`} />);
	await screen.findByLabelText("\\dfrac{a}{b}", {}, { timeout: 100_000 });
	const lineHeight = (text) => StyleSheet.flatten(screen.getByText(text).props.style).lineHeight;
	expect(lineHeight(/Low/)).toBeGreaterThan(0);
	expect(lineHeight(/Tall/)).toBeUndefined();
});

test("no scroller jumps to the text that a tap has focused", () => {
	const markdown = "```\nx\n```\n\n| a |\n|-|";
	render(
		<>
			<MarkdownList markdown="Words" />
			<MarkdownText markdown={markdown} />
		</>,
	);
	const settings = screen
		.UNSAFE_getAllByType(ScrollView)
		.map(({ props }) => props.scrollsChildToFocus);
	screen.unmount();
	expect(settings).toEqual([false, false, false]);
});
