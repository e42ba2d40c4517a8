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
	Копировать код,Копіювати код,复制代码,複製程式碼,コードをコピーする,コードをコピー,코드 복사,نسخ الكود`;

const OTHER_LABELS = `
	Copy,Copied,Copied!,Edit,Download,Run,Run code,Collapse,Expand,Wrap,Unwrap,Preview,Apply,Insert,
	Always show details,Show more lines,Kopieren,Bearbeiten,Herunterladen,Copier,Modifier,Télécharger,
	Copiar,Editar,Descargar,Baixar,Copia,Modifica,Kopiëren,Bewerken,Kopiuj,Edytuj,Kopiera,Redigera,
	Kopyala,Düzenle,Salin,Копировать,Редактировать,Скачать,Копіювати,Редагувати,复制,编辑,下载,运行,複製,
	編輯,コピーする,コピー,編集する,編集,복사,편집,نسخ,تحرير`;

const longestFirst = (words: string[]): string =>
	[...words]
		.sort((a, b) => b.length - a.length)
		.join("|")
		.replaceAll("+", "\\+");
const labelsIn = (list: string): string[] => list.trim().split(/,\s*/);

const LANGUAGE = new RegExp(`^(?:${longestFirst([...LANGUAGES, ...PLAIN_CAPTIONS])})`, "i");
const LABEL = new RegExp(`^ ?(${longestFirst(labelsIn(`${COPY_CODE_LABELS},${OTHER_LABELS}`))})`);
const COPY_CODE = new Set(labelsIn(COPY_CODE_LABELS));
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

function withLabels(line: string, caption: string | null): Banner {
	const labels: string[] = [];
	let rest = line.slice(caption?.length ?? 0);
	for (let found = LABEL.exec(rest); found && labels.length < MOST_LABELS; ) {
		labels.push(found[0].trim());
		rest = rest.slice(found[0].length);
		found = LABEL.exec(rest);
	}
	const name = caption?.toLowerCase() ?? null;
	return { language: name && PLAIN_CAPTIONS.includes(name) ? "" : name, labels, rest };
}

export function bannerOn(line: string): Banner | null {
	const plain = withLabels(line, null);
	if (plain.labels.length > 0) return plain;
	// Longest first, then shorter: "cssCopy" is css, but "cCopy" must not be lost to a longer name.
	let caption = LANGUAGE.exec(line.slice(0, LONGEST_LANGUAGE))?.[0];
	while (caption) {
		const banner = withLabels(line, caption);
		if (banner.labels.length > 0 || !banner.rest) return banner;
		caption = LANGUAGE.exec(caption.slice(0, -1))?.[0];
	}
	return null;
}

export const saysCopyCode = (labels: string[]): boolean =>
	labels.some((label) => COPY_CODE.has(label));

/** Whether a banner with code behind it is more than a name such as `jsonCopy` or `CopyEditor`. */
export function isGluedBanner({ language, labels, rest }: Banner): boolean {
	if (/^(?:(?:or|er|ing|ed|s)\b|\s*=|[_(])/.test(rest)) return false;
	if (saysCopyCode(labels)) return language !== null || !rest.startsWith(" ");
	if (labels.length > 1) return language !== null || /^Copy,Edit$/.test(labels.join());
	const continuesName = /^(?:[A-Z][a-z]|right|[\s\d.,:;)])/.test(rest);
	return language !== null && /^(?:Cop|Kop|[^ -~])/.test(labels[0] ?? "") && !continuesName;
}

/** The warning that one assistant prints under each piece of code. */
export const CAUTION =
	/^(?:Use code with caution|Verwende Code mit Vorsicht|Utilisez (?:le|ce) code avec précaution|Usa el código con precaución|Use o código com cuidado|请谨慎使用代码|コードは注意してご使用ください)[.。]? ?(?:Learn more)?(?:content_copy)?([A-Za-z+#]{0,12})$/;
