/**
 * A page in outline. `TEXT` stands for a paragraph of the article and `kept` for a word of it;
 * `NOISE` and `junk` stand for a paragraph and a word that are not the article's.
 */
export interface Layout {
	body: string;
	head?: string;
	path?: string;
	language?: keyof typeof SENTENCES;
}

const SENTENCES = {
	en: "was measured again at dawn, when the harbour was quiet and the tide had turned twice. Nobody on the quay had expected the water to stand so high.",
	de: "wurde im Morgengrauen erneut gemessen, als der Hafen still war. Niemand am Kai hatte damit gerechnet, dass das Wasser so hoch stehen würde.",
	es: "se midió de nuevo al amanecer, cuando el puerto estaba en calma. Nadie en el muelle esperaba que el agua llegara tan alto aquella mañana.",
	fr: "a été mesuré de nouveau à l’aube, quand le port était calme. Personne sur le quai ne s’attendait à ce que l’eau monte aussi haut.",
	pl: "zmierzono ponownie o świcie, gdy w porcie panowała cisza. Nikt na nabrzeżu nie spodziewał się, że woda podniesie się tak wysoko.",
	ru: "измерили снова на рассвете, когда в гавани было тихо. Никто на причале не ожидал, что вода поднимется так высоко этим утром.",
	ja: "は港が静まり返った夜明けにもう一度測定された。岸壁にいた誰もが、水位がこれほど高くなるとは思っていなかったという。",
};

export const TITLE = "The tide turns";
export const H1 = `<h1>${TITLE}</h1>`;
export const P = "<p>TEXT</p>";
const NAMES = ["ann", "Bo Ek", "cy_77", "Dee", "eli", "Flo"];

/** Repeats a piece, with a number for each `§` and a person for each `WHO`. */
export const times = (count: number, piece: string) =>
	Array.from({ length: count }, (_, index) =>
		piece.replaceAll("§", `${index + 1}`).replaceAll("WHO", NAMES[index % NAMES.length] ?? ""),
	).join("\n");

export const LINKS = `<ul>${times(6, '<li><a href="/section/§">junk section</a></li>')}</ul>`;

export const linkedData = (data: object) =>
	`<script type="application/ld+json">${JSON.stringify(data)}</script>`;

/** The page, and the words that its article must have, in order. */
export function pageOf({ body, head = "", path = "/2024/tides", language = "en" }: Layout) {
	const words: string[] = [];
	let junk = 0;
	const html =
		`<html><head><title>${TITLE} | Gazette</title>${head}</head><body>${body}</body></html>`
			.replaceAll("TEXT", `kept ${SENTENCES[language]}`)
			.replaceAll("NOISE", `junk ${SENTENCES[language]}`)
			.replace(/\bjunk\b/g, () => `junk${++junk}`)
			.replace(/\bkept\b/g, () => {
				words.push(`kept${words.length + 1}`);
				return `kept${words.length}`;
			});
	return { html, url: `https://gazette.example${path}`, words };
}
