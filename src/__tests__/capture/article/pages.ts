import { extractArticle } from "@/src/capture/article/extract";

/** A paragraph long enough to be prose, recognisable by its first word. */
export const sentence = (name: string) =>
	`${name} was measured again at dawn, when the harbour was quiet and the tide had turned twice.`;

export const paragraphs = (...names: string[]) =>
	names.map((name) => `<p>${sentence(name)}</p>`).join("");

export const BODY = paragraphs("First", "Second", "Third");
export const BODY_TEXT = ["First", "Second", "Third"].map(sentence).join("\n\n");

export const MENU = `<ul>${["Home", "World", "Sport", "Weather"].map((name) => `<li><a href="/${name}">${name}</a></li>`).join("")}</ul>`;

export function extract(body: string, head = "", url = "https://www.gazette.example/news/tides") {
	return extractArticle(
		`<!doctype html><html><head>${head}</head><body>${body}</body></html>`,
		url,
	);
}
