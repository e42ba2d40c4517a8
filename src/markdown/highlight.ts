import dart from "highlight.js/lib/languages/dart";
import dockerfile from "highlight.js/lib/languages/dockerfile";
import dos from "highlight.js/lib/languages/dos";
import elixir from "highlight.js/lib/languages/elixir";
import haskell from "highlight.js/lib/languages/haskell";
import http from "highlight.js/lib/languages/http";
import latex from "highlight.js/lib/languages/latex";
import nginx from "highlight.js/lib/languages/nginx";
import powershell from "highlight.js/lib/languages/powershell";
import scala from "highlight.js/lib/languages/scala";
import { common, createLowlight } from "lowlight";

export type CodeRole = "keyword" | "string" | "value" | "name" | "type" | "comment" | "removed";

export interface CodeRun {
	text: string;
	role: CodeRole | null;
}

/** Some grammars take quadratic time on one endless line, such as minified code. */
const LONG_LINE = /^.{1000}/m;

const SCOPES: [CodeRole, string][] = [
	["keyword", "keyword doctag template-tag name selector-tag bullet"],
	["string", "string regexp addition link code"],
	["value", "number literal symbol attr attribute variable template-variable meta"],
	["name", "title section selector-id selector-class selector-pseudo selector-attr"],
	["type", "type built_in"],
	["comment", "comment quote"],
	["removed", "deletion"],
];
const ROLES = new Map<string, CodeRole | null>([
	...SCOPES.flatMap(([role, scopes]) =>
		scopes.split(" ").map((scope) => [`hljs-${scope}`, role] as const),
	),
	["hljs-subst", null],
]);

const lowlight = createLowlight(common);
lowlight.register({
	dart,
	dockerfile,
	dos,
	elixir,
	haskell,
	http,
	latex,
	nginx,
	powershell,
	scala,
});
lowlight.registerAlias({
	xml: ["vue", "svelte"],
	sql: ["postgresql", "mysql", "sqlite"],
	ini: ["env"],
});

type Branch = ReturnType<typeof lowlight.highlight>["children"][number];

function addRuns(runs: CodeRun[], node: Branch, role: CodeRole | null): void {
	if (node.type === "element") {
		const own = ROLES.get(String(node.properties.className).split(",")[0] ?? "");
		for (const child of node.children) addRuns(runs, child, own === undefined ? role : own);
	} else if (node.type === "text") {
		const last = runs.at(-1);
		if (last?.role === role) last.text += node.value;
		else runs.push({ text: node.value, role });
	}
}

/** Runs that join to exactly `code`. A language is never guessed. */
export function highlight(code: string, language: string): CodeRun[] {
	if (!lowlight.registered(language) || LONG_LINE.test(code)) return [{ text: code, role: null }];
	const runs: CodeRun[] = [];
	for (const node of lowlight.highlight(language, code).children) addRuns(runs, node, null);
	return runs;
}
