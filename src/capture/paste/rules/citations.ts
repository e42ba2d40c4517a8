import type { Steps } from "@/src/utils/steps";
import { replaceInProse } from "../prose";

/** Markers that mean nothing outside the chat that made them. Some arrive with brackets escaped. */
const DEAD_MARKERS = [
	/\ue200[^\ue200\ue201\n]{0,2000}\ue201/,
	/\ue200(?:file)?cite(?:\ue202turn\w{1,20}){1,40}/,
	/(?:(?:file)?cite ?|\bi(?=turn))(?:turn\d{1,3}[a-z]{1,12}\d{1,4}(?:L\d+-L\d+)?){1,40}/,
	/(?:&#8203;)?:?contentReference\\?\[oaicite:\d{1,4}\\?\]\{index=\d{1,4}\}/,
	/【[^【】†\n]{1,60}†[^【】\n]{0,200}】(?!\()/,
	/【(?:turn\d{1,3}[a-z]{1,12}\d{1,4}|oaicite:\d{1,4})】/,
	/\\?\[cite\\?_(?:start|end)\\?\]/,
	/\\?\[(?:cite|citation|oaicite|reference|web|post|attached_file|source_id): ?\d[\d, –-]{0,200}\\?\](?!\()/,
	/\[span_\d{1,4}\]\((?:start|end)_span\)/,
	/\[\^\d{1,3}\^\](?![([])/,
	/<grok[:-](?:render|card)\b[^<>]{0,500}>(?:\s{0,20}<argument\b[^<>]{0,200}>[^<>]{0,200}<\/argument>){0,9}\s{0,20}<\/grok[:-](?:render|card)>/,
	/<grok[:-](?:render|card)\b[^<>]{0,500}\/>/,
	/<span style="display: ?none">(?:\[\^[\w_]{1,12}\]){1,200}<\/span>/,
];
const MARKER = new RegExp(DEAD_MARKERS.map(({ source }) => source).join("|"), "g");
const MARKER_RUN = new RegExp(` ?(?:${MARKER.source})(?: ?(?:${MARKER.source})){0,40}`, "g");
const QUICK_SIGN =
	/[\ue200【]|cite|iturn|citation:|\[(?:\^|span_|web:|post:|reference:|attached_|source_id)|<grok|<span s/;
const SOURCE_LINE = /^(?:[-*] )?(\[[^[\]\n]{1,40}\]|【[^【】\n]{1,260}】)(?::| https?:)/gm;

/** Markers that wrap a name or a link, which is part of the sentence. */
const NAMED =
	/\ue200(?:\w{0,20}entity|product)\ue202\["[^"\n]{0,200}", ?"((?:[^"\\\n]|\\.){1,300})"[^\ue200\ue201\n]{0,2000}\ue201|\bentity\["\w{1,40}", ?"([^"\n]{1,300})", ?[^[\]\n]{1,300}\]/g;
const LINKED =
	/\ue200(?:url|link|video)\ue202([^\ue200-\ue202\n]{1,300})\ue202([^\ue200\ue201\n]{0,2000})\ue201/g;
const CITED = /<(?:antml:)?cite index="[^"<>]{0,200}">([^<]{0,2000})<\/(?:antml:)?cite>/g;
const LINK_LABEL =
	/\[(?:oai_citation:\d{1,4}‡|_\{{3}CITATION\{{3}_\d{1,4}\{)|[\ue203\ue204\ue206]/g;

export function* unwrapNames(text: string): Steps<string> {
	const named = yield* replaceInProse(text, NAMED, ([, name, bare = ""]) =>
		(name ?? bare).replaceAll('\\"', '"'),
	);
	const linked = yield* replaceInProse(named, LINKED, ([, label = "", target = ""]) =>
		/^https?:\/\/\S+$/.test(target) ? `[${label}](${target})` : label,
	);
	const cited = yield* replaceInProse(linked, CITED, ([, words = ""]) => words);
	return yield* replaceInProse(cited, LINK_LABEL, ([found]) => (found[0] === "[" ? "[" : ""));
}

/** What stands in for removed markers, so that words neither touch nor drift from a full stop. */
function gapFor(run: string, before: string, after: string): string {
	const opensText = /start(?:_span\)|\\?\])$/.test(run);
	const startsWord = opensText ? /^[^\s.,;:!?]/ : /^[*_]{0,3}[^\s.,;:!?)\]|*_"”。，、；：！？）]/;
	if (!startsWord.test(after)) return "";
	const hadSpace = run.replace(MARKER, "") !== "";
	const partsSentences = /[.,;:!?]/.test(before) && (opensText || after[0] !== "*");
	return hadSpace || partsSentences ? " " : "";
}

export function* dropDeadCitations(text: string): Steps<string> {
	if (!QUICK_SIGN.test(text)) return text;
	const sources = new Set([...text.matchAll(SOURCE_LINE)].map((line) => line[1]));
	return yield* replaceInProse(text, MARKER_RUN, ({ 0: run, index }) => {
		if (sources.size > 0 && run.match(MARKER)?.some((marker) => sources.has(marker))) return run;
		const end = index + run.length;
		return gapFor(run, text.charAt(index - 1), text.slice(end, end + 4));
	});
}

/** The logo above an exported answer, and the mark between it and its sources. */
const ORNAMENT =
	/^(?:<img src="[^"\n]{0,200}pplx-full-logo[^<>\n]{0,200}>|<div [^<>\n]{0,40}>⁂<\/div>)(?:\n+|$)/gm;

export function dropOrnaments(text: string): Steps<string> {
	return replaceInProse(text, ORNAMENT, () => "");
}
