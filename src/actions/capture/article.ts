import { stripTracking } from "@/src/capture/links";
import { readDownload } from "@/src/capture/read-download";
import type { WebPage } from "@/src/device/web-page/contract";
import { hostOf } from "@/src/markdown/addresses";
import { textToMarkdown } from "@/src/markdown/write/escape";
import { addressAsTitle, cleanTitle } from "@/src/stores/entries/labels";
import type { Library } from "@/src/stores/library";
import type { Entry, EntrySummary } from "@/src/types/entry";
import type { Job } from "@/src/types/job";
import { Cancelled, reportFailure } from "@/src/utils/errors";
import { finishBetweenFrames } from "@/src/utils/steps";
import {
	createEntry,
	type EntryChange,
	findByUrl,
	getEntry,
	hashOf,
	reviseEntry,
} from "../entries/entries";
import { downloadPage, FetchFailed } from "./download-page";

export const MAX_TRIES = 3;
const BLOCKED = "The site sent a consent screen, a robot check or a page that needs JavaScript.";

/** The entry for this address, whichever scheme it was saved with and wherever in the page it points. */
export async function findCaptured(library: Library, url: string): Promise<EntrySummary | null> {
	const address = stripTracking(url).replace(/^https?:/i, "");
	// A fragment that starts with / or ! is a page of its own.
	const page = address.replace(/#(?![/!]).*/, "");
	const otherEnding = page.endsWith("/") ? page.slice(0, -1) : `${page}/`;
	for (const form of new Set([address, page, otherEnding])) {
		const found =
			(await findByUrl(library, `https:${form}`)) ?? (await findByUrl(library, `http:${form}`));
		if (found) return found;
	}
	return null;
}

/** Saves the link card before anything is fetched, so that the link is never lost. */
export function saveLink(library: Library, url: string, remark: string | null): Promise<string> {
	const sourceUrl = stripTracking(url).replace(/^https?:/i, (scheme) => scheme.toLowerCase());
	return createEntry(library, {
		kind: "link",
		state: "pending",
		title: addressAsTitle(sourceUrl),
		sourceUrl,
		sourceLabel: hostOf(sourceUrl),
		remark,
	});
}

async function fetchContent(webPage: WebPage, url: string, job: Job): Promise<EntryChange> {
	const { bytes, contentType, url: finalUrl } = await downloadPage(webPage, url, job);
	if (!bytes) return { failureReason: "This link leads to a file, so only the link was kept." };
	const { title, byline, description, markdown, outcome } = await finishBetweenFrames(
		readDownload(bytes, contentType, finalUrl),
		job.signal,
	);
	if (outcome === "article") return { kind: "article", title, byline, bodyMd: markdown };
	return {
		title,
		byline,
		bodyMd: description ? textToMarkdown(description) : markdown,
		failureReason: outcome === "blocked" ? BLOCKED : null,
	};
}

/** Lets `ownWriting` tell later what the page gave. */
async function withHashes(library: Library, content: EntryChange): Promise<EntryChange> {
	const given = [cleanTitle(content.title ?? ""), content.bodyMd ?? ""];
	const hashes = await Promise.all(given.map((text) => hashOf(library, text)));
	return { ...content, textHash: hashes.join(" ") };
}

/** A card's title and text, each null while it is just what the address or the page gave. */
export async function ownWriting(
	library: Library,
	{ title, bodyMd, sourceUrl, textHash }: Entry,
): Promise<{ title: string | null; notes: string | null }> {
	const unlessGiven = async (text: string): Promise<string | null> =>
		!text || textHash?.includes(await hashOf(library, text)) ? null : text;
	return {
		title: title === addressAsTitle(sourceUrl ?? "") ? null : await unlessGiven(title),
		notes: await unlessGiven(bodyMd),
	};
}

/** The owner's own title and text stay. */
function filled(card: Entry, url: string, content: EntryChange): EntryChange {
	return {
		state: "ready",
		failureReason: null,
		...content,
		title: (card.title === addressAsTitle(url) && content.title) || card.title,
		bodyMd: [card.bodyMd, content.bodyMd].filter(Boolean).join("\n\n"),
	};
}

function afterFailure(card: Entry, error: unknown): EntryChange | null {
	if (error instanceof Cancelled) return { failureReason: "You cancelled the fetch." };
	const failureReason = reportFailure(
		error,
		"The page could not be read, so only its link was kept.",
	);
	// What was too large or unreadable would be so again.
	if (!(error instanceof FetchFailed)) return { state: "ready", failureReason };
	const tries = card.tries + 1;
	return { tries, state: tries >= MAX_TRIES ? "failed" : "pending", failureReason };
}

/** Fetches a link card's page and records the outcome on it. Rejects only when that cannot be saved. */
export async function fetchArticle(
	library: Library,
	webPage: WebPage,
	id: string,
	job: Job = {},
): Promise<void> {
	const before = await getEntry(library, id);
	const url = before?.sourceUrl;
	if (!before || !url || before.state === "ready") return;
	if (before.state === "failed") {
		await reviseEntry(library, id, () => ({ state: "pending", tries: 0 }));
	}
	const record = await fetchContent(webPage, url, job)
		.then((content) => withHashes(library, content))
		.then(
			(content) => (card: Entry) => filled(card, url, content),
			(error) => (card: Entry) => afterFailure(card, error),
		);
	await reviseEntry(library, id, (card) =>
		card.state === "pending" && card.bodyMd === before.bodyMd ? record(card) : null,
	);
}
