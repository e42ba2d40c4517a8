import { isPause, type Steps } from "@/src/utils/steps";
import { BEFORE_MARK } from "./raised-numbers";
import {
	ancestorsOf,
	dropClutter,
	findTags,
	firstTags,
	hasClass,
	lineOf,
	names,
	rewrite,
	type Tag,
} from "./tree";

const NOTE_BLOCKS = names("li p div aside dd");
const NOTES_NAME = /(?:foot|end|side|margin)[_-]?note/i;
const SIDE_NOTE_CLASS = /(?:^|\s)(?:side|margin|inline-foot)-?note(?:\s|$)/i;
const MAX_NOTE_LENGTH = 5000;

/** Pairs each footnote's mark with its text while a page is walked in order. */
export class Footnotes {
	/** By the anchor that they link to, or by their number when they are no links. */
	private marks = new Map<string | number, Tag[]>();
	private targets = new Map<Tag[], Tag>();
	private sideNotes: Tag[] = [];
	/** The lists of notes in which each item so far has its marks. */
	private lists = new Map<Tag | null, [marks: Tag[], item: Tag][]>();

	/** Call for every tag, before its children, with the text that it follows on its line. */
	notice(tag: Tag, before: string): void {
		const { id, name, href } = tag.attributes;
		// A note follows its mark. The link back from a note looks alike but points upwards.
		const linked = this.marks.get(id ?? name ?? -1);
		if (linked) this.targets.set(linked, tag);
		else if (tag.name === "ol" || tag.name === "li") this.noticeListed(tag);
		else if (tag.name === "span" && isSideNote(tag)) this.sideNotes.push(tag);
		if (href?.includes("#") && isMark(tag)) this.addMark(href.slice(href.indexOf("#") + 1), tag);
		if (tag.name === "sup" && tag.tagCount === 0 && tag.textLength < 4) {
			const number = Number(lineOf(tag));
			if (number > 0 && BEFORE_MARK.test(before)) this.addMark(number, tag);
		}
	}

	/** Takes the notes out of the page, and gives the note of each mark. */
	*lift(): Steps<Map<Tag, Tag>> {
		const lifted = new Map<Tag, Tag>();
		let count = 0;
		const pair = (marks: Tag[], block: Tag): void => {
			for (const link of findTags(block, isWayBack)) dropClutter(link);
			const note = { ...block };
			dropClutter(block);
			for (const mark of marks) {
				dropClutter(mark);
				rewrite(mark, "#footnote", {}, "");
				lifted.set(mark, note);
			}
		};
		for (const [marks, target] of [...this.targets].concat([...this.lists.values()].flat())) {
			if (isPause(count++)) yield;
			const block = noteAt(target);
			if (block && !marks.some((mark) => ancestorsOf(mark).includes(block))) pair(marks, block);
		}
		for (const note of this.sideNotes) {
			if (isPause(count++)) yield;
			pair([note], note);
		}
		return lifted;
	}

	private addMark(key: string | number, mark: Tag): void {
		const marks = this.marks.get(key) ?? [];
		marks.push(mark);
		this.marks.set(key, marks);
	}

	/** Marks that are no links find their notes by number, in a list that is set aside for notes. */
	private noticeListed(tag: Tag): void {
		if (this.marks.size + this.lists.size === 0) return;
		if (tag.name === "ol") {
			if ([tag, ...ancestorsOf(tag, 2)].some(holdsNotes)) this.lists.set(tag, []);
			return;
		}
		const pairs = this.lists.get(tag.parent);
		if (!pairs) return;
		const number = Number(tag.parent?.attributes.start ?? 1) + pairs.length;
		const marks = this.marks.get(number);
		const isLink = ({ name, textLength }: Tag): boolean =>
			name === "a" && textLength === tag.textLength;
		if (marks && !firstTags(tag).some(isLink)) {
			pairs.push([marks, tag]);
			this.marks.delete(number);
		} else this.lists.delete(tag.parent);
	}
}

function holdsNotes({ name, attributes }: Tag): boolean {
	const { class: classes, id, role } = attributes;
	return name === "aside" || NOTES_NAME.test(`${classes} ${id} ${role}`);
}

const isNoteSized = ({ textLength, tagCount }: Tag): boolean =>
	textLength > 0 && textLength <= MAX_NOTE_LENGTH && tagCount < 500;

/** A note that is written inside its sentence, for a style sheet to move into the margin. */
const isSideNote = (tag: Tag): boolean => hasClass(tag, SIDE_NOTE_CLASS) && isNoteSized(tag);

function isMark(link: Tag): boolean {
	if (link.textLength > 10 || link.tagCount > 5) return false;
	const [first] = link.children;
	return (
		link.parent?.name === "sup" ||
		(typeof first === "object" && first.name === "sup") ||
		/noteref|footnote|\bfn/i.test(`${link.attributes.role} ${link.attributes.class}`) ||
		/^\[\d+\]$/.test(lineOf(link))
	);
}

/** The target is the note itself, or an anchor at its start. */
function noteAt(target: Tag): Tag | undefined {
	if (isSideNote(target)) return target;
	const block = [target, ...ancestorsOf(target, 2)].find(({ name }) => NOTE_BLOCKS.has(name));
	return block && isNoteSized(block) ? block : undefined;
}

function isWayBack(tag: Tag): boolean {
	if (hasClass(tag, /backlink|backref|footnote-back/i)) return true;
	if (tag.name !== "a" || !tag.attributes.href?.includes("#")) return false;
	return /^(?:[↩↑^⤴][\uFE0E\uFE0F]?\d*|\[?\d+[\].]?)$/.test(lineOf(tag));
}
