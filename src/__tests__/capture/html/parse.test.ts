import fc from "fast-check";
import { parseInSteps } from "@/src/capture/html/parse";
import { type HtmlNode, isTag } from "@/src/capture/html/tree";
import { finish } from "@/src/utils/steps";

function written(node: HtmlNode): string {
	if (!isTag(node)) return node;
	const inside = node.children.map(written).join("");
	return `(${node.name} ${JSON.stringify(node.attributes)} ${node.tagCount} ${inside})`;
}

const treeOf = (html: string) => written(finish(parseInSteps(html)));

const name = fc.constantFrom(
	..."a a b span code br img div div p p li ul h1 h2 section table tbody tr td th dd".split(" "),
	..."font form option button head body script title svg math mi desc template".split(" "),
);
const attributes = fc.constantFrom(
	...["", "", "", "/", ' id="a"', ' id="a"\nid="b" /', ' x="<b>"', " x='1'", " x", ' x="', " X=1"],
);
const piece = fc.oneof(
	{ weight: 4, arbitrary: fc.tuple(name, attributes).map(([tag, rest]) => `<${tag}${rest}>`) },
	{ weight: 3, arbitrary: name.map((tag) => `</${tag}>`) },
	fc.constantFrom("moss", " ", "1 < 2", "&amp;", ">", '"', "<!--", "-->", "<?x?>", "</p >", "</"),
);

test("any markup gives the same tree in capitals, which only the full parser reads", () => {
	fc.assert(
		fc.property(fc.array(piece, { maxLength: 40, size: "max" }), fc.nat(60), (pieces, room) => {
			// The first slice ends among the tags.
			const html = " ".repeat(8000 - room) + pieces.join("");
			const inCapitals = html.replace(/<\/?\w+/g, (tag) => tag.toUpperCase());
			expect(treeOf(html).toLowerCase()).toBe(treeOf(inCapitals).toLowerCase());
		}),
		{ seed: 14, numRuns: 2000 },
	);
});

test("ordinary tags keep their attributes as written, and end where a browser ends them", () => {
	expect(treeOf('<p id="A&amp;">a &lt; <b>b</b><br/><div>c')).toBe(
		'(#root {} 4 (p {"id":"A&amp;"} 2 a < (b {} 0 b)(br {} 0 ))(div {} 0 c))',
	);
});
