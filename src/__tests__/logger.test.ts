import { logAs, logError, readLog } from "@/src/logger";
import { OwnerError, reportFailure } from "@/src/utils/errors";

test("the log says where and what kind, and nothing that a failure carried", () => {
	const secret = "https://example.com/swordfish";
	logError(
		"Fetch",
		Object.assign(new TypeError(secret, { cause: secret }), { code: "ERR_NETWORK" }),
	);
	logAs("Read")(Object.assign(new Error(secret), { code: secret, name: secret }));
	logError("Parse", secret);
	expect(reportFailure(new OwnerError(secret), "Not saved")).toBe(secret);
	expect(readLog().replace(/^\S+Z /gm, "")).toBe(
		"Fetch (TypeError ERR_NETWORK)\nRead (Error)\nParse (string)\nNot saved (OwnerError)",
	);
});

test("a failure that was put into the owner's words still names its cause", () => {
	logError("Open", new OwnerError("It is damaged", { cause: new RangeError("swordfish") }));
	expect(readLog()).toMatch(/Open \(OwnerError from RangeError\)$/);
});

test("only the newest 200 failures are kept", () => {
	for (let count = 0; count < 500; count++) logError("Early", null);
	logError("Late", null);
	expect(readLog().split("\n")).toHaveLength(200);
	expect(readLog()).toMatch(/Late \(object\)$/);
});
