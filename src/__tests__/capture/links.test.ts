import { stripTracking } from "@/src/capture/links";

test.each([
	["https://a.example/p?utm_source=chat", "https://a.example/p"],
	[
		"https://a.example/p?id=4&UTM_medium=x&fbclid=1&q=a%20b#top",
		"https://a.example/p?id=4&q=a%20b#top",
	],
	["https://a.example/p?gclid=1#part?utm_x=1", "https://a.example/p#part?utm_x=1"],
])("removes tracking from %s", (address, clean) => {
	expect(stripTracking(address)).toBe(clean);
});

test.each([
	"https://a.example/p?",
	"https://a.example/p?ref=main&source=docs&gclid_help=1",
	"https://a.example/#/route?utm_source=x",
])("leaves %s as it is", (address) => {
	expect(stripTracking(address)).toBe(address);
});
