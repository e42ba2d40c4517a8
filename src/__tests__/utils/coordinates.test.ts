import fc from "fast-check";
import { parseDegrees, splitPair, toSixDecimals } from "@/src/utils/coordinates";

test.each([
	["-33.86", -33.86],
	[" +33,86 ", 33.86],
	["−33.86", -33.86],
	["33.86° S", -33.86],
	["33.86ºn", 33.86],
	["\u202a３３．５\u202c\u00a0", 33.5],
	["33°51'36\"S", -33.86],
	["33° 51′ 36″ S", -33.86],
	[".5", 0.5],
	["90", 90],
])("%j is latitude %d", (text, degrees) => {
	expect(parseDegrees(text, "lat")).toBeCloseTo(degrees, 9);
});

test.each(["", "-", "90.1", "3 3", "1e1", "0x10", "12 E", "-12 S", "1.2.3", "10°61'"])(
	"%j is no latitude",
	(text) => expect(parseDegrees(text, "lat")).toBeNull(),
);

test.each([
	["48.8584, 2.2945", { lat: "48.8584", lng: "2.2945" }],
	["48.8584,-2.2945", { lat: "48.8584", lng: "-2.2945" }],
	["48,8584; 2,2945", { lat: "48,8584", lng: "2,2945" }],
	["48.85° N, 2.29° E", { lat: "48.85° N", lng: "2.29° E" }],
	["48°51'30\"N 2°17'40\"E", { lat: "48°51'30\"N", lng: "2°17'40\"E" }],
	["48,85", null],
	["120.5, 40.1", null],
])("the pasted %j is split into %j", (text, pair) => {
	expect(splitPair(text)).toEqual(pair);
});

test("whatever Copy gives can be pasted back", () => {
	const angle = (limit) => fc.double({ min: -limit, max: limit, noNaN: true }).map(toSixDecimals);
	fc.assert(
		fc.property(angle(90), angle(180), (lat, lng) => {
			const pair = splitPair(`${lat.toFixed(6)}, ${lng.toFixed(6)}`);
			expect([parseDegrees(pair.lat, "lat"), parseDegrees(pair.lng, "lng")]).toEqual([lat, lng]);
		}),
		{ seed: 7 },
	);
});
