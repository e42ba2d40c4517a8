/** Files that browser libraries load at run time: from `node_modules`, to `/vendor`. */
export const VENDOR_FILES: [from: string, to: string][] = [
	["@evolu/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js", "sqlite/sqlite3.js"],
	["@evolu/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm", "sqlite/sqlite3.wasm"],
];
