import { contrastRatio, parseColor } from "@mermaid-js/core/theme";
import fc from "fast-check";
import { drawDiagram } from "@/src/markdown/diagram/draw";
import { type Shape, textsOf } from "@/src/markdown/drawing/drawing";
import { withSystemLayout } from "@/src/markdown/drawing/joined-scripts";
import { svgFile } from "@/src/markdown/drawing/svg-file";
import { OwnerError } from "@/src/utils/errors";
// Invented, model-labelled diagrams. Those named `slip-` are not valid Mermaid as they stand.
import cases from "./cases.json";

const LIGHT = { dark: false, page: "#FFFFFF", width: 340 };
const DARK = { dark: true, page: "#000000", width: 340 };

const squash = (text: string) => text.replace(/\s/g, "");
const contrast = (a: string, b: string) => contrastRatio(parseColor(a), parseColor(b));

function shapesIn(node: Shape | string): Shape[] {
	return typeof node === "string" ? [] : [node, ...node.children.flatMap(shapesIn)];
}

async function drawnShapes(source: string, tag: string, look = LIGHT) {
	return shapesIn((await drawDiagram(source, look)).root).filter((shape) => shape.tag === tag);
}

test.each(cases)(
	"$id shows every label in both themes, in forms a phone draws",
	async ({ source, labels }) => {
		for (const look of [LIGHT, DARK]) {
			const { root, width, height } = await drawDiagram(source, look);
			const drawn = squash(textsOf(root).join(""));
			expect(labels.filter((label) => !drawn.includes(squash(label)))).toEqual([]);
			expect(drawn).not.toMatch(/#\w+;/);
			expect(width * height).toBeGreaterThan(0);
			const unfit = shapesIn(root).filter(
				({ tag, attributes }) =>
					/var\(|color-mix|https?:|NaN|filter|baseline/.test(JSON.stringify(attributes)) ||
					(tag === "g" && "opacity" in attributes) ||
					(tag === "tspan" && "x" in attributes),
			);
			expect(unfit).toEqual([]);
		}
	},
);

test("a repaired name is one node, and a repaired line leaves the others as they were", async () => {
	const states = "stateDiagram-v2\n[*] --> Logged Out\nLogged Out --> in-use: a; b\nin-use --> [*]";
	expect(textsOf((await drawDiagram(states, LIGHT)).root).sort()).toEqual([
		"Logged Out",
		"a; b",
		"in-use",
	]);
	const flow = 'graph TD\nA["a -> b // c"] --> B[f(x)]\nB --> end\nA --> end';
	expect(textsOf((await drawDiagram(flow, LIGHT)).root).sort()).toEqual([
		"a -> b // c",
		"end",
		"f(x)",
	]);
});

test("more mistakes than Mermaid lists at once are all repaired", async () => {
	const steps = Array.from({ length: 100 }, (_, step) => `Step (${step})`);
	const source = [
		"graph TD",
		"subgraph All",
		...steps.map((step, id) => `N${id}[${step}]`),
		"end",
	].join("\n");
	expect(textsOf((await drawDiagram(source, LIGHT)).root)).toEqual(["All", ...steps]);
});

test("a line of several styles is one text, so that a phone centres it whole", async () => {
	const texts = await drawnShapes('graph TD\nA["`**Bold** and plain\nnext`"]', "text");
	expect(texts.flatMap(textsOf)).toEqual(["Bold and plain", "next"]);
	expect(Number(texts[1].attributes.y)).toBeGreaterThan(Number(texts[0].attributes.y));
});

test("a diagram's own colours stay readable on a dark page", async () => {
	const source = `%%{init: {'theme': 'neutral'}}%%
		graph TD
		subgraph S[Panel]
		A[Inked] --> B
		end
		style S fill:#eef
		style A fill:#222,color:#000
		linkStyle 0 stroke:#111`;
	const texts = await drawnShapes(source, "text", DARK);
	const [panel] = await drawnShapes(source, "rect", DARK);
	const [edge] = await drawnShapes(source, "path", DARK);
	const fillOf = (label: string) =>
		texts.find((text) => textsOf(text)[0] === label).attributes.fill;
	expect(contrast(fillOf("Inked"), "#222")).toBeGreaterThan(4.5);
	expect(contrast(fillOf("Panel"), panel.attributes.fill)).toBeGreaterThan(4.5);
	expect(contrast(edge.attributes.stroke, panel.attributes.fill)).toBeGreaterThan(3);
});

test("Android is given joined scripts to lay out, around the same anchor", async () => {
	const [arabic, latin] = await drawnShapes("graph TD\nA[مرحبا] --> B[Hello]", "text");
	const { attributes, children } = withSystemLayout(arabic);
	const boxWidth = Number((children[0] as Shape).attributes["inline-size"]);
	expect(Number(attributes.x) + boxWidth / 2).toBe(Number(arabic.attributes.x));
	expect(withSystemLayout(latin)).toBe(latin);
});

test("the SVG file keeps labels as text and names no address", async () => {
	const source =
		'graph TD\nA["<script>x & y"] --> B@{ img: "https://example.com/a.png" }\nclick A "https://example.com"';
	const file = svgFile(await drawDiagram(source, LIGHT));
	expect(file).toContain("&lt;script&gt;x &amp; y");
	expect(file).not.toMatch(/<script|href|example\.com/);
});

test.each([
	["graph TD\nA --> B\nB --> --> ]", /^Line 3: /],
	["mermaid\ngraph TD\nA[f(x)] --> B\n--> ]", /^Line 4: /],
	["a shopping list", /names no diagram type/],
	["", /names no diagram type/],
	[`graph TD\n${"A --> B\n".repeat(6250)}`, /longer than 50,000 characters/],
	[`graph TD\n${"subgraph s\n".repeat(500)}`, /too many parts/],
])("what cannot be drawn says why (%#)", async (source, reason) => {
	await expect(drawDiagram(source, LIGHT)).rejects.toThrow(reason);
});

test("a damaged diagram is drawn or refused with a reason", async () => {
	const damage = fc.constantFrom("", '"', "[", ")", "|", ":", ";", "\n", "-->", "%%{", "end", "\0");
	await fc.assert(
		fc.asyncProperty(
			fc.constantFrom(...cases),
			fc.nat(),
			fc.nat(3),
			damage,
			async ({ source }, at, cut, text) => {
				const from = at % source.length;
				const outcome = await drawDiagram(
					source.slice(0, from) + text + source.slice(from + cut),
					LIGHT,
				).catch((error) => error);
				return outcome instanceof OwnerError || outcome.width >= 0;
			},
		),
		{ seed: 3, numRuns: 200 },
	);
});

test.each([
	['stateDiagram-v2\nstate "wait --> run" as W\n[*] --> W', ["wait --> run"]],
	[
		"stateDiagram-v2\n[*] --> A\nnote right of A\n  from here --> there\nend note",
		["A", "from here --> there"],
	],
	["sequenceDiagram\nparticipant A as C# app\nA->>A: hi", ["C# app", "hi"]],
	['gitGraph\ncommit msg: "fix"\ncommit msg: "fix"', ["fix", "fix", "main"]],
	["gantt\nTask :a1, 2024-01-01, 3d %% note: later", ["2024-01-01", "Task"]],
	["mindmap\n  root((Ideas))\n    Books\n    ::icon(fa fa-book)", ["Books", "Ideas"]],
])("the valid %j draws just its own words", async (source, words) => {
	const drawn = textsOf((await drawDiagram(source, LIGHT)).root);
	expect(drawn.map((text) => text.trim()).sort()).toEqual(words);
});

test.each([
	["graph LR\nA --> call[Call API]\ncall --> end[Finish]\nA --> end", ["A", "Call API", "Finish"]],
	["graph LR\nA -- api call --> end", ["A", "api call", "end"]],
	["graph LR\nsubgraph API\nAPI[Gateway] --> B\nend", ["API", "B", "Gateway"]],
	["graph LR\nsubgraph Data Layer\nA\nend\nstyle Data Layer fill:#eef", ["A", "Data Layer"]],
	["graph LR\nA[Reader] <--|data| B", ["B", "Reader", "data"]],
	['graph LR\nA -->|"a | b"| B[f(x)]', ["A", "a | b", "f(x)"]],
	[
		"sequenceDiagram\nparticipant Loop as Event loop\nLoop->>End: tick",
		["End", "Event loop", "tick"],
	],
	['sequenceDiagram\nparticipant "Auth service" as S\nS->>S: check', ["Auth service", "check"]],
	[
		"sequenceDiagram\nopt a; b\nA->>A: fetch\nelse hit\nA->>A: read\nend",
		["A", "[a; b]", "[hit]", "alt", "fetch", "read"],
	],
	[
		"classDiagram\nclass Dog extends Animal implements Pet {\n+age(): int\n}",
		["+age() : int", "Animal", "Dog", "Pet"],
	],
	[
		"classDiagram\nclass A {\n+Map~K, List~V~~ all\n+meta: { id: int }\n}",
		["+Map<K, List<V>> all", "+meta: { id: int }", "A"],
	],
	['classDiagram\nclass A\nnote "class A extends B; f(): x"', ["A", "class A extends B; f(): x"]],
	[
		"stateDiagram-v2\nRed -->|timer| Green\nnote right of Red: Light: on",
		["Green", "Light: on", "Red", "timer"],
	],
	[
		"erDiagram\nUSER {\ntext mail UNIQUE\nint org PK FK\n}",
		["PK,FK", "UNIQUE", "USER", "int", "mail", "org", "text"],
	],
	["graph LR\nA --No--> B\nA ==Fix==> B", ["A", "B", "Fix", "No"]],
	["sequenceDiagram\nA->>B：登录", ["A", "B", "登录"]],
])("%j draws the words that were meant, each once", async (source, words) => {
	expect(textsOf((await drawDiagram(source, LIGHT)).root).sort()).toEqual(words);
});

test("a task's length may be written in words", async () => {
	const bars = (length: string) => drawnShapes(`gantt\nDesign :2024-01-01, ${length}`, "rect");
	expect(await bars("2 weeks")).toEqual(await bars("2w"));
	const titled = await drawDiagram("gantt\ntitle Plan: 2 weeks\nDesign :2024-01-01, 1d", LIGHT);
	expect(textsOf(titled.root)).toContain("Plan: 2 weeks");
});

test("a label shows its words without their tags, and a type keeps its brackets", async () => {
	const source = `graph TD
		A["Run <code>make</code> twice"] --> B["<span style='color:red'>List<T></span> 10<sup>6</sup>"]
		B --> C["Do:<ul><li>one</li><li>two</li></ul>"]`;
	expect(textsOf((await drawDiagram(source, LIGHT)).root)).toEqual([
		"Run make twice",
		"List<T> 10⁶",
		"Do:",
		"• one",
		"• two",
	]);
});

test.each(["", "%%{init: {'gantt': {'useWidth': 1200, 'leftPadding': 200}}}%%\n"])(
	"a Gantt chart fits a small phone unshrunk, with dates that stand apart (%#)",
	async (settings) => {
		const source = `${settings}gantt\nWork :2025-01-01, 90d`;
		const { root, width } = await drawDiagram(source, { ...LIGHT, width: 272 });
		const shapes = shapesIn(root);
		expect(width).toBe(272);
		expect(shapes.find(({ attributes }) => attributes.rx).attributes).toMatchObject({
			x: "10",
			width: "252",
		});
		const dates = shapes.filter((shape) => shape.tag === "text" && /^2025/.test(textsOf(shape)[0]));
		expect(dates.map(({ attributes }) => attributes["font-size"])).toEqual(["12", "12", "12"]);
		const places = dates.map(({ attributes }) => Number(attributes.x));
		expect(Math.min(...places.slice(1).map((x, at) => x - places[at]))).toBeGreaterThan(70);
	},
);

test("a Gantt chart names each section and task on a line of its own", async () => {
	const sections = ["A", "B", "A", "C", "D", "E<br>too"].map(
		(name, at) => `section ${name}\nTask ${at} :same, 2025-01-0${9 - at}, 2d`,
	);
	const source = `gantt\ntitle Plan\nFirst :2025-01-01, 1d\nStop :vert, 2025-01-05, 0d\n${sections.join("\n")}`;
	const texts = (await drawnShapes(source, "text")).filter(
		(text) => !/^2025/.test(textsOf(text)[0]),
	);
	expect(texts.flatMap(textsOf).join()).toBe(
		"Plan,First,A,Task 0,B,Task 1,A,Task 2,C,Task 3,D,Task 4,E too,Task 5,Stop",
	);
	const lines = texts.map(({ attributes }) => Number(attributes.y));
	expect(Math.min(...lines.slice(1).map((y, at) => y - lines[at]))).toBeGreaterThan(13);
});

test("a bar chart slants its labels only when they would overprint, and keeps them all", async () => {
	const slanted = async (name) => {
		const numbers = Array.from({ length: 12 }, (_, at) => at);
		const source = `xychart-beta\nx-axis [${numbers.map((at) => name + at)}]\nbar [${numbers}]`;
		return (await drawnShapes(source, "text")).filter((text) =>
			/rotate\(-45/.test(text.attributes.transform),
		);
	};
	expect(await slanted("September")).toHaveLength(12);
	expect(await slanted("q")).toHaveLength(0);
});

test.each([LIGHT, DARK])("a pie's slices differ, and hold their labels (%#)", async (look) => {
	const source = `pie\n${[..."abcdef"].map((name) => `"${name}": 1`).join("\n")}`;
	const fills = (await drawnShapes(source, "path", look)).map((slice) => slice.attributes.fill);
	const label = (await drawnShapes(source, "text", look)).find((text) =>
		/%/.test(textsOf(text)[0]),
	);
	expect(fills).toHaveLength(6);
	for (const [at, fill] of fills.entries()) {
		expect(contrast(fill, label.attributes.fill)).toBeGreaterThan(4.5);
		for (const other of fills.slice(at + 1).map((colour) => parseColor(colour))) {
			expect(
				Math.hypot(...parseColor(fill).map((part, channel) => part - other[channel])),
			).toBeGreaterThan(50);
		}
	}
});
