/** A value as turbo-stream 2 writes it: one table, whose places are counted from `first`. */
export function tableOf(root: unknown, first = 0): string {
	const table: unknown[] = [];
	const places = new Map<unknown, number>();
	function placeOf(value: unknown): number {
		if (value === null || value === undefined) return value === null ? -5 : -7;
		const known = places.get(value);
		if (known !== undefined) return known;
		const at = table.push(value) - 1;
		places.set(value, first + at);
		if (value instanceof Promise) table[at] = ["P", first + at];
		else if (Array.isArray(value)) table[at] = value.map(placeOf);
		else if (typeof value === "object") {
			table[at] = Object.fromEntries(
				Object.entries(value).map(([name, inner]) => [`_${placeOf(name)}`, placeOf(inner)]),
			);
		}
		return first + at;
	}
	placeOf(root);
	return `${JSON.stringify(table)}\n`;
}

/** The app's empty shell, with a script for each chunk of its data. */
export function streamedPage(...chunks: string[]): string {
	const scripts = chunks.map(
		(chunk) =>
			`<script nonce="n">window.__reactRouterContext.streamController.enqueue(${JSON.stringify(chunk).replaceAll("<", "\\u003c")});</script>`,
	);
	return `<title>ChatGPT - Knots</title><button>Log in</button><main></main>${scripts.join("")}`;
}

export function said(role: string, part: unknown, more: object = {}): object {
	return {
		author: { role },
		recipient: "all",
		content: { content_type: "text", parts: [part] },
		...more,
	};
}

/** A chat in which each message follows the one before it. */
export function chatOf(messages: object[]) {
	const nodes = [undefined, ...messages].map((message, at) => ({
		id: `n${at}`,
		message,
		parent: at === 0 ? undefined : `n${at - 1}`,
	}));
	return {
		title: "Knots",
		mapping: Object.fromEntries(nodes.map((node) => [node.id, node])),
		current_node: `n${messages.length}`,
		linear_conversation: nodes,
	};
}

export function shareData(data: unknown): object {
	const route = { serverResponse: { type: "data", data } };
	return { loaderData: { root: { dd: null }, "routes/share.$shareId.($action)": route } };
}

export function sharePage(data: unknown): string {
	return streamedPage(tableOf(shareData(data)));
}
