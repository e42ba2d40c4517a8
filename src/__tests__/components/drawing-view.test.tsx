import { render, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";
import { DrawingView, paintableScale } from "@/components/drawings/drawing-view";
import { textsOf } from "@/src/markdown/drawing/drawing";
import { diagramOf, formulaOf } from "@/src/markdown/drawing/on-demand";
import cases from "../markdown/diagram/cases.json";

const LOOK = { dark: true, page: "#000000", width: 340 };

// react-native-svg reports a transform, colour or gradient that a phone cannot take only here.
const complaints = [jest.spyOn(console, "warn"), jest.spyOn(console, "error")];
afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]));

const nativeViews = (type: string) => screen.UNSAFE_root.findAll((node) => node.type === type);

test.each(cases.filter(({ id }) => !/^(slip|flow)-/.test(id)))(
	"$id reaches the native views whole",
	async ({ source }) => {
		const drawing = await diagramOf(source, LOOK);
		render(<DrawingView drawing={drawing} scale={1} />);
		const written = nativeViews("RNSVGTSpan").map(({ props }) => props.content ?? "");
		expect(written.join("")).toBe(textsOf(drawing.root).join(""));
	},
);

test("a stretched brace is clipped, not nested in a second picture", async () => {
	render(<DrawingView drawing={await formulaOf("\\overbrace{a + b + c + d}", true)} scale={1} />);
	expect(nativeViews("RNSVGSvgView")).toHaveLength(1);
	const names = nativeViews("RNSVGClipPath").map(({ props }) => props.name);
	expect(nativeViews("RNSVGGroup").flatMap(({ props }) => props.clipPath ?? [])).toEqual(names);
	expect(names).toHaveLength(2);
});

test("a huge drawing is painted into a bitmap that Android accepts", () => {
	const pixels = 9000 * paintableScale({ width: 9000, height: 9000 }, 2) * PixelRatio.get();
	expect(pixels * pixels * 4).toBeLessThan(50e6);
});

test.each([
	"font-size:large",
	"font-size:1.2rem",
	"rx:0.5rem",
	"stroke-width:thick",
	"stroke-width:2PX",
	"stroke-dasharray:dashed",
	"font-weight:semibold",
	"font-style:Italic",
	"text-decoration:underline wavy",
])("%s, which Android throws on, does not reach it", async (style) => {
	const drawing = await diagramOf(`graph TD\nA[Label]\nstyle A ${style}`, LOOK);
	const handed = JSON.stringify(render(<DrawingView drawing={drawing} scale={1} />).toJSON());
	expect(handed).toContain("Label");
	expect(handed).not.toContain(style.split(":")[1]);
});
