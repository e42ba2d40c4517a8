import { keyOf } from "@/src/capture/article/headline";
import { stripTracking } from "@/src/capture/links";
import { type Capture, readDownload } from "@/src/capture/read-download";
import type { WebPage } from "@/src/device/web-page/contract";
import { hostOf } from "@/src/markdown/addresses";
import { plainText } from "@/src/markdown/reading";
import { textToMarkdown } from "@/src/markdown/write/escape";
import type { Library } from "@/src/stores/library";
import type { Entry, EntrySummary } from "@/src/types/entry";
import type { Job } from "@/src/types/job";
import { Cancelled, OwnerError, reportFailure } from "@/src/utils/errors";
import { finishBetweenFrames } from "@/src/utils/steps";
import {
	createEntry,
	type EntryChange,
	findByUrl,
	getEntry,
	reviseEntry,
} from "../entries/entries";
import { addressAsTitle, filledWith, hashOfGiven, ownWriting } from "./card";
import { downloadPage, FetchFailed } from "./download-page";

export const MAX_TRIES = 3;

/** Why a page that arrived leaves a link card. */
const REASONS = {
	short: "This page has too little text for an article, so it is kept as a link.",
	part: "Only a part of this article was saved. The site keeps the rest for subscribers.",
	signIn:
		"The site asks you to sign in or subscribe. Open the link, copy its text and paste it here.",
	consent: "The site sent a consent screen. Open the link, copy its text and paste it here.",
	robot: "The site sent a robot check. Try later, or open the link and copy its text.",
	script:
		"The page came empty, or it needs JavaScript. Try later, or open the link and copy its text.",
	outage: "The site is busy or down for maintenance. Try again later.",
	unreadChat: "This chat cannot be read from its link. Open it, copy its text and paste it here.",
};

/** The entry for this address, whichever scheme it was saved with and wherever in the page it points. */
export async function findCaptured(library: Library, url: string): Promise<EntrySummary | null> {
	// A fragment that starts with / or ! is a page of its own.
	const page = stripTracking(url).replace(/^https?:|#(?![/!]).*/gi, "");
	const otherEnding = page.endsWith("/") ? page.slice(0, -1) : `${page}/`;
	for (const form of [page, otherEnding]) {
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

async function fetchContent(webPage: WebPage, url: string, job: Job): Promise<Capture> {
	const { bytes, contentType, url: finalUrl } = await downloadPage(webPage, url, job);
	return finishBetweenFrames(readDownload(bytes, contentType, finalUrl), job.signal);
}

/** What little the page said, and its description where that adds something. */
function cardText({ markdown, description, outcome }: Capture): string {
	if (!description || outcome === "part") return markdown;
	const [said, described] = [keyOf(plainText(markdown)), keyOf(description)];
	if (said.includes(described)) return markdown;
	return `${described.includes(said) ? "" : `${markdown}\n\n`}${textToMarkdown(description)}`;
}

async function afterFetch(library: Library, card: Entry, page: Capture): Promise<EntryChange> {
	const { outcome, original } = page;
	const own = await ownWriting(library, card);
	const labels = { title: own.title ?? (page.title || card.title), byline: page.byline };
	if (outcome === "article" || outcome === "chat") {
		return {
			...filledWith(own.notes, page.markdown, original),
			...labels,
			kind: outcome === "chat" ? "answer" : "article",
			sourceLabel: page.assistant ?? card.sourceLabel,
		};
	}
	const failureReason = REASONS[outcome];
	// A wall never takes the place of words that an earlier fetch brought.
	if (!page.markdown && card.bodyMd !== own.notes) throw new OwnerError(failureReason);
	const text = cardText(page);
	const textHash = await hashOfGiven(library, own.title ? "" : labels.title, text);
	return { ...filledWith(own.notes, text, original), ...labels, textHash, failureReason };
}

function afterFailure(card: Entry, error: unknown): EntryChange {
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

/**
 * Fetches a link card's page and records the outcome on it. A card that holds what an earlier fetch
 * brought stays as it is when this one fails, and the failure is thrown.
 */
export async function fetchArticle(
	library: Library,
	webPage: WebPage,
	id: string,
	job: Job = {},
): Promise<void> {
	const before = await getEntry(library, id);
	const url = before?.sourceUrl;
	if (!url || before.kind !== "link") return;
	if (before.state === "failed") {
		await reviseEntry(library, id, () => ({ state: "pending", tries: 0 }));
	}
	const record = await fetchContent(webPage, url, job).then(
		(page) => (card: Entry) => afterFetch(library, card, page),
		(error) => (card: Entry) => {
			if (card.state !== "ready") return afterFailure(card, error);
			if (error instanceof Cancelled) return null;
			throw error;
		},
	);
	// Text that was pasted in the meantime has made it an article or an answer.
	await reviseEntry(library, id, (card) => (card.kind === "link" ? record(card) : null));
}
