// Plain JavaScript, because it runs as a part of the install.
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";

const manifestOf = (folder) => JSON.parse(readFileSync(join(folder, "package.json"), "utf8"));

/** The folders of all that the app depends on, directly or not. */
function installedFolders() {
	const folders = new Set([resolve(".")]);
	for (const folder of folders) {
		const require = createRequire(join(folder, "package.json"));
		for (const name of Object.keys(manifestOf(folder).dependencies ?? {})) {
			const places = require.resolve.paths(`${name}/`).map((modules) => join(modules, name));
			folders.add(places.find(existsSync));
		}
	}
	return [...folders].slice(1);
}

// Most licences share their paragraphs, so each is stored once and referred to by its number.
const paragraphs = new Map();

function noticeOf(folder) {
	return readdirSync(folder, { withFileTypes: true })
		.filter((file) => file.isFile() && /^(licen[cs]e|copying|notice|ofl)/i.test(file.name))
		.flatMap(({ name }) => readFileSync(join(folder, name), "utf8").split(/\n\s*\n/))
		.map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
		.filter(Boolean)
		.map((text) => paragraphs.get(text) ?? paragraphs.set(text, paragraphs.size).size - 1);
}

const byName = new Map();
for (const folder of installedFolders()) {
	const { name, version, license, licenses } = manifestOf(folder);
	const licence = license?.type ?? license ?? licenses?.[0]?.type ?? "See its notice";
	if (!byName.has(name)) byName.set(name, { name, version, licence, notice: noticeOf(folder) });
}
const sortKey = ({ name }) => name.replace("@", "");
const packages = [...byName.values()].sort((a, b) => sortKey(a).localeCompare(sortKey(b), "en"));
writeFileSync(
	"assets/licences.json",
	JSON.stringify({ packages, paragraphs: [...paragraphs.keys()] }),
);
