import { decodeXML } from "entities";
import hljs from "highlight.js/lib/common";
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

type CodeRole = "keyword" | "string" | "value" | "name" | "type" | "comment" | "removed";

interface CodeRun {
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

const FURTHER = { dart, dockerfile, dos, elixir, haskell, http, latex, nginx, powershell, scala };
for (const [name, grammar] of Object.entries(FURTHER)) hljs.registerLanguage(name, grammar);
hljs.registerAliases(["vue", "svelte"], { languageName: "xml" });
hljs.registerAliases(["postgresql", "mysql", "sqlite"], { languageName: "sql" });

/** highlight.js answers in HTML that holds nothing but these. */
const PIECE = /<span class="([\w-]+)[^>]*>|<\/span>|([^<]+)/g;

/** Runs that join to exactly `code`. A language is never guessed. */
export function highlight(code: string, language: string): CodeRun[] {
	if (!hljs.getLanguage(language) || LONG_LINE.test(code)) return [{ text: code, role: null }];
	const runs: CodeRun[] = [];
	const open: CodeRun["role"][] = [];
	for (const [, scope, escaped] of hljs.highlight(code, { language }).value.matchAll(PIECE)) {
		const role = open.at(-1) ?? null;
		const last = runs.at(-1);
		if (scope) open.push(ROLES.has(scope) ? (ROLES.get(scope) ?? null) : role);
		else if (!escaped) open.pop();
		else if (last?.role === role) last.text += decodeXML(escaped);
		else runs.push({ text: decodeXML(escaped), role });
	}
	return runs;
}
