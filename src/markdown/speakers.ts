export type Role = "question" | "answer";

/** The words at the start of a line that say who speaks. */
export interface SpeakerLabel {
	role: Role;
	/** The assistant that it names. */
	assistant: string | null;
	/** "You said:", "## User", "**User:**" or "User:". One chat keeps to one style. */
	style: "said" | "heading" | "bold" | "plain";
	/** The same for all of one speaker's labels in one chat. */
	key: string;
	length: number;
}

/** Each assistant, with how labels spell it and where its chats are. */
const ASSISTANTS: [name: string, spelling: string, address?: string][] = [
	["ChatGPT", "chat ?gpt|gpt", "chatgpt.com/|chat.openai.com/"],
	["Claude", "claude", "claude.ai/"],
	["Gemini", "(?:google )?gemini", "gemini.google.com/|g.co/gemini/"],
	["Copilot", "(?:github |microsoft )?copilot", "copilot.microsoft.com/|github.com/copilot/"],
	["Perplexity", "perplexity", "perplexity.ai/"],
	["Grok", "grok", "grok.com/|x.com/i/grok"],
	["DeepSeek", "deepseek", "chat.deepseek.com/"],
	["Le Chat", "le chat|mistral", "chat.mistral.ai/"],
	["Meta AI", "meta ai", "meta.ai/"],
	["Qwen", "qwen", "chat.qwen.ai/"],
	["Kimi", "kimi", "kimi.com/"],
	["Doubao", "doubao|豆包", "doubao.com/"],
	["Poe", "poe", "poe.com/"],
	["Bard", "(?:google )?bard"],
	["Bing", "bing(?: chat| ai)?"],
	["Llama", "llama"],
	["Cursor", "cursor"],
];

const OWNER =
	"you|user|human|me|prompt|ich|du|sie|benutzer|nutzer|vous|moi|utilisateur|yo|eu|io|t[uú]|usu[aá]rio|você|utente|jij|je|gebruiker|ty|użytkownik|siz|kullanıcı|anda|bạn|я|вы|ви|пользователь|أنت|المستخدم|आपने|あなた|ユーザー|[你您我]|用[户戶]|使用者|나|사용자";
/** Languages that say "you said" in one word. */
const OWNER_SAID = "dijiste|has dicho|hai detto|disseste|powiedział[ea]ś|قلت|אמרת";
const UNNAMED =
	"(?:ai )?assistant|ai|response|model|chatbot|bot|ass?istente?|asystent|asistan|ki|ia|ассистент|المساعد|アシスタント|助手|어시스턴트";
const SAID =
	"said|asked|responded|replied|response|answer|sagte|ha(?:s)?t gesagt|a(?:vez)? dit|dijo|dijiste|ha dicho|disse|ha detto|zei|sa(?:de|gde)?|powiedział|dedi(?:niz)?(?: ki)?|bilang|berkata|đã nói|сказа(?:ли|л|в)|قال|אמר|(?:ने )?कहा|の発言|の回答|[说說]|의 말";
const MODEL = String.raw`(?:[ -](?:[vro]?\d[\w.]*|opus|sonnet|haiku|pro|plus|flash|mini|turbo|code)){0,3}`;
const NAMED = ASSISTANTS.map(([, spelling]) => spelling).join("|");
const EMOJI = String.raw`(?:[\u200d\u2600-\u27bf\ud800-\udfff\ufe0f]{1,12}\s?)?`;
/** A time or a model's name, in brackets or after a dash. */
const DETAIL = String.raw`(?:\s?[([][^)\]]{1,50}[)\]]|\s[-–—·]\s\d[\d\s:./,apmtz-]{2,30}(?<![:\s]))?`;
/** A turn's number or time, or the bracket of "[User]". */
const LEAD = String.raw`(?:(?<=# )\d{1,4}\.\s|\[\d[\d\s:./,apm-]{3,30}\]\s|\[(?=[\w .-]{2,30}\](?!\(|: \S*[/#])))?`;
const LABEL = new RegExp(
	String.raw`^\ufeff?(#{1,6}\s+)?${LEAD}${EMOJI}(?:_?(\*\*|__))?${EMOJI}` +
		String.raw`(?:(${OWNER_SAID})|(${OWNER})|(قال )?(?:o )?(?:(${NAMED})${MODEL}|(${UNNAMED})))(\s?(?:${SAID}))?`.replaceAll(
			" ",
			"\\s",
		) +
		String.raw`\]?\2?${DETAIL}\2?(?:\s?[:：]\2?\s*|_?\s*$)`,
	"i",
);

const SPELLINGS = ASSISTANTS.map(([name, spelling]) => ({
	name,
	pattern: new RegExp(spelling.replaceAll(" ", "\\s"), "i"),
}));

export function speakerLabelOn(line: string): SpeakerLabel | null {
	const found = LABEL.exec(line);
	if (!found) return null;
	const [label, heading, bold, ownerSaid, owner, saidBefore, named, unnamed, said] = found;
	const isReported = ownerSaid || saidBefore || said;
	const markup = heading ? "heading" : bold ? "bold" : "plain";
	const assistant = SPELLINGS.find(({ pattern }) => pattern.test(named ?? ""))?.name ?? null;
	return {
		role: ownerSaid || owner ? "question" : "answer",
		assistant,
		style: isReported ? "said" : markup,
		key: `${isReported ? "said" : (heading?.trim() ?? markup)} ${ownerSaid ?? owner ?? unnamed ?? assistant}`.toLowerCase(),
		length: label.length,
	};
}

/** The assistant whose site an address belongs to. */
export function assistantAt(address: string): string | null {
	const place = `${address.toLowerCase().replace(/^https?:\/\/(?:www\.)?/, "")}/`;
	const found = ASSISTANTS.find(([, , sites]) =>
		sites?.split("|").some((site) => place.startsWith(site)),
	);
	return found?.[0] ?? null;
}
