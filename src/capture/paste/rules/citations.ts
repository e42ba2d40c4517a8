import { wouldFuse } from "../../guard";
import { eachMatch, type Rule, replaceAnywhere, replaceInProse } from "../rule";

/** Markers that mean nothing outside the chat that made them. Some arrive with brackets escaped. */
const DEAD_MARKERS = [
	/\ue200[^\ue200\ue201\n]{0,2000}\ue201/,
	/\ue200(?:file)?cite(?:\ue202turn\w{1,20}){1,40}/,
	/(?:(?:file)?cite ?|\bi(?=turn))(?:turn\d{1,3}[a-z]{1,12}\d{1,4}(?:L\d+-L\d+)?){1,40}/,
	/(?:&#8203;)?:?contentReference\\?\[oaicite:\d{1,4}\\?\]\{index=\d{1,4}\}/,
	/【[^【】†\n]{1,60}†[^【】\n]{0,200}】(?!\()/,
	/【(?:turn\d{1,3}[a-z]{1,12}\d{1,4}|oaicite:\d{1,4})】/,
	/\\?\[cite\\?_(?:start|end)\\?\]/,
	/\\?\[(?:oai)?cite:[ \u00a0]?\d{1,4}(?:[, \u00a0–-]{1,3}\d{1,4}){0,60}\\?\](?!\()/,
	// With a space or a longer number, as in [reference: 48213], it is somebody's data.
	/\\?\[(?:citation|reference|web|post|attached_file):1?\d{1,2}(?:[, –-]{1,3}\d{1,3}){0,60}\\?\](?!\()/,
	/\[\^\d{1,3}\^\](?![([])/,
	/<grok[:-](?:render|card)\b[^<>]{0,500}>(?:\s{0,20}<argument\b[^<>]{0,200}>[^<>]{0,200}<\/argument>){0,9}\s{0,20}<\/grok[:-](?:render|card)>/,
	/<grok[:-](?:render|card)\b[^<>]{0,500}\/>/,
	/<span style="display: ?none">(?:\[\^[\w_]{1,12}\]){1,200}<\/span>/,
];
const MARKER = new RegExp(DEAD_MARKERS.map(({ source }) => source).join("|"), "g");
const MARKER_RUN = new RegExp(` ?(?:${MARKER.source})(?: ?(?:${MARKER.source})){0,40}`, "g");
const SIGNS = "\ue200 【 cit iturn [^ [web: [post: [reference: [attached_ <grok".split(" ");
/** A marker that a sentence shows as an example. */
const IS_MENTIONED = /(?:s like|such as|e\.g\.,?) $| ["“'].$/;
const SOURCE_LINE = /^(?:[-*] )?(\[[^[\]\n]{1,40}\]|【[^【】\n]{1,260}】)(?::| https?:)/gm;

/** Markers that wrap a name or a link, which is part of the sentence. */
const NAMED =
	/\ue200(?:\w{0,20}entity|product)\ue202\["[^"\n]{0,200}", ?"((?:[^"\\\n]|\\.){1,300})"[^\ue200\ue201\n]{0,2000}\ue201|\bentity\["\w{1,40}", ?"([^"\n]{1,300})", ?[^[\]\n]{1,300}\]|\ue200(?:url|link|video)\ue202([^\ue200-\ue202\n]{1,300})\ue202([^\ue200\ue201\n]{0,2000})\ue201/g;

export const wrappedNames: Rule = {
	summary: ["repaired", "name"],
	clutter: /^[^"]*\["[^"]*", ?"|(?<!\\)"[,\]].*|^\ue200\w+\ue202|\ue202(?!http)[^\ue202]*\ue201/,
	find: (page) =>
		replaceInProse(page, NAMED, ([, name, bare, label = "", target = ""]) => {
			if (/^https?:\/\/\S+$/.test(target)) return `[${label}](${target})`;
			return (name ?? bare ?? label).replaceAll('\\"', '"');
		}),
};

const CITED =
	/<(?:antml:)?cite index="[^"<>]{0,200}">([^<]{0,2000})<\/(?:antml:)?cite>|(\[)(?:oai_citation:\d{1,4}‡|_\{{3}CITATION\{{3}_\d{1,4}\{)|[\ue203\ue204\ue206]/g;

/** Markers around words that stay: a cited phrase, or the label of a link to a source. */
export const citedWords: Rule = {
	summary: ["removed", "citation mark"],
	clutter: /<[^<>]*>|oai_citation:\d+|CITATION\W+_\d+/,
	find: (page) => replaceInProse(page, CITED, ([, words, bracket]) => words ?? bracket ?? ""),
};

/** What stands in for removed markers, so that words neither touch nor drift from a full stop. */
function gapFor(text: string, { 0: run, index }: RegExpExecArray): string {
	const before = text.charAt(index - 1);
	const after = text.slice(index + run.length, index + run.length + 4);
	const opensText = /start(?:_span\)|\\?\])$/.test(run);
	const startsWord = opensText ? /^[^\s.,;:!?]/ : /^[*_]{0,3}[^\s.,;:!?)\]|*_"”。，、；：！？）]/;
	if (!startsWord.test(after)) return "";
	const hadSpace = run.replace(MARKER, "").includes(" ");
	const partsSentences = /[.,;:!?]/.test(before) && (opensText || after[0] !== "*");
	return hadSpace || partsSentences || wouldFuse(before, after) ? " " : "";
}

export const deadCitations: Rule = {
	summary: ["removed", "citation mark"],
	clutter: MARKER,
	*find(page) {
		const { text } = page;
		if (!SIGNS.some((sign) => text.includes(sign))) return [];
		const sources = new Set<string | undefined>();
		yield* eachMatch(text, SOURCE_LINE, ([, marker]) => sources.add(marker));
		return yield* replaceInProse(page, MARKER_RUN, (match) => {
			const { 0: run, index } = match;
			const isLive = sources.size > 0 && run.match(MARKER)?.some((marker) => sources.has(marker));
			const isMentioned = IS_MENTIONED.test(text.slice(Math.max(0, index - 9), index + 1));
			return isLive || isMentioned ? run : gapFor(text, match);
		});
	},
};

const SPAN = /\[span_\d{1,4}\]\((?:start|end)_span\)/;
const SPAN_RUN = new RegExp(`(?:${SPAN.source}){1,40}`, "g");

/** One assistant scatters these through its code too. Between backticks, one is being shown. */
export const spanMarkers: Rule = {
	summary: ["removed", "citation mark"],
	clutter: SPAN,
	*find(page) {
		const { text } = page;
		if (!text.includes("[span_")) return [];
		const inProse = yield* replaceInProse(page, SPAN_RUN, (match) => gapFor(text, match));
		if (inProse.length > 0) return inProse;
		return yield* replaceAnywhere(page, SPAN_RUN, ({ 0: run, index }) =>
			/^([`"'])\1$/.test(text.charAt(index - 1) + text.charAt(index + run.length)) ? run : "",
		);
	},
};

/** The logo above an exported answer, and the marks around it. */
const ORNAMENT =
	/^(?:<img src="[^"\n]{0,200}pplx-full-logo[^<>\n]{0,200}>|<div [^<>\n]{0,40}>⁂<\/div>|<\|(?:begin|end)_of_solution\|>)(?:\n+|$)/gm;

export const ornaments: Rule = {
	summary: ["removed", "ornament"],
	clutter: /<[^<>]*>(?:⁂<\/div>)?/,
	find: (page) => replaceInProse(page, ORNAMENT, () => ""),
};
