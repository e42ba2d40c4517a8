import { webPage } from "@/src/device/web-page";

const { signal } = new AbortController();
const nativeFetch = jest.fn(async () => ({
	status: 200,
	url: "https://coast.example/moved",
	headers: new Map([["content-type", "text/html"]]),
	body: null,
}));

beforeEach(() => {
	nativeFetch.mockClear();
	Object.defineProperty(globalThis, "fetch", { value: nativeFetch, configurable: true });
});

test("the phone's GET carries no cookies and asks not to be cached", async () => {
	const response = await webPage.get("https://coast.example/a", signal);
	expect(response).toMatchObject({ url: "https://coast.example/moved", contentType: "text/html" });
	expect(nativeFetch.mock.calls).toEqual([
		[
			"https://coast.example/a",
			expect.objectContaining({
				credentials: "omit",
				headers: expect.objectContaining({ "Cache-Control": "no-store" }),
			}),
		],
	]);
});

test("only web addresses are fetched", async () => {
	await expect(webPage.get("file:///notes.txt", signal)).rejects.toThrow("Not a web address");
	expect(nativeFetch).not.toHaveBeenCalled();
});
