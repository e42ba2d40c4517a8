/** Languages whose extension is not their name. */
const EXTENSIONS = new Map(
	Object.entries({
		bat: "batch cmd dos",
		clj: "clojure",
		conf: "nginx apache",
		cpp: "c++",
		cs: "csharp c#",
		erl: "erlang",
		ex: "elixir",
		f90: "fortran",
		fs: "fsharp f#",
		go: "golang",
		hs: "haskell",
		ino: "arduino",
		jl: "julia",
		js: "javascript node nodejs",
		kt: "kotlin",
		m: "objectivec objective-c objc matlab",
		md: "markdown",
		ml: "ocaml",
		pl: "perl",
		proto: "protobuf",
		ps1: "powershell pwsh",
		py: "python python3",
		rb: "ruby",
		rs: "rust",
		sh: "bash shell zsh",
		sol: "solidity",
		sql: "mysql postgres postgresql plpgsql plsql sqlite tsql",
		tex: "latex",
		tf: "terraform",
		ts: "typescript",
		txt: "text plain plaintext console output none code excel regex",
		vb: "vbnet",
	}).flatMap(([extension, languages]) =>
		languages.split(" ").map((language) => [language, extension]),
	),
);

const WHOLE_NAMES = new Map([
	["docker", "Dockerfile"],
	["dockerfile", "Dockerfile"],
	["make", "Makefile"],
	["makefile", "Makefile"],
]);

export function codeFileName(stem: string, language: string): string {
	// Some editors write the file after the language, as in `ts:src/main.ts`.
	const [known = ""] = language.toLowerCase().split(":");
	const ownName = /\.[a-z\d]+$/i.test(language)
		? language.split(/[/\\:]/).at(-1)
		: WHOLE_NAMES.get(known);
	const extension = EXTENSIONS.get(known) ?? (/^[a-z][a-z\d]{0,9}$/.test(known) ? known : "txt");
	return ownName ?? `${stem}.${extension}`;
}
