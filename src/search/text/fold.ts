/**
 * Text as search compares it: lower case, without accents, one spelling for each letter.
 * `shape` has a code for each UTF-16 unit of `text`, so that words are found without Unicode classes:
 * `a` letter, `A` capital, `0` digit, `u` a script that runs its words together, `e` emoji,
 * `s` a sign beyond ASCII, `~` more of the same character, `-` a joiner, `.'+#=(` themselves, and a
 * space for anything else.
 */
interface Spelling {
	text: string;
	shape: string;
}

export interface Folded extends Spelling {
	/** For each unit of `text`, where its character starts and ends in the original. */
	starts: number[];
	ends: number[];
}

const LONE_ASCII = "[\\0-\\x7f](?![^\\0-\\x7f])";
const FLAG = "[\\u{1f1e6}-\\u{1f1ff}]{2}";
const JOINED_EMOJI = "\\u200d\\p{Extended_Pictographic}";
/** Marks, invisible signs, skin tones, half-width voicing and the later letters of a Hangul syllable. */
const ATTACHED = "[\\p{M}\\p{Cf}\\u{1f3fb}-\\u{1f3ff}\\uff9e\\uff9f\\u1160-\\u11ff]";

/** One character as a reader sees it. The phone's engine has no `Intl.Segmenter`. */
const CHARACTER = new RegExp(
	`${LONE_ASCII}|(?:${FLAG}|[^])(?:${JOINED_EMOJI}|${ATTACHED}){0,30}`,
	"gu",
);

/** Stands for a space between groups of digits. */
const GROUP_SPACE = "\uf7fe";

/** Letters that do not decompose, and signs that keyboards spell in several ways. */
const RESPELLINGS: Record<string, string> = {
	ss: "ß",
	ae: "æ",
	oe: "œ",
	th: "þ",
	b: "ɓ",
	d: "đðɗɖ",
	e: "əǝɛ",
	h: "ħ",
	i: "ı",
	k: "ƙ",
	l: "ł",
	n: "ŋ",
	o: "øɔ",
	t: "ŧ",
	y: "ƴ",
	σ: "ς",
	// Arabic, Persian and Hebrew letters with a second form.
	"\u0627": "\u0671",
	"\u064a": "\u0649\u06cc",
	"\u0643": "\u06a9",
	"\u0647": "\u0629\u06d5",
	"\u05db": "\u05da",
	"\u05de": "\u05dd",
	"\u05e0": "\u05df",
	"\u05e4": "\u05e3",
	"\u05e6": "\u05e5",
	"'": "’‘ʼʻ′´\u05f3",
	"-": "‐·−\u05be\u05f4",
	",": "\u066c",
	".": "\u066b",
	"/": "⁄",
	"#": "♯",
	" ": GROUP_SPACE,
};
/** The zero of the Arabic, Persian, Indic, Thai, Lao, Tibetan, Burmese and Khmer digits. */
const ZEROS = [
	0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
	0x1040, 0x17e0,
];

/** Each katakana, and the hiragana of the same sound. */
export const KANA = Array.from(
	{ length: 86 },
	(_, index) => [String.fromCharCode(0x30a1 + index), String.fromCharCode(0x3041 + index)] as const,
);

const RESPELT = new Map([
	...KANA,
	...Object.entries(RESPELLINGS).flatMap(([plain, forms]) =>
		[...forms].map((form) => [form, plain] as const),
	),
	...ZEROS.flatMap((zero) =>
		[..."0123456789"].map((digit) => [String.fromCharCode(zero + Number(digit)), digit] as const),
	),
]);

/** Marks that people leave out when typing. Indic and Thai vowels, voicing and the stroke of ≠ stay. */
const OPTIONAL_MARKS =
	/(?=\p{M})(?!\u0338)[^\u0900-\u1aaf\u1b00-\u1dbf\u3099\u309a]|[\u093c\u0640\uf7ff]|\p{Cf}/gu;
/** The phone's older Unicode counts ★ and ☐ as pictographs, and lacks the newest block's emoji. */
const EMOJI =
	/^(?:(?=\p{Emoji})\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}\u{1fa70}-\u{1faff}])/u;
const EMOJI_STYLING = /\ufe0e|\ufe0f|\u200d|[\u{1f3fb}-\u{1f3ff}]/gu;
const INVISIBLE_BREAK = /[\u200b\u200c]/;

const LETTER = /[\p{L}\p{M}\p{N}]/u;
const HANGUL = /[\u1100-\u11ff\uac00-\ud7ff]/;
/** Thai, Lao, Burmese, Khmer, kana, bopomofo and Han. */
const UNSPACED =
	/[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u3007\u3040-\u312f\u31f0-\u31ff\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{3ffff}]/u;
const SIGN = /[\p{S}§¶†‡‰※•]/u;

/** Stands for a line break that may lie inside a word, and folds to nothing. */
const WRAP = "\uf7ff";
const WRAPPED = new RegExp(`\\n(?=${UNSPACED.source})(?<=${UNSPACED.source}\\n)`, "gu");
const SPACE_IN_NUMBER = /(\d\)?)[ \u00a0\u2007\u2009\u202f](?=\(?\d\d)/g;

/**
 * Replaces the white space that may lie inside a word: a script without spaces wraps anywhere, and
 * digits stand in groups. Offsets are kept.
 */
export function bridgeSpaces(text: string): string {
	return text.replace(WRAPPED, WRAP).replace(SPACE_IN_NUMBER, `$1${GROUP_SPACE}`);
}

export function withPlainSpaces(bridged: string): string {
	return bridged.replaceAll(WRAP, " ").replaceAll(GROUP_SPACE, " ");
}

function shapeOf(point: string): string {
	if (point === "_") return "-";
	if ("-.'+#=(".includes(point)) return point;
	if (point >= "0" && point <= "9") return "0";
	if (!LETTER.test(point)) return point > "\x7f" && SIGN.test(point) ? "s" : " ";
	return UNSPACED.test(point) || HANGUL.test(point) ? "u" : "a";
}

function respell(text: string): string {
	return [...text].map((point) => RESPELT.get(point) ?? point).join("");
}

function foldCharacter(character: string): Spelling {
	if (EMOJI.test(character)) {
		const text = character.replace(EMOJI_STYLING, "");
		return { text, shape: "e".padEnd(text.length, "~") };
	}
	// Respelt first too, since decomposing turns the accent that stands in for an apostrophe to a space.
	const bare = respell(character).normalize("NFKD").replace(OPTIONAL_MARKS, "");
	const lower = bare.toLowerCase();
	const text = respell(lower).normalize("NFC");
	let shape = [...text].map((point) => shapeOf(point).padEnd(point.length, "~")).join("");
	if (/^a+$/.test(shape)) shape = (lower === bare ? "a" : "A").padEnd(shape.length, "~");
	// Like a hyphen, a zero-width space may be typed as a space or left out.
	const breaks = INVISIBLE_BREAK.test(character) && /^[aA]/.test(shape);
	return breaks ? { text: `${text}-`, shape: `${shape}-` } : { text, shape };
}

const MAX_REMEMBERED = 20_000;
const remembered = new Map<string, Spelling>();

function spellingOf(character: string): Spelling {
	let spelling = remembered.get(character);
	if (!spelling) {
		if (remembered.size >= MAX_REMEMBERED) remembered.clear();
		spelling = foldCharacter(character);
		remembered.set(character, spelling);
	}
	return spelling;
}

/** ASCII and the common Han characters, each of which folds to one unit whatever stands beside it. */
const SIMPLE = /^[\0-\x7f\u4e00-\u9fff]*$/;
const ASCII_SHAPES = Array.from(
	{ length: 128 },
	(_, code) => foldCharacter(String.fromCharCode(code)).shape,
);

function foldSimple(original: string): Folded {
	const folded: Folded = { text: original.toLowerCase(), shape: "", starts: [], ends: [] };
	for (let at = 0; at < original.length; at++) {
		folded.shape += ASCII_SHAPES[original.charCodeAt(at)] ?? "u";
		folded.starts.push(at);
		folded.ends.push(at + 1);
	}
	return folded;
}

export function fold(original: string): Folded {
	if (SIMPLE.test(original)) return foldSimple(original);
	const folded: Folded = { text: "", shape: "", starts: [], ends: [] };
	let offset = 0;
	for (const character of original.match(CHARACTER) ?? []) {
		const { text, shape } = spellingOf(character);
		folded.text += text;
		folded.shape += shape;
		for (let unit = 0; unit < text.length; unit++) {
			folded.starts.push(offset);
			folded.ends.push(offset + character.length);
		}
		offset += character.length;
	}
	return folded;
}

export function hasWord(text: string): boolean {
	return LETTER.test(text) || [...text].some((point) => EMOJI.test(point));
}
