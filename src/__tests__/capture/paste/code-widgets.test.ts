import { clean, fence, fencesOf } from "./support";

describe("the labels above bare code become a fence", () => {
	test.each([
		["ruby\nCopy code\n", "ruby"],
		["Ruby\n\nCopy\n", "ruby"],
		["ruby\nCopy\nEdit\n", "ruby"],
		["ruby\n\nCopy\n\nDownload\n", "ruby"],
		["ruby\n\nCollapse\n\nWrap\n\nRun\n\nCopy\n", "ruby"],
		["ruby\nAlways show details\n\nCopy\n", "ruby"],
		["Copy\nruby\n", "ruby"],
		["Copy code\n\nruby\n", "ruby"],
		["ruby Copy code\n", "ruby"],
		["rubyCopyEdit\n", "ruby"],
		["rubyCopy", "ruby"],
		["rubyCopy code", "ruby"],
		["ruby\nCopy code", "ruby"],
		["ruby\nKopieren\nBearbeiten\n", "ruby"],
		["ruby\nCopier le code\n", "ruby"],
		["ruby\n复制\n编辑\n", "ruby"],
		["ruby\nコードをコピーする\n", "ruby"],
		["C++\nCopy code\n", "c++"],
		["csharp \nCopy code\u00a0\n", "csharp"],
		["Code snippet\n\n", ""],
		["Copy code\n", ""],
		["Copy\nEdit\n", ""],
		["ruby\n", "ruby"],
		["Ruby\n\n", "ruby"],
		["jsonnet\nCopy code\n", "jsonnet"],
		["nushell\nCopy\nEdit\n", "nushell"],
	])("%j", (header, language) => {
		expect(clean(`Try this:\n\n${header}total = add(1, 2)\n\nIt gives three.`)).toBe(
			`Try this:\n\n${fence(language, "total = add(1, 2)")}\n\nIt gives three.`,
		);
	});
});

describe("the end of bare code is found", () => {
	const samples = [
		[
			"python",
			'import os\n\n\ndef main():\n    """List it."""\n    print(os.listdir())\n\n# Start here.\nmain()',
		],
		["python", 'HELP = """\nUsage is simple.\n\nRun it twice.\n"""\nprint(HELP)'],
		["python", "class Pond:\n    pass\n\nPond.depth = 3\nMAX = 4\nPond().fill()"],
		["javascript", "/*\nAdds two numbers.\n*/\nconst add = (a, b) => a + b;\n\nMath.max(1, 2)"],
		["javascript", "const note = `\nDear guest,\n\nWelcome home.\n`;"],
		["bash", "cat <<EOF > note.txt\nBack at noon.\nEOF\necho All done for today."],
		["bash", "cd site\n\n# Build the image first.\ndocker build -t site .\ngit add ."],
		["sql", "SELECT name\nFROM birds\n\nWHERE seen = true\nORDER BY name"],
		["sql", "Select name\nFrom birds\nWhere seen Is Null;"],
		[
			"yaml",
			"Resources:\n  Bucket:\n    Type: Store\n\nDescription: Holds the photos.\nOutputs:\n- one\n- two",
		],
		["html", "<p>\nWelcome to the garden.\n</p>\n\n<footer>Bye.</footer>"],
		["css", "a:hover {\n  color: red;\n}\n\n.card { margin: 0 }"],
		[
			"go",
			"func main() {\n\tfmt.Println(1)\n}\n\ntype Jar struct {\n\tName\tstring\n\tSize\tint\n}",
		],
		["powershell", "Get-Process | Sort-Object CPU\nWrite-Host Done\nClear-Host"],
		["dockerfile", "FROM node:20\nWORKDIR /app\n\nCOPY . .\nRUN npm ci"],
		["vba", "Sub Greet()\nDim name As String\nMsgBox name\nEnd Sub"],
		["makefile", "all: book\n\nbook:\n\tpandoc a.md"],
		["ini", "[server]\nHost = example.org\n\n[client]\nName = Main hall"],
		["java", 'String name = "x";\nSystem.out.println(name);'],
		["r", "Mean <- mean(x)\nsummary(Mean)"],
		["text", "Apples 3\nPears 12"],
		["mermaid", "sequenceDiagram\nAnn->>Bo: Is it ready?\nBo-->>Ann: Yes, it is."],
		["lua", "for i = 1, 3 do\n  print(i)\nend"],
		["latex", "\\begin{document}\nIt is a short note.\n\\end{document}"],
		["python", "print(1)\n\n# prints 1"],
		["css", "a { color: red }\n\n* {\nmargin: 0;\n}"],
		["yaml", "a: 1\n\n---\nExample:\n  b: 2"],
		["text", "Input:\n3\nOutput:\n6"],
		["objectivec", "@interface Jar\n\n- (void)open;\n@end"],
		["haskell", "main :: IO ()\nmain = print 1"],
		["prolog", "parent(ann, bo).\nchild(X, Y) :- parent(Y, X)."],
	];
	const sentences = [
		"That is all you need.",
		"Then run it again:",
		"Call add(1, 2) to see it (it prints 3).",
		"This sets x = 3, so the loop ends early.",
		"`main` runs first, and it never returns.",
		"It's quick, isn't it?",
		"然后运行它。",
		"Затем запустите его снова.",
		"✅ Now it works as it should",
		"1. Save the file first.",
		"1️⃣ Save the file",
		"Explanation:",
		"-x: unpacks the archive",
		"npm fetches everything.",
	];
	test.each(samples)("%s: %j", (language, code) => {
		for (const sentence of sentences) {
			for (const gap of ["\n", "\n\n"]) {
				expect(clean(`${language}\nCopy code\n${code}${gap}${sentence}`)).toBe(
					`${fence(language, code)}\n\n${sentence}`,
				);
			}
		}
	});

	test.each([
		"How it works",
		"Explanation:",
		"Output",
		"Step 2: Install the tools",
		"Using std::vector instead",
		"Node.js version",
		"UPDATE your settings afterwards.",
		"## Next steps\n\nRead the manual.",
		"- It is short\n- It is quick",
		"* It is short\n* It is quick",
		"---\n\n## Next steps",
		"| A | B |\n|---|---|\n| 1 | 2 |",
		"This prints [1, 2, 3]",
		"Replace <host> with your own server",
		"**Note:** it is slow",
		"npm will then fetch each package.",
		"print() shows the value on the screen.",
		"Let me know if you want more 😊",
	])("before %j", (prose) => {
		expect(clean(`python\nCopy\nEdit\nx = 1\n\n${prose}`)).toBe(
			`${fence("python", "x = 1")}\n\n${prose}`,
		);
	});

	test("a Markdown sample ends with its last mark", () => {
		const sample = `# Birdlog\n\nIt counts birds.\n\n${fence("sh", "birdlog")}\n\n## Licence\n\nFree to use.`;
		expect(fencesOf(clean(`markdown\nCopy code\n${sample}\n\nSave it.`))).toEqual([
			["markdown", sample],
		]);
	});

	test("one widget ends at the next", () => {
		expect(fencesOf(clean("bash\nCopy\nls\npython\nCopy\nx = 1\n\ntext\nCopy\n1"))).toEqual([
			["bash", "ls"],
			["python", "x = 1"],
			["text", "1"],
		]);
	});

	test("a word that names a language does not end the code", () => {
		const code = "cd tools\npython\nenv\nls";
		expect(fencesOf(clean(`bash\nCopy code\n${code}`))).toEqual([["bash", code]]);
	});

	test("a caution line settles it, whatever the code reads like", () => {
		const code = "Dear Sam,\n\nThank you for the pears.";
		for (const caution of [
			"Use code with caution.",
			"Use code with caution. Learn more\ncontent_copy",
		]) {
			expect(clean(`Plaintext\n${code}\n${caution}\nSign it.`)).toBe(
				`${fence("plaintext", code)}\n\nSign it.`,
			);
		}
	});
});

test.each([
	["Bash", "\\# install  \npip install \\-r all.txt", "# install\npip install -r all.txt"],
	["SQL", "SELECT \\* FROM beds;", "SELECT * FROM beds;"],
	[
		"Python",
		'import re  \nre.sub(r"\\\\d", "", my\\_text)',
		'import re\nre.sub(r"\\d", "", my_text)',
	],
	["YAML", "name: app  \nport: 80", "name: app\nport: 80"],
	["Bash", "find . -name \\*.txt -exec rm {} \\;", "find . -name \\*.txt -exec rm {} \\;"],
])("exported %s loses the exporter's escapes, and no others: %j", (language, exported, code) => {
	const after = "### Fields\n\n- name: the name";
	expect(clean(`${language}\n\n${exported}\n\n${after}`)).toBe(
		`${fence(language.toLowerCase(), code)}\n\n${after}`,
	);
});

test("no-break spaces give the same result as plain ones", () => {
	const text = "It costs $20[cite: 3] here.\n\npython\nCopy code\nelse:\n    b = 1";
	expect(clean(text.replaceAll(" ", "\u00a0"))).toBe(clean(text));
});

test("bare code keeps every byte", () => {
	const code =
		'url = "https://example.org/?utm_source=chat"  \nmark = "[cite: 1]\u200b\u00a0"\n\t• = 1';
	expect(fencesOf(clean(`python\nCopy code\n${code}`))).toEqual([["python", code]]);
});

test("a widget inside a list item stays inside it", () => {
	expect(
		clean("1. Install it:\n\n   bash\n   Copy code\n   npm ci\n   Then wait a while.\n2. Run it."),
	).toBe("1. Install it:\n\n   ```bash\n   npm ci\n   ```\n\n   Then wait a while.\n2. Run it.");
});

test.each([
	["sql\nCopy code\n```\nSELECT 1\n```", fence("sql", "SELECT 1")],
	["SQL\n\nCopy\n\n```sql\nSELECT 1\n```", fence("sql", "SELECT 1")],
	["sql\n```\nSELECT 1\n```", fence("sql", "SELECT 1")],
	["Copy code\n```sql\nSELECT 1\n```", fence("sql", "SELECT 1")],
	["```sql\nSELECT 1\n```\n\nCopy code\n\nDone.", `${fence("sql", "SELECT 1")}\n\nDone.`],
	["```sql\nSELECT 1\n```\nCopy\nEdit", fence("sql", "SELECT 1")],
	["```sql\nSELECT 1\n```Copy code\nDone.", `${fence("sql", "SELECT 1")}\nDone.`],
	[
		"```sql\nSELECT 1\n```\nUse code with caution.\n\nDone.",
		`${fence("sql", "SELECT 1")}\n\nDone.`,
	],
	["total = add(1, 2)\nCopy code\n\nDone.", "total = add(1, 2)\n\nDone."],
	["npm test\n\nCopy code", "npm test"],
	["```sql Copy code\nSELECT 1\n```", fence("sql", "SELECT 1")],
	["Bash\n\nsystemctl restart web\nDone.", `${fence("bash", "systemctl restart web")}\n\nDone.`],
	["```\nsqlCopy codeSELECT 1\n```", fence("sql", "SELECT 1")],
	["```sql\nsqlCopySELECT 1\n```", fence("sql", "SELECT 1")],
	["```\ncCopyEdit#include <a.h>\n```", fence("c", "#include <a.h>")],
	["```\njsonCopy{}\n```", fence("json", "{}")],
	["```\npythonCopyEdit\nx = 1\n```", fence("python", "x = 1")],
	["```js\nCopyEditgo()\n```", fence("js", "go()")],
	["```js\nCopy codego()\n```", fence("js", "go()")],
	["```\nbash复制编辑ls\n```", fence("bash", "ls")],
	["```\nbashCopyEditsudo reboot\n```", fence("bash", "sudo reboot")],
	["```\npythonCopyEdits = 1\n```", fence("python", "s = 1")],
	["```\njsCopyEdit(async () => {})()\n```", fence("js", "(async () => {})()")],
	["- Run:\n  ```\n  shCopyEditls\n  ```", "- Run:\n  ```sh\n  ls\n  ```"],
])("labels beside code go: %j", (pasted, expected) => {
	expect(clean(pasted)).toBe(expected);
});

describe("a fence that holds fences is lengthened", () => {
	test.each([
		["md", "# A\n\n```sh\na\n```\n\n```js\nb\n```"],
		["markdown", "Run it:\n\n```\nmake\n```\n\nDone."],
		["", "Text\n```sh\na\n```\nMore"],
		["python", 'PROMPT = """\n```json\n{}\n```\n"""'],
		["md", "1. Step\n   ```sh\n   a\n   ```"],
	])("%s: %j", (language, inside) => {
		const pasted = `${fence(language, inside)}\n\nAfter[cite: 1].\n\n${fence("sh", "ls")}`;
		expect(fencesOf(clean(pasted))).toEqual([
			[language, inside],
			["sh", "ls"],
		]);
		expect(clean(pasted)).toContain("\n\nAfter.\n\n");
	});
});

test("exported code is fenced under a language whose own name is escaped", () => {
	expect(clean("C\\#\n\nvar a\\_b \\= 1;")).toBe(fence("c#", "var a_b = 1;"));
});

test.each([
	["sql", "Copy code", "Insert into birds values (1);"],
	["java", "CopyEdit", "Runnable job = next();"],
	["powershell", "CopyEdit", "Copy-Item a b"],
	["bash", "CopyEdit", "./run.sh"],
	["text", "\nCopy code\n", "Run\nWalk"],
	["text", "\nCopy\nEdit\n", "Copy\nPaste"],
	["python", "\nCopy code\nRun\n", "x = 1"],
	["html", "\nCopy code\n", "<button>\n  Copy code\n</button>"],
	["bash", "\nCopy code\n", "python\nprint(1)"],
])("code keeps its own words that read as labels: %s %j %j", (language, labels, code) => {
	expect(clean(language + labels + code)).toBe(fence(language, code));
});

test("a name that opens code in another language is no label", () => {
	expect(clean(fence("go", "jsonCopy[0] = 1"))).toBe(fence("go", "jsonCopy[0] = 1"));
});
