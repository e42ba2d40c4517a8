import { extractArticle } from "@/src/capture/article/extract";
import { DISCUSSIONS } from "./layouts/discussions";
import { pageOf, TITLE } from "./layouts/layout";
import { LOOKALIKES, NAMED } from "./layouts/lookalikes";
import { MANUALS } from "./layouts/manuals";
import { PUBLISHING } from "./layouts/publishing";

test.each(Object.entries({ ...PUBLISHING, ...MANUALS, ...DISCUSSIONS, ...LOOKALIKES, ...NAMED }))(
	"%s",
	(_, layout) => {
		const { html, url, words } = pageOf(layout);
		const { title, markdown } = extractArticle(html, url);
		expect(markdown.match(/(?:kept|junk)\d+/g)).toEqual(words);
		expect(title).toBe(TITLE);
	},
);
