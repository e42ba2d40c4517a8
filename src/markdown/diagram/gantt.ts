import { Element, isTag, Text } from "domhandler";
import { DomUtils } from "htmlparser2";
import { oneLine } from "@/src/utils/text";
import { classesOf } from "../drawing/read-svg";
import { textWidth } from "./crowding";

// Mermaid sets names beside the bars, which takes a desktop's width. Its bars keep their places in
// time here, and each name goes on a line of its own above them.

const MARGIN = 10;
const BAR_HEIGHT = 14;
const FONT_SIZE = 13;
const TITLE_SIZE = 15;
const DATE_SIZE = 12;
const LEADING = 1.3;
const GAP = 6;
/** Shows on either page, and leaves the names over it readable. */
const FAINT = "rgba(128,128,128,0.25)";
/** A taller chart repeats its dates at the bottom. */
const SCREENFUL = 400;
const WORD = /[^\s\u2E80-\uD7AF]+\s*|\S\s*/g;

export const GANTT_CONFIG = { leftPadding: MARGIN, rightPadding: MARGIN, barHeight: BAR_HEIGHT };

interface Task {
	bar: Element;
	name: string;
	/** The name of the section that it starts, if it does. */
	section: string;
}

const numberOf = (element: Element, name: string): number => Number(element.attribs[name] ?? 0);
const isMarker = (bar: Element): boolean => classesOf(bar).includes("vert");
/** Sections take four styles in turn, and nothing else ties a bar to its section. */
const styleOf = (element?: Element): string | undefined =>
	/\d/.exec(element?.attribs.class ?? "")?.[0];

function partsOf(svg: Element, className: RegExp): Element[] {
	return DomUtils.findAll(
		(part) => classesOf(part).some((name) => className.test(name)),
		svg.children,
	);
}

function wordsOf(text?: Element): string {
	const runs = text?.children.map(
		(run) => (isTag(run) && run.attribs.x ? " " : "") + DomUtils.textContent(run),
	);
	return oneLine(runs?.join("") ?? "");
}

function tasksOf(svg: Element): Task[] {
	const names = partsOf(svg, /^taskText/);
	const named = partsOf(svg, /^task$/).map((bar) => {
		const at = names.findIndex(({ attribs }) => attribs["data-id"] === bar.attribs["data-id"]);
		return { bar, name: at < 0 ? "" : wordsOf(names.splice(at, 1)[0]), section: "" };
	});
	const rows = named
		.filter(({ bar }) => !isMarker(bar))
		.sort((a, b) => numberOf(a.bar, "y") - numberOf(b.bar, "y"));
	const titles = partsOf(svg, /^sectionTitle\d/);
	let reached = 0;
	for (const [at, task] of rows.entries()) {
		const style = styleOf(task.bar);
		if (style === styleOf(rows[at - 1]?.bar)) continue;
		if (style === styleOf(titles[reached])) reached++;
		task.section = wordsOf(titles.slice(0, reached).findLast((title) => styleOf(title) === style));
	}
	return [...rows, ...named.filter(({ bar }) => isMarker(bar))];
}

function wrapped(words: string, size: number, room: number): string[] {
	const lines: string[] = [];
	for (const word of words.match(WORD) ?? []) {
		const fits = lines.length > 0 && textWidth(lines.at(-1) + word.trimEnd(), size) <= room;
		lines.push(fits ? lines.pop() + word : word);
	}
	return lines.map((line) => line.trimEnd());
}

/** As many dates as there is room for. One that several ticks share stands at the first of them. */
function datesOf(svg: Element, width: number): { words: string; x: number; tick: number }[] {
	const labels = DomUtils.getElementsByTagName("text", partsOf(svg, /^grid$/).slice(0, 1));
	let free = 0;
	return labels.flatMap((label, at) => {
		const [words, tick] = [wordsOf(label), numberOf(label, "x")];
		const half = textWidth(words, DATE_SIZE) / 2;
		const x = Math.max(half, Math.min(tick, width - half));
		if (x - half < free || words === wordsOf(labels[at - 1])) return [];
		free = x + half;
		return { words, x, tick };
	});
}

function shape(name: string, attributes: Record<string, string | number>, words = ""): Element {
	const written = Object.entries(attributes).map(([key, value]) => [key, String(value)]);
	return new Element(name, Object.fromEntries(written), words ? [new Text(words)] : []);
}

/** A Gantt chart whose labels keep their size at any width. Other diagrams come back as they are. */
export function stackedIfGantt(svg: Element, width: number, ink: string): Element {
	if (svg.attribs["aria-roledescription"] !== "gantt") return svg;
	const room = width - 2 * MARGIN;
	const front: Element[] = [];
	let y = 0;
	let right = width;

	/** Starts where `bar` does, or ends where it does, or failing both starts at the margin. */
	function write(words: string, size: number, bar?: Element): void {
		const lines = wrapped(words, size, room);
		const needed = Math.max(0, ...lines.map((line) => textWidth(line, size)));
		const start = bar ? Math.max(MARGIN, numberOf(bar, "x")) : MARGIN;
		const end = bar ? numberOf(bar, "x") + numberOf(bar, "width") : MARGIN;
		const clearance = bar && isMarker(bar) ? GAP : 0;
		const fitsAfter = start + clearance + needed <= width;
		const place =
			!fitsAfter && end - clearance >= needed
				? { x: end - clearance, "text-anchor": "end" }
				: { x: fitsAfter ? start + clearance : MARGIN, "text-anchor": "start" };
		right = Math.max(right, MARGIN + needed);
		for (const line of lines) {
			y += size * LEADING;
			front.push(
				shape(
					"text",
					{ ...place, y, "font-size": size, "font-weight": bar ? "normal" : "bold" },
					line,
				),
			);
		}
	}

	const dates = datesOf(svg, width);
	function writeDates(): void {
		y += DATE_SIZE * LEADING + GAP;
		for (const { words, x } of dates)
			front.push(shape("text", { x, y, "font-size": DATE_SIZE, "text-anchor": "middle" }, words));
		y += GAP;
	}

	write(wordsOf(partsOf(svg, /^titleText$/)[0]), TITLE_SIZE);
	writeDates();
	const top = y;
	for (const { bar, name, section } of tasksOf(svg)) {
		if (section) y += GAP;
		write(section, FONT_SIZE);
		write(name, FONT_SIZE, bar);
		y += GAP;
		if (isMarker(bar)) continue;
		const transform =
			`translate(0,${y - numberOf(bar, "y")}) ${bar.attribs.transform ?? ""}`.trim();
		front.push(shape("rect", { ...bar.attribs, transform, "stroke-width": 1 }));
		y += BAR_HEIGHT + GAP / 2;
	}
	const span = { y: top, height: y - top };
	const upright = (x: number, fill: string, thickness = 1): Element =>
		shape("rect", { ...span, x, width: thickness, fill });
	const behind = [
		...partsOf(svg, /^exclude-range$/).map((days) =>
			upright(numberOf(days, "x"), FAINT, numberOf(days, "width")),
		),
		...dates.map(({ tick }) => upright(tick, FAINT)),
		...partsOf(svg, /^(?:vert|today)$/).flatMap(({ attribs: { x1, x = x1, stroke } }) =>
			stroke && Math.abs(Number(x) - width / 2) <= room / 2 ? upright(Number(x), stroke) : [],
		),
	];
	if (y > SCREENFUL) writeDates();
	return new Element("svg", { viewBox: `0 0 ${right} ${y + GAP}`, fill: ink }, [
		...behind,
		...front,
	]);
}
