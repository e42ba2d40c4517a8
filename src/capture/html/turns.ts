import { type Role, speakerLabelOn } from "@/src/markdown/speakers";
import { eachInSteps, type Steps } from "@/src/utils/steps";
import { createTag, firstTags, hasClass, lineOf, type Tag } from "./tree";
import { isSpokenOnly } from "./visibility";
import { walk } from "./walk";

/** How chat apps name a question's tag and an answer's, with the assistant that the names give away. */
const MESSAGE_NAMES: [question: RegExp, answer: RegExp, assistant?: string][] = [
	[/ data-message-author-role=user /, / data-message-author-role=assistant /, "ChatGPT"],
	[/font-user-message /, /font-claude-(?:message|response) /, "Claude"],
	[/^user-query /, /^model-response /, "Gemini"],
	[/ data-content=user-message /, / data-content=ai-message /, "Copilot"],
	[/[ =]group\/query /, / id=markdown-content-\d+ /, "Perplexity"],
	[/[ =]ds-message /, /[ =]ds-markdown /, "DeepSeek"],
	[
		/(?:role|author|turn|sender)=(?:user|human) |[ =](?:(?:user|human)-(?:message|turn)|chat-user) /i,
		/(?:role|author|turn|sender)=(?:assistant|model|ai|bot) |[ =](?:(?:assistant|ai|bot)-(?:message|turn)|chat-assistant) /i,
	],
];
const ANY_NAME = /user|human|assistant|model|claude|query|markdown|message|=(?:ai|bot) /i;

interface Turn {
	tag: Tag;
	role: Role;
	assistant?: string | null;
}

function turnAt(tag: Tag): Turn | undefined {
	if (isSpokenOnly(tag)) {
		const label = speakerLabelOn(lineOf(tag));
		return label ? { tag, role: label.role, assistant: label.assistant } : undefined;
	}
	let names = `${tag.name} `;
	for (const name in tag.attributes) {
		if (name !== "style") names += `${name}=${tag.attributes[name]?.slice(0, 500)} `;
	}
	if (!ANY_NAME.test(names)) return undefined;
	for (const [question, answer, assistant] of MESSAGE_NAMES) {
		if (answer.test(names)) return { tag, role: "answer", assistant };
		// One app gives both speakers the same outer tag.
		if (question.test(names) && !firstTags(tag).some((inner) => hasClass(inner, /ds-markdown/))) {
			return { tag, role: "question" };
		}
	}
	return undefined;
}

/** Gives each turn of a selected chat the label that its page leaves to layout or screen readers. */
export function* labelTurns(root: Tag): Steps<void> {
	const turns: Turn[] = [];
	let assistant: string | null | undefined;
	let showsLabels = false;
	yield* walk(root.children, (node) => {
		if (typeof node === "string" || node.name === "pre" || node.textLength === 0) return false;
		const turn = turnAt(node);
		assistant ??= turn?.assistant;
		if (turn && turn.role !== turns.at(-1)?.role) turns.push(turn);
		if (isSpokenOnly(node)) return false;
		if (/^h\d$/.test(node.name) && node.textLength < 30 && node.tagCount < 5) {
			showsLabels ||= speakerLabelOn(lineOf(node))?.style === "said";
		}
		return true;
	});
	if (turns.length < 2 || showsLabels) return;
	yield* eachInSteps(turns, ({ tag, role }) => {
		const speaker = role === "question" ? "You" : (assistant ?? "Assistant");
		const message = { ...tag, name: "div", parent: tag };
		for (const child of message.children) if (typeof child !== "string") child.parent = message;
		const children = [createTag("h2", [`${speaker} said:`]), message];
		Object.assign(tag, { name: "div", attributes: {}, children });
	});
}
