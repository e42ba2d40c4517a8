import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { basename, dirname, extname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { Platform } from "react-native";

const root = fs.mkdtempSync(join(tmpdir(), "phone-"));
const FOLDERS = ["Documents", "Caches", "tmp", "App Group"];

/** The phone's disk, which is a real temporary folder. */
export const disk = {
	root,
	freeBytes: (64 * 2 ** 30) as number | null,
	/** Every file on it. */
	paths: (): string[] =>
		fs
			.readdirSync(root, { recursive: true, encoding: "utf8" })
			.map((name) => join(root, name))
			.filter((path) => fs.statSync(path).isFile()),
	wipe() {
		fs.rmSync(root, { recursive: true, force: true });
		for (const name of FOLDERS) fs.mkdirSync(join(root, name), { recursive: true });
	},
};
disk.wipe();
if (typeof afterAll === "function" && !expect.getState().currentTestName) {
	afterAll(() => fs.rmSync(root, { recursive: true, force: true }));
}

export const FileMode = { ReadWrite: "rw", ReadOnly: "r", WriteOnly: "w", Truncate: "wt" };

abstract class Item {
	path: string;

	constructor(...parts: (string | Item)[]) {
		const [first, ...names] = parts.map((part) => (typeof part === "string" ? part : part.uri));
		// What another app shares on Android.
		const uri = first.replace("content://other.app", pathToFileURL(join(root, "Other apps")).href);
		this.path = join(fileURLToPath(uri), ...names).replace(/\/$/, "");
	}
	abstract get uri(): string;
	get name() {
		return basename(this.path);
	}
	get parentDirectory() {
		return new Directory(pathToFileURL(dirname(this.path)).href);
	}
	protected get stats() {
		return fs.existsSync(this.path) ? fs.statSync(this.path) : undefined;
	}
	delete() {
		fs.rmSync(this.path, { recursive: true });
	}
}

export class Directory extends Item {
	get uri() {
		return `${pathToFileURL(this.path).href}/`;
	}
	get exists() {
		return this.stats?.isDirectory() ?? false;
	}
	create({ intermediates = false, idempotent = false } = {}) {
		if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
		else if (!idempotent) throw new Error("It already exists");
	}
	list() {
		return fs
			.readdirSync(this.path, { withFileTypes: true })
			.map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
	}
}

export class File extends Item {
	get uri() {
		return pathToFileURL(this.path).href;
	}
	get exists() {
		return this.stats?.isFile() ?? false;
	}
	get size() {
		return this.stats?.size ?? 0;
	}
	get lastModified() {
		return this.stats ? Math.floor(this.stats.mtimeMs) : null;
	}
	get extension() {
		return extname(this.path);
	}
	create({ intermediates = false, overwrite = false } = {}) {
		if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
		fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
	}
	write(content: string | Uint8Array, { encoding = "utf8" as BufferEncoding } = {}) {
		fs.writeFileSync(this.path, content, { encoding });
	}
	text = () => fs.promises.readFile(this.path, "utf8");
	base64 = () => fs.promises.readFile(this.path, "base64");
	bytes = async () => new Uint8Array(await fs.promises.readFile(this.path));

	private async targetFor(destination: Item, overwrite?: boolean) {
		// Asynchronous like the real calls, so that a missing `await` shows.
		await fs.promises.access(this.path);
		const target = destination instanceof File ? destination : new File(destination, this.name);
		if (target.exists && !overwrite) throw new Error("The destination already exists");
		return target.path;
	}
	async copy(destination: Item, options?: { overwrite?: boolean }) {
		const target = await this.targetFor(destination, options?.overwrite);
		// Android copies as many bytes as the source says it has, and a pipe says none.
		fs.writeFileSync(target, this.extension === ".pipe" ? "" : fs.readFileSync(this.path));
	}
	async move(destination: Item, options?: { overwrite?: boolean }) {
		const target = await this.targetFor(destination, options?.overwrite);
		// Both phones delete the target in a step of its own.
		fs.rmSync(target, { force: true });
		await fs.promises.rename(this.path, target);
		this.path = target;
	}

	/** As on iOS, the file must exist, and only truncate mode clears it. */
	open(mode = FileMode.ReadWrite) {
		const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? "r" : "r+");
		if (mode === FileMode.Truncate) fs.ftruncateSync(descriptor);
		return {
			offset: 0,
			get size() {
				return fs.fstatSync(descriptor).size;
			},
			readBytes(length: number) {
				const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.offset)));
				this.offset += fs.readSync(descriptor, bytes, 0, bytes.length, this.offset);
				return bytes;
			},
			writeBytes(bytes: Uint8Array) {
				this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
			},
			close: () => fs.closeSync(descriptor),
		};
	}
}

const folder = (name: string) => new Directory(pathToFileURL(join(root, name)).href);

export const Paths = {
	document: folder("Documents"),
	cache: folder("Caches"),
	get appleSharedContainers(): Record<string, Directory> {
		return Platform.OS === "ios" ? { "group.app.privatelibrary": folder("App Group") } : {};
	},
	get availableDiskSpace() {
		return disk.freeBytes;
	},
};
