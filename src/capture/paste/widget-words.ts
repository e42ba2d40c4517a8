import { oneLine } from "@/src/utils/text";
import { looksLikeCode } from "./code-or-prose";

/** What chat apps print above a piece of code, in lower case. */
const LANGUAGES = `
	ada apache apex applescript arduino asm assembly astro autohotkey awk bash bat batch bibtex c c#
	c++ clojure cmake cmd cobol conf console cpp crontab cs csharp css csv cuda cypher dart dax delphi
	diff django docker dockerfile dotenv elixir elm env erlang excel f# fish fortran fsharp gdscript
	gherkin gitignore glsl go golang gradle graphql groovy handlebars haskell hcl html http ini java
	javascript jinja js json jsonc jsx julia kotlin kql latex less lisp lua makefile markdown
	mathematica matlab md mermaid mysql nginx nim nix objective-c objectivec ocaml pascal perl pgsql
	php plaintext plsql postgresql powershell prisma prolog properties proto protobuf ps1 py python r
	razor regex ruby rust sas sass scala scheme scss sh shell solidity sql stata svelte svg swift
	terraform tex text toml ts tsx txt typescript vb vba vbnet verilog vhdl vim vue wasm xaml xml yaml
	yml zig zsh`
	.trim()
	.split(/\s+/);

/** Captions that name no language. */
const PLAIN_CAPTIONS = ["code snippet", "plain text"];

/** Labels that leave no doubt, even with no language beside them. */
const COPY_CODE_LABELS = `
	Copy code,Copy Code,Copy to clipboard,Code kopieren,Copier le code,Copiar código,Copiar el código,
	Copia codice,Code kopiëren,Skopiuj kod,Kopiera kod,Kodu kopyala,Salin kode,Sao chép mã,
	Копировать код,Копіювати код,复制代码,複製程式碼,コードをコピーする,コードをコピー,코드 복사,نسخ الكود,
	Kopiuj kod,Kopier kode,Kopioi koodi,Zkopírovat kód,Скопировать код,Copiază codul,Kód másolása,
	Αντιγραφή κώδικα,העתק קוד,คัดลอกโค้ด,कोड कॉपी करें,複製代碼,复制代码块`;

const COPY_LABELS = `
	Copy,Copied,Copied!,Kopieren,Copier,Copiar,Copia,Kopiëren,Kopiuj,Kopiera,Kopyala,Salin,Копировать,
	Копіювати,复制,複製,コピーする,コピー,복사,نسخ,Sao chép,Kopier,Kopioi,Zkopírovat,Αντιγραφή,
	העתק,คัดลอก,कॉपी करें,content_copy`;

const OTHER_LABELS = `
	Edit,Download,Run,Run code,Collapse,Expand,Wrap,Unwrap,Preview,Apply,Insert,Always show details,
	Show more lines,Bearbeiten,Herunterladen,Modifier,Télécharger,Editar,Descargar,Baixar,Modifica,
	Bewerken,Edytuj,Redigera,Düzenle,Редактировать,Скачать,Редагувати,编辑,下载,运行,編輯,編集する,編集,
	편집,تحرير,Ausführen,Exécuter,Ejecutar,Executar,Запустить,実行する,Chỉnh sửa,แก้ไข,ערוך,download,
	expand_less,play_circle,IGNORE_WHEN_COPYING_START,IGNORE_WHEN_COPYING_END`;

const longestFirst = (words: string[]): string =>
	[...words]
		.sort((a, b) => b.length - a.length)
		.join("|")
		.replaceAll("+", "\\+")
		.replaceAll(" ", "[ \u00a0]");
const labelsIn = (list: string): string[] => list.trim().split(/,\s*/);

const LANGUAGE = new RegExp(`^(?:${longestFirst([...LANGUAGES, ...PLAIN_CAPTIONS])})`, "i");
const COPY_CODE = labelsIn(COPY_CODE_LABELS);
const COPY = [...COPY_CODE, ...labelsIn(COPY_LABELS)];
const LABEL = new RegExp(`^ ?(?:${longestFirst([...COPY, ...labelsIn(OTHER_LABELS)])})`);
/** A run of captions and buttons. One app's icon is copied as the word "code". */
export const WIDGET_WORDS = new RegExp(
	String.raw`(?:(?:${LABEL.source.slice(1)}|(?<![a-z])(?:${LANGUAGE.source.slice(1)}|code)(?=\s|$|${LABEL.source.slice(1)}))\s*)+`,
	"i",
);
const MOST_LABELS = 5;
const LONGEST_LANGUAGE = 12;

/** A code widget's caption and buttons, as found at the start of one line. */
export interface Banner {
	/** Null when there is no caption, and empty when it names no language. */
	language: string | null;
	labels: string[];
	/** What follows them on the line. */
	rest: string;
}

/** Whether a word after the copy button is no label, as in `sqlCopy codeInsert into`. */
function startsCode(labels: string[], word: string, after: string): boolean {
	if (!saysCopy(labels) || !/^\w+$/.test(word) || LABEL.test(after)) return false;
	const isSurplus = saysCopyCode(labels) || saysCopy(labels.slice(0, -1));
	return (isSurplus ? /^[\w(.:-]|^ \S/ : /^-[A-Z]|^ [a-z]/).test(after);
}

function withLabels(line: string, caption: string | null): Banner {
	const labels: string[] = [];
	let rest = line.slice(caption?.length ?? 0);
	for (let found = LABEL.exec(rest); found && labels.length < MOST_LABELS; ) {
		const after = rest.slice(found[0].length);
		if (startsCode(labels, found[0], after)) break;
		labels.push(oneLine(found[0]));
		rest = after;
		found = LABEL.exec(rest);
	}
	const name = caption && oneLine(caption).toLowerCase();
	return { language: name && PLAIN_CAPTIONS.includes(name) ? "" : name, labels, rest };
}

export function bannerOn(written: string): Banner | null {
	// A word processor exports C# with its sign escaped.
	const line = written.replace(/^([CF])\\#/, "$1#");
	const plain = withLabels(line, null);
	if (plain.labels.length > 0) return plain;
	// The longest name may have swallowed a label's first letter, as `jsonc` does in "jsonCopy".
	let caption = LANGUAGE.exec(line.slice(0, LONGEST_LANGUAGE))?.[0];
	while (caption) {
		const banner = withLabels(line, caption);
		if (banner.labels.length > 0 || !banner.rest) return banner;
		caption = LANGUAGE.exec(caption.slice(0, -1))?.[0];
	}
	return null;
}

export const isLanguage = (word: string): boolean => LANGUAGES.includes(word);

/** What the buttons around an answer say. */
const COMMAND =
	/^(?:(?:Copy|Edit|Share|Retry|Regenerate|Rewrite|Export|Download|Show|Hide|Expand|Collapse|Read aloud|Try again|(?:Good|Bad) response|(?:Thought|Reasoned) for)(?: [a-z\d].{0,24}| CSV)?|Save|Like|Dislike|More|Reply|Follow|Report|Listen|Close|Sources|\d+ (?:sources?|web pages))$/;

export const isButtonLabel = (words: string): boolean =>
	COMMAND.test(words) || withLabels(words, null).rest === "";

export const saysCopy = (labels: string[]): boolean => labels.some((label) => COPY.includes(label));
export const saysCopyCode = (labels: string[]): boolean =>
	labels.some((label) => COPY_CODE.includes(label));

/** Whether a banner with code behind it is more than a name such as `jsonCopy` or `CopyEditor`. */
export function isGluedBanner({ language, labels, rest }: Banner): boolean {
	if (!saysCopy(labels) || /^(?:(?:or|er|ing|ed)\b|\s*=|\(\))/.test(rest)) return false;
	if (labels.length === 1 && !saysCopyCode(labels)) {
		return language !== null && !/^(?:[A-Z][a-z]|right|[\s\d.,:;_()])/.test(rest);
	}
	return language !== null || !/^(?:s\b|[A-Z][a-z]|[\s.,:;_(])/.test(rest);
}

/** Languages, each with the starts of its own code that no word would put straight after its name. */
const RUN_TOGETHER = [
	/^(bash|powershell)((?:#|sudo|npm|npx|pip|git|cd|docker|curl|mkdir|brew|export|for|if) \S.*|#!\/.*)$/,
	/^(python|ruby)((?:#|import|from|def|class|async|for|if|require) \S.*|#!\/.*)$/,
	/^(javascript|typescript|jsx|tsx)((?:\/\/|import|class|const|let|var|function|async|export|interface|for|if) \S.*|<[a-zA-Z].*>)$/,
	/^(java|kotlin|swift|rust|go|php|cpp|csharp)((?:\/\/|import|class|const|interface|public|using|package|func|fun|fn|#include) \S.*|(?:let|var|use|for|if) .*[=;{].*|<\?php.*)$/,
	/^(sql)((?:--|SELECT|CREATE|INSERT|UPDATE|WITH) \S.*)$/,
	/^(yaml|dockerfile)((?:#|FROM) \S.*)$/,
	/^(json)([{[]|\/\/ \S.*)$/,
	/^(html|xml)(<[!?a-z].*>)$/,
	/^(css)([.#:*][\w-][^(=]* \{)$/,
];
const AFTER_COLON = /^(bash|python|javascript|typescript|yaml(?=[\w.-]+:))([a-z].*)$/;
/** Words and programs whose names start with a language's. */
const LONGER_NAME =
	/^(?:bash(?:e[ds]|ing|ful|ate|isms?|rc|db|top|comp\w*)|python(?:w|s|ic|ista|net|path|anywhere))\b/;

/** One assistant's selections have no buttons, and the language runs into the code: `bashcd src`. */
export function runTogetherBanner(line: string, isIntroduced: boolean): Banner | null {
	const sure = RUN_TOGETHER.find((pattern) => pattern.test(line));
	if (!sure && (!isIntroduced || LONGER_NAME.test(line))) return null;
	const [, language, rest] = (sure ?? AFTER_COLON).exec(line) ?? [];
	if (!language || !rest || !(sure || looksLikeCode(rest, language))) return null;
	return { language, labels: [], rest };
}

export const CAUTION =
	/^[ \t\u00a0]{0,12}(?:Use code with caution|Verwende Code mit Vorsicht|Utilisez [lc]e code avec précaution|Usa el código con precaución|Use o código com cuidado|Usa il codice con cautela|Используйте код с осторожностью|请谨慎使用代码|コードは注意してご使用ください|코드를 사용할 때는 주의가 필요합니다|Show more lines)[.。]? ?(?:Learn more)?(?:content_copy)? ?$/;

/** Whether a line is what some assistants print under each piece of code. */
export const isCaution = (line: string): boolean => CAUTION.test(line);
