import { ancestorsOf, erase, findTags, hasClass, lineOf, names, rewrite, type Tag } from "./tree";

const NOTE_BLOCKS = names("li p div aside dd");
const MAX_NOTE_LENGTH = 5000;

/** Pairs each footnote's mark with its text while a page is walked in order. */
export class Footnotes {
	private marks = new Map<string, Tag[]>();
	private targets = new Map<string, Tag>();

	/** Call for every tag, before its children. */
	notice(tag: Tag): void {
		const { id, name, href } = tag.attributes;
		const anchor = id ?? name;
		// A note follows its mark. The link back from a note looks alike but points upwards.
		if (anchor !== undefined && this.marks.has(anchor)) this.targets.set(anchor, tag);
		if (href?.includes("#") && isMark(tag)) {
			const target = href.slice(href.indexOf("#") + 1);
			const marks = this.marks.get(target) ?? [];
			marks.push(tag);
			this.marks.set(target, marks);
		}
	}

	/** Takes the notes out of the page, and gives the note of each mark. */
	lift(): Map<Tag, Tag> {
		const lifted = new Map<Tag, Tag>();
		for (const [anchor, target] of this.targets) {
			const marks = this.marks.get(anchor) ?? [];
			const block = noteAt(target);
			if (!block || marks.some((mark) => ancestorsOf(mark).includes(block))) continue;
			for (const link of findTags(block, isWayBack)) erase(link);
			const note = { ...block };
			erase(block);
			for (const mark of marks) {
				rewrite(mark, "#footnote", {}, "");
				lifted.set(mark, note);
			}
		}
		return lifted;
	}
}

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
	const block = [target, ...ancestorsOf(target, 2)].find(({ name }) => NOTE_BLOCKS.has(name));
	const isNote = block && block.textLength > 0 && block.textLength <= MAX_NOTE_LENGTH;
	return isNote && block.tagCount < 500 ? block : undefined;
}

function isWayBack(tag: Tag): boolean {
	if (hasClass(tag, /backlink|backref|footnote-back/i)) return true;
	if (tag.name !== "a" || !tag.attributes.href?.includes("#")) return false;
	return /^(?:[↩↑^⤴][\uFE0E\uFE0F]?\d*|\[?\d+[\].]?)$/.test(lineOf(tag));
}
