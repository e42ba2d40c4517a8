import { createEntry } from "@/src/actions/entries/entries";
import { searchLibrary } from "@/src/actions/entries/search";
import { plainText } from "@/src/markdown/plain-text";
import { findMatches } from "@/src/search/matches";
import { openTestLibrary } from "../support/library";

const filler = (length) => "Nothing of note happens on this line.\n\n".repeat(length / 39);

/** A body, a query, and the marked characters, or null when the entry must not be found. */
const KINDS = {
	prefixes: [
		["A **Quaternion** turns.", "quat", "Quat"],
		["A quaternion turns.", "q", "q"],
		["A quaternion turns.", "tern", null],
		["Feed the starter each morning.", "morn start", "start|morn"],
		["Feed the starter each morning.", "starter evening", null],
	],
	"accents and case": [
		["Une crème brûlée.", "brulee", "brûlée"],
		["The cafe opens.", "CAFÉ", "cafe"],
		["Re\u0301sume\u0301 tips", "resume", "Re\u0301sume\u0301"],
		["Die Straße ist zu.", "strasse", "Straße"],
		["DIE STRASSE", "straße", "STRASSE"],
		["Do miasta Łódź.", "lodz", "Łódź"],
		["İzmir treni", "izmir", "İzmir"],
		["Ilık bir ırmak", "IRMAK ilik", "Ilık|ırmak"],
		["Phở ở Đà Nẵng", "da nang", "Đà|Nẵng"],
		["Azərbaycan, ƙasa", "azerbaycan kasa", "Azərbaycan|ƙasa"],
		["Ærø og œuvre", "aero oeuv", "Ærø|œuv"],
		["Η οδός Ερμού", "ΟΔΟΣ", "οδός"],
		["ΚΟΣΜΟΣ", "κος", "ΚΟΣ"],
		["Ёлка и Борщ", "елка борщ", "Ёлка|Борщ"],
		["The ﬁnal oﬃce", "office", "oﬃce"],
		["ＤＯＣＫＥＲ ２４", "docker 24", "ＤＯＣＫＥＲ|２４"],
		["𝐁𝐨𝐥𝐝 claim", "bold", "𝐁𝐨𝐥𝐝"],
		["hy\u00adphen\u200bation", "hyphenation", "hy\u00adphen\u200bation"],
	],
	"optional and meaningful marks": [
		["قرأت كِتَابًا", "كتاب", "كِتَابً"],
		["ذهبت إلى المدرسة", "مدرسة", "مدرسة"],
		['צה"ל הודיע', "צה״ל", "צה|ל"],
		["צה״ל הודיע", "צהל", "צה״ל"],
		["કિંમત ૧૨૩", "123", "૧૨૩"],
		["أحمد", "احمد", "أحمد"],
		["سنة ٢٠٢٤", "2024", "٢٠٢٤"],
		["می\u200cخواهم", "میخواهم", "می\u200cخواهم"],
		["שָׁלוֹם לכם", "שלום", "שָׁלוֹם"],
		["यह किताब है", "किताब", "किताब"],
		["यह कुल है", "कल", null],
		["かぎを探す", "かき", null],
		["ไม้", "ไม่", null],
	],
	"scripts without spaces": [
		["周末借了几本小说回家。", "小说", "小说"],
		["小猫听见主人说话。", "小说", null],
		["我有一只猫。", "猫", "猫"],
		["我在北京大学图书馆看书", "北京大学图书馆", "北京大学图书馆"],
		["北京很大，南京大学很美", "北京大学", null],
		["北京，京大", "北京大", null],
		["駅前でｺｰﾋｰとｶﾞﾑを買う", "コーヒー ガム", "ｺｰﾋｰ|ｶﾞﾑ"],
		["𠮷野家で食べる", "𠮷野", "𠮷野"],
		["ฉันดื่มน้ำมะพร้าวทุกวัน", "น้ำมะพร้าว", "น้ำมะพร้าว"],
		["可以用Docker来运行", "docker 运行", "Docker|运行"],
		["도서관에서 책을 읽었다", "도서관", "도서관"],
		["도서관에서".normalize("NFD"), "도서관", "도서관".normalize("NFD")],
		["사관 학교", "사과", null],
		["AI기술을 배운다", "기술", "기술"],
	],
	"names in code": [
		["Templates in C++17.", "c++", "C++"],
		["Carrots and C.", "C++", null],
		["Both C#/F# work.", "f#", "F#"],
		["Only C++ here.", "c#", null],
		["Built on ASP.NET Core.", ".net", ".NET"],
		["A network of nets.", ".NET", null],
		["Press Ctrl + C.", "ctrl+c", "Ctrl|C"],
		["Set `max_retry_count`.", "max_retry", "max_retry"],
		["Set `max_retry_count`.", "count", "count"],
		["Call loadUserProfile().", "loaduserp", "loadUserP"],
		["Call loadUserProfile().", "userprofile", "UserProfile"],
		["An XMLHttpRequest or HTTPServer.", "server http", "Http|HTTP|Server"],
		["Tagged #recipes today.", "#recipes", "recipes"],
	],
	"joined words, numbers and addresses": [
		["Don’t rinse.", "don't", "Don’t"],
		["Don't rinse.", "dont", "Don't"],
		["Voici l’homme.", "homme", "homme"],
		["Un fil d'or.", "or", "or"],
		["We'll see.", "ll", null],
		["Only 5 € each.", "€", "€"],
		["A well seasoned pan.", "well-seasoned", "well|seasoned"],
		["Send an e-mail.", "email", "e-mail"],
		["Send an email.", "e-mail", "email"],
		["Needs v3.11.2 now.", "3.11", "3.11"],
		["Needs 3.9 and 11 more.", "3.11", null],
		["Wait 3-5 minutes.", "35", null],
		["About 12,500 people.", "12500", "12,500"],
		["Write to ana.lee@example.org.", "lee@example.org", "lee|example.org"],
		["See https://example.org/ferry-times?d=1", "example.org/ferry", "example.org|ferry"],
	],
	emoji: [
		["✅Passport", "passport", "Passport"],
		["Good 👍🏽 job", "👍", "👍🏽"],
		["Good 👍 job", "👍🏿", "👍"],
		["I ❤ it", "❤️", "❤"],
		["A 👩‍💻 at work", "👩‍💻", "👩‍💻"],
		["🇫🇷🇪🇸", "🇪🇸", "🇪🇸"],
		["🇫🇷🇪🇸", "🇷🇪", null],
		["Pack 🎒", "🎓", null],
	],
	"markup is not text": [
		["un**believ**able", "unbelievable", "unbelievable"],
		["Fish &amp; caf&eacute;", "amp", null],
		["Fish &amp; caf&eacute;", "cafe", "café"],
		["[Timetable](https://example.org/ferry)", "ferry", null],
		["```python\nx = 1\n```", "python", null],
		["|A|B|\n|-|-|\n|Mild<br>Sweet|Thyme|", "br", null],
		[`[Guide][manual]\n\n${filler(20_000)}[manual]: https://example.org`, "manual", null],
		[`![A cat](data:image/png;base64,${"QUJD/".repeat(9000)})`, "qujd", null],
		[`\`\`\`\n${filler(20_000)}[a](inside)\n\`\`\`\n\n[b](outside)`, "inside", "inside"],
		[`\`\`\`\n${filler(20_000)}[a](inside)\n\`\`\`\n\n[b](outside)`, "outside", null],
	],
	"no syntax": [
		["Declare it NOT NULL.", "NOT NULL", "NOT|NULL"],
		["Preheat the stone.", '"preheat sto', "Preheat|sto"],
		["TypeError: items.map(fn)", "TypeError: items.map(", "TypeError|items.map"],
		["Water the ferns.", '"*(^', null],
		["Water the ferns.", "ferns OR cacti", null],
		["Water the ferns.", "^=%:ferns", "ferns"],
	],
	"far into a long entry": [
		[`${filler(12_000)}Crème fraîche`, "fraiche", "fraîche"],
		[`${filler(300_000)}Crème fraîche`, "fraiche", "fraîche"],
		[`${filler(60_000)}A well seasoned pan`, "well-seasoned", "well|seasoned"],
		[`${"天气很好。".repeat(12_000)}去图书馆`, "图书馆", "图书馆"],
		[`Quince ${filler(15_000)}medlar`, "medlar quince", "Quince|medlar"],
		[
			`Quince ${filler(200_000)}medlar ${filler(9000)}sloe`,
			"sloe medlar quince",
			"Quince|medlar|sloe",
		],
		[`Start ${filler(15_000)}art`, "art", "art"],
		[`${filler(15_000)}Борщ`, "БОРЩ", "Борщ"],
		[`${"ab,cd;".repeat(9000)}medlar`, "medlar", "medlar"],
		[`${"天气很好".repeat(12_000)}去图书馆`, "图书馆", "图书馆"],
		[`${filler(60_000)}駅でｺｰﾋｰ`, "コーヒー", "ｺｰﾋｰ"],
	],
};

describe.each(Object.entries(KINDS))("%s", (_kind, cases) => {
	test.each(cases.map(([body, query, marks]) => ({ body, query, marks })))(
		"$query marks $marks",
		async ({ body, query, marks }) => {
			const library = await openTestLibrary();
			await createEntry(library, { kind: "answer", title: "—", bodyMd: body });
			const { items } = await searchLibrary(library, { query });
			await library.close();
			const markedIn = (text, ranges) =>
				ranges.map(({ start, end }) => text.slice(start, end)).join("|");
			expect(items.map(({ snippet }) => markedIn(snippet.text, snippet.marks))).toEqual(
				marks ? [marks] : [],
			);
			const shown = plainText(body);
			if (marks) expect(markedIn(shown, findMatches(shown, query))).toBe(marks);
		},
	);
});
