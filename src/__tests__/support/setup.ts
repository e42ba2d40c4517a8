// Node has these and the phone's engine does not, so code that leans on one must fail here too.
for (const [owner, names] of [
	[Array, ["fromAsync"]],
	[Array.prototype, ["toSorted"]],
	[Object.getPrototypeOf(Uint8Array.prototype), ["toSorted"]],
	[Object, ["groupBy"]],
	[Map, ["groupBy"]],
	[
		Intl,
		["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"],
	],
]) {
	for (const name of names) delete owner[name];
}

// All that React Native tells a library that looks for a browser.
Object.defineProperty(globalThis, "navigator", {
	value: { product: "ReactNative" },
	configurable: true,
	writable: true,
});

// @exodus/bytes takes Node's Buffer as a sign that TextDecoder is Node's too, but here it is Expo's.
// Loaded without Buffer, it takes the path that it takes on a phone.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
require("@exodus/bytes/utf8.js");
Object.assign(globalThis, { Buffer: nodeBuffer });

// Jest finds the stand-in of a package by itself, but not that of the app's own native module.
jest.mock("@/src/device/device-extras", () => require("@/__mocks__/device-extras"));
