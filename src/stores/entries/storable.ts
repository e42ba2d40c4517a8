/**
 * The same fields, with text that every SQLite binding returns as it was given. Bindings differ on
 * NUL and on half a surrogate pair, which become U+FFFD, and on a leading byte-order mark, which goes.
 */
export function storable<Fields extends object>(fields: Fields): Fields {
	const repaired = Object.entries(fields)
		.filter(([, value]) => typeof value === "string")
		.map(([name, value]) => [name, storableText(value)]);
	return { ...fields, ...Object.fromEntries(repaired) };
}

export function storableText(text: string): string {
	return text
		.replace(/^\ufeff+/, "")
		.replaceAll("\0", "\ufffd")
		.toWellFormed();
}
